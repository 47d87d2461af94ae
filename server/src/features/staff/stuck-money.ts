import { sql } from "kysely";
import type { Expression } from "kysely";
import { attentionSource } from "./attention-source";
import { offer, payoutActions, refundActions } from "./open-actions";
import type { Transfer } from "./open-actions";
import { hasFailed, isUnbanked, storyOf } from "./transfer-story";

/** Longer than any refund or payout should take without failing outright. */
const tooLongBefore = (now: Expression<Date>) => sql<Date>`${now}::timestamptz - interval '5 days'`;

const awaitsStaff = (transfer: Transfer) => hasFailed(transfer) && transfer.takenOverBy !== null;

export const stuckRefunds = attentionSource({
  select: (db, arg) =>
    db
      .selectFrom("refunds")
      .innerJoin("payments", "payments.id", "refunds.paymentId")
      .select([
        "refunds.id",
        "refunds.amount",
        "status",
        "attempts",
        "failure",
        "takenOverBy",
        "bookingId",
        "paymentId",
      ])
      .where("status", "<>", "done")
      .where((eb) => eb("failure", "is not", null).or("createdAt", "<", tooLongBefore(arg("now")))),
  orderBy: ["refunds.createdAt", "refunds.id"],
  present: (refund) => ({
    ...refund,
    kind: "refund",
    title: refundTitle(refund),
    subject: `Payment ${refund.paymentId}`,
    details: storyOf(refund),
    actions: refundActions(refund),
  }),
});

function refundTitle(refund: Transfer) {
  if (awaitsStaff(refund)) return "A refund is to be paid by hand";
  return hasFailed(refund) ? "A refund has failed" : "A refund has not arrived yet";
}

const payoutTitles = {
  scheduled: "A payout is waiting for verified bank details",
  processing: "A payout has not arrived yet",
  failed: "A payout has failed",
  reversed: "A bank returned a payout",
};

const givenBack =
  "It is owed on top of the booking's own payout: we kept it for a repeat that the bank returned.";

export const stuckPayouts = attentionSource({
  select: (db, arg) =>
    db
      .selectFrom("payouts")
      .select(["id", "amount", "status", "attempts", "failure", "takenOverBy", "held", "bookingId"])
      .select((eb) => ["returnedRepeatId", isUnbanked(eb.ref("ownerId")).as("unbanked")])
      .where("status", "<>", "paid")
      .where((eb) =>
        eb.or([
          eb("held", "=", true),
          eb("takenOverBy", "is not", null),
          eb("status", "in", ["failed", "reversed"]),
          eb("attempts", ">", 1),
          eb("createdAt", "<", tooLongBefore(arg("now"))),
        ]),
      )
      .$narrowType<{ status: keyof typeof payoutTitles }>(),
  orderBy: ["createdAt", "id"],
  present: (payout) => ({
    ...payout,
    kind: "payout",
    title: payoutTitle(payout),
    details: [...(payout.returnedRepeatId ? [givenBack] : []), ...storyOf(payout)],
    actions: payoutActions(payout),
  }),
});

function payoutTitle(payout: Transfer & { status: keyof typeof payoutTitles; held: boolean }) {
  if (payout.held) return "A payout is held";
  return awaitsStaff(payout) ? "A payout is to be paid by hand" : payoutTitles[payout.status];
}

export const unmatchedPayments = attentionSource({
  select: (db) =>
    db
      .selectFrom("payments")
      .select(["id", "amount"])
      .where("bookingId", "is", null)
      .where("refunded", "=", 0),
  orderBy: ["capturedAt", "id"],
  present: (payment) => ({
    ...payment,
    kind: "payment",
    title: "A payment matches no booking",
    subject: `Payment ${payment.id}`,
    details: ["Look it up in Razorpay's dashboard to see who paid it, and what for."],
    actions: offer(payment, "refundPayment"),
  }),
});
