import type { CalendarEntry } from "@amrai/core/contract/calendar";
import type { IsoDate } from "@amrai/core/dates";
import { periodOf, restOf } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { orElse } from "@amrai/core/or-else";
import Ban from "lucide-react-native/icons/ban";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Globe from "lucide-react-native/icons/globe";
import Hourglass from "lucide-react-native/icons/hourglass";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { DayTone } from "../../ui/calendar/day-cell";
import type { Glyph } from "../../ui/icon";
import type { Tone } from "../../ui/theme";

/** Where several share a night, the first of these is the one that shows. */
export const entryLooks: Record<
  CalendarEntry["kind"],
  { label: string; icon: Glyph; tone: Tone; day: DayTone }
> = orElse(
  { label: "Taken", icon: Ban, tone: "neutral", day: "blocked" },
  {
    booked: { label: "Booked", icon: CalendarCheck, tone: "success", day: "booked" },
    own: { label: "Your own booking", icon: NotebookPen, tone: "success", day: "booked" },
    requested: { label: "Requested", icon: Hourglass, tone: "warning", day: "held" },
    held: { label: "Held", icon: Hourglass, tone: "warning", day: "held" },
    imported: { label: "Taken elsewhere", icon: Globe, tone: "info", day: "elsewhere" },
    blocked: { label: "Blocked", icon: Ban, tone: "neutral", day: "blocked" },
  },
);

export const legend = {
  booked: entryLooks.booked.label,
  held: "Held or requested",
  blocked: entryLooks.blocked.label,
  elsewhere: entryLooks.imported.label,
  clash: "Clash",
};

const kinds = Object.keys(entryLooks);

export const byImportance = (entries: CalendarEntry[]) =>
  [...entries].sort((a, b) => kinds.indexOf(a.kind) - kinds.indexOf(b.kind));

export const entriesOn = (entries: CalendarEntry[], { from, to }: Nights) =>
  entries.filter((entry) => entry.from <= to && from <= entry.to);

export const isStay = ({ kind }: CalendarEntry) => ["booked", "own", "requested"].includes(kind);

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
  return names.size > 0 ? `Clashes with ${[...names].join(" and ")}` : undefined;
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
