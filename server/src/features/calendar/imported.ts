import type { Period } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Tx } from "../../platform/database";
import { vacate } from "./occupancy";

/** Replaces all that an imported calendar takes. The caller holds the property's lock. */
export async function replaceImported(
  tx: Tx,
  propertyId: string,
  sourceId: string,
  periods: Period[],
) {
  const starts = periods.map((period) => period.startsAt);
  const ends = periods.map((period) => period.endsAt);
  await vacate(tx, sourceId);
  await sql`
    insert into occupancy (property_id, kind, source_id, starts_at, ends_at)
    select ${propertyId}, 'imported', ${sourceId},
           unnest(${starts}::timestamptz[]), unnest(${ends}::timestamptz[])
  `.execute(tx);
}
