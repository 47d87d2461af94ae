import { after, dayMs, hourMs } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { sweepEach } from "../../platform/jobs";
import { isUnpaid, updateCharge } from "../payments/charges";
import { unlessUnanswered } from "../payments/gateway-failures";
import { settleOrder } from "./settle-payment";

const lateAuthorisationDays = 3;
/** Each costs two calls, out of a limit that paying guests share. */
const ordersPerRun = 30;

/**
 * Razorpay calls a payment failed after ten minutes of silence from the bank, which has three more
 * days to authorise it. So an unpaid order that has had such a payment is asked about every hour.
 */
export async function askAboutFailedPayments(deps: Deps) {
  const { db, clock } = deps;
  const now = clock.now();
  const lastAsked = sql<Date>`coalesce(asked_at, created_at)`;
  const due = await attemptedCharges(db)
    .where("createdAt", ">", after(now, -lateAuthorisationDays * dayMs))
    .where(lastAsked, "<=", after(now, -hourMs))
    .orderBy(lastAsked)
    .orderBy("orderId")
    .limit(ordersPerRun)
    .execute();
  await sweepEach(deps, due, async ({ id, orderId }) => {
    await updateCharge(db, id, { askedAt: now });
    await settleOrder(deps, orderId).catch(unlessUnanswered);
  });
}

/** Asks about each of a booking's failed payments now. True if Razorpay answered for them all. */
export async function askOnceMore(deps: Deps, bookingId: string) {
  const charges = attemptedCharges(deps.db).where("bookingId", "=", bookingId).orderBy("orderId");
  for (const { orderId } of await charges.execute()) {
    if (!(await settleOrder(deps, orderId).catch(unlessUnanswered))) return false;
  }
  return true;
}

const attemptedCharges = (db: Db) =>
  db
    .selectFrom("charges")
    .select(["id", "orderId"])
    .where(sql<boolean>`attempted and payment_id is null`)
    .where(isUnpaid);
