import { dateInIndia } from "@amrai/core/dates";
import { eachNight, periodOf } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { priceOn } from "@amrai/core/pricing";
import { noStayRules } from "@amrai/core/stay-rules";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { entriesIn, presentEntry } from "./entries";
import type { Question } from "./occupancy";
import { customPrices } from "./custom-prices";

export async function readCalendar({ db, clock }: Deps, propertyId: string, nights: Nights) {
  const now = clock.now();
  const [row] = await selectCalendar(db, { propertyId, now, ...nights, ...periodOf(nights) });
  if (!row) throw notFound("property");
  const custom = new Map(row.customPrices);
  return {
    ...row,
    today: dateInIndia(now),
    stayRules: row.stayRules ?? noStayRules,
    entries: row.entries.map((entry) => presentEntry(entry, row)),
    nights: eachNight(nights).map((date) => ({
      date,
      price: priceOn(date, row, null, custom),
      customPrice: custom.has(date),
    })),
  };
}

const selectCalendar = statement<Question & Nights>()((db, arg) =>
  db
    .selectFrom("properties as p")
    .select((eb) => [
      "name",
      "weekdayPrice",
      "weekendPrice",
      "slots",
      "stayRules",
      "seasons",
      "checkInTime",
      "checkOutTime",
      entriesIn({
        propertyId: eb.ref("p.id"),
        startsAt: arg("startsAt"),
        endsAt: arg("endsAt"),
        now: arg("now"),
      }).as("entries"),
      customPrices(sql`p.id`, arg("from"), arg("to")).as("customPrices"),
    ])
    .where("id", "=", arg("propertyId")),
);
