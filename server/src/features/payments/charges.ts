import { after, minuteMs } from "@amrai/core/dates";
import { revivalMinutes } from "@amrai/core/lifecycle";
import { t } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Insertable, Updateable } from "kysely";
import type { Db, Tables, Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { unavailable } from "../../platform/errors";
import { insertRow, statement, updateRow } from "../../platform/statement";
import type { GatewayPayment, PaymentGateway } from "../../ports/payments";

export type Charge = NonNullable<Awaited<ReturnType<typeof chargeOfOrder>>>;

/**
 * Comes before the transaction that adds its charge, since no transaction waits on the network.
 * If that transaction fails, the order is never stored or shown, so nobody can pay it.
 */
export async function openOrder(
  { payments, log }: Deps,
  order: Parameters<PaymentGateway["createOrder"]>[0],
): Promise<string> {
  try {
    return (await payments.createOrder(order)).id;
  } catch (err) {
    log.error({ err }, "Razorpay did not open an order");
    throw unavailable(
      t("Payments are down right now, and nothing was charged. Try again soon."),
      "payments_down",
    );
  }
}

export const addCharge = (tx: Tx, charge: Insertable<Tables["charges"]>) =>
  insertRow(tx, "charges", charge);

export const chargeOfOrder = async (db: Db, orderId: string | null) =>
  (await selectByOrder(db, { orderId }))[0];

const selectByOrder = statement<{ orderId: string | null }>()((db, arg) =>
  selectCharges(db).where("orderId", "=", arg("orderId")),
);

/** Newest first. */
export const chargesOf = (db: Db, bookingId: string) =>
  selectCharges(db).where("bookingId", "=", bookingId).orderBy("createdAt", "desc");

/** Those whose orders can still be paid. */
export const unpaidCharges = (db: Db, bookingId: string) =>
  chargesOf(db, bookingId).where(isUnpaid).execute();

/** Of a row of `charges`: no money has come for its order, not even money that went back. */
export const isUnpaid = sql<boolean>`not exists (
  select from payments p where p.booking_id = charges.booking_id and p.order_id = charges.order_id)`;

const selectCharges = (db: Db) =>
  db
    .selectFrom("charges")
    .select(["id", "bookingId", "purpose", "changeId", "payerId", "friendId", "amount", "dueAt"])
    .select(["orderId", "paymentId", "attempted", "provenAt", "abandonedAt", "createdAt"]);

/** Neither our slowness nor a bank's is the payer's lateness. */
export const cameInTime = ({ provenAt, dueAt }: Charge, payment: GatewayPayment, now: Date) =>
  provenAt !== null || payment.createdAt < dueAt || now <= after(dueAt, revivalMinutes * minuteMs);

export const updateCharge = (db: Db, id: string, changes: Updateable<Tables["charges"]>) =>
  updateRow(db, "charges", id, changes);

export async function noteAttempts(db: Db, orderIds: string[]) {
  if (orderIds.length === 0) return;
  await db
    .updateTable("charges")
    .set({ attempted: true })
    .where((eb) => eb("orderId", "=", eb.fn.any(eb.val(orderIds))))
    .where("attempted", "=", false)
    .execute();
}

export async function abandonCharges(tx: Tx, bookingId: string, now: Date) {
  await tx
    .updateTable("charges")
    .set({ abandonedAt: now })
    .where("bookingId", "=", bookingId)
    .where("paymentId", "is", null)
    .where("abandonedAt", "is", null)
    .execute();
}

/** The payments that count on bills. Any other was not asked for, and goes back whole. */
export const settledCharges = (db: Db) =>
  db.selectFrom("charges").innerJoin("payments", "payments.id", "charges.paymentId");
