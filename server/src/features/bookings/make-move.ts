import { deadlineOf, reckon } from "@amrai/core/bill";
import { completesAt, isOpen, moves, requestDeadline, statusNames } from "@amrai/core/lifecycle";
import type { Move, MoveName } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { Tx } from "../../platform/database";
import { conflict } from "../../platform/errors";
import { insertRow } from "../../platform/statement";
import { blockPeriod } from "../calendar/blocks";
import { occupy, vacate } from "../calendar/occupancy";
import { noteMove } from "../threads/booking-events";
import { balanceDates, noBalance } from "./balance-dates";
import { updateBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { dropOpenChange } from "./changes/end-change";
import { announceMove } from "./notices";
import { refundPayers } from "./refund-payers";
import { shareOut } from "./share-out";

interface Circumstances {
  now: Date;
  /** Who made it. Unless given, the guest makes a guest's move, and the owner an owner's. */
  actorId?: string;
  reason?: string;
  chosenRefund?: Paise;
}

/** Applies one row of the lifecycle to a locked booking. Nothing else changes a status. */
export async function makeMove(
  tx: Tx,
  before: LockedBooking,
  name: MoveName,
  { now, actorId = usualActor(name, before), reason, chosenRefund }: Circumstances,
): Promise<LockedBooking> {
  ensureOpen(name, before, now);
  const move = moves[name];
  const refund = chosenRefund ?? refundFor(name, before, now);
  const changes = {
    status: move.to,
    expiresAt: deadlineAfter(move, before, now),
    soldAt: sells(move) ? now : before.soldAt,
    ...(sells(move) && balanceDates(before, now)),
    ...(move.refund && cancellation(move, before, refund, now)),
  };
  const booking = { ...before, ...changes, returned: before.returned + refund };
  const { ownerPayout } = reckon(booking, now);

  await updateBooking(tx, booking.id, { ...changes, ownerPayout });
  const made = { bookingId: booking.id, move: name, actorId, reason, madeAt: now };
  await insertRow(tx, "bookingMoves", made);
  await updateCalendar(tx, booking, move, now);
  if (move.refund) await refundPayers(tx, booking, { amount: refund, cause: "ended" }, now);
  if (move.to === "completed") await shareOut(tx, booking, now);
  await announceMove(tx, { ...booking, refund, ownerPayout }, name, now);
  await noteMove(tx, booking, name, now);
  if (move.from === "confirmed") await dropOpenChange(tx, booking, now);
  return booking;
}

export function refundFor(name: MoveName, booking: LockedBooking, now: Date): Paise {
  const { refund } = moves[name];
  const { refundable, inHand } = reckon(booking, judgedAt(booking, now));
  if (refund === "policy") return refundable;
  return refund === "full" ? inHand : 0;
}

export function ensureOpen(name: MoveName, booking: LockedBooking, now: Date) {
  if (isOpen(name, booking, now)) return;
  if (booking.status !== moves[name].from) {
    throw conflict(
      "wrong_status",
      t("That can't be done now. The booking's status is: {status}.", {
        status: statusNames[booking.status],
      }),
    );
  }
  throw conflict(
    "too_late",
    moves[name].before === "startsAt"
      ? t("The stay has begun, so only our staff can cancel it. Please contact support.")
      : t("The time for this ran out, and the booking has expired."),
  );
}

function usualActor(name: MoveName, booking: LockedBooking) {
  const { by } = moves[name];
  return by === "guest" || by === "owner" ? booking[`${by}Id`] : undefined;
}

/** A booking whose balance is overdue ends as it would have at the balance's deadline. */
const judgedAt = (booking: LockedBooking, now: Date) =>
  booking.balanceDueAt && now > deadlineOf(booking) ? deadlineOf(booking) : now;

const sells = ({ from, to }: Move) => from === "pending_payment" && to !== "expired";

function cancellation(move: Move, booking: LockedBooking, refund: Paise, now: Date) {
  const cancellationFee = feeFor(move, booking, refund, now);
  return {
    ...noBalance,
    cancellationFee,
    cancelledBy: (["guest", "owner", "staff"] as const).find(
      (by) => move.to === `cancelled_by_${by}`,
    ),
    // What the guest doesn't get back is shared out on the day after check-in.
    earnsAt: cancellationFee > 0 ? completesAt(booking.checkIn) : null,
  };
}

/**
 * An earlier refund that the platform absorbed still costs the owner nothing, unless the guest now
 * gets everything back.
 */
export function feeFor(move: Move, booking: LockedBooking, refund: Paise, now: Date): Paise {
  const { kept, inHand } = reckon(booking, judgedAt(booking, now));
  if (move.refund === "policy") return kept;
  return refund < inHand ? inHand - refund + booking.absorbed : 0;
}

function deadlineAfter({ to }: Move, { startsAt, expiresAt }: LockedBooking, now: Date) {
  if (to === "requested") return requestDeadline(startsAt, now);
  if (to === "expired") return expiresAt && expiresAt < now ? expiresAt : now;
  return null;
}

async function updateCalendar(tx: Tx, booking: LockedBooking, move: Move, now: Date) {
  const { id, propertyId, startsAt, endsAt } = booking;
  if (move.from === "pending_payment" || move.refund) await vacate(tx, id);
  if (sells(move)) {
    await occupy(tx, { propertyId, kind: "stay", sourceId: id, startsAt, endsAt }, now);
  }
  if (move.to === "cancelled_by_owner")
    await blockPeriod(tx, propertyId, { startsAt, endsAt }, now);
}
