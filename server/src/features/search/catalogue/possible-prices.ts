import { dayNumber } from "@amrai/core/dates";
import { discountFor } from "@amrai/core/discounts";
import type { Paise } from "@amrai/core/money";
import { raisedLike } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import { maxNights } from "@amrai/core/stay";
import type { Slot } from "@amrai/core/stay";
import { largestPacked } from "./packed";
import type { Packed } from "./packed";
import { nightsIn } from "./stretches";
import type { RepricedNight } from "./stretches";

/**
 * What a listing can cost on any date, before fees. A search passes listings over by these, so
 * they may allow a price that no date has, but must never miss one.
 */
export interface PossiblePrices<List = Packed> {
  /** Less the largest discount. */
  lowestNight: Paise;
  highestNight: Paise;
  /** The same two, for each night of a stay from Friday to Sunday. */
  lowestAtWeekends: Paise;
  highestAtWeekends: Paise;
  /** Of a Friday and its Saturday. */
  weekendTotals: List;
  /** Nothing if there are no slots. */
  lowestSlot: Paise;
  /** Four numbers for each: the price, the guests that it includes, and its first and last day. */
  slotPrices: List;
}

type Terms = Pick<Rates, "weekdayPrice" | "weekendPrice" | "seasons" | "discounts"> & {
  slots: Slot[];
};

export function possiblePrices(terms: Terms, stretches: number[]): PossiblePrices<number[]> {
  const repriced = nightsIn(stretches, terms);
  const nights = [terms.weekdayPrice, terms.weekendPrice, ...repriced.map(({ price }) => price)];
  const mostOff = discountFor(terms.discounts ?? [], maxNights)?.percent ?? 0;
  const discounted = (price: number) => Math.floor((price * (100 - mostOff)) / 100);
  const weekends = [...weekendTotals(terms, repriced)];
  const slots = terms.slots.flatMap((slot) =>
    [...slotPrices(terms, slot, repriced)].map(
      ([price, days]) => [Math.min(price, largestPacked), slot.baseGuests, ...days] as const,
    ),
  );
  return {
    lowestNight: discounted(Math.min(...nights)),
    highestNight: Math.max(...nights),
    lowestAtWeekends: discounted(Math.min(...weekends) / 2),
    highestAtWeekends: Math.ceil(Math.max(...weekends) / 2),
    weekendTotals: weekends,
    lowestSlot: slots.length > 0 ? Math.min(...slots.map(([price]) => price)) : 0,
    slotPrices: slots.flat(),
  };
}

function weekendTotals({ weekendPrice }: Terms, repriced: RepricedNight[]) {
  const byWeek = new Map<number, Paise>();
  for (const { day, weekend, usual, price } of repriced) {
    // Day 0 was a Thursday, so these weeks keep a Friday with its Saturday.
    const week = Math.floor(day / 7);
    if (weekend) byWeek.set(week, (byWeek.get(week) ?? 2 * usual) + price - usual);
  }
  return new Set([2 * weekendPrice, ...byWeek.values()]);
}

/** A slot has a season's price, or else its own, raised as the night of its date is. */
function slotPrices({ seasons = [] }: Terms, slot: Slot, repriced: RepricedNight[]) {
  const own = [slot.weekdayPrice, slot.weekendPrice];
  const daysByPrice = new Map<Paise, Days>();
  for (const night of repriced) {
    for (const price of own.map((usual) => raisedLike(usual, night))) {
      daysByPrice.set(price, [daysByPrice.get(price)?.[0] ?? night.day, night.day]);
    }
  }
  for (const price of own) daysByPrice.set(price, anyDay);
  for (const { id, price } of seasons.flatMap(({ slots }) => slots)) {
    if (id === slot.id && price !== undefined) daysByPrice.set(price, anyDay);
  }
  return daysByPrice;
}

type Days = [first: number, last: number];

const anyDay: Days = [0, dayNumber("2099-12-31")];
