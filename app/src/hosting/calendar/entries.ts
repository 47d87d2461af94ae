import type { CalendarEntry } from "@amrai/core/contract/calendar";
import { addDays, dateInIndia, timeInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { periodOf, restOf } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { orElse } from "@amrai/core/or-else";
import { t, translated } from "@amrai/core/translate";
import { formatList, formatTime, keepDatesWhole } from "@amrai/core/wording";
import Ban from "lucide-react-native/icons/ban";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Globe from "lucide-react-native/icons/globe";
import Hourglass from "lucide-react-native/icons/hourglass";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { DayTone } from "../../ui/calendar/day-cell";
import { formatDay, formatInstant, nightsLabel } from "../../ui/dates";
import type { Glyph } from "../../ui/icon";
import type { Tone } from "../../ui/theme";

/** Where several share a night, the first of these is the one that shows. */
export const entryLooks: Record<
  CalendarEntry["kind"],
  { label: string; icon: Glyph; tone: Tone; day: DayTone }
> = translated(() =>
  orElse(
    { label: t("Taken|of dates"), icon: Ban, tone: "neutral", day: "blocked" },
    {
      booked: { label: t("Booked"), icon: CalendarCheck, tone: "success", day: "booked" },
      own: { label: t("Your own booking"), icon: NotebookPen, tone: "success", day: "booked" },
      requested: {
        label: t("Requested|of a host's dates"),
        icon: Hourglass,
        tone: "warning",
        day: "held",
      },
      held: { label: t("Held|of dates"), icon: Hourglass, tone: "warning", day: "held" },
      imported: { label: t("Taken elsewhere"), icon: Globe, tone: "info", day: "elsewhere" },
      blocked: { label: t("Blocked"), icon: Ban, tone: "neutral", day: "blocked" },
    },
  ),
);

export const legend = translated(() => ({
  booked: entryLooks.booked.label,
  held: t("Held or requested"),
  blocked: entryLooks.blocked.label,
  elsewhere: entryLooks.imported.label,
  clash: t("Clash"),
}));

const kinds = Object.keys(entryLooks);

export const byImportance = (entries: CalendarEntry[]) =>
  [...entries].sort((a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind));

export const entriesOn = (entries: CalendarEntry[], { from, to }: Nights) =>
  entries.filter((entry) => entry.from <= to && from <= entry.to);

const isStay = ({ kind }: CalendarEntry) => ["booked", "own", "requested"].includes(kind);

/** The imported entries that take the same hours as this stay or request. */
export const clashesOf = (stay: CalendarEntry, entries: CalendarEntry[]) =>
  entries.filter(
    (other) =>
      isStay(stay) &&
      other.kind === "imported" &&
      Date.parse(other.startsAt) < Date.parse(stay.endsAt) &&
      Date.parse(stay.startsAt) < Date.parse(other.endsAt),
  );

export function clashNote(stay: CalendarEntry, entries: CalendarEntry[]) {
  const names = new Set(clashesOf(stay, entries).map(titleOf));
  return names.size > 0 ? t("Clashes with {names}", { names: formatList([...names]) }) : undefined;
}

export const titleOf = (entry: CalendarEntry) => entry.name ?? entryLooks[entry.kind].label;

export const takesAllOf = (entry: CalendarEntry, from: IsoDate, to = from) =>
  leaveNothingOf([entry], { from, to });

export function leaveNothingOf(entries: CalendarEntry[], nights: Nights) {
  const periods = entries.map(({ startsAt, endsAt }) => ({
    startsAt: new Date(startsAt),
    endsAt: new Date(endsAt),
  }));
  return restOf(periodOf(nights), periods).length === 0;
}

/** An entry's nights and then any check-out, a line for each. Part of a day reads by its hours. */
export function dateLines(entry: CalendarEntry): string[] {
  if (entry.slotName !== null || !takesAllOf(entry, entry.from, entry.to)) return [hoursOf(entry)];
  const checkOut = keepDatesWhole(t("Check-out {date}", { date: formatDay(addDays(entry.to, 1)) }));
  return isStay(entry) ? [nightsLabel(entry), checkOut] : [nightsLabel(entry)];
}

function hoursOf(entry: CalendarEntry) {
  const [start, end] = [new Date(entry.startsAt), new Date(entry.endsAt)];
  const isOneDay = dateInIndia(start) === dateInIndia(end);
  const until = isOneDay ? formatTime(timeInIndia(end)) : formatInstant(end);
  return keepDatesWhole(`${formatInstant(start)} – ${until}`);
}
