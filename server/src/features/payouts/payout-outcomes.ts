import { after, dayMs, hourMs } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import { reversibleDays } from "@amrai/core/payouts";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayPayout } from "../../ports/payouts";
import { postEntry } from "../ledger/post-entry";
import { notify } from "../notifications/notify";
import { addToDebt, isUnsent, lockPayout, updatePayout } from "./payout-rows";
import type { Payout } from "./payout-rows";

/** After these, it is tried daily: a closed account does not mend within the hour. */
const hourlyAttempts = 3;

/** Takes in what RazorpayX says of a payout, however late or often. */
export function notePayout(deps: Deps, news: GatewayPayout, source: "answer" | "webhook") {
  return onAttempt(deps, news.reference ?? "", async (tx, known, now) => {
    if (known.gatewayId !== null && known.gatewayId !== news.id) return;
    const hasEnded = news.status === "failed" || news.status === "reversed";
    // The attempt is known to be over, so the news is older than that, or adds nothing.
    if (isUnsent(known) && (known.gatewayId !== null || hasEnded)) return;

    const payout = await adopt(tx, known, news, now);
    if (news.status === "paid") {
      // A repeated webhook can be older than a reversal, so only an answer moves the watch on.
      if (payout.status === "paid" && source === "webhook") return;
      if (payout.status !== "paid") await markPaid(tx, payout, "payout", now);
      const reversible = now < after(payout.paidAt ?? now, reversibleDays * dayMs);
      await updatePayout(tx, payout.id, { checkAt: reversible ? after(now, dayMs) : null });
    } else if (news.status !== "processing") {
      await markUnpaid(tx, payout, news.status, news.failureReason, now);
    }
  });
}

export function noteRefusal(deps: Deps, { attemptKey, attempts }: Payout, why: string) {
  return onAttempt(deps, attemptKey ?? "", async (tx, payout, now) => {
    if (payout.attempts === attempts && payout.status === "processing" && !payout.gatewayId) {
      await markUnpaid(tx, payout, "failed", why, now);
    }
  });
}

export async function markPaid(
  tx: Tx,
  payout: Payout,
  kind: "payout" | "payout_by_hand",
  now: Date,
) {
  await updatePayout(tx, payout.id, { status: "paid", failure: null, paidAt: now });
  await postEntry(tx, { kind, ...entryOf(payout) }, now);
  const title = `${formatRupees(payout.amount)} sent to your bank`;
  const body = "Open the booking for the bank's reference.";
  await tellOwner(tx, payout, { type: "payout_paid", title, body }, now);
}

/**
 * Makes RazorpayX's transfer the payout's own. It may come from a request that landed after a later
 * one was refused: then nobody may pay by hand, and what has been withheld since becomes a debt.
 */
async function adopt(tx: Tx, payout: Payout, news: GatewayPayout, now: Date): Promise<Payout> {
  const changes = {
    gatewayId: news.id,
    amount: news.amount,
    bankReference: news.bankReference ?? payout.bankReference,
    sealedBank: null,
    ...(isUnsent(payout) && { status: "processing" as const, takenOverBy: null, checkAt: now }),
  };
  await updatePayout(tx, payout.id, changes);
  if (news.amount !== payout.amount) {
    await addToDebt(tx, payout.ownerId, news.amount - payout.amount);
  }
  return { ...payout, ...changes };
}

async function markUnpaid(
  tx: Tx,
  payout: Payout,
  status: "failed" | "reversed",
  failure: string | null,
  now: Date,
) {
  const checkAt = after(now, payout.attempts < hourlyAttempts ? hourMs : dayMs);
  await updatePayout(tx, payout.id, { status, failure, checkAt, sealedBank: null, paidAt: null });
  const wasPaid = payout.status === "paid";
  if (wasPaid) await postEntry(tx, { kind: "payout_reversed", ...entryOf(payout) }, now);
  if (wasPaid || payout.attempts === 1) {
    const title = `${formatRupees(payout.amount)} did not reach your bank`;
    const body = "The money is safe, and we will try again. Please check your bank details.";
    await tellOwner(tx, payout, { type: "payout_failed", title, body }, now);
  }
}

function entryOf({ id, amount, bookingId, ownerId, attemptKey }: Payout) {
  return { amount, bookingId, ownerId, sourceId: attemptKey ?? id };
}

function tellOwner(
  tx: Tx,
  { ownerId, bookingId }: Payout,
  notice: { type: string; title: string; body: string },
  now: Date,
) {
  const link = `/host/bookings/${bookingId}`;
  return notify(
    tx,
    { ...notice, userId: ownerId, bookingId, link, topic: "hosting", email: true },
    now,
  );
}

/** News of any attempt but the current one is old: a key changes only after a definite failure. */
function onAttempt(
  { db, clock }: Deps,
  attemptKey: string,
  work: (tx: Tx, payout: Payout, now: Date) => Promise<void>,
) {
  return db.transaction().execute(async (tx) => {
    const payout = await lockPayout(tx, "attemptKey", attemptKey);
    if (payout) await work(tx, payout, clock.now());
  });
}
