import { after, dayMs } from "@amrai/core/dates";
import type { Source } from "./attention";
import { offer, payoutActions, refundActions } from "./open-actions";

/** Longer than any refund or payout should take without failing outright. */
const slowDays = 5;

export const stuckRefunds: Source = async (db, window, now) => {
  const rows = await db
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
    .where((eb) =>
      eb("failure", "is not", null).or("createdAt", "<", after(now, -slowDays * dayMs)),
    )
    .$call(window("refunds.createdAt", "refunds.id"))
    .execute();
  return rows.map((refund) => ({
    ...refund,
    kind: "refund",
    title: refund.failure ? "A refund keeps failing" : "A refund is taking too long",
    details: story(refund),
    actions: refundActions(refund),
  }));
};

const payoutTitles = {
  scheduled: "A payout is waiting for verified bank details",
  processing: "A payout has not arrived yet",
  failed: "A payout keeps failing",
  reversed: "A bank returned a payout",
};

export const stuckPayouts: Source = async (db, window, now) => {
  const rows = await db
    .selectFrom("payouts")
    .select(["id", "amount", "status", "attempts", "failure", "takenOverBy", "held", "bookingId"])
    .where("status", "<>", "paid")
    .where((eb) =>
      eb.or([
        eb("held", "=", true),
        eb("status", "in", ["failed", "reversed"]),
        eb("attempts", ">", 1),
        eb("createdAt", "<", after(now, -slowDays * dayMs)),
      ]),
    )
    .$narrowType<{ status: keyof typeof payoutTitles }>()
    .$call(window("createdAt", "id"))
    .execute();
  return rows.map((payout) => ({
    ...payout,
    kind: "payout",
    title: payout.held ? "A payout is held" : payoutTitles[payout.status],
    details: story(payout),
    actions: payoutActions(payout),
  }));
};

export const unmatchedPayments: Source = async (db, window) => {
  const rows = await db
    .selectFrom("payments")
    .select(["id", "amount", "orderId"])
    .where("bookingId", "is", null)
    .where("refunded", "=", 0)
    .$call(window("capturedAt", "id"))
    .execute();
  return rows.map((payment) => ({
    ...payment,
    kind: "payment",
    title: "A payment matches no booking",
    details: [`Razorpay captured ${payment.id} for ${payment.orderId ?? "no order"}.`],
    actions: offer(payment.id, "refundPayment"),
  }));
};

function story(transfer: { attempts: number; failure: string | null; takenOverBy: string | null }) {
  return [
    transfer.attempts === 1 && "Tried once.",
    transfer.attempts > 1 && `Tried ${transfer.attempts} times.`,
    transfer.failure !== null && `Last answer: ${transfer.failure.replaceAll("_", " ")}`,
    transfer.takenOverBy !== null && "Its retries are stopped, so that it can be paid by hand.",
  ].filter((line) => line !== false);
}
