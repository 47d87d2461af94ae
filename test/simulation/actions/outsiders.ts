import type { World } from "../world";
import { day } from "../model/arithmetic";

/** Someone with access to Razorpay's dashboard refunds all or part of a payment. */
export async function refundInDashboard(world: World) {
  const { razorpay } = world.market;
  const payment = somePayment(world);
  const left = payment ? payment.amount - payment.amount_refunded : 0;
  if (!payment || left < 100 || /refuse|fail/.test(razorpay.faults.refunds)) return;
  const amount = world.dice.pick([left, world.dice.whole(100, left)]);
  await razorpay.refundInDashboard(payment.id, { amount });
  world.tally.add("fault: a refund from the dashboard");
  return `${payment.id} ${amount}`;
}

export async function openDispute(world: World) {
  const payment = somePayment(world);
  if (!payment) return;
  const amount = world.dice.pick([payment.amount, world.dice.whole(100, payment.amount)]);
  await world.market.razorpay.openDispute(payment.id, { amount });
  world.tally.add("fault: a dispute opened");
  return `${payment.id} ${amount}`;
}

export async function decideDispute(world: World) {
  const { razorpay } = world.market;
  const dispute = world.any(
    [...razorpay.books.disputes.values()].filter(({ status }) => /open|review/.test(status)),
  );
  if (!dispute) return;
  const outcome = world.dice.pick(["under_review", "won", "lost", "lost", "closed"] as const);
  await razorpay.decideDispute(dispute.id, { outcome });
  world.tally.add(`fault: a dispute ${outcome}`);
  return `${dispute.id} ${outcome}`;
}

function somePayment(world: World) {
  return world.any(
    [...world.market.razorpay.books.payments.values()].filter(
      ({ id, created_at }) =>
        world.model.recorded.has(id) && world.now < created_at * 1000 + 120 * day,
    ),
  );
}
