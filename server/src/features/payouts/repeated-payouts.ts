import type { Paise } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import { noteDifference } from "../ledger/differences";
import { postEntry } from "../ledger/post-entry";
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
  await addToDebt(tx, repeat.ownerId, -repeat.amount);
  await noteDifference(tx, "repeat_reversed", repeat, now);
}
