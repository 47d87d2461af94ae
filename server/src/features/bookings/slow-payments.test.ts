import * as api from "@amrai/core/contract/bookings";
import { changeRoutes } from "@amrai/core/contract/changes";
import { addDays, after, minuteMs } from "@amrai/core/dates";
import { afterEach, describe, expect, it, onTestFinished, vi } from "vitest";
import {
  book,
  hold,
  longWeekend,
  nightsFrom,
  pay,
  reread,
} from "../../../../test/support/bookings";
import { propose } from "../../../../test/support/changes";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { GatewayUnavailable } from "../../ports/gateway";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);
afterEach(() => void Object.assign(market.razorpay.faults, { delay: undefined, setup: "right" }));

const day = 24 * 60;
const holdWeekend = () => hold(scene.guest, scene.property, longWeekend(market));
const now = (booking) => reread(scene.guest, booking);
const release = ({ id }) => scene.guest.call(api.releaseHold, { params: { id } });
const abandon = ({ id }) => scene.guest.call(api.abandonBooking, { params: { id } });
const report = ({ id }, { paymentId, signature }) =>
  scene.guest.call(api.reportPayment, { params: { id }, body: { paymentId, signature } });
const upcoming = async () => (await scene.guest.call(api.listTrips, { query: {} })).items;
const rivalHolds = async ({ checkIn, checkOut }) =>
  hold(await signUp(market), scene.property, { checkIn, checkOut });

function capturesTimeOut() {
  const captures = vi.spyOn(market.deps.payments, "capturePayment");
  onTestFinished(() => captures.mockRestore());
  return captures.mockRejectedValue(new GatewayUnavailable("Razorpay didn't answer"));
}

describe("a guest who paid in time", () => {
  it("keeps the stay on a signature, though Razorpay is silent for 35 minutes past the hold", async () => {
    const held = await holdWeekend();
    const proof = await market.razorpay.pay(held.orderId, { webhook: false });
    market.razorpay.faults.down = true;
    await market.advance(14);
    await report(held, proof);
    await market.advance(36);

    const confirming = { status: "pending_payment", expiresAt: null };
    expect(await release(held)).toMatchObject({ ...confirming, actions: [] });
    expect(await upcoming()).toMatchObject([confirming]);
    await expect(rivalHolds(held)).rejects.toMatchObject({ code: "taken" });

    market.razorpay.faults.down = false;
    await market.advance(1);
    expect(await now(held)).toMatchObject({ timeline: [{ move: "payInstant" }], refunds: [] });
  });

  it.each(["captured", "authorized"] as const)(
    "keeps the stay on the webhook of a payment that is %s, though no worker runs for hours",
    async (outcome) => {
      const held = await holdWeekend();
      await market.razorpay.pay(held.orderId, { outcome });
      market.clock.advanceMinutes(180);
      await expect(rivalHolds(held)).rejects.toMatchObject({ code: "taken" });
      await hold(scene.guest, scene.property, nightsFrom(market, 2));

      await market.settle();
      expect(await now(held)).toMatchObject({ status: "confirmed", refunds: [] });
    },
  );

  it("keeps the stay when only polling saw the payment, and its capture times out", async () => {
    const held = await holdWeekend();
    const captures = capturesTimeOut();
    await market.razorpay.pay(held.orderId, { outcome: "authorized", webhook: false });
    await market.advance(1);
    await market.advance(60);
    await expect(rivalHolds(held)).rejects.toMatchObject({ code: "taken" });

    captures.mockRestore();
    await market.advance(1);
    expect(await now(held)).toMatchObject({ status: "confirmed", refunds: [] });
  });

  it("is refunded if the stay has begun before Razorpay answers", async () => {
    const held = await hold(scene.guest, scene.property, nightsFrom(market, 1, 5));
    const proof = await market.razorpay.pay(held.orderId, { webhook: false });
    market.razorpay.faults.down = true;
    await report(held, proof);
    await market.advance(2 * day);
    market.razorpay.faults.down = false;
    await market.advance(1);
    expect(await now(held)).toMatchObject({ status: "expired", refundAmount: held.total });
  });
});

describe("a guest who paid in time for one more night", () => {
  const bookWeekend = () => book(market, scene.guest, scene.property, longWeekend(market));
  const nightAfter = ({ checkOut }) => ({ checkIn: checkOut, checkOut: addDays(checkOut, 1) });
  const extend = (booking) =>
    propose(scene.guest, booking, { checkOut: nightAfter(booking).checkOut });

  it("keeps it when the question about an earlier payment is answered first", async () => {
    const booking = await bookWeekend();
    const earlier = await propose(scene.guest, booking, {
      checkIn: addDays(booking.checkIn, 7),
      checkOut: addDays(booking.checkOut, 8),
    });
    await pay(market, scene.guest, { ...booking, orderId: earlier.orderId! });
    await scene.guest.call(changeRoutes.guest.withdraw, { params: earlier });

    const { orderId } = await extend(booking);
    const captures = capturesTimeOut();
    const authorised = { outcome: "authorized", webhook: false } as const;
    await report(booking, await market.razorpay.pay(orderId!, authorised));
    await market.advance(20);
    await expect(rivalHolds(nightAfter(booking))).rejects.toMatchObject({ code: "taken" });

    captures.mockRestore();
    await market.advance(1);
    expect((await now(booking)).checkOut).toBe(nightAfter(booking).checkOut);
  });

  it("keeps it when the proof overtakes the report that the sheet closed", async () => {
    const booking = await bookWeekend();
    await extend(booking);
    const { fetchOrder } = market.deps.payments;
    vi.spyOn(market.deps.payments, "fetchOrder").mockImplementationOnce(async (orderId) => {
      const unpaid = await fetchOrder(orderId);
      await market.razorpay.pay(orderId);
      return unpaid;
    });
    await release(booking);
    await market.settle();
    const { checkOut } = nightAfter(booking);
    expect(await now(booking)).toMatchObject({ checkOut, refunds: [] });
  });
});

describe("the nights are not kept", () => {
  it("by the event of a failed card payment, though it says captured", async () => {
    const held = await holdWeekend();
    await market.razorpay.pay(held.orderId, { outcome: "failed", method: "card" });
    await market.settle();
    expect(await now(held)).toMatchObject({
      actions: ["pay"],
      expiresAt: held.expiresAt,
      payments: [],
    });
  });

  it("by proof that comes after the hold", async () => {
    const held = await holdWeekend();
    market.clock.advanceMinutes(15);
    await market.razorpay.pay(held.orderId);
    await rivalHolds(held);
    await market.settle();
    expect(await now(held)).toMatchObject({ status: "expired", refundAmount: held.total });
  });

  it("once Razorpay has returned the authorised money", async () => {
    const held = await holdWeekend();
    const proof = await market.razorpay.pay(held.orderId, {
      outcome: "authorized",
      webhook: false,
    });
    market.razorpay.faults.down = true;
    await report(held, proof);
    await market.advance(3 * day);
    market.razorpay.faults.down = false;
    await market.advance(1);
    expect(await now(held)).toMatchObject({ status: "expired", expiresAt: held.expiresAt });
    expect((await rivalHolds(held)).status).toBe("pending_payment");
  });
});

describe("with no webhook and no app", () => {
  async function manyHolds(count: number) {
    const holds = [];
    for (let ahead = 1; ahead <= count; ahead++) {
      const guest = await signUp(market);
      holds.push({ guest, ...(await hold(guest, scene.property, nightsFrom(market, ahead, 1))) });
    }
    return holds;
  }
  const statusesOf = (holds) =>
    Promise.all(holds.map(async (held) => (await reread(held.guest, held)).status));

  it("one call a minute finds the paid holds among the unpaid", async () => {
    const { razorpay } = market;
    await market.advance(1);
    const holds = await manyHolds(8);
    for (const { orderId } of holds.slice(0, 3)) await razorpay.pay(orderId, { webhook: false });
    razorpay.calls.clear();
    for (const sweep of ["pollPayments", "lapseHolds"]) {
      market.clock.advanceMinutes(15);
      await market.server.worker.sweeps
        .find(({ name }) => name === `sweep:${sweep}`)!
        .run(market.deps);
    }
    expect(Object.fromEntries(razorpay.calls)).toEqual({ "GET /v1/payments": 1 });
    expect(await statusesOf(holds)).toEqual([
      ...Array(3).fill("confirmed"),
      ...Array(5).fill("expired"),
    ]);
  });

  it("a list too long for one run is resumed, newest first, and ends no hold meanwhile", async () => {
    const { razorpay, clock } = market;
    async function sweepOnBudgetAfter(minutes: number) {
      clock.advanceMinutes(minutes);
      for (const sweep of market.server.worker.sweeps) await sweep.run(market.deps);
      await market.settle();
    }
    await market.advance(120);
    const [oldest, unlucky, newest] = await manyHolds(3);
    await razorpay.pay(oldest.orderId, { webhook: false });
    for (let tries = 0; tries < 350; tries++) {
      clock.advanceMinutes(1 / 60);
      await razorpay.pay(unlucky.orderId, { outcome: "failed", webhook: false });
    }
    razorpay.faults.delay = (call) =>
      void (call === "GET /v1/payments" && clock.advanceMinutes(1 / 4));
    await sweepOnBudgetAfter(10);
    expect(await statusesOf([oldest, unlucky])).toEqual(["pending_payment", "pending_payment"]);

    razorpay.faults.delay = (call) =>
      void (call === "GET /v1/payments" && clock.advanceMinutes(1 / 5));
    await razorpay.pay(newest.orderId, { webhook: false });
    await sweepOnBudgetAfter(1);
    expect(await statusesOf([oldest, unlucky, newest])).toEqual([
      "confirmed",
      "expired",
      "confirmed",
    ]);
  });

  it("a failed payment that its bank authorises hours later goes back within the hour", async () => {
    const held = await holdWeekend();
    const failed = await market.razorpay.pay(held.orderId, { outcome: "failed", webhook: false });
    await market.advance(120);
    await market.razorpay.finishPayment(failed.paymentId, { webhook: false });
    market.clock.advanceMinutes(60);
    for (const sweep of market.server.worker.sweeps) {
      if (sweep.name !== "sweep:reconcile") await sweep.run(market.deps);
    }
    expect((await now(held)).refundAmount).toBe(held.total);
  });

  it("staff hear of a wrong key, and the payment is found however long that hid it", async () => {
    const held = await holdWeekend();
    await market.razorpay.pay(held.orderId, { webhook: false });
    market.razorpay.faults.setup = "wrong_key";
    expect((await release(held)).status).toBe("pending_payment");
    await market.advance(120);
    expect((await desk.attention("job"))[0]!.details.join()).toContain(
      "api key provided is invalid",
    );

    market.razorpay.faults.setup = "right";
    await market.advance(1);
    expect(await desk.attention("job")).toEqual([]);
    expect((await now(held)).refundAmount).toBe(held.total);
  });
});

describe("a payment still pending when the hold ends", () => {
  async function pendAndLapse() {
    const held = await holdWeekend();
    const { paymentId } = await market.razorpay.pay(held.orderId, { outcome: "under_way" });
    await market.advance(15);
    const arrive = () => market.razorpay.finishPayment(paymentId).then(() => market.advance(3));
    return { held, arrive };
  }

  it("stays in Trips for as long as it could book the stay, and the guest is told", async () => {
    const unpaid = await hold(scene.guest, scene.property, nightsFrom(market, 2));
    const { held } = await pendAndLapse();
    const awaitedUntil = after(new Date(held.expiresAt!), 30 * minuteMs).toISOString();
    expect(await now(held)).toMatchObject({ status: "expired", awaitedUntil });
    expect(await noticesOf(market, scene.guest, held)).toEqual(["payment_awaited"]);
    expect(await noticesOf(market, scene.guest, unpaid)).toEqual([]);
    await market.advance(30);
    expect(await upcoming()).toMatchObject([{ id: held.id, awaitedUntil }]);
    await market.advance(1);
    expect(await upcoming()).toEqual([]);
  });

  it("goes back once the guest no longer wants the stay, however often they say so", async () => {
    const { held, arrive } = await pendAndLapse();
    const given = { status: "expired", abandoned: true, awaitedUntil: null };
    expect(await Promise.all([abandon(held), abandon(held)])).toMatchObject([given, given]);
    expect(await upcoming()).toEqual([]);

    await arrive();
    await market.advance(3);
    expect(await now(held)).toMatchObject({
      status: "expired",
      refunds: [{ amount: held.total, status: "done", why: expect.stringContaining("no longer") }],
    });
    expect((await balances(market, held)).held).toBeUndefined();
  });

  it("can't be given up once it has arrived", async () => {
    const { held, arrive } = await pendAndLapse();
    await arrive();
    await expect(abandon(held)).rejects.toMatchObject({ code: "already_paid" });
    expect(await now(held)).toMatchObject({ status: "confirmed", abandoned: false });
  });

  it("can be given up within the hold too, which frees the nights", async () => {
    const held = await holdWeekend();
    const { paymentId } = await market.razorpay.pay(held.orderId, { outcome: "under_way" });
    expect((await abandon(held)).status).toBe("expired");
    await market.razorpay.finishPayment(paymentId);
    await market.settle();
    expect((await now(held)).refundAmount).toBe(held.total);
    expect((await rivalHolds(held)).status).toBe("pending_payment");
  });
});
