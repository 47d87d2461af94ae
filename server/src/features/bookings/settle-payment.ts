import { reckon } from "@amrai/core/bill";
import { after, minuteMs } from "@amrai/core/dates";
import { isBeingConfirmed, isTooLateToPay, revivalMinutes } from "@amrai/core/lifecycle";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { refundCauses } from "@amrai/core/refunds";
import type { RefundCause } from "@amrai/core/refunds";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayPayment } from "../../ports/payments";
import { lockUnlessDeleted } from "../accounts/lock-account";
import { isTaken } from "../calendar/occupancy";
import { lockProperty } from "../listings/lock-property";
import { chargeOfOrder, updateCharge } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { oweRefund } from "../payments/owe-refund";
import { isRecorded, recordPayment } from "../payments/record-payment";
import { unlessRefused } from "../payments/gateway-failures";
import { withBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";
import { tell } from "./notices";

/** The one step that a signature, a webhook and polling all lead to. Repeating it changes nothing. */
export async function settlePayment(deps: Deps, seen: GatewayPayment) {
  const { db, clock } = deps;
  if (!hasMoney(seen) || (await isRecorded(db, seen.id))) return;

  const charge = await chargeOfOrder(db, seen.orderId);
  const payment = charge && seen.status === "authorized" ? await capture(deps, seen) : seen;
  if (payment.status !== "captured") return;

  if (!charge) {
    await db.transaction().execute((tx) => recordPayment(tx, payment, undefined, clock.now()));
    return;
  }
  await withBooking(deps, { id: charge.bookingId }, async (tx, booking, now) => {
    if (!(await recordPayment(tx, payment, charge, now))) return;
    const cause =
      (await reasonItIsNotOwed(tx, charge, payment, reckon(booking, now).due)) ??
      (await reasonItIsTooLate(tx, booking, payment, now));
    if (cause) return returnPayment(tx, booking, payment, cause, now);

    await updateCharge(tx, charge.id, { paymentId: payment.id });
    await sell(tx, { ...booking, paid: booking.paid + payment.amount }, now);
  });
}

export const hasMoney = ({ status }: GatewayPayment) =>
  status === "authorized" || status === "captured";

/** Settles every payment of an order, and says whether the money of one may still come. */
export async function settleOrder(deps: Deps, orderId: string) {
  const { payments = [], isUnderWay = false } =
    (await deps.payments.fetchOrder(orderId).catch(unlessRefused)) ?? {};
  for (const payment of payments) await settlePayment(deps, payment);
  return {
    wasAttempted: isUnderWay || payments.length > 0,
    isUnderWay: isUnderWay || payments.some(({ status }) => status === "authorized"),
  };
}

/** Razorpay returns a payment that nobody captures, so an old authorisation may now be refused. */
async function capture({ payments }: Deps, seen: GatewayPayment) {
  return (await payments.capturePayment(seen.id, seen.amount).catch(unlessRefused)) ?? seen;
}

async function sell(tx: Tx, booking: LockedBooking, now: Date) {
  const hold =
    booking.status === "expired" ? await makeMove(tx, booking, "revive", { now }) : booking;
  await makeMove(tx, hold, booking.instantBook ? "payInstant" : "payRequest", { now });
}

async function returnPayment(
  tx: Tx,
  booking: LockedBooking,
  payment: GatewayPayment,
  cause: RefundCause,
  now: Date,
) {
  await lapseIfDue(tx, booking, now);
  // All of it is owed. The driver finds any part that Razorpay has returned, and sends the rest.
  await oweRefund(tx, { paymentId: payment.id, amount: payment.amount, cause }, now);
  const amount = leftOf(payment);
  if (amount === 0) return;
  const title = `We are refunding ${formatRupees(amount)}`;
  const body = `${booking.propertyName}: ${refundCauses[cause]}`;
  await tell(tx, booking, "guest", { type: "payment_returned", title, body }, now);
}

/** Someone may have refunded it in Razorpay's dashboard before we heard of it. */
const leftOf = ({ amount, amountRefunded }: GatewayPayment) => amount - amountRefunded;

async function reasonItIsNotOwed(
  tx: Tx,
  charge: Charge,
  payment: GatewayPayment,
  due: Paise,
): Promise<RefundCause | undefined> {
  // The charge was read before the lock, and may have changed since.
  const { paymentId, abandonedAt } = (await chargeOfOrder(tx, payment.orderId)) ?? charge;
  if (abandonedAt) return "unwanted";
  if (charge.amount > due || paymentId) return "repeat";
  return leftOf(payment) === charge.amount && payment.currency === "INR" ? undefined : "mismatch";
}

async function reasonItIsTooLate(
  tx: Tx,
  booking: LockedBooking,
  payment: GatewayPayment,
  now: Date,
): Promise<RefundCause | undefined> {
  const { expiresAt: holdEnd, status } = booking;
  if (isBeingConfirmed(booking)) return isTooLateToPay(booking, now) ? "late" : undefined;
  if (!holdEnd) return "late";
  if (status === "pending_payment" && now < holdEnd) return undefined;

  // While nobody has asked about the order, a payment begun in time is not the guest's lateness.
  const begunInTime = status === "pending_payment" && payment.createdAt < holdEnd;
  const inTime = begunInTime || now <= after(holdEnd, revivalMinutes * minuteMs);
  if (!inTime || isTooLateToPay(booking, now)) return "late";
  if (!(await lockUnlessDeleted(tx, booking.guestId))) return "late";
  if ((await lockProperty(tx, booking.propertyId)).status !== "approved") return "late_off_sale";
  if (await startedAnother(tx, booking, holdEnd)) return "late_replaced";
  const hasGone = (await wasLost(tx, booking)) || (await isTaken(tx, { ...booking, now }));
  return hasGone ? "late_taken" : undefined;
}

/** The guest has been promised a refund, and that stands even if the other calendar lets go. */
async function wasLost(tx: Tx, { id }: LockedBooking) {
  const losses = await tx
    .selectFrom("bookingMoves")
    .select("id")
    .where("bookingId", "=", id)
    .where("move", "=", "loseHold")
    .execute();
  return losses.length > 0;
}

function startedAnother(tx: Tx, { id, guestId }: LockedBooking, since: Date) {
  return tx
    .selectFrom("bookings")
    .select("id")
    .where("guestId", "=", guestId)
    .where("id", "<>", id)
    .where("createdAt", ">=", since)
    .limit(1)
    .executeTakeFirst();
}
