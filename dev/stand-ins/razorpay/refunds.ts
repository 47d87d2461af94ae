import type { Payment, Refund } from "./books";
import type { Claim } from "./disputes";
import { bankDelaySeconds, bankReferenceFor, daySeconds, find, Rejection } from "./gateway";
import type { Gateway } from "./gateway";
import { addLine, feeOf } from "./settlements";

const refundableSeconds = 183 * daySeconds;
const instantFee = feeOf(12_00);

export interface RefundBody {
  amount?: number;
  receipt?: string;
  speed?: "normal" | "optimum";
}

export function createRefund(gateway: Gateway, paymentId: string, body: RefundBody) {
  const payment = find(gateway.books.payments, paymentId);
  const { amount = payment.amount - payment.amount_refunded, receipt = null } = body;
  const objection = objectionTo(gateway, payment, amount, receipt);
  if (objection) throw new Rejection(objection);
  // Only some banks take an instant refund. Here, those of UPI payments do.
  const isInstant = body.speed === "optimum" && payment.method === "upi";
  if (!isInstant && gateway.now() - payment.created_at > refundableSeconds) {
    throw new Rejection("The bank can't refund a payment that is more than 6 months old");
  }

  addRefunded(gateway, payment, amount);
  const refund = gateway.books.save<Refund>({
    entity: "refund",
    id: gateway.newId("rfnd"),
    payment_id: payment.id,
    amount,
    currency: payment.currency,
    status: "pending",
    receipt,
    acquirer_data: payment.method === "card" ? { arn: null } : { rrn: null },
    speed_processed: isInstant ? "instant" : "normal",
    notes: [],
    created_at: gateway.now(),
  });
  const line = { id: refund.id, type: "refund", payment_id: payment.id } as const;
  addLine(gateway, line, -amount, isInstant ? instantFee : undefined);
  return gateway.faults.refunds === "process_at_once" ? endRefund(gateway, refund) : refund;
}

/** Someone refunds a payment in Razorpay's dashboard, so the refund has no receipt of ours. */
export function refundInDashboard(gateway: Gateway, paymentId: string, claim: Claim) {
  const { amount, webhook = true } = claim;
  const { waiting } = gateway.webhooks;
  const eventsBefore = waiting.length;
  const made = createRefund(gateway, paymentId, { amount });
  const refund = made.status === "pending" ? endRefund(gateway, made) : made;
  if (!webhook) waiting.splice(eventsBefore);
  return refund;
}

/** The payer's bank sends a refund back, which it can do after Razorpay has called it processed. */
export function failRefund(gateway: Gateway, refundId: string) {
  const { books, webhooks } = gateway;
  const refund = find(books.refunds, refundId);
  if (refund.status === "failed") throw new Rejection("This refund has already failed");

  const { payment_id, amount } = refund;
  const failed = books.save<Refund>({ ...refund, status: "failed" });
  const line = { id: gateway.newId("adj"), type: "adjustment", payment_id } as const;
  addLine(gateway, line, books.lines.get(refundId)?.debit ?? amount);
  const payment = addRefunded(gateway, find(books.payments, payment_id), -amount);
  webhooks.add("refund.failed", failed, payment);
  return failed;
}

/** Ends the refunds that are due. A card's reference follows a day later, with no event. */
export function settleRefunds(gateway: Gateway) {
  const now = gateway.now();
  for (const refund of gateway.books.refunds.values()) {
    const age = now - refund.created_at;
    if (refund.status === "pending" && age >= bankDelaySeconds) {
      endRefund(gateway, refund);
    } else if (refund.status === "processed" && refund.acquirer_data.arn === null) {
      const arn = bankReferenceFor(refund.id);
      if (age >= daySeconds) gateway.books.save({ ...refund, acquirer_data: { arn } });
    }
  }
}

function objectionTo(gateway: Gateway, payment: Payment, amount: number, receipt: string | null) {
  if (gateway.faults.refunds === "refuse")
    return "The account's balance is too low for this refund";
  if (payment.status === "refunded") return "The payment has been fully refunded already";
  if (!payment.captured) return "Only a captured payment can be refunded";
  if (amount > payment.amount - payment.amount_refunded) {
    return "The refund is greater than what is left of the payment";
  }
  if (receipt && gateway.books.refundsOf(payment.id).some((made) => made.receipt === receipt)) {
    return "Duplicate receipt found for this refund request";
  }
  return null;
}

function endRefund(gateway: Gateway, refund: Refund) {
  const { books, webhooks, faults } = gateway;
  if (faults.refunds === "fail") return failRefund(gateway, refund.id);

  const payment = find(books.payments, refund.payment_id);
  const acquirer_data =
    payment.method === "card" ? refund.acquirer_data : { rrn: bankReferenceFor(refund.id) };
  const processed = books.save<Refund>({ ...refund, status: "processed", acquirer_data });
  webhooks.add("refund.processed", processed, payment);
  return processed;
}

function addRefunded({ books }: Gateway, payment: Payment, amount: number) {
  const amount_refunded = payment.amount_refunded + amount;
  const status = amount_refunded === payment.amount ? "refunded" : "captured";
  return books.save<Payment>({ ...payment, amount_refunded, status });
}
