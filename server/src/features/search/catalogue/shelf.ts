import type { Listing } from "./listing";
import { countWhile } from "./rows";

/** A place in an order: by rank, lowest first, and then by id. */
export interface Ranked {
  rank: number;
  id: string;
}

/** It never changes, so a search can walk it between its statements. */
export interface Sorted {
  listings: readonly Listing[];
  ranks: readonly number[];
}

export const byRank = (a: Ranked, b: Ranked) =>
  a.rank - b.rank || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** Listings kept in one order, less any that rank at infinity. Edits wait until it is next read. */
export class Shelf {
  private sorted: Sorted;
  private edits: { listing: Listing; present: boolean }[] = [];

  constructor(
    listings: readonly Listing[],
    private readonly rankOf: (listing: Listing) => number,
  ) {
    const ranked = listings
      .map((listing) => ({ rank: rankOf(listing), id: listing.id, listing }))
      .filter(({ rank }) => rank < Infinity)
      .sort(byRank);
    this.sorted = {
      listings: ranked.map(({ listing }) => listing),
      ranks: ranked.map(({ rank }) => rank),
    };
  }

  /** Gives the number of edits that are waiting. */
  note(listing: Listing, present: boolean) {
    return this.edits.push({ listing, present });
  }

  read(): Sorted {
    if (this.edits.length === 0) return this.sorted;
    const copy = { listings: this.sorted.listings.slice(), ranks: this.sorted.ranks.slice() };
    for (const { listing, present } of this.edits) {
      const rank = this.rankOf(listing);
      if (rank === Infinity) continue;
      const position = positionOf({ rank, id: listing.id }, copy);
      if (present) {
        copy.listings.splice(position, 0, listing);
        copy.ranks.splice(position, 0, rank);
      } else {
        copy.listings.splice(position, 1);
        copy.ranks.splice(position, 1);
      }
    }
    this.edits = [];
    this.sorted = copy;
    return copy;
  }
}

/** How many listings come before this place in the order. */
export const positionOf = (sought: Ranked, { listings, ranks }: Sorted) =>
  countWhile(
    ranks.length,
    (position) =>
      byRank({ rank: ranks[position] ?? 0, id: listings[position]?.id ?? "" }, sought) < 0,
  );
