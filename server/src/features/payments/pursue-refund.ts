import { randomUUID } from "node:crypto";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue, nextPoll, sweepBatch, sweepEach } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { GatewayRefusal, GatewayUnavailable } from "../../ports/gateway";
import { idempotencyKeyOf } from "./idempotency-key";
import { lockRefund, updateRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";
import { noteRefund, noteRefusal } from "./refund-outcomes";

export const pursueRefund: Job<{ id: string }> = {
  name: "pursue-refund",
  async run(deps, { id }) {
    const refund = await claim(deps, id);
    if (!refund) return;
    try {
      await noteRefund(deps, await findOrSend(deps, refund));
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

/** Moving the next check on keeps every other process off this refund while we talk to Razorpay. */
function claim({ db, clock }: Deps, id: string) {
  return db.transaction().execute(async (tx) => {
    const refund = await lockRefund(tx, "id", id);
    const now = clock.now();
    if (!refund?.checkAt || refund.checkAt > now) return undefined;

    const checkAt = nextPoll(refund.createdAt, now);
    const changes = refund.status === "failed" ? { checkAt, ...newAttempt(refund) } : { checkAt };
    await updateRefund(tx, id, changes);
    return { ...refund, ...changes };
  });
}

/** After a refusal the receipt stays, so that an earlier request that lands late is still found. */
function newAttempt({ attempts, attemptKey, gatewayId }: Refund) {
  return {
    status: "pending",
    attemptKey: gatewayId ? randomUUID() : attemptKey,
    attempts: attempts + 1,
    gatewayId: null,
  } as const;
}

/** Looks before it sends, because Razorpay does not say how long it remembers a key. */
async function findOrSend(
  { payments }: Deps,
  { paymentId, amount, attemptKey, attempts, gatewayId }: Refund,
) {
  const made = await payments.paymentRefunds(paymentId);
  const earlier = made.find((refund) => refund.receipt === attemptKey);
  if (earlier) return earlier;
  if (gatewayId) throw new GatewayUnavailable("Razorpay does not list a refund that it accepted.");
  return payments.createRefund({
    paymentId,
    amount,
    receipt: attemptKey,
    idempotencyKey: idempotencyKeyOf(attemptKey, attempts),
  });
}
