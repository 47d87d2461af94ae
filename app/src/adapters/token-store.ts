import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { TokenStore } from "../device/services";

const key = "amrai.token";

export const tokenStore: TokenStore = {
  read: () => getItemAsync(key),
  write: (token) => setItemAsync(key, token),
  clear: () => deleteItemAsync(key),
};
