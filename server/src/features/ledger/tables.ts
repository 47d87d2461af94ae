import type { Account, EntryKind } from "@amrai/core/ledger";
import type { Paise } from "@amrai/core/money";
import type { Generated } from "kysely";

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
      /** The payment, refund or transfer behind the entry. Each posts a kind of entry only once. */
      sourceId: string | null;
      postedAt: Date;
    };
  }
}
