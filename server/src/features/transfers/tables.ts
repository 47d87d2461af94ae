import type { Paise } from "@amrai/core/money";
import type { Generated } from "kysely";
import type { RefusalReason } from "../../ports/gateway";
import type { PayoutFailure } from "../../ports/payouts";

export type TransferName = "refund" | "payout";

export type AttemptStatus =
  /** Its request is stored, and Razorpay has yet to answer it. */
  | "asked"
  /** Razorpay refused the request, or we stopped repeating it. */
  | "refused"
  | "under_way"
  | "paid"
  | "failed"
  /** The money came back to us. */
  | "returned";

/** Why an attempt has failed, or what it waits for. */
export type Trouble = RefusalReason | PayoutFailure | "balance" | "approval";

/** The columns of `refunds` and of `payouts` that the driver works on. */
export interface TransferColumns {
  id: Generated<string>;
  /** Derived from what is owed, so that it is the same after a restore. Receipts begin with it. */
  key: string;
  /** What is to be sent, or was. */
  amount: Paise;
  /** How often it has been tried. */
  attempts: Generated<number>;
  /** The usual way has failed, so a refund now goes as an instant one, and a payout by NEFT. */
  fallback: Generated<boolean>;
  bankReference: string | null;
  /** Razorpay's words for what last went wrong. */
  failure: string | null;
  /** The member of staff who stopped the retries, to pay it by hand. */
  takenOverBy: string | null;
  /** What they were first asked to pay, which they may have paid before it changed. */
  takenOverAmount: Paise | null;
  /** When to next send it, or ask about it. Null on a failed one that waits for staff. */
  checkAt: Date | null;
  createdAt: Date;
  paidAt: Date | null;
}

export type Book = TransferName | "journal";

declare module "../../platform/database" {
  interface Tables {
    /** One row for each time that money was sent, or asked to be, for a refund or a payout. */
    transferAttempts: {
      id: Generated<number>;
      transferId: string;
      bookingId: string | null;
      way: "gateway" | "hand" | "dispute";
      amount: Paise;
      status: AttemptStatus;
      /** When it took this status. */
      since: Date;
      /** The transfer has this attempt's status. Any other attempt that is paid is a repeat. */
      isCurrent: Generated<boolean>;
      receipt: string | null;
      idempotencyKey: string | null;
      /** Where an unanswered payout goes, since a repeat of its key must name the same account. */
      sealedBank: Buffer | null;
      /** When it last sent a request that was not refused, and so may have been taken. */
      unansweredAt: Date | null;
      gatewayId: string | null;
      bankReference: string | null;
      trouble: Trouble | null;
      /** How much of a repeat its payee has paid back into our bank. */
      sentBack: Generated<Paise>;
    };
    /** A start of the server, until what one book recorded before it has been taken in. */
    catchUps: { id: Generated<number>; book: Book; startedAt: Date };
  }
}
