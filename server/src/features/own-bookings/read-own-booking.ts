import { sql } from "kysely";
import type { Db, Tx } from "../../platform/database";
import { notFound } from "../../platform/errors";
import { lockProperty } from "../listings/lock-property";

export const allOwnBookings = (db: Db) =>
  db
    .selectFrom("ownBookings as b")
    .innerJoin("properties as p", "p.id", "b.propertyId")
    .select(["b.id", "b.status", "propertyId", "p.name as propertyName"])
    .select(["checkIn", "checkOut", "startsAt", "endsAt", "slotId", "slotName"])
    .select(["guestName", "guestPhone", "note", "amount", "advance", "collected", "balanceDue"])
    .select(["deposit", sql<number>`greatest(advance + collected - amount, 0)`.as("overpaid")]);

export const readOwnBooking = (db: Db, id: string) =>
  allOwnBookings(db)
    .where("b.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("booking"));

/** An own booking is guarded by its property's lock. */
export async function lockOwnBooking(tx: Tx, id: string) {
  const { propertyId } = await readOwnBooking(tx, id);
  const property = await lockProperty(tx, propertyId);
  return { property, booking: await readOwnBooking(tx, id) };
}
