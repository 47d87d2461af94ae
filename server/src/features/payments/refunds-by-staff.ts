import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { logOnBooking, logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { noteDifference } from "../ledger/differences";
import { ensureNothingMayLand, paidByHand } from "./attempts";
import { askAgainLater } from "./gateway-failures";
import { oweRefund } from "./owe-refund";
import { lookForRefund, queueRefund } from "./pursue-refund";
import { markDone, noteRefund } from "./refund-outcomes";
import { lockRefund, updateRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

/** Tries again now. It also hands a refund that was taken over back to the hourly retries. */
export function retryRefund(deps: Deps, request: StaffRequest) {
  return actOnRefund(deps, request, "Retried the refund", async (tx, refund, now) => {
    ensureFailed(refund, now);
    await updateRefund(tx, refund.id, { takenOverBy: null, checkAt: now });
    await queueRefund(tx, refund.id);
  });
}

/** Stops the retries, so that paying by hand can't pay twice. */
export async function takeOverRefund(deps: Deps, request: StaffRequest) {
  await confirmRefusal(deps, request.id);
  return actOnRefund(deps, request, "Took over the refund", async (tx, refund, now) => {
    ensureFailed(refund, now);
    if (refund.takenOverBy) throw conflict("taken_over", "This refund is already taken over.");
    await updateRefund(tx, refund.id, { takenOverBy: request.staffId, checkAt: null });
  });
}

/** The money has left the bank, so it is recorded whatever Razorpay has done since the takeover. */
export function settleRefundByHand(deps: Deps, request: StaffRequest & { bankReference: string }) {
  return actOnRefund(deps, request, "Settled the refund by hand", async (tx, refund, now) => {
    const { id, gatewayId } = refund;
    if (!refund.takenOverBy) {
      ensureFailed(refund, now);
      throw conflict("not_taken_over", "Take the refund over first, so that its retries stop.");
    }
    await updateRefund(tx, id, { ...paidByHand, bankReference: request.bankReference });
    await markDone(tx, refund, { kind: "refund_by_hand", sourceId: id }, now);
    if (refund.status === "done" && gatewayId) {
      await noteDifference(tx, "refund_repeated", { ...refund, id: gatewayId }, now);
    }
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
    .select(["id", "paymentId", "attemptKey"])
    .where("id", "=", id)
    .where("status", "=", "failed")
    .where("gatewayId", "is", null)
    .executeTakeFirst();
  if (!refused) return;
  const late = await lookForRefund(deps, refused).catch(askAgainLater);
  for (const gatewayRecord of late) await noteRefund(deps, gatewayRecord);
}

function ensureFailed(refund: Refund, now: Date) {
  if (refund.status !== "failed") {
    throw conflict("not_failed", "This refund has not failed: it is paid, or still with Razorpay.");
  }
  ensureNothingMayLand(refund, now);
}

function actOnRefund(
  { db, clock }: Deps,
  { id, staffId, reason }: StaffRequest,
  action: string,
  work: (tx: Tx, refund: Refund, now: Date) => Promise<void>,
) {
  return db.transaction().execute(async (tx) => {
    const refund = await lockRefund(tx, id);
    if (!refund) throw notFound("refund");
    const now = clock.now();
    await logOnBooking(tx, { staffId, action, subjectId: refund.bookingId ?? id, reason }, now);
    await work(tx, refund, now);
  });
}
