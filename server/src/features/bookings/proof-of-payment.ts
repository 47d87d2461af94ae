import { canPay } from "@amrai/core/lifecycle";
import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { holdUntil } from "../calendar/occupancy";
import { chargeOfOrder, updateCharge } from "../payments/charges";
import { unlessUnanswered } from "../payments/gateway-failures";
import { updateBooking, withBooking } from "./booking-rows";
import { lapseIfDue } from "./end-hold";
import { settleOrder } from "./settle-payment";

/**
 * Takes in proof that an order was paid: a valid signature from the payment sheet, or a signed
 * event. If it comes in time, the hold has no deadline from then on, so the guest keeps the nights
 * however long our worker or Razorpay takes to settle the payment.
 */
export async function noteProof(deps: Deps, orderId: string | null) {
  const charge = await chargeOfOrder(deps.db, orderId);
  if (!charge || charge.paymentId || charge.provenAt) return;

  await withBooking(deps, { id: charge.bookingId }, async (tx, booking, now) => {
    if (now >= charge.dueAt) return;
    await updateCharge(tx, charge.id, { provenAt: now });
    if (!canPay(booking, now)) return;
    await updateBooking(tx, booking.id, { expiresAt: null });
    await holdUntil(tx, booking.id, booking.endsAt);
  });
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

    // Razorpay has answered for every payment. If none bought the stay, the deadline is back.
    await withBooking(deps, { id: bookingId }, async (tx, booking, now) => {
      await updateCharge(tx, id, { provenAt: null });
      if (booking.status !== "pending_payment") return;
      await updateBooking(tx, bookingId, { expiresAt: dueAt });
      await holdUntil(tx, bookingId, dueAt);
      await lapseIfDue(tx, { ...booking, expiresAt: dueAt }, now);
    });
  });
}
