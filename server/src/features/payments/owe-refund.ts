import type { Paise } from "@amrai/core/money";
import type { RefundCause } from "@amrai/core/refunds";
import type { Tx } from "../../platform/database";
import { postEntry } from "../ledger/post-entry";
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
  const { id } = await tx
    .insertInto("refunds")
    .values({ ...debt, checkAt: now, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  await postEntry(tx, { kind: "refund_owed", amount, bookingId, sourceId: id }, now);
  await queueRefund(tx, id);
}
