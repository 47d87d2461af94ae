import { appendFileSync, existsSync, readFileSync } from "node:fs";

interface Entry {
  id: string;
  amount: number;
  currency: string;
  created_at: number;
}

export interface Order extends Entry {
  entity: "order";
  receipt: string | null;
  status: "created" | "attempted" | "paid";
  amount_paid: number;
  attempts: number;
  notes: [];
}

export interface Payment extends Entry {
  entity: "payment";
  order_id: string;
  status: "created" | "authorized" | "captured" | "refunded" | "failed";
  captured: boolean;
  method: "upi" | "card" | "netbanking";
  amount_refunded: number;
  fee: number | null;
  tax: number | null;
  email: string;
  contact: string;
  error_code: string | null;
  error_reason: string | null;
  notes: [];
}

export interface Refund extends Entry {
  entity: "refund";
  payment_id: string;
  status: "pending" | "processed" | "failed";
  receipt: string | null;
  acquirer_data: { arn?: string | null; rrn?: string | null };
  speed_processed: "normal" | "instant";
  notes: [];
}

export interface Payout extends Entry {
  entity: "payout";
  fund_account: { bank_account: { ifsc: string; last4: string } };
  fees: number;
  tax: number;
  purpose: "payout" | "rzp_fees";
  status:
    | "pending"
    | "queued"
    | "processing"
    | "processed"
    | "failed"
    | "reversed"
    | "rejected"
    | "cancelled";
  mode: string;
  reference_id: string | null;
  utr: string | null;
  status_details: { reason: string } | null;
}

export interface Dispute extends Entry {
  entity: "dispute";
  payment_id: string;
  amount_deducted: number;
  reason_code: string;
  respond_by: number;
  status: "open" | "under_review" | "won" | "lost" | "closed";
  phase: "chargeback";
}

/** A movement of the account's balance, as the settlement report gives it. */
export interface Line extends Entry {
  entity: "line";
  entity_id: string;
  type: "payment" | "refund" | "adjustment";
  credit: number;
  debit: number;
  fee: number;
  tax: number;
  payment_id: string | null;
  dispute_id: string | null;
  settlement_id: string | null;
  settlement_utr: string | null;
  settled_at: number | null;
}

/** What an idempotency key was first used for. */
interface UsedKey {
  entity: "key";
  id: string;
  bodyHash: string;
  resultId: string;
  created_at: number;
}

type Row = Order | Payment | Refund | Payout | Dispute | Line | UsedKey;

/** The gateway's own records, in Razorpay's shapes. A journal file lets them outlive a restart. */
export class Books {
  readonly orders = new Map<string, Order>();
  readonly payments = new Map<string, Payment>();
  readonly refunds = new Map<string, Refund>();
  readonly payouts = new Map<string, Payout>();
  readonly disputes = new Map<string, Dispute>();
  readonly lines = new Map<string, Line>();
  readonly keys = new Map<string, UsedKey>();

  constructor(private readonly journal?: string) {
    if (!journal || !existsSync(journal)) return;
    const wholeLines = readFileSync(journal, "utf8").split("\n").slice(0, -1);
    for (const line of wholeLines) this.#file(JSON.parse(line) as Row);
  }

  save<Saved extends Row>(row: Saved): Saved {
    this.#file(row);
    if (this.journal) appendFileSync(this.journal, `${JSON.stringify(row)}\n`);
    return row;
  }

  paymentsOf(orderId: string) {
    return [...this.payments.values()].filter((payment) => payment.order_id === orderId);
  }

  refundsOf(paymentId: string) {
    return [...this.refunds.values()].filter((refund) => refund.payment_id === paymentId);
  }

  #file(row: Row) {
    const book: Map<string, Row> = this[`${row.entity}s`];
    book.set(row.id, row);
  }
}
