import type { Paise } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import type { Generated } from "kysely";

declare module "../../platform/database" {
  interface Tables {
    /** Captured money only, under Razorpay's id. */
    payments: {
      id: string;
      orderId: string | null;
      /** Null for a payment that matches no booking. */
      bookingId: string | null;
      payerId: string | null;
      amount: Paise;
      /** The sum of its refunds, whether paid yet or not. */
      refunded: Generated<Paise>;
      method: string;
      capturedAt: Date;
    };
    refunds: {
      id: string;
      paymentId: string;
      amount: Paise;
      cause: RefundCause;
      status: Generated<"pending" | "done" | "failed">;
      /** The current attempt's receipt. Null once it is paid by hand. */
      attemptKey: string | null;
      attempts: Generated<number>;
      /** When this attempt last sent a request that was not refused, and so may have been taken. */
      unansweredAt: Date | null;
      gatewayId: string | null;
      bankReference: string | null;
      failure: string | null;
      /** The member of staff who stopped the retries, to settle it by hand. */
      takenOverBy: string | null;
      /** When to next ask Razorpay about it, or try again. */
      checkAt: Date | null;
      createdAt: Date;
      doneAt: Date | null;
    };
  }
}
