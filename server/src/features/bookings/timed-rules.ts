import { addDays, after, dateInIndia, hourMs, instantAt } from "@amrai/core/dates";
import { counted, formatInstant } from "@amrai/core/wording";
import { sql } from "kysely";
import type { Expression, SqlBool } from "kysely";
import type { Tx } from "../../platform/database";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import type { Sweep } from "../../platform/jobs";
import { updateBooking, withBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { lapseIfDue } from "./end-hold";
import { makeMove } from "./make-move";
import { tell } from "./notices";
import { shareOut } from "./share-out";

/** Reminders go out from this hour on the day before arrival. */
const reminderHour = 9;

/** Its nights are already free. The status waits until Razorpay has been asked about its payments. */
export const lapseHolds = timedRule(
  () => sql`status = 'pending_payment'
    and expires_at <= (select asked_at from payment_poll where resume_at is null)`,
  lapseIfDue,
);

export const lapseRequests = timedRule(
  (now) => sql`status = 'requested' and expires_at <= ${now}`,
  lapseIfDue,
);

export const completeStays = timedRule(
  (now) => sql`status = 'confirmed' and check_out < ${dateInIndia(now)}`,
  (tx, booking, now) => makeMove(tx, booking, "complete", { now }),
);

export const shareOutCancelledStays = timedRule((now) => sql`earns_at <= ${now}`, shareOut);

export const remindOfArrivals = timedRule((now) => {
  const today = dateInIndia(after(now, -reminderHour * hourMs));
  const endOfTomorrow = instantAt(addDays(today, 2), "00:00");
  return sql`status = 'confirmed' and not reminded and starts_at > ${now} and starts_at < ${endOfTomorrow}`;
}, remind);

async function remind(tx: Tx, booking: LockedBooking, now: Date) {
  await updateBooking(tx, booking.id, { reminded: true });
  const arrival = `${booking.propertyName}, from ${formatInstant(booking.startsAt)}`;
  const reminder = { type: "arrival_reminder", reminder: true };
  const advice = "Open your trip now, so that the directions are there without signal.";
  await tell(
    tx,
    booking,
    "guest",
    { ...reminder, title: "Your stay is nearly here", body: `${arrival}. ${advice}` },
    now,
  );
  const title = `${counted(booking.guests, "guest")} arriving soon`;
  await tell(tx, booking, "owner", { ...reminder, title, body: `${arrival}.` }, now);
}

/** Acts on each booking that is due, and asks again under its lock, since another process may have been first. */
function timedRule(
  isDue: (now: Date) => Expression<SqlBool>,
  act: (tx: Tx, booking: LockedBooking, now: Date) => Promise<unknown>,
): Sweep {
  return async (deps) => {
    const { db, clock } = deps;
    const due = await db
      .selectFrom("bookings")
      .select("id")
      .where(isDue(clock.now()))
      .orderBy("createdAt")
      .limit(sweepBatch)
      .execute();
    await sweepEach(deps, due, ({ id }) =>
      withBooking(deps, { id }, async (tx, booking, now) => {
        const still = tx.selectFrom("bookings").select("id").where("id", "=", id).where(isDue(now));
        if (await still.executeTakeFirst()) await act(tx, booking, now);
      }),
    );
  };
}
