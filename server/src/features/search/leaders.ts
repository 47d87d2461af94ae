import { setImmediate as nextTurn } from "node:timers/promises";
import type { Listing } from "./catalogue/listing";
import { byRank, positionOf } from "./catalogue/shelf";
import type { Ranked } from "./catalogue/shelf";
import type { OffersOf } from "./offers";
import { pricesBetween, rankOf } from "./ranking";
import type { Scope } from "./scope";

export interface Leader extends Ranked {
  listing: Listing;
}

/**
 * A shelf's order jumps about in memory. Where it takes this many to find each leader, it is
 * quicker to read the whole place as it lies.
 */
const mostReadForEach = 250;
/** Other requests get a turn after each so many. */
const readAtOnce = 1000;

const top: Ranked = { rank: -Infinity, id: "" };

/**
 * The first few listings past a point in a search's order, each ranked by its first offer there.
 * Once there are enough, a listing is passed over as soon as it is seen not to beat the last.
 */
export async function leaders(
  { shelf, unsorted, passes, ranking }: Scope,
  offersOf: OffersOf,
  { after = top, most }: { after?: Ranked; most: number },
): Promise<Leader[]> {
  const found: Leader[] = [];
  let rankToBeat = Infinity;
  let prices = pricesBetween(ranking, after.rank, rankToBeat);

  function read(listing: Listing) {
    if (!passes(listing)) return;
    if (!ranking.byPrice && found.length === most && ranking.best(listing) > rankToBeat) return;
    let first = Infinity;
    for (const offer of offersOf(listing, prices)) {
      const rank = rankOf(ranking, listing, offer);
      if (rank < first && byRank({ rank, id: listing.id }, after) > 0) first = rank;
    }
    if (first < Infinity && first <= rankToBeat) add({ rank: first, id: listing.id, listing });
  }

  function add(leader: Leader) {
    const ahead = found.findLastIndex((other) => byRank(other, leader) <= 0);
    if (ahead >= 0 && found[ahead]?.listing === leader.listing) return;
    found.splice(ahead + 1, 0, leader);
    if (found.length > most) found.pop();
    rankToBeat = found[most - 1]?.rank ?? Infinity;
    prices = pricesBetween(ranking, after.rank, rankToBeat);
  }

  if (shelf) {
    // A price shelf holds only bounds, so a listing from its top may still belong on a later page.
    const start = ranking.byPrice ? 0 : positionOf(after, shelf);
    for (let count = 0; count < mostReadForEach * (found.length + 1); count++) {
      const listing = shelf.listings[start + count];
      const isSettled = ranking.byPrice
        ? (shelf.ranks[start + count] ?? Infinity) > rankToBeat
        : found.length === most;
      if (!listing || isSettled) return found;
      if (count > 0 && count % readAtOnce === 0) await nextTurn();
      read(listing);
    }
  }

  const listings = unsorted();
  for (let from = 0; from < listings.length; from += readAtOnce) {
    if (from > 0) await nextTurn();
    const some = listings.slice(from, from + readAtOnce);
    // They lie dearest first, and the sooner good leaders are found, the fewer others are priced.
    if (ranking.byPrice === 1) some.reverse();
    some.forEach(read);
  }
  return found;
}
