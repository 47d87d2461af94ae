import { partyOccasion } from "@amrai/core/pages/places";
import type { SearchKind } from "@amrai/core/search";
import { bundlesOf } from "../catalogue/bundles";
import type { Bundle } from "../catalogue/bundles";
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
  private readonly bundles = new Map<SearchKind, Bundle[]>();
  readonly rows = new Rows();

  constructor(
    readonly name: string,
    private readonly table: Table,
  ) {}

  get kind(): Kind | "city" {
    return this.city ? "city" : (kinds.find((kind) => this.filedAs.has(kind)) ?? "town");
  }

  get count() {
    return this.rows.all.length;
  }

  /** Its listings in the order of that name. */
  sorted(order: string, rankOf: (listing: Listing) => number) {
    const shelf = this.shelves.get(order) ?? new Shelf(this.rows.all.map(this.table.at), rankOf);
    this.shelves.set(order, shelf);
    return shelf.read();
  }

  bundled(kind: SearchKind) {
    const bundles = this.bundles.get(kind) ?? bundlesOf(this.rows.all, this.table.columns, kind);
    this.bundles.set(kind, bundles);
    return bundles;
  }

  note(listing: Listing, state: Place, present: boolean) {
    const mostWaiting = Math.min(maxWaitingEdits, this.count / 8);
    this.rows.note(listing.row, present);
    if (this.bundles.size > 0) this.bundles.clear();
    const change = present ? 1 : -1;
    this.countByState.set(state, (this.countByState.get(state) ?? 0) + change);
    if (listing.slots.length > 0) this.countByVersion["day-out"] += change;
    if (hasAll(listing.partyBits, hostsParties)) this.countByVersion.party += change;
    for (const [order, shelf] of this.shelves) {
      if (shelf.note(listing, present) > mostWaiting) this.shelves.delete(order);
    }
  }
}
