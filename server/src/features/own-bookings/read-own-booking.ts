import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { lockProperty } from "../listings/lock-property";

export const ownBookingsOf = (db: Db, ownerId: string) =>
  db
    .selectFrom("ownBookings as b")
    .innerJoin("properties as p", "p.id", "b.propertyId")
    .select(["b.id", "b.status", "propertyId", "p.name as propertyName"])
    .select(["checkIn", "checkOut", "startsAt", "endsAt", "slotId", "slotName"])
    .select(["guestName", "guestPhone", "note", "amount", "advance", "collected", "balanceDue"])
    .select(sql<number>`greatest(advance + collected - amount, 0)`.as("overpaid"))
    .where("b.ownerId", "=", ownerId);

export const readOwnBooking = (db: Db, ownerId: string, id: string) =>
  ownBookingsOf(db, ownerId)
    .where("b.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("booking"));

/** An own booking is guarded by its property's lock. */
export async function lockOwnBooking(tx: Tx, ownerId: string, id: string) {
  const { propertyId } = await readOwnBooking(tx, ownerId, id);
  const property = await lockProperty(tx, propertyId);
  return { property, booking: await readOwnBooking(tx, ownerId, id) };
}
