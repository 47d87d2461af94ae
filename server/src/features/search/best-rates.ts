import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { raisedLike } from "@amrai/core/pricing";
import type { Rates } from "@amrai/core/pricing";
import { isWeekendNight, maxNights } from "@amrai/core/stay";
import type { Listing, RatesAndSlots } from "./catalogue/listing";
import type { Sorted } from "./catalogue/shelf";

export type Sign = 1 | -1;

/** A listing's rates as if every night had its lowest price, or with a sign of −1 its highest. */
export const bestRates = (listing: Listing, sign: Sign): RatesAndSlots =>
  (sign > 0 ? listing.lowestRates : listing.highestRates) ?? listing;

/** Works `bestRates` out, once, for a listing that has custom prices or seasons. */
export function withBestPrices(
  rates: RatesAndSlots,
  { custom, seasons = [] }: Pick<Rates, "seasons"> & { custom?: Map<IsoDate, Paise> },
  sign: Sign,
): RatesAndSlots {
  const best = sign > 0 ? Math.min : Math.max;
  const { cleaningFee, extraGuestFee, visitorFee, baseGuests } = rates;
  let { weekdayPrice, weekendPrice } = rates;
  custom?.forEach((price, date) => {
    if (isWeekendNight(date)) weekendPrice = best(weekendPrice, price);
    else weekdayPrice = best(weekdayPrice, price);
  });
  for (const season of seasons) {
    weekdayPrice = best(weekdayPrice, season.price ?? weekdayPrice);
    weekendPrice = best(weekendPrice, season.weekendPrice ?? season.price ?? weekendPrice);
  }

  const slots = rates.slots.map((slot) => {
    const inSeasons = seasons
      .flatMap((season) => season.slots)
      .flatMap(({ id, price }) => (id === slot.id && price ? price : []));
    const bestOf = (price: Paise) =>
      best(
        raisedLike(price, rates.weekdayPrice, weekdayPrice),
        raisedLike(price, rates.weekendPrice, weekendPrice),
        ...inSeasons,
      );
    return {
      ...slot,
      weekdayPrice: bestOf(slot.weekdayPrice),
      weekendPrice: bestOf(slot.weekendPrice),
    };
  });
  return { weekdayPrice, weekendPrice, cleaningFee, extraGuestFee, visitorFee, baseGuests, slots };
}

/** Side by side in memory, a shelf's rates are walked many times faster than its listings. */
const packedRates = new WeakMap<Sorted, Int32Array[]>();
const [listingsInPack, ratesOfListing] = [256, 7];

/** Reads `bestRates` by position on a shelf, which is packed only as far as it is read. */
export function bestRatesOn(shelf: Sorted, sign: Sign) {
  const packs = packedRates.get(shelf) ?? [];
  packedRates.set(shelf, packs);
  return (position: number, nights: number): Rates => {
    const first = position - (position % listingsInPack);
    const pack = (packs[first / listingsInPack] ??= packed(
      shelf.listings.slice(first, first + listingsInPack),
      sign,
    ));
    const at = (position - first) * ratesOfListing;
    return {
      weekdayPrice: pack[at] ?? 0,
      weekendPrice: pack[at + 1] ?? 0,
      cleaningFee: pack[at + 2] ?? 0,
      extraGuestFee: pack[at + 3] ?? 0,
      visitorFee: pack[at + 4] ?? 0,
      baseGuests: pack[at + 5] ?? 0,
      discounts: nights < (pack[at + 6] ?? 0) ? undefined : shelf.listings[position]?.discounts,
    };
  };
}

function packed(listings: Listing[], sign: Sign) {
  const pack = new Int32Array(listings.length * ratesOfListing);
  listings.forEach((listing, index) => {
    const { weekdayPrice, weekendPrice } = bestRates(listing, sign);
    const { cleaningFee, extraGuestFee, visitorFee, baseGuests } = listing;
    const rates = [weekdayPrice, weekendPrice, cleaningFee, extraGuestFee, visitorFee, baseGuests];
    const discountedFrom = listing.discounts?.map(({ minNights }) => minNights) ?? [];
    pack.set([...rates, Math.min(maxNights + 1, ...discountedFrom)], index * ratesOfListing);
  });
  return pack;
}
