import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStore } from "../device/services";

const key = "amrai.token";

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(key),
  write: (token) => AsyncStorage.setItem(key, token),
  clear: () => AsyncStorage.removeItem(key),
};
