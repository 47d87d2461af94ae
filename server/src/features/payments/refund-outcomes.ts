import { after, dayMs, hourMs } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayRefund } from "../../ports/payments";
import { postEntry } from "../ledger/post-entry";
import { notify } from "../notifications/notify";
import { lockRefund, updateRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

/** The bank's reference comes after the refund is processed, if it comes at all. */
const referenceWaitDays = 10;

/** Takes in what Razorpay says of a refund, by webhook or polling, however late or often. */
export function noteRefund(deps: Deps, news: GatewayRefund) {
  return onAttempt(deps, news.receipt ?? "", async (tx, refund, now) => {
    const gatewayId = news.id;
    if (refund.gatewayId !== null && refund.gatewayId !== gatewayId) return;
    if (news.status === "processed") {
      const bankReference = news.bankReference ?? refund.bankReference;
      const waiting = now < after(refund.doneAt ?? now, referenceWaitDays * dayMs);
      const checkAt = !bankReference && waiting ? after(now, 12 * hourMs) : null;
      await updateRefund(tx, refund.id, { gatewayId, bankReference, checkAt });
      if (refund.status !== "done") await markDone(tx, refund, "refund_paid", now);
    } else if (refund.status === "pending") {
      const outcome = news.status === "failed" && failed("The bank did not accept it.", now);
      await updateRefund(tx, refund.id, { gatewayId, ...outcome });
    } else if (news.status === "pending" && !refund.gatewayId) {
      // Razorpay refused one request and then took an earlier one, so nobody may pay it by hand.
      const underWay = { status: "pending", takenOverBy: null, checkAt: now } as const;
      await updateRefund(tx, refund.id, { gatewayId, ...underWay });
    }
  });
}

export function noteRefusal(deps: Deps, { attemptKey, attempts }: Refund, why: string) {
  return onAttempt(deps, attemptKey, async (tx, refund, now) => {
    if (refund.attempts === attempts && refund.status === "pending" && !refund.gatewayId) {
      await updateRefund(tx, refund.id, failed(why, now));
    }
  });
}

export async function markDone(
  tx: Tx,
  { id, amount, bookingId, payerId }: Refund,
  kind: "refund_paid" | "refund_by_hand",
  now: Date,
) {
  await updateRefund(tx, id, { status: "done", failure: null, doneAt: now });
  await postEntry(tx, { kind, amount, bookingId, sourceId: id }, now);
  if (!bookingId || !payerId) return;
  const notice = {
    type: "refund_done",
    title: `${formatRupees(amount)} refunded`,
    body: "We have sent your refund. Banks take up to 10 working days to show it.",
    link: `/trips/${bookingId}`,
  };
  await notify(tx, { ...notice, userId: payerId, bookingId, email: true }, now);
}

function failed(failure: string, now: Date) {
  return { status: "failed", failure, checkAt: after(now, hourMs) } as const;
}

/** News of any attempt but the current one is old: a key changes only after a definite failure. */
function onAttempt(
  { db, clock }: Deps,
  attemptKey: string,
  work: (tx: Tx, refund: Refund, now: Date) => Promise<void>,
) {
  return db.transaction().execute(async (tx) => {
    const refund = await lockRefund(tx, "attemptKey", attemptKey);
    if (refund) await work(tx, refund, clock.now());
  });
}
