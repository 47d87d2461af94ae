import type { Paise } from "@amrai/core/money";
import type { Tx } from "../../platform/database";
import { lockProperty } from "../listings/lock-property";
import { isLive, keyFrom } from "../transfers/attempts";
import { closeUnsent, takeIn, withdrawRequest } from "../transfers/take-in";
import { tellOfNewAmount } from "../transfers/taken-over";
import { lockTransfer, updateTransfer } from "../transfers/transfer-kind";
import type { GatewayRecord, TransferKind } from "../transfers/transfer-kind";
import { countAsRefunded, insertRefund } from "./refund-rows";
import type { Refund } from "./refund-rows";

/** Money that went back to a payer without our asking: from Razorpay's dashboard, or by a dispute. */
interface OutsideRefund {
  payment: NonNullable<Awaited<ReturnType<typeof lockPayment>>>;
  record: GatewayRecord;
  cause: "outside" | "dispute";
}

/** Locks a payment after its booking, since what is refunded of it is part of the booking's bill. */
export async function lockPayment(tx: Tx, id: string) {
  const payment = tx
    .selectFrom("payments")
    .leftJoin("bookings", "bookings.id", "payments.bookingId")
    .select(["payments.id", "payments.amount", "refunded", "bookingId", "propertyId"])
    .where("payments.id", "=", id);
  const propertyId = (await payment.executeTakeFirst())?.propertyId;
  if (propertyId) await lockProperty(tx, propertyId);
  return payment.forNoKeyUpdate("payments").executeTakeFirst();
}

/**
 * The money first pays off refunds that we owed and had not sent. The rest counts as refunded too,
 * and waits for staff to say who bears it. Anything beyond the payment itself was paid twice.
 */
export async function recordOutsideRefund(
  kind: TransferKind<Refund>,
  tx: Tx,
  { payment, record, cause }: OutsideRefund,
  now: Date,
) {
  const { id: paymentId, bookingId } = payment;
  const owed = await payOffUnsent(kind, tx, { paymentId, amount: record.amount }, now);
  const lost = Math.min(record.amount - owed, payment.amount - payment.refunded);
  await countAsRefunded(tx, paymentId, lost);

  const refund = {
    paymentId,
    cause,
    key: keyFrom(record.id),
    amount: owed + lost,
    unexplained: bookingId ? lost : 0,
    createdAt: now,
  };
  const id = await insertRefund(tx, refund, { amount: lost, bookingId });
  const locked = await lockTransfer(kind, tx, id, now);
  if (locked) await takeIn(locked, record, cause === "dispute" ? "dispute" : "gateway");
}

/** Lowers a payment's unsent refunds by up to an amount, and gives by how much. */
async function payOffUnsent(
  kind: TransferKind<Refund>,
  tx: Tx,
  { paymentId, amount }: { paymentId: string; amount: Paise },
  now: Date,
) {
  const unpaid = await tx
    .selectFrom("refunds")
    .select("id")
    .where("paymentId", "=", paymentId)
    .where("status", "<>", "done")
    .orderBy("createdAt")
    .execute();
  let left = amount;
  for (const { id } of unpaid) {
    const locked = await lockTransfer(kind, tx, id, now);
    if (left === 0 || !locked || isLive(locked.current)) continue;
    const stillOwed = Math.max(0, locked.transfer.amount - left);
    left -= locked.transfer.amount - stillOwed;
    await withdrawRequest(locked);
    await updateTransfer(locked, { amount: stillOwed });
    await tellOfNewAmount(locked, stillOwed);
    if (stillOwed === 0) await closeUnsent(locked);
  }
  return amount - left;
}
