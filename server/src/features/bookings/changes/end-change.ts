import type { ChangeEnding } from "@amrai/core/changes";
import type { Tx } from "../../../platform/database";
import { releaseHolds } from "../../calendar/occupancy";
import { balanceDates } from "../balance-dates";
import { updateBooking } from "../booking-rows";
import type { LockedBooking } from "../booking-rows";
import { sendBack } from "../take-payment";
import { announceEnding } from "./change-notices";
import { hasRunOut, openChangeOf, updateChange } from "./change-rows";
import type { Change } from "./change-rows";

interface Ending {
  status: Exclude<ChangeEnding, "made">;
  reason?: string;
}

/** Ends a change that will not be made. The booking stands whole, and what was paid goes back. */
export async function endChange(
  tx: Tx,
  booking: LockedBooking,
  change: Change,
  { status, reason }: Ending,
  now: Date,
) {
  const { id, paymentId } = change;
  await updateChange(tx, id, { status, reason, endedAt: now });
  await releaseHolds(tx, booking.id);
  await announceEnding(tx, booking, change, status, now);
  if (paymentId) await sendBack(tx, booking, { paymentId, friendId: null }, "change_failed", now);
  if (status === "withdrawn") await restoreBalanceDeadline(tx, booking, now);
  return { id, status, orderId: null };
}

/** A paid change can put a balance off, and a guest who withdraws it does not keep that time. */
async function restoreBalanceDeadline(tx: Tx, booking: LockedBooking, now: Date) {
  const usual = balanceDates(booking, now);
  if (usual.balanceDueAt && booking.balanceDueAt && usual.balanceDueAt < booking.balanceDueAt) {
    await updateBooking(tx, booking.id, usual);
  }
}

/** Gives the change that is still open, if any. */
export async function lapseChangeIfDue(tx: Tx, booking: LockedBooking, now: Date) {
  const change = await openChangeOf(tx, booking.id);
  if (!change || !hasRunOut(change, now)) return change;
  await endChange(tx, booking, change, { status: "expired" }, now);
  return undefined;
}

/** For when the booking ends, or the change's new time can no longer be sold. */
export async function dropOpenChange(tx: Tx, booking: LockedBooking, now: Date) {
  const change = await lapseChangeIfDue(tx, booking, now);
  if (change) await endChange(tx, booking, change, { status: "dropped" }, now);
}
