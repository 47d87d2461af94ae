import type { Books } from "../../../dev/stand-ins/razorpay/books";
import { firstDeadline, hour, minute, sumOf } from "./arithmetic";
import { answerBy, canBeMade, makeChange, takePayment } from "./changes";
import { dueOn } from "./model";
import type { Booking, Model } from "./model";
import { ensure, ensureSame } from "./violation";

interface Moment {
  model: Model;
  books: Books;
  now: number;
}

/** Judges whether the server was right to keep, or to return, a payment of a balance or a change. */
export function followPayment(booking: Booking, id: string, isKept: boolean, moment: Moment) {
  const { model, books, now } = moment;
  const { order_id, amount, created_at } = books.payments.get(id)!;
  if (order_id !== booking.orderId && !booking.charges.has(order_id)) {
    // A restore lost its charge, and with it any friend's name. It counts towards the balance.
    const payer = books.orders.get(order_id)!.receipt!.startsWith("s") ? order_id : "guest";
    booking.charges.set(order_id, { payer, createdAt: now, dueAt: now, proven: true });
    model.bookingsByOrder.set(order_id, booking);
  }
  const charge = booking.charges.get(order_id);
  // The lifecycle judges the payments of a booking's first order.
  if (!charge) return void (isKept && booking.parts.set(id, { payer: "guest", inHand: amount }));
  const { change } = booking;
  const isWanted = charge.changeId
    ? change?.id === charge.changeId && !change.payment && canBeMade(booking, change, now)
    : booking.status === "confirmed" && dueOn(booking) > 0 && !charge.isKept;
  const balanceDeadline = now < booking.from ? booking.balanceDueAt : Infinity;
  const deadline = charge.changeId ? charge.dueAt : balanceDeadline;
  const isInTime = charge.proven || created_at * 1000 < deadline || now <= deadline + 30 * minute;
  // One that was refunded before a restore is known again, and need not count.
  const isOwed = isWanted && isInTime && books.refundsOf(id).length === 0;
  ensure(
    "moves",
    isKept ? isWanted : !isOwed,
    `${booking.label} wrongly ${isKept ? "kept" : "returned"} ${id}.`,
  );

  booking.charges.set(order_id, {
    ...charge,
    isPaid: true,
    isKept: charge.isKept || isKept,
    proven: false,
  });
  if (!isKept) return;
  const payment = { id, amount, payer: charge.payer, lost: 0 };
  if (!change || !charge.changeId) return takePayment(booking, payment);
  const deadlineToAnswer = answerBy(booking, change.stay, now);
  booking.change = { ...change, payment, awaits: "owner", deadline: deadlineToAnswer };
  if (change.by === "owner" || !change.needsAnswer)
    return makeChange(model, booking, charge.createdAt, now);
  if (amount >= dueOn(booking) && charge.createdAt < firstDeadline(booking))
    booking.balanceDueAt = Math.max(booking.balanceDueAt, deadlineToAnswer + hour);
}

/** Whether proof came in time of money that the server has yet to take in. */
export const isBeingPaid = ({ charges }: Booking, books: Books, changeId?: string) =>
  [...charges].some(
    ([orderId, charge]) =>
      charge.proven &&
      (!changeId || charge.changeId === changeId) &&
      books
        .paymentsOf(orderId)
        .some(
          ({ status, amount_refunded }) => /authorized|captured/.test(status) && !amount_refunded,
        ),
  );

/** The server has ended a change that nobody asked it to. */
export function followEnding(booking: Booking, id: string, status: string, { books, now }: Moment) {
  const { change, label } = booking;
  if (change?.id !== id) return;
  const hasCause =
    status === "expired"
      ? now >= change.deadline && !isBeingPaid(booking, books, id)
      : status === "dropped" && !canBeMade(booking, change, now);
  ensure("moves", hasCause, `A change of ${label} was ${status} without cause.`);
  booking.change = undefined;
}

/** A balance's deadline may only be put off, and only to an hour from a time of trouble. */
export function followDeadline(
  booking: Booking,
  dueAt: number | null,
  now: number,
  hadTrouble: boolean,
) {
  const isPutOff = hadTrouble && dueAt === now + hour && dueAt > booking.balanceDueAt;
  if (isPutOff) booking.balanceDueAt = dueAt;
  const expected = dueOn(booking) > 0 ? booking.balanceDueAt : null;
  ensureSame("moves", `The balance's deadline of ${booking.label}`, dueAt, expected);
}

/** One refund, in the parts that the server has divided it into. */
export function followRefund(booking: Booking, refunds: { payment: string; amount: number }[]) {
  const { parts, label } = booking;
  const heldOf = (payer?: string) =>
    sumOf(parts.values(), (part) => (!payer || part.payer === payer ? part.inHand : 0));
  const whole = sumOf(refunds, ({ amount }) => amount);
  for (const { payer } of parts.values()) {
    const got = sumOf(refunds, (it) => (parts.get(it.payment)?.payer === payer ? it.amount : 0));
    const fair = (whole * heldOf(payer)) / heldOf();
    // Each part under a rupee may have joined another.
    const isFair = Math.abs(got - fair) < 1 + 100 * (parts.size - 1);
    ensure("accounted", isFair, `${payer} of ${label} got ${got} of a refund, and not ${fair}.`);
  }
  for (const { payment, amount } of refunds) lowerPart(booking, payment, amount);
}

export function lowerPart({ parts }: Booking, paymentId: string, amount: number) {
  const part = parts.get(paymentId);
  if (part) parts.set(paymentId, { ...part, inHand: part.inHand - amount });
}
