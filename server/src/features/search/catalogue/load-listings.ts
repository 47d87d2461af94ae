import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { usualTimes } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Expression, Selectable } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import type { Db, Tables } from "../../../platform/database";
import { statement } from "../../../platform/statement";
import { withBestPrices } from "../best-rates";
import type { Sign } from "../best-rates";
import type { Listing } from "./listing";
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
}

/** Few enough that the rows are collected while still young. */
const rowsAtOnce = 400;
const beforeEveryId = "00000000-0000-0000-0000-000000000000";

/** Those of `ids` that are on sale, a batch at a time; with no ids, every listing that is. */
export async function* loadListings(db: Db, ids: string[] | null, today: IsoDate) {
  const share = sharer();
  for await (const rows of ids ? someRows(db, ids, today) : allRows(db, today)) {
    yield rows.map(({ row }) => toListing(row, share, today));
  }
}

async function* someRows(db: Db, ids: string[], today: IsoDate) {
  for (let start = 0; start < ids.length; start += rowsAtOnce) {
    yield selectSome(db, { ids: ids.slice(start, start + rowsAtOnce), today });
  }
}

async function* allRows(db: Db, today: IsoDate) {
  for (let after: string | undefined = beforeEveryId; after;) {
    const rows: { row: Row }[] = await selectAfter(db, { after, today });
    yield rows;
    after = rows[rowsAtOnce - 1]?.row.id;
  }
}

// A literal's fields lie side by side in memory, so those that every search reads come first.
function toListing(row: Row, share: <T>(value: T) => T, today: IsoDate): Listing {
  const { town, district, state, pin, checkInTime, checkOutTime } = row;
  const keepsUsualTimes =
    checkInTime === usualTimes.checkInTime && checkOutTime === usualTimes.checkOutTime;
  const ahead = row.seasons
    .filter(({ to }) => to > today)
    .map(({ from, to, price, weekendPrice, closed, slots }) => ({
      from: share(from),
      to: share(to),
      price,
      weekendPrice,
      closed,
      slots: slots.length > 0 ? slots : share([]),
    }));
  const seasons = ahead.length > 0 ? ahead : undefined;
  const custom = row.customPrices
    ? new Map(row.customPrices.map(([date, price]) => [share(date), price]))
    : undefined;
  const best = (sign: Sign) =>
    (custom ?? seasons) && withBestPrices(row, { custom, seasons }, sign);
  return {
    amenityBits: amenityBits(row.amenities),
    partyBits: partyBitsOf(row.partyRules),
    bedrooms: row.bedrooms,
    instantBook: row.instantBook,
    maxGuests: row.maxGuests,
    maxVisitors: row.maxVisitors,
    takenTimes: undefined,
    id: row.id,
    stayRules: share(row.stayRules),
    customPrices: custom,
    seasons,
    discounts: row.discounts.length > 0 ? share(row.discounts) : undefined,
    times: keepsUsualTimes ? undefined : share({ checkInTime, checkOutTime }),
    lowestRates: best(1),
    highestRates: best(-1),
    weekdayPrice: row.weekdayPrice,
    weekendPrice: row.weekendPrice,
    cleaningFee: row.cleaningFee,
    baseGuests: row.baseGuests,
    extraGuestFee: row.extraGuestFee,
    visitorFee: row.visitorFee,
    name: row.name,
    type: share(row.type),
    locality: share({ town, district, state, pin }),
    lat: row.approxLat,
    lng: row.approxLng,
    musicUntil: row.partyRules?.musicUntil ?? null,
    slots: row.slots.length > 0 ? row.slots : share([]),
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
    const key = typeof value === "string" ? value : JSON.stringify(value);
    if (!known.has(key)) known.set(key, value);
    return known.get(key) as T;
  };
}

// One JSON value a row is read several times faster than thirty columns.
function onSale(db: Db, today: Expression<IsoDate>) {
  const row = jsonBuildObject({
    ...Object.fromEntries(columns.map((column) => [column, sql.ref(column)])),
    customPrices: sql`(
      select json_agg(json_build_array(date, price)) from night_prices
      where property_id = properties.id and date > ${today}
    )`,
  });
  return db
    .selectFrom("properties")
    .select(row.$castTo<Row>().as("row"))
    .where("status", "=", sql.lit("approved"));
}

const selectSome = statement<{ ids: string[]; today: IsoDate }>()((db, arg) =>
  onSale(db, arg("today")).where(sql<boolean>`id = any(${arg("ids")})`),
);

const selectAfter = statement<{ after: string; today: IsoDate }>()((db, arg) =>
  onSale(db, arg("today")).where("id", ">", arg("after")).orderBy("id").limit(sql.lit(rowsAtOnce)),
);
