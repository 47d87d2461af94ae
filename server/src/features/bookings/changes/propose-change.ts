import { t } from "@amrai/core/translate";
import { randomUUID } from "node:crypto";
import { answerDeadline, changeLimits } from "@amrai/core/changes";
import { after as later, dayMs, minuteMs } from "@amrai/core/dates";
import { holdMinutes } from "@amrai/core/lifecycle";
import type { Party } from "@amrai/core/lifecycle";
import type { Paise } from "@amrai/core/money";
import type { StayRequest } from "@amrai/core/plan-stay";
import type { Db, Tx } from "../../../platform/database";
import type { Deps } from "../../../platform/deps";
import { conflict } from "../../../platform/errors";
import { countAgainstLimit } from "../../../platform/rate-limits";
import { addCharge, openOrder } from "../../payments/charges";
import { orders } from "../ask-for-payment";
import { findBooking, withBooking } from "../booking-rows";
import type { BookingKey, LockedBooking } from "../booking-rows";
import { balanceReceipt } from "../lost-charges";
import { ensureWithinLimit } from "../charge-balance";
import { announceProposal } from "./change-notices";
import { changeColumns, hasRunOut, newTimeOf } from "./change-rows";
import { lapseChangeIfDue } from "./end-change";
import { makeChange } from "./make-change";
import { holdNewTime } from "./new-time";
import { ensureAsAgreed, figuresMoved, planChange } from "./quote-change";
import type { Agreed } from "./quote-change";

interface Proposal extends StayRequest {
  by: Party;
  price?: Paise;
  hostId?: string;
  expectedTotal: Paise;
  expected?: Agreed;
}

type Plan = Awaited<ReturnType<typeof planProposal>>;

export async function proposeChange(deps: Deps, key: BookingKey, proposal: Proposal) {
  const { db, clock } = deps;
  const id = randomUUID();
  // A first look, with no lock, so that a proposal which will be refused opens no order.
  const seen = await findBooking(db, key);
  const { amount } = await planProposal(db, seen, proposal, clock.now(), deps);
  if (amount > 0) await countAgainstLimit(deps, orders, key.id);
  // Its payment may take in the balance, which must stay paid even if a restore loses the change.
  const receipt = seen.balanceDueAt ? balanceReceipt(seen.id) : id;
  const orderId = amount > 0 ? await openOrder(deps, { amount, receipt }) : null;

  return withBooking(deps, key, async (tx, booking, now) => {
    await lapseChangeIfDue(tx, booking, now);
    const plan = await planProposal(tx, booking, proposal, now, deps);
    if (plan.amount !== amount) throw figuresMoved();
    const { by: proposedBy, hostId } = proposal;
    const change = await writeChange(tx, booking, { ...plan, id, proposedBy, hostId }, now);

    if (orderId) {
      const charge = { amount, orderId, dueAt: change.expiresAt };
      const about = { bookingId: booking.id, payerId: booking.guestId, changeId: id };
      await addCharge(tx, { ...charge, ...about, purpose: "change", createdAt: now });
      return { ...change, ...charge };
    }
    if (!change.needsAnswer) return makeChange(tx, booking, change, { agreedAt: now }, now);
    await announceProposal(tx, booking, change, now);
    return { ...change, orderId };
  });
}

async function planProposal(
  db: Db,
  booking: LockedBooking,
  proposal: Proposal,
  now: Date,
  deps: Deps,
) {
  const number = await nextNumber(db, booking.id, proposal.by, now);
  const { before, after, quote } = await planChange(db, booking, proposal, now);
  if (quote.total !== proposal.expectedTotal) throw figuresMoved();
  ensureAsAgreed(quote, proposal.expected);
  ensureWithinLimit(deps, quote.payNow, t("Make this change in smaller steps."));
  const amount = proposal.by === "guest" ? quote.payNow : 0;
  return { number, before, after, amount, needsAnswer: quote.needsAnswer };
}

/** A proposal keeps its new nights off sale and writes to the other side, so they are limited. */
async function nextNumber(db: Db, bookingId: string, by: Party, now: Date) {
  const earlier = await db
    .selectFrom("bookingChanges")
    .select(changeColumns)
    .where("bookingId", "=", bookingId)
    .execute();
  if (earlier.some((change) => !change.endedAt && !hasRunOut(change, now))) {
    throw conflict(
      "change_open",
      t("Another change to this booking is waiting. Settle that first."),
    );
  }
  const theirs = earlier.filter(({ proposedBy }) => proposedBy === by);
  if (theirs.length >= changeLimits.inAll) {
    throw conflict(
      "too_many_changes",
      t("This booking has had all the changes that it can. Please contact support."),
    );
  }
  if (
    theirs.filter(({ createdAt }) => createdAt > later(now, -dayMs)).length >= changeLimits.daily
  ) {
    throw conflict(
      "too_many_changes",
      t("You have proposed {count} changes in 24 hours. Try again tomorrow.", {
        count: changeLimits.daily,
      }),
    );
  }
  return earlier.length + 1;
}

async function writeChange(
  tx: Tx,
  booking: LockedBooking,
  { amount, ...plan }: Plan & { id: string; proposedBy: Party; hostId?: string },
  now: Date,
) {
  const { before, after, proposedBy } = plan;
  const wait =
    amount > 0
      ? ({ status: "awaiting_payment", expiresAt: later(now, holdMinutes * minuteMs) } as const)
      : ({
          status: proposedBy === "guest" ? "awaiting_owner" : "awaiting_guest",
          expiresAt: answerDeadline(before, after, now),
        } as const);
  const change = { ...plan, ...wait, bookingId: booking.id, createdAt: now };
  await tx
    .insertInto("bookingChanges")
    .values({ ...change, before: JSON.stringify(before), after: JSON.stringify(after) })
    .execute();
  await holdNewTime(tx, booking, { time: newTimeOf(change), ...wait }, now);
  return change;
}
