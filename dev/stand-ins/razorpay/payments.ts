import type { Order, Payment } from "./books";
import { daySeconds, find, Rejection, type Gateway } from "./gateway";
import { addLine, feeOf } from "./settlements";

export const paymentOutcomes = ["captured", "authorized", "failed", "under_way"] as const;

export interface Attempt {
  outcome?: (typeof paymentOutcomes)[number];
  method?: Payment["method"];
  /** False sends no webhook for it, ever. */
  webhook?: boolean;
}

const feePercent = 2;

export function createOrder(gateway: Gateway, body: { amount: number; receipt?: string }) {
  return gateway.books.save<Order>({
    entity: "order",
    id: gateway.newId("order"),
    amount: body.amount,
    amount_paid: 0,
    currency: "INR",
    receipt: body.receipt ?? null,
    status: "created",
    attempts: 0,
    notes: [],
    created_at: gateway.now(),
  });
}

export function beginPayment(gateway: Gateway, orderId: string, { method = "upi" }: Attempt) {
  const { books } = gateway;
  const order = find(books.orders, orderId);
  const status = order.status === "paid" ? "paid" : "attempted";
  books.save({ ...order, status, attempts: order.attempts + 1 });
  return books.save<Payment>({
    entity: "payment",
    id: gateway.newId("pay"),
    order_id: order.id,
    amount: order.amount,
    currency: order.currency,
    status: "created",
    captured: false,
    method,
    amount_refunded: 0,
    fee: null,
    tax: null,
    email: "payer@example.com",
    contact: "+919000090000",
    error_code: null,
    error_reason: null,
    notes: [],
    created_at: gateway.now(),
  });
}

/** The bank's answer to a payment, which may come long after it was begun or marked as failed. */
export function decidePayment(gateway: Gateway, paymentId: string, attempt: Attempt): Payment {
  const { books, webhooks } = gateway;
  const { outcome = "captured", webhook = true } = attempt;
  const before = find(books.payments, paymentId);
  if (before.captured) throw new Rejection("This payment has already been captured");
  if (outcome === "under_way") return before;

  const charged = feeOf((before.amount * feePercent) / 100);
  function become(status: "authorized" | "captured" | "failed") {
    const payment = books.save({
      ...before,
      status,
      captured: status === "captured",
      ...(status === "captured" && charged),
      error_code: status === "failed" ? "BAD_REQUEST_ERROR" : null,
      error_reason: status === "failed" ? "payment_failed" : null,
    });
    // Razorpay's sample events for a card say `captured: true`, whatever the payment's status.
    const captured = payment.captured || payment.method === "card";
    if (webhook) webhooks.add(`payment.${status}`, { ...payment, captured });
    return payment;
  }
  if (outcome !== "captured") return become(outcome);

  if (before.status !== "authorized") become("authorized");
  const payment = become("captured");
  addLine(gateway, { id: payment.id, type: "payment" }, payment.amount, charged);
  const order = find(books.orders, payment.order_id);
  const paid = books.save({ ...order, status: "paid", amount_paid: payment.amount });
  if (webhook) webhooks.add("order.paid", payment, paid);
  return payment;
}

export function capturePayment(gateway: Gateway, paymentId: string, amount: number) {
  const payment = find(gateway.books.payments, paymentId);
  if (payment.status !== "authorized") {
    throw new Rejection("Only an authorized payment that isn't yet captured can be captured");
  }
  if (amount !== payment.amount) throw new Rejection("The amount differs from the one authorized");
  return decidePayment(gateway, paymentId, { outcome: "captured" });
}

/** Money that nobody captures goes back to the payer after three days. */
export function returnUncaptured(gateway: Gateway) {
  const cutoff = gateway.now() - 3 * daySeconds;
  for (const payment of gateway.books.payments.values()) {
    if (payment.status === "authorized" && payment.created_at <= cutoff) {
      gateway.books.save({ ...payment, status: "refunded", amount_refunded: payment.amount });
    }
  }
}
