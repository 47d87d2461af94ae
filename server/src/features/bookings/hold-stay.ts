import { randomUUID } from "node:crypto";
import type { Paise } from "@amrai/core/money";
import type { Deps } from "../../platform/deps";
import { unavailable } from "../../platform/errors";
import { createTurns } from "../../platform/turns";
import { lockAccount } from "../accounts/lock-account";
import { lockProperty } from "../listings/lock-property";
import { insertHold } from "./insert-hold";
import type { Order } from "./insert-hold";
import { planHold } from "./plan-hold";
import type { Wish } from "./plan-hold";
import { presentBooking, readBooking } from "./read-booking";

const inGuestsTurn = createTurns();
const inPropertysTurn = createTurns();

/** A guest's holds go one by one, so that a burst of them opens no more orders than it can use. */
export const holdStay = (deps: Deps, wish: Wish) =>
  inGuestsTurn(wish.guestId, () => planAndHold(deps, wish));

/** One read and one write, unless the property or the guest changes between the two. */
async function planAndHold(deps: Deps, wish: Wish) {
  const plan = await planHold(deps, deps.db, wish);
  if (plan.repeatOf !== undefined) return readBooking(deps, { id: plan.repeatOf });

  const order = await openOrder(deps, plan.price.total);
  const hold = await insertHold(deps.db, plan, order);
  if (hold) return presentBooking(deps, hold);

  // Queuing here, and not at the lock, keeps a rush on one property from using up the pool.
  const id = await inPropertysTurn(wish.request.propertyId, () =>
    holdUnderLocks(deps, wish, order),
  );
  return readBooking(deps, { id });
}

/** The order of a hold that then fails is never stored or shown, so nobody can pay it. */
async function openOrder({ payments, log }: Deps, amount: Paise): Promise<Order> {
  const bookingId = randomUUID();
  try {
    const { id } = await payments.createOrder({ amount, receipt: bookingId });
    return { id, bookingId };
  } catch (err) {
    log.error({ err }, "Razorpay did not open an order");
    throw unavailable(
      "Payments are down right now, and nothing was charged. Try again soon.",
      "payments_down",
    );
  }
}

/** Plans again. The order still fits, since any other total is refused. */
function holdUnderLocks(deps: Deps, wish: Wish, order: Order) {
  return deps.db.transaction().execute(async (tx) => {
    await lockProperty(tx, wish.request.propertyId);
    await lockAccount(tx, wish.guestId);
    const plan = await planHold(deps, tx, wish);
    if (plan.repeatOf !== undefined) return plan.repeatOf;
    if (!(await insertHold(tx, plan, order))) throw new Error("A locked row changed.");
    return order.bookingId;
  });
}
