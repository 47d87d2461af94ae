import type { HostCalendar } from "@amrai/core/contract/calendar";
import { addDays } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatRupees, formatRupeesShort } from "@amrai/core/money";
import { calendarDaysAhead } from "@amrai/core/nights";
import type { DayLook } from "../../ui/calendar/day-cell";
import { byImportance, clashesOf, entriesOn, entryLooks, takesAllOf, titleOf } from "./entry-looks";

const maxCaption = 7;

export function describeNights(calendar: HostCalendar): Map<IsoDate, DayLook> {
  const lastNight = addDays(calendar.today, calendarDaysAhead);
  return new Map(
    calendar.nights.map((night) => [
      night.date,
      {
        ...lookOf(night, calendar),
        disabled: night.date < calendar.today || night.date > lastNight,
      },
    ]),
  );
}

function lookOf(
  { date, price, customPrice }: HostCalendar["nights"][number],
  calendar: HostCalendar,
): DayLook {
  const entries = byImportance(entriesOn(calendar.entries, { from: date, to: date }));
  const told = entries
    .flatMap(({ kind, name }) => [entryLooks[kind].label, name ?? []].flat())
    .join(", ");
  if (entries.some((entry) => clashesOf(entry, entries).length > 0))
    return { tone: "clash", caption: "Clash", hint: `Clash, ${told}` };
  const whole = entries.find((entry) => takesAllOf(entry, date));
  if (whole)
    return { tone: entryLooks[whole.kind].day, caption: shorten(titleOf(whole)), hint: told };
  if (entries.length > 0)
    return { tone: "partTaken", caption: "Part", hint: `Partly taken, ${told}` };
  // A blank caption keeps a past day's number in line with its neighbours.
  if (date < calendar.today) return { caption: "\u00a0", hint: "" };
  return {
    caption: formatRupeesShort(price),
    tone: customPrice ? "custom" : undefined,
    hint: `${formatRupees(price)}${customPrice ? ", custom price" : ""}`,
  };
}

function shorten(title: string) {
  const letters = Array.from(title.replace(/[ .].*/, ""));
  return letters.length > maxCaption
    ? `${letters.slice(0, maxCaption - 2).join("")}…`
    : letters.join("");
}
