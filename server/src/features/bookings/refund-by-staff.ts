import { openMoves } from "@amrai/core/lifecycle";
import { formatRupees, rupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { ownerShare } from "@amrai/core/pricing";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, invalid } from "../../platform/errors";
import { logOnBooking } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { oweRefund } from "../payments/owe-refund";
import { updateBooking, withBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { makeMove } from "./make-move";
import { tell } from "./notices";
import { refundedSoFar, takeBack } from "./share-out";

/** Razorpay's smallest refund. */
const leastRefund = rupees(1);

interface StaffRefund extends StaffRequest {
  amount: Paise;
  /** What the desk showed as already refunded, so that a second tap does not refund again. */
  expectedRefunded: Paise;
}

/** Cancels a live booking with the chosen refund, or refunds more of one that has ended. */
export function refundByStaff(
  deps: Deps,
  { id, staffId, reason, amount, expectedRefunded }: StaffRefund,
) {
  return withBooking(deps, { id }, async (tx, booking, now) => {
    const { paymentId } = booking;
    const [cancellation] = openMoves("staff", booking, now);
    const action = `${cancellation ? "Cancelled and refunded" : "Refunded"} ${formatRupees(amount)}`;
    await logOnBooking(tx, { staffId, action, subjectId: id, reason }, now);

    if (!paymentId) throw conflict("not_paid", "This booking was never paid.");
    const refunded = await refundedSoFar(tx, booking);
    if (refunded !== expectedRefunded) {
      throw conflict(
        "refund_changed",
        `${formatRupees(refunded)} has been refunded by now. Look again first.`,
      );
    }
    ensureRefundable(booking, amount, booking.total - refunded);

    if (cancellation) {
      await makeMove(tx, booking, cancellation, { now, reason, chosenRefund: amount });
    } else {
      await lowerShare(
        tx,
        booking,
        { refund: amount, share: ownerShare(booking, refunded + amount) },
        now,
      );
      await oweRefund(tx, { paymentId, amount, cause: "staff" }, now);
    }
  });
}

function ensureRefundable({ status }: LockedBooking, amount: Paise, left: Paise) {
  if (amount > left) throw invalid("amount", `At most ${formatRupees(left)} is left to refund.`);
  if (status === "requested" && amount < left) {
    throw invalid("amount", "A request that was never accepted is refunded in full.");
  }
  if (amount < leastRefund && !(amount === 0 && status === "confirmed")) {
    throw invalid("amount", `A refund is at least ${formatRupees(leastRefund)}.`);
  }
}

async function lowerShare(
  tx: Tx,
  booking: LockedBooking,
  change: { refund: Paise; share: Paise },
  now: Date,
) {
  if (booking.earnedAt) await takeBack(tx, booking, change, now);
  await updateBooking(tx, booking.id, { ownerPayout: change.share });

  const refund = formatRupees(change.refund);
  const stay = `This is for booking ${booking.reference} at ${booking.propertyName}.`;
  const type = "refund_by_staff";
  await tell(tx, booking, "guest", { type, title: `We are refunding ${refund}`, body: stay }, now);
  const body = `${stay} Your share is now ${formatRupees(change.share)}.`;
  await tell(tx, booking, "owner", { type, title: `We refunded a guest ${refund}`, body }, now);
}
