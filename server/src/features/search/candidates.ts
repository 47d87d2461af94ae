import type { Listing } from "./catalogue/listing";
import { byRank } from "./catalogue/shelf";
import type { Ranked } from "./catalogue/shelf";
import { leaders } from "./leaders";
import type { Offer, OffersOf } from "./offers";
import { rankOf } from "./ranking";
import type { Scope } from "./scope";

export interface Candidate extends Ranked {
  listing: Listing;
  offer: Offer;
}

/** Gives none only at the end. */
export type NextCandidates = (most: number) => Promise<Candidate[]>;

interface Options {
  /** Where the last page ended. */
  after?: Ranked;
  /** A test too dear to put to every offer, which is put only to those whose turn has come. */
  keeps?: (listing: Listing, offer: Offer) => boolean;
}

const top: Ranked = { rank: -Infinity, id: "" };
/** Finding more leaders may mean reading every listing again, so each time finds more of them. */
const growth = 4;

/** A search's offers in their order, found only as far as they are asked for. */
export function candidates(
  scope: Scope,
  offersOf: OffersOf,
  { after = top, keeps = () => true }: Options = {},
): NextCandidates {
  const ready: Candidate[] = [];
  let [reached, lastSought, hasMore] = [after, 0, true];

  async function findMore(wanted: number) {
    // On a later page by price, many leaders prove to have been shown already at another price.
    const fewest = scope.ranking.byPrice && after !== top ? wanted * growth : wanted;
    const most = Math.max(fewest, lastSought * growth);
    const { listings, ranks } = await leaders(scope, offersOf, { after: reached, most });
    [lastSought, hasMore] = [most, listings.length === most];
    listings.forEach((listing, position) => {
      reached = { rank: ranks[position] ?? 0, id: listing.id };
      ready.push(...offersAt(reached, listing));
    });
  }

  /** Those from earlier pages go first: if one of them is free, the listing was shown there. */
  const offersAt = ({ rank, id }: Ranked, listing: Listing) =>
    offersOf(listing)
      .map((offer) => ({ rank: rankOf(scope.ranking, listing, offer), id, listing, offer }))
      .filter(
        (each) => (each.rank === rank || byRank(each, after) <= 0) && keeps(listing, each.offer),
      )
      .sort(byRank);

  return async (most) => {
    while (ready.length === 0 && hasMore) await findMore(most);
    return ready.splice(0, most);
  };
}
