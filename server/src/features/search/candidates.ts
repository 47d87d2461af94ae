import type { Search } from "@amrai/core/contract/search";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Sign } from "./best-rates";
import type { Listing } from "./catalogue/listing";
import { byRank, positionOf } from "./catalogue/shelf";
import type { Ranked, Sorted } from "./catalogue/shelf";
import { inPriceOrder } from "./in-price-order";
import { mayBeFree, offerMaker, overnightStays, partyOf, priceOf } from "./offers";
import type { Candidate, Offer, OffersOf } from "./offers";
import { dayEstimates, overnightEstimates } from "./price-bounds";
import type { Scope } from "./scope";

interface Narrowing {
  /** Leaves out the listings that have nothing after this place in the order. */
  after?: Ranked;
  keeps?: (listing: Listing, offers: readonly Offer[]) => boolean;
}

/** Candidates in their order, found only as far as they are asked for. */
export function candidates(
  scope: Scope,
  search: Search,
  dates: WantedDates[],
  { after, keeps }: Narrowing,
) {
  const { byPrice } = scope.ranking;
  const offersOf = narrowed(offerMaker(search, dates), keeps);
  if (!byPrice) return inShelfOrder(scope, offersOf, after && positionOf(after, scope.shelf));

  const unseen = narrowed(offersOf, after && reachingPast(after, byPrice, search));
  return inPriceOrder(scope, byPrice, unseen, estimates(scope.shelf, byPrice, search, dates));
}

/** Such a listing keeps its earlier offers too: were one of them free, it has been shown already. */
function reachingPast(after: Ranked, sign: Sign, search: Search): Narrowing["keeps"] {
  const [{ kind = "overnight" }, party] = [search, partyOf(search)];
  return (listing, offers) => {
    const lastRank = sign > 0 ? highestPrice(listing, kind, party) : -lowestPrice(listing, kind);
    const isPast = (offer: Offer) =>
      byRank({ rank: sign * priceOf(listing, offer), id: listing.id }, after) > 0;
    return lastRank >= after.rank && offers.some(isPast);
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

function narrowed(offersOf: OffersOf, keeps: Narrowing["keeps"]): OffersOf {
  if (!keeps) return offersOf;
  return (listing) => {
    const offers = offersOf(listing);
    return keeps(listing, offers) ? offers : [];
  };
}
