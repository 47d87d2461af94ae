import { ranking } from "@amrai/core/search";
import type { SearchKind, Sort } from "@amrai/core/search";
import type { Listing } from "./catalogue/listing";
import type { Offer } from "./offers";
import { kmFrom } from "./places/cities";
import type { City } from "./places/cities";
import { lowestPrice } from "./price-bounds";

/**
 * An order of results, in which a lower rank comes first. Where price decides, an offer's rank is
 * its price times `byPrice`. `best` gives a rank that none of a listing's offers can beat.
 */
export type Ranking =
  | { byPrice?: 1; best: (listing: Listing) => number }
  // With a large enough party nearly any listing is dear, so a bound would rule few out.
  | { byPrice: -1; best?: undefined };

const { priorReviews, priorStars, starsLostPerKm, instantBookStars } = ranking;

export function rankingFor(sort: Sort, kind: SearchKind, nights: number, city?: City): Ranking {
  if (sort === "price_low") return { byPrice: 1, best: lowestPrice(kind, nights) };
  if (sort === "price_high") return { byPrice: -1 };
  // The count is scaled to decide only between equal averages.
  if (sort === "rating")
    return { best: (listing) => -listing.ratingAvg - listing.ratingCount / 1e9 };
  if (sort === "distance" && city) return { best: (listing) => kmFrom(city, listing) };
  return { best: (listing) => -score(listing, city) };
}

export const rankOf = ({ byPrice, best }: Ranking, listing: Listing, offer: Offer) =>
  byPrice ? byPrice * offer.price : best(listing);

/** The prices whose ranks lie between two, where price decides. */
export const pricesBetween = ({ byPrice }: Ranking, first: number, last: number) =>
  byPrice && (byPrice > 0 ? { min: first, max: last } : { min: -last, max: -first });

function score(listing: Listing, city: City | undefined) {
  const { ratingAvg, ratingCount, instantBook } = listing;
  const stars =
    (ratingAvg * ratingCount + priorStars * priorReviews) / (ratingCount + priorReviews);
  const km = city ? kmFrom(city, listing) : 0;
  return stars + (instantBook ? instantBookStars : 0) - km * starsLostPerKm;
}
