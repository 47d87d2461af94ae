import { cancelAsOwner } from "@amrai/core/contract/booking-answers";
import { getDashboard, getHostBooking } from "@amrai/core/contract/earnings";
import { expect, it } from "vitest";
import { book, cancel, completeStay, longWeekend, reread } from "../../../../test/support/bookings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { balances } from "../../../../test/support/records";
import { useScene } from "../../../../test/support/scene";
import { updateBooking, withBooking } from "./booking-rows";
import { refundPayers } from "./refund-payers";
import { reviseShares } from "./share-out";

const market = useMarketplace({ frozen: true });
const scene = useScene(market);

const bookWeekend = () => book(market, scene.guest, scene.property, longWeekend(market));
const asOwner = ({ id }) => scene.owner.call(getHostBooking, { params: { id } });

it("goes by the figures that it was sold with, and not by today's", async () => {
  const booking = await bookWeekend();
  const terms = {
    refundTiers: [{ hoursAhead: 24, percent: 25 }],
    serviceFeePercent: 5,
    ownerSharePercent: 80,
  };
  await updateBooking(market.db, booking.id, { terms: JSON.stringify(terms) });

  expect((await cancel(scene.guest, booking)).refundAmount).toBe(8250_00);
  await completeStay(market, booking);
  expect(await asOwner(booking)).toMatchObject({
    earningLines: [
      { amount: 33_000_00 },
      { amount: -8250_00 },
      { label: "Amrai's 20%", amount: -4950_00 },
    ],
    payout: { amount: 19_800_00 },
  });
});

it("reads the revision in force, and lets none be edited", async () => {
  const booking = await bookWeekend();
  const lines = JSON.stringify([
    { kind: "night", date: booking.checkIn, amount: 500_00, payee: "owner" },
  ]);
  const revision = { bookingId: booking.id, revision: 2, lines, createdAt: market.clock.now() };
  await market.db.insertInto("billRevisions").values(revision).execute();
  expect((await reread(scene.guest, booking)).lines).toEqual(booking.lines);

  await updateBooking(market.db, booking.id, { revision: 2 });
  expect((await reread(scene.guest, booking)).lines).toEqual([
    { label: "1 night", amount: 500_00 },
  ]);
  await expect(market.db.updateTable("billRevisions").set({ lines }).execute()).rejects.toThrow(
    "append-only",
  );
});

function refundAtOurCost(booking, amount: number) {
  return withBooking(market.deps, booking, async (tx, locked, now) => {
    const { id } = locked;
    await refundPayers(tx, locked, { amount, cause: "staff" }, now);
    await updateBooking(tx, id, { absorbed: amount });
    await reviseShares(tx, id, now);
    await reviseShares(tx, id, now);
  });
}

it("leaves the owner's share whole when the platform absorbs more than it made", async () => {
  const booking = await bookWeekend();
  await completeStay(market, booking);
  await refundAtOurCost(booking, 10_000_00);

  const books = await balances(market, booking);
  expect(books).toMatchObject({ owners_owed: -29_700_00, revenue: 5050_00 });
  expect(books).not.toHaveProperty("held");
  expect((await scene.owner.call(getDashboard)).earnings.allTime).toBe(29_700_00);
});

it("earns an owner who cancels nothing, whatever the platform had absorbed", async () => {
  const booking = await bookWeekend();
  await refundAtOurCost(booking, 10_000_00);
  await scene.owner.call(cancelAsOwner, {
    params: { id: booking.id },
    body: { reason: "The roof leaks." },
  });
  await completeStay(market, booking);
  expect(await asOwner(booking)).toMatchObject({
    refundAmount: 34_650_00,
    ownerPayout: 0,
    payout: null,
  });
});
