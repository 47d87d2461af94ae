import type { Screens } from "../../navigation/declaration";

export const inboxScreens: Screens<{
  Inbox: object;
  NotificationSettings: object;
}> = {
  Inbox: {
    path: "inbox",
    title: "Inbox",
    access: "account",
    load: async () => (await import("../later")).InboxScreen,
  },
  NotificationSettings: {
    path: "profile/notifications",
    title: "Notification settings",
    access: "account",
    load: async () => (await import("../later")).NotificationSettingsScreen,
  },
};
