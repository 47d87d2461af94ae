import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { enqueue, sweepBatch, sweepEach } from "../../platform/jobs";
import type { Job } from "../../platform/jobs";
import { GatewayRefusal, GatewayUnavailable } from "../../ports/gateway";
import { openBank } from "../kyc/bank-details";
import { attemptKeyOf } from "../payments/attempts";
import { claimPayout } from "./claim-payout";
import { notePayout, noteRefusal } from "./payout-outcomes";
import { updatePayout } from "./payout-rows";
import type { Payout } from "./payout-rows";

export const pursuePayout: Job<{ id: string }> = {
  name: "pursue-payout",
  async run(deps, { id }) {
    const payout = await claimPayout(deps, id);
    if (!payout?.attemptKey) return;
    try {
      const transfers = await findOrSend(deps, payout, payout.attemptKey);
      for (const gatewayRecord of transfers) await notePayout(deps, gatewayRecord);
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
async function findOrSend(deps: Deps, payout: Payout, reference: string) {
  const { db, clock, payouts, vault } = deps;
  const { id, amount, attempts, gatewayId, sealedBank } = payout;
  const earlier = await payouts.findPayouts(reference);
  if (earlier.length > 0) return earlier;
  if (gatewayId || !sealedBank) {
    throw new GatewayUnavailable("RazorpayX does not list a payout that it accepted.");
  }

  const bank = openBank(vault, sealedBank);
  const account = { holder: bank.holder, number: bank.accountNumber, ifsc: bank.ifsc };
  const idempotencyKey = attemptKeyOf(id, attempts);
  await updatePayout(db, id, { unansweredAt: clock.now() });
  return [await payouts.createPayout({ amount, account, reference, idempotencyKey })];
}
