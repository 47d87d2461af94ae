import type { TimeSpan, WebhookHeaders } from "./gateway";

/**
 * Sends owners their money. Amounts are paise. Every call that leaves the process throws
 * `GatewayRefusal` or `GatewayUnavailable`.
 */
export interface PayoutGateway {
  /** The same key with the same request makes one payout for seven days; after that, search. */
  createPayout(request: PayoutRequest): Promise<GatewayPayout>;
  fetchPayout(payoutId: string): Promise<GatewayPayout>;
  /** Every payout made with this reference, newest first. */
  findPayouts(reference: string): Promise<GatewayPayout[]>;
  /** Those begun in the span. Fetches page after page as the caller reads on. */
  payoutsBetween(span: TimeSpan, only?: "reversed"): AsyncIterable<GatewayPayout>;
  /** Null unless the gateway signed these exact bytes. */
  readWebhook(rawBody: Buffer, headers: WebhookHeaders): PayoutEvent | null;
}

export interface PayoutRequest {
  /** At least 100. */
  amount: number;
  /** Ours, at most 40 characters. */
  reference: string;
  /** At most 36 letters, digits and hyphens. */
  idempotencyKey: string;
  account: { holder: string; number: string; ifsc: string };
}

export interface GatewayPayout {
  id: string;
  reference: string | null;
  amount: number;
  /** A `paid` payout can still be `reversed` for three working days. */
  status: "processing" | "paid" | "failed" | "reversed";
  /** The UTR that the owner sees on their statement. */
  bankReference: string | null;
  /** The gateway's code for a failure or reversal, such as `bank_account_closed`. */
  failureReason: string | null;
}

/** Repeats of an event share its `id`. What it holds may be out of date by the time it arrives. */
export type PayoutEvent =
  { id: string; kind: "payout"; payout: GatewayPayout } | { id: string; kind: "other" };
