import AsyncStorage from "@react-native-async-storage/async-storage";
import { keepSessionSaved } from "./saved-session";
import { signIn, signOut } from "./session";

test.each([
  ["erases what is saved", "ashas-token", []],
  [
    "leaves alone an account that another tab has signed in since",
    "ravis-token",
    ["amrai.replies"],
  ],
])("signing out %s", async (_, stored, keysLeft) => {
  const tokenStore = { read: async () => stored, write: jest.fn(), clear: jest.fn() };
  signIn({ token: "ashas-token", user: { id: "asha" } as any });
  await AsyncStorage.setItem("amrai.replies", "{}");

  const stop = keepSessionSaved(tokenStore);
  signOut();
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(await AsyncStorage.getAllKeys()).toEqual(keysLeft);
  expect(tokenStore.clear).toHaveBeenCalledTimes(1 - keysLeft.length);
});
