import type { setNightPrices } from "@amrai/core/contract/calendar";
import type { RequestOf } from "@amrai/core/contract/route";
import { weekdayOf } from "@amrai/core/dates";
import { eachNight, periodOf } from "@amrai/core/nights";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { invalid } from "../../platform/errors";
import { editNights, refuseBooked } from "./edit-nights";
import { nightsShared } from "./occupants";

export function priceNights(
  deps: Deps,
  propertyId: string,
  { price, weekdays, skipBooked, ...nights }: RequestOf<typeof setNightPrices>["body"],
) {
  return editNights(deps, propertyId, nights, async (tx, { stays }, now) => {
    const booked = nightsShared(periodOf(nights), stays);
    const chosen = eachNight(nights).filter((date) => weekdays?.includes(weekdayOf(date)) ?? true);
    if (chosen.length === 0)
      throw invalid("weekdays", t("None of these nights is on a chosen day."));
    const dates = chosen.filter((date) => !booked.includes(date));
    if (!skipBooked || dates.length === 0) refuseBooked(chosen, booked, now);

    const change =
      price === null
        ? sql`delete from night_prices where property_id = ${propertyId} and date = any(${dates})`
        : sql`
            insert into night_prices (property_id, date, price)
            select ${propertyId}, unnest(${dates}::date[]), ${price}
            on conflict (property_id, date) do update set price = excluded.price`;
    await change.execute(tx);
  });
}
