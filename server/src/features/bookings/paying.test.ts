import * as api from "@amrai/core/contract/bookings";
import { receivePaymentEvent } from "@amrai/core/contract/webhooks";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { book, hold, longWeekend, nightsFrom, reread } from "../../../../test/support/bookings";
import { useDesk } from "../../../../test/support/desk";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import { balances, noticesOf } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
const desk = useDesk(market);

const total = 34_650_00;
const holdWeekend = () => hold(scene.guest, scene.property, longWeekend(market));
const now = (booking) => reread(scene.guest, booking);
const release = ({ id }) => scene.guest.call(api.releaseHold, { params: { id } });
const report = ({ id }, { paymentId, signature }) =>
  scene.guest.call(api.reportPayment, { params: { id }, body: { paymentId, signature } });

describe("a payment", () => {
  it("costs no call to Razorpay when its capture follows its authorisation", async () => {
    const held = await holdWeekend();
    const { webhooks, calls } = market.razorpay;
    webhooks.held = true;
    await market.razorpay.pay(held.orderId);
    const [authorised, ...others] = webhooks.waiting.splice(0);
    calls.clear();

    await webhooks.deliver(authorised!);
    const delays = sql`select extract(epoch from run_at - created_at) as seconds from graphile_worker.jobs
      where task_identifier = 'process-webhook'`;
    expect((await delays.execute(market.db)).rows).toEqual([{ seconds: 2 }]);
    for (const event of others) await webhooks.deliver(event);
    await market.settle();
    expect([(await now(held)).status, ...calls.keys()]).toEqual(["confirmed"]);
  });

  it("confirms once, though its signature and webhooks come together and twice", async () => {
    const held = await holdWeekend();
    const { webhooks } = market.razorpay;
    webhooks.held = true;
    const proof = await market.razorpay.pay(held.orderId);
    const events = webhooks.waiting.splice(0);
    expect(events.map(({ event }) => event)).toEqual(
      expect.arrayContaining(["payment.captured", "order.paid"]),
    );

    const everything = () => [
      report(held, proof),
      ...events.map((event) => webhooks.deliver(event).then(() => market.settle())),
    ];
    await Promise.all([...everything(), ...everything()]);

    expect(await now(held)).toMatchObject({
      status: "confirmed",
      paymentId: proof.paymentId,
      timeline: [{ move: "payInstant" }],
      payments: [{ amount: total }],
      refundStatus: "none",
      arrival: { address: scene.property.address, lat: scene.property.lat },
    });
    expect(await balances(market, held)).toEqual({ gateway: total, held: -total });
    expect(await noticesOf(market, scene.guest, held)).toEqual(["booking_confirmed"]);
    expect(await noticesOf(market, scene.owner, held)).toEqual(["booking_confirmed"]);
  });

  it.each([1, 16, 120])(
    "is found after %i minutes with the app closed and no webhook",
    async (minutes) => {
      const held = await holdWeekend();
      await market.razorpay.pay(held.orderId, { webhook: false });
      await market.advance(minutes);
      expect((await now(held)).status).toBe("confirmed");
    },
  );

  it("is captured when it was only authorised", async () => {
    const held = await holdWeekend();
    const proof = await market.razorpay.pay(held.orderId, {
      outcome: "authorized",
      webhook: false,
    });
    expect((await report(held, proof)).status).toBe("confirmed");
    expect(market.razorpay.order(held.orderId).payments).toMatchObject([{ status: "captured" }]);
  });

  it("is not believed on the app's word", async () => {
    const [held, cheap] = [
      await holdWeekend(),
      await hold(scene.guest, scene.property, nightsFrom(market, 2, 1)),
    ];
    const others = await market.razorpay.pay(cheap.orderId, { webhook: false });
    await expect(report(held, others)).rejects.toMatchObject({ status: 400 });

    const proof = await market.razorpay.pay(held.orderId, { webhook: false });
    market.razorpay.faults.down = true;
    expect((await report(held, proof)).status).toBe("pending_payment");
    market.razorpay.faults.down = false;
    expect((await report(held, proof)).status).toBe("confirmed");
  });

  it("is not believed on a webhook with a wrong signature", async () => {
    const held = await holdWeekend();
    market.razorpay.webhooks.held = true;
    await market.razorpay.pay(held.orderId);
    for (const { body } of market.razorpay.webhooks.waiting.splice(0)) {
      const forged = { rawBody: body, headers: { "x-razorpay-signature": "0".repeat(64) } };
      await expect(market.anyone.call(receivePaymentEvent, forged)).rejects.toMatchObject({
        status: 400,
      });
    }
    await market.settle();
    expect((await now(held)).status).toBe("pending_payment");
  });

  it("is returned when its amount is wrong", async () => {
    const held = await holdWeekend();
    const proof = await market.razorpay.pay(held.orderId, { webhook: false });
    const { books } = market.razorpay;
    books.save({ ...books.payments.get(proof.paymentId)!, amount: 500_00 });
    expect(await report(held, proof)).toMatchObject({
      status: "pending_payment",
      refunds: [{ amount: 500_00 }],
    });
  });

  it.each([
    [500_00, [500_00, total - 500_00]],
    [total, [total]],
  ])(
    "is not returned twice when %i paise went back before we heard of it",
    async (amount, parts) => {
      const held = await holdWeekend();
      market.razorpay.webhooks.held = true;
      const { paymentId } = await market.razorpay.pay(held.orderId, { webhook: false });
      const inDashboard = { receipt: "by-hand", idempotencyKey: paymentId };
      await market.deps.payments.createRefund({ paymentId, amount, ...inDashboard });
      await market.advance(16);
      await market.advance(60);

      const sent = await market.deps.payments.paymentRefunds(paymentId);
      expect(sent.map((refund) => refund.amount).reverse()).toEqual(parts);
      expect(await now(held)).toMatchObject({
        status: "expired",
        paymentId,
        refundAmount: total,
        refunds: parts.map((part) => ({ amount: part, status: "done" })),
      });
    },
  );

  it("is returned when it is the second, apart from the booking's refundAmount", async () => {
    const booked = await book(market, scene.guest, scene.property, longWeekend(market));
    await market.razorpay.pay(booked.orderId, { webhook: false });
    await market.advance(60);
    await market.advance(3);
    expect(await now(booked)).toMatchObject({
      status: "confirmed",
      paymentId: booked.paymentId,
      refundAmount: 0,
      refundStatus: "none",
      refunds: [{ amount: total, status: "done" }],
    });
    expect(await balances(market, booked)).toEqual({ gateway: total, held: -total });
  });
});

describe("closing the sheet", () => {
  it("frees the nights at once if nothing was paid", async () => {
    const held = await holdWeekend();
    await market.razorpay.pay(held.orderId, { outcome: "failed" });
    expect(await release(held)).toMatchObject({
      status: "expired",
      timeline: [{ reason: expect.any(String) }],
    });
    expect((await holdWeekend()).status).toBe("pending_payment");
  });

  it("confirms the booking if the money did arrive", async () => {
    const held = await holdWeekend();
    await market.razorpay.pay(held.orderId, { webhook: false });
    expect((await release(held)).status).toBe("confirmed");
  });

  it("keeps the hold to its deadline while a payment is under way", async () => {
    const held = await holdWeekend();
    await market.razorpay.pay(held.orderId, { outcome: "under_way" });
    expect((await release(held)).status).toBe("pending_payment");
    await market.advance(14);
    expect((await now(held)).status).toBe("pending_payment");
    await market.advance(1);
    expect((await now(held)).status).toBe("expired");
  });

  it("lets the hold lapse while Razorpay can't answer, and asks again later", async () => {
    const held = await holdWeekend();
    await market.razorpay.pay(held.orderId, { webhook: false });
    market.razorpay.faults.down = true;
    expect((await release(held)).status).toBe("pending_payment");
    await market.advance(15);
    expect((await now(held)).status).toBe("expired");

    market.razorpay.faults.down = false;
    await market.advance(5);
    expect((await now(held)).status).toBe("confirmed");
  });
});

describe("money that comes after the hold", () => {
  async function payLate(minutes: number, meanwhile?: () => Promise<unknown>) {
    const held = await holdWeekend();
    const { paymentId } = await market.razorpay.pay(held.orderId, { outcome: "failed" });
    await release(held);
    await market.advance(minutes);
    await meanwhile?.();
    await market.razorpay.finishPayment(paymentId);
    await market.settle();
    await market.advance(3);
    return now(held);
  }

  it("revives the booking within 30 minutes", async () => {
    const booking = await payLate(30);
    expect(booking.timeline.map(({ move }) => move)).toEqual(["release", "revive", "payInstant"]);
    await expect(holdWeekend()).rejects.toMatchObject({ code: "taken" });
  });

  it("is refunded in full when staff suspended the listing during the hold", async () => {
    const held = await holdWeekend();
    await desk.act({ name: "suspendListing", id: scene.property.id });
    expect(await now(held)).toMatchObject({ status: "expired", actions: [] });
    expect(await report(held, await market.razorpay.pay(held.orderId))).toMatchObject({
      status: "expired",
      refundAmount: total,
      arrival: null,
    });
  });

  const pause = () =>
    market.db
      .updateTable("properties")
      .set({ status: "paused" })
      .where("id", "=", scene.property.id)
      .execute();

  it.each([
    ["31 minutes have passed", 31, undefined, "had ended."],
    [
      "the nights have gone",
      5,
      async () => hold(await signUp(market), scene.property, longWeekend(market)),
      "dates had gone",
    ],
    ["the listing is off sale", 5, pause, "left sale"],
    [
      "the guest began another booking",
      5,
      () => hold(scene.guest, scene.property, nightsFrom(market, 2)),
      "another booking",
    ],
  ])("is refunded in full when %s", async (_, minutes, meanwhile, why) => {
    const booking = await payLate(minutes, meanwhile);
    expect(booking).toMatchObject({
      status: "expired",
      refundAmount: total,
      refundStatus: "done",
      refunds: [{ why: expect.stringContaining(why) }],
    });
    const { items } = await scene.guest.call(api.listTrips, { query: { tab: "cancelled" } });
    expect(items).toMatchObject([{ id: booking.id }]);
    expect(await balances(market, booking)).toEqual({});
    expect(await noticesOf(market, scene.guest, booking)).toEqual([
      "payment_returned",
      "refund_done",
    ]);
  });
});
