import { sql } from "kysely";
import type { Expression } from "kysely";
import { whyRefundsWait } from "../payments/refund-obstacles";
import { isPayoutHeld } from "../payouts/stops";
import { attentionSource } from "./attention-source";
import { actionsOn } from "./open-actions";
import { presentPayout, presentRefund, selectPayouts, selectRefunds } from "./read-transfers";
import { hasFailed } from "./transfer-story";

/** Longer than any refund or payout should take without failing outright. */
const tooLongBefore = (now: Expression<Date>) => sql<Date>`${now}::timestamptz - interval '5 days'`;

export const stuckRefunds = attentionSource({
  select: (db, arg) =>
    selectRefunds(db)
      .where("status", "<>", sql.lit("done"))
      .where((eb) =>
        eb.or([
          eb("failure", "is not", null),
          eb(whyRefundsWait(eb.ref("refunds.paymentId")), "is not", null),
          eb("createdAt", "<", tooLongBefore(arg("now"))),
        ]),
      ),
  orderBy: ["refunds.createdAt", "refunds.id"],
  present: (row) => {
    const refund = presentRefund(row);
    const subject = `Payment ${refund.paymentId}`;
    return { ...refund, kind: "refund", title: refundTitle(refund), subject };
  },
});

function refundTitle(refund: ReturnType<typeof presentRefund>) {
  if (hasFailed(refund)) {
    return refund.takenOverBy ? "A refund is to be paid by hand" : "A refund has failed";
  }
  return refund.waitsFor && !refund.gatewayId ? "A refund is held" : "A refund has not arrived yet";
}

const isExtra = "It is owed on top of the booking's own payout, which had already left.";

export const stuckPayouts = attentionSource({
  select: (db, arg) =>
    selectPayouts(db)
      .where("status", "<>", sql.lit("paid"))
      .where((eb) =>
        eb.or([
          eb("status", "in", ["failed", "reversed"]),
          eb("failure", "is not", null),
          eb("takenOverBy", "is not", null),
          eb("createdAt", "<", tooLongBefore(arg("now"))),
          eb("status", "=", "scheduled").and(isPayoutHeld),
          eb.exists(
            eb
              .selectFrom("transferAttempts")
              .whereRef("transferId", "=", "payouts.id")
              .where("trouble", "is not", null),
          ),
        ]),
      ),
  orderBy: ["createdAt", "payouts.id"],
  present: (row) => {
    const payout = presentPayout(row);
    const details = [...(payout.extra > 0 ? [isExtra] : []), ...payout.details];
    // One that would all go to a debt sends nothing, and its details say how much it pays off.
    const amount = payout.amount || null;
    return { ...payout, kind: "payout", title: payoutTitle(payout), amount, details };
  },
});

function payoutTitle(payout: ReturnType<typeof presentPayout>) {
  const { status, held, unbanked, takenOverBy } = payout;
  if (held) return "A payout is held";
  if (status === "scheduled" && unbanked) return "A payout is waiting for verified bank details";
  if (!hasFailed(payout)) return "A payout has not arrived yet";
  if (takenOverBy) return "A payout is to be paid by hand";
  return status === "failed" ? "A payout has failed" : "A bank returned a payout";
}

export const unmatchedPayments = attentionSource({
  select: (db) =>
    db
      .selectFrom("payments")
      .select((eb) => ["id", eb("amount", "-", eb.ref("refunded")).as("amount")])
      .where("bookingId", "is", null)
      .whereRef("refunded", "<", "payments.amount"),
  orderBy: ["capturedAt", "id"],
  present: (payment) => ({
    ...payment,
    kind: "payment",
    title: "A payment matches no booking",
    subject: `Payment ${payment.id}`,
    details: ["Look it up in Razorpay's dashboard to see who paid it, and what for."],
    actions: actionsOn(payment, "refundPayment"),
  }),
});

/** An outage has kept such a booking from being either paid or cancelled before check-in. */
export const unpaidStays = attentionSource({
  select: (db, arg) =>
    db
      .selectFrom("bookings")
      .select("id as bookingId")
      .where("balanceDueAt", "is not", null)
      .where("status", "=", "confirmed")
      .where("startsAt", "<=", arg("now")),
  orderBy: ["startsAt", "id"],
  present: ({ bookingId }) => ({
    bookingId,
    kind: "payment",
    title: "A stay has begun with its balance unpaid",
    details: [
      "Payments or Amrai were down at the deadline, so the booking stands. The owner is not paid until this is settled.",
      "Ask the guest to pay from their trip. If they won't, cancel the booking and choose its refund.",
    ],
    actions: [],
  }),
});
