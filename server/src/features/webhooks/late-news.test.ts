import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import { expect, it } from "vitest";
import {
  book,
  completeStay,
  hold,
  longWeekend,
  reread,
  sendPayouts,
} from "../../../../test/support/bookings";
import { calendarOf, stayEvent } from "../../../../test/support/feeds";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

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
  await market.razorpay.reversePayout([...market.razorpay.books.payouts.keys()].at(-1)!);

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
