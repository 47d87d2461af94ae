import type { Listing } from "./listing";
import { TakenNights } from "./taken-nights";
import type { TakenTimes } from "./taken-times";

// prettier-ignore
const siftedBy = [
  "amenityBits", "partyBits", "bedrooms", "instantBook", "type", "musicUntil", "stayRules",
  "maxGuests", "maxVisitors", "largestSlot", "baseGuests", "cleaningFee", "extraGuestFee",
  "visitorFee", "discounts", "weekdayPrice", "weekendPrice", "stretches", "lowestNight",
  "highestNight", "weekendTotals", "slotPrices",
] as const;

/** Node keeps these within their columns only if the line that stores them stores nothing else. */
const fractions = ["lat", "lng", "lowestSlot"] as const;

export type Columns = { [Name in (typeof siftedBy | typeof fractions)[number]]: Listing[Name][] };

/**
 * Gives each listing a row, and copies the fields that a search sifts by into columns. Listings lie
 * all over memory, and going down the columns is several times as quick as going through them.
 */
export class Table {
  readonly columns = Object.fromEntries(
    [...siftedBy, ...fractions].map((name): [string, unknown[]] => [name, []]),
  ) as Columns;
  readonly takenNights = new TakenNights();
  private readonly listings: Listing[] = [];
  /** A listing keeps its row through edits and pauses, so that it stays beside its neighbours. */
  private readonly rows = new Map<string, number>();

  put(listing: Listing) {
    const row = (listing.row = this.rows.get(listing.id) ?? this.rows.size);
    this.rows.set(listing.id, row);
    this.listings[row] = listing;
    for (const name of siftedBy) (this.columns[name] as unknown[])[row] = listing[name];
    for (const name of fractions) this.columns[name][row] = listing[name];
    this.takenNights.set(row, listing.takenTimes);
  }

  at = (row: number) => this.listings[row] as Listing;

  noteTaken(listing: Listing, times: TakenTimes) {
    listing.takenTimes = times;
    // An edit may have freed some of them since they were read.
    if (this.at(listing.row) === listing) this.takenNights.set(listing.row, times);
  }
}
