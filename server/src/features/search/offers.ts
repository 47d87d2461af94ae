import type { Search } from "@amrai/core/contract/search";
import { partyProblem } from "@amrai/core/plan-stay";
import { stayTotals } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import { isClosed } from "@amrai/core/seasons";
import { kindOf, overnightDates, slotDates } from "@amrai/core/stay";
import type { Slot, Stay, StayDates, StayKind, StayTimes } from "@amrai/core/stay";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Listing } from "./catalogue/listing";
import type { Ranked } from "./catalogue/shelf";
import { isKnownTaken } from "./catalogue/taken-times";
import { highestPrice, lowestPrice } from "./price-bounds";
import type { Party } from "./price-bounds";

/** One way in which a listing could take the party, whether or not it is free. */
export interface Offer {
  /** Null when the search names no dates. */
  stay: Stay | null;
  slot: Slot | null;
}

/** An offer that passes every filter. It may yet be taken, or break its owner's stay rules. */
export interface Candidate extends Ranked {
  listing: Listing;
  offer: Offer;
}

/** A listing's offers within the price range, earliest first. None, if all are known to be taken. */
export type OffersOf = (listing: Listing) => readonly Offer[];

const none: readonly never[] = [];

export function offerMaker(search: Search, dates: WantedDates[]): OffersOf {
  const { kind = "overnight", minPrice = 0, maxPrice = Infinity } = search;
  const party = partyOf(search);
  const allOffers =
    kind === "day" ? dayOffers(party, dates, search.slotKind) : overnightOffers(party, dates);
  const offersOf: OffersOf = (listing) => {
    const offers = unlessClosed(listing, allOffers(listing));
    return offers.some((offer) => mayBeFree(listing, offer)) ? offers : none;
  };
  if (minPrice === 0 && maxPrice === Infinity) return offersOf;
  return (listing) => {
    if (lowestPrice(listing, kind) > maxPrice) return none;
    if (minPrice > 0 && highestPrice(listing, kind, party) < minPrice) return none;
    return offersOf(listing).filter((offer) => {
      const price = priceOf(listing, offer);
      return price >= minPrice && price <= maxPrice;
    });
  };
}

/** On a day out nobody sleeps over, so everyone counts as a guest. */
export const partyOf = ({ kind, guests = 1, visitors = 0 }: Search): Party =>
  kind === "day" ? { guests: guests + visitors, visitors: 0 } : { guests, visitors };

export const mayBeFree = (listing: Listing, { stay }: Offer) =>
  !isKnownTaken(listing.takenTimes, stay);

export const totalOf = (listing: Listing, stay: Stay) =>
  stayTotals(listing, stay, listing.customPrices).total;

/** What is filtered and sorted: the total divided by the nights, or else the "from" price. */
export const priceOf = (listing: Listing, { stay, slot }: Offer) =>
  stay ? totalOf(listing, stay) / stay.days.length : fromPrice(slot ?? listing);

/** The same at every listing but for its times, unlike a day out's, which depend on its slots. */
export const overnightStays = (
  { guests = 1, visitors = 0 }: Search,
  dates: WantedDates[],
  times?: StayTimes,
) =>
  dates.flatMap(({ checkIn, checkOut }) =>
    checkOut ? stayOf(overnightDates(checkIn, checkOut, times), null, { guests, visitors }) : [],
  );

const unlessClosed = ({ seasons }: Listing, offers: readonly Offer[]) =>
  seasons ? offers.filter(({ stay }) => !stay || !isClosed(seasons, stay)) : offers;

function overnightOffers(party: Party, dates: WantedDates[]): OffersOf {
  function offersAt(times?: StayTimes) {
    const stays = overnightStays(party, dates, times);
    return (stays.length > 0 ? stays : [null]).map((stay) => ({ stay, slot: null }));
  }
  const usual = offersAt();
  // Listings that were loaded together share one object for the same times.
  const byTimes = new Map<StayTimes, Offer[]>();
  const overnight = { slot: null, guests: party.guests, visitors: party.visitors };
  return (listing) => {
    if (partyProblem(listing, overnight)) return none;
    const { times } = listing;
    if (!times) return usual;
    if (!byTimes.has(times)) byTimes.set(times, offersAt(times));
    return byTimes.get(times) ?? none;
  };
}

function dayOffers(party: Party, dates: WantedDates[], kind?: StayKind): OffersOf {
  const { guests, visitors } = party;
  // Most slots keep the same few hours, and working out their dates is the slow part.
  const datesByHours = new Map<string, StayDates[]>();
  const datesOf = (slot: Slot) => {
    const hours = slot.startTime + slot.endTime;
    const known = datesByHours.get(hours) ?? dates.map(({ checkIn }) => slotDates(checkIn, slot));
    datesByHours.set(hours, known);
    return known;
  };
  return (listing) => {
    const slots = listing.slots.filter(
      (slot) =>
        (!kind || kindOf(slot) === kind) && !partyProblem(listing, { slot, guests, visitors }),
    );
    if (dates.length === 0) {
      const [cheapest] = slots.sort((a, b) => fromPrice(a) - fromPrice(b));
      return cheapest ? [{ stay: null, slot: cheapest }] : none;
    }
    const inOrder = slots.sort(
      (a, b) => Number(a.startTime > b.startTime) - Number(a.startTime < b.startTime),
    );
    const datesOfSlots = inOrder.map(datesOf);
    const offers: Offer[] = [];
    for (let day = 0; day < dates.length; day++) {
      inOrder.forEach((slot, index) => {
        const when = datesOfSlots[index]?.[day];
        if (when) offers.push({ stay: stayOf(when, slot, party), slot });
      });
    }
    return offers;
  };
}

function stayOf(dates: StayDates, slot: Slot | null, { guests, visitors }: Party): Stay {
  const { checkIn, checkOut, days, startsAt, endsAt } = dates;
  return { checkIn, checkOut, days, startsAt, endsAt, slot, guests, visitors, addOns: none };
}
