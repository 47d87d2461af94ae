import type { Tx } from "../../platform/database";
import { findBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { makeMove } from "./make-move";

/** Ends a hold or a request whose time has run out, and leaves any other booking as it is. */
export async function lapseIfDue(
  tx: Tx,
  booking: LockedBooking,
  now: Date,
): Promise<LockedBooking> {
  if (!booking.expiresAt || now < booking.expiresAt) return booking;
  if (booking.status === "requested") return makeMove(tx, booking, "lapseRequest", { now });
  if (booking.status !== "pending_payment") return booking;
  return makeMove(tx, booking, "lapseHold", { now, reason: "It was not paid in time." });
}

/** Ends a hold whose nights can no longer be sold. The caller holds the property's lock. */
export async function loseHold(tx: Tx, id: string, reason: string, now: Date) {
  const booking = await lapseIfDue(tx, await findBooking(tx, { id }), now);
  if (booking.status === "pending_payment")
    await makeMove(tx, booking, "loseHold", { now, reason });
}

export async function loseHoldsAt(tx: Tx, propertyId: string, now: Date) {
  const holds = await tx
    .selectFrom("occupancy")
    .innerJoin("bookings", "bookings.id", "sourceId")
    .select("bookings.id")
    .where("occupancy.propertyId", "=", propertyId)
    .where("occupancy.expiresAt", ">", now)
    .orderBy("bookings.startsAt")
    .execute();
  for (const { id } of holds) await loseHold(tx, id, "The place was taken off sale.", now);
}
