import { createHash } from "node:crypto";
import type { InjectOptions } from "fastify";
import type { Books } from "./books";
import type { Stamps, WebhookOutbox } from "./webhook-outbox";

/** What every part of the stand-in works on. */
export interface Gateway extends Stamps {
  books: Books;
  webhooks: WebhookOutbox;
  faults: Faults;
  /** Requests that timed out, and have yet to be carried out. */
  hung: { request: InjectOptions; since: number }[];
  /** How often each call has come, by names such as `GET /v1/payments/:id`. */
  calls: Map<string, number>;
}

export interface Faults {
  /** Every call answers 503. */
  down: boolean;
  /** A wrong key fails every call with a 400. An address that isn't allowed fails RazorpayX's. */
  setup: (typeof setups)[number];
  /** More calls than this in one second of real time answer 429. */
  callsPerSecond: number;
  /** A call such as `GET /v1/payments/:id` is not begun until what this gives for it has resolved. */
  delay?: (call: string) => Promise<unknown> | undefined;
  /**
   * `refuse` answers 400 at once. `fail` accepts, and fails whatever falls due while it is set.
   * `process_at_once` answers `processed`, as Razorpay often does before the bank has.
   */
  refunds: (typeof refundHandlings)[number];
  /** Likewise. `queue` is a low balance. It and `await_approval` keep payouts for as long as set. */
  payouts: (typeof payoutHandlings)[number];
  /** The next call of each kind named here takes effect, and its connection is then cut. */
  loseReplies: Set<LosableCall>;
  /** The next call of each kind named here answers 504, and takes effect only when told to land. */
  hangRequests: Set<LosableCall>;
}

const handlings = ["process", "refuse", "fail"] as const;
export const refundHandlings = [...handlings, "process_at_once"] as const;
export const payoutHandlings = [...handlings, "refuse_imps", "queue", "await_approval"] as const;
export const setups = ["right", "wrong_key", "wrong_address"] as const;

export type LosableCall = "order" | "capture" | "refund" | "payout";

export const credentials = {
  keyId: "rzp_test_StandIn0000000",
  keySecret: "stand-in-razorpay-key-secret",
  accountNumber: "2323230000000001",
};

/** How long a refund or payout stays pending. */
export const bankDelaySeconds = 120;
export const daySeconds = 86_400;

/** Answered in Razorpay's error shape. */
export class Rejection extends Error {
  constructor(
    description: string,
    readonly statusCode = 400,
  ) {
    super(description);
  }
}

export function find<Row>(book: Map<string, Row>, id: string) {
  const row = book.get(id);
  if (!row) throw new Rejection("The id provided does not exist");
  return row;
}

/** The same seed gives the same ids in the same order. */
export function idsFrom(seed: number | string) {
  const counts = new Map<string, number>();
  return (prefix: string) => {
    const count = (counts.get(prefix) ?? 0) + 1;
    counts.set(prefix, count);
    return `${prefix}_${digest(`${seed}/${prefix}/${count}`).slice(0, 14)}`;
  };
}

/** Twelve digits, like an RRN or a UTR. */
export function bankReferenceFor(id: string) {
  return BigInt(`0x${digest(id)}`)
    .toString()
    .slice(0, 12);
}

export function digest(text: string) {
  return createHash("sha256").update(text).digest("hex");
}
