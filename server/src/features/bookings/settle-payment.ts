import { linesOf } from "@amrai/core/bill-lines";
import { after, minuteMs } from "@amrai/core/dates";
import { isBeingConfirmed, isTooLateToPay, revivalMinutes } from "@amrai/core/lifecycle";
import type { RefundCause } from "@amrai/core/refunds";
import { isClosed } from "@amrai/core/seasons";
import { isTaxed } from "@amrai/core/tax/reckon-tax";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayPayment } from "../../ports/payments";
import { lockUnlessDeleted } from "../accounts/lock-account";
import { isTaken } from "../calendar/occupancy";
import { lockProperty } from "../listings/lock-property";
import { chargeOfOrder } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { oweRefund } from "../payments/owe-refund";
import { isRecorded, recordPayment } from "../payments/record-payment";
import { unlessRefused } from "../payments/gateway-failures";
import { fixTaxTerms } from "../tax/fix-terms";
import { issueReceipt } from "../tax/issue-documents";
import { updateBooking, withBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { settleChange } from "./changes/settle-change";
import { lapseIfDue } from "./end-hold";
import { findLostCharge, restoreCharge } from "./lost-charges";
import { makeMove } from "./make-move";
import { isOfferUsed, isOfferWithdrawn } from "./offered-terms";
import { settleBalance } from "./settle-balance";
import { takePayment, tellOfReturn } from "./take-payment";

/** The one step that a signature, a webhook and polling all lead to. Repeating it changes nothing. */
export async function settlePayment(deps: Deps, seen: GatewayPayment) {
  const { db, clock } = deps;
  if (!hasMoney(seen) || (await isRecorded(db, seen.id))) return;

  const charge = (await chargeOfOrder(db, seen.orderId)) ?? (await findLostCharge(deps, seen));
  const payment = charge && seen.status === "authorized" ? await capture(deps, seen) : seen;
  if (payment.status !== "captured") return;

  if (!charge) {
    await db.transaction().execute((tx) => recordPayment(tx, payment, undefined, clock.now()));
    return;
  }
  await withBooking(deps, { id: charge.bookingId }, async (tx, booking, now) => {
    if (!(await recordPayment(tx, payment, charge, now))) return;
    const paid = await withStoredCharge(tx, { charge, payment });
    const cause =
      reasonItIsNotOwed(paid) ?? (await settlers[charge.purpose](tx, booking, paid, now, deps));
    if (cause) await returnPayment(tx, booking, paid, cause, now);
    else if (isTaxed(booking)) await issueReceipt(tx, booking, paid, now);
  });
}

interface Paid {
  charge: Charge;
  payment: GatewayPayment;
}

/** The charge was read before the lock, and may have changed since. A lost one is stored now. */
async function withStoredCharge(tx: Tx, { charge, payment }: Paid): Promise<Paid> {
  const stored = await chargeOfOrder(tx, charge.orderId);
  if (stored) return { charge: stored, payment };
  await restoreCharge(tx, charge);
  // All of it was on the bill. A part refunded since then is taken in as a refund, and goes to staff.
  return { charge, payment: { ...payment, amountRefunded: 0 } };
}

/** Each gives a payment what it was for, or says why it must go back. */
const settlers = { booking: settleHold, balance: settleBalance, change: settleChange };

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

async function settleHold(
  tx: Tx,
  before: LockedBooking,
  { charge, payment }: Paid,
  now: Date,
  deps: Deps,
) {
  const cause = await reasonItIsTooLate(tx, before, payment, now);
  if (cause) return cause;
  const tax = await fixTaxTerms(deps, tx, before.id, now);
  if (tax) {
    await updateBooking(tx, before.id, { tax: JSON.stringify(tax) });
    await issueReceipt(tx, { ...before, tax }, { charge, payment }, now);
  }
  const booking = await takePayment(
    tx,
    { ...before, tax },
    { ...charge, paymentId: payment.id },
    now,
  );
  const hold =
    booking.status === "expired" ? await makeMove(tx, booking, "revive", { now }) : booking;
  await makeMove(tx, hold, booking.instantBook ? "payInstant" : "payRequest", { now });
  return undefined;
}

async function returnPayment(
  tx: Tx,
  booking: LockedBooking,
  { charge, payment }: Paid,
  cause: RefundCause,
  now: Date,
) {
  await lapseIfDue(tx, booking, now);
  // All of it is owed. The driver finds any part that Razorpay has returned, and sends the rest.
  await oweRefund(tx, { paymentId: payment.id, amount: payment.amount, cause }, now);
  await tellOfReturn(tx, booking, { ...charge, amount: leftOf(payment), cause }, now);
}

/** Someone may have refunded it in Razorpay's dashboard before we heard of it. */
const leftOf = ({ amount, amountRefunded }: GatewayPayment) => amount - amountRefunded;

function reasonItIsNotOwed({ charge, payment }: Paid): RefundCause | undefined {
  if (charge.abandonedAt) return "unwanted";
  if (charge.paymentId) return "repeat";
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
  const property = await lockProperty(tx, booking.propertyId);
  if (property.status !== "approved") return "late_off_sale";
  if (await startedAnother(tx, booking, holdEnd)) return "late_replaced";
  const days = linesOf(booking.lines, "night", "slot");
  const hasGone =
    isClosed(property.seasons, { days, slot: linesOf(days, "slot")[0] ?? null }) ||
    (await wasLost(tx, booking)) ||
    (await lostItsOffer(tx, booking)) ||
    (await isTaken(tx, { ...booking, now }));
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

/** Since the hold ended, its offer has been withdrawn, or used by another booking. */
function lostItsOffer(tx: Tx, { id }: LockedBooking) {
  return tx
    .selectFrom("bookings as hold")
    .innerJoin("offers", "offers.id", "hold.offerId")
    .select("offers.id")
    .where("hold.id", "=", id)
    .where((eb) => eb.or([isOfferUsed, isOfferWithdrawn]))
    .executeTakeFirst();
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
