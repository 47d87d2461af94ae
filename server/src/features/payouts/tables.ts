import type { Paise } from "@amrai/core/money";
import type { PayoutStatus } from "@amrai/core/payouts";
import type { Generated } from "kysely";
import type { TransferColumns } from "../transfers/tables";

declare module "../../platform/database" {
  interface Tables {
    payouts: TransferColumns & {
      ownerId: string;
      bookingId: string;
      /** 0 for a booking's own payout. Later ones pay what we came to owe after that had left. */
      extra: Generated<number>;
      /** What the booking earns the owner after tax. A refund can leave it below zero, by the TDS or TCS. */
      share: Paise;
      /** The debt that this payout paid off. */
      deducted: Generated<Paise>;
      status: Generated<PayoutStatus>;
      /** Staff have asked that it wait. `stops.ts` has every reason for which one may. */
      held: Generated<boolean>;
    };
    /** Taken from the owner's next payouts. Below zero, it is owed to the owner. */
    ownerDebts: {
      ownerId: string;
      amount: Paise;
      /** The booking with which it began, and when. */
      bookingId: string;
      since: Date;
      /** The legal name and PAN of an owner who deleted their account in debt. */
      sealedIdentity: Buffer | null;
    };
  }
}
