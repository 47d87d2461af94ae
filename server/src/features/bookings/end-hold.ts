import type { Tx } from "../../platform/database";
import { findBooking } from "./booking-rows";
import type { Standing } from "./booking-rows";
import { makeMove } from "./make-move";

/** Ends a hold or a request whose time has run out, and leaves any other booking as it is. */
export async function lapseIfDue(tx: Tx, booking: Standing, now: Date): Promise<Standing> {
  if (!booking.expiresAt || now < booking.expiresAt) return booking;
  if (booking.status === "requested") return makeMove(tx, booking, "lapseRequest", { now });
  if (booking.status !== "pending_payment") return booking;
  return makeMove(tx, booking, "lapseHold", { now, reason: "It was not paid in time." });
}

/** The owner's other calendar has sold these nights. The caller holds the property's lock. */
export async function endClashingHold(tx: Tx, id: string, now: Date) {
  const booking = await lapseIfDue(tx, await findBooking(tx, { id }), now);
  if (booking.status !== "pending_payment") return;
  await makeMove(tx, booking, "loseHold", { now, reason: "The dates were booked elsewhere." });
}
