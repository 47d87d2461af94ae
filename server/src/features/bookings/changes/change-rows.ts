import { restOf } from "@amrai/core/nights";
import type { SoldStay } from "@amrai/core/price-change";
import { sql } from "kysely";
import type { Updateable } from "kysely";
import type { Db, Tables } from "../../../platform/database";
import type { StoredStay } from "../tables";

export type Change = NonNullable<Awaited<ReturnType<typeof openChangeOf>>>;

/**
 * Of a row of `booking_changes`: proof of its payment came in time, so it has no deadline.
 * Without `is not null`, PostgreSQL may read every charge once in place of using the index.
 */
export const isBeingPaid = sql<boolean>`booking_changes.payment_id is null and exists (
  select from charges
  where change_id = booking_changes.id and change_id is not null and proven_at is not null)`;

// prettier-ignore
export const changeColumns = [
  "bookingChanges.id", "proposedBy", "bookingChanges.status", "before", "after", "needsAnswer",
  "bookingChanges.paymentId", "bookingChanges.reason", "bookingChanges.expiresAt",
  "bookingChanges.createdAt", "endedAt", isBeingPaid.as("isBeingPaid"),
] as const;

export async function openChangeOf(db: Db, bookingId: string) {
  const row = await db
    .selectFrom("bookingChanges")
    .select(changeColumns)
    .where("bookingId", "=", bookingId)
    .where("endedAt", "is", null)
    .executeTakeFirst();
  return row && { ...row, before: readStay(row.before), after: readStay(row.after) };
}

export const hasRunOut = (change: Pick<Change, "expiresAt" | "isBeingPaid">, now: Date): boolean =>
  !change.isBeingPaid && now >= change.expiresAt;

/** The time that a change needs and the booking does not have. */
export const newTimeOf = ({ before, after }: Record<"before" | "after", SoldStay>) =>
  restOf(after, [before]);

export async function updateChange(db: Db, id: string, to: Updateable<Tables["bookingChanges"]>) {
  await db.updateTable("bookingChanges").set(to).where("id", "=", id).execute();
}

export function stayOf(booking: SoldStay): SoldStay {
  const { checkIn, checkOut, startsAt, endsAt, slotName, guests, visitors, lines } = booking;
  return { checkIn, checkOut, startsAt, endsAt, slotName, guests, visitors, lines };
}

export const readStay = (stored: StoredStay): SoldStay => ({
  ...stored,
  startsAt: new Date(stored.startsAt),
  endsAt: new Date(stored.endsAt),
});
