import type { Screens } from "../../navigation/declaration";

export const todayScreens: Screens<{
  Today: { day?: string };
}> = {
  Today: {
    path: "host/today",
    title: "Today",
    access: "account",
    load: async () => (await import("../later")).TodayScreen,
  },
};
