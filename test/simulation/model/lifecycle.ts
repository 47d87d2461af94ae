import type { Books, Payment } from "../../../dev/stand-ins/razorpay/books";
import { at, dateAt, firstDeadline, hour, isClosed, keptOf, minute } from "./arithmetic";
import {
  dueOn,
  ensureFree,
  inHand,
  liveChange,
  isFree,
  isHeld,
  isOnSale,
  isUsed,
  takesBalance,
} from "./model";
import type { Booking, Model } from "./model";
import { isBeingPaid } from "./payments";
import { shareAfterGst } from "./tax";
import { ensure } from "./violation";

interface Moment {
  model: Model;
  books: Books;
  now: number;
  isDown?: boolean;
}

interface Rule {
  from: string;
  to: string;
  tells: ("guest" | "owner")[];
  /** For a move that nobody asks for. Any other must be the one that is awaited. */
  when?: (booking: Booking, moment: Moment) => boolean;
  /** For a move that calls the booking off: what the guest does not get back. */
  keeps?: (booking: Booking, now: number) => number;
}

const both: Rule["tells"] = ["guest", "owner"];
const nothing = () => 0;
const unchosen = (booking: Booking) => inHand(booking) - booking.awaited!.refund!;
export const keptByPolicy = (booking: Booking, now: number) =>
  keptOf(booking, dueOn(booking) > 0 ? Math.min(now, firstDeadline(booking)) : now).all;
const isUnpaid = (booking: Booking, { books, now, isDown }: Moment) =>
  dueOn(booking) > 0 && !takesBalance(booking, now) && !isDown && !isBeingPaid(booking, books);
const midnightAfter = (instant: number) => at(dateAt(instant) + 1, 0);
const hasLapsed = (booking: Booking, moment: Moment) =>
  moment.now >= booking.deadline && !(booking.proven && canStillBuy(booking, moment));
const lastChance = ({ from, instantBook }: Booking) => from - (instantBook ? 0 : 3 * hour);
const canStillBuy = (booking: Booking, { books, now }: Moment) =>
  now < lastChance(booking) &&
  books
    .paymentsOf(booking.orderId)
    .some(({ status, amount_refunded }) => /authorized|captured/.test(status) && !amount_refunded);
const isOver = (booking: Booking, { now }: Moment) =>
  now >= midnightAfter(booking.to) && dueOn(booking) === 0;
const isPaid = (booking: Booking, moment: Moment) =>
  moment.books.paymentsOf(booking.orderId).some((payment) => buys(payment, booking, moment));
const isPaidAs = (instant: boolean) => (booking: Booking, moment: Moment) =>
  booking.instantBook === instant && isPaid(booking, moment);

// prettier-ignore
const rules: Record<string, Rule> = {
  payInstant:   { from: "pending_payment", to: "confirmed",          tells: both, when: isPaidAs(true) },
  payRequest:   { from: "pending_payment", to: "requested",          tells: both, when: isPaidAs(false) },
  release:      { from: "pending_payment", to: "expired",            tells: [] },
  lapseHold:    { from: "pending_payment", to: "expired",            tells: [],   when: hasLapsed },
  loseHold:     { from: "pending_payment", to: "expired",            tells: ["guest"] },
  revive:       { from: "expired",         to: "pending_payment",    tells: [],   when: isPaid },
  accept:       { from: "requested",       to: "confirmed",          tells: both },
  reject:       { from: "requested",       to: "rejected",           tells: both, keeps: nothing },
  withdraw:     { from: "requested",       to: "cancelled_by_guest", tells: both, keeps: nothing },
  lapseRequest: { from: "requested",       to: "expired",            tells: both, keeps: nothing, when: hasLapsed },
  staffDecline: { from: "requested",       to: "cancelled_by_staff", tells: both, keeps: nothing },
  guestCancel:  { from: "confirmed",       to: "cancelled_by_guest", tells: both, keeps: keptByPolicy },
  lapseBalance: { from: "confirmed",       to: "cancelled_by_guest", tells: both, keeps: keptByPolicy, when: isUnpaid },
  ownerCancel:  { from: "confirmed",       to: "cancelled_by_owner", tells: both, keeps: nothing },
  staffCancel:  { from: "confirmed",       to: "cancelled_by_staff", tells: both, keeps: unchosen },
  complete:     { from: "confirmed",       to: "completed",          tells: both, when: isOver },
};

/** Judges a move that the server made, and follows it. Gives the people who must be told. */
export function follow(booking: Booking, move: string, moment: Moment) {
  const { label, status, listing } = booking;
  const { now } = moment;
  const rule = rules[move];
  ensure("moves", rule?.from === status, `${label} made ${move} from ${status}.`);
  const hasCause = rule.when?.(booking, moment) ?? booking.awaited?.move === move;
  ensure("moves", hasCause, `${label} made ${move} without cause.`);

  if (rule.keeps) {
    const kept = rule.keeps(booking, now);
    const spared = move === "staffCancel" && kept > 0 ? booking.absorbed : 0;
    booking.refunded += Math.max(0, inHand(booking) - kept);
    booking.cancellationFee = kept + spared;
    if (booking.cancellationFee > 0) booking.earnsAt = midnightAfter(booking.from);
  }
  if (status === "pending_payment") booking.deadline = Math.min(booking.deadline, now);
  booking.proven = false;
  booking.change = undefined;
  if (move === "payInstant" || move === "payRequest") {
    ensureFree(listing, booking, now, label);
    booking.sold = true;
    booking.paid = booking.payNow;
    booking.balanceDueAt = Math.max(firstDeadline(booking), now + hour);
    booking.deadline = Math.min(now + 24 * hour, booking.from - 3 * hour);
  }
  if (move === "ownerCancel") listing.blocks.push({ from: booking.from, to: booking.to });
  if (move === "complete") booking.firstShare = shareAfterGst(booking);
  if (booking.awaited?.move === move) booking.awaited = undefined;
  Object.assign(booking, { status: rule.to, lastMove: move });
  return rule.tells.map((party) => (party === "guest" ? booking.guest : listing.owner));
}

/** Whether this payment, if the server learned of it now, should buy the stay. */
export function buys(payment: Payment, booking: Booking, { model, now }: Moment) {
  const { guest, listing, deadline } = booking;
  if (!payment.captured || booking.sold || booking.lastMove === "loseHold") return false;
  if (isHeld(booking, now)) return now < lastChance(booking);

  const onlySeenLate = booking.status === "pending_payment" && payment.created_at * 1000 < deadline;
  const movedOn = model.bookings.some(
    (other) => other.guest === guest && other !== booking && other.createdAt >= deadline,
  );
  const offer = model.offers.get(booking.offerId!);
  return (
    (onlySeenLate || now <= deadline + 30 * minute) &&
    now < lastChance(booking) &&
    !guest.deleted &&
    !movedOn &&
    !(offer && (offer.withdrawn || isUsed(offer))) &&
    isOnSale(listing) &&
    !isClosed(listing.terms, booking.wanted) &&
    isFree(listing, booking, now)
  );
}

/** The timed rules have just run, so nothing may be overdue. */
export function followSweeps(moment: Moment) {
  for (const booking of moment.model.bookings) {
    const { status, earnsAt = Infinity } = booking;
    const isWaiting = status === "pending_payment" || status === "requested";
    const isOverdue = isWaiting
      ? !booking.proven && hasLapsed(booking, moment)
      : status === "confirmed" && isOver(booking, moment);
    ensure("moves", !isOverdue, `${booking.label} is still ${status} after its time.`);
    const hasProof = [...booking.charges.values()].some(({ proven }) => proven);
    const hasBegun = moment.now >= booking.from;
    const isLongOverdue =
      !hasProof && !hasBegun && isUnpaid(booking, { ...moment, now: moment.now - 31 * minute });
    ensure("moves", !isLongOverdue, `${booking.label} still stands with its balance unpaid.`);
    const isStale = booking.change && !liveChange(booking, moment.now);
    ensure("moves", !isStale, `A change of ${booking.label} is still open after its time.`);
    const { problem } = booking;
    if (problem?.heldUntil && problem.heldUntil <= moment.now) booking.problem = { id: problem.id };
    if (earnsAt <= moment.now) booking.firstShare ??= shareAfterGst(booking);
  }
}
