import { sql } from "kysely";

/** Whether an imported calendar has any of the time of a row of `bookings`. */
export const takenElsewhere = sql<boolean>`exists (
  select from occupancy o
  where o.property_id = bookings.property_id and o.kind = 'imported'
    and o.ends_at > bookings.starts_at and o.starts_at < bookings.ends_at
)`.as("takenElsewhere");
