import { after, dayMs } from "@amrai/core/dates";
import type { Db } from "../../platform/database";

/** Most banks take no refund of a payment that is over six months old. */
const refundableDays = 180;

export const isTooOldToRefund = (capturedAt: Date, now: Date): boolean =>
  now > after(capturedAt, refundableDays * dayMs);

/** Whether a refund of the booking may have to be paid by hand. */
export async function hasOldPayment(db: Db, bookingId: string, now: Date): Promise<boolean> {
  const refundable = await db
    .selectFrom("payments")
    .select("capturedAt")
    .where("bookingId", "=", bookingId)
    .whereRef("refunded", "<", "amount")
    .execute();
  return refundable.some(({ capturedAt }) => isTooOldToRefund(capturedAt, now));
}
