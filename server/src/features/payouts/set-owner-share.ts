import { after, hourMs } from "@amrai/core/dates";
import type { Paise } from "@amrai/core/money";
import { payoutDelayHours } from "@amrai/core/payouts";
import type { Tx } from "../../platform/database";
import { closeUnsent } from "../transfers/take-in";
import { tellOfNewAmount } from "../transfers/taken-over";
import { lockTransfer } from "../transfers/transfer-kind";
import { addToDebt } from "./debts";
import { insertPayout, isUnsent, ownPayoutOf, updatePayout } from "./payout-rows";
import { payouts } from "./payouts";

interface Earning {
  bookingId: string;
  ownerId: string;
  share: Paise;
}

/** Schedules a booking's payout, or changes it. Once it has left, the owner's debt changes instead. */
export async function setOwnerShare(tx: Tx, { bookingId, ownerId, share }: Earning, now: Date) {
  const id = await ownPayoutOf(tx, bookingId);
  const locked = id && (await lockTransfer(payouts, tx, id, now));
  if (!locked) {
    const checkAt = after(now, payoutDelayHours * hourMs);
    if (share > 0)
      await insertPayout(tx, { bookingId, ownerId, share, amount: share, checkAt }, now);
    return;
  }

  const payout = locked.transfer;
  const lost = payout.share - share;
  const cut = isUnsent(payout) ? Math.min(lost, payout.amount) : 0;
  const amount = payout.amount - cut;
  await updatePayout(tx, payout.id, { share, amount });
  await addToDebt(tx, payout, lost - cut, now);
  if (cut === 0) return;
  await tellOfNewAmount(locked, amount);
  if (amount === 0) await closeUnsent(locked);
}
