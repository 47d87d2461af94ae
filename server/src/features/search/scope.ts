import type { Search } from "@amrai/core/contract/search";
import { bundlesOf } from "./catalogue/bundles";
import type { Listing } from "./catalogue/listing";
import type { Choice } from "./choices";
import { filterSieve } from "./filters";
import { pricesIn } from "./offers";
import type { PriceRange } from "./offers";
import type { Gazetteer } from "./places/gazetteer";
import { readPlace } from "./places/read-place";
import { priceSieve } from "./price-sieve";
import { rankingFor } from "./ranking";

export type Scope = ReturnType<typeof scopeOf>;

/** The listings that a search reads, their order, and which of them are worth pricing. */
export function scopeOf(gazetteer: Gazetteer, search: Search, choices: Choice[]) {
  const { sort = "recommended", kind = "overnight" } = search;
  const { table } = gazetteer;
  const { places = [], named } = readPlace(gazetteer, search.place);
  const placeName = places.map(({ name }) => name).join(", ") || null;
  // A city leads, since ranks are measured from it; otherwise the shortest shelf does.
  const [main = gazetteer.everywhere, ...others] = places.sort(
    (a, b) => Number(!a.city) - Number(!b.city) || a.count - b.count,
  );
  const ranking = rankingFor(sort, kind === "overnight" && choices.length === 0, main.city);
  const { byListing } = ranking;
  const sells = (listing: Listing) => kind === "overnight" || listing.slots.length > 0;
  const [stay] = kind === "overnight" && choices.length === 1 ? choices : [];
  const notTaken = stay && table.takenNights.sieveFor(stay);
  const filtered = filterSieve(table.columns, search);
  const pricedWithin = priceSieve(table.columns, search, choices);
  const alsoIn = named ? [named] : others.map(({ rows }) => rows);

  /** Drops the rows that are sure to have no offer in the range. The quickest sieves go first. */
  function sift(all: number[], range: PriceRange) {
    let rows = filtered(notTaken ? notTaken(all) : all);
    if (range.min > 0 || range.max < Infinity) rows = pricedWithin(rows, range);
    for (const some of alsoIn) rows = rows.filter((row) => some.has(row));
    return rows;
  }

  return {
    placeName,
    placeHasListings: (named?.rows(1).length ?? main.count) > 0,
    ranking,
    prices: pricesIn(search),
    shelf:
      byListing &&
      main.sorted(`${sort} ${kind}`, (listing) => (sells(listing) ? byListing(listing) : Infinity)),
    main,
    table,
    bundles: () => (named ? bundlesOf(named.rows(), table.columns, kind) : main.bundled(kind)),
    sift,
  };
}
