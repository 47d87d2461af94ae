import type { Booking } from "@amrai/core/contract/bookings";

/** Money is "refunded" only once Razorpay says so. A failed refund is tried again, so it is late. */
export const refundNames: Record<Booking["refundStatus"], string> = {
  none: "No refund",
  pending: "Refund pending",
  done: "Refunded",
  failed: "Refund delayed",
};
