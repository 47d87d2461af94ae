import type { Screens } from "../../navigation/declaration";

export const calendarSyncScreens: Screens<{
  CalendarSync: { id: string };
}> = {
  CalendarSync: {
    path: "host/listings/:id/calendar-sync",
    title: "Sync calendars",
    access: "account",
    load: async () => (await import("../later")).CalendarSyncScreen,
  },
};
