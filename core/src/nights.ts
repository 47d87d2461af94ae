import { addDays, dateInIndia, datesBetween, timeInIndia } from "./dates";
import type { IsoDate } from "./dates";
import { checkInTime, checkOutTime, periodOfNights } from "./stay";
import type { Period } from "./stay";
import { formatDays } from "./wording";

/** An owner's calendar reaches well past the last night that a guest can book. */
export const calendarDaysAhead = 730;

/** From one night to another, both included. */
export interface Nights {
  from: IsoDate;
  to: IsoDate;
}

export const eachNight = ({ from, to }: Nights): IsoDate[] => datesBetween(from, addDays(to, 1));

export const periodOf = ({ from, to }: Nights): Period => periodOfNights(from, addDays(to, 1));

/** The nights that a period touches. One between check-out and check-in counts for its own date. */
export function nightsOf({ startsAt, endsAt }: Period): Nights {
  const from = addDays(dateInIndia(startsAt), timeInIndia(startsAt) < checkOutTime ? -1 : 0);
  const to = addDays(dateInIndia(endsAt), timeInIndia(endsAt) > checkInTime ? 0 : -1);
  return { from, to: to < from ? from : to };
}

/** Fri 12 Feb – Sat 13 Feb, Mon 15 Feb */
export function formatNights(dates: readonly IsoDate[]): string {
  const runs: Nights[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const run = runs.at(-1);
    if (run?.to === addDays(date, -1)) run.to = date;
    else runs.push({ from: date, to: date });
  }
  return runs.map(({ from, to }) => formatDays(from, to)).join(", ");
}

/** The time that two overlapping periods share. */
export const overlapOf = (a: Period, b: Period): Period => ({
  startsAt: a.startsAt > b.startsAt ? a.startsAt : b.startsAt,
  endsAt: a.endsAt < b.endsAt ? a.endsAt : b.endsAt,
});
