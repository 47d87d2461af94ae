import { sql } from "kysely";
import type { Expression } from "kysely";
import { attentionSource } from "./attention-source";
import { offer, payoutActions, refundActions } from "./open-actions";
import type { Transfer } from "./open-actions";

/** Longer than any refund or payout should take without failing outright. */
const tooLongBefore = (now: Expression<Date>) => sql<Date>`${now}::timestamptz - interval '5 days'`;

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
      ])
      .where("status", "<>", "done")
      .where((eb) => eb("failure", "is not", null).or("createdAt", "<", tooLongBefore(arg("now")))),
  orderBy: ["refunds.createdAt", "refunds.id"],
  present: (refund) => ({
    ...refund,
    kind: "refund",
    title: refund.failure ? "A refund keeps failing" : "A refund is taking too long",
    details: story(refund),
    actions: refundActions(refund),
  }),
});

const payoutTitles = {
  scheduled: "A payout is waiting for verified bank details",
  processing: "A payout has not arrived yet",
  failed: "A payout keeps failing",
  reversed: "A bank returned a payout",
};

export const stuckPayouts = attentionSource({
  select: (db, arg) =>
    db
      .selectFrom("payouts")
      .select(["id", "amount", "status", "attempts", "failure", "takenOverBy", "held", "bookingId"])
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
    title: payout.held ? "A payout is held" : payoutTitles[payout.status],
    details: story(payout),
    actions: payoutActions(payout),
  }),
});

export const unmatchedPayments = attentionSource({
  select: (db) =>
    db
      .selectFrom("payments")
      .select(["id", "amount", "orderId"])
      .where("bookingId", "is", null)
      .where("refunded", "=", 0),
  orderBy: ["capturedAt", "id"],
  present: (payment) => ({
    ...payment,
    kind: "payment",
    title: "A payment matches no booking",
    details: [`Razorpay captured ${payment.id} for ${payment.orderId ?? "no order"}.`],
    actions: offer(payment.id, "refundPayment"),
  }),
});

function story(transfer: Transfer & { attempts: number; failure: string | null }) {
  const { attempts, failure, status, takenOverBy } = transfer;
  const whileTakenOver = ["pending", "processing"].includes(status)
    ? "Razorpay has sent it after all, so do not pay it by hand."
    : "Its retries are stopped, so that it can be paid by hand.";
  return [
    attempts === 1 && "Tried once.",
    attempts > 1 && `Tried ${attempts} times.`,
    failure !== null && `Last answer: ${failure.replaceAll("_", " ")}`,
    takenOverBy !== null && whileTakenOver,
  ].filter((line) => line !== false);
}
