import * as Updates from "expo-updates";
import { Linking, Platform } from "react-native";
import type { Updater } from "../device/services";

const storePage =
  Platform.OS === "ios"
    ? `https://apps.apple.com/app/id${String(process.env.EXPO_PUBLIC_APP_STORE_ID)}`
    : "https://play.google.com/store/apps/details?id=com.amrai.app";

export const updater: Updater = {
  async update() {
    // Whatever keeps Expo's service from answering, the store is still a way forward.
    const found = await Updates.checkForUpdateAsync().catch(() => undefined);
    if (found?.isAvailable) {
      await Updates.fetchUpdateAsync();
      await Updates.reloadAsync();
    } else {
      await Linking.openURL(storePage);
    }
  },
};
