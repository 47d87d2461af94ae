import { setImmediate as nextTurn } from "node:timers/promises";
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
/** Few, since the leaders that are found among some rows let the sieves drop more of the next. */
const siftedAtOnce = 64;
/** Other requests get a turn after each so many rows. */
const readInOneTurn = 64 * siftedAtOnce;

const top: Ranked = { rank: -Infinity, id: "" };

/**
 * The first few listings past a point in a search's order, each ranked by its first offer there.
 * Once there are enough, a listing is passed over as soon as it is seen not to beat the last.
 */
export async function leaders(
  { shelf, table, rows, sift, ranking, prices: asked }: Scope,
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

  if (shelf) {
    const start = positionOf(after, shelf);
    for (let done = 0; done < mostReadForEach * (found.length + 1); done += siftedAtOnce) {
      if (done > 0 && done % readInOneTurn === 0) await nextTurn();
      const some = shelf.listings.slice(start + done, start + done + siftedAtOnce);
      for (const row of sift(some.map(rowOf), prices)) read(table.at(row));
      if (some.length < siftedAtOnce || found.length === most) return found;
    }
  }

  // Rows lie dearest first, and the sooner good leaders are found, the fewer others are priced.
  const [all, isBackwards] = [rows(), ranking.byPrice === 1];
  for (let done = 0; done < all.length; done += siftedAtOnce) {
    if (done > 0 && done % readInOneTurn === 0) await nextTurn();
    const kept = isBackwards
      ? sift(all.slice(-done - siftedAtOnce, all.length - done), prices).reverse()
      : sift(all.slice(done, done + siftedAtOnce), prices);
    for (const row of kept) read(table.at(row));
  }
  return found;
}

const rowOf = ({ row }: Listing) => row;
