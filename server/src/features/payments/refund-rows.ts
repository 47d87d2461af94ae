import type { Updateable } from "kysely";
import type { Tables, Tx } from "../../platform/database";

export type Refund = NonNullable<Awaited<ReturnType<typeof lockRefund>>>;

export function lockRefund(tx: Tx, by: "id" | "attemptKey", value: string) {
  return tx
    .selectFrom("refunds")
    .innerJoin("payments", "payments.id", "refunds.paymentId")
    .select(["refunds.id", "refunds.amount", "paymentId", "bookingId", "payerId", "status"])
    .select(["attemptKey", "attempts", "gatewayId", "bankReference", "takenOverBy"])
    .select(["checkAt", "createdAt", "doneAt"])
    .where(`refunds.${by}`, "=", value)
    .forNoKeyUpdate("refunds")
    .executeTakeFirst();
}

export async function updateRefund(tx: Tx, id: string, changes: Updateable<Tables["refunds"]>) {
  await tx.updateTable("refunds").set(changes).where("id", "=", id).execute();
}
