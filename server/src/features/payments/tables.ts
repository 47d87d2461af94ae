import type { Language } from "@amrai/core/language";
import type { Paise } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import type { Generated } from "kysely";
import type { TransferColumns } from "../transfers/tables";

declare module "../../platform/database" {
  interface Tables {
    /** A sum that we have asked one payer for, with its one Razorpay order. */
    charges: {
      id: Generated<string>;
      bookingId: string;
      /** A booking has exactly one `booking` charge, which buys its hold. */
      purpose: "booking" | "balance" | "change";
      changeId: string | null;
      /** Its payer has an account, or else is a friend. */
      payerId: string | null;
      friendId: string | null;
      amount: Paise;
      /** How much of its payment was no longer due when it came. That went back, outside the bill. */
      excess: Generated<Paise>;
      dueAt: Date;
      orderId: string;
      /** The payment that settled it. Any other payment of its order is returned. */
      paymentId: string | null;
      /** Someone began to pay it, and we saw that payment under way or failed. */
      attempted: Generated<boolean>;
      /** When we last asked whether a payment of it that had failed has gone through after all. */
      askedAt: Date | null;
      /** When proof of a payment came in time. Until that is settled, the charge is not overdue. */
      provenAt: Date | null;
      /** When its payer said that they no longer want what it pays for. */
      abandonedAt: Date | null;
      createdAt: Date;
    };
    /** Someone with no account who pays a share. Their name and email are erased in the end. */
    payingFriends: {
      id: Generated<string>;
      bookingId: string;
      /** Their answer on the trip page, while that lasts. */
      rsvpId: string | null;
      name: string | null;
      email: string | null;
      /** The one that they paid in. */
      language: Language | null;
    };
    /** One row: how far we have read Razorpay's list of payments. */
    paymentPoll: {
      id: Generated<true>;
      /** When the last run began, whether or not Razorpay answered it. */
      askedAt: Date;
      answered: Generated<boolean>;
      /** The next run reads the payments begun since then. */
      readFrom: Date;
      /** The last run had no time for those begun before then. */
      resumeAt: Date | null;
      /** What Razorpay told the last run is wrong with our keys or account. */
      setupFault: string | null;
    };
    /** Captured money only, under Razorpay's id. */
    payments: {
      id: string;
      orderId: string | null;
      /** The booking and the payer are its charge's. Both are null for one that matches none. */
      bookingId: string | null;
      payerId: string | null;
      amount: Paise;
      /** The sum of its refunds, whether paid yet or not. */
      refunded: Generated<Paise>;
      method: string;
      capturedAt: Date;
    };
    refunds: TransferColumns & {
      paymentId: string;
      cause: RefundCause;
      status: Generated<"pending" | "done" | "failed">;
      /** The part that left without our owing it, until staff have said who bears the loss. */
      unexplained: Generated<Paise>;
    };
  }
}
