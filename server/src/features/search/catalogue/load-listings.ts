import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Db } from "../../../platform/database";
import { statement } from "../../../platform/statement";
import type { Listing } from "./listing";
import { amenityBits, partyBitsOf } from "./traits";

/** Few enough that the rows are collected while still young. */
const rowsAtOnce = 400;
const beforeEveryId = "00000000-0000-0000-0000-000000000000";

/** Those of `ids` that are on sale; with no ids, every listing that is. */
export async function loadListings(db: Db, ids: string[] | null, today: IsoDate) {
  const share = sharer();
  const listings: Listing[] = [];
  for await (const rows of ids ? someRows(db, ids, today) : allRows(db, today)) {
    for (const row of rows) listings.push(toListing(row, share));
  }
  return listings;
}

async function* someRows(db: Db, ids: string[], today: IsoDate) {
  for (let start = 0; start < ids.length; start += rowsAtOnce) {
    yield selectSome(db, { ids: ids.slice(start, start + rowsAtOnce), today });
  }
}

async function* allRows(db: Db, today: IsoDate) {
  for (let after: string | undefined = beforeEveryId; after;) {
    const rows: Row[] = await selectAfter(db, { after, today });
    yield rows;
    after = rows[rowsAtOnce - 1]?.id;
  }
}

type Row = Awaited<ReturnType<typeof selectSome>>[number];

// Field by field, because V8 keeps a literal's fields inside the object, and a spread's outside it.
function toListing(row: Row, share: <T>(value: T) => T): Listing {
  const { town, district, state, pin } = row;
  const custom = Object.entries(row.customPrices ?? {});
  const prices = [row.weekdayPrice, row.weekendPrice, ...custom.map(([, price]) => price)];
  return {
    id: row.id,
    name: row.name,
    type: share(row.type),
    locality: share({ town, district, state, pin }),
    lat: row.approxLat,
    lng: row.approxLng,
    bedrooms: row.bedrooms,
    baseGuests: row.baseGuests,
    maxGuests: row.maxGuests,
    maxVisitors: row.maxVisitors,
    instantBook: row.instantBook,
    amenityBits: amenityBits(row.amenities),
    partyBits: partyBitsOf(row.partyRules),
    musicUntil: row.partyRules?.musicUntil ?? null,
    slots: row.slots.length > 0 ? row.slots : share([]),
    stayRules: share(row.stayRules),
    weekdayPrice: row.weekdayPrice,
    weekendPrice: row.weekendPrice,
    cleaningFee: row.cleaningFee,
    extraGuestFee: row.extraGuestFee,
    visitorFee: row.visitorFee,
    customPrices: custom.length > 0 ? new Map(custom) : undefined,
    cheapestNight: Math.min(...prices),
    dearestNight: Math.max(...prices),
    coverPhotoId: row.coverPhotoId,
    coverPlaceholder: row.coverPlaceholder,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
  };
}

/** Gives equal values one copy in memory. */
function sharer() {
  const known = new Map<string, unknown>();
  return <T>(value: T) => {
    const key = JSON.stringify(value);
    if (!known.has(key)) known.set(key, value);
    return known.get(key) as T;
  };
}

const onSale = (db: Db, today: Expression<IsoDate>) =>
  db
    .selectFrom("properties")
    .select(["id", "name", "type", "town", "district", "state", "pin", "approxLat", "approxLng"])
    .select(["bedrooms", "baseGuests", "maxGuests", "maxVisitors", "instantBook", "amenities"])
    .select(["weekdayPrice", "weekendPrice", "cleaningFee", "extraGuestFee", "visitorFee"])
    .select(["slots", "partyRules", "stayRules"])
    .select(["coverPhotoId", "coverPlaceholder", "ratingAvg", "ratingCount"])
    .select(
      sql<Record<IsoDate, Paise> | null>`(
        select json_object_agg(date, price) from night_prices
        where property_id = properties.id and date > ${today}
      )`.as("customPrices"),
    )
    .where("status", "=", sql.lit("approved"));

const selectSome = statement<{ ids: string[]; today: IsoDate }>()((db, arg) =>
  onSale(db, arg("today")).where(sql<boolean>`id = any(${arg("ids")})`),
);

const selectAfter = statement<{ after: string; today: IsoDate }>()((db, arg) =>
  onSale(db, arg("today")).where("id", ">", arg("after")).orderBy("id").limit(sql.lit(rowsAtOnce)),
);
