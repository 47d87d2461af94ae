import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue, sweepBatch, sweepEach } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { GatewayRefusal, GatewayUnavailable } from "../../ports/gateway";
import { openBank } from "../kyc/bank-details";
import { idempotencyKeyOf } from "../payments/idempotency-key";
import { claimPayout } from "./claim-payout";
import { notePayout, noteRefusal } from "./payout-outcomes";
import type { Payout } from "./payout-rows";

export const pursuePayout: Job<{ id: string }> = {
  name: "pursue-payout",
  async run(deps, { id }) {
    const payout = await claimPayout(deps, id);
    if (!payout?.attemptKey) return;
    try {
      await notePayout(deps, await findOrSend(deps, payout, payout.attemptKey), "answer");
    } catch (error) {
      if (error instanceof GatewayRefusal) await noteRefusal(deps, payout, error.message);
      // With no answer it may have gone through, so it keeps its key until the next check.
      else if (!(error instanceof GatewayUnavailable)) throw error;
    }
  },
};

export const queuePayout = (db: Db, id: string) => enqueue(db, pursuePayout, { id }, id);

export async function queueDuePayouts(deps: Deps) {
  const due = await deps.db
    .selectFrom("payouts")
    .innerJoin("bookings", "bookings.id", "payouts.bookingId")
    .select("payouts.id")
    .where("checkAt", "<=", deps.clock.now())
    .orderBy("checkAt")
    // An owner's debt comes out of their oldest booking first.
    .orderBy("bookings.createdAt")
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, due, ({ id }) => queuePayout(deps.db, id));
}

/** Looks before it sends, because RazorpayX forgets a key after seven days. */
async function findOrSend(
  { payouts, vault }: Deps,
  { amount, attempts, gatewayId, sealedBank }: Payout,
  key: string,
) {
  const [earlier] = await payouts.findPayouts(key);
  if (earlier) return earlier;
  if (gatewayId || !sealedBank) {
    throw new GatewayUnavailable("RazorpayX does not list a payout that it accepted.");
  }
  const bank = openBank(vault, sealedBank);
  const account = { holder: bank.holder, number: bank.accountNumber, ifsc: bank.ifsc };
  const idempotencyKey = idempotencyKeyOf(key, attempts);
  return payouts.createPayout({ amount, account, reference: key, idempotencyKey });
}
