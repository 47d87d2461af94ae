import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { TransferName } from "./tables";

/** Keeps all money where it is until each kind of transfer has caught up with Razorpay. */
export async function beginCatchUp(db: Db, startedAt: Date) {
  await db
    .insertInto("catchUps")
    .values((["refund", "payout"] as const).map((transfer) => ({ transfer, startedAt })))
    .execute();
}

/** The starts that this kind of transfer has yet to catch up with, the earliest first. */
export function openCatchUps(db: Db, transfer: TransferName) {
  const open = db.selectFrom("catchUps").where("transfer", "=", transfer);
  return open.select(["id", "startedAt"]).orderBy("startedAt").execute();
}

/** The journal is read before Razorpay's refunds, so their catch-up stands for it too. */
export const isJournalUnread = async (db: Db) => (await openCatchUps(db, "refund")).length > 0;

/** Razorpay's payments are read before its refunds, so the refunds' catch-up stands for both. */
export const paymentsAreUnread = sql<boolean>`exists (select from catch_ups where transfer = 'refund')`;

export async function endCatchUps(db: Db, ended: { id: number }[]) {
  const ids = ended.map(({ id }) => id);
  if (ids.length > 0) await db.deleteFrom("catchUps").where("id", "in", ids).execute();
}
