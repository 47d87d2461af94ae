import type { Search } from "@amrai/core/contract/search";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Sign } from "./best-rates";
import { byRank, positionOf } from "./catalogue/shelf";
import type { Ranked, Sorted } from "./catalogue/shelf";
import { inPriceOrder } from "./in-price-order";
import { mayBeFree, offerMaker, overnightStays, partyOf, priceOf } from "./offers";
import type { Candidate, Offer, OffersOf } from "./offers";
import { dayEstimates, highestPrice, lowestPrice, overnightEstimates } from "./price-bounds";
import type { Scope } from "./scope";

/** Candidates in their order, from those that reach past `after`, found only as far as asked for. */
export function candidates(scope: Scope, search: Search, dates: WantedDates[], after?: Ranked) {
  const { minPrice = 0, maxPrice = Infinity } = search;
  const { byPrice: sign } = scope.ranking;
  const offersOf = offerMaker(search, dates);
  if (!sign) return inShelfOrder(scope, offersOf, after && positionOf(after, scope.shelf));
  return inPriceOrder(scope, {
    sign,
    offersOf: after ? reachingPast(after, sign, search, offersOf) : offersOf,
    estimate: estimates(scope.shelf, sign, search, dates),
    lastRank: sign > 0 ? maxPrice : -minPrice,
  });
}

/** Such a listing keeps its earlier offers too: were one of them free, it has been shown already. */
function reachingPast(after: Ranked, sign: Sign, search: Search, offersOf: OffersOf): OffersOf {
  const [{ kind = "overnight" }, party] = [search, partyOf(search)];
  return (listing) => {
    const lastRank = sign > 0 ? highestPrice(listing, kind, party) : -lowestPrice(listing, kind);
    const offers = lastRank < after.rank ? [] : offersOf(listing);
    const isPast = (offer: Offer) =>
      byRank({ rank: sign * priceOf(listing, offer), id: listing.id }, after) > 0;
    return offers.some(isPast) ? offers : [];
  };
}

/** Without dates the shelf's own order is close enough. A month's weekends are all alike. */
function estimates(shelf: Sorted, sign: Sign, search: Search, dates: WantedDates[]) {
  if (dates.length === 0) return undefined;
  const [stay] = overnightStays(search, dates);
  return stay ? overnightEstimates(shelf, sign, stay) : dayEstimates(shelf, sign, partyOf(search));
}

export function* inShelfOrder(
  { shelf, passes }: Scope,
  offersOf: OffersOf,
  from = 0,
): Generator<Candidate> {
  for (let position = from; position < shelf.listings.length; position++) {
    const listing = shelf.listings[position];
    if (!listing || !passes(listing)) continue;
    const rank = shelf.ranks[position] ?? 0;
    for (const offer of offersOf(listing)) {
      if (mayBeFree(listing, offer)) yield { rank, id: listing.id, listing, offer };
    }
  }
}
