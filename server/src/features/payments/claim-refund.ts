import type { Deps } from "../../platform/deps";
import { nextPoll } from "../../platform/jobs";
import { attemptKeyOf } from "./attempts";
import { lockRefund, updateRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

/**
 * Gives a due refund to talk to Razorpay about, its key stored first. Moving the next check on
 * keeps every other process off it meanwhile.
 */
export function claimRefund({ db, clock }: Deps, id: string) {
  return db.transaction().execute(async (tx): Promise<Refund | undefined> => {
    const refund = await lockRefund(tx, id);
    const now = clock.now();
    if (!refund?.checkAt || refund.checkAt > now) return undefined;

    const checkAt = nextPoll(refund.createdAt, now);
    const changes = refund.status === "failed" ? { checkAt, ...newAttempt(refund) } : { checkAt };
    await updateRefund(tx, id, changes);
    return { ...refund, ...changes };
  });
}

function newAttempt({ id, attempts, attemptKey, gatewayId }: Refund) {
  return {
    status: "pending",
    // After a refusal it stays, so that Razorpay can tell a request that lands late for a repeat.
    attemptKey: gatewayId ? attemptKeyOf(id, attempts + 1) : attemptKey,
    attempts: attempts + 1,
    gatewayId: null,
    unansweredAt: null,
  } as const;
}
