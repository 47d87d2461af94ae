import { blockNights } from "@amrai/core/contract/calendar";
import { importCalendarFile } from "@amrai/core/contract/calendar-sync";
import * as api from "@amrai/core/contract/own-bookings";
import { rupees } from "@amrai/core/money";
import { expect, test } from "vitest";
import { hold } from "../../../../test/support/bookings";
import { daySlot, ownedListing } from "../../../../test/support/calendar";
import { calendarOf, stayEvent } from "../../../../test/support/feeds";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";

const market = useMarketplace({ now: "2027-01-04T04:30:00Z" });
const weekend = { checkIn: "2027-02-12", checkOut: "2027-02-14" };
const details = {
  ...weekend,
  guestName: "Kiran Shah",
  amount: rupees(20_000),
  advance: rupees(5000),
};

test("an own booking takes its nights, moves with an edit, and frees them when cancelled", async () => {
  const { owner, property, entries, record } = await ownedListing(market);
  const guest = await signUp(market);
  const { id, ...booking } = await record({ ...details, guestPhone: "098765 43210" });
  expect(booking).toMatchObject({ guestPhone: "+919876543210", balanceDue: rupees(15_000) });
  await expect(hold(guest, property, weekend)).rejects.toMatchObject({ status: 409 });

  const edit = {
    params: { id },
    body: { ...details, checkIn: "2027-02-13", checkOut: "2027-02-16" },
  };
  await owner.call(api.editOwnBooking, edit);
  expect(await entries()).toEqual(["own 2027-02-13 2027-02-15"]);

  const cancelled = await owner.call(api.cancelOwnBooking, { params: { id } });
  expect(cancelled).toMatchObject({ status: "cancelled", balanceDue: 0 });
  await expect(owner.call(api.editOwnBooking, edit)).rejects.toMatchObject({ status: 409 });
  expect(await entries()).toEqual([]);
});

test("held, blocked and imported nights are named, and a refused move leaves the booking as it was", async () => {
  const { owner, property, params, entries, record } = await ownedListing(market);
  await hold(await signUp(market), property, {
    checkIn: "2027-03-01",
    checkOut: "2027-03-02",
  });
  await owner.call(blockNights, { params, body: { from: "2027-03-03", to: "2027-03-03" } });
  await owner.call(importCalendarFile, {
    params,
    rawBody: calendarOf(stayEvent("2027-03-05", "2027-03-20")),
  });
  const { id } = await record(details);

  const body = { ...details, checkIn: "2027-03-01", checkOut: "2027-03-07" };
  await expect(owner.call(api.editOwnBooking, { params: { id }, body })).rejects.toThrow(
    "the nights of Mon 1, Wed 3, Fri 5 and Sat 6 Mar",
  );
  expect(await entries()).toContain("own 2027-02-12 2027-02-13");
});

test("a booking that another site echoes can still be extended", async () => {
  const { owner, params, record } = await ownedListing(market);
  const { id } = await record(details);
  await owner.call(importCalendarFile, {
    params,
    rawBody: calendarOf(stayEvent(weekend.checkIn, weekend.checkOut)),
  });
  const body = { ...details, checkOut: "2027-02-15" };
  expect(await owner.call(api.editOwnBooking, { params: { id }, body })).toMatchObject(body);
});

test("of own bookings and guests racing for a night, one wins", async () => {
  const { property, entries, record } = await ownedListing(market);
  const guests = [await signUp(market), await signUp(market), await signUp(market)];
  const tries = await Promise.allSettled(
    guests.flatMap((guest) => [hold(guest, property, weekend), record(weekend)]),
  );
  const refusals = tries.flatMap((each) => (each.status === "rejected" ? each.reason.status : []));
  expect(refusals).toEqual([409, 409, 409, 409, 409]);
  expect(await entries()).toHaveLength(1);
});

test("two slots share a date", async () => {
  const evening = {
    ...daySlot,
    id: crypto.randomUUID(),
    name: "Evening",
    startTime: "19:00",
    endTime: "08:00",
  };
  const { record } = await ownedListing(market, { slots: [daySlot, evening] });
  await record({ checkIn: "2027-02-12", slotId: daySlot.id });
  expect(await record({ checkIn: "2027-02-12", slotId: evening.id })).toMatchObject({
    slotName: "Evening",
    checkOut: "2027-02-13",
  });
});

test("a paid balance falls due again only by what the amount later rises", async () => {
  const { owner, record } = await ownedListing(market);
  const params = { id: (await record(details)).id };
  const mark = async (paid: boolean) =>
    (await owner.call(api.markOwnBalance, { params, body: { paid } })).balanceDue;
  expect(await mark(true)).toBe(0);
  const raised = await owner.call(api.editOwnBooking, {
    params,
    body: { ...details, amount: rupees(22_000) },
  });
  expect(raised.balanceDue).toBe(rupees(2000));
  expect(await mark(false)).toBe(rupees(17_000));

  const other = await signUp(market);
  expect((await other.send(api.markOwnBalance, { params, body: { paid: true } })).status).toBe(404);
  expect((await owner.call(api.getOwnBooking, { params })).balanceDue).toBe(rupees(17_000));
});

test("lowering a paid amount leaves money to give back, until the owner settles it", async () => {
  const { owner, record } = await ownedListing(market);
  const params = { id: (await record({ ...details, amount: rupees(42_000) })).id };
  const settle = () => owner.call(api.markOwnBalance, { params, body: { paid: true } });
  await settle();
  const body = { ...details, amount: rupees(30_000) };
  expect(await owner.call(api.editOwnBooking, { params, body })).toMatchObject({
    balanceDue: 0,
    overpaid: rupees(12_000),
  });
  expect(await settle()).toMatchObject({ balanceDue: 0, overpaid: 0 });
});

test("impossible details are refused by field", async () => {
  const { record } = await ownedListing(market);
  await expect(record({ ...weekend, advance: rupees(20_001) })).rejects.toHaveProperty(
    "fields.advance",
  );
  await expect(record({ checkIn: "2027-02-12" })).rejects.toHaveProperty("fields.checkOut");
  await expect(record({ ...weekend, checkOut: "2099-01-01" })).rejects.toHaveProperty(
    "fields.checkOut",
  );
  await expect(record({ ...weekend, slotId: daySlot.id })).rejects.toHaveProperty("fields.slotId");
});
