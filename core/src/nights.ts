import { addDays, dateInIndia, datesBetween, instantAt, timeInIndia } from "./dates";
import type { IsoDate } from "./dates";
import { overlaps, periodOfNights, usualTimes } from "./stay";
import type { Period } from "./stay";
import { t } from "./translate";
import { formatDay, formatDayOfMonth, formatList } from "./wording";

/** An owner's calendar reaches well past the last night that a guest can book. */
export const calendarDaysAhead = 730;

/** From one night to another, both included. */
export interface Nights {
  from: IsoDate;
  to: IsoDate;
}

export const eachNight = ({ from, to }: Nights): IsoDate[] => datesBetween(from, addDays(to, 1));

export const periodOf = ({ from, to }: Nights): Period => periodOfNights(from, addDays(to, 1));

/** With the mornings on both sides, so that taking it out of whole nights leaves whole nights. */
export const periodAround = ({ from, to }: Nights): Period => ({
  startsAt: instantAt(from, usualTimes.checkOutTime),
  endsAt: instantAt(addDays(to, 1), usualTimes.checkInTime),
});

/** The nights that a period touches. One between check-out and check-in counts for its own date. */
export function nightsOf({ startsAt, endsAt }: Period, times = usualTimes): Nights {
  const { checkInTime, checkOutTime } = times;
  const from = addDays(dateInIndia(startsAt), timeInIndia(startsAt) < checkOutTime ? -1 : 0);
  const to = addDays(dateInIndia(endsAt), timeInIndia(endsAt) > checkInTime ? 0 : -1);
  return { from, to: to < from ? from : to };
}

/**
 * "night of Fri 12 Feb", "nights of Fri 12 to Sun 14 and Tue 16 Feb". It has no dash, since a dash
 * between dates runs from check-in to check-out.
 */
export function formatNights(dates: readonly IsoDate[], today?: IsoDate): string {
  const nights = new Set(dates);
  const isInsideRun = (date: IsoDate) =>
    [-1, 0, 1].every((days) => nights.has(addDays(date, days)));
  const named = [...nights].sort().filter((date) => !isInsideRun(date));

  const runs: string[] = [];
  for (const [index, date] of named.entries()) {
    const sharesMonth = named[index + 1]?.startsWith(date.slice(0, 7));
    const day = sharesMonth ? formatDayOfMonth(date) : formatDay(date, today);
    const first = isInsideRun(addDays(date, -1)) && runs.pop();
    runs.push(first ? t("{first} to {last}", { first, last: day }) : day);
  }
  return t("{count, plural, one {night} other {nights}} of {dates}", {
    count: nights.size,
    dates: formatList(runs),
  });
}

/** The time that two overlapping periods share. */
export const overlapOf = (a: Period, b: Period): Period => ({
  startsAt: a.startsAt > b.startsAt ? a.startsAt : b.startsAt,
  endsAt: a.endsAt < b.endsAt ? a.endsAt : b.endsAt,
});

/** The same time in order, with the periods that overlap or meet made one. */
export function joined(periods: readonly Period[]): Period[] {
  const stretches: Period[] = [];
  for (const { startsAt, endsAt } of [...periods].sort((a, b) => +a.startsAt - +b.startsAt)) {
    const last = stretches.at(-1);
    if (!last || last.endsAt < startsAt) stretches.push({ startsAt, endsAt });
    else if (last.endsAt < endsAt) last.endsAt = endsAt;
  }
  return stretches;
}

/** The parts of a period that none of the others takes, in order. */
export function restOf(period: Period, others: readonly Period[]): Period[] {
  const taken = joined(others.filter((other) => overlaps(other, period)));
  return [period.startsAt, ...taken.map(({ endsAt }) => endsAt)]
    .map((startsAt, index) => ({ startsAt, endsAt: taken[index]?.startsAt ?? period.endsAt }))
    .filter(({ startsAt, endsAt }) => startsAt < endsAt);
}
