import type { Search } from "@amrai/core/contract/search";
import { addDays } from "@amrai/core/dates";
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

export type PriceRange = Record<"min" | "max", number>;

/**
 * A listing's offers within the search's prices, and within `range` too if one is given. They come
 * earliest first, less any that are closed or known to be taken.
 */
export type OffersOf = (listing: Listing, range?: PriceRange) => readonly Offer[];

export const none: readonly never[] = [];
const noSlot = [null];

export function offerMaker(search: Search, wanted: WantedDates[]): OffersOf {
  const { kind, slotKind, minPrice = 0, maxPrice = Infinity } = search;
  const { guests, visitors } = partyOf(search);
  const datesOf = datesByHours(wanted);
  const slotsOf = (listing: Listing) => (kind === "day" ? listing.slots : noSlot);
  const suits = (listing: Listing, slot: Slot | null) =>
    !leftOver(listing, { slot, guests, visitors }) &&
    (!slot || !slotKind || kindOf(slot) === slotKind);
  const isWithin = (price: number, range?: PriceRange) =>
    price >= minPrice &&
    price <= maxPrice &&
    (!range || (price >= range.min && price <= range.max));

  function undated(listing: Listing, range?: PriceRange) {
    let cheapest: Offer | undefined;
    for (const slot of slotsOf(listing)) {
      const price = fromPrice(slot ?? listing);
      if (price < (cheapest?.price ?? Infinity) && suits(listing, slot)) {
        cheapest = { dates: null, slot, total: 0, price };
      }
    }
    return cheapest && isWithin(cheapest.price, range) ? [cheapest] : none;
  }

  function dated(listing: Listing, range?: PriceRange) {
    let offers: Offer[] | undefined;
    for (const slot of slotsOf(listing)) {
      if (!suits(listing, slot)) continue;
      for (const dates of datesOf(listing, slot)) {
        const stay = { days: dates.days, slot, guests, visitors, addOns: none };
        const { total } = withFees(beforeFees(listing, slot, dates), listing, stay);
        const price = total / dates.days.length;
        if (isWithin(price, range) && mayBeFree(listing, slot, dates)) {
          (offers ??= []).push({ dates, slot, total, price });
        }
      }
    }
    return offers?.sort((a, b) => startOf(a) - startOf(b)) ?? none;
  }

  return wanted.length > 0 ? dated : undated;
}

/** On a day out nobody sleeps over, so everyone counts as a guest. */
const partyOf = ({ kind, guests = 1, visitors = 0 }: Search) =>
  kind === "day" ? { guests: guests + visitors, visitors: 0 } : { guests, visitors };

function beforeFees(listing: Listing, slot: Slot | null, { days, nights }: Dates) {
  const usual = usualTotal(listing, nights);
  const price = usual + addedTotal(listing.stretches, nights);
  return slot && days[0] ? slotPrice(listing, slot, days[0], { usual, price }) : price;
}

const mayBeFree = ({ takenTimes, seasons }: Listing, slot: Slot | null, dates: Dates) =>
  !isKnownTaken(takenTimes, dates) && !(seasons && isClosed(seasons, { days: dates.days, slot }));

const startOf = ({ dates }: Offer) => dates?.startsAt.getTime() ?? 0;

/** Working out dates is slow, and most listings and slots keep the same few hours. */
function datesByHours(wanted: WantedDates[]) {
  const usual = wanted.map(({ checkIn, checkOut = addDays(checkIn, 1) }) => {
    const dates = overnightDates(checkIn, checkOut);
    return { dates, nights: countNights(dates) };
  });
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
