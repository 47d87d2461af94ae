import { after, dayMs, hourMs } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayRefund } from "../../ports/payments";
import { noteDifference } from "../ledger/differences";
import { kindsPosted, postEntry } from "../ledger/post-entry";
import { notify } from "../notifications/notify";
import { idInAttemptKey, isCurrentAttempt, landingMs } from "./attempts";
import { lockRefund, updateRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

/** The bank's reference comes after the refund is processed, if it comes at all. */
const referenceWaitDays = 10;

/**
 * Takes in what Razorpay says of a refund, however often. News that it is pending must be fresh.
 * False if the refund is none of ours.
 */
export function noteRefund(deps: Deps, gatewayRecord: GatewayRefund) {
  return onRefund(deps, idInAttemptKey(gatewayRecord.receipt), async (tx, refund, now) => {
    const isCurrent = isCurrentAttempt(refund, gatewayRecord.receipt, gatewayRecord.id);
    const isPaid = gatewayRecord.status === "processed";
    if (refund.status === "failed") {
      const hasLanded =
        isPaid || (gatewayRecord.status === "pending" && gatewayRecord.id !== refund.gatewayId);
      if (hasLanded)
        await follow(tx, await resume(tx, refund, gatewayRecord, now), gatewayRecord, now);
    } else if (isCurrent || (isPaid && refund.status === "pending")) {
      await follow(tx, refund, gatewayRecord, now);
    } else if (isPaid) {
      await recordRepeat(tx, refund, gatewayRecord, now);
    }
  });
}

/** `claimed` is the refund as it was before the request that was refused. */
export function noteRefusal(deps: Deps, claimed: Refund, why: string) {
  const { id, attempts, unansweredAt } = claimed;
  return onRefund(deps, id, async (tx, refund, now) => {
    if (refund.attempts === attempts && refund.status === "pending" && !refund.gatewayId) {
      await updateRefund(tx, id, { unansweredAt });
      await markFailed(tx, refund, why, now);
    }
  });
}

export async function markDone(
  tx: Tx,
  { id, amount, bookingId, payerId }: Refund,
  entry: { kind: "refund_paid" | "refund_by_hand"; sourceId: string },
  now: Date,
) {
  await updateRefund(tx, id, { status: "done", failure: null, doneAt: now });
  await postEntry(tx, { ...entry, amount, bookingId }, now);
  if (!bookingId || !payerId) return;
  const notice = {
    type: "refund_done",
    title: `${formatRupees(amount)} refunded`,
    body: "We have sent your refund. Banks take up to 10 working days to show it.",
    link: `/trips/${bookingId}`,
  };
  await notify(tx, { ...notice, userId: payerId, bookingId, email: true }, now);
}

/** A request has landed after the refund was given up as failed. */
async function resume(
  tx: Tx,
  refund: Refund,
  gatewayRecord: GatewayRefund,
  now: Date,
): Promise<Refund> {
  const underWay = { status: "pending", checkAt: now } as const;
  await updateRefund(tx, refund.id, underWay);
  if (refund.takenOverBy) {
    await noteDifference(
      tx,
      "refund_overtaken",
      { ...gatewayRecord, bookingId: refund.bookingId },
      now,
    );
  }
  return { ...refund, ...underWay };
}

/** Makes Razorpay's transfer the refund's own, and takes on its state. */
async function follow(tx: Tx, refund: Refund, gatewayRecord: GatewayRefund, now: Date) {
  await updateRefund(tx, refund.id, {
    attemptKey: gatewayRecord.receipt,
    gatewayId: gatewayRecord.id,
  });
  if (gatewayRecord.status === "processed") {
    const bankReference = gatewayRecord.bankReference ?? refund.bankReference;
    const waiting = now < after(refund.doneAt ?? now, referenceWaitDays * dayMs);
    const checkAt = !bankReference && waiting ? after(now, 12 * hourMs) : null;
    await updateRefund(tx, refund.id, { bankReference, checkAt });
    if (refund.status === "done") return;
    await markDone(tx, refund, { kind: "refund_paid", sourceId: gatewayRecord.id }, now);
  } else if (gatewayRecord.status === "failed" && refund.status === "pending") {
    await markFailed(tx, refund, "The bank did not accept it.", now);
  }
}

function markFailed(tx: Tx, { id, takenOverBy }: Refund, failure: string, now: Date) {
  // The retry waits until an unanswered request can no longer land.
  const checkAt = takenOverBy ? null : after(now, landingMs);
  return updateRefund(tx, id, { status: "failed", failure, checkAt });
}

/** Razorpay has paid a refund that was already paid another way. */
async function recordRepeat(
  tx: Tx,
  { bookingId }: Refund,
  gatewayRecord: GatewayRefund,
  now: Date,
) {
  const { id, amount } = gatewayRecord;
  if ((await kindsPosted(tx, id)).length > 0) return;
  await postEntry(tx, { kind: "refund_repeated", amount, bookingId, sourceId: id }, now);
  await noteDifference(tx, "refund_repeated", { id, amount, bookingId }, now);
}

async function onRefund(
  { db, clock }: Deps,
  id: string | undefined,
  work: (tx: Tx, refund: Refund, now: Date) => Promise<void>,
) {
  if (!id) return false;
  return db.transaction().execute(async (tx) => {
    const refund = await lockRefund(tx, id);
    if (refund) await work(tx, refund, clock.now());
    return refund !== undefined;
  });
}
