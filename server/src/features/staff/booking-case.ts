import { accountNames, entryKinds } from "@amrai/core/ledger";
import { openMoves } from "@amrai/core/lifecycle";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { readBooking } from "../bookings/read-booking";
import { payoutActions, refundActions, reviewActions } from "./open-actions";
import { selectLog } from "./staff-log";

const transferColumns = ["status", "gatewayId", "bankReference", "failure", "takenOverBy"] as const;

export async function bookingCase(deps: Deps, id: string) {
  const { db } = deps;
  const booking = await readBooking(deps, { id });
  const [guest, owner, refunds, payout, review, ledger, log] = await Promise.all([
    person(db, booking.guestId),
    person(db, booking.ownerId),
    refundsOf(db, id),
    db
      .selectFrom("payouts")
      .select(["id", "amount", "held", ...transferColumns])
      .where("bookingId", "=", id)
      .executeTakeFirst(),
    db
      .selectFrom("reviews")
      .select(["id", "stars", "text", "hidden"])
      .where("bookingId", "=", id)
      .executeTakeFirst(),
    ledgerOf(db, id),
    selectLog(db).where("subjectId", "=", id).execute(),
  ]);
  return {
    ...booking,
    guest,
    owner,
    refunds,
    ledger,
    log,
    cancellable: openMoves("staff", booking, deps.clock.now()).length > 0,
    refundable: booking.sold ? booking.total - booking.refundAmount : 0,
    payout: payout ? { ...payout, actions: payoutActions(payout) } : null,
    review: review ? { ...review, actions: reviewActions(review) } : null,
  };
}

function person(db: Db, id: string) {
  return db
    .selectFrom("users")
    .select(["name", "email", "phone"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
}

async function refundsOf(db: Db, bookingId: string) {
  const rows = await db
    .selectFrom("refunds")
    .innerJoin("payments", "payments.id", "refunds.paymentId")
    .select(["refunds.id", "refunds.amount", ...transferColumns])
    .where("bookingId", "=", bookingId)
    .orderBy("createdAt")
    .execute();
  return rows.map((refund) => ({ ...refund, actions: refundActions(refund) }));
}

async function ledgerOf(db: Db, bookingId: string) {
  const entries = await db
    .selectFrom("ledgerEntries")
    .select(["kind", "debit", "credit", "amount", "postedAt"])
    .where("bookingId", "=", bookingId)
    .orderBy("id")
    .execute();
  return entries.map(({ kind, debit, credit, ...entry }) => ({
    ...entry,
    name: entryKinds[kind].name,
    debit: accountNames[debit],
    credit: accountNames[credit],
  }));
}
