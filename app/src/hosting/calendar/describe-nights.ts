import type { CalendarEntry, HostCalendar } from "@amrai/core/contract/calendar";
import { addDays, dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatRupees, formatRupeesShort } from "@amrai/core/money";
import { calendarDaysAhead } from "@amrai/core/nights";
import { covers } from "@amrai/core/seasons";
import { t } from "@amrai/core/translate";
import { firstName } from "@amrai/core/wording";
import type { DayLook } from "../../ui/calendar/day-cell";
import {
  byImportance,
  clashesOf,
  entriesOn,
  entryLooks,
  leaveNothingOf,
  legend,
  takesAllOf,
} from "./entries";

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
    return { tone: "clash", caption: legend.clash, hint: `${legend.clash}, ${told}` };
  const whole = entries.find((entry) => takesAllOf(entry, date)) ?? mainPart(entries, date);
  if (whole) {
    const { day, icon } = entryLooks[whole.kind];
    return {
      tone: day,
      hint: told,
      ...(whole.name ? { caption: firstName(whole.name) } : { icon }),
    };
  }
  if (entries.length > 0)
    return { tone: "partTaken", caption: t("Partly"), hint: t("Partly taken, {told}", { told }) };
  if (date < calendar.today) return {};
  const seasons = calendar.seasons.filter((season) => covers(season, date));
  const names = seasons.map(({ name }) => name);
  if (seasons.some(({ closed }) => closed)) {
    return {
      tone: entryLooks.blocked.day,
      caption: t("Closed"),
      hint: [t("Closed"), ...names].join(", "),
    };
  }
  return {
    caption: formatRupeesShort(price),
    tone: customPrice || seasons.length > 0 ? "custom" : undefined,
    hint: [formatRupees(price), ...(customPrice ? [t("custom price")] : names)].join(", "),
  };
}

/** Of entries that fill a night together, the one to show. One that starts the next morning is not it. */
function mainPart(entries: CalendarEntry[], date: IsoDate) {
  if (!leaveNothingOf(entries, { from: date, to: date })) return undefined;
  return entries.find(({ startsAt }) => dateInIndia(new Date(startsAt)) <= date);
}
