import { setImmediate as nextTurn } from "node:timers/promises";
import { bundleSize } from "./catalogue/bundles";
import type { Listing } from "./catalogue/listing";
import { countWhile } from "./catalogue/rows";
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
 * quicker to go down all of the place's rows.
 */
const mostReadForEach = 100;
/** Other requests get a turn after each so many. */
const bundlesInOneTurn = 64;

const top: Ranked = { rank: -Infinity, id: "" };

/**
 * The first few listings past a point in a search's order, each ranked by its first offer there.
 * Once there are enough, a listing is passed over as soon as it is seen not to beat the last.
 */
export async function leaders(
  { shelf, table, bundles, sift, ranking, prices: asked }: Scope,
  offersOf: OffersOf,
  { after = top, most }: { after?: Ranked; most: number },
): Promise<Leader[]> {
  const found: Leader[] = [];
  let rankToBeat = Infinity;
  let prices = pricesBetween(ranking, asked, after.rank, rankToBeat);

  function read(listing: Listing) {
    const isFull = found.length === most;
    if (isFull && ranking.byListing && ranking.byListing(listing) > rankToBeat) return;
    let first = Infinity;
    for (const offer of offersOf(listing, prices)) {
      const rank = rankOf(ranking, listing, offer);
      if (rank < first && byRank({ rank, id: listing.id }, after) > 0) first = rank;
    }
    if (first < Infinity && first <= rankToBeat) add({ rank: first, id: listing.id, listing });
  }

  function add(leader: Leader) {
    const ahead = countWhile(found.length, (place) => byRank(found[place] ?? top, leader) <= 0);
    if (ahead > 0 && found[ahead - 1]?.id === leader.id) return;
    found.splice(ahead, 0, leader);
    if (found.length > most) found.pop();
    rankToBeat = found[most - 1]?.rank ?? Infinity;
    prices = pricesBetween(ranking, asked, after.rank, rankToBeat);
  }

  let bundlesRead = 0;
  /** Gives whether it is time to let other requests have a turn. */
  function readBundle(rows: number[], isBackwards = false) {
    const kept = sift(rows, prices);
    for (const row of isBackwards ? kept.toReversed() : kept) read(table.at(row));
    return ++bundlesRead % bundlesInOneTurn === 0;
  }

  if (shelf) {
    const start = positionOf(after, shelf);
    for (let at = start; at - start < mostReadForEach * (found.length + 1); at += bundleSize) {
      const rows = shelf.listings.slice(at, at + bundleSize).map(({ row }) => row);
      if (readBundle(rows)) await nextTurn();
      if (rows.length < bundleSize || found.length === most) return found;
    }
  }

  // Rows lie dearest first, and the sooner good leaders are found, the fewer others are priced.
  const isBackwards = ranking.byPrice === 1;
  for (const { rows, lowest } of isBackwards ? bundles().toReversed() : bundles()) {
    if (lowest <= prices.max && readBundle(rows, isBackwards)) await nextTurn();
  }
  return found;
}
