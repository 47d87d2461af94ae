import type { Search } from "@amrai/core/contract/search";
import type { Paise } from "@amrai/core/money";
import { partyProblem } from "@amrai/core/plan-stay";
import { stayTotals } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import { overnightDates, slotDates } from "@amrai/core/stay";
import type { Slot, Stay } from "@amrai/core/stay";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Listing } from "./catalogue/listing";

/** One way in which a listing could take the party, whether or not it is free. */
export interface Offer {
  /** Null when the search names no dates. */
  stay: Stay | null;
  total: Paise;
  /** What is filtered and sorted: the total divided by the nights, or else the "from" price. */
  price: number;
}

type Party = Pick<Stay, "guests" | "visitors" | "addOns" | "slot">;

const none: readonly Offer[] = [];

/** Gives the function that lists a listing's offers, earliest first. */
export function offerMaker(
  { kind, guests = 1, visitors = 0 }: Search,
  dates: WantedDates[],
): (listing: Listing) => readonly Offer[] {
  // On a day out nobody sleeps over, so everyone counts as a guest.
  return kind === "day"
    ? dayOffers({ guests: guests + visitors, visitors: 0, addOns: [], slot: null }, dates)
    : overnightOffers({ guests, visitors, addOns: [], slot: null }, dates);
}

function overnightOffers(party: Party, dates: WantedDates[]) {
  const stays = dates.map(({ checkIn, checkOut = checkIn }) =>
    Object.assign(overnightDates(checkIn, checkOut), party),
  );
  return (listing: Listing) => {
    if (partyProblem(listing, party)) return none;
    return stays.length > 0 ? stays.map((stay) => priced(listing, stay)) : [undated(listing)];
  };
}

function dayOffers(party: Party, dates: WantedDates[]) {
  // Most slots keep the same few hours, and working out their dates is the slow part.
  const datesByHours = new Map<string, ReturnType<typeof slotDates>[]>();
  const staysIn = (slot: Slot) => {
    const hours = slot.startTime + slot.endTime;
    const known = datesByHours.get(hours) ?? dates.map(({ checkIn }) => slotDates(checkIn, slot));
    datesByHours.set(hours, known);
    return known.map((stayDates): Stay => Object.assign({}, stayDates, party, { slot }));
  };
  return (listing: Listing) => {
    const slots = listing.slots.filter((slot) => !partyProblem(listing, { ...party, slot }));
    if (dates.length === 0) {
      return slots
        .map(undated)
        .sort((a, b) => a.price - b.price)
        .slice(0, 1);
    }
    return slots
      .flatMap(staysIn)
      .sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime())
      .map((stay) => priced(listing, stay));
  };
}

function priced(listing: Listing, stay: Stay): Offer {
  const { total } = stayTotals(listing, stay, listing.customPrices);
  return { stay, total, price: total / stay.days.length };
}

function undated(rates: Listing | Slot): Offer {
  const price = fromPrice(rates);
  return { stay: null, total: price, price };
}
