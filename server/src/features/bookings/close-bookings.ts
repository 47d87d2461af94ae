import type { Tx } from "../../platform/database";
import { conflict } from "../../platform/errors";
import { lockUnlessDeleted } from "../accounts/lock-account";
import { lockProperty } from "../listings/lock-property";
import { lockBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";

/** Readies an account for deletion: locks it, and closes its holds and requests with full refunds. */
export async function closeBookingsOf(tx: Tx, userId: string, now: Date) {
  const ownProperties = tx.selectFrom("properties").select("id").where("ownerId", "=", userId);
  const holdsAtOwn = tx
    .selectFrom("occupancy")
    .select("sourceId")
    .where("kind", "=", "hold")
    .where("propertyId", "in", ownProperties);
  const live = tx
    .selectFrom("bookings")
    .select(["id", "propertyId", "createdAt"])
    .where("status", "in", ["pending_payment", "requested", "confirmed"]);
  const open = live
    .where("guestId", "=", userId)
    .union(live.where("ownerId", "=", userId).where("paymentId", "is not", null))
    .union(live.where("id", "in", holdsAtOwn));

  const visited = tx.selectFrom(open.as("open")).select("propertyId as id");
  for (const { id } of await ownProperties.union(visited).orderBy("id").execute()) {
    await lockProperty(tx, id);
  }
  await lockUnlessDeleted(tx, userId);

  for (const { id } of await open.orderBy("createdAt").execute()) {
    const booking = await lapseIfDue(tx, await lockBooking(tx, { id }), now);
    await close(tx, booking, booking.guestId === userId, now);
  }
}

async function close(tx: Tx, booking: LockedBooking, asGuest: boolean, now: Date) {
  const closing = { now, reason: `The ${asGuest ? "guest" : "owner"} closed their account.` };
  if (booking.status === "pending_payment") {
    await makeMove(tx, booking, asGuest ? "release" : "loseHold", closing);
  } else if (booking.status === "requested") {
    await makeMove(tx, booking, asGuest ? "withdraw" : "reject", closing);
  } else if (booking.status === "confirmed" && now < booking.endsAt) {
    const whose = asGuest ? "You have" : "A guest of yours has";
    throw conflict(
      "stay_ahead",
      `${whose} a confirmed stay at ${booking.propertyName}. You can delete your account once it is over or cancelled.`,
    );
  }
}
