import { dateInIndia } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import type { Db } from "../../../platform/database";
import { statement } from "../../../platform/statement";
import { takenTimesOf } from "./taken-times";
import { sharer, storedFields, toListings } from "./to-listings";
import type { Stored } from "./to-listings";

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

// Listings get their rows as they are loaded, and a search reads neighbours several times faster.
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
    ...Object.fromEntries(storedFields.map((column) => [column, sql.ref(column)])),
    customPrices: sql`(
      select json_agg(json_build_array(date, price)) from night_prices
      where property_id = properties.id and date > ${arg("today")}
    )`,
    takenTimes: takenTimesOf(sql`properties.id`, arg("now")),
  });
  return db
    .selectFrom("properties")
    .select(row.$castTo<Stored>().as("row"))
    .where("status", "=", sql.lit("approved"))
    .where(sql<boolean>`id = any(${arg("ids")})`)
    .orderBy("weekdayPrice", "desc");
});
