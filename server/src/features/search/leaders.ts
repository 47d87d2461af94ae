import { setImmediate as nextTurn } from "node:timers/promises";
import type { Listing } from "./catalogue/listing";
import { byRank, positionOf } from "./catalogue/shelf";
import type { Ranked, Sorted } from "./catalogue/shelf";
import type { OffersOf } from "./offers";
import { pricesBetween, rankOf } from "./ranking";
import type { Scope } from "./scope";

/** A shelf's order jumps about in memory, so past this many it is quicker to read every listing. */
const mostReadFromShelf = 6000;
/** Other requests get a turn after each so many. */
const readAtOnce = 2000;

/**
 * The first listings past a point in a search's order, each once for every rank that its offers
 * have. Once there are enough, an offer that can't beat the last is dropped as soon as it is priced.
 */
export async function leaders(
  { shelf, unsorted, passes, ranking }: Scope,
  offersOf: OffersOf,
  { after, most }: { after: Ranked; most: number },
): Promise<Sorted> {
  const found = { listings: [] as Listing[], ranks: [] as number[] };
  let rankToBeat = Infinity;
  let prices = pricesBetween(ranking, after.rank, rankToBeat);

  function read(listing: Listing) {
    if (!passes(listing)) return;
    if (!ranking.byPrice && rankToBeat < Infinity && ranking.best(listing) > rankToBeat) return;
    for (const offer of offersOf(listing, prices)) add(listing, rankOf(ranking, listing, offer));
  }

  function add(listing: Listing, rank: number) {
    const ranked = { rank, id: listing.id };
    if (byRank(ranked, after) <= 0) return;
    const position = positionOf(ranked, found);
    if (found.ranks[position] === rank && found.listings[position]?.id === listing.id) return;
    found.listings.splice(position, 0, listing);
    found.ranks.splice(position, 0, rank);
    if (found.ranks.length < most) return;
    found.listings.length = found.ranks.length = most;
    rankToBeat = found.ranks[most - 1] ?? Infinity;
    prices = pricesBetween(ranking, after.rank, rankToBeat);
  }

  if (shelf) {
    // A price shelf holds only bounds, so a listing from its top may still belong on a later page.
    const start = ranking.byPrice ? 0 : positionOf(after, shelf);
    for (let count = 0; count < mostReadFromShelf; count++) {
      const listing = shelf.listings[start + count];
      const isSettled = ranking.byPrice
        ? (shelf.ranks[start + count] ?? Infinity) > rankToBeat
        : found.ranks.length === most;
      if (!listing || isSettled) return found;
      if (count > 0 && count % readAtOnce === 0) await nextTurn();
      read(listing);
    }
  }
  const listings = unsorted();
  for (let from = 0; from < listings.length; from += readAtOnce) {
    if (from > 0) await nextTurn();
    listings.slice(from, from + readAtOnce).forEach(read);
  }
  return found;
}
