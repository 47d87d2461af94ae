import { after, hourMs } from "@amrai/core/dates";
import { payoutDelayHours } from "@amrai/core/payouts";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { openCatchUps } from "../transfers/catch-ups";
import { pursuitOf, queueTransfer } from "../transfers/pursue-transfer";
import { addToDebt, leastPayout } from "./debts";
import { insertPayout } from "./payout-rows";
import { payouts } from "./payouts";
import { hasUndecidedLoss } from "./stops";

export const pursuePayout = pursuitOf(payouts);

export async function queueDuePayouts(deps: Deps) {
  const due = await oldestFirst(deps.db)
    .where("checkAt", "<=", deps.clock.now())
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, due, ({ id }) => queueTransfer(payouts, deps.db, id));
}

type Bookings = { id: string } | { propertyId: string } | { ownerId: string };

/** Whatever kept these bookings' payouts waiting may be over, so those that are due go now. */
export async function wakePayouts(db: Db, bookings: Bookings, now: Date) {
  const waiting = await oldestFirst(db)
    .where(
      "bookingId",
      "in",
      db
        .selectFrom("bookings")
        .select("id")
        .where((eb) => eb.and(bookings)),
    )
    .where("payouts.status", "in", ["scheduled", "failed", "reversed"])
    .where((eb) =>
      eb("attempts", ">", 0).or("payouts.createdAt", "<=", after(now, -payoutDelayHours * hourMs)),
    )
    .execute();
  for (const { id } of waiting) {
    const payout = db.updateTable("payouts").set({ checkAt: now }).where("id", "=", id);
    await payout.where("checkAt", ">", now).execute();
    await queueTransfer(payouts, db, id);
  }
}

/** An owner's debt comes out of their oldest booking first. */
const oldestFirst = (db: Db) =>
  db
    .selectFrom("payouts")
    .innerJoin("bookings", "bookings.id", "payouts.bookingId")
    .select("payouts.id")
    .orderBy("checkAt")
    .orderBy("bookings.createdAt");

/** What we owe an owner beyond their payouts goes by itself, since they may never have another. */
export async function payOwnersCredits(deps: Deps) {
  const { db, clock } = deps;
  if ((await openCatchUps(db, "payout")).length > 0) return;
  const inCredit = await db
    .selectFrom("ownerDebts")
    .select(["ownerId as id", "bookingId"])
    .where("amount", "<=", (eb) => eb.lit(-leastPayout))
    // After a restore, a credit can be a deduction for a refund that staff have yet to explain.
    .where((eb) => eb.not(hasUndecidedLoss(eb.ref("ownerDebts.ownerId"))))
    .orderBy("since")
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, inCredit, ({ id: ownerId, bookingId }) =>
    db.transaction().execute(async (tx) => {
      const now = clock.now();
      const amount = -(await addToDebt(tx, { ownerId, bookingId }, 0, now));
      if (amount < leastPayout) return;
      await addToDebt(tx, { ownerId, bookingId }, amount, now);
      const earlier = tx.selectFrom("payouts").select("id").where("bookingId", "=", bookingId);
      const extra = (await earlier.execute()).length;
      await insertPayout(tx, { ownerId, bookingId, extra, share: 0, amount, checkAt: now }, now);
    }),
  );
}
