import type { Payment, Refund } from "./books";
import { bankDelaySeconds, bankReferenceFor, daySeconds, find, Rejection } from "./gateway";
import type { Gateway } from "./gateway";

const refundableSeconds = 183 * daySeconds;

export interface RefundBody {
  amount?: number;
  receipt?: string;
}

export function createRefund(gateway: Gateway, paymentId: string, body: RefundBody) {
  const payment = find(gateway.books.payments, paymentId);
  const { amount = payment.amount - payment.amount_refunded, receipt = null } = body;
  const objection = objectionTo(gateway, payment, amount, receipt);
  if (objection) throw new Rejection(objection);

  addRefunded(gateway, payment, amount);
  return gateway.books.save<Refund>({
    entity: "refund",
    id: gateway.newId("rfnd"),
    payment_id: payment.id,
    amount,
    currency: payment.currency,
    status: "pending",
    receipt,
    acquirer_data: payment.method === "card" ? { arn: null } : { rrn: null },
    speed_processed: "normal",
    notes: [],
    created_at: gateway.now(),
  });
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
  if (gateway.now() - payment.created_at > refundableSeconds) {
    return "The bank can't refund a payment that is more than 6 months old";
  }
  if (receipt && gateway.books.refundsOf(payment.id).some((made) => made.receipt === receipt)) {
    return "Duplicate receipt found for this refund request";
  }
  return null;
}

function endRefund(gateway: Gateway, refund: Refund) {
  const { books, webhooks, faults } = gateway;
  const payment = find(books.payments, refund.payment_id);
  if (faults.refunds === "fail") {
    const failed = books.save({ ...refund, status: "failed" });
    webhooks.add("refund.failed", failed, addRefunded(gateway, payment, -refund.amount));
    return;
  }
  const acquirer_data =
    payment.method === "card" ? refund.acquirer_data : { rrn: bankReferenceFor(refund.id) };
  const processed = books.save({ ...refund, status: "processed", acquirer_data });
  webhooks.add("refund.processed", processed, payment);
}

function addRefunded({ books }: Gateway, payment: Payment, amount: number) {
  const amount_refunded = payment.amount_refunded + amount;
  const status = amount_refunded === payment.amount ? "refunded" : "captured";
  return books.save<Payment>({ ...payment, amount_refunded, status });
}
