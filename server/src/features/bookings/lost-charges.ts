import { randomUUID } from "node:crypto";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { GatewayPayment } from "../../ports/payments";
import { addCharge } from "../payments/charges";
import type { Charge } from "../payments/charges";
import { unlessRefused } from "../payments/gateway-failures";

/**
 * The receipt of an order towards a balance: `g` for the guest or `s` for a friend's share, the
 * booking's id, and enough to make Razorpay's 40 characters unique.
 */
export const balanceReceipt = (bookingId: string, friendId?: string | null) =>
  [friendId ? "s" : "g", bookingId.replaceAll("-", ""), randomUUID().slice(0, 7)].join("");

/**
 * A restore loses the charges made since its dump. This makes one anew from its order's receipt,
 * if that names a booking which still has a balance.
 */
export async function findLostCharge(
  { db, clock, payments }: Deps,
  { orderId, amount, amountRefunded, createdAt }: GatewayPayment,
): Promise<Charge | undefined> {
  if (!orderId || amountRefunded === amount) return undefined;
  const order = await payments.fetchOrder(orderId).catch(unlessRefused);
  const [, payer, id] = /^([gs])([\da-f]{32})[\da-f]{7}$/.exec(order?.receipt ?? "") ?? [];
  if (!id) return undefined;
  const booking = await db
    .selectFrom("bookings")
    .select(["id", "guestId", "balanceDueAt"])
    .where("id", "=", id)
    .executeTakeFirst();
  if (!booking?.balanceDueAt) return undefined;
  return {
    id: randomUUID(),
    bookingId: booking.id,
    purpose: "balance",
    changeId: null,
    payerId: payer === "g" ? booking.guestId : null,
    friendId: payer === "g" ? null : randomUUID(),
    amount,
    dueAt: booking.balanceDueAt,
    orderId,
    paymentId: null,
    attempted: false,
    // The deadline may have been put off since the dump, so the payment is taken to be in time.
    provenAt: clock.now(),
    abandonedAt: null,
    createdAt,
  };
}

/** A friend's name and email went with the charge, so they come back as one whom we have forgotten. */
export async function restoreCharge(tx: Tx, charge: Charge) {
  const { friendId: id, bookingId } = charge;
  if (id) await tx.insertInto("payingFriends").values({ id, bookingId }).execute();
  await addCharge(tx, charge);
}
