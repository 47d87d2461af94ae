import { randomUUID } from "node:crypto";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { logOnBooking, logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { askAgainLater } from "./gateway-failures";
import { oweRefund } from "./owe-refund";
import { queueRefund } from "./pursue-refund";
import { markDone, noteRefund } from "./refund-outcomes";
import { lockRefund, updateRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

/** Tries again now. It also hands a refund that was taken over back to the hourly retries. */
export function retryRefund(deps: Deps, request: StaffRequest) {
  return onFailedRefund(deps, request, "Retried the refund", async (tx, { id }, now) => {
    await updateRefund(tx, id, { takenOverBy: null, checkAt: now });
    await queueRefund(tx, id);
  });
}

/** Stops the retries, so that paying by hand can't pay twice. */
export async function takeOverRefund(deps: Deps, request: StaffRequest) {
  await confirmRefusal(deps, request.id);
  return onFailedRefund(deps, request, "Took over the refund", async (tx, refund) => {
    if (refund.takenOverBy) throw conflict("taken_over", "This refund is already taken over.");
    await updateRefund(tx, refund.id, { takenOverBy: request.staffId, checkAt: null });
  });
}

export function settleRefundByHand(deps: Deps, request: StaffRequest & { bankReference: string }) {
  return onFailedRefund(deps, request, "Settled the refund by hand", async (tx, refund, now) => {
    if (!refund.takenOverBy) {
      throw conflict("not_taken_over", "Take the refund over first, so that its retries stop.");
    }
    // Should Razorpay pay it after all, reconciliation won't know the receipt, and will say so.
    const { bankReference } = request;
    await updateRefund(tx, refund.id, { bankReference, attemptKey: randomUUID() });
    await markDone(tx, refund, "refund_by_hand", now);
  });
}

export function refundUnmatchedPayment({ db, clock }: Deps, { id, staffId, reason }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const payment = await tx
      .selectFrom("payments")
      .select(["amount", "refunded"])
      .where("id", "=", id)
      .where("bookingId", "is", null)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!payment) throw notFound("payment");
    if (payment.refunded > 0) throw conflict("refunded", "This payment is already being refunded.");

    const now = clock.now();
    const action = "Refunded a payment that matched no booking";
    await logStaffAction(tx, { staffId, action, subjectId: id, concerns: [], reason }, now);
    await oweRefund(tx, { paymentId: id, amount: payment.amount, cause: "staff" }, now);
  });
}

/** A request that timed out can land after a later one was refused, so Razorpay is asked once more. */
async function confirmRefusal(deps: Deps, id: string) {
  const refused = await deps.db
    .selectFrom("refunds")
    .select(["paymentId", "attemptKey"])
    .where("id", "=", id)
    .where("status", "=", "failed")
    .where("gatewayId", "is", null)
    .executeTakeFirst();
  if (!refused) return;
  const made = await deps.payments.paymentRefunds(refused.paymentId).catch(askAgainLater);
  const late = made.find(({ receipt }) => receipt === refused.attemptKey);
  if (late) await noteRefund(deps, late);
}

function onFailedRefund(
  { db, clock }: Deps,
  { id, staffId, reason }: StaffRequest,
  action: string,
  work: (tx: Tx, refund: Refund, now: Date) => Promise<void>,
) {
  return db.transaction().execute(async (tx) => {
    const refund = await lockRefund(tx, "id", id);
    if (!refund) throw notFound("refund");
    const now = clock.now();
    await logOnBooking(tx, { staffId, action, subjectId: refund.bookingId ?? id, reason }, now);
    if (refund.status !== "failed") {
      throw conflict(
        "not_failed",
        "This refund has not failed: it is paid, or still with Razorpay.",
      );
    }
    await work(tx, refund, now);
  });
}
