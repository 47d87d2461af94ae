import { getDashboard } from "@amrai/core/contract/earnings";
import { findBookings, getLedger } from "@amrai/core/contract/staff";
import { describe, expect, it } from "vitest";
import * as stays from "../../../../test/support/bookings";
import { byHand, useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUpReviewer } from "../../../../test/support/people";
import { balances, payoutsFor } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const [total, share] = [34_650_00, 29_700_00];
const book = (daysAhead: number) =>
  stays.book(market, scene.guest, scene.property, stays.longWeekend(market, daysAhead));
const refund = ({ id }, amount: number) =>
  desk.act({ name: "refundAsStaff", id }, { amount, expectedRefunded: 0 });
const refusal = (call: Promise<unknown>) =>
  call.then(
    () => "ok",
    ({ code }) => code,
  );

/** Each gives a transfer that has failed at the bank once. */
const failed = {
  async Refund() {
    const booking = await book(300);
    market.razorpay.faults.refunds = "fail";
    await stays.cancel(scene.guest, booking);
    await market.settle();
    await market.advance(3);
    market.razorpay.faults.refunds = "process";
    const read = async () => (await desk.caseOf(booking)).refunds[0];
    const sent = () => market.razorpay.order(booking.orderId).refunds.length;
    return { booking, read, sent, id: (await read()).id };
  },
  async Payout() {
    const booking = await book(1);
    await stays.completeStay(market, booking);
    market.razorpay.faults.payouts = "fail";
    await stays.sendPayouts(market);
    market.razorpay.faults.payouts = "process";
    const read = async () => (await desk.caseOf(booking)).payout;
    return { booking, read, sent: () => payoutsFor(market, booking).length, id: (await read()).id };
  },
};

describe.each(["Refund", "Payout"])("%s that has failed", (kind) => {
  it("is paid by hand only once it is taken over, and only once", async () => {
    const { booking, id, read, sent } = await failed[kind]();
    const settle = (proof) => refusal(desk.act({ name: `settle${kind}`, id }, proof));
    const proof = byHand();
    expect(await settle(proof)).toBe("not_taken_over");
    await desk.act({ name: `takeOver${kind}`, id });
    await stays.sendPayouts(market);
    expect(await settle(proof)).toBe("ok");
    expect(await settle(byHand())).toMatch(/not_failed|already_sent/);
    await stays.sendPayouts(market);

    expect(sent()).toBe(1);
    const { amount, attempts } = await read();
    expect(attempts).toMatchObject([{ status: "failed" }, { way: "hand", ...proof }]);
    expect((await balances(market, booking)).bank).toBe(-amount);
    expect(await desk.staff.call(getLedger)).toContain(proof.bankReference);
    for (const q of [attempts[0].gatewayId, proof.bankReference.toLowerCase()]) {
      const { items } = await desk.staff.call(findBookings, { query: { q } });
      expect(items, q).toMatchObject([{ id: booking.id }]);
    }
  });

  it("is started again only by a hand-back, after which a payment by hand is still recorded", async () => {
    const { booking, id, read, sent } = await failed[kind]();
    const colleague = await signUpReviewer(market, { name: "Imran Shah" });
    await desk.act({ name: `takeOver${kind}`, id }, {}, colleague);
    await expect(desk.act({ name: `retry${kind}`, id })).rejects.toMatchObject({
      code: "taken_over",
      message: expect.stringContaining("Imran Shah"),
    });
    expect(await read()).toMatchObject({
      takenOverBy: { name: "Imran Shah" },
      actions: [{ name: `settle${kind}` }, { name: `handBack${kind}` }],
    });

    await desk.act({ name: `handBack${kind}`, id });
    expect(await refusal(desk.act({ name: `handBack${kind}`, id }))).toBe("not_taken_over");
    await market.settle();
    await market.advance(3);
    expect(sent()).toBe(2);
    expect(market.mail.sent(colleague.email)[0].subject).toMatch(/^Do not pay the/);

    await desk.act((await read()).actions[0], byHand(), colleague);
    expect((await desk.itemsOn(booking)).map(({ title }) => title).join()).toMatch(/twice/);
  });
});

it("takes a bank reference once, however it is typed", async () => {
  const [first, second] = [await failed.Payout(), await failed.Refund()];
  await desk.act({ name: "takeOverPayout", id: first.id });
  await desk.act({ name: "takeOverRefund", id: second.id });
  await desk.act({ name: "settlePayout", id: first.id }, { bankReference: "HDFCN5202701" });
  await expect(
    desk.act({ name: "settleRefund", id: second.id }, { bankReference: "hdfc n52-027 01" }),
  ).rejects.toMatchObject({
    fields: { bankReference: expect.stringContaining(first.booking.reference) },
  });
});

it("records what a guest sends back of a refund that was paid twice", async () => {
  const { booking, id } = await failed.Refund();
  await desk.act({ name: "takeOverRefund", id });
  await desk.act({ name: "settleRefund", id }, byHand());
  await market.razorpay.refundInDashboard(booking.paymentId!);
  await market.settle();

  const repay = () => desk.offered(booking, "recordGuestRepayment");
  await desk.act(await repay(), { ...byHand(), amount: 30_000_00 });
  expect((await repay()).amount).toBe(4_650_00);
  await desk.act(await repay(), byHand());
  expect(await desk.itemsOn(booking)).toEqual([]);
  expect(await balances(market, booking)).toEqual({});
});

describe("a payout that was taken over before its guest was refunded", () => {
  async function refundedAfterTakeover(amount: number) {
    const payout = await failed.Payout();
    await desk.act({ name: "takeOverPayout", id: payout.id });
    await refund(payout.booking, amount);
    await stays.sendPayouts(market);
    return payout;
  }

  it("asks only for what is left", async () => {
    const { booking } = await refundedAfterTakeover(16_500_00);
    const settle = await desk.offered(booking, "settlePayout");
    expect(settle.amount).toBe(14_850_00);
    await desk.act(settle, byHand());
    expect((await balances(market, booking)).bank).toBe(-14_850_00);
  });

  it("is no longer asked for, and is a debt if it had been paid", async () => {
    const { booking, id } = await refundedAfterTakeover(total);
    const settle = (more = {}) =>
      refusal(desk.act({ name: "settlePayout", id }, { ...byHand(), ...more }));
    expect(await desk.itemsOn(booking)).toEqual([]);
    expect(market.mail.sent(desk.staff.email)[0].subject).toBe(
      "Do not pay the payout of ₹29,700.00",
    );
    expect(await settle()).toBe("nothing_owed");
    expect(await settle({ amount: share + 1 })).toBe("invalid");
    expect(await settle({ amount: share })).toBe("ok");
    expect((await scene.owner.call(getDashboard)).debt).toBe(share);
  });
});

it("shows what will really leave when a payout is released", async () => {
  const earlier = await book(1);
  await stays.completeStay(market, earlier);
  await stays.sendPayouts(market);
  await refund(earlier, 4000_00);
  const booking = await book(1);
  await stays.completeStay(market, booking);
  await desk.act((await desk.caseOf(booking)).payout.actions[0]);

  const [held] = await desk.itemsOn(booking);
  expect(held.actions).toMatchObject([{ name: "releasePayout", amount: share - 3600_00 }]);
  expect(held.details[0]).toBe("₹3,600.00 is kept back for what the owner owes us.");
  await desk.act(held.actions[0]);
  await market.settle();
  expect(payoutsFor(market, booking)).toEqual([["processing", share - 3600_00]]);
});
