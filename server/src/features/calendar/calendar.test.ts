import { randomUUID } from "node:crypto";
import { createBooking, getQuote } from "@amrai/core/contract/bookings";
import * as api from "@amrai/core/contract/calendar";
import { addDays } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { eachNight } from "@amrai/core/nights";
import fc from "fast-check";
import { expect, test } from "vitest";
import { book, hold, pay } from "../../../../test/support/bookings";
import { daySlot, ownedListing } from "../../../../test/support/calendar";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";

const market = useMarketplace({ now: "2027-01-04T04:30:00Z" });
const weekend = { checkIn: "2027-02-12", checkOut: "2027-02-14" };
const week = { from: "2027-02-08", to: "2027-02-15" };
const quote = (params: { id: string }, dates = weekend) =>
  market.anyone.call(getQuote, { params, query: { ...dates, guests: 4 } });

test("guests can't have a blocked night, but may leave on its morning", async () => {
  const { owner, params, entries } = await ownedListing(market);
  await owner.call(api.blockNights, { params, body: week });
  await expect(quote(params)).rejects.toMatchObject({ status: 409 });

  await owner.call(api.unblockNights, { params, query: { from: "2027-02-12", to: "2027-02-13" } });
  expect(await entries()).toEqual([
    "blocked 2027-02-08 2027-02-11",
    "blocked 2027-02-14 2027-02-15",
  ]);
  expect(await quote(params)).toMatchObject({ nightsTotal: rupees(24_000) });
});

test("any run of blocks and unblocks leaves exactly the nights last blocked", async () => {
  const { owner, params } = await ownedListing(market);
  const edits = fc.sample(fc.tuple(fc.boolean(), fc.nat(15), fc.nat(5)), { seed: 8, numRuns: 30 });
  const blocked = new Set<string>();
  for (const [blocks, start, length] of edits) {
    const range = { from: addDays("2027-03-01", start), to: addDays("2027-03-01", start + length) };
    if (blocks) await owner.call(api.blockNights, { params, body: range });
    else await owner.call(api.unblockNights, { params, query: range });
    for (const date of eachNight(range)) blocked[blocks ? "add" : "delete"](date);

    const query = { from: "2027-02-01", to: "2027-04-01" };
    const { entries } = await owner.call(api.getHostCalendar, { params, query });
    expect(entries.flatMap(eachNight)).toEqual([...blocked].sort());
  }
});

test("a refusal names the year of nights that are not in this one", async () => {
  const { owner, property, params, record } = await ownedListing(market);
  const newYear = { checkIn: "2028-01-01", checkOut: "2028-01-02" };
  await record(newYear);
  await hold(await signUp(market), property, { checkIn: "2028-01-02", checkOut: "2028-01-03" });

  await expect(record(newYear)).rejects.toThrow("Sat 1 Jan 2028");
  await expect(
    owner.call(api.blockNights, { params, body: { from: "2028-01-01", to: "2028-01-02" } }),
  ).rejects.toThrow(/Sat 1 Jan 2028.*Sun 2 Jan 2028/);
});

test("an edit that touches a booked night changes nothing and names the nights", async () => {
  const { owner, property, params, entries } = await ownedListing(market);
  await book(market, await signUp(market), property, weekend);
  await owner.call(api.blockNights, { params, body: { from: week.to, to: week.to } });

  const refusal = {
    status: 409,
    message: "Already booked: the nights of Fri 12 and Sat 13 Feb. Nothing was changed.",
  };
  const body = { ...week, price: rupees(9000) };
  await expect(owner.call(api.blockNights, { params, body: week })).rejects.toMatchObject(refusal);
  await expect(owner.call(api.unblockNights, { params, query: week })).rejects.toMatchObject(
    refusal,
  );
  await expect(owner.call(api.setNightPrices, { params, body })).rejects.toMatchObject(refusal);

  expect(await entries()).toEqual([
    "booked 2027-02-12 2027-02-13",
    "blocked 2027-02-15 2027-02-15",
  ]);
  const custom = async () =>
    (await owner.call(api.getHostCalendar, { params, query: week })).nights.map((night) =>
      Number(night.customPrice),
    );
  expect(await custom()).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  await owner.call(api.setNightPrices, { params, body: { ...body, skipBooked: true } });
  expect(await custom()).toEqual([1, 1, 1, 1, 0, 0, 1, 1]);
});

test("a held night can't be blocked until the hold lapses, and shows no guest", async () => {
  const { owner, property, params, entries } = await ownedListing(market);
  await hold(await signUp(market), property, weekend);
  const calendar = await owner.call(api.getHostCalendar, { params, query: week });
  expect(calendar.entries).toMatchObject([{ kind: "held", name: null }]);
  await expect(owner.call(api.blockNights, { params, body: week })).rejects.toThrow(
    "A guest is paying for the nights of Fri 12 and Sat 13 Feb.",
  );

  market.clock.advanceMinutes(15);
  await owner.call(api.blockNights, { params, body: week });
  expect(await entries()).toEqual(["blocked 2027-02-08 2027-02-15"]);
});

test("a block racing a booking has one winner", async () => {
  const { owner, property, params, entries } = await ownedListing(market);
  const winners = [];
  for (const night of eachNight({ from: "2027-04-01", to: "2027-04-12" })) {
    const guest = await signUp(market);
    const dates = { checkIn: night, checkOut: addDays(night, 1) };
    const { total } = await quote(params, dates);
    const body = {
      ...dates,
      propertyId: property.id,
      guests: 4,
      contactPhone: "9876543210",
      expectedTotal: total,
    };
    const [held, blocked] = await Promise.all([
      guest.send(createBooking, { body }),
      owner.send(api.blockNights, { params, body: { from: night, to: night } }),
    ]);
    expect([
      [201, 409],
      [409, 204],
    ]).toContainEqual([held.status, blocked.status]);
    winners.push(`${held.ok ? "held" : "blocked"} ${night} ${night}`);
  }
  expect(await entries()).toEqual(winners);
});

test("a season's price applies to its chosen weekdays, until it is cleared", async () => {
  const { owner, params } = await ownedListing(market);
  const season = { from: "2027-02-01", to: "2027-03-31" };
  const prices = async () => (await quote(params)).nights.map((night) => night.price);
  await owner.call(api.setNightPrices, {
    params,
    body: { ...season, weekdays: [6], price: rupees(15_000) },
  });
  expect(await prices()).toEqual([rupees(12_000), rupees(15_000)]);

  await owner.call(api.setNightPrices, { params, body: { ...season, price: null } });
  expect(await prices()).toEqual([rupees(12_000), rupees(12_000)]);
});

test("a quote obeys the stay rules and says why", async () => {
  const { owner, params } = await ownedListing(market);
  const seasons = [{ from: "2027-03-20", to: "2027-03-25", minNights: 4 }];
  const body = { minNights: 1, weekendMinNights: 3, noticeDays: 5, seasons };
  await owner.call(api.setStayRules, { params, body });

  expect((await owner.call(api.getHostCalendar, { params, query: week })).stayRules).toEqual(body);
  await expect(quote(params)).rejects.toThrow("over a weekend is 3 nights");
  await expect(quote(params, { checkIn: "2027-03-23", checkOut: "2027-03-25" })).rejects.toThrow(
    "is 4 nights",
  );
  await expect(quote(params, { checkIn: "2027-01-06", checkOut: "2027-01-07" })).rejects.toThrow(
    "5 days' notice",
  );
});

test("a slot shows with its hours, on its own date", async () => {
  const { owner, property, params } = await ownedListing(market, { slots: [daySlot] });
  const guest = await signUp(market, { name: "Asha Rao" });
  await book(market, guest, property, { checkIn: "2027-02-10", slotId: daySlot.id });
  expect((await owner.call(api.getHostCalendar, { params, query: week })).entries).toMatchObject([
    {
      name: "Asha Rao",
      slotName: "Day",
      from: "2027-02-10",
      to: "2027-02-10",
      endsAt: "2027-02-10T12:30:00.000Z",
    },
  ]);
});

test("blocking a date that a slot has partly taken closes the rest, until it is opened", async () => {
  const evening = {
    ...daySlot,
    id: randomUUID(),
    name: "Evening",
    startTime: "19:00",
    endTime: "23:00",
  };
  const { owner, property, params, entries } = await ownedListing(market, {
    slots: [daySlot, evening],
  });
  const [guest, checkIn] = [await signUp(market), "2027-02-10"];
  const quoteEvening = () =>
    market.anyone.call(getQuote, { params, query: { checkIn, slotId: evening.id, guests: 4 } });
  const held = await hold(guest, property, { checkIn, slotId: daySlot.id });
  await expect(owner.call(api.blockNights, { params, body: week })).rejects.toThrow("is paying");

  await pay(market, guest, held);
  await owner.call(api.blockNights, { params, body: { from: checkIn, to: checkIn } });
  await expect(quoteEvening()).rejects.toMatchObject({ status: 409 });
  await owner.call(api.blockNights, { params, body: week });
  expect(await entries()).toEqual([
    "blocked 2027-02-08 2027-02-09",
    "booked 2027-02-10 2027-02-10",
    "blocked 2027-02-10 2027-02-15",
  ]);

  await owner.call(api.unblockNights, { params, query: { from: checkIn, to: checkIn } });
  expect(await quoteEvening()).toMatchObject({ nightsTotal: evening.weekdayPrice });
  expect((await entries()).at(-1)).toBe("blocked 2027-02-11 2027-02-15");
});

test("the night before a 9 am slot is blocked up to its start", async () => {
  const early = { ...daySlot, startTime: "09:00" };
  const { owner, params, record } = await ownedListing(market, { slots: [early] });
  await record({ checkIn: "2027-02-10", slotId: early.id });
  await owner.call(api.blockNights, { params, body: { from: "2027-02-09", to: "2027-02-09" } });

  expect((await owner.call(api.getHostCalendar, { params, query: week })).entries).toMatchObject([
    { kind: "blocked", startsAt: "2027-02-09T06:30:00.000Z", endsAt: "2027-02-10T03:30:00.000Z" },
    { kind: "own", startsAt: "2027-02-10T03:30:00.000Z" },
  ]);
});

test.each([
  [{ from: "2027-01-03", to: "2027-01-05" }, "from"],
  [{ from: "2027-02-03", to: "2027-02-02" }, "to"],
  [{ from: "2029-02-01", to: "2029-02-02" }, "to"],
])("the nights %j are refused", async (body, field) => {
  const { owner, params } = await ownedListing(market);
  await expect(owner.call(api.blockNights, { params, body })).rejects.toHaveProperty(
    `fields.${field}`,
  );
});

test("another owner can neither see nor change the calendar", async () => {
  const { params } = await ownedListing(market);
  const other = await signUp(market);
  expect((await other.send(api.getHostCalendar, { params, query: week })).status).toBe(404);
  expect((await other.send(api.blockNights, { params, body: week })).status).toBe(404);
});
