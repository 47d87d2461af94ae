import { getDashboard, listHostBookings } from "@amrai/core/contract/earnings";
import { deleteMe } from "@amrai/core/contract/privacy";
import { describe, expect, it } from "vitest";
import { book, completeStay, longWeekend, sendPayouts } from "../../../../test/support/bookings";
import { byHand, useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { verifiedBankDetails } from "../kyc/bank-details";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const day = 24 * 60;
const [total, share, refund] = [34_650_00, 29_700_00, 1000_00];
const bookWeekend = (daysAhead: number) =>
  book(market, scene.guest, scene.property, longWeekend(market, daysAhead));
const refundPartOf = ({ id }) =>
  desk.act({ name: "refundAsStaff", id }, { amount: refund, expectedRefunded: 0 });
const differencesOn = async ({ id }) =>
  (await desk.attention("difference")).filter(({ bookingId }) => bookingId === id);
const titlesOn = async (booking) => (await differencesOn(booking)).map(({ title }) => title).sort();
const debt = async () => (await scene.owner.call(getDashboard)).debt;

/** Each gives a transfer whose first request has hung, and whose second was refused. */
const hungThenRefused = {
  async Refund() {
    const booking = await bookWeekend(300);
    await refundPartOf(booking);
    await hangThenRefuse("refund", 0);
    const transfers = () => market.razorpay.order(booking.orderId).refunds;
    return { booking, transfers, id: (await desk.caseOf(booking)).refunds[0].id };
  },
  async Payout() {
    const booking = await bookWeekend(1);
    await completeStay(market, booking);
    await hangThenRefuse("payout", day);
    const { payouts } = market.razorpay.books;
    const earlier = payouts.size;
    const transfers = () => [...payouts.values()].slice(earlier);
    return { booking, transfers, id: (await desk.caseOf(booking)).payout.id };
  },
};

async function hangThenRefuse(call: "refund" | "payout", dueInMinutes: number) {
  const { faults } = market.razorpay;
  faults.hangRequests.add(call);
  faults[`${call}s`] = "refuse";
  await market.advance(dueInMinutes);
  await market.advance(1);
}

const letBanks = (handling: string) =>
  Object.assign(market.razorpay.faults, { refunds: handling, payouts: handling });

async function land() {
  letBanks("process");
  expect(await market.razorpay.landHungRequests()).toHaveLength(1);
}

async function landEightDaysAfterARetry() {
  letBanks("process");
  for (const minutes of [60, 8 * day]) await market.advance(minutes);
  await land();
}

describe.each([
  {
    kind: "Payout",
    once: { gateway: total, bank: -share },
    twice: { bank: -2 * share, owners_owed: share },
    overtaken: "Razorpay sent a payout after it was taken over",
    repeated: "A payout was made twice",
  },
  {
    kind: "Refund",
    once: { gateway: total - refund },
    twice: { gateway: total - refund, bank: -refund, refunds_owed: refund },
    overtaken: "Razorpay sent a refund after it was taken over",
    repeated: "A refund was paid twice",
  },
])("$kind with a request that hung", ({ kind, once, twice, overtaken, repeated }) => {
  async function takenOver() {
    const transfer = await hungThenRefused[kind]();
    await market.advance(day);
    await desk.act({ name: `takeOver${kind}`, id: transfer.id });
    const settle = () => desk.act({ name: `settle${kind}`, id: transfer.id }, byHand());
    return { ...transfer, settle };
  }

  it("pays once if it lands days after a retry has paid", async () => {
    const { booking, transfers } = await hungThenRefused[kind]();
    await market.advance(60);
    letBanks("process");
    for (const minutes of [day, 3, 5 * day]) await market.advance(minutes);
    await market.razorpay.landHungRequests();
    await market.advance(3);
    expect(transfers()).toMatchObject([{ status: "processed" }]);
    expect(await balances(market, booking)).toMatchObject(once);
  });

  it("takes a new key after a week, in case Razorpay only repeats a refusal that it saved", async () => {
    const { id } = await hungThenRefused[kind]();
    const attempts = market.db.selectFrom("transferAttempts").where("transferId", "=", id);
    const keys = () => attempts.select("idempotencyKey").execute();
    const first = await keys();
    await market.razorpay.landHungRequests();
    await market.advance(6 * day);
    expect(await keys()).toEqual(first);
    letBanks("process");
    for (const minutes of [2 * day, 3]) await market.advance(minutes);
    expect(await keys()).not.toEqual(first);
    expect(await attempts.select("status").execute()).toEqual([{ status: "paid" }]);
  });

  it("is kept from staff for a day, so a landing in that time pays once", async () => {
    const { booking, transfers, id } = await hungThenRefused[kind]();
    await market.advance(day - 2);
    for (const name of [`retry${kind}`, `takeOver${kind}`]) {
      await expect(desk.act({ name, id })).rejects.toMatchObject({
        code: "may_still_land",
        message: expect.stringContaining("in 1 h"),
      });
    }
    market.razorpay.webhooks.held = true;
    await land();
    await market.advance(day);
    expect(transfers()).toMatchObject([{ status: "processed" }]);
    expect(await balances(market, booking)).toMatchObject(once);
    expect(await titlesOn(booking)).toEqual([]);
  });

  it("is looked for again at the moment of a takeover", async () => {
    const { id } = await hungThenRefused[kind]();
    const takingOver = () => desk.act({ name: `takeOver${kind}`, id });
    await market.advance(day);
    market.razorpay.webhooks.held = true;
    await land();
    market.razorpay.faults.down = true;
    await expect(takingOver()).rejects.toMatchObject({ status: 503 });
    market.razorpay.faults.down = false;
    await expect(takingOver()).rejects.toMatchObject({
      code: expect.stringMatching(/already_sent|not_failed/),
    });
  });

  it("warns staff if it lands after a takeover, and still records what they had paid", async () => {
    const { booking, settle } = await takenOver();
    await land();
    await market.advance(3);
    const [warning] = await differencesOn(booking);
    expect(warning.title).toBe(overtaken);
    expect(await balances(market, booking)).toMatchObject(once);

    await desk.act(warning.actions[1], byHand());
    await expect(settle()).rejects.toMatchObject({ status: 409 });
    await market.advance(2 * day);
    expect(await balances(market, booking)).toMatchObject(twice);
    expect(await titlesOn(booking)).toEqual([repeated, overtaken]);
  });

  it("stays with staff if it lands after a takeover and then fails", async () => {
    const { booking, transfers, settle } = await takenOver();
    await land();
    const [landed] = transfers();
    market.razorpay.webhooks.add(`${landed.entity}.created`, landed);
    await market.settle();
    const stuck = await desk.attention(kind.toLowerCase());
    expect(stuck.find(({ bookingId }) => bookingId === booking.id)).toMatchObject({
      details: expect.arrayContaining([expect.stringContaining("do not pay it by hand")]),
      actions: [{ name: `settle${kind}` }],
    });

    letBanks("fail");
    await market.advance(3);
    letBanks("process");
    await market.advance(2 * day);
    await settle();
    expect(transfers()).toMatchObject([{ status: "failed" }]);
    expect(await titlesOn(booking)).toEqual([overtaken]);
  });

  it.each([
    ["its webhook", false, 3],
    ["reconciliation", true, 2 * day],
  ])("is found by %s if it lands after it was paid by hand", async (_by, held, minutes) => {
    const { booking, settle } = await takenOver();
    await settle();
    market.razorpay.webhooks.held = held;
    await land();
    await market.advance(minutes);
    expect(await balances(market, booking)).toMatchObject(twice);
    expect(await titlesOn(booking)).toEqual([repeated]);
  });
});

describe("a payout's request that lands late", () => {
  it("is not replaced by a smaller one for a day, and makes a debt of the difference", async () => {
    const { booking, transfers } = await hungThenRefused.Payout();
    await refundPartOf(booking);
    letBanks("process");
    await market.advance(day - 2);
    await land();
    await sendPayouts(market);
    expect(transfers()).toHaveLength(1);
    expect(await balances(market, booking)).toMatchObject({ bank: -share, owners_owed: 900_00 });
    expect(await debt()).toBe(900_00);
  });

  it("leaves staff the amount that they took over, if it carries another", async () => {
    const { booking, id } = await hungThenRefused.Payout();
    await refundPartOf(booking);
    await market.advance(day);
    await desk.act({ name: "takeOverPayout", id });
    await land();
    await market.advance(3);
    await desk.act({ name: "settlePayout", id }, byHand());
    expect((await balances(market, booking)).bank).toBe(-share - (share - 900_00));
    expect(await debt()).toBe(share);
    expect(await titlesOn(booking)).toContain("A payout was made twice");
  });

  it("is waited for even if staff hold and release the payout", async () => {
    const { transfers, id } = await hungThenRefused.Payout();
    letBanks("process");
    for (const name of ["holdPayout", "releasePayout"]) await desk.act({ name, id });
    await market.settle();
    await land();
    await sendPayouts(market);
    expect(transfers()).toHaveLength(1);
  });

  it("is a debt if RazorpayX has forgotten its key, until the bank returns it", async () => {
    const { booking, transfers } = await hungThenRefused.Payout();
    await landEightDaysAfterARetry();
    await market.advance(3);
    expect(await debt()).toBe(share);
    expect(await noticesOf(market, scene.owner, booking)).toContain("payout_repeated");

    await market.razorpay.reversePayout(transfers()[1].id);
    await market.advance(2 * day);
    expect(await debt()).toBe(0);
    expect(transfers().map(({ status }) => status)).toEqual(["processed", "reversed"]);
    expect(await balances(market, booking)).toEqual({
      gateway: total,
      bank: -share,
      revenue: share - total,
    });
    expect(await titlesOn(booking)).toEqual([
      "A bank returned a payout that was made twice",
      "A payout was made twice",
    ]);
  });

  it("keeps a leaver's bank account while the repeat of one paid by hand may come back", async () => {
    const { id } = await hungThenRefused.Payout();
    await market.advance(day);
    await desk.act({ name: "takeOverPayout", id });
    await desk.act({ name: "settlePayout", id }, byHand());
    await land();
    await market.advance(3);
    await scene.owner.call(deleteMe);

    await market.advance(6 * day);
    expect(await verifiedBankDetails(market.deps, scene.owner.id)).toBeTruthy();
    await market.advance(2 * day);
    expect(await verifiedBankDetails(market.deps, scene.owner.id)).toBeFalsy();
  });

  it("is sent again if the bank returns it after it was taken back", async () => {
    const { booking, transfers, id } = await hungThenRefused.Payout();
    await landEightDaysAfterARetry();
    await completeStay(market, await bookWeekend(1));
    await sendPayouts(market);

    letBanks("refuse");
    await market.razorpay.reversePayout(transfers()[1].id);
    await market.advance(2);
    expect(await scene.owner.call(getDashboard)).toMatchObject({ debt: 0, pendingPayouts: share });
    expect(await desk.attention("payout")).toMatchObject([
      { amount: share, bookingId: booking.id },
    ]);
    expect((await desk.attention("payout"))[0].details.join()).toMatch(/on top of.*Tried once/);
    expect((await desk.caseOf(booking)).payout).toMatchObject({ id, status: "paid" });
    const { items } = await scene.owner.call(listHostBookings, { query: { tab: "past" } });
    expect(items).toMatchObject([{ payoutStatus: "paid" }, { payoutStatus: "paid" }]);

    await scene.owner.call(deleteMe);
    letBanks("process");
    await market.advance(day);
    expect(transfers().map(({ status, amount }) => [status, amount])).toEqual([
      ["processed", share],
      ["reversed", share],
      [expect.stringMatching(/^process/), share],
    ]);
  });
});

it("records a second refund that Razorpay makes under one receipt", async () => {
  const { books, order } = market.razorpay;
  const booking = await bookWeekend(300);
  await refundPartOf(booking);
  await market.settle();
  await market.advance(3);
  books.save({ ...order(booking.orderId).refunds[0], id: "rfnd_secondTime" });

  await market.advance(2 * day);
  expect(await balances(market, booking)).toMatchObject({
    gateway: total - 2 * refund,
    refunds_owed: refund,
  });
  expect(await titlesOn(booking)).toEqual(["A refund was paid twice"]);
});
