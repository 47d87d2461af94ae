import type { Paise } from "@amrai/core/money";
import type { Generated } from "kysely";
import type { Json } from "../../platform/database";

/** Money that staff handle at the company's bank, under its bank reference or its transfer's id. */
interface ByHand {
  id: string;
  amount: Paise;
  bookingId: string | null;
}

/** What Razorpay can't tell us again after a restore. It holds no personal data. */
export type JournalEntry =
  | { kind: "numbering"; series: string; serial: number }
  | { kind: "deletion"; userId: string }
  | ({ kind: "takeover" } & ByHand)
  | ({ kind: "bank_entry" } & ByHand);

declare module "../../platform/database" {
  interface Tables {
    journal: {
      /** Where the file store has its copy. Keys sort by time. */
      key: string;
      entry: Json<JournalEntry>;
      /** Only the copy was left, so the database has forgotten what the entry tells of. */
      wasLost: Generated<boolean>;
    };
  }
}
