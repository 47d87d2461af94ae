import { after, hourMs } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { payoutDelayHours } from "@amrai/core/payouts";
import type { Tx } from "../../platform/database";
import { addToDebt, isUnsent, lockPayout, updatePayout } from "./payout-rows";

interface Earning {
  bookingId: string;
  ownerId: string;
  share: Paise;
}

/** Schedules a booking's payout, or lowers it after a refund. What has already left becomes a debt. */
export async function setOwnerShare(tx: Tx, earning: Earning, now: Date) {
  const { bookingId, ownerId, share } = earning;
  const payout = await lockPayout(tx, "bookingId", bookingId);
  if (!payout) {
    if (share > 0) await schedule(tx, earning, now);
    return;
  }
  const lost = payout.share - share;
  // Once it is taken over, someone may be typing its amount into a bank's form.
  const withheld = isUnsent(payout) && !payout.takenOverBy ? Math.min(lost, payout.amount) : 0;
  await updatePayout(tx, payout.id, { share, amount: payout.amount - withheld });
  await addToDebt(tx, ownerId, lost - withheld);
}

function schedule(tx: Tx, earning: Earning, now: Date) {
  const checkAt = after(now, payoutDelayHours * hourMs);
  return tx
    .insertInto("payouts")
    .values({ ...earning, amount: earning.share, checkAt, createdAt: now })
    .execute();
}
