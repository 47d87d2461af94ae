import { divideRefund } from "@amrai/core/divide-refund";
import type { Paise } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import type { Tx } from "../../platform/database";
import { settledCharges } from "../payments/charges";
import { oweRefund } from "../payments/owe-refund";

/** Sends some of a locked booking's money back to the payments that it came from. */
export async function refundPayers(
  tx: Tx,
  bookingId: string,
  { amount, cause }: { amount: Paise; cause: RefundCause },
  now: Date,
) {
  if (amount === 0) return;
  const payments = await settledCharges(tx)
    .select(["payments.id", "charges.payerId"])
    .select((eb) => eb("payments.amount", "-", eb.ref("refunded")).as("inHand"))
    .where("charges.bookingId", "=", bookingId)
    .orderBy("capturedAt")
    .orderBy("payments.id")
    .execute();
  for (const part of divideRefund(amount, payments)) await oweRefund(tx, { ...part, cause }, now);
}
