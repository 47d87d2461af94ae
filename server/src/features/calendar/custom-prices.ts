import type { IsoDate } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Expression } from "kysely";

/** An owner's own prices from one night to another, both included, as one JSON column. */
export const customPrices = (
  propertyId: Expression<string>,
  from: Expression<IsoDate>,
  to: Expression<IsoDate>,
) => sql<[IsoDate, Paise][] | null>`(
  select json_agg(json_build_array(date, price)) from night_prices
  where property_id = ${propertyId} and date between ${from} and ${to}
)`;
