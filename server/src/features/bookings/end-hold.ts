import { instantOf } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatInstant } from "@amrai/core/wording";
import type { Tx } from "../../platform/database";
import { stockWords } from "../../platform/stock-words";
import { noticeWords } from "../notifications/wording";
import { awaitedUntil } from "./awaited-payment";
import { findBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { dropOpenChange } from "./changes/end-change";
import { makeMove } from "./make-move";
import { tell } from "./notices";

/** Ends a hold or a request whose time has run out, and leaves any other booking as it is. */
export async function lapseIfDue(
  tx: Tx,
  booking: LockedBooking,
  now: Date,
): Promise<LockedBooking> {
  if (!booking.expiresAt || now < booking.expiresAt) return booking;
  if (booking.status === "requested") return makeMove(tx, booking, "lapseRequest", { now });
  if (booking.status !== "pending_payment") return booking;
  await warnIfAwaited(tx, booking, now);
  return makeMove(tx, booking, "lapseHold", { now, reason: stockWords.holdUnpaid });
}

/** A guest who believes that nothing is booked may book elsewhere, and then have two stays. */
async function warnIfAwaited(tx: Tx, booking: LockedBooking, now: Date) {
  const { until } = await tx
    .selectFrom("bookings")
    .select(awaitedUntil(now).as("until"))
    .where("id", "=", booking.id)
    .executeTakeFirstOrThrow();
  if (!until) return;
  const words = paymentAwaited({ place: booking.propertyName, until: instantOf(until) });
  await tell(tx, booking, "guest", { ...words, type: "payment_awaited" }, now);
}

const paymentAwaited = noticeWords(
  "payment_awaited",
  ({ place, until }: { place: string; until: Instant }) => ({
    title: t("Your payment may still arrive"),
    body: t(
      "{place}: your bank hasn't confirmed it. If it does by {deadline} and the dates are free, your booking goes ahead. Open the trip if you no longer want it.",
      { place, deadline: formatInstant(until) },
    ),
  }),
);

/** Ends a hold, or a change, whose nights can no longer be sold. The caller holds the lock. */
export async function loseHold(tx: Tx, id: string, reason: string, now: Date) {
  const booking = await lapseIfDue(tx, await findBooking(tx, { id }), now);
  if (booking.status === "confirmed") await dropOpenChange(tx, booking, now);
  if (booking.status === "pending_payment")
    await makeMove(tx, booking, "loseHold", { now, reason });
}

export async function loseHoldsAt(tx: Tx, propertyId: string, now: Date) {
  const holds = await tx
    .selectFrom("occupancy")
    .innerJoin("bookings", "bookings.id", "sourceId")
    .select("bookings.id")
    .where("occupancy.propertyId", "=", propertyId)
    .where("occupancy.expiresAt", ">", now)
    .orderBy("bookings.startsAt")
    .execute();
  for (const { id } of holds) await loseHold(tx, id, stockWords.offSale, now);
}
