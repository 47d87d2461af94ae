import type { GatewayDispute } from "../../ports/payments";

declare module "../../platform/database" {
  interface Tables {
    /** A payer's claim through their bank, under Razorpay's id and as Razorpay last described it. */
    disputes: Omit<GatewayDispute, "amountDeducted"> & { bookingId: string | null };
    /** One row: when Razorpay last gave us its whole list of disputes. */
    disputePolls: { polledAt: Date };
  }
}
