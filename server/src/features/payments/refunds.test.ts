import { describe, expect, it } from "vitest";
import { book, cancel, hold, longWeekend, reread } from "../../../../test/support/bookings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signIn } from "../../../../test/support/people";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

const total = 34_650_00;
const now = (booking) => reread(scene.guest, booking);
const atRazorpay = ({ orderId }) =>
  market.razorpay
    .order(orderId)
    .refunds.map(({ status }) => status)
    .sort();

async function cancelled(withFault = () => {}) {
  const booked = await book(market, scene.guest, scene.property, longWeekend(market));
  withFault();
  await cancel(scene.guest, booked);
  await market.settle();
  return booked;
}

it("stays pending until Razorpay has processed it", async () => {
  const booking = await cancelled();
  await market.advance(1);
  expect(await now(booking)).toMatchObject({
    refundStatus: "pending",
    refunds: [{ expectedBy: expect.any(String) }],
  });
  expect(await balances(market, booking)).toEqual({ gateway: total, refunds_owed: -total });

  await market.advance(1);
  expect(await now(booking)).toMatchObject({
    refundStatus: "done",
    refunds: [{ bankReference: expect.any(String) }],
  });
  expect(await balances(market, booking)).toEqual({});
});

it("is finished by polling, and its late webhooks, in any order, change nothing", async () => {
  const { webhooks } = market.razorpay;
  const booking = await cancelled(() => (webhooks.held = true));
  await market.advance(3);
  const done = await now(booking);
  expect(done.refundStatus).toBe("done");

  for (const event of webhooks.waiting.splice(0).reverse()) await webhooks.deliver(event);
  await market.settle();
  expect(await now(booking)).toEqual(done);
  expect(
    (await noticesOf(market, scene.guest, booking)).filter((type) => type === "refund_done"),
  ).toHaveLength(1);
});

it("is not made again after a lost reply and a restart, even once Razorpay has forgotten the key", async () => {
  const { faults, webhooks } = market.razorpay;
  const booking = await cancelled(() => {
    webhooks.held = true;
    faults.loseReplies.add("refund");
  });
  expect(atRazorpay(booking)).toEqual(["pending"]);

  await market.restart();
  await market.advance(8 * 24 * 60);
  await market.advance(60);
  expect(atRazorpay(booking)).toEqual(["processed"]);
  expect((await now(booking)).refundStatus).toBe("done");
});

it("is tried again an hour after it fails", async () => {
  const booking = await cancelled(() => (market.razorpay.faults.refunds = "fail"));
  await market.advance(2);
  market.razorpay.faults.refunds = "process";
  await market.advance(59);
  expect((await now(booking)).refundStatus).toBe("failed");

  await market.advance(1);
  await market.advance(2);
  expect(atRazorpay(booking)).toEqual(["failed", "processed"]);
  expect(await now(booking)).toMatchObject({ refundStatus: "done", refundAmount: total });
});

it("is opened again if the bank sends it back after Razorpay had processed it", async () => {
  const booking = await cancelled(() => (market.razorpay.faults.refunds = "process_at_once"));
  expect((await now(booking)).refundStatus).toBe("done");
  await market.razorpay.failRefund(market.razorpay.order(booking.orderId).refunds[0].id);
  await market.settle();
  expect((await now(booking)).refundStatus).toBe("failed");
  expect(await balances(market, booking)).toEqual({ gateway: total, refunds_owed: -total });
  expect(await noticesOf(market, scene.guest, booking)).toContain("refund_returned");

  await market.advance(60);
  expect(atRazorpay(booking)).toEqual(["failed", "processed"]);
  expect(await balances(market, booking)).toEqual({});
});

describe("of a payment that is over six months old", () => {
  async function cancelledLate(method: "upi" | "card") {
    const booking = await hold(scene.guest, scene.property, longWeekend(market, 300));
    await market.razorpay.pay(booking.orderId, { method });
    await market.settle();
    await market.advance(200 * 24 * 60);
    scene.guest = await signIn(market, scene.guest.email);
    await cancel(scene.guest, booking);
    for (const minutes of [0, 1, 3]) await market.advance(minutes);
    return booking;
  }

  it("goes as an instant refund where the bank takes one", async () => {
    expect((await now(await cancelledLate("upi"))).refundStatus).toBe("done");
  });

  it("otherwise waits for staff, and the guest is told that they will call", async () => {
    const booking = await cancelledLate("card");
    const requests = () => market.razorpay.calls.get("POST /v1/payments/:id/refund");
    const before = requests();
    await market.advance(3 * 60);
    expect(before).toBeGreaterThan(1);
    expect(requests()).toBe(before);
    expect(await now(booking)).toMatchObject({ refunds: [{ status: "failed", byHand: true }] });
    expect(market.mail.sent(scene.guest.email)[0].text).toContain("Our staff will call you");
  });
});
