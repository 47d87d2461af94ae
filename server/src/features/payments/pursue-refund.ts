import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue, sweepBatch, sweepEach } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { GatewayRefusal, GatewayUnavailable } from "../../ports/gateway";
import { attemptKeyOf, idInAttemptKey } from "./attempts";
import { claimRefund } from "./claim-refund";
import { noteRefund, noteRefusal } from "./refund-outcomes";
import { updateRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

export const pursueRefund: Job<{ id: string }> = {
  name: "pursue-refund",
  async run(deps, { id }) {
    const refund = await claimRefund(deps, id);
    if (!refund?.attemptKey) return;
    try {
      const transfers = await findOrSend(deps, refund, refund.attemptKey);
      for (const gatewayRecord of transfers) await noteRefund(deps, gatewayRecord);
    } catch (error) {
      if (error instanceof GatewayRefusal) await noteRefusal(deps, refund, error.message);
      // With no answer it may have gone through, so it keeps its key until the next check.
      else if (!(error instanceof GatewayUnavailable)) throw error;
    }
  },
};

export const queueRefund = (db: Db, id: string) => enqueue(db, pursueRefund, { id }, id);

export async function queueDueRefunds(deps: Deps) {
  const due = await deps.db
    .selectFrom("refunds")
    .select("id")
    .where("checkAt", "<=", deps.clock.now())
    .orderBy("checkAt")
    .orderBy("createdAt")
    .orderBy("paymentId")
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, due, ({ id }) => queueRefund(deps.db, id));
}

/** Razorpay's transfers for this refund: that of its current attempt, and any other that is live. */
export async function lookForRefund(
  { payments }: Deps,
  refund: Pick<Refund, "id" | "paymentId" | "attemptKey">,
) {
  const made = await payments.paymentRefunds(refund.paymentId);
  return made
    .filter(({ receipt }) => idInAttemptKey(receipt) === refund.id)
    .filter(({ receipt, status }) => receipt === refund.attemptKey || status !== "failed");
}

/** Looks before it sends, because Razorpay does not say how long it remembers a key. */
async function findOrSend(deps: Deps, refund: Refund, receipt: string) {
  const { db, clock, payments } = deps;
  const { id, paymentId, amount, attempts, gatewayId } = refund;
  const earlier = await lookForRefund(deps, refund);
  if (earlier.length > 0) return earlier;
  if (gatewayId) throw new GatewayUnavailable("Razorpay does not list a refund that it accepted.");

  const idempotencyKey = attemptKeyOf(id, attempts);
  await updateRefund(db, id, { unansweredAt: clock.now() });
  return [await payments.createRefund({ paymentId, amount, receipt, idempotencyKey })];
}
