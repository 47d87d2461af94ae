import type { Search } from "@amrai/core/contract/search";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Listing } from "./catalogue/listing";
import type { Ranked } from "./catalogue/shelf";
import { inPriceOrder } from "./in-price-order";
import { offerMaker, overnightStays } from "./offers";
import type { Offer, OffersOf } from "./offers";
import type { Scope } from "./scope";

/** An offer that passes every filter. It may yet be taken, or break its owner's stay rules. */
export interface Candidate extends Ranked {
  listing: Listing;
  offer: Offer;
  /** All of the listing's offers that pass, this one among them. */
  offers: readonly Offer[];
}

/** Candidates in their order, found only as far as they are asked for. */
export function candidates(scope: Scope, search: Search, dates: WantedDates[]) {
  const offersOf = offerMaker(search, dates);
  const { byPrice } = scope.ranking;
  if (!byPrice) return inShelfOrder(scope, offersOf);
  return inPriceOrder(scope, byPrice, offersOf, overnightStays(search, dates));
}

export function* inShelfOrder({ shelf, passes }: Scope, offersOf: OffersOf): Generator<Candidate> {
  for (let position = 0; position < shelf.listings.length; position++) {
    const listing = shelf.listings[position];
    if (!listing || !passes(listing)) continue;
    const rank = shelf.ranks[position] ?? 0;
    const offers = offersOf(listing);
    for (const offer of offers) yield { rank, id: listing.id, listing, offer, offers };
  }
}
