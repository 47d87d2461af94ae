import { acceptRequest } from "@amrai/core/contract/booking-answers";
import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import * as api from "@amrai/core/contract/earnings";
import { recordOwnBooking } from "@amrai/core/contract/own-bookings";
import { addDays, dateInIndia, monthStart } from "@amrai/core/dates";
import { expect, it } from "vitest";
import {
  advanceTo,
  book,
  cancel,
  completeStay,
  hold,
  longWeekend,
  nightsFrom,
  sendPayouts,
} from "../../../../test/support/bookings";
import { calendarOf, stayEvent } from "../../../../test/support/feeds";
import { publishListing } from "../../../../test/support/listings";
import { useMarketplace } from "../../../../test/support/marketplace";
import { useScene } from "../../../../test/support/scene";

const market = useMarketplace({ frozen: true, now: new Date("2027-01-20T04:30:00Z") });
const scene = useScene(market);

const history = async (query) => (await scene.owner.call(api.listHostBookings, { query })).items;
const read = ({ id }) => scene.owner.call(api.getHostBooking, { params: { id } });

it("counts a stay in its check-out month, with cancellations and own bookings on lines of their own", async () => {
  const { guest, owner, property } = scene;
  const january = await book(market, guest, property, {
    checkIn: "2027-01-25",
    checkOut: "2027-01-26",
  });
  const february = await book(market, guest, property, {
    checkIn: "2027-01-31",
    checkOut: "2027-02-02",
  });
  const dropped = await book(market, guest, property, {
    checkIn: "2027-01-24",
    checkOut: "2027-01-25",
  });
  const ahead = await book(market, guest, property, {
    checkIn: "2027-03-01",
    checkOut: "2027-03-02",
  });
  await cancel(guest, dropped);
  expect(await history({ tab: "cancelled", payout: "unpaid" })).toMatchObject([{ id: dropped.id }]);
  const own = await owner.call(recordOwnBooking, {
    params: { id: property.id },
    body: { checkIn: "2027-01-28", checkOut: "2027-01-29", guestName: "Kiran", amount: 7_000_00 },
  });
  await advanceTo(market, "2027-01-28");
  await sendPayouts(market);
  await completeStay(market, february);

  const dashboard = await owner.call(api.getDashboard);
  expect(dashboard).toMatchObject({
    earnings: { thisMonth: 15_300_00, allTime: january.ownerPayout + february.ownerPayout },
    cancellations: { thisMonth: 0, allTime: 4_050_00 },
    ownBookings: { thisMonth: 0, allTime: 7_000_00 },
    upcoming: ahead.ownerPayout,
    pendingPayouts: 15_300_00,
  });
  expect(dashboard.months.slice(-3)).toEqual([
    { month: "2026-12-01", amount: 0 },
    { month: "2027-01-01", amount: 8_100_00 },
    { month: "2027-02-01", amount: 15_300_00 },
  ]);

  expect(await history({})).toMatchObject([
    { id: ahead.id, guestName: guest.name, payoutStatus: null },
  ]);
  expect(await history({ tab: "past" })).toMatchObject([
    { id: february.id, payoutStatus: "scheduled" },
    { id: own.id, source: "own", ownerPayout: 7_000_00, payoutStatus: null },
    { id: january.id, payoutStatus: "paid" },
  ]);
  expect(await history({ tab: "past", payout: "unpaid" })).toMatchObject([{ id: february.id }]);
  expect(await history({ tab: "past", propertyId: guest.id })).toEqual([]);
  const { nextCursor } = await owner.call(api.listHostBookings, {
    query: { tab: "past", limit: 2 },
  });
  expect(await history({ tab: "past", cursor: nextCursor })).toMatchObject([{ id: january.id }]);
  expect(await read(dropped)).toMatchObject({
    earningLines: [{ amount: 9_000_00 }, { amount: -4_500_00 }, { amount: -450_00 }],
    payout: { status: "paid", amount: 4_050_00 },
  });
});

it("shows a request with its note, but the guest's phone only once it is accepted, and no hold at all", async () => {
  const { guest, owner } = scene;
  const property = await publishListing(market, owner, { instantBook: false });
  const held = await hold(guest, property, nightsFrom(market, 3));
  const sent = await book(market, guest, property, {
    ...longWeekend(market),
    note: "A quiet family weekend",
  });

  expect((await owner.call(api.listRequests)).items).toMatchObject([
    { id: sent.id, note: "A quiet family weekend", ownerPayout: 29_700_00, phoneConfirmed: false },
  ]);
  expect((await owner.call(api.getDashboard)).pendingRequests).toBe(1);
  await expect(read(held)).rejects.toMatchObject({ status: 404 });
  await market.db
    .updateTable("users")
    .set({ phone: sent.contactPhone, phoneConfirmed: true })
    .where("id", "=", guest.id)
    .execute();
  expect(await read(sent)).toMatchObject({
    contactPhone: null,
    phoneConfirmed: true,
    actions: ["accept", "reject"],
  });

  await owner.call(acceptRequest, { params: { id: sent.id }, body: {} });
  expect(await read(sent)).toMatchObject({
    contactPhone: "+919876543210",
    actions: ["ownerCancel"],
  });
});

it("counts a cancellation in its check-out month, on the dashboard and in the statement", async () => {
  const { guest, owner } = scene;
  const property = await publishListing(market, owner, { policy: "strict" });
  const month = monthStart(dateInIndia(market.clock.now()), 2);
  const stay = { checkIn: addDays(month, -3), checkOut: addDays(month, 1) };
  const booking = await book(market, guest, property, stay);
  await cancel(guest, booking);
  for (const day of [addDays(month, -1), month]) await advanceTo(market, day);

  expect((await owner.call(api.getDashboard)).cancellations.thisMonth).toBe(
    booking.ownerPayout / 2,
  );
  const statement = await owner.call(api.getStatement, { query: { from: month } });
  expect(statement).toContain(`${stay.checkOut},10:00,Owner's share`);
});

it("marks the request that an imported calendar clashes with, and not its neighbour", async () => {
  const { guest, owner } = scene;
  const property = await publishListing(market, owner, { instantBook: false });
  const before = await book(market, guest, property, nightsFrom(market, 10));
  const clashing = await book(market, guest, property, nightsFrom(market, 12));
  await owner.call(importCalendarFile, {
    params: { id: property.id },
    rawBody: calendarOf(stayEvent(clashing.checkIn, clashing.checkOut)),
  });

  const { items } = await owner.call(api.listRequests);
  expect(items.filter((each) => each.takenElsewhere)).toMatchObject([{ id: clashing.id }]);
  expect((await read(clashing)).takenElsewhere).toBe(true);
  expect((await read(before)).takenElsewhere).toBe(false);
});

it("gives an owner their own statement, in which a name stays text", async () => {
  const property = await publishListing(market, scene.owner, { name: '=HYPERLINK("x"), आम' });
  const booking = await book(market, scene.guest, property, longWeekend(market, 1));
  await completeStay(market, booking);
  await sendPayouts(market);

  const reply = await scene.owner.send(api.getStatement);
  const lines = Buffer.from(await reply.arrayBuffer())
    .toString()
    .split("\r\n");
  const stay = `${booking.reference},"'=HYPERLINK(""x""), आम",${booking.checkIn},${booking.checkOut}`;
  expect(lines).toEqual([
    expect.stringMatching(/^\ufeffDate,Time,Entry,/),
    expect.stringContaining(`Owner's share,${stay},29700.00,`),
    expect.stringContaining(`Payout,${stay},,29700.00`),
    "",
  ]);
  const byCheckOut = await scene.owner.call(api.getStatement, { query: { to: booking.checkOut } });
  expect(byCheckOut).toContain(`${booking.checkOut},10:00,Owner's share`);
  expect(byCheckOut).not.toContain("Payout");
});
