import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const calendarSyncScreens: Screens<{
  CalendarSync: { id: string };
}> = {
  CalendarSync: {
    path: "host/listings/:id/calendars",
    title: "Other calendars",
    access: "account",
    load: unbuilt,
  },
};
