import { getDashboard } from "@amrai/core/contract/earnings";
import { saveTripPage } from "@amrai/core/contract/trip-pages";
import { expect, it } from "vitest";
import { takeSnapshot } from "../../../../test/furnished/snapshot";
import * as stays from "../../../../test/support/bookings";
import { payBalance } from "../../../../test/support/changes";
import { useDesk } from "../../../../test/support/desk";
import { friendWith } from "../../../../test/support/groups";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances, payoutsFor } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const day = 24 * 60;
const [total, share] = [34_650_00, 29_700_00];
const book = (daysAhead: number, property = scene.property) =>
  stays.book(market, scene.guest, property, stays.longWeekend(market, daysAhead));
const sentSoFar = () => market.razorpay.books.refunds.size + market.razorpay.books.payouts.size;

/** Lets things happen, and then loses them. In eight days Razorpay forgets our idempotency keys. */
async function loseInARestore(happenings: () => Promise<unknown>, days = 8) {
  const dump = await takeSnapshot(market.env.DATABASE_URL);
  await happenings();
  await market.advance(days * day);
  await dump.restore();
  await dump.close();
  await market.restart();
  return sentSoFar();
}

async function passDays() {
  for (const minutes of [0, day, 3, day]) await market.advance(minutes);
}

it("pays no owner and refunds no guest twice, and pays no owner for a refunded stay", async () => {
  const onRequest = await publishListing(market, scene.owner, { instantBook: false });
  const [stayed, cancelled, lapsed] = [await book(1), await book(8), await book(8, onRequest)];
  const sent = await loseInARestore(async () => {
    await stays.cancel(scene.guest, cancelled);
    await stays.completeStay(market, stayed);
    market.razorpay.faults.payouts = "fail";
    await stays.sendPayouts(market);
    market.razorpay.faults.payouts = "process";
    await stays.sendPayouts(market);
  });
  await passDays();

  expect(sentSoFar()).toBe(sent);
  expect(await desk.caseOf(stayed)).toMatchObject({ payout: { status: "paid", amount: share } });
  expect(await desk.caseOf(cancelled)).toMatchObject({ refundAmount: total, payout: null });
  expect(await desk.itemsOn(cancelled)).toMatchObject([{ kind: "loss", amount: total }]);
  expect(await balances(market, stayed, cancelled, lapsed)).toEqual({
    gateway: total,
    bank: -share,
    revenue: share - total,
  });
  expect((await scene.owner.call(getDashboard)).debt).toBe(0);
});

it("makes a debt of a payout for a stay that the restored books never earn", async () => {
  const booking = await book(1);
  await loseInARestore(async () => {
    await stays.completeStay(market, booking);
    await stays.sendPayouts(market);
  });
  await desk.act({ name: "refundAsStaff", id: booking.id }, { amount: total, expectedRefunded: 0 });
  await passDays();
  expect(payoutsFor(market, booking)).toEqual([["processed", share]]);
  expect(await desk.itemsOn(booking)).toMatchObject([{ kind: "debt", amount: share }]);
});

it("does not send an owner what a lost payout had kept back for their debt", async () => {
  const [first, second] = [await book(1), await book(8)];
  await stays.completeStay(market, first);
  await stays.sendPayouts(market);
  const sent = await loseInARestore(async () => {
    await desk.act(
      { name: "refundAsStaff", id: first.id },
      { amount: 1000_00, expectedRefunded: 0 },
    );
    await stays.completeStay(market, second);
    await stays.sendPayouts(market);
  });
  await passDays();
  await desk.act(await desk.offered(first, "shareLoss"));
  await market.advance(3);
  expect(sentSoFar()).toBe(sent);
  expect(await scene.owner.call(getDashboard)).toMatchObject({ debt: 0, pendingPayouts: 0 });
});

it("keeps the stay of a guest and a friend who paid its balance since the dump", async () => {
  const { faults } = market.razorpay;
  const stay = { ...stays.longWeekend(market, 20), payNow: "advance" };
  const booking = await stays.book(market, scene.guest, scene.property, stay);
  await loseInARestore(async () => {
    const { group } = await scene.guest.call(saveTripPage, {
      params: { id: booking.id },
      body: { organiserHeads: 2, splitAmong: "booked" },
    });
    const friend = friendWith(market, group.token);
    await friend.rsvp(2);
    await friend.payShare();
    await payBalance(market, scene.guest, booking);
    await stays.advanceTo(market, booking.balanceDueAt);
    // The restored server meets the deadline before it can learn whose the payments are.
    faults.delay = (call) =>
      call.startsWith("GET /v1/orders/") ? Promise.reject(new Error()) : undefined;
  }, 1);
  await market.advance(2);
  faults.delay = undefined;
  await market.advance(2);

  expect(await stays.reread(scene.guest, booking)).toMatchObject({
    status: "confirmed",
    paid: total,
    refunds: [],
    payments: expect.arrayContaining([
      expect.objectContaining({ amount: 6930_00, friendName: "" }),
    ]),
  });
  expect(await desk.attention("payment")).toEqual([]);
});

it("moves no money after a start until Razorpay's books have been read", async () => {
  const { faults } = market.razorpay;
  const booking = await book(30);
  await market.restart();
  faults.delay = (call) => (call === "GET /v1/refunds" ? Promise.reject(new Error()) : undefined);
  await stays.cancel(scene.guest, booking);
  await market.advance(30);
  expect(market.razorpay.order(booking.orderId).refunds).toEqual([]);
  expect(await desk.attention("job")).toMatchObject([{ title: "Refunds and payouts are waiting" }]);

  faults.delay = undefined;
  await market.advance(1);
  expect(market.razorpay.order(booking.orderId).refunds).toMatchObject([{ amount: total }]);
  expect(await desk.attention("job")).toEqual([]);
});
