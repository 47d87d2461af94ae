import type { Search } from "@amrai/core/contract/search";
import type { ClockTime } from "@amrai/core/dates";
import type { PropertyType } from "@amrai/core/listing";
import { readBounds } from "@amrai/core/search";
import { shortestNight } from "@amrai/core/stay";
import { endOf, hoursOfNight, startOf } from "./catalogue/hours";
import { empty } from "./catalogue/packed";
import type { Columns } from "./catalogue/table";
import { isKnownTaken } from "./catalogue/taken-times";
import { amenityBits, hasAll, partyBits } from "./catalogue/traits";
import type { Choice } from "./choices";
import { partyOf } from "./offers";

/** The hours that a night takes, whatever its owner's times. */
const everyNight = hoursOfNight(shortestNight);

/** A cut-off up to this hour belongs to the night before. */
const endOfNight: ClockTime = "09:00";

/** Gives the test for all that a search asks of a listing but its price. */
export function listingFilter(columns: Columns, search: Search, choices: Choice[]) {
  const hasRoom = roomFilter(columns, search, choices);
  const { bedrooms = 0, instantBook, types, occasion, partyNeeds = [], musicUntil } = search;
  const amenities = amenityBits(search.amenities ?? []);
  const party = partyBits(occasion ? [occasion, ...partyNeeds] : partyNeeds);
  const bounds = search.bounds && readBounds(search.bounds);

  return (row: number) =>
    (!amenities || hasAll(columns.amenityBits[row] ?? 0, amenities)) &&
    (!party || hasAll(columns.partyBits[row] ?? 0, party)) &&
    (!bedrooms || (columns.bedrooms[row] ?? 0) >= bedrooms) &&
    (!instantBook || columns.instantBook[row] === true) &&
    (!types || types.includes(columns.type[row] as PropertyType)) &&
    (!musicUntil || playsUntil(columns.musicUntil[row] ?? null, musicUntil)) &&
    (!bounds || isWithin(bounds, columns.lat[row] ?? 0, columns.lng[row] ?? 0)) &&
    hasRoom(row);
}

/** This only saves pricing those that can have no offer. The offers themselves decide. */
function roomFilter(columns: Columns, search: Search, choices: Choice[]) {
  const { guests, visitors } = partyOf(search);
  if (search.kind === "day") return (row: number) => guests <= (columns.largestSlot[row] ?? 0);
  const isTaken = (row: number, choice: Choice) =>
    isKnownTaken(
      columns.takenTimes[row] ?? empty,
      startOf(choice, everyNight),
      endOf(choice, everyNight),
    );
  return (row: number) =>
    guests <= (columns.maxGuests[row] ?? 0) &&
    visitors <= (columns.maxVisitors[row] ?? 0) &&
    (choices.length === 0 || choices.some((choice) => !isTaken(row, choice)));
}

const isWithin = (
  { west, south, east, north }: ReturnType<typeof readBounds>,
  lat: number,
  lng: number,
) => lng >= west && lng <= east && lat >= south && lat <= north;

function playsUntil(cutOff: ClockTime | null, wanted: ClockTime) {
  if (cutOff === null) return false;
  const playsPastMidnight = cutOff <= endOfNight;
  const wantedPastMidnight = wanted <= endOfNight;
  return playsPastMidnight === wantedPastMidnight ? cutOff >= wanted : playsPastMidnight;
}
