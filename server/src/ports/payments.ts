import type { TimeSpan, WebhookHeaders } from "./gateway";

/**
 * Takes and returns guests' money. Amounts are paise. Every call that leaves the process throws
 * `GatewayRefusal` or `GatewayUnavailable`.
 */
export interface PaymentGateway {
  /** Public: the app opens the payment sheet with it. */
  readonly keyId: string;
  /** `receipt` is our own reference, at most 40 characters. */
  createOrder(order: { amount: number; receipt: string }): Promise<{ id: string }>;
  orderPayments(orderId: string): Promise<GatewayPayment[]>;
  fetchPayment(paymentId: string): Promise<GatewayPayment>;
  /** Also succeeds when the gateway or another process captured it first. */
  capturePayment(paymentId: string, amount: number): Promise<GatewayPayment>;
  verifyCheckoutSignature(proof: CheckoutProof): boolean;
  /** The same key with the same request makes one refund, however often it is sent. */
  createRefund(request: RefundRequest): Promise<GatewayRefund>;
  fetchRefund(refundId: string): Promise<GatewayRefund>;
  paymentRefunds(paymentId: string): Promise<GatewayRefund[]>;
  /** Fetches page after page as the caller reads on. */
  paymentsBetween(span: TimeSpan): AsyncIterable<GatewayPayment>;
  refundsBetween(span: TimeSpan): AsyncIterable<GatewayRefund>;
  /** Null unless the gateway signed these exact bytes. */
  readWebhook(rawBody: Buffer, headers: WebhookHeaders): PaymentEvent | null;
}

export interface GatewayPayment {
  id: string;
  /** Null for money that reached the account some other way, such as a payment link. */
  orderId: string | null;
  amount: number;
  currency: string;
  /** A refunded payment is still `captured`. A `failed` one can turn `authorized` for three days. */
  status: "under_way" | "authorized" | "captured" | "failed";
  amountRefunded: number;
  /** `upi`, `card`, `netbanking` and so on. */
  method: string;
  createdAt: Date;
}

export interface GatewayRefund {
  id: string;
  paymentId: string;
  amount: number;
  status: "pending" | "processed" | "failed";
  /** Ours. Null for a refund made in the gateway's dashboard. */
  receipt: string | null;
  /** What the guest quotes to their bank. It often arrives some time after `processed`. */
  bankReference: string | null;
  createdAt: Date;
}

export interface CheckoutProof {
  orderId: string;
  paymentId: string;
  signature: string;
}

export interface RefundRequest {
  paymentId: string;
  /** At least 100. */
  amount: number;
  /** Ours, at most 40 characters. */
  receipt: string;
  /** At least 10 letters, digits and hyphens. */
  idempotencyKey: string;
}

/** Repeats of an event share its `id`. What it holds may be out of date by the time it arrives. */
export type PaymentEvent =
  | { id: string; kind: "payment"; payment: GatewayPayment }
  | { id: string; kind: "refund"; refund: GatewayRefund }
  | { id: string; kind: "other" };
