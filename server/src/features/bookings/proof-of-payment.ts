import { canPay } from "@amrai/core/lifecycle";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { holdUntil } from "../calendar/occupancy";
import { chargeOfOrder, updateCharge } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { unlessUnanswered } from "../payments/gateway-failures";
import { updateBooking, withBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { openChangeOf } from "./changes/change-rows";
import { lapseChangeIfDue } from "./changes/end-change";
import { canPayBalance } from "./charge-balance";
import { lapseIfDue } from "./end-hold";
import { settleOrder } from "./settle-payment";

/**
 * Takes in proof that an order was paid: a valid signature from the payment sheet, a signed event,
 * or Razorpay's own list. If it comes in time, the hold, balance or change has no deadline from then
 * on, so the guest keeps the nights however long our worker or Razorpay takes to settle the payment.
 */
export async function noteProof(deps: Deps, orderId: string | null) {
  const charge = await chargeOfOrder(deps.db, orderId);
  if (!charge || charge.paymentId || charge.provenAt) return;

  await withBooking(deps, { id: charge.bookingId }, async (tx, booking, now) => {
    if (await liftDeadline(tx, booking, charge, now)) {
      await updateCharge(tx, charge.id, { provenAt: now });
    }
  });
}

/** False if the deadline has passed. For a balance or a change, the proven charge itself lifts it. */
async function liftDeadline(tx: Tx, booking: LockedBooking, charge: Charge, now: Date) {
  if (charge.purpose === "balance") return canPayBalance(booking, now);
  if (charge.purpose === "change") {
    const change = await openChangeOf(tx, booking.id);
    if (change?.id !== charge.changeId || change.paymentId || now >= charge.dueAt) return false;
    await holdUntil(tx, booking.id, change.after.endsAt);
    return true;
  }
  if (!canPay(booking, now)) return false;
  await updateBooking(tx, booking.id, { expiresAt: null });
  await holdUntil(tx, booking.id, booking.endsAt);
  return true;
}

/** Asks about each proven payment that is still not settled, for as long as it takes. */
export async function settleProvenCharges(deps: Deps) {
  const proven = await deps.db
    .selectFrom("charges")
    .select(["id", "bookingId", "orderId", "dueAt"])
    .where("provenAt", "is not", null)
    .where("paymentId", "is", null)
    .orderBy("provenAt")
    .orderBy("orderId")
    .limit(sweepBatch)
    .execute();

  await sweepEach(deps, proven, async ({ id, bookingId, orderId, dueAt }) => {
    const order = await settleOrder(deps, orderId).catch(unlessUnanswered);
    if (!order || order.isUnderWay) return deps.budget?.leaveWork();

    // Razorpay has answered for every payment. If none settled the charge, the deadline is back.
    await withBooking(deps, { id: bookingId }, async (tx, booking, now) => {
      await updateCharge(tx, id, { provenAt: null });
      const change = await lapseChangeIfDue(tx, booking, now);
      // An open change may have a proven payment of its own, which is still to be settled.
      if (change && !change.isBeingPaid) await holdUntil(tx, bookingId, change.expiresAt);
      if (booking.status !== "pending_payment") return;
      await updateBooking(tx, bookingId, { expiresAt: dueAt });
      await holdUntil(tx, bookingId, dueAt);
      await lapseIfDue(tx, { ...booking, expiresAt: dueAt }, now);
    });
  });
}
