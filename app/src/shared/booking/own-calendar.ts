import { t, translated } from "@amrai/core/translate";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import Smartphone from "lucide-react-native/icons/smartphone";
import { Platform } from "react-native";
import { titleOf } from "./calendar-event";
import type { CalendarStay } from "./calendar-event";

/** Opens the system's own form for a new event. No calendar takes a file from iOS's share sheet. */
export const ownCalendar = translated(() => ({
  row: { icon: Smartphone, title: t("This phone's calendar"), subtitle: t("Works without signal") },
  failure: t("The calendar didn't open. Check in Settings that Amrai may use it."),

  async add(stay: CalendarStay): Promise<void> {
    // From iOS 17, and on Android, the form is another app's and needs no permission.
    if (Platform.OS === "ios" && parseInt(Platform.Version) < 17) {
      await requestCalendarPermissionsAsync();
    }
    await createEventInCalendarAsync({
      title: titleOf(stay),
      startDate: new Date(stay.startsAt),
      endDate: new Date(stay.endsAt),
      location: stay.address,
      notes: stay.directions,
    });
  },
}));
