import { randomUUID } from "node:crypto";
import type { Paise } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import type { Tx } from "../../platform/database";
import { postEntry } from "../ledger/post-entry";
import { attemptKeyOf } from "./attempts";
import { queueRefund } from "./pursue-refund";

interface Debt {
  paymentId: string;
  amount: Paise;
  cause: RefundCause;
}

/** Stores the refund with its key, and leaves the sending to a job. */
export async function oweRefund(tx: Tx, debt: Debt, now: Date) {
  const { paymentId, amount } = debt;
  if (amount === 0) return;
  const { bookingId } = await tx
    .updateTable("payments")
    .set((eb) => ({ refunded: eb("refunded", "+", amount) }))
    .where("id", "=", paymentId)
    .returning("bookingId")
    .executeTakeFirstOrThrow();
  const id = randomUUID();
  await tx
    .insertInto("refunds")
    .values({ ...debt, id, attemptKey: attemptKeyOf(id, 1), checkAt: now, createdAt: now })
    .execute();
  await postEntry(tx, { kind: "refund_owed", amount, bookingId, sourceId: id }, now);
  await queueRefund(tx, id);
}
