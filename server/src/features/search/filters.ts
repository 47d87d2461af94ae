import type { Search } from "@amrai/core/contract/search";
import type { ClockTime } from "@amrai/core/dates";
import { readBounds } from "@amrai/core/search";
import type { Listing } from "./catalogue/listing";
import { amenityBits, hasAll, partyBits } from "./catalogue/traits";

/** A cut-off up to this hour belongs to the night before. */
const endOfNight: ClockTime = "09:00";

/** Gives the test for every filter that holds whatever the dates and the party. */
export function listingFilter(search: Search): (listing: Listing) => boolean {
  const { bedrooms = 0, instantBook, types, occasion, partyNeeds = [], musicUntil } = search;
  const amenities = amenityBits(search.amenities ?? []);
  const party = partyBits(occasion ? [occasion, ...partyNeeds] : partyNeeds);
  const bounds = search.bounds && readBounds(search.bounds);

  return (listing) =>
    hasAll(listing.amenityBits, amenities) &&
    hasAll(listing.partyBits, party) &&
    listing.bedrooms >= bedrooms &&
    (!instantBook || listing.instantBook) &&
    (!types || types.includes(listing.type)) &&
    (!musicUntil || playsUntil(listing.musicUntil, musicUntil)) &&
    (!bounds || isWithin(bounds, listing));
}

const isWithin = (
  { west, south, east, north }: ReturnType<typeof readBounds>,
  { lat, lng }: Listing,
) => lng >= west && lng <= east && lat >= south && lat <= north;

function playsUntil(cutOff: ClockTime | null, wanted: ClockTime) {
  if (cutOff === null) return false;
  const playsPastMidnight = cutOff <= endOfNight;
  const wantedPastMidnight = wanted <= endOfNight;
  return playsPastMidnight === wantedPastMidnight ? cutOff >= wanted : playsPastMidnight;
}
