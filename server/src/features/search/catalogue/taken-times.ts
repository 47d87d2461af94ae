import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Packed } from "./packed";

/** The start and end of each taken period in minutes since 1970, by their ends. */
export type TakenTimes = Packed;

const mostPeriodsKept = 60;

/** A property's next taken periods, to ask for inside any statement. Holds end too soon to keep. */
export const takenTimesOf = (propertyId: Expression<string>, now: Expression<Date>) => sql<
  number[]
>`array(
  select unnest(array[
    floor(date_part('epoch', starts_at) / 60), ceil(date_part('epoch', ends_at) / 60)
  ]::integer[])
  from (
    select starts_at, ends_at from occupancy
    where property_id = ${propertyId} and expires_at is null
      and ends_at > ${now} and ends_at < ${now}::timestamptz + interval '3 years'
    order by ends_at limit ${sql.lit(mostPeriodsKept)}
  ) as next
)`;

/** Of a period in minutes since 1970. False says nothing: only PostgreSQL knows that it is free. */
export function isKnownTaken({ numbers, start, end }: TakenTimes, from: number, to: number) {
  for (let at = start; at < end; at += 2) {
    if (from < (numbers[at + 1] ?? from)) return (numbers[at] ?? to) < to;
  }
  return false;
}
