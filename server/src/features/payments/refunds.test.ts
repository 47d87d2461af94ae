import { expect, it } from "vitest";
import { book, cancel, longWeekend, reread } from "../../../../test/support/bookings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signIn, signUpReviewer } from "../../../../test/support/people";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { settleRefundByHand, takeOverRefund } from "./refunds-by-staff";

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

it("can be settled by hand only after it has failed and its retries have stopped", async () => {
  const booking = await book(market, scene.guest, scene.property, longWeekend(market, 300));
  await market.advance(200 * 24 * 60);
  scene.guest = await signIn(market, scene.guest.email);
  const { refunds } = await cancel(scene.guest, booking);
  const staff = await signUpReviewer(market);
  const request = {
    id: refunds[0].id,
    staffId: staff.id,
    reason: "Too old",
    bankReference: "UTR123",
  };
  await expect(takeOverRefund(market.deps, request)).rejects.toMatchObject({ code: "not_failed" });

  await market.settle();
  await expect(settleRefundByHand(market.deps, request)).rejects.toMatchObject({
    code: "not_taken_over",
  });
  await expect(
    takeOverRefund(market.deps, { ...request, staffId: scene.guest.id }),
  ).rejects.toMatchObject({ status: 403 });
  await takeOverRefund(market.deps, request);
  await market.advance(120);
  const { attempts } = await market.db
    .selectFrom("refunds")
    .select("attempts")
    .where("id", "=", request.id)
    .executeTakeFirstOrThrow();
  expect(attempts).toBe(1);

  await settleRefundByHand(market.deps, request);
  await expect(settleRefundByHand(market.deps, request)).rejects.toMatchObject({
    code: "not_failed",
  });
  expect(await now(booking)).toMatchObject({
    refundStatus: "done",
    refunds: [{ bankReference: "UTR123" }],
  });
  expect(atRazorpay(booking)).toEqual([]);
  expect(await balances(market, booking)).toEqual({ gateway: total, bank: -total });
});
