import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { enqueue } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { GatewayUnavailable } from "../../ports/gateway";
import { settlePayment } from "../bookings/settle-payment";
import { completeStays, shareOutCancelledStays } from "../bookings/timed-rules";
import { lookAtDisputes } from "../disputes/note-dispute";
import { lostEntries, recoverJournal } from "../journal/journal";
import { noteDifference } from "../ledger/differences";
import { queueDueRefunds } from "../payments/pursue-refund";
import { noteRefund } from "../payments/refunds";
import { queueDuePayouts } from "../payouts/pursue-payout";
import { notePayout } from "../payouts/payouts";
import { beginCatchUp, endCatchUps, openCatchUps } from "../transfers/catch-ups";
import { attentionSource } from "./attention-source";
import { uncomparedSince } from "./reconcile";

/** A server can't tell that its database was restored from a dump, so every start assumes it. */
export async function stopMoneyUntilCaughtUp({ db, clock }: Deps) {
  if (!(await db.selectFrom("users").select("id").limit(1).executeTakeFirst())) return;
  await beginCatchUp(db, clock.now());
  await enqueue(db, catchUpJob, {}, "start");
}

export const catchUpJob: Job<object> = {
  name: "catch-up",
  lane: "gateway",
  priority: "first",
  run: catchUp,
};

/** Takes in whatever the journal and Razorpay know and the database doesn't, and lets money move. */
export async function catchUp(deps: Deps) {
  const { db, clock, log, payments, payouts } = deps;
  const forRefunds = await openCatchUps(db, "refund");
  const forPayouts = await openCatchUps(db, "payout");
  if (forRefunds.length + forPayouts.length === 0) return;
  await readJournal(deps);
  const to = clock.now();
  const gap = { from: await uncomparedSince(db, to), to };
  try {
    for await (const payment of payments.paymentsBetween(gap)) await settlePayment(deps, payment);
    for await (const refund of payments.refundsBetween(gap)) await noteRefund(deps, refund);
    await lookAtDisputes(deps);
    // Refunds go on from here, even if RazorpayX can't be reached.
    await endCatchUps(db, forRefunds);
    await queueDueRefunds(deps);

    // The stays that ended in the gap get their payouts first, for RazorpayX's records to meet.
    await completeStays(deps);
    await shareOutCancelledStays(deps);
    for await (const payout of payouts.payoutsBetween(gap)) await notePayout(deps, payout);
    await endCatchUps(db, forPayouts);
    await queueDuePayouts(deps);
  } catch (err) {
    if (!(err instanceof GatewayUnavailable)) throw err;
    log.warn({ err }, "Money waits until Razorpay's books can be read");
  }
}

async function readJournal(deps: Deps) {
  const { db, clock } = deps;
  const starts = await openCatchUps(db, "journal");
  if (!starts[0]) return;
  await recoverJournal(deps, starts[0].startedAt);
  for (const kind of ["takeover", "bank_entry"] as const) {
    for (const entry of await lostEntries(db, kind)) {
      await noteDifference(db, `${kind}_lost`, entry, clock.now());
    }
  }
  await endCatchUps(db, starts);
}

export const slowCatchUp = attentionSource({
  select: (db, arg) =>
    db
      .selectFrom("catchUps")
      .select("book")
      .where(
        "id",
        "=",
        db.selectFrom("catchUps").select((eb) => eb.fn.min("id").as("first")),
      )
      .where("startedAt", "<", sql<Date>`${arg("now")}::timestamptz - interval '15 minutes'`),
  orderBy: ["startedAt", "id"],
  present: ({ book }) => ({
    kind: "job",
    title: `${book === "refund" ? "Refunds and payouts" : "Payouts"} are waiting`,
    details: [
      "Since it started, Amrai has not been able to read its file store or Razorpay's books, and it sends nothing until it has.",
      "It tries every minute. Pass this on to whoever runs the server.",
    ],
    actions: [],
  }),
});
