import type { Paise } from "@amrai/core/money";
import type { PayoutStatus } from "@amrai/core/payouts";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    payouts: {
      id: Generated<string>;
      ownerId: string;
      bookingId: string;
      /** Null for a booking's own payout. Any other gives back what was withheld for this transfer. */
      returnedRepeatId: string | null;
      /** What the booking earns the owner, as it stands. */
      share: Paise;
      /** What goes, or went, to the bank. */
      amount: Paise;
      /** The debt that this payout paid off. */
      deducted: Generated<Paise>;
      status: Generated<PayoutStatus>;
      /** The current attempt's reference. Null before the first, and once it is paid without one. */
      attemptKey: string | null;
      attempts: Generated<number>;
      /** When this attempt last sent a request that was not refused, and so may have been taken. */
      unansweredAt: Date | null;
      /** Where the attempt under way goes: a repeat of its key must name the same account. */
      sealedBank: Buffer | null;
      gatewayId: string | null;
      bankReference: string | null;
      failure: string | null;
      /** Staff have asked that it wait. */
      held: Generated<boolean>;
      /** The member of staff who stopped the retries, to settle it by hand. */
      takenOverBy: string | null;
      /** When to next send it, or ask about it. */
      checkAt: Date | null;
      createdAt: Date;
      sentAt: Date | null;
      paidAt: Date | null;
    };
    /** Taken from the owner's next payouts. Below zero, it is owed to the owner, and added to the next one. */
    ownerDebts: { ownerId: string; amount: Paise };
  }
}
