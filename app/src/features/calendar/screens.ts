import type { Screens } from "../../navigation/declaration";
import { unbuilt } from "../../navigation/unbuilt";

export const calendarScreens: Screens<{
  Calendar: { propertyId?: string };
}> = {
  Calendar: {
    path: "host/calendar",
    title: "Calendar",
    access: "account",
    load: unbuilt,
  },
};
