import { addDays, dayNumber } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { nightPrice } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import { overnightDates } from "@amrai/core/stay";
import type { StayDates } from "@amrai/core/stay";
import type { Packed } from "./packed";

/**
 * The runs of nights that a season or a custom price changes, earliest first. Each is four numbers:
 * the day numbers of its first night and of the one after its last, and what it adds to the usual
 * weekday and weekend prices.
 */
export type Stretches = Packed;

type UsualPrices = Pick<Rates, "weekdayPrice" | "weekendPrice">;

/** Asks checkout's own rule for the prices on each date where they can change. */
export function stretchesOf(
  rates: UsualPrices & Required<Pick<Rates, "seasons">>,
  custom: Map<IsoDate, Paise>,
): number[] {
  const edges = new Set<IsoDate>();
  for (const { from, to } of rates.seasons) edges.add(from).add(addDays(to, 1));
  for (const date of custom.keys()) edges.add(date).add(addDays(date, 1));

  const stretches: number[] = [];
  [...edges].sort().forEach((date, index, sorted) => {
    const next = sorted[index + 1];
    const onWeekdays = nightPrice(rates, { date, weekend: false }, custom) - rates.weekdayPrice;
    const onWeekends = nightPrice(rates, { date, weekend: true }, custom) - rates.weekendPrice;
    if (next && (onWeekdays !== 0 || onWeekends !== 0)) {
      stretches.push(dayNumber(date), dayNumber(next), onWeekdays, onWeekends);
    }
  });
  return stretches;
}

/** A stay's nights as day numbers, and how many weekend nights come before each. */
export interface CountedNights {
  first: number;
  end: number;
  weekendsBefore: number[];
}

export function countNights({ checkIn, days }: StayDates): CountedNights {
  const weekendsBefore = [0];
  let weekends = 0;
  for (const { weekend } of days) weekendsBefore.push(weekend ? ++weekends : weekends);
  const first = dayNumber(checkIn);
  return { first, end: first + days.length, weekendsBefore };
}

/** What the nights would come to with no season or custom price. */
export const usualTotal = ({ weekdayPrice, weekendPrice }: UsualPrices, nights: CountedNights) =>
  totalBetween(nights, nights.first, nights.end, weekdayPrice, weekendPrice);

/** What seasons and custom prices add to that. Thirty nights take no longer to add up than one. */
export function addedTotal(stretches: Stretches, nights: CountedNights): Paise {
  const { numbers } = stretches;
  let total = 0;
  for (let at = stretches.start; at < stretches.end; at += 4) {
    const first = numbers[at] ?? 0;
    const end = numbers[at + 1] ?? 0;
    if (first >= nights.end) break;
    if (end <= nights.first) continue;
    total += totalBetween(nights, first, end, numbers[at + 2] ?? 0, numbers[at + 3] ?? 0);
  }
  return total;
}

export interface RepricedNight {
  day: number;
  weekend: boolean;
  usual: Paise;
  price: Paise;
}

/** Every night of the stretches. */
export function nightsIn(stretches: number[], { weekdayPrice, weekendPrice }: UsualPrices) {
  const nights: RepricedNight[] = [];
  for (let at = 0; at < stretches.length; at += 4) {
    const [first = 0, end = 0, onWeekdays = 0, onWeekends = 0] = stretches.slice(at, at + 4);
    for (let day = first; day < end; day++) {
      const weekend = firstWeek[day % 7]?.weekend ?? false;
      const usual = weekend ? weekendPrice : weekdayPrice;
      nights.push({ day, weekend, usual, price: usual + (weekend ? onWeekends : onWeekdays) });
    }
  }
  return nights;
}

const firstWeek = overnightDates("1970-01-01", "1970-01-08").days;

/** Those of a stay's nights that lie between two day numbers, at these prices. */
function totalBetween(
  nights: CountedNights,
  first: number,
  end: number,
  weekday: Paise,
  weekend: Paise,
) {
  const from = Math.max(first, nights.first) - nights.first;
  const to = Math.min(end, nights.end) - nights.first;
  const weekends = (nights.weekendsBefore[to] ?? 0) - (nights.weekendsBefore[from] ?? 0);
  return weekends * weekend + (to - from - weekends) * weekday;
}
