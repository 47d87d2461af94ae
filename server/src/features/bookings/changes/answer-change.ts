import { after, minuteMs } from "@amrai/core/dates";
import { holdMinutes } from "@amrai/core/lifecycle";
import type { Party } from "@amrai/core/lifecycle";
import { showChange } from "@amrai/core/show-change";
import { t } from "@amrai/core/translate";
import type { Db, Tx } from "../../../platform/database";
import type { Deps } from "../../../platform/deps";
import { conflict, notFound } from "../../../platform/errors";
import { lockProperty } from "../../listings/lock-property";
import { chargesOf } from "../../payments/charges";
import { askForPayment } from "../ask-for-payment";
import { withBooking } from "../booking-rows";
import type { BookingKey, LockedBooking } from "../booking-rows";
import { hasRunOut, openChangeOf, updateChange } from "./change-rows";
import type { Change } from "./change-rows";
import { endChange } from "./end-change";
import { makeChange } from "./make-change";
import { ensureAsAgreed, ensureChangeable, ensureNotSuspended, figuresMoved } from "./quote-change";
import type { Agreed } from "./quote-change";

/** One side accepts, rejects or withdraws a change. `key` names the change's booking, as that side's own. */
interface Decision {
  id: string;
  by: Party;
  hostId?: string;
  key: BookingKey;
}

export async function bookingOfChange({ db }: Deps, id: string) {
  const change = db.selectFrom("bookingChanges").select("bookingId").where("id", "=", id);
  return (await change.executeTakeFirstOrThrow(() => notFound("booking"))).bookingId;
}

export async function acceptChange(deps: Deps, decision: Decision, expected?: Agreed) {
  const made = await withBooking(deps, decision.key, async (tx, booking, now) => {
    const change = await changeAwaiting(tx, booking, decision, now);
    await noteHost(tx, decision);
    ensureChangeable(booking, now);
    ensureNotSuspended(await lockProperty(tx, booking.propertyId));
    if (decision.by === "owner") return acceptAsOwner(tx, booking, change, now);

    const figures = showChange(booking, change.after, now);
    ensureAsAgreed(figures, expected);
    return figures.payNow > 0 ? undefined : makeChange(tx, booking, change, { agreedAt: now }, now);
  });
  return made ?? askGuestToPay(deps, decision, expected);
}

export const rejectChange = (deps: Deps, decision: Decision, reason?: string) =>
  withBooking(deps, decision.key, async (tx, booking, now) => {
    const change = await changeAwaiting(tx, booking, decision, now);
    await noteHost(tx, decision);
    return endChange(tx, booking, change, { status: "rejected", reason }, now);
  });

export const withdrawChange = (deps: Deps, decision: Decision) =>
  withBooking(deps, decision.key, async (tx, booking, now) => {
    const change = await changeStillOpen(tx, booking, decision, now);
    await noteHost(tx, decision);
    if (change.proposedBy !== decision.by) {
      throw conflict("wrong_side", t("Only the side that proposed a change can withdraw it."));
    }
    return endChange(tx, booking, change, { status: "withdrawn" }, now);
  });

async function noteHost(tx: Tx, { id, hostId }: Decision) {
  if (hostId) await updateChange(tx, id, { hostId });
}

async function acceptAsOwner(tx: Tx, booking: LockedBooking, change: Change, now: Date) {
  const { id, paymentId, createdAt: agreedAt } = change;
  const charge = await chargesOf(tx, booking.id).where("changeId", "=", id).executeTakeFirst();
  const paid = charge && paymentId ? { ...charge, paymentId } : undefined;
  return makeChange(tx, booking, change, { agreedAt, paid }, now);
}

/** The guest accepts a dearer change by paying for it. Until then, it stays open as it was. */
async function askGuestToPay(deps: Deps, decision: Decision, expected?: Agreed) {
  const charge = await askForPayment(deps, decision.key, async (db, booking, now) => {
    const change = await changeAwaiting(db, booking, decision, now);
    const figures = showChange(booking, change.after, now);
    ensureAsAgreed(figures, expected);
    if (figures.payNow === 0) throw figuresMoved();
    const dueAt = new Date(Math.min(+change.expiresAt, +after(now, holdMinutes * minuteMs)));
    const about = { payerId: booking.guestId, changeId: change.id };
    return { ...about, purpose: "change", amount: figures.payNow, dueAt };
  });
  return { ...charge, id: decision.id, status: "awaiting_guest" as const };
}

async function changeAwaiting(db: Db, booking: LockedBooking, decision: Decision, now: Date) {
  const change = await changeStillOpen(db, booking, decision, now);
  if (change.status === `awaiting_${decision.by}`) return change;
  throw conflict("wrong_side", t("This change is not waiting for your answer."));
}

async function changeStillOpen(db: Db, booking: LockedBooking, { id }: Decision, now: Date) {
  const change = await openChangeOf(db, booking.id);
  if (change?.id === id && !hasRunOut(change, now)) return change;
  throw conflict(
    "change_ended",
    t("This change is no longer open. The booking shows what came of it."),
  );
}
