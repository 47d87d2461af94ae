import type { Db } from "../../platform/database";

export async function isOwedRefund(db: Db, userId: string): Promise<boolean> {
  const owed = await db
    .selectFrom("refunds")
    .innerJoin("payments", "payments.id", "refunds.paymentId")
    .select("refunds.id")
    .where("payerId", "=", userId)
    .where("status", "<>", "done")
    .limit(1)
    .execute();
  return owed.length > 0;
}
