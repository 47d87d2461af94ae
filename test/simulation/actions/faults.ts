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

/** Now and then a refund or payout is made just after it was refused, as by a request that hung. */
export function letRefusedCallsLand({ market, dice, tally }: World) {
  const { payments, payouts } = market.deps;
  const { faults } = market.razorpay;
  function landLate<Request, Reply>(
    kind: "refunds" | "payouts",
    send: (it: Request) => Promise<Reply>,
  ) {
    return (request: Request) =>
      send(request).catch(async (refusal) => {
        if (faults[kind] !== "refuse" || faults.down || dice.chance(0.93)) throw refusal;
        faults[kind] = "process";
        await Promise.allSettled([send(request)]);
        faults[kind] = "refuse";
        tally.add(`fault: ${kind} that landed after a refusal`);
        throw refusal;
      });
  }
  payments.createRefund = landLate("refunds", payments.createRefund);
  payouts.createPayout = landLate("payouts", payouts.createPayout);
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
