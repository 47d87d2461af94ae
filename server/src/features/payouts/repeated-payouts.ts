import type { Paise } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import { noteDifference } from "../ledger/differences";
import { postEntry } from "../ledger/post-entry";
import { leastPayout } from "./claim-payout";
import { tellOwner } from "./notices";
import { addToDebt } from "./payout-rows";

/** A transfer that an owner got on top of their payout, under RazorpayX's id. */
interface Repeat {
  id: string;
  amount: Paise;
  bookingId: string;
  ownerId: string;
}

export async function recordRepeat(tx: Tx, repeat: Repeat, now: Date) {
  const { id, ...entry } = repeat;
  await postEntry(tx, { ...entry, kind: "payout_repeated", sourceId: id }, now);
  await chargeRepeat(tx, repeat, now);
}

/** For a transfer that the ledger already has. */
export async function chargeRepeat(tx: Tx, repeat: Repeat, now: Date) {
  await addToDebt(tx, repeat.ownerId, repeat.amount);
  await noteDifference(tx, "payout_repeated", repeat, now);
  await tellOwner(tx, "payout_repeated", repeat, now);
}

export async function reverseRepeat(tx: Tx, repeat: Repeat, now: Date) {
  const { id, ...entry } = repeat;
  await postEntry(tx, { ...entry, kind: "payout_reversed", sourceId: id }, now);
  const owed = -(await addToDebt(tx, repeat.ownerId, -repeat.amount));
  if (owed >= leastPayout) await giveBack(tx, repeat, owed, now);
  await noteDifference(tx, "repeat_reversed", repeat, now);
}

/** What was already withheld goes as a payout of its own, since the owner may never have another. */
async function giveBack(tx: Tx, { id, bookingId, ownerId }: Repeat, amount: Paise, now: Date) {
  await addToDebt(tx, ownerId, amount);
  await tx
    .insertInto("payouts")
    .values({
      ownerId,
      bookingId,
      returnedRepeatId: id,
      share: 0,
      amount,
      deducted: -amount,
      checkAt: now,
      createdAt: now,
    })
    .execute();
}
