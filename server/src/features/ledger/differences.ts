import type { Paise } from "@amrai/core/money";
import type { Db } from "../../platform/database";
import type { DifferenceKind } from "./tables";

/** A payment, refund or payout, under Razorpay's id. */
export interface Disputed {
  id: string;
  amount: Paise;
  bookingId: string | null;
}

/** Puts it before staff, once, however often it is found. */
export async function noteDifference(
  db: Db,
  kind: DifferenceKind,
  { id, amount, bookingId }: Disputed,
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
