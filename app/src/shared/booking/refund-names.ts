import type { Booking } from "@amrai/core/contract/bookings";
import { t, translated } from "@amrai/core/translate";

/** Money is "refunded" only once Razorpay says so. A failed one is tried again, hence "delayed". */
export const refundNames: Record<Booking["refundStatus"], string> = translated(() => ({
  none: t("No refund"),
  pending: t("Refund pending"),
  done: t("Refunded"),
  failed: t("Refund delayed"),
}));
