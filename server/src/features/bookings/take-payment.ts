import { reckon } from "@amrai/core/bill";
import { leastRefund } from "@amrai/core/divide-refund";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { refundCauses } from "@amrai/core/refunds";
import type { RefundCause } from "@amrai/core/refunds";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import { noticeWords } from "../notifications/wording";
import { updateCharge } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { tellFriend } from "../payments/friends";
import { oweRefund } from "../payments/owe-refund";
import { noBalance } from "./balance-dates";
import { updateBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { invoiceBill } from "./invoice-bill";
import { tell } from "./notices";

/**
 * Puts a recorded payment on a locked booking's bill, and sends back whatever of it is no longer
 * due. Nothing else makes money count as paid.
 */
export async function takePayment(
  tx: Tx,
  booking: LockedBooking,
  charge: Charge & { paymentId: string },
  now: Date,
): Promise<LockedBooking> {
  const { paymentId, friendId, amount } = charge;
  const { due } = reckon(booking, now);
  const excess =
    amount - due < leastRefund
      ? 0
      : await sendBack(tx, booking, { paymentId, friendId, most: amount - due }, "excess", now);
  await updateCharge(tx, charge.id, { paymentId, excess });
  await invoiceBill(tx, booking, now);

  const paid = booking.paid + amount - excess;
  if (!booking.balanceDueAt || amount < due) return { ...booking, paid };
  await updateBooking(tx, booking.id, noBalance);
  return { ...booking, paid, ...noBalance };
}

/** Returns money that is no part of the bill to its own payment, and gives how much. */
export async function sendBack(
  tx: Tx,
  booking: LockedBooking,
  {
    paymentId,
    friendId,
    most = Infinity,
  }: { paymentId: string; friendId: string | null; most?: Paise },
  cause: RefundCause,
  now: Date,
) {
  const payment = await tx
    .selectFrom("payments")
    .select(["amount", "refunded"])
    .where("id", "=", paymentId)
    .executeTakeFirstOrThrow();
  const amount = Math.min(most, payment.amount - payment.refunded);
  await oweRefund(tx, { paymentId, amount, cause }, now);
  await tellOfReturn(tx, booking, { friendId, amount, cause }, now);
  return amount;
}

export async function tellOfReturn(
  tx: Tx,
  booking: LockedBooking,
  { friendId, amount, cause }: { friendId: string | null; amount: Paise; cause: RefundCause },
  now: Date,
) {
  if (amount === 0) return;
  const words = paymentReturned({ place: booking.propertyName, amount, cause });
  if (friendId) await tellFriend(tx, friendId, words);
  else await tell(tx, booking, "guest", { ...words, type: "payment_returned" }, now);
}

const paymentReturned = noticeWords(
  "payment_returned",
  ({ place, amount, cause }: { place: string; amount: Paise; cause: RefundCause }) => ({
    title: t("We are refunding {amount}", { amount: formatRupees(amount) }),
    body: `${place}: ${refundCauses[cause]}`,
  }),
);
