import type { Updateable } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";

export type Refund = NonNullable<Awaited<ReturnType<typeof lockRefund>>>;

export function lockRefund(tx: Tx, id: string) {
  return tx
    .selectFrom("refunds")
    .innerJoin("payments", "payments.id", "refunds.paymentId")
    .select(["refunds.id", "refunds.amount", "paymentId", "bookingId", "payerId", "status"])
    .select(["attemptKey", "attempts", "gatewayId", "bankReference", "takenOverBy"])
    .select(["unansweredAt", "checkAt", "createdAt", "doneAt"])
    .where("refunds.id", "=", id)
    .forNoKeyUpdate("refunds")
    .executeTakeFirst();
}

export async function updateRefund(db: Db, id: string, changes: Updateable<Tables["refunds"]>) {
  await db.updateTable("refunds").set(changes).where("id", "=", id).execute();
}
