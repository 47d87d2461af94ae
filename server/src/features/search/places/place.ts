import { partyOccasion } from "@amrai/core/pages/places";
import type { Listing } from "../catalogue/listing";
import { Rows } from "../catalogue/rows";
import { Shelf } from "../catalogue/shelf";
import type { Table } from "../catalogue/table";
import { hasAll, partyBits } from "../catalogue/traits";
import type { City } from "./cities";

/** Waiting edits keep old copies alive, and past this many a fresh sort is cheaper anyway. */
const maxWaitingEdits = 400;

const hostsParties = partyBits([partyOccasion]);

const kinds = ["state", "town", "district", "pin"] as const;
type Kind = (typeof kinds)[number];

/** Everything that goes by one name: Pune is the town, the district and the city's reach. */
export class Place {
  city?: City;
  readonly countByState = new Map<Place, number>();
  readonly filedAs = new Set<Kind>();
  /** How many of its listings each version of its page would show. */
  readonly countByVersion = { "day-out": 0, party: 0 };
  /** Built when an order is first asked for. */
  private readonly shelves = new Map<string, Shelf>();
  readonly rows = new Rows();

  constructor(
    readonly name: string,
    private readonly table: Table,
  ) {}

  get kind(): Kind | "city" {
    return this.city ? "city" : (kinds.find((kind) => this.filedAs.has(kind)) ?? "town");
  }

  get count() {
    return this.rows.count;
  }

  /** Its listings in the order of that name. */
  sorted(order: string, rankOf: (listing: Listing) => number) {
    const shelf = this.shelves.get(order) ?? new Shelf(this.rows.read().map(this.table.at), rankOf);
    this.shelves.set(order, shelf);
    return shelf.read();
  }

  note(listing: Listing, state: Place, present: boolean) {
    const mostWaiting = Math.min(maxWaitingEdits, this.count / 8);
    this.rows.note(listing.row, present);
    const change = present ? 1 : -1;
    this.countByState.set(state, (this.countByState.get(state) ?? 0) + change);
    if (listing.slots.length > 0) this.countByVersion["day-out"] += change;
    if (hasAll(listing.partyBits, hostsParties)) this.countByVersion.party += change;
    for (const [order, shelf] of this.shelves) {
      if (shelf.note(listing, present) > mostWaiting) this.shelves.delete(order);
    }
  }
}
