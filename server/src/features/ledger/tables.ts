import type { Account, EntryKind } from "@amrai/core/ledger";
import type { Paise } from "@amrai/core/money";
import type { Generated } from "kysely";

export type DifferenceKind =
  | `payment_${"missed" | "unknown" | "amount"}`
  | `${"refund" | "payout"}_${"foreign" | "unknown" | "amount" | "overtaken" | "repeated"}`
  | `${"takeover" | "bank_entry"}_lost`
  | "adjustment"
  | "repeat_reversed"
  | "reversal_missed";

declare module "../../platform/database" {
  interface Tables {
    ledgerEntries: {
      id: Generated<number>;
      kind: EntryKind;
      debit: Account;
      credit: Account;
      amount: Paise;
      /** Null for a payment that matches no booking. */
      bookingId: string | null;
      ownerId: string | null;
      /** Razorpay's id for money that it moved, or else ours. Each posts a kind of entry only once. */
      sourceId: string | null;
      /** What the bank's statement calls it. */
      bankReference: string | null;
      postedAt: Date;
    };
    /** Where Razorpay or the bank has not done what the ledger led us to expect. */
    differences: {
      id: Generated<string>;
      kind: DifferenceKind;
      gatewayId: string;
      bookingId: string | null;
      amount: Paise;
      foundAt: Date;
      closedAt: Date | null;
    };
  }
}
