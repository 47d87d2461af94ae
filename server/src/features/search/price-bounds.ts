import { amountOff, discountFor } from "@amrai/core/discounts";
import { rupees } from "@amrai/core/money";
import { stayTotals } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import type { SearchKind } from "@amrai/core/search";
import { maxNights, periodOfNights, shortestNight } from "@amrai/core/stay";
import type { Stay } from "@amrai/core/stay";
import { bestRates, bestRatesOn } from "./best-rates";
import type { Sign } from "./best-rates";
import type { Listing } from "./catalogue/listing";
import type { Sorted } from "./catalogue/shelf";
import { isKnownTaken } from "./catalogue/taken-times";

// Search passes listings over by these bounds, so it is exact only while no offer's price beats them.

export type Party = Pick<Stay, "guests" | "visitors">;

/** Fees only add to a night's price. A discount takes off its percentage, and may round up. */
export function lowestPrice(listing: Listing, kind: SearchKind) {
  const rates = bestRates(listing, 1);
  if (kind === "day") return Math.min(...rates.slots.map(fromPrice));
  const largest = listing.discounts && discountFor(listing.discounts, maxNights);
  return largest
    ? fromPrice(rates) - amountOff(fromPrice(rates), largest) - rupees(1)
    : fromPrice(rates);
}

/** The dearest single night or slot, by default with the house full, and a rupee for rounding. */
export const highestPrice = (listing: Listing, kind: SearchKind, party?: Party) =>
  rupees(1) - bestRankOfOneDay(listing, kind, -1, party);

/** Gives, by position on a shelf, a rank that none of a listing's offers for a stay like this can beat. */
export function overnightEstimates(shelf: Sorted, sign: Sign, stay: Stay) {
  const ratesAt = bestRatesOn(shelf, sign);
  // A long stay is dear to estimate, and is taken at most listings.
  const isLong = stay.days.length > 5;
  const atAnyListing = periodOfNights(stay.checkIn, stay.checkOut, shortestNight);
  return (position: number) => {
    if (isLong && isKnownTaken(shelf.listings[position]?.takenTimes, atAnyListing)) return Infinity;
    const rates = ratesAt(position, stay.days.length);
    // Nights dearer by a paisa can round to a rupee more of discount, and a rupee less of fee.
    const rounding = rates.discounts ? rupees(2) : 0;
    return (sign * stayTotals(rates, stay).total - rounding) / stay.days.length;
  };
}

/** The same for a day out, whose slots differ from one listing to the next. */
export const dayEstimates = (shelf: Sorted, sign: Sign, party: Party) => (position: number) => {
  const listing = shelf.listings[position];
  return listing ? bestRankOfOneDay(listing, "day", sign, party) : Infinity;
};

const kindsOfDay = [false, true].map((weekend) => [{ date: "", weekend }]);
const [noSlot, noAddOns] = [[null], []];

function bestRankOfOneDay(listing: Listing, kind: SearchKind, sign: Sign, party?: Party) {
  const rates = bestRates(listing, sign);
  const visitors = party?.visitors ?? listing.maxVisitors;
  let best = Infinity;
  for (const slot of kind === "day" ? rates.slots : noSlot) {
    const guests = party?.guests ?? (slot ?? listing).maxGuests;
    for (const days of kindsOfDay) {
      const { total } = stayTotals(rates, { days, slot, guests, visitors, addOns: noAddOns });
      best = Math.min(best, sign * total);
    }
  }
  return best;
}
