import { t, translated } from "@amrai/core/translate";
import Download from "lucide-react-native/icons/download";
import { serverNow } from "../../api/server-clock";
import { saveFile } from "../../device/save-file";
import { titleOf, toSeconds } from "./calendar-event";
import type { CalendarStay } from "./calendar-event";

export const ownCalendar = translated(() => ({
  row: {
    icon: Download,
    title: t("Apple, Outlook or another"),
    subtitle: t("A calendar file to open there"),
  },
  failure: t("The calendar file couldn't be saved. Try again."),

  async add(stay: CalendarStay): Promise<void> {
    const bytes = new TextEncoder().encode(await calendarFile(stay, serverNow()));
    await saveFile({ name: "amrai-stay.ics", type: "text/calendar", bytes });
  },
}));

/** Made on the device, so that it needs no signal. */
async function calendarFile(stay: CalendarStay, now: Date): Promise<string> {
  const { default: ICAL } = await import("ical.js");
  const text = (name: string, value: string) => [name, {}, "text", value];
  const time = (name: string, at: string) => [name, {}, "date-time", toSeconds(at)];
  const event = [
    text("uid", `${stay.id}@amrai`),
    time("dtstamp", now.toISOString()),
    time("dtstart", stay.startsAt),
    time("dtend", stay.endsAt),
    text("summary", titleOf(stay)),
    text("location", stay.address),
    text("description", stay.directions),
  ];
  const heading = [text("version", "2.0"), text("prodid", "-//Amrai//Trip//EN")];
  return ICAL.stringify(["vcalendar", heading, [["vevent", event, []]]]);
}
