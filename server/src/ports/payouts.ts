import type { Gateway, TimeSpan, WebhookHeaders } from "./gateway";

/**
 * Sends owners their money. Amounts are paise. Every call that leaves the process throws
 * `GatewayRefusal` or `GatewayUnavailable`.
 */
export interface PayoutGateway extends Gateway {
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
  /** Sends it by NEFT, for an account where a payout has failed with `no_imps`. */
  avoidImps?: boolean;
}

export interface GatewayPayout {
  id: string;
  reference: string | null;
  amount: number;
  /** What the gateway charges on top, `tax` included. */
  fee: number;
  tax: number;
  /** With this payout the gateway pays itself the fees of earlier ones. */
  collectsFees: boolean;
  /** A `paid` payout can still be `reversed` for three working days. */
  status: "processing" | "paid" | "failed" | "reversed";
  /** A `processing` payout can wait three months for someone to add money or to approve it. */
  waitingFor: "balance" | "approval" | null;
  /** The UTR that the owner sees on their statement. */
  bankReference: string | null;
  /** Null unless it is `failed` or `reversed`. */
  failure: PayoutFailure | null;
  /** The gateway's code for a failure or reversal, such as `bank_account_closed`. */
  failureReason: string | null;
  createdAt: Date;
}

export type PayoutFailure =
  /** Only the payee can mend it. */
  | "bank_details"
  /** The account takes NEFT, and not IMPS. */
  | "no_imps"
  /** A person rejected or cancelled it in the gateway's dashboard. */
  | "stopped"
  /** Our balance or our limits. */
  | "our_account"
  | "outage";

/** Repeats of an event share its `id`. What it holds may be out of date by the time it arrives. */
export type PayoutEvent =
  | { id: string; kind: "payout"; payout: GatewayPayout }
  | { id: string; kind: "other" };
