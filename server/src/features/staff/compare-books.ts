import type { Paise } from "@amrai/core/money";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { Period } from "../../ports/payments";
import { settlePayment } from "../bookings/settle-payment";
import { noteRefund } from "../payments/refund-outcomes";
import { unlessRefused } from "../payments/gateway-failures";

export const differenceTitles = {
  payment_missed: "A payment was found only by reconciliation",
  payment_unknown: "Razorpay does not show a payment in our ledger",
  payment_amount: "A payment's amount differs at Razorpay",
  refund_foreign: "Razorpay made a refund that we did not ask for",
  refund_unknown: "Razorpay does not show a refund in our ledger",
  refund_amount: "A refund's amount differs at Razorpay",
};

export interface Difference {
  kind: keyof typeof differenceTitles;
  gatewayId: string;
  paymentId: string;
  amount: Paise;
}

export async function* compareBooks(deps: Deps, period: Period): AsyncGenerator<Difference> {
  yield* comparePayments(deps, period);
  yield* compareRefunds(deps, period);
}

async function* comparePayments(deps: Deps, period: Period): AsyncGenerator<Difference> {
  const { db, payments } = deps;
  const entries = await entriesSince(db, "capture", period)
    .select("sourceId as id")
    .$narrowType<{ id: string }>()
    .execute();
  const unseen = new Map(entries.map((entry) => [entry.id, entry]));

  for await (const theirs of payments.paymentsBetween(period)) {
    if (theirs.status !== "captured") continue;
    const ours = unseen.get(theirs.id);
    const about = { gatewayId: theirs.id, paymentId: theirs.id, amount: theirs.amount };
    unseen.delete(theirs.id);
    if (!ours) await settlePayment(deps, theirs);
    if (ours?.amount !== theirs.amount)
      yield { ...about, kind: ours ? "payment_amount" : "payment_missed" };
  }
  for (const { id, amount, postedAt } of unseen.values()) {
    if (postedAt >= period.to) continue;
    const theirs = await payments.fetchPayment(id).catch(unlessRefused);
    if (theirs?.status !== "captured")
      yield { kind: "payment_unknown", gatewayId: id, paymentId: id, amount };
  }
}

async function* compareRefunds(deps: Deps, period: Period): AsyncGenerator<Difference> {
  const { db, payments } = deps;
  const processed = new Set<string>();

  for await (const theirs of payments.refundsBetween(period)) {
    if (theirs.status === "failed") continue;
    if (theirs.status === "processed") processed.add(theirs.id);
    const ours = await db
      .selectFrom("refunds")
      .select(["amount", "status"])
      .where("attemptKey", "=", theirs.receipt)
      .executeTakeFirst();
    if (ours && ours.status !== "done") await noteRefund(deps, theirs);
    if (ours?.amount === theirs.amount) continue;
    const kind = ours ? "refund_amount" : "refund_foreign";
    yield { kind, gatewayId: theirs.id, paymentId: theirs.paymentId, amount: theirs.amount };
  }

  const paid = await entriesSince(db, "refund_paid", period)
    .innerJoin("refunds", (join) =>
      join.on((eb) => eb("sourceId", "=", eb.cast<string>("refunds.id", "text"))),
    )
    .select(["gatewayId", "paymentId"])
    .where("postedAt", "<", period.to)
    .$narrowType<{ gatewayId: string }>()
    .execute();
  for (const { gatewayId, paymentId, amount } of paid) {
    if (processed.has(gatewayId)) continue;
    const theirs = await payments.paymentRefunds(paymentId).catch(unlessRefused);
    if (theirs?.some(({ id, status }) => id === gatewayId && status === "processed")) continue;
    yield { kind: "refund_unknown", gatewayId, paymentId, amount };
  }
}

function entriesSince(db: Db, kind: "capture" | "refund_paid", { from }: Period) {
  return db
    .selectFrom("ledgerEntries")
    .select(["ledgerEntries.amount", "postedAt"])
    .where("kind", "=", kind)
    .where("postedAt", ">=", from);
}
