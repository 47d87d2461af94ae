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

/** The starts that this kind of transfer has yet to catch up with. */
export async function openCatchUps(db: Db, transfer: TransferName): Promise<number[]> {
  const open = db.selectFrom("catchUps").select("id").where("transfer", "=", transfer);
  return (await open.execute()).map(({ id }) => id);
}

/** Razorpay's payments are read before its refunds, so the refunds' catch-up stands for both. */
export const paymentsAreUnread = sql<boolean>`exists (select from catch_ups where transfer = 'refund')`;

export async function endCatchUps(db: Db, ids: number[]) {
  if (ids.length > 0) await db.deleteFrom("catchUps").where("id", "in", ids).execute();
}
