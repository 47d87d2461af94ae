import { t } from "@amrai/core/translate";
import * as Notifications from "expo-notifications";
import type { Push } from "../device/services";

export const push: Push | undefined = {
  async register({ ask }) {
    // Android 13 shows no permission prompt until a channel exists. Elsewhere this does nothing.
    await Notifications.setNotificationChannelAsync("bookings", {
      name: t("Bookings and hosting"),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    if (!granted) return null;

    Notifications.setNotificationHandler({ handleNotification: () => Promise.resolve(whileOpen) });
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  onOpen(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(listener);
    return () => subscription.remove();
  },
};

const whileOpen = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};
