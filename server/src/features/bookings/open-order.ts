import type { Deps } from "../../platform/deps";
import { unavailable } from "../../platform/errors";
import { statement } from "../../platform/statement";
import { updateBooking, withBooking } from "./booking-rows";
import { makeMove } from "./make-move";
import type { Booking } from "./tables";

/** If a double tap opens two orders, the second is never stored or shown, so nobody can pay it. */
export async function openOrder(deps: Deps, { id, total }: Pick<Booking, "id" | "total">) {
  const order = await deps.payments
    .createOrder({ amount: total, receipt: id })
    .catch(async (err: unknown) => {
      deps.log.error({ err, id }, "Razorpay did not open an order");
      await giveUp(deps, id);
      throw unavailable(
        "Payments are down right now, and nothing was charged. Try again soon.",
        "payments_down",
      );
    });
  await attachOrder(deps.db, { id, orderId: order.id });
}

/** Frees the nights, and the key too, so that trying again makes a fresh hold. */
function giveUp(deps: Deps, id: string) {
  return withBooking(deps, { id }, async (tx, booking, now) => {
    if (booking.orderId || booking.status !== "pending_payment") return;
    await makeMove(tx, booking, "lapseHold", { now, reason: "Payments were down." });
    await updateBooking(tx, id, { idempotencyKey: null });
  });
}

const attachOrder = statement<{ id: string; orderId: string }>()((db, arg) =>
  db
    .updateTable("bookings")
    .set({ orderId: arg("orderId") })
    .where("id", "=", arg("id"))
    .where("orderId", "is", null),
);
