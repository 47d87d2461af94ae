import type { Search } from "@amrai/core/contract/search";
import type { Listing } from "./catalogue/listing";
import { listingFilter } from "./filters";
import type { Gazetteer } from "./places/gazetteer";
import { readPlace } from "./places/read-place";
import { rankingFor } from "./ranking";

export type Scope = ReturnType<typeof scopeOf>;

/** The part of a search that needs no dates: the listings to read, their order, and what to keep. */
export function scopeOf(gazetteer: Gazetteer, search: Search) {
  const { sort = "recommended", kind = "overnight" } = search;
  const { places = [], named } = readPlace(gazetteer, search.place);
  const placeName = places.map(({ name }) => name).join(", ") || null;
  // A city leads, since ranks are measured from it; otherwise the shortest shelf does.
  const [main = gazetteer.everywhere, ...others] = places.sort(
    (a, b) => Number(!a.city) - Number(!b.city) || a.count - b.count,
  );
  const ranking = rankingFor(sort, kind, main.city);
  const { best } = ranking;
  // Those found by name differ in each search, so no shelf holds them.
  const shelfBy = (order: string, rankOf: (listing: Listing) => number) =>
    named ? undefined : main.sorted(order, rankOf);
  const sells = (listing: Listing) => kind === "overnight" || listing.slots.length > 0;
  const filter = listingFilter(search);
  const isInOthers = (listing: Listing) => others.every((place) => gazetteer.holds(place, listing));
  return {
    placeName,
    placeHasListings: (named?.length ?? main.count) > 0,
    city: main.city,
    ranking,
    shelf:
      best && shelfBy(`${sort} ${kind}`, (listing) => (sells(listing) ? best(listing) : Infinity)),
    shelfBy,
    unsorted: () => named ?? main.unsorted(),
    passes: (listing: Listing) => filter(listing) && (others.length === 0 || isInOthers(listing)),
  };
}
