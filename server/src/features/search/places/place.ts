import type { Listing } from "../catalogue/listing";
import type { Shelf } from "../catalogue/shelf";
import type { City } from "./cities";

/** Past this, sorting a shelf afresh costs less than patching it. */
const maxWaitingEdits = 400;

const kinds = ["state", "town", "district", "pin"] as const;
type Kind = (typeof kinds)[number];

/** Everything that goes by one name: Pune is the town, the district and the city's reach. */
export class Place {
  city?: City;
  count = 0;
  readonly countByState = new Map<Place, number>();
  /** Built when an order is first asked for. */
  readonly shelves = new Map<string, Shelf>();
  readonly filedAs = new Set<Kind>();

  constructor(readonly name: string) {}

  get kind(): Kind | "city" {
    return this.city ? "city" : (kinds.find((kind) => this.filedAs.has(kind)) ?? "town");
  }

  note(listing: Listing, state: Place, present: boolean) {
    const step = present ? 1 : -1;
    this.count += step;
    this.countByState.set(state, (this.countByState.get(state) ?? 0) + step);
    for (const [order, shelf] of this.shelves) {
      if (shelf.note(listing, present) > maxWaitingEdits) this.shelves.delete(order);
    }
  }
}
