import type { IsoDate } from "@amrai/core/dates";
import type { Gateway, TimeSpan, WebhookHeaders } from "./gateway";

/**
 * Takes and returns guests' money. Amounts are paise. Every call that leaves the process throws
 * `GatewayRefusal` or `GatewayUnavailable`.
 */
export interface PaymentGateway extends Gateway {
  /** Public: the app opens the payment sheet with it. */
  readonly keyId: string;
  /** False unless the gateway would take an order now. It never throws. */
  isUp(): Promise<boolean>;
  /** `receipt` is our own reference, at most 40 characters. */
  createOrder(order: { amount: number; receipt: string }): Promise<{ id: string }>;
  fetchOrder(orderId: string): Promise<GatewayOrder>;
  fetchPayment(paymentId: string): Promise<GatewayPayment>;
  /** Also succeeds when the gateway or another process captured it first. */
  capturePayment(paymentId: string, amount: number): Promise<GatewayPayment>;
  verifyCheckoutSignature(proof: CheckoutProof): boolean;
  /** The same key with the same request makes one refund, however often it is sent. */
  createRefund(request: RefundRequest): Promise<GatewayRefund>;
  fetchRefund(refundId: string): Promise<GatewayRefund>;
  paymentRefunds(paymentId: string): Promise<GatewayRefund[]>;
  /** Those begun in the span, newest first. Fetches page after page as the caller reads on. */
  paymentsBetween(span: TimeSpan): AsyncIterable<GatewayPayment>;
  refundsBetween(span: TimeSpan): AsyncIterable<GatewayRefund>;
  fetchDispute(disputeId: string): Promise<GatewayDispute>;
  /** Every dispute of the account, since the gateway documents no filter. */
  disputes(): AsyncIterable<GatewayDispute>;
  /** What made up the settlements that reached our bank on a day. */
  settledOn(day: IsoDate): AsyncIterable<SettledLine>;
  /** Null unless the gateway signed these exact bytes. */
  readWebhook(rawBody: Buffer, headers: WebhookHeaders): PaymentEvent | null;
}

interface GatewayOrder {
  receipt: string | null;
  /** Oldest first. */
  payments: GatewayPayment[];
  /** The payer has begun a payment that their bank has yet to answer. It need not be listed. */
  isUnderWay: boolean;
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
  /** What the gateway keeps of a captured payment, `tax` included. A refund returns neither. */
  fee: number;
  tax: number;
  /** `upi`, `card`, `netbanking` and so on. */
  method: string;
  createdAt: Date;
}

export interface GatewayRefund {
  id: string;
  paymentId: string;
  amount: number;
  /** `processed` usually comes before the bank has confirmed it, so `failed` can still follow. */
  status: "pending" | "processed" | "failed";
  /** Ours. Null for a refund made in the gateway's dashboard. */
  receipt: string | null;
  /** What the guest quotes to their bank. It often arrives some time after `processed`. */
  bankReference: string | null;
  createdAt: Date;
}

/** A payer's claim, through their bank, for all or part of a payment. */
export interface GatewayDispute {
  id: string;
  paymentId: string;
  amount: number;
  /** What the gateway has taken from our balance: nothing, unless the dispute is lost. */
  amountDeducted: number;
  reasonCode: string | null;
  respondBy: Date;
  /** A `closed` one ended with no deduction. The payer can challenge a `won` one. */
  status: "open" | "under_review" | "won" | "lost" | "closed";
  /** `fraud`, `retrieval`, `chargeback`, `pre_arbitration` or `arbitration`. */
  phase: string;
  createdAt: Date;
}

/** One movement of our balance. A settlement pays our bank its lines' credits less their debits. */
export interface SettledLine {
  /** Of the payment, refund or adjustment. */
  id: string;
  /** `payment`, `refund`, `adjustment` or `transfer`. */
  kind: string;
  /** The fee is already in a debit, and already out of a credit. It includes `tax`. */
  debit: number;
  credit: number;
  fee: number;
  tax: number;
  paymentId: string | null;
  disputeId: string | null;
  settlementId: string;
  /** The settlement's UTR on our bank statement. An adjustment's line may lack it. */
  bankReference: string | null;
  settledAt: Date;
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
  /** An instant refund costs a fee, and may pass where a normal one is refused as `too_old`. */
  instant?: boolean;
}

/** Repeats of an event share its `id`. What it holds may be out of date by the time it arrives. */
export type PaymentEvent =
  | { id: string; kind: "payment"; payment: GatewayPayment }
  | { id: string; kind: "refund"; refund: GatewayRefund }
  | { id: string; kind: "dispute"; dispute: GatewayDispute }
  | { id: string; kind: "other" };
