import AsyncStorage from "@react-native-async-storage/async-storage";
import { keepQueriesSaved } from "./query-client";
import { keepSessionSaved } from "./saved-session";
import { signIn, signOut } from "./session";

test.each([
  ["erases what is saved, even if another tab has signed in again", "asha", false],
  ["leaves alone another account that a tab has signed in since", "ravi", true],
])("signing out %s", async (_, id, isKept) => {
  const tokenStore = { read: async () => "newer-token", write: jest.fn(), clear: jest.fn() };
  signIn({ token: "ashas-token", user: { id: "asha" } as any });
  await AsyncStorage.setItem("amrai.session", JSON.stringify({ user: { id } }));
  await AsyncStorage.setItem("amrai.replies", "trips");

  const stops = [keepSessionSaved(tokenStore), keepQueriesSaved()];
  signOut();
  await jest.advanceTimersByTimeAsync(1000);
  for (const stop of stops) stop();
  expect((await AsyncStorage.getItem("amrai.replies")) === "trips").toBe(isKept);
  expect(tokenStore.clear).toHaveBeenCalledTimes(isKept ? 0 : 1);
});
