import { after, hourMs } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { nextPoll } from "../../platform/jobs";
import { sealBankDetails, verifiedBankDetails } from "../kyc/bank-details";
import { attemptKeyOf, mayStillLand } from "../payments/attempts";
import { addToDebt, isUnsent, lockPayout, updatePayout } from "./payout-rows";
import type { Payout } from "./payout-rows";

/** RazorpayX's smallest payout. */
export const leastPayout = rupees(1);

/**
 * Gives a due payout to talk to RazorpayX about, its key stored first. Moving the next check on
 * keeps every other process off it meanwhile.
 */
export function claimPayout({ db, clock, vault }: Deps, id: string) {
  return db.transaction().execute(async (tx) => {
    const payout = await lockPayout(tx, "id", id);
    const now = clock.now();
    if (!payout?.checkAt || payout.checkAt > now) return undefined;
    if (!isUnsent(payout)) {
      await updatePayout(tx, id, { checkAt: nextPoll(payout.sentAt ?? now, now) });
      return payout;
    }

    const bank = await verifiedBankDetails({ db: tx, vault }, payout.ownerId);
    if (payout.held || !bank || mayStillLand(payout, now)) {
      await updatePayout(tx, id, { checkAt: after(now, hourMs) });
      return undefined;
    }
    return beginAttempt(tx, payout, sealBankDetails(vault, bank), now);
  });
}

async function beginAttempt(tx: Tx, payout: Payout, sealedBank: Buffer, now: Date) {
  const net = await deductDebt(tx, payout);
  if (net.amount === 0) {
    const nothingToSend = {
      status: "paid",
      attemptKey: null,
      failure: null,
      checkAt: null,
    } as const;
    await updatePayout(tx, payout.id, { ...net, ...nothingToSend, paidAt: now });
    return undefined;
  }
  const attempts = payout.attempts + 1;
  const attempt = {
    ...net,
    status: "processing",
    // After a refusal it stays, so that an earlier request that lands late is still found.
    attemptKey: (payout.gatewayId ? null : payout.attemptKey) ?? attemptKeyOf(payout.id, attempts),
    attempts,
    unansweredAt: null,
    sealedBank,
    gatewayId: null,
    bankReference: null,
    sentAt: now,
    checkAt: nextPoll(now, now),
  } as const;
  await updatePayout(tx, payout.id, attempt);
  return { ...payout, ...attempt };
}

async function deductDebt(tx: Tx, { ownerId, amount, deducted }: Payout) {
  const debt = await addToDebt(tx, ownerId, 0);
  const taken = amount - debt < leastPayout ? amount : debt;
  await addToDebt(tx, ownerId, -taken);
  return { amount: amount - taken, deducted: deducted + taken };
}
