import { deadlineOf, reckon } from "@amrai/core/bill";
import { answerDeadline, earlierStart, suitsStayUnderWay } from "@amrai/core/changes";
import type { RefundCause } from "@amrai/core/refunds";
import type { Tx } from "../../../platform/database";
import type { GatewayPayment } from "../../../ports/payments";
import { lockProperty } from "../../listings/lock-property";
import { cameInTime } from "../../payments/charges";
import type { Charge } from "../../payments/charges";
import { balanceDueBy, graceEnd } from "../balance-dates";
import { updateBooking } from "../booking-rows";
import type { LockedBooking } from "../booking-rows";
import { announceProposal } from "./change-notices";
import { newTimeOf, openChangeOf, updateChange } from "./change-rows";
import type { Change } from "./change-rows";
import { dropOpenChange, lapseChangeIfDue } from "./end-change";
import { makeChange } from "./make-change";
import { holdNewTime, isTakenByOthers } from "./new-time";

/**
 * Takes the payment for a change, or says why it must go back. If the owner has yet to answer, the
 * payment waits with the change, and is no part of the bill until they accept.
 */
export async function settleChange(
  tx: Tx,
  booking: LockedBooking,
  { charge, payment }: { charge: Charge; payment: GatewayPayment },
  now: Date,
): Promise<RefundCause | undefined> {
  const change = await openChangeOf(tx, booking.id);
  if (change?.id !== charge.changeId) return "change_failed";
  if (change.paymentId) return "repeat";
  if (!cameInTime(charge, payment, now)) {
    await lapseChangeIfDue(tx, booking, now);
    return "change_failed";
  }
  if (!(await canStillBeMade(tx, booking, change, now))) {
    await dropOpenChange(tx, booking, now);
    return "change_failed";
  }

  const paymentId = payment.id;
  if (goesToOwner(change)) {
    const expiresAt = answerDeadline(change.before, change.after, now);
    await updateChange(tx, change.id, { status: "awaiting_owner", paymentId, expiresAt });
    await holdNewTime(tx, booking, { time: newTimeOf(change), expiresAt }, now);
    await putOffBalance(tx, booking, charge, graceEnd(expiresAt), now);
    await announceProposal(tx, booking, { ...change, expiresAt }, now);
  } else {
    const agreement = { agreedAt: charge.createdAt, paid: { ...charge, paymentId } };
    await makeChange(tx, booking, change, agreement, now);
  }
  return undefined;
}

/**
 * A guest who has sent enough to cover their balance must not lose the booking while that money
 * waits for the owner. Only a change proposed before the policy's deadline counts, so that proposing
 * again and again gains nothing.
 */
async function putOffBalance(tx: Tx, booking: LockedBooking, paid: Charge, until: Date, now: Date) {
  if (!booking.balanceDueAt || until <= booking.balanceDueAt) return;
  if (paid.amount < reckon(booking, now).due || paid.createdAt >= deadlineOf(booking)) return;
  await updateBooking(tx, booking.id, balanceDueBy(until, now));
}

const goesToOwner = (change: Change) => change.proposedBy === "guest" && change.needsAnswer;

async function canStillBeMade(tx: Tx, booking: LockedBooking, change: Change, now: Date) {
  const { before, after } = change;
  const lastMoment = suitsStayUnderWay(before, after) ? after.endsAt : earlierStart(before, after);
  return (
    now < (goesToOwner(change) ? answerDeadline(before, after, now) : lastMoment) &&
    (await lockProperty(tx, booking.propertyId)).status !== "suspended" &&
    !(await isTakenByOthers(tx, booking, newTimeOf(change), now))
  );
}
