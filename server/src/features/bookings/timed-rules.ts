import { nextReminder } from "@amrai/core/balance";
import {
  addDays,
  after,
  dateInIndia,
  hourMs,
  instantAt,
  instantOf,
  minuteMs,
} from "@amrai/core/dates";
import { revivalMinutes } from "@amrai/core/lifecycle";
import { sql } from "kysely";
import type { Expression, SqlBool } from "kysely";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import type { Sweep } from "../../platform/jobs";
import { stockWords } from "../../platform/stock-words";
import { isUnpaid } from "../payments/charges";
import { paymentsAreUnread } from "../transfers/catch-ups";
import { graceEnd } from "./balance-dates";
import { updateBooking, withBooking } from "./booking-rows";
import type { LockedBooking } from "./booking-rows";
import { isBeingPaid } from "./changes/change-rows";
import { lapseChangeIfDue } from "./changes/end-change";
import { lapseIfDue } from "./end-hold";
import { askOnceMore } from "./failed-payments";
import { makeMove } from "./make-move";
import { balanceFacts, billFacts, stayFacts } from "./notice-facts";
import { tell } from "./notices";
import { askedUpTo, paymentsAreDown } from "./poll-payments";
import { balanceDue, guestsAreNear, requestExpiring, stayIsNear } from "./reminders";
import { shareOut } from "./share-out";
import { tellCaretakers } from "./tell-caretakers";
import { textAbout } from "./texts";

/** Reminders go out from this hour on the day before arrival. */
const reminderHour = 9;

/** Its nights are already free. The status waits until Razorpay has been asked about its payments. */
export const lapseHolds = timedRule(
  () => sql`status = 'pending_payment' and expires_at <= ${askedUpTo}`,
  lapseIfDue,
);

export const lapseRequests = timedRule(
  (now) => sql`status = 'requested' and expires_at <= ${now}`,
  lapseIfDue,
);

/** Four hours before a request ends, or halfway through one that is shorter than eight. */
export const remindOfRequests = timedRule(
  (now) => sql`status = 'requested' and not hosts_reminded and expires_at > ${now}
    and expires_at - least(interval '4 hours', (expires_at - sold_at) / 2) <= ${now}`,
  async (tx, booking, now) => {
    await updateBooking(tx, booking.id, { hostsReminded: true });
    const words = requestExpiring({
      stay: stayFacts(booking, now),
      expiresAt: instantOf(booking.expiresAt ?? now),
      text: textAbout(booking, "request_expiring", now),
    });
    await tell(tx, booking, "owner", { ...words, type: "request_expiring" }, now);
  },
);

export const lapseChanges = timedRule(
  (now) => sql`id in (
    select booking_id from booking_changes
    where ended_at is null and expires_at <= ${now} and not (${isBeingPaid})
      and (status = 'awaiting_owner' or expires_at <= ${askedUpTo}))`,
  lapseChangeIfDue,
);

/** Each run puts the reminder off too, so the guest hears of the new deadline once payments are back. */
export const postponeBalances = timedRule(
  (now) => sql`balance_due_at < ${graceEnd(now)} and ${paymentsAreDown}`,
  (tx, { id }, now) =>
    updateBooking(tx, id, {
      balanceDueAt: graceEnd(now),
      balanceReminderAt: after(now, 3 * minuteMs),
    }),
);

/**
 * It waits for a proven payment however long that takes, and for one that was begun as a hold would.
 * After a start it waits for the payments that a restore may have lost. A stay that has begun is
 * left to staff. `askedUpTo` is never after now, but only the comparison with now tells PostgreSQL
 * how few are due. Without it, every confirmed booking and every charge would be read each minute.
 */
export const lapseBalances = timedRule(
  (now) => sql`status = 'confirmed' and starts_at > ${now}
    and balance_due_at <= ${now} and balance_due_at <= ${askedUpTo}
    and not ${paymentsAreDown} and not ${paymentsAreUnread}
    and not exists (
      select from charges
      where booking_id = bookings.id and ${isUnpaid} and (
        proven_at is not null or attempted
          and ${askedUpTo} <= balance_due_at + interval '1 minute' * ${sql.lit(revivalMinutes)}))`,
  (tx, booking, now) =>
    makeMove(tx, booking, "lapseBalance", { now, reason: stockWords.balanceUnpaid }),
  askOnceMore,
);

export const remindOfBalances = timedRule(
  (now) => sql`status = 'confirmed' and balance_reminder_at <= ${now} and balance_due_at > ${now}`,
  async (tx, booking, now) => {
    const balanceReminderAt = booking.balanceDueAt && nextReminder(booking.balanceDueAt, now);
    await updateBooking(tx, booking.id, { balanceReminderAt });
    const words = balanceDue({
      stay: stayFacts(booking, now),
      balance: balanceFacts(booking, now),
      bill: billFacts(booking, now),
      text: textAbout(booking, "balance_due", now),
    });
    await tell(tx, booking, "guest", { ...words, type: "balance_due" }, now);
  },
);

export const completeStays = timedRule(
  (now) => sql`status = 'confirmed' and check_out < ${dateInIndia(now)} and balance_due_at is null`,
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
  const { propertyName: place, startsAt, guests } = booking;
  const arrival = { place, startsAt: instantOf(startsAt), guests };
  const reminder = { type: "arrival_reminder", reminder: true };
  await tell(tx, booking, "guest", { ...stayIsNear(arrival), ...reminder }, now);
  await tell(tx, booking, "owner", { ...guestsAreNear(arrival), ...reminder }, now);
  await tellCaretakers(tx, booking, "arrival_reminder", now);
}

/**
 * Acts on each booking that is due, and asks again under its lock, since another process may have
 * been first. `prepare` runs before the lock, so it may call Razorpay. If it gives false, the
 * booking waits for the next run.
 */
function timedRule(
  isDue: (now: Date) => Expression<SqlBool>,
  act: (tx: Tx, booking: LockedBooking, now: Date) => Promise<unknown>,
  prepare?: (deps: Deps, bookingId: string) => Promise<boolean>,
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
    await sweepEach(deps, due, async ({ id }) => {
      if (prepare && !(await prepare(deps, id))) return deps.budget?.leaveWork();
      await withBooking(deps, { id }, async (tx, booking, now) => {
        const still = tx.selectFrom("bookings").select("id").where("id", "=", id).where(isDue(now));
        if (await still.executeTakeFirst()) await act(tx, booking, now);
      });
    });
  };
}
