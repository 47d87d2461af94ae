import type { Listing } from "./listing";

/** A place in an order: by rank, lowest first, and then by id. */
export interface Ranked {
  rank: number;
  id: string;
}

export const byRank = (a: Ranked, b: Ranked) =>
  a.rank - b.rank || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

/** Listings kept in one order. Edits wait until the shelf is next read. */
export class Shelf {
  private sorted: readonly Listing[];
  private edits: { listing: Listing; present: boolean }[] = [];

  constructor(
    listings: readonly Listing[],
    private readonly rankOf: (listing: Listing) => number,
  ) {
    this.sorted = listings
      .map((listing) => this.ranked(listing))
      .sort(byRank)
      .map(({ listing }) => listing);
  }

  /** Gives the number of edits that are waiting. */
  note(listing: Listing, present: boolean) {
    return this.edits.push({ listing, present });
  }

  /** The array never changes afterwards, so a search can walk it between its statements. */
  read(): readonly Listing[] {
    if (this.edits.length === 0) return this.sorted;
    const sorted = this.sorted.slice();
    for (const { listing, present } of this.edits) {
      const position = this.positionOf(listing, sorted);
      if (present) sorted.splice(position, 0, listing);
      else sorted.splice(position, 1);
    }
    this.edits = [];
    this.sorted = sorted;
    return sorted;
  }

  private positionOf(listing: Listing, sorted: readonly Listing[]) {
    const sought = this.ranked(listing);
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const there = sorted[middle];
      if (there && byRank(this.ranked(there), sought) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private ranked(listing: Listing) {
    return { rank: this.rankOf(listing), id: listing.id, listing };
  }
}
