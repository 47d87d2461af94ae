import { day } from "../model/arithmetic";
import type { World } from "../world";

/** Starts a fault that lasts until it is mended. */
export function breakSomething({ dice, weather, market, tally }: World) {
  const { faults } = market.razorpay;
  const [name, begin] = dice.pick<[string, () => unknown]>([
    ["the gateway goes down", () => (faults.down = true)],
    ["refunds start being refused", () => (faults.refunds = "refuse")],
    ["refunds start failing", () => (faults.refunds = "fail")],
    ["payouts start being refused", () => (faults.payouts = "refuse")],
    ["payouts start failing", () => (faults.payouts = "fail")],
    ["payouts start being queued", () => (faults.payouts = "queue")],
    ["banks start refusing IMPS", () => (faults.payouts = "refuse_imps")],
    ["webhooks turn erratic", () => (weather.webhooks = "erratic")],
    ["webhooks stop", () => (weather.webhooks = "lost")],
    ["the worker turns erratic", () => (weather.worker = "erratic")],
    ["the worker stops", () => (weather.worker = "stopped")],
  ]);
  begin();
  tally.add(`fault: ${name}`);
  return name;
}

/** An outage ends at the first chance, and each lesser fault only now and then. */
export function mendSomething(world: World, odds = 0.35) {
  const { dice, weather } = world;
  const { faults } = world.market.razorpay;
  faults.down = false;
  if (dice.chance(odds)) faults.refunds = "process";
  if (dice.chance(odds)) faults.payouts = "process";
  if (dice.chance(odds)) weather.webhooks = "prompt";
  if (dice.chance(odds) || weather.worker === "stopped") weather.worker = "sound";
  return `refunds ${faults.refunds}, payouts ${faults.payouts}, webhooks ${weather.webhooks}, worker ${weather.worker}`;
}

/** Mostly its repeat is then refused, so that the server gives it up while it may still land. */
export function hangNextRequest({ dice, market }: World) {
  const { faults } = market.razorpay;
  const call = dice.pick(["refund", "payout"] as const);
  faults.hangRequests.add(call);
  if (dice.chance(0.7)) faults[`${call}s`] = "refuse";
  return call;
}

/** No other fault touches the landing, so that the model learns of each transfer that it makes. */
export async function landHungRequests({ market, model, tally }: World) {
  const { faults } = market.razorpay;
  const before = { ...faults };
  Object.assign(faults, { refunds: "process", payouts: "process" });
  Object.assign(faults, { hangRequests: new Set(), loseReplies: new Set() });
  const landed = await market.razorpay.landHungRequests();
  Object.assign(faults, before);
  for (const { id, entity, secondsLate } of landed) {
    const isOverdue = secondsLate * 1000 >= day;
    model.landed.add(id);
    if (isOverdue) model.overdue.add(id);
    tally.add(`fault: a hung ${entity} landed ${isOverdue ? "after" : "within"} the day`);
  }
  return landed.map(({ id }) => id).join(" ") || undefined;
}

export function loseNextReply({ dice, market }: World) {
  const call = dice.pick(["order", "capture", "refund", "refund", "payout", "payout"] as const);
  market.razorpay.faults.loseReplies.add(call);
  return call;
}

/** A bank can still say yes three days after it went silent. */
export async function captureLate(world: World) {
  const { razorpay } = world.market;
  const undecided = [...razorpay.books.payments.values()].filter(
    ({ status, created_at }) => /created|failed/.test(status) && isRecent(world, created_at),
  );
  const payment = world.any(undecided);
  if (!payment) return;
  const outcome = world.dice.pick(["captured", "captured", "authorized"] as const);
  await razorpay.finishPayment(payment.id, { outcome });
  world.tally.add(`fault: a payment ${outcome} late`);
  return `${payment.id} ${outcome}`;
}

export async function reversePayout(world: World) {
  const { razorpay } = world.market;
  const reversible = [...razorpay.books.payouts.values()].filter(
    ({ status, created_at }) => status.startsWith("process") && isRecent(world, created_at),
  );
  const payout = world.any(reversible);
  if (!payout) return;
  await razorpay.reversePayout(payout.id);
  world.tally.add("fault: a payout reversed");
  return payout.id;
}

export async function stopPayout(world: World) {
  const { razorpay } = world.market;
  const payout = world.any(
    [...razorpay.books.payouts.values()].filter((it) => it.status === "queued"),
  );
  if (!payout) return;
  await razorpay.stopPayout(payout.id);
  world.tally.add("fault: a payout cancelled in the dashboard");
  return payout.id;
}

/** A guest who has sent a refund back did get it, so their bank can't return it too. */
export async function returnRefund(world: World) {
  const { model } = world;
  const { razorpay } = world.market;
  const repaid = model.byHand.filter(({ kind }) => kind === "sentBack");
  const refund = world.any(
    [...razorpay.books.refunds.values()].filter(
      ({ status, created_at }) =>
        status === "processed" &&
        isRecent(world, created_at) &&
        repaid.every(({ at }) => at < created_at * 1000),
    ),
  );
  if (!refund) return;
  model.sentBackByBank.add(refund.id);
  await razorpay.failRefund(refund.id);
  world.tally.add("fault: a processed refund returned");
  return refund.id;
}

/** Money that reaches the account by some other way, such as a payment link. */
export async function payStray({ market, dice, tally }: World) {
  const { faults } = market.razorpay;
  if (faults.down || faults.loseReplies.has("order")) return;
  const amount = dice.whole(100, 500_000);
  const order = await market.services.payments.createOrder({ amount, receipt: "link" });
  await market.razorpay.pay(order.id);
  tally.add("fault: a payment for no booking");
  return String(amount);
}

const isRecent = ({ now }: World, seconds: number) => now < seconds * 1000 + 3 * day;
