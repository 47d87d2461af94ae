import { completesAt, isOpen, moves, requestDeadline, statusNames } from "@amrai/core/lifecycle";
import type { Move, MoveName } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import { ownerShare } from "@amrai/core/pricing";
import { policyRefund } from "@amrai/core/refunds";
import type { Tx } from "../../platform/database";
import { conflict } from "../../platform/errors";
import { blockPeriod } from "../calendar/blocks";
import { occupy, vacate } from "../calendar/occupancy";
import { oweRefund } from "../payments/owe-refund";
import { updateBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { announceMove } from "./notices";
import { shareOut } from "./share-out";

interface Circumstances {
  now: Date;
  reason?: string;
  chosenRefund?: Paise;
}

/** Applies one row of the lifecycle to a locked booking. Nothing else changes a status. */
export async function makeMove(
  tx: Tx,
  before: LockedBooking,
  name: MoveName,
  { now, reason, chosenRefund }: Circumstances,
): Promise<LockedBooking> {
  ensureOpen(name, before, now);
  const move = moves[name];
  const refund = chosenRefund ?? refundFor(name, before, now);
  const changes = changesFor(move, before, refund, now);
  const booking = { ...before, ...changes };

  await updateBooking(tx, booking.id, changes);
  await tx
    .insertInto("bookingMoves")
    .values({ bookingId: booking.id, move: name, reason, madeAt: now })
    .execute();
  await updateCalendar(tx, booking, move, now);
  if (booking.paymentId) {
    await oweRefund(tx, { paymentId: booking.paymentId, amount: refund, cause: "ended" }, now);
  }
  if (move.to === "completed") await shareOut(tx, booking, now);
  await announceMove(tx, { ...booking, refund }, name, now);
  return booking;
}

export function refundFor(name: MoveName, booking: LockedBooking, now: Date): Paise {
  const { refund } = moves[name];
  if (refund === "policy") return policyRefund(booking, now);
  return refund === "full" ? booking.total : 0;
}

export function ensureOpen(name: MoveName, booking: LockedBooking, now: Date) {
  if (isOpen(name, booking, now)) return;
  if (booking.status !== moves[name].from) {
    throw conflict(
      "wrong_status",
      `That can't be done now. The booking's status is: ${statusNames[booking.status]}.`,
    );
  }
  throw conflict(
    "too_late",
    moves[name].before === "startsAt"
      ? "The stay has begun, so only our staff can cancel it. Please contact support."
      : "The time for this ran out, and the booking has expired.",
  );
}

function changesFor(move: Move, booking: LockedBooking, refund: Paise, now: Date) {
  const changes = {
    status: move.to,
    paymentId: booking.paymentId,
    expiresAt: deadlineAfter(move, booking, now),
  };
  if (!move.refund) return changes;
  return {
    ...changes,
    ownerPayout: ownerShare(booking, refund),
    cancelledBy: (["guest", "owner", "staff"] as const).find(
      (by) => move.to === `cancelled_by_${by}`,
    ),
    // What the guest doesn't get back is shared out on the day after check-in.
    earnsAt: refund < booking.total ? completesAt(booking.checkIn) : null,
  };
}

function deadlineAfter({ to }: Move, { startsAt, expiresAt }: LockedBooking, now: Date) {
  if (to === "requested") return requestDeadline(startsAt, now);
  if (to === "expired") return expiresAt && expiresAt < now ? expiresAt : now;
  return null;
}

async function updateCalendar(
  tx: Tx,
  booking: LockedBooking,
  { from, to, refund }: Move,
  now: Date,
) {
  const { id, propertyId, startsAt, endsAt } = booking;
  if (from === "pending_payment" || refund) await vacate(tx, id);
  if (from === "pending_payment" && to !== "expired") {
    await occupy(tx, { propertyId, kind: "stay", sourceId: id, startsAt, endsAt }, now);
  }
  if (to === "cancelled_by_owner") await blockPeriod(tx, propertyId, { startsAt, endsAt }, now);
}
