import AsyncStorage from "@react-native-async-storage/async-storage";
import { keepQueriesSaved } from "./query-client";
import { keepSessionSaved } from "./saved-session";
import { loseSession, signIn, signOut } from "./session";

test.each([
  ["signing out erases the same person's newer session", signOut, "asha", false],
  ["signing out leaves alone another person's", signOut, "ravi", true],
  ["a refused token leaves alone the same person's newer session", loseSession, "asha", true],
])("with two browser tabs, %s", async (_, end, id, isKept) => {
  const tokenStore = { read: async () => "newer-token", write: jest.fn(), clear: jest.fn() };
  signIn({ token: "ashas-token", user: { id: "asha" } as any });
  await AsyncStorage.setItem("amrai.session", JSON.stringify({ user: { id } }));
  await AsyncStorage.setItem("amrai.replies", "trips");

  const stops = [keepSessionSaved(tokenStore), keepQueriesSaved()];
  end();
  await jest.advanceTimersByTimeAsync(1000);
  for (const stop of stops) stop();
  expect((await AsyncStorage.getItem("amrai.replies")) === "trips").toBe(isKept);
  expect(tokenStore.clear).toHaveBeenCalledTimes(isKept ? 0 : 1);
});
