import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Selectable } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import type { Db, Tables } from "../../../platform/database";
import { statement } from "../../../platform/statement";
import { extremesOf } from "../price-bounds";
import type { Listing } from "./listing";
import { packTogether } from "./packed";
import type { Packed } from "./packed";
import { stretchesOf } from "./stretches";
import { takenTimesOf } from "./taken-times";
import { amenityBits, partyBitsOf } from "./traits";

// prettier-ignore
const columns = [
  "id", "name", "type", "town", "district", "state", "pin", "approxLat", "approxLng",
  "bedrooms", "baseGuests", "maxGuests", "maxVisitors", "instantBook", "amenities",
  "weekdayPrice", "weekendPrice", "cleaningFee", "extraGuestFee", "visitorFee",
  "slots", "partyRules", "stayRules", "coverPhotoId", "coverPlaceholder", "ratingAvg", "ratingCount",
  "seasons", "discounts", "checkInTime", "checkOutTime",
] as const;

interface Row extends Pick<Selectable<Tables["properties"]>, (typeof columns)[number]> {
  customPrices: [IsoDate, Paise][] | null;
  takenTimes: number[];
}

/** Few enough that the rows are collected while still young. */
const rowsAtOnce = 400;

/** Those of `ids` that are on sale, a batch at a time; with no ids, every listing that is. */
export async function* loadListings(db: Db, ids: string[] | null, now: Date) {
  const [share, today] = [sharer(), dateInIndia(now)];
  const all = ids ?? (await selectIds(db, {})).map(({ id }) => id);
  for (let start = 0; start < all.length; start += rowsAtOnce) {
    const rows = await selectRows(db, { ids: all.slice(start, start + rowsAtOnce), today, now });
    yield toListings(
      rows.map(({ row }) => row),
      share,
      today,
    );
  }
}

type Share = <T>(value: T) => T;

function toListings(rows: Row[], share: Share, today: IsoDate) {
  for (const row of rows) row.seasons = row.seasons.filter(({ to }) => to > today);
  const stretches = packTogether(rows.map((row) => stretchesOf(row, new Map(row.customPrices))));
  const takenTimes = packTogether(rows.map((row) => row.takenTimes));
  return rows.map((row, index) =>
    toListing(row, stretches[index] as Packed, takenTimes[index] as Packed, share),
  );
}

// A literal's fields lie side by side in memory, so those that every search reads come first.
function toListing(row: Row, stretches: Packed, takenTimes: Packed, share: Share): Listing {
  const { town, district, state, pin, weekdayPrice, weekendPrice } = row;
  const extremes = extremesOf(row, row.slots, stretches);
  return {
    amenityBits: amenityBits(row.amenities),
    partyBits: partyBitsOf(row.partyRules),
    bedrooms: row.bedrooms,
    instantBook: row.instantBook,
    maxGuests: row.maxGuests,
    maxVisitors: row.maxVisitors,
    stayRules: share(row.stayRules),
    cheapestNight: extremes.cheapestNight,
    dearestNight: extremes.dearestNight,
    cheapestSlot: extremes.cheapestSlot,
    dearestSlot: extremes.dearestSlot,
    fewestIncluded: extremes.fewestIncluded,
    mostIncluded: extremes.mostIncluded,
    discounts: row.discounts.length > 0 ? share(row.discounts) : undefined,
    cleaningFee: row.cleaningFee,
    baseGuests: row.baseGuests,
    extraGuestFee: row.extraGuestFee,
    visitorFee: row.visitorFee,
    slots: row.slots.length > 0 ? toSlots(row, share) : share([]),
    weekdayPrice,
    weekendPrice,
    stretches,
    hours: share(row.checkInTime + row.checkOutTime),
    takenTimes,
    seasons: toSeasons(row, share),
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    lat: row.approxLat,
    lng: row.approxLng,
    type: share(row.type),
    locality: share({ town, district, state, pin }),
    musicUntil: row.partyRules?.musicUntil ?? null,
    id: row.id,
    name: row.name,
    checkInTime: row.checkInTime,
    checkOutTime: row.checkOutTime,
    coverPhotoId: row.coverPhotoId,
    coverPlaceholder: row.coverPlaceholder,
  };
}

const toSlots = ({ slots }: Row, share: Share) =>
  slots.map(
    ({ id, name, startTime, endTime, weekdayPrice, weekendPrice, baseGuests, maxGuests }) => ({
      hours: share(startTime + endTime),
      weekdayPrice,
      weekendPrice,
      baseGuests,
      maxGuests,
      startTime,
      endTime,
      id,
      name,
    }),
  );

function toSeasons({ seasons }: Row, share: Share) {
  const kept = seasons
    .filter(({ closed, slots }) => closed || slots.length > 0)
    .map(({ from, to, closed, slots }) => ({ from, to, closed, slots }));
  return kept.length > 0 ? share(kept) : undefined;
}

/** Gives equal values one copy in memory. */
function sharer(): Share {
  const known = new Map<string, unknown>();
  return <T>(value: T) => {
    const key = typeof value === "string" ? value : JSON.stringify(value);
    if (!known.has(key)) known.set(key, value);
    return known.get(key) as T;
  };
}

// Listings lie in memory as they were loaded, and a search reads neighbours several times faster.
// So those of one place are loaded together, dearest first.
const selectIds = statement()((db) =>
  db
    .selectFrom("properties")
    .select("id")
    .where("status", "=", sql.lit("approved"))
    .orderBy("pin")
    .orderBy("weekdayPrice", "desc"),
);

// One JSON value a row is read several times faster than thirty columns.
const selectRows = statement<{ ids: string[]; today: IsoDate; now: Date }>()((db, arg) => {
  const row = jsonBuildObject({
    ...Object.fromEntries(columns.map((column) => [column, sql.ref(column)])),
    customPrices: sql`(
      select json_agg(json_build_array(date, price)) from night_prices
      where property_id = properties.id and date > ${arg("today")}
    )`,
    takenTimes: takenTimesOf(sql`properties.id`, arg("now")),
  });
  return db
    .selectFrom("properties")
    .select(row.$castTo<Row>().as("row"))
    .where("status", "=", sql.lit("approved"))
    .where(sql<boolean>`id = any(${arg("ids")})`)
    .orderBy("weekdayPrice", "desc");
});
