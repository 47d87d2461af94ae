import { divideRefund } from "@amrai/core/divide-refund";
import { formatRupees, sum } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { refundCauses } from "@amrai/core/refunds";
import type { RefundCause } from "@amrai/core/refunds";
import type { Tx } from "../../platform/database";
import { settledCharges } from "../payments/charges";
import { tellFriend } from "../payments/friends";
import { oweRefund } from "../payments/owe-refund";
import type { LockedBooking } from "./booking-rows";
import { invoiceBill } from "./invoice-bill";

/** Sends some of a locked booking's money back to the payments that it came from. */
export async function refundPayers(
  tx: Tx,
  booking: LockedBooking,
  { amount, cause }: { amount: Paise; cause: RefundCause },
  now: Date,
) {
  if (amount === 0 && cause !== "ended") return;
  const payments = await settledCharges(tx)
    .select(["payments.id", "friendId"])
    .select((eb) => eb("payments.amount", "-", eb.ref("refunded")).as("inHand"))
    .where("charges.bookingId", "=", booking.id)
    .orderBy("capturedAt")
    .orderBy("payments.id")
    .execute();
  const parts = divideRefund(
    amount,
    payments.map((payment) => ({ ...payment, payerId: payment.friendId ?? booking.guestId })),
  );
  for (const part of parts) await oweRefund(tx, { ...part, cause }, now);
  await invoiceBill(tx, booking, now);

  // A friend hears of a cancellation even if nothing comes back to them.
  for (const friendId of new Set(payments.flatMap((payment) => payment.friendId ?? []))) {
    const theirs = parts.filter(({ paymentId }) =>
      payments.some((payment) => payment.id === paymentId && payment.friendId === friendId),
    );
    await tellFriend(tx, friendId, letter(booking, sum(theirs.map((part) => part.amount)), cause));
  }
}

function letter({ propertyName, reference }: LockedBooking, amount: Paise, cause: RefundCause) {
  const outcome =
    amount > 0
      ? `We are refunding ${formatRupees(amount)} to you, the way that you paid.`
      : "No refund is due to you.";
  return {
    title: cause === "ended" ? "Your trip is cancelled" : "A refund for your trip",
    body: `${propertyName}, booking ${reference}. ${refundCauses[cause]} ${outcome}`,
  };
}
