import type { Search } from "@amrai/core/contract/search";
import type { ClockTime } from "@amrai/core/dates";
import type { PropertyType } from "@amrai/core/listing";
import { readBounds } from "@amrai/core/search";
import type { Columns } from "./catalogue/table";
import { amenityBits, hasAll, partyBits } from "./catalogue/traits";
import { partyOf } from "./offers";

/** A cut-off up to this hour belongs to the night before. */
const endOfNight: ClockTime = "09:00";

/** Gives a sieve that keeps the rows which meet every filter, and have room for the party. */
export function filterSieve(columns: Columns, search: Search) {
  const { guests, visitors } = partyOf(search);
  const room = search.kind === "day" ? columns.largestSlot : columns.maxGuests;
  const { bedrooms = 0, instantBook, types, occasion, partyNeeds = [], musicUntil } = search;
  const amenities = amenityBits(search.amenities ?? []);
  const party = partyBits(occasion ? [occasion, ...partyNeeds] : partyNeeds);
  const bounds = search.bounds && readBounds(search.bounds);

  return (all: number[]) => {
    let rows = all;
    if (guests > 1) rows = rows.filter((row) => guests <= (room[row] ?? 0));
    if (visitors) rows = rows.filter((row) => visitors <= (columns.maxVisitors[row] ?? 0));
    if (amenities) rows = rows.filter((row) => hasAll(columns.amenityBits[row] ?? 0, amenities));
    if (party) rows = rows.filter((row) => hasAll(columns.partyBits[row] ?? 0, party));
    if (bedrooms) rows = rows.filter((row) => bedrooms <= (columns.bedrooms[row] ?? 0));
    if (instantBook) rows = rows.filter((row) => columns.instantBook[row]);
    if (types) rows = rows.filter((row) => types.includes(columns.type[row] as PropertyType));
    if (musicUntil) rows = rows.filter((row) => playsUntil(columns.musicUntil[row], musicUntil));
    if (bounds) rows = rows.filter((row) => isWithin(bounds, columns.lat[row], columns.lng[row]));
    return rows;
  };
}

const isWithin = ({ west, south, east, north }: ReturnType<typeof readBounds>, lat = 0, lng = 0) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

function playsUntil(cutOff: ClockTime | null | undefined, wanted: ClockTime) {
  if (!cutOff) return false;
  const playsPastMidnight = cutOff <= endOfNight;
  const wantedPastMidnight = wanted <= endOfNight;
  return playsPastMidnight === wantedPastMidnight ? cutOff >= wanted : playsPastMidnight;
}
