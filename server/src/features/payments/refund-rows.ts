import type { Paise } from "@amrai/core/money";
import type { Insertable } from "kysely";
import type { Tables, Tx } from "../../platform/database";
import { postEntry } from "../ledger/post-entry";

export type Refund = NonNullable<Awaited<ReturnType<typeof lockRefund>>>;

export function lockRefund(tx: Tx, id: string) {
  return tx
    .selectFrom("refunds")
    .innerJoin("payments", "payments.id", "refunds.paymentId")
    .select(["refunds.id", "key", "refunds.amount", "attempts", "fallback", "bankReference"])
    .select(["failure", "takenOverBy", "takenOverAmount", "checkAt", "createdAt", "paidAt"])
    .select(["paymentId", "orderId", "bookingId", "payerId", "capturedAt"])
    .where("refunds.id", "=", id)
    .forNoKeyUpdate("refunds")
    .executeTakeFirst();
}

/** Counts more of a payment as refunded, and gives how much of it was before. */
export async function countAsRefunded(tx: Tx, paymentId: string, amount: Paise) {
  const { bookingId, refunded } = await tx
    .updateTable("payments")
    .set((eb) => ({ refunded: eb("refunded", "+", amount) }))
    .where("id", "=", paymentId)
    .returning(["bookingId", "refunded"])
    .executeTakeFirstOrThrow();
  return { bookingId, refundedBefore: refunded - amount };
}

/** `owed` is what the refund adds to all that we owe its payer. */
export async function insertRefund(
  tx: Tx,
  refund: Insertable<Tables["refunds"]> & { createdAt: Date },
  owed: { amount: Paise; bookingId: string | null },
) {
  const inserted = tx.insertInto("refunds").values(refund).returning("id");
  const { id } = await inserted.executeTakeFirstOrThrow();
  await postEntry(tx, { ...owed, kind: "refund_owed", sourceId: id }, refund.createdAt);
  return id;
}
