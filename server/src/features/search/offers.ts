import type { Search } from "@amrai/core/contract/search";
import type { Paise } from "@amrai/core/money";
import { leftOver } from "@amrai/core/plan-stay";
import { slotPrice, withFees } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import { isClosed } from "@amrai/core/seasons";
import { kindOf } from "@amrai/core/stay";
import type { Slot } from "@amrai/core/stay";
import { endOf, startOf } from "./catalogue/hours";
import type { ListedSlot, Listing } from "./catalogue/listing";
import { addedTotal, usualTotal } from "./catalogue/stretches";
import { isKnownTaken } from "./catalogue/taken-times";
import { datesOfSlot } from "./choices";
import type { Choice, Dates } from "./choices";

export type PriceRange = Record<"min" | "max", number>;

/** One way in which a listing could take the party. It may yet be taken, or break a stay rule. */
export interface Offer {
  /** Null, with no times and no total, when the search names no dates. */
  dates: Dates | null;
  /** In minutes since 1970. */
  starts: number;
  ends: number;
  slot: Slot | null;
  total: Paise;
  /** What is filtered and sorted: the total divided by the nights, or else the "from" price. */
  price: number;
}

/**
 * A listing's offers within the search's prices, or within a narrower `range`, less any
 * that are closed or known to be taken.
 */
export type OffersOf = (listing: Listing, range?: PriceRange) => readonly Offer[];

export const none: readonly never[] = [];
const noSlot = [null];

export function offerMaker(search: Search, choices: Choice[]): OffersOf {
  const { kind, slotKind } = search;
  const { guests, visitors } = partyOf(search);
  // Saturdays before Sundays, since most dates cost what the one a week before them did.
  const alikeTogether = choices.toSorted((a, b) => (a.first % 7) - (b.first % 7));
  const asked = pricesIn(search);
  const slotsOf = (listing: Listing) => (kind === "day" ? listing.slots : noSlot);
  const suits = (listing: Listing, slot: Slot | null) =>
    !leftOver(listing, { slot, guests, visitors }) &&
    (!slot || !slotKind || kindOf(slot) === slotKind);

  function undated(listing: Listing, { min, max } = asked) {
    let cheapest: Offer | undefined;
    for (const slot of slotsOf(listing)) {
      const price = fromPrice(slot ?? listing);
      if (price < (cheapest?.price ?? Infinity) && suits(listing, slot)) {
        cheapest = { dates: null, starts: 0, ends: 0, slot, total: 0, price };
      }
    }
    return cheapest && cheapest.price >= min && cheapest.price <= max ? [cheapest] : none;
  }

  function dated(listing: Listing, range = asked) {
    const offers: Offer[] = [];
    for (const slot of slotsOf(listing)) {
      if (suits(listing, slot)) addOffers(offers, listing, slot, range);
    }
    return offers;
  }

  function addOffers(
    offers: Offer[],
    listing: Listing,
    slot: ListedSlot | null,
    range: PriceRange,
  ) {
    let lastAmount = -1;
    let total = 0;
    for (const choice of alikeTogether) {
      const dates = slot ? datesOfSlot(choice, slot) : choice.dates;
      const { days } = dates;
      const usual = usualTotal(listing, choice);
      const nights = usual + addedTotal(listing.stretches, choice);
      const amount =
        slot && days[0] ? slotPrice(listing, slot, days[0], { usual, price: nights }) : nights;
      if (amount !== lastAmount) {
        total = withFees(amount, listing, { days, slot, guests, visitors, addOns: none }).total;
      }
      lastAmount = amount;
      const price = total / days.length;
      if (price < range.min || price > range.max) continue;
      const starts = startOf(choice, slot ?? listing);
      const ends = endOf(choice, slot ?? listing);
      if (isKnownTaken(listing.takenTimes, starts, ends)) continue;
      if (listing.closures && isClosed(listing.closures, { days, slot })) continue;
      offers.push({ dates, starts, ends, slot, total, price });
    }
  }

  return choices.length > 0 ? dated : undated;
}

export const pricesIn = ({ minPrice = 0, maxPrice = Infinity }: Search): PriceRange => ({
  min: minPrice,
  max: maxPrice,
});

/** On a day out nobody sleeps over, so everyone counts as a guest. */
export const partyOf = ({ kind, guests = 1, visitors = 0 }: Search) =>
  kind === "day" ? { guests: guests + visitors, visitors: 0 } : { guests, visitors };
