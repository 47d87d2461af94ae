import type { Search } from "@amrai/core/contract/search";
import { daysBetween } from "@amrai/core/dates";
import { maxNights } from "@amrai/core/stay";
import type { WantedDates } from "@amrai/core/wanted-dates";
import type { Listing } from "./catalogue/listing";
import { listingFilter } from "./filters";
import type { Gazetteer } from "./places/gazetteer";
import { readPlace } from "./places/read-place";
import { rankingFor } from "./ranking";

export type Scope = ReturnType<typeof scopeOf>;

/** Most stays are short, and earn few discounts, so they have a tighter price shelf of their own. */
const shortStay = 3;

/** The listings that a search reads, their order, and which of them to keep. */
export function scopeOf(gazetteer: Gazetteer, search: Search, [first]: WantedDates[]) {
  const { sort = "recommended", kind = "overnight" } = search;
  const { places = [], named } = readPlace(gazetteer, search.place);
  const placeName = places.map(({ name }) => name).join(", ") || null;
  // A city leads, since ranks are measured from it; otherwise the shortest shelf does.
  const [main = gazetteer.everywhere, ...others] = places.sort(
    (a, b) => Number(!a.city) - Number(!b.city) || a.count - b.count,
  );
  const nights =
    sort === "price_low" && first?.checkOut ? daysBetween(first.checkIn, first.checkOut) : 0;
  const upTo = [0, shortStay].find((most) => nights <= most) ?? maxNights;
  const ranking = rankingFor(sort, kind, upTo, main.city);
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
      best &&
      shelfBy(`${sort} ${kind} ${upTo}`, (listing) => (sells(listing) ? best(listing) : Infinity)),
    shelfBy,
    unsorted: () => named ?? main.unsorted(),
    passes: (listing: Listing) => filter(listing) && (others.length === 0 || isInOthers(listing)),
  };
}
