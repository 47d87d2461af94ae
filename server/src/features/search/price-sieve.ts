import type { Search } from "@amrai/core/contract/search";
import { discountFor } from "@amrai/core/discounts";
import { rupees } from "@amrai/core/money";
import { extrasOf, serviceFeePercent } from "@amrai/core/pricing";
import type { PricedStay } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import { empty, largestPacked } from "./catalogue/packed";
import { addedTotal, usualTotal } from "./catalogue/stretches";
import type { Columns } from "./catalogue/table";
import type { Choice } from "./choices";
import { none, partyOf } from "./offers";
import type { PriceRange } from "./offers";

/** Keeps every row that has an offer in the range, and a few that have none. */
type Sieve = (rows: number[], range: PriceRange) => number[];

/** The discount and the service fee are each rounded to the rupee, which a sieve leaves undone. */
const rounding = rupees(2);
const shareBeforeServiceFee = 100 / (100 + serviceFeePercent);

/** A search may have to go through every listing in India, and can afford to price only a few. */
export function priceSieve(columns: Columns, search: Search, choices: Choice[]): Sieve {
  const [first] = choices;
  if (!first) return search.kind === "day" ? anySlot(columns) : anyNight(columns);
  const { guests, visitors } = partyOf(search);
  const stay = { days: first.dates.days, slot: null, guests, visitors, addOns: none };
  if (search.kind === "day") return slotsLike(columns, stay, choices);
  return nightsLike(columns, stay, choices);
}

function anyNight(columns: Columns): Sieve {
  return (rows, { min, max }) =>
    rows.filter((row) => isBetween(fromPrice(usualPrices(columns, row)), min, max));
}

function anySlot(columns: Columns): Sieve {
  return (rows, { min, max }) =>
    rows.filter((row) => {
      if ((columns.lowestSlot[row] ?? 0) > max) return false;
      const { numbers, start, end } = columns.slotPrices[row] ?? empty;
      for (let at = start; at < end; at += 4) if (isBetween(numbers[at], min, max)) return true;
      return false;
    });
}

function slotsLike(columns: Columns, stay: PricedStay, choices: Choice[]): Sieve {
  const isWanted = (from = 0, to = 0) => choices.some(({ first }) => isBetween(first, from, to));
  return (rows, { min, max }) =>
    rows.filter((row) => {
      if ((columns.lowestSlot[row] ?? 0) > max) return false;
      const { numbers, start, end } = columns.slotPrices[row] ?? empty;
      for (let at = start; at < end;) {
        const included = numbers[at + 1] ?? 0;
        const extras = extrasIn(columns, row, included, stay);
        // A night can raise its slot past the largest number that the list holds.
        const least = Math.min(min * shareBeforeServiceFee - extras - rounding, largestPacked);
        const most = max * shareBeforeServiceFee - extras + rounding;
        for (; at < end && numbers[at + 1] === included; at += 4) {
          if (!isBetween(numbers[at], least, most)) continue;
          if (isWanted(numbers[at + 2], numbers[at + 3])) return true;
        }
      }
      return false;
    });
}

function nightsLike(columns: Columns, stay: PricedStay, choices: Choice[]): Sieve {
  const nights = stay.days.length;
  const isWeekend = nights === 2 && stay.days.every(({ weekend }) => weekend);
  const lowest = isWeekend ? columns.lowestAtWeekends : columns.lowestNight;
  const highest = isWeekend ? columns.highestAtWeekends : columns.highestNight;

  function mayComeTo(row: number, least: number, most: number) {
    if (isWeekend && !hasBetween(columns.weekendTotals[row], least, most)) return false;
    const [usual, stretches] = [usualPrices(columns, row), columns.stretches[row] ?? empty];
    for (const choice of choices) {
      const total = usualTotal(usual, choice) + addedTotal(stretches, choice);
      if (isBetween(total, least, most)) return true;
    }
    return false;
  }

  return (rows, { min, max }) => {
    const least = min * nights * shareBeforeServiceFee - rounding;
    const most = max * nights * shareBeforeServiceFee + rounding;
    const kept = [];
    for (const row of rows) {
      const cheapest = (lowest[row] ?? 0) * nights;
      if (cheapest > most) continue;
      const extras = extrasIn(columns, row, columns.baseGuests[row] ?? 0, stay);
      if (cheapest + extras > most || (highest[row] ?? 0) * nights + extras < least) continue;
      const discounts = columns.discounts[row];
      const left = discounts ? 1 - (discountFor(discounts, nights)?.percent ?? 0) / 100 : 1;
      if (mayComeTo(row, (least - extras) / left, (most - extras) / left)) kept.push(row);
    }
    return kept;
  };
}

function hasBetween({ numbers, start, end } = empty, least: number, most: number) {
  for (let at = start; at < end; at++) if (isBetween(numbers[at], least, most)) return true;
  return false;
}

const isBetween = (amount = 0, least: number, most: number) => amount >= least && amount <= most;

const usualPrices = (columns: Columns, row: number) => ({
  weekdayPrice: columns.weekdayPrice[row] ?? 0,
  weekendPrice: columns.weekendPrice[row] ?? 0,
});

function extrasIn(columns: Columns, row: number, baseGuests: number, stay: PricedStay) {
  const cleaningFee = columns.cleaningFee[row] ?? 0;
  const extraGuestFee = columns.extraGuestFee[row] ?? 0;
  const visitorFee = columns.visitorFee[row] ?? 0;
  return extrasOf({ cleaningFee, baseGuests, extraGuestFee, visitorFee }, stay);
}
