import { revivalMinutes } from "@amrai/core/lifecycle";
import { sql } from "kysely";
import type { Expression } from "kysely";

const revivalEnd = sql`bookings.expires_at + interval '1 minute' * ${sql.lit(revivalMinutes)}`;

/**
 * Of a row of `bookings`: until when a payment that the guest began can still buy a hold that ran
 * out. A failed one counts, since Razorpay calls a payment failed after ten minutes of silence from
 * the bank, which may yet say yes.
 */
export const awaitedUntil = (now: Expression<Date> | Date) => sql<Date | null>`
  case when bookings.sold_at is null and bookings.expires_at <= ${now} and ${revivalEnd} >= ${now}
    and exists (
      select from charges
      where booking_id = bookings.id and due_at = bookings.expires_at
        and attempted and abandoned_at is null)
    and not exists (select from payments where booking_id = bookings.id)
  then ${revivalEnd} end`;
