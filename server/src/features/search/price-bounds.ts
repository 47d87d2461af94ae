import { rupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { raisedLike, withFees } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import type { SearchKind } from "@amrai/core/search";
import type { Slot, Stay } from "@amrai/core/stay";
import type { Extremes, Listing } from "./catalogue/listing";
import { nightPrices } from "./catalogue/stretches";
import type { Stretches } from "./catalogue/stretches";

// Search passes listings over by these bounds, so it is exact only while no offer's price beats them.

export function extremesOf(rates: Rates, slots: readonly Slot[], stretches: Stretches): Extremes {
  const nights = nightPrices(rates, stretches);
  const dearestNight = Math.max(...nights);
  const steepestRise = { usual: fromPrice(rates), price: dearestNight };
  const usual = slots.flatMap(({ weekdayPrice, weekendPrice }) => [weekdayPrice, weekendPrice]);
  const raised =
    stretches.end > stretches.start ? usual.map((price) => raisedLike(price, steepestRise)) : [];
  const inSeasons =
    rates.seasons?.flatMap((season) => season.slots.flatMap(({ price }) => price ?? [])) ?? [];
  const ofSlots = slots.length > 0 ? [...usual, ...raised, ...inSeasons] : [0];
  const included = slots.length > 0 ? slots.map(({ baseGuests }) => baseGuests) : [0];
  return {
    cheapestNight: Math.min(...nights),
    dearestNight,
    cheapestSlot: Math.min(...ofSlots),
    dearestSlot: Math.max(...ofSlots),
    fewestIncluded: Math.min(...included),
    mostIncluded: Math.max(...included),
  };
}

/** Nights dearer by a paisa can round to a rupee more of discount, and a rupee less of fee. */
const rounding = rupees(2);

/**
 * Gives a price that no party beats by staying up to so many nights, or with none, before it has
 * dates. A longer stay can only earn more discount, and spread its cleaning fee thinner.
 */
export function lowestPrice(kind: SearchKind, nights: number): (listing: Listing) => number {
  if (kind === "day") return ({ cheapestSlot }) => cheapestSlot;
  if (nights === 0) return fromPrice;
  const days = Array.from({ length: nights }, () => ({ date: "", weekend: false }));
  const stay = { days, slot: null, guests: 0, visitors: 0, addOns: [] };
  return (listing) =>
    withFees(listing.cheapestNight * nights, listing, stay).total / nights - rounding;
}

/** Gives a quick test of whether a stay like this could, on any date, have a price in a range. */
export function priceSieve(
  kind: SearchKind,
  like: Pick<Stay, "days" | "guests" | "visitors" | "addOns">,
) {
  const { days, visitors, addOns } = like;
  function priceAt(listing: Listing, each: Paise, included: number) {
    // With no slot named, fees count the guests above the listing's own number.
    const guests = like.guests - included + listing.baseGuests;
    const stay = { days, slot: null, guests, visitors, addOns };
    return withFees(each * days.length, listing, stay).total / days.length;
  }

  if (kind === "overnight") {
    return (listing: Listing, min: number, max: number) =>
      priceAt(listing, listing.cheapestNight, listing.baseGuests) - rounding <= max &&
      priceAt(listing, listing.dearestNight, listing.baseGuests) + rounding >= min;
  }
  return (listing: Listing, min: number, max: number) =>
    listing.dearestSlot > 0 &&
    priceAt(listing, listing.cheapestSlot, listing.mostIncluded) <= max &&
    priceAt(listing, listing.dearestSlot, listing.fewestIncluded) >= min;
}
