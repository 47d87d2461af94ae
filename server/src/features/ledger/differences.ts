import type { Paise } from "@amrai/core/money";
import type { Db } from "../../platform/database";
import type { DifferenceKind } from "./tables";

/** A payment, refund or payout, under Razorpay's id. */
export interface Differing {
  id: string;
  amount: Paise;
  bookingId: string | null;
}

/** Puts it before staff, once, however often it is found. */
export async function noteDifference(
  db: Db,
  kind: DifferenceKind,
  { id, amount, bookingId }: Differing,
  now: Date,
) {
  await db
    .insertInto("differences")
    .values({ kind, gatewayId: id, amount, bookingId, foundAt: now })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Gives nothing if it is not open. */
export const markExplained = (db: Db, id: string, now: Date) =>
  db
    .updateTable("differences")
    .set({ closedAt: now })
    .where("id", "=", id)
    .where("closedAt", "is", null)
    .returning("bookingId")
    .executeTakeFirst();

/** For a difference whose amount can change. Each change opens it again, until it is nothing. */
export async function setDifference(db: Db, kind: DifferenceKind, differing: Differing, now: Date) {
  const { id, amount } = differing;
  if (amount > 0) await noteDifference(db, kind, differing, now);
  await db
    .updateTable("differences")
    .set({ amount, closedAt: amount === 0 ? now : null })
    .where("gatewayId", "=", id)
    .where("kind", "=", kind)
    .where("amount", "<>", amount)
    .execute();
}
