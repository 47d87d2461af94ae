import { after, dayMs, hourMs } from "@amrai/core/dates";
import { reversibleDays } from "@amrai/core/payouts";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayPayout } from "../../ports/payouts";
import { noteDifference } from "../ledger/differences";
import { kindsPosted, postEntry } from "../ledger/post-entry";
import { idInAttemptKey, isCurrentAttempt } from "../payments/attempts";
import { tellOwner } from "./notices";
import { addToDebt, isUnsent, lockPayout, updatePayout } from "./payout-rows";
import type { Payout } from "./payout-rows";
import { recordRepeat, reverseRepeat } from "./repeated-payouts";

/** After these, it is tried daily: a closed account does not mend within the hour. */
const hourlyAttempts = 3;

/**
 * Takes in what RazorpayX says of a payout, however often. News that it is on its way or paid must
 * be fresh. False if the payout is none of ours.
 */
export function notePayout(deps: Deps, gatewayRecord: GatewayPayout) {
  return onPayout(deps, idInAttemptKey(gatewayRecord.reference), async (tx, payout, now) => {
    if (!isUnsent(payout) && isCurrentAttempt(payout, gatewayRecord.reference, gatewayRecord.id)) {
      return follow(tx, payout, gatewayRecord, now);
    }
    const { bookingId, ownerId } = payout;
    const repeat = { id: gatewayRecord.id, amount: gatewayRecord.amount, bookingId, ownerId };
    const posted = await kindsPosted(tx, gatewayRecord.id);
    if (posted.length > 0) {
      const hasComeBack = isUnsent(gatewayRecord) && !posted.includes("payout_reversed");
      if (hasComeBack) await reverseRepeat(tx, repeat, now);
    } else if (canResume(payout, gatewayRecord)) {
      await follow(tx, await resume(tx, payout, gatewayRecord, now), gatewayRecord, now);
    } else if (gatewayRecord.status === "paid" && gatewayRecord.id !== payout.gatewayId) {
      await recordRepeat(tx, repeat, now);
    }
  });
}

/** `claimed` is the payout as it was before the request that was refused. */
export function noteRefusal(deps: Deps, claimed: Payout, why: string) {
  const { id, attempts, unansweredAt } = claimed;
  return onPayout(deps, id, async (tx, payout, now) => {
    if (payout.attempts === attempts && payout.status === "processing" && !payout.gatewayId) {
      await updatePayout(tx, id, { unansweredAt });
      await markUnpaid(tx, payout, "failed", why, now);
    }
  });
}

export async function markPaid(
  tx: Tx,
  payout: Payout,
  entry: { kind: "payout" | "payout_by_hand"; sourceId: string },
  now: Date,
) {
  const { id, amount, bookingId, ownerId } = payout;
  await updatePayout(tx, id, { status: "paid", failure: null, paidAt: now });
  await postEntry(tx, { ...entry, amount, bookingId, ownerId }, now);
  await tellOwner(tx, "payout_paid", payout, now);
}

/** A payout that was taken over keeps its amount, which someone may already have paid by hand. */
const canResume = (payout: Payout, gatewayRecord: GatewayPayout) =>
  isUnsent(payout) &&
  !isUnsent(gatewayRecord) &&
  gatewayRecord.id !== payout.gatewayId &&
  (!payout.takenOverBy || gatewayRecord.amount === payout.amount);

/** A request has landed after the payout was given up as failed. */
async function resume(
  tx: Tx,
  payout: Payout,
  gatewayRecord: GatewayPayout,
  now: Date,
): Promise<Payout> {
  const underWay = { status: "processing", bankReference: null, checkAt: now } as const;
  await updatePayout(tx, payout.id, underWay);
  if (payout.takenOverBy) {
    await noteDifference(
      tx,
      "payout_overtaken",
      { ...gatewayRecord, bookingId: payout.bookingId },
      now,
    );
  }
  return { ...payout, ...underWay };
}

/** Makes RazorpayX's transfer the payout's own, and takes on its state. */
async function follow(tx: Tx, known: Payout, gatewayRecord: GatewayPayout, now: Date) {
  const changes = {
    attemptKey: gatewayRecord.reference,
    gatewayId: gatewayRecord.id,
    amount: gatewayRecord.amount,
    bankReference: gatewayRecord.bankReference ?? known.bankReference,
    sealedBank: null,
  };
  await updatePayout(tx, known.id, changes);
  // A request that lands late carries what has been withheld since.
  if (gatewayRecord.amount !== known.amount)
    await addToDebt(tx, known.ownerId, gatewayRecord.amount - known.amount);

  const payout = { ...known, ...changes };
  if (gatewayRecord.status === "paid") {
    const reversible = now < after(payout.paidAt ?? now, reversibleDays * dayMs);
    await updatePayout(tx, payout.id, { checkAt: reversible ? after(now, dayMs) : null });
    if (payout.status === "paid") return;
    await markPaid(tx, payout, { kind: "payout", sourceId: gatewayRecord.id }, now);
  } else if (gatewayRecord.status !== "processing") {
    if (payout.status === "paid") {
      const { amount, bookingId, ownerId } = payout;
      const entry = { amount, bookingId, ownerId, sourceId: gatewayRecord.id };
      await postEntry(tx, { ...entry, kind: "payout_reversed" }, now);
    }
    await markUnpaid(tx, payout, gatewayRecord.status, gatewayRecord.failureReason, now);
  }
}

async function markUnpaid(
  tx: Tx,
  payout: Payout,
  status: "failed" | "reversed",
  failure: string | null,
  now: Date,
) {
  const wait = payout.attempts < hourlyAttempts ? hourMs : dayMs;
  const checkAt = payout.takenOverBy ? null : after(now, wait);
  await updatePayout(tx, payout.id, { status, failure, checkAt, sealedBank: null, paidAt: null });
  if (payout.status === "paid" || payout.attempts === 1) {
    await tellOwner(tx, "payout_failed", payout, now);
  }
}

async function onPayout(
  { db, clock }: Deps,
  id: string | undefined,
  work: (tx: Tx, payout: Payout, now: Date) => Promise<void>,
) {
  if (!id) return false;
  return db.transaction().execute(async (tx) => {
    const payout = await lockPayout(tx, "id", id);
    if (payout) await work(tx, payout, clock.now());
    return payout !== undefined;
  });
}
