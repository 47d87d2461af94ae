import { ranking } from "@amrai/core/search";
import type { SearchKind, Sort } from "@amrai/core/search";
import type { Sign } from "./best-rates";
import type { Listing } from "./catalogue/listing";
import { kmFrom } from "./places/cities";
import type { City } from "./places/cities";
import { highestPrice, lowestPrice } from "./price-bounds";

/** An order of results. A lower rank comes first. */
export interface Ranking {
  /** A rank that no offer of this listing can beat. Shelves are sorted by it. */
  best: (listing: Listing) => number;
  /** Where price decides, an offer's rank is its price times this. */
  byPrice?: Sign;
}

const { priorReviews, priorStars, starsLostPerKm, instantBookStars } = ranking;

export function rankingFor(sort: Sort, kind: SearchKind, city: City | undefined): Ranking {
  if (sort === "price_low") {
    return { best: (listing) => lowestPrice(listing, kind), byPrice: 1 };
  }
  if (sort === "price_high") {
    return { best: (listing) => -highestPrice(listing, kind), byPrice: -1 };
  }
  // The count is scaled to decide only between equal averages.
  if (sort === "rating")
    return { best: (listing) => -listing.ratingAvg - listing.ratingCount / 1e9 };
  if (sort === "distance" && city) return { best: (listing) => kmFrom(city, listing) };
  return { best: (listing) => -score(listing, city) };
}

function score(listing: Listing, city: City | undefined) {
  const { ratingAvg, ratingCount, instantBook } = listing;
  const stars =
    (ratingAvg * ratingCount + priorStars * priorReviews) / (ratingCount + priorReviews);
  const km = city ? kmFrom(city, listing) : 0;
  return stars + (instantBook ? instantBookStars : 0) - km * starsLostPerKm;
}
