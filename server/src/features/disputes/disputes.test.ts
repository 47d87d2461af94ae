import { getDashboard, getHostBooking } from "@amrai/core/contract/earnings";
import { deleteMe } from "@amrai/core/contract/privacy";
import { addDays } from "@amrai/core/dates";
import { describe, expect, it } from "vitest";
import * as stays from "../../../../test/support/bookings";
import { propose } from "../../../../test/support/changes";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances, noticesOf, payoutsFor } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const [total, share] = [34_650_00, 29_700_00];
const book = (daysAhead: number) =>
  stays.book(market, scene.guest, scene.property, stays.longWeekend(market, daysAhead));
const refundsOf = ({ orderId }) => market.razorpay.order(orderId).refunds.map((it) => it.amount);

async function stayAndPayOut(booking) {
  await stays.completeStay(market, booking);
  await stays.sendPayouts(market);
}

async function decide(booking, name: "shareLoss" | "absorbLoss") {
  await desk.act(await desk.offered(booking, name));
  await stays.sendPayouts(market);
}

describe("a refund from Razorpay's dashboard", () => {
  it.each([true, false])("is in the ledger and holds the payout (webhook: %s)", async (webhook) => {
    const booking = await book(1);
    await stays.completeStay(market, booking);
    await market.advance(11 * 60);
    await market.razorpay.refundInDashboard(booking.paymentId!, { webhook });
    await market.advance(60);

    expect(payoutsFor(market, booking)).toEqual([]);
    expect(await desk.caseOf(booking)).toMatchObject({
      refundAmount: total,
      refundStatus: "done",
      payout: { held: true, stops: ["unexplained_refund"], actions: [] },
    });
    const shareLoss = await desk.offered(booking, "shareLoss");
    await decide(booking, "shareLoss");
    await expect(desk.act(shareLoss)).rejects.toMatchObject({ code: "decided" });
    expect(payoutsFor(market, booking)).toEqual([]);
    expect(await balances(market, booking)).toEqual({});
    expect((await desk.caseOf(booking)).payout).toBeNull();
    expect(await desk.itemsOn(booking)).toEqual([]);
  });

  it("costs the owner nothing if Amrai bears it, even one who has left by then", async () => {
    const booking = await book(1);
    await market.razorpay.refundInDashboard(booking.paymentId!);
    await stayAndPayOut(booking);
    expect(payoutsFor(market, booking)).toEqual([]);
    expect((await desk.itemsOn(booking))[0].details[1]).toBe(
      "The owner earns ₹0.00 if they share the loss, and ₹29,700.00 if Amrai bears it.",
    );

    await scene.owner.call(deleteMe);
    await market.advance(60);
    await decide(booking, "absorbLoss");
    expect(payoutsFor(market, booking)).toEqual([["processed", share]]);
    expect(await balances(market, booking)).toEqual({ bank: -share, revenue: share });
  });

  it("reads as undecided to the owner until staff decide, though no payout exists yet", async () => {
    const booking = await book(1);
    const refundLine = async () =>
      (await scene.owner.call(getHostBooking, { params: booking })).earningLines[1];
    await market.razorpay.refundInDashboard(booking.paymentId!, { amount: 1000_00 });
    await market.settle();
    expect(await refundLine()).toEqual({
      label: "Refund to the guest (Amrai is deciding who bears it)",
      amount: -1000_00,
    });
    await decide(booking, "shareLoss");
    expect(await refundLine()).toEqual({ label: "Refund to the guest", amount: -1000_00 });
  });

  it("of a waiting change's payment ends the change, and is no loss to the booking", async () => {
    const booking = await book(12);
    const { orderId } = await propose(scene.guest, booking, {
      checkIn: addDays(booking.checkIn, 7),
      checkOut: addDays(booking.checkOut, 8),
    });
    const { paymentId } = await market.razorpay.pay(orderId!);
    await market.settle();
    await market.razorpay.refundInDashboard(paymentId);
    await market.settle();
    await desk.act(await desk.offered(booking, "absorbLoss"));

    await market.razorpay.refundInDashboard(booking.paymentId!, { amount: 1000_00 });
    await market.settle();
    await desk.act(await desk.offered(booking, "shareLoss"));
    expect(await stays.reread(scene.guest, booking)).toMatchObject({
      ownerPayout: share - 900_00,
      pastChanges: [{ status: "dropped" }],
    });
  });

  it("makes a debt of the owner's part only once staff say so", async () => {
    const booking = await book(1);
    await stayAndPayOut(booking);
    await market.razorpay.refundInDashboard(booking.paymentId!, { amount: 1000_00 });
    await market.settle();
    expect((await scene.owner.call(getDashboard)).debt).toBe(0);
    await decide(booking, "shareLoss");
    expect((await scene.owner.call(getDashboard)).debt).toBe(900_00);
  });

  it.each([
    [total, [total]],
    [4_650_00, [4_650_00, 30_000_00]],
  ])("of %i paise pays off a refund that we had failed to send", async (amount, expected) => {
    const booking = await book(30);
    market.razorpay.faults.refunds = "refuse";
    await stays.cancel(scene.guest, booking);
    await market.settle();
    market.razorpay.faults.refunds = "process";
    await market.razorpay.refundInDashboard(booking.paymentId!, { amount, webhook: false });
    await stays.sendPayouts(market);

    expect(refundsOf(booking)).toEqual(expected);
    const { refunds, refundStatus } = await stays.reread(scene.guest, booking);
    expect([refunds.length, refundStatus]).toEqual([expected.length, "done"]);
    expect(await balances(market, booking)).toEqual({});
    expect(await desk.itemsOn(booking)).toEqual([]);
  });
});

describe("a dispute", () => {
  it.each([true, false])("holds the payout until it is won (webhook: %s)", async (webhook) => {
    const booking = await book(1);
    const { id } = await market.razorpay.openDispute(booking.paymentId!, { webhook });
    await (webhook ? market.settle() : market.advance(10));
    const [listed] = await desk.itemsOn(booking);
    expect(listed).toMatchObject({ kind: "dispute", amount: total });
    expect(listed.details[0]).toMatch(new RegExp(`^Answer ${id} in Razorpay's dashboard by \\w+`));

    await stayAndPayOut(booking);
    expect(payoutsFor(market, booking)).toEqual([]);
    const { payout } = await scene.owner.call(getHostBooking, { params: { id: booking.id } });
    expect(payout).toMatchObject({ status: "scheduled", waitingFor: "staff" });
    expect(await noticesOf(market, scene.owner, booking)).toContain("payment_disputed");

    await market.razorpay.decideDispute(id, { outcome: "won", webhook });
    await (webhook ? market.settle() : market.advance(10));
    expect(payoutsFor(market, booking)).toEqual([["processing", share]]);
    expect(await desk.itemsOn(booking)).toEqual([]);
  });

  it.each([
    ["lost", []],
    ["won", [total]],
  ] as const)(
    "keeps a refund back, so the guest is paid once if it is %s",
    async (outcome, sent) => {
      const booking = await book(30);
      const { id } = await market.razorpay.openDispute(booking.paymentId!);
      await market.settle();
      await stays.cancel(scene.guest, booking);
      await market.advance(120);
      expect(refundsOf(booking)).toEqual([]);
      expect((await desk.itemsOn(booking)).map(({ title }) => title)).toContain("A refund is held");

      await market.razorpay.decideDispute(id, { outcome });
      await stays.sendPayouts(market);
      expect(refundsOf(booking)).toEqual(sent);
      expect(await balances(market, booking)).toEqual({});
      expect(await desk.itemsOn(booking)).toEqual([]);
    },
  );

  it("counts as refunded once it is lost, however often we hear of that", async () => {
    const { webhooks } = market.razorpay;
    const booking = await book(1);
    await stays.completeStay(market, booking);
    const { id } = await market.razorpay.openDispute(booking.paymentId!, { amount: 16_500_00 });
    await market.razorpay.decideDispute(id, { outcome: "lost" });
    for (const event of webhooks.delivered.slice(-2).reverse()) {
      await webhooks.deliver({ ...event, id: `${event.id}again` });
    }
    await stays.sendPayouts(market);
    expect(payoutsFor(market, booking)).toEqual([]);

    await decide(booking, "shareLoss");
    expect(payoutsFor(market, booking)).toEqual([["processed", 14_850_00]]);
    expect(await balances(market, booking)).toEqual({
      gateway: 18_150_00,
      bank: -14_850_00,
      revenue: -3_300_00,
    });
  });
});
