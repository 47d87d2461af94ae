import type { Listing } from "./listing";
import { withRoomFor } from "./rows";
import { TakenNights } from "./taken-nights";
import type { TakenTimes } from "./taken-times";

// prettier-ignore
const whole = [
  "amenityBits", "partyBits", "bedrooms", "maxGuests", "maxVisitors", "largestSlot", "baseGuests",
  "cleaningFee", "extraGuestFee", "visitorFee", "weekdayPrice", "weekendPrice", "lowestNight",
  "highestNight", "lowestAtWeekends", "highestAtWeekends", "lowestSlot",
] as const;
const fractions = ["lat", "lng"] as const;
// prettier-ignore
const others = [
  "instantBook", "type", "musicUntil", "stayRules", "discounts", "stretches", "weekendTotals",
  "slotPrices",
] as const;

export type Columns = Record<(typeof whole)[number], Int32Array> & {
  [Name in (typeof fractions | typeof others)[number]]: Listing[Name][];
};

/**
 * Gives each listing a row, and copies the fields that a search sifts by into columns. Listings lie
 * all over memory, and going down the columns is several times as quick as going through them.
 */
export class Table {
  readonly columns = Object.fromEntries([
    ...whole.map((name) => [name, new Int32Array()]),
    ...[...fractions, ...others].map((name) => [name, []]),
  ]) as Columns;
  readonly takenNights = new TakenNights();
  private readonly listings: Listing[] = [];
  /** A listing keeps its row through edits and pauses, so that it stays beside its neighbours. */
  private readonly rows = new Map<string, number>();

  put(listing: Listing) {
    const row = (listing.row = this.rows.get(listing.id) ?? this.rows.size);
    this.rows.set(listing.id, row);
    this.listings[row] = listing;
    const { columns } = this;
    for (const name of whole) {
      columns[name] = withRoomFor(row, columns[name]);
      columns[name][row] = listing[name];
    }
    // Node keeps fractions within their array only if the line that stores them stores nothing else.
    for (const name of fractions) columns[name][row] = listing[name];
    for (const name of others) (columns[name] as unknown[])[row] = listing[name];
    this.takenNights.set(row, listing.takenTimes);
  }

  at = (row: number) => this.listings[row] as Listing;

  noteTaken(listing: Listing, times: TakenTimes) {
    listing.takenTimes = times;
    // An edit may have freed some of them since they were read.
    if (this.at(listing.row) === listing) this.takenNights.set(listing.row, times);
  }
}
