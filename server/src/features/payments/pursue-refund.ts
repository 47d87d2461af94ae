import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepBatch, sweepEach } from "../../platform/jobs";
import { pursuitOf, queueTransfer } from "../transfers/pursue-transfer";
import { refunds } from "./refunds";

export const pursueRefund = pursuitOf(refunds);

export async function queueDueRefunds(deps: Deps) {
  const due = await deps.db
    .selectFrom("refunds")
    .select("id")
    .where("checkAt", "<=", deps.clock.now())
    .orderBy("checkAt")
    .orderBy("createdAt")
    .orderBy("key")
    .limit(sweepBatch)
    .execute();
  await sweepEach(deps, due, ({ id }) => queueTransfer(refunds, deps.db, id));
}

/** Whatever kept a payment's refunds waiting may be over, so they are looked at now. */
export async function wakeRefunds(tx: Tx, paymentId: string, now: Date) {
  const woken = await tx
    .updateTable("refunds")
    .set({ checkAt: now })
    .where("paymentId", "=", paymentId)
    .where("status", "<>", "done")
    .where("checkAt", ">", now)
    .returning("id")
    .execute();
  for (const { id } of woken) await queueTransfer(refunds, tx, id);
}

/** Staff have said who bears a refund that we did not ask for. */
export async function markRefundExplained(tx: Tx, id: string, now: Date) {
  const { paymentId } = await tx
    .updateTable("refunds")
    .set({ unexplained: 0 })
    .where("id", "=", id)
    .returning("paymentId")
    .executeTakeFirstOrThrow();
  await wakeRefunds(tx, paymentId, now);
}
