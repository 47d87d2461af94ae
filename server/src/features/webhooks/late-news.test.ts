import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import { afterEach, expect, it, vi } from "vitest";
import {
  book,
  completeStay,
  hold,
  longWeekend,
  nightsFrom,
  reread,
  sendPayouts,
} from "../../../../test/support/bookings";
import { calendarOf, stayEvent } from "../../../../test/support/feeds";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";
import { balances } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);
afterEach(() => void vi.restoreAllMocks());

const day = 24 * 60;
const bookWeekend = () => book(market, scene.guest, scene.property, longWeekend(market, 1));
const payoutOf = ({ id }) =>
  market.db.selectFrom("payouts").selectAll().where("bookingId", "=", id).executeTakeFirstOrThrow();

it("finishes with an authorisation that Razorpay has since returned", async () => {
  const { razorpay, db } = market;
  const held = await hold(scene.guest, scene.property, longWeekend(market));
  razorpay.webhooks.held = true;
  await razorpay.pay(held.orderId, { outcome: "authorized" });
  market.clock.advanceMinutes(3 * day);
  razorpay.webhooks.held = false;
  await market.settle();

  const events = await db.selectFrom("webhookEvents").select("processedAt").execute();
  expect(events).toEqual([{ processedAt: expect.any(Date) }]);
  expect(await balances(market, held)).toEqual({});
});

it("finds a reversal though the last webhook to come says that the payout was paid", async () => {
  const { webhooks } = market.razorpay;
  const booking = await bookWeekend();
  await completeStay(market, booking);
  await sendPayouts(market);
  const paid = webhooks.delivered.findLast(({ event }) => event === "payout.processed")!;
  webhooks.held = true;
  await market.razorpay.reversePayout((await payoutOf(booking)).gatewayId!);

  await webhooks.deliver({ ...paid, id: "evt_sentAgain" });
  await market.advance(8 * day);
  expect((await payoutOf(booking)).status).toBe("reversed");
  await sendPayouts(market);
});

it("refunds a hold that an import ended, even once the import has let go", async () => {
  const stay = longWeekend(market);
  const held = await hold(scene.guest, scene.property, stay);
  for (const events of [[stayEvent(stay.checkIn, stay.checkOut)], []]) {
    const upload = { params: { id: scene.property.id }, rawBody: calendarOf(...events) };
    await scene.owner.call(importCalendarFile, upload);
  }
  await market.razorpay.pay(held.orderId);
  await market.settle();
  expect(await reread(scene.guest, held)).toMatchObject({
    status: "expired",
    refundAmount: held.total,
  });
});

it("ends every lapsed hold without waiting on a silent Razorpay for each", async () => {
  const holds = [];
  for (let ahead = 1; ahead <= 16; ahead++) {
    const guest = await signUp(market);
    holds.push([guest, await hold(guest, scene.property, nightsFrom(market, ahead, 1))]);
  }
  market.razorpay.faults.down = true;
  const questions = vi.spyOn(market.deps.payments, "orderPayments");
  await market.advance(15);

  expect(questions.mock.calls.length).toBeLessThan(12);
  for (const [guest, held] of holds) expect((await reread(guest, held)).status).toBe("expired");
});
