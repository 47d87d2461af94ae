import { t, translated } from "@amrai/core/translate";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { addCharge, openOrder, unpaidCharges } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { findBooking, withBooking } from "./booking-rows";
import type { BookingKey, LockedBooking } from "./booking-rows";
import { balanceReceipt } from "./lost-charges";

type Wanted = Pick<Charge, "purpose" | "amount" | "dueAt"> &
  Partial<Pick<Charge, "payerId" | "friendId" | "changeId">>;
type Plan = (db: Db, booking: LockedBooking, now: Date) => Wanted | Promise<Wanted>;

/** Requests sent at once can each open an order before one wins, and Razorpay's limits are shared. */
export const orders: RateLimit = translated(() => ({
  name: "orders",
  most: 60,
  minutes: 1,
  perClient: true,
  message: t("You have tried to pay many times just now. Try again in a minute."),
}));

/**
 * Adds a charge to a booking that is already sold, and gives what the payment sheet needs. Asking
 * for the same again gives the same order, which Razorpay lets be paid only once.
 */
export async function askForPayment(deps: Deps, key: BookingKey, plan: Plan) {
  const { db, clock, payments } = deps;
  async function look(on: Db, booking: LockedBooking, now: Date) {
    const wanted = await plan(on, booking, now);
    return { wanted, open: await openChargeLike(on, booking.id, wanted, now) };
  }

  async function addOne({ amount, friendId }: Wanted) {
    await countAgainstLimit(deps, orders, key.id);
    const orderId = await openOrder(deps, { amount, receipt: balanceReceipt(key.id, friendId) });
    return withBooking(deps, key, async (tx, booking, now) => {
      const { wanted, open } = await look(tx, booking, now);
      if (open) return open;
      if (wanted.amount !== amount) throw amountChanged();
      await addCharge(tx, { ...wanted, bookingId: booking.id, orderId, createdAt: now });
      return { ...wanted, orderId };
    });
  }

  const draft = await look(db, await findBooking(db, key), clock.now());
  const { orderId, amount, dueAt } = draft.open ?? (await addOne(draft.wanted));
  return { orderId, amount, dueAt, paymentKeyId: payments.keyId };
}

export const amountChanged = () =>
  conflict("amount_changed", t("The amount has just changed. Look again before you pay."));

async function openChargeLike(db: Db, bookingId: string, wanted: Wanted, now: Date) {
  const { friendId = null, changeId = null, amount } = wanted;
  const theirs = (await unpaidCharges(db, bookingId)).filter((it) => it.friendId === friendId);
  if (theirs.some(({ provenAt }) => provenAt)) {
    throw conflict("payment_under_way", t("We are still confirming your last payment."));
  }
  return theirs.find((it) => it.changeId === changeId && it.amount === amount && now < it.dueAt);
}
