import type { Dispute } from "./books";
import { daySeconds, find, Rejection, type Gateway } from "./gateway";
import { addLine } from "./settlements";

export const disputeOutcomes = [
  "under_review",
  "action_required",
  "won",
  "lost",
  "closed",
] as const;

export interface Claim {
  /** By default, the whole payment. */
  amount?: number;
  /** False sends no webhook for it, ever. */
  webhook?: boolean;
}

export interface Verdict {
  outcome: (typeof disputeOutcomes)[number];
  webhook?: boolean;
}

const daysToRespond = 7;

/** The payer asks their bank for the money back. */
export function openDispute(gateway: Gateway, paymentId: string, claim: Claim) {
  const payment = find(gateway.books.payments, paymentId);
  const { amount = payment.amount, webhook = true } = claim;
  if (!payment.captured) throw new Rejection("Only a captured payment can be disputed");
  if (amount > payment.amount) throw new Rejection("A dispute can't be for more than its payment");

  const dispute = gateway.books.save<Dispute>({
    entity: "dispute",
    id: gateway.newId("disp"),
    payment_id: paymentId,
    amount,
    currency: payment.currency,
    amount_deducted: 0,
    reason_code: "goods_or_services_not_provided",
    respond_by: gateway.now() + daysToRespond * daySeconds,
    status: "open",
    phase: "chargeback",
    created_at: gateway.now(),
  });
  if (webhook) gateway.webhooks.add("payment.dispute.created", payment, dispute);
  return dispute;
}

/** The bank's next word on a dispute. The payer can challenge one that we have won. */
export function decideDispute(gateway: Gateway, disputeId: string, verdict: Verdict) {
  const { books, webhooks } = gateway;
  const { outcome, webhook = true } = verdict;
  const before = find(books.disputes, disputeId);
  if (before.status === "lost" || before.status === "closed") {
    throw new Rejection(`This dispute is already ${before.status}`);
  }

  const { payment_id } = before;
  const amount_deducted = outcome === "lost" ? before.amount : 0;
  const status = outcome === "action_required" ? "open" : outcome;
  const dispute = books.save<Dispute>({ ...before, status, amount_deducted });
  if (amount_deducted > 0) {
    const id = gateway.newId("adj");
    addLine(gateway, { id, type: "adjustment", payment_id, dispute_id: disputeId }, -before.amount);
  }
  const payment = find(books.payments, payment_id);
  if (webhook) webhooks.add(`payment.dispute.${outcome}`, payment, dispute);
  return dispute;
}
