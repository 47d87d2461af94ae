import { rupees } from "@amrai/core/money";
import { stayTotals } from "@amrai/core/pricing";
import { fromPrice } from "@amrai/core/search";
import type { SearchKind, Sort } from "@amrai/core/search";
import { bestRates } from "./best-rates";
import type { Sign } from "./best-rates";
import type { Listing } from "./catalogue/listing";
import { kmFrom } from "./places/cities";
import type { City } from "./places/cities";

/** An order of results. A lower rank comes first. */
export interface Ranking {
  /** A rank that no offer of this listing can beat. Shelves are sorted by it. */
  best: (listing: Listing) => number;
  /** Where price decides, an offer's rank is its price times this. */
  byPrice?: Sign;
}

/** Every listing starts with this many imagined reviews, so that one review doesn't decide. */
const prior = { reviews: 5, stars: 4.3 };
const instantBookStars = 0.1;
const starsLostPerKm = 0.002;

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
    (ratingAvg * ratingCount + prior.stars * prior.reviews) / (ratingCount + prior.reviews);
  const km = city ? kmFrom(city, listing) : 0;
  return stars + (instantBook ? instantBookStars : 0) - km * starsLostPerKm;
}

/** Fees only ever add to a night's price. */
function lowestPrice(listing: Listing, kind: SearchKind) {
  return Math.min(...(kind === "day" ? listing.slots : [bestRates(listing, 1)]).map(fromPrice));
}

/** The dearest single night or slot with the house full, and a rupee for the fee's rounding. */
function highestPrice(listing: Listing, kind: SearchKind) {
  const dearest = bestRates(listing, -1);
  let highest = 0;
  for (const slot of kind === "day" ? listing.slots : [null]) {
    const guests = (slot ?? listing).maxGuests;
    for (const weekend of [false, true]) {
      const days = [{ date: "", weekend }];
      const stay = { days, slot, guests, visitors: listing.maxVisitors, addOns: [] };
      highest = Math.max(highest, stayTotals(dearest, stay).total);
    }
  }
  return highest + rupees(1);
}
