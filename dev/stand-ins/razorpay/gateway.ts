import { createHash } from "node:crypto";
import type { InjectOptions } from "fastify";
import type { Books } from "./books";
import type { WebhookOutbox } from "./webhook-outbox";

/** What every part of the stand-in works on. */
export interface Gateway {
  books: Books;
  webhooks: WebhookOutbox;
  faults: Faults;
  /** Requests that timed out, and have yet to be carried out. */
  hung: { request: InjectOptions; since: number }[];
  newId(prefix: string): string;
  /** Unix seconds on the movable clock. */
  now(): number;
}

export interface Faults {
  /** Every call answers 503. */
  down: boolean;
  /** `refuse` answers 400 at once. `fail` accepts, and fails whatever falls due while it is set. */
  refunds: Handling;
  payouts: Handling;
  /** The next call of each kind named here takes effect, and its connection is then cut. */
  loseReplies: Set<LosableCall>;
  /** The next call of each kind named here answers 504, and takes effect only when told to land. */
  hangRequests: Set<LosableCall>;
}

export const handlings = ["process", "refuse", "fail"] as const;
type Handling = (typeof handlings)[number];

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
