import { minuteMs } from "@amrai/core/dates";
import type { Period } from "@amrai/core/stay";
import { sql } from "kysely";
import type { Expression } from "kysely";

/** The start and end of each taken period in turn, in minutes since 1970, which take no memory apart. */
export type TakenTimes = readonly number[];

const mostPeriodsKept = 60;

/** A property's next taken periods, to ask for inside any statement. Holds end too soon to keep. */
export const takenTimesOf = (
  propertyId: Expression<string>,
  now: Expression<Date>,
) => sql<TakenTimes>`array(
  select unnest(array[
    floor(date_part('epoch', starts_at) / 60), ceil(date_part('epoch', ends_at) / 60)
  ]::integer[])
  from (
    select starts_at, ends_at from occupancy
    where property_id = ${propertyId} and ends_at > ${now} and expires_at is null
    order by ends_at limit ${sql.lit(mostPeriodsKept)}
  ) as next
)`;

/** False says nothing: only PostgreSQL knows that a period is free. */
export function isKnownTaken(times: TakenTimes | undefined, period: Period | null) {
  if (!times || !period) return false;
  const start = period.startsAt.getTime() / minuteMs;
  const end = period.endsAt.getTime() / minuteMs;
  for (let at = 0; at < times.length; at += 2) {
    if ((times[at] ?? end) < end && start < (times[at + 1] ?? start)) return true;
  }
  return false;
}
