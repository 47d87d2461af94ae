import { reckon } from "@amrai/core/bill";
import { dateInIndia } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import type { Tx } from "../../platform/database";
import type { GatewayPayment } from "../../ports/payments";
import { cameInTime } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { tellFriend } from "../payments/friends";
import type { LockedBooking } from "./booking-rows";
import { balanceInWords, billInMail, stayInWords, tell } from "./notices";
import { takePayment } from "./take-payment";

/** Takes the guest's or a friend's payment towards a balance, or says why it must go back. */
export async function settleBalance(
  tx: Tx,
  before: LockedBooking,
  { charge, payment }: { charge: Charge; payment: GatewayPayment },
  now: Date,
): Promise<RefundCause | undefined> {
  if (before.cancellationFee !== null) return "late_cancelled";
  if (!before.balanceDueAt) return "excess";
  if (!cameInTime({ ...charge, dueAt: before.balanceDueAt }, payment, now)) return "late_cancelled";

  const booking = await takePayment(tx, before, { ...charge, paymentId: payment.id }, now);
  await sendReceipts(tx, booking, { ...charge, amount: booking.paid - before.paid }, now);
  return undefined;
}

async function sendReceipts(
  tx: Tx,
  booking: LockedBooking,
  { id, friendId, amount }: Charge,
  now: Date,
) {
  const stay = stayInWords(booking, dateInIndia(now));
  const received = `We received ${formatRupees(amount)}`;
  const bill = billInMail(booking, now);
  if (friendId) {
    const body = `This is your share of ${stay}, booking ${booking.reference}. If it is cancelled, your part of any refund goes back the way that you paid.`;
    const documents = booking.tax && { label: "Your receipt", link: `/receipts/${id}` };
    await tellFriend(tx, friendId, { title: received, body, bill, documents });
  }

  const receipt = {
    type: friendId ? "share_paid" : "balance_paid",
    title: friendId ? `A friend paid ${formatRupees(amount)}` : received,
    body: `${stay}. ${balanceInWords(booking, now) ?? "Your booking is now paid in full."}`,
    bill,
  };
  await tell(tx, booking, "guest", receipt, now);
  if (reckon(booking, now).due > 0) return;
  const paidUp = { type: "balance_paid", title: "A booking is now paid in full", body: `${stay}.` };
  await tell(tx, booking, "owner", { ...paidUp, bill: billInMail(booking, now) }, now);
}
