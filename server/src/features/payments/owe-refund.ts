import type { Paise } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import type { Db, Tx } from "../../platform/database";
import { keyFrom } from "../transfers/attempts";
import { queueTransfer } from "../transfers/pursue-transfer";
import { countAsRefunded, insertRefund } from "./refund-rows";
import { refunds } from "./refunds";

interface OwedRefund {
  paymentId: string;
  amount: Paise;
  cause: RefundCause;
}

/**
 * Stores the refund, and leaves the sending to a job. Its key names the paise of the payment that
 * it returns, so a refund that is owed again after a restore finds the one that has already left.
 */
export async function oweRefund(tx: Tx, { paymentId, amount, cause }: OwedRefund, now: Date) {
  if (amount === 0) return;
  const { bookingId, refundedBefore } = await countAsRefunded(tx, paymentId, amount);
  const key = keyFrom(paymentId, refundedBefore, amount);
  const refund = { paymentId, amount, cause, key, checkAt: now, createdAt: now };
  await queueTransfer(refunds, tx, await insertRefund(tx, refund, { amount, bookingId }));
}

export async function isOwedRefund(db: Db, userId: string): Promise<boolean> {
  const owed = await db
    .selectFrom("refunds")
    .innerJoin("payments", "payments.id", "refunds.paymentId")
    .select("refunds.id")
    .where("payerId", "=", userId)
    .where("status", "<>", "done")
    .limit(1)
    .execute();
  return owed.length > 0;
}
