import { fromPrice, ranking } from "@amrai/core/search";
import type { Sort } from "@amrai/core/search";
import type { Listing } from "./catalogue/listing";
import type { Offer, PriceRange } from "./offers";
import { kmFrom } from "./places/cities";
import type { City } from "./places/cities";

/** An order of results, in which a lower rank comes first. */
export type Ranking =
  | { byPrice?: undefined; byListing: (listing: Listing) => number }
  /** An offer's rank is its price times this. */
  | { byPrice: 1 | -1; byListing?: undefined };

const { priorReviews, priorStars, starsLostPerKm, instantBookStars } = ranking;

/** With no dates and no slots, a listing has one price, whatever the party. */
export function rankingFor(sort: Sort, hasOnePrice: boolean, city?: City): Ranking {
  if (sort === "price_low" || sort === "price_high") {
    const byPrice = sort === "price_low" ? 1 : -1;
    return hasOnePrice ? { byListing: (listing) => byPrice * fromPrice(listing) } : { byPrice };
  }
  // The count is scaled to decide only between equal averages.
  if (sort === "rating")
    return { byListing: (listing) => -listing.ratingAvg - listing.ratingCount / 1e9 };
  if (sort === "distance" && city) return { byListing: (listing) => kmFrom(city, listing) };
  return { byListing: (listing) => -score(listing, city) };
}

export const rankOf = ({ byPrice, byListing }: Ranking, listing: Listing, offer: Offer) =>
  byPrice ? byPrice * offer.price : byListing(listing);

/** Those of some prices whose ranks lie between two. */
export function pricesBetween(
  { byPrice }: Ranking,
  prices: PriceRange,
  first: number,
  last: number,
) {
  if (!byPrice) return prices;
  const [min, max] = byPrice > 0 ? [first, last] : [-last, -first];
  return { min: Math.max(prices.min, min), max: Math.min(prices.max, max) };
}

function score(listing: Listing, city: City | undefined) {
  const { ratingAvg, ratingCount, instantBook } = listing;
  const stars =
    (ratingAvg * ratingCount + priorStars * priorReviews) / (ratingCount + priorReviews);
  const km = city ? kmFrom(city, listing) : 0;
  return stars + (instantBook ? instantBookStars : 0) - km * starsLostPerKm;
}
