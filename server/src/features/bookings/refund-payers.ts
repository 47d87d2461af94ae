import { divideRefund } from "@amrai/core/divide-refund";
import { formatRupees, sum } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { refundCauses } from "@amrai/core/refunds";
import type { RefundCause } from "@amrai/core/refunds";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import { noticeWords } from "../notifications/wording";
import { settledCharges } from "../payments/charges";
import { tellFriend } from "../payments/friends";
import { oweRefund } from "../payments/owe-refund";
import type { LockedBooking } from "./booking-rows";
import { invoiceBill } from "./invoice-bill";
import { referenceInWords, sentences, stayFacts } from "./notice-facts";
import type { StayFacts } from "./notice-facts";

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
    const refund = sum(theirs.map((part) => part.amount));
    await tellFriend(
      tx,
      friendId,
      friendRefunded({ stay: stayFacts(booking, now), refund, cause }),
    );
  }
}

const friendRefunded = noticeWords(
  "friend_refunded",
  ({ stay, refund, cause }: { stay: StayFacts; refund: Paise; cause: RefundCause }) => ({
    title: cause === "ended" ? t("Your trip is cancelled") : t("A refund for your trip"),
    body: sentences(
      referenceInWords(stay),
      refundCauses[cause],
      refund > 0
        ? t("We are refunding {amount} to you, the way that you paid.", {
            amount: formatRupees(refund),
          })
        : t("No refund is due to you."),
    ),
  }),
);
