import type { Search } from "@amrai/core/contract/search";
import { addDays, weekdayOf } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { leftOver } from "@amrai/core/plan-stay";
import { slotPrice, withFees } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import { isClosed } from "@amrai/core/seasons";
import { kindOf, overnightDates, periodOfNights, slotDates } from "@amrai/core/stay";
import type { Slot, StayDates } from "@amrai/core/stay";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Listing } from "./catalogue/listing";
import { addedTotal, countNights, usualTotal } from "./catalogue/stretches";
import type { CountedNights } from "./catalogue/stretches";
import { isKnownTaken } from "./catalogue/taken-times";
import { priceSieve } from "./price-bounds";

/** For a slot, `nights` is the one night of its date, whose price it follows. */
type Dates = Omit<StayDates, "slot"> & { nights: CountedNights };

/** One way in which a listing could take the party. It may yet be taken, or break a stay rule. */
export interface Offer {
  /** Null, with a total of nothing, when the search names no dates. */
  dates: Dates | null;
  slot: Slot | null;
  total: Paise;
  /** What is filtered and sorted: the total divided by the nights, or else the "from" price. */
  price: number;
}

type PriceRange = Record<"min" | "max", number>;

/**
 * A listing's offers within the search's prices, and within `range` too if one is given. They come
 * earliest first, less any that are closed or known to be taken.
 */
export type OffersOf = (listing: Listing, range?: PriceRange) => readonly Offer[];

export const none: readonly never[] = [];
const noSlot = [null];
const anyPrice: PriceRange = { min: 0, max: Infinity };

export function offerMaker(search: Search, wanted: WantedDates[]): OffersOf {
  const { kind = "overnight", slotKind, minPrice = 0, maxPrice = Infinity } = search;
  const { guests, visitors } = partyOf(search);
  // Saturdays before Sundays, so that each choice can follow the one a week before it.
  const choices = wanted.map(asNights).sort((a, b) => weekdayOf(a.checkIn) - weekdayOf(b.checkIn));
  const datesOf = datesByHours(choices);
  // All the choices are equally long.
  const mayCost = priceSieve(kind, {
    days: choices[0]?.days ?? none,
    guests,
    visitors,
    addOns: none,
  });
  const slotsOf = (listing: Listing) => (kind === "day" ? listing.slots : noSlot);
  const suits = (listing: Listing, slot: Slot | null) =>
    !leftOver(listing, { slot, guests, visitors }) &&
    (!slot || !slotKind || kindOf(slot) === slotKind);

  function undated(listing: Listing, min: number, max: number) {
    let cheapest: Offer | undefined;
    for (const slot of slotsOf(listing)) {
      const price = fromPrice(slot ?? listing);
      if (price < (cheapest?.price ?? Infinity) && suits(listing, slot)) {
        cheapest = { dates: null, slot, total: 0, price };
      }
    }
    return cheapest && cheapest.price >= min && cheapest.price <= max ? [cheapest] : none;
  }

  function totalOf(listing: Listing, slot: Slot | null, { days, nights }: Dates, added: Paise) {
    const usual = usualTotal(listing, nights);
    const price = usual + added;
    const beforeFees =
      slot && days[0] ? slotPrice(listing, slot, days[0], { usual, price }) : price;
    return withFees(beforeFees, listing, { days, slot, guests, visitors, addOns: none }).total;
  }

  function dated(listing: Listing, min: number, max: number) {
    let offers: Offer[] | undefined;
    for (const slot of slotsOf(listing)) {
      if (!suits(listing, slot)) continue;
      const hasSeasons = slot && listing.seasons?.some(({ slots }) => slots.length > 0);
      let total = 0;
      let lastAdded = 0;
      let weekLater = 0;
      for (const dates of datesOf(listing, slot)) {
        const added = addedTotal(listing.stretches, dates.nights);
        // A stay costs what it did a week before, unless a stretch or a slot's season differs.
        if (dates.nights.first !== weekLater || added !== lastAdded || hasSeasons) {
          total = totalOf(listing, slot, dates, added);
        }
        lastAdded = added;
        weekLater = dates.nights.first + 7;
        const price = total / dates.days.length;
        if (price >= min && price <= max && mayBeFree(listing, slot, dates)) {
          (offers ??= []).push({ dates, slot, total, price });
        }
      }
    }
    if (kind === "day") offers?.sort((a, b) => startOf(a) - startOf(b));
    return offers ?? none;
  }

  return (listing, range = anyPrice) => {
    const min = Math.max(minPrice, range.min);
    const max = Math.min(maxPrice, range.max);
    if (choices.length === 0) return undated(listing, min, max);
    const hasRange = min > 0 || max < Infinity;
    return !hasRange || mayCost(listing, min, max) ? dated(listing, min, max) : none;
  };
}

/** A day out counts as the one night of its date. */
export const asNights = ({ checkIn, checkOut = addDays(checkIn, 1) }: WantedDates) =>
  overnightDates(checkIn, checkOut);

/** On a day out nobody sleeps over, so everyone counts as a guest. */
const partyOf = ({ kind, guests = 1, visitors = 0 }: Search) =>
  kind === "day" ? { guests: guests + visitors, visitors: 0 } : { guests, visitors };

const mayBeFree = ({ takenTimes, seasons }: Listing, slot: Slot | null, dates: Dates) =>
  !isKnownTaken(takenTimes, dates) && !(seasons && isClosed(seasons, { days: dates.days, slot }));

const startOf = ({ dates }: Offer) => dates?.startsAt.getTime() ?? 0;

/** Working out dates is slow, and most listings and slots keep the same few hours. */
function datesByHours(choices: StayDates[]) {
  const usual = choices.map((dates) => ({ dates, nights: countNights(dates) }));
  const workOut = (listing: Listing, slot: Slot | null) =>
    usual.map(({ dates, nights }): Dates => {
      const own = slot && slotDates(dates.checkIn, slot);
      const { checkIn, checkOut, days } = own ?? dates;
      const { startsAt, endsAt } = own ?? periodOfNights(checkIn, checkOut, listing);
      return { checkIn, checkOut, days, startsAt, endsAt, nights };
    });

  const known = new Map<string, Dates[]>();
  return (listing: Listing, slot: Listing["slots"][number] | null) => {
    const { hours } = slot ?? listing;
    let all = known.get(hours);
    if (!all) known.set(hours, (all = workOut(listing, slot)));
    return all;
  };
}
