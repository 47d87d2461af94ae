import type { Paise } from "@amrai/core/money";
import { sql } from "kysely";
import type { Updateable } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";

export type Payout = NonNullable<Awaited<ReturnType<typeof lockPayout>>>;

/** A booking's own payout, unless refunds have left nothing of it to show. */
export const isBookingsOwn = sql<boolean>`payouts.extra = 0 and (payouts.amount > 0 or payouts.share > 0)`;

/** The money is certainly still with us. */
export const isUnsent = ({ status }: { status: string }): boolean =>
  status !== "processing" && status !== "paid";

export function lockPayout(tx: Tx, id: string) {
  return tx
    .selectFrom("payouts")
    .select(["id", "key", "amount", "attempts", "fallback", "bankReference", "failure"])
    .select(["takenOverBy", "takenOverAmount", "checkAt", "createdAt", "paidAt"])
    .select(["ownerId", "bookingId", "extra", "share", "deducted", "status", "held"])
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirst();
}

export async function updatePayout(db: Db, id: string, changes: Updateable<Tables["payouts"]>) {
  await db.updateTable("payouts").set(changes).where("id", "=", id).execute();
}

export async function ownPayoutOf(db: Db, bookingId: string) {
  const own = db.selectFrom("payouts").select("id").where("bookingId", "=", bookingId);
  return (await own.where("extra", "=", 0).executeTakeFirst())?.id;
}

interface NewPayout {
  ownerId: string;
  bookingId: string;
  share: Paise;
  amount: Paise;
  checkAt: Date | null;
  extra?: number;
}

/** Its key is its booking's id, so RazorpayX's record of it names the booking even after a restore. */
export async function insertPayout(tx: Tx, payout: NewPayout, now: Date) {
  const { bookingId, share, amount, extra } = payout;
  const key = bookingId.replaceAll("-", "") + (extra ? `x${extra}` : "");
  const { id } = await tx
    .insertInto("payouts")
    .values({ ...payout, key, deducted: share - amount, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export const bookingIdIn = (reference: string | null) =>
  /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})(?:x\d+)?-\w+$/
    .exec(reference ?? "")
    ?.slice(1)
    .join("-");
