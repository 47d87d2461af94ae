import { randomUUID } from "node:crypto";
import { getQuote, previewCancellation } from "@amrai/core/contract/bookings";
import * as calendar from "@amrai/core/contract/calendar";
import { renewCalendarExport } from "@amrai/core/contract/calendar-sync";
import { getTimeline } from "@amrai/core/contract/diary";
import { getHostBooking } from "@amrai/core/contract/earnings";
import * as api from "@amrai/core/contract/listings";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { countSlotMatches, searchProperties } from "@amrai/core/contract/search";
import { instantAt } from "@amrai/core/dates";
import { rupees } from "@amrai/core/money";
import { noStayRules } from "@amrai/core/stay-rules";
import { expect, test } from "vitest";
import { advanceTo, book, hold, pay } from "../../../../test/support/bookings";
import { daySlot, eveningSlot, ownedListing, seasonOf } from "../../../../test/support/calendar";
import { useMarketplace } from "../../../../test/support/marketplace";
import { signUp } from "../../../../test/support/people";

const market = useMarketplace({ now: "2027-02-01T06:00:00Z", frozen: true });
/** The 1st is a Monday. Nights are usually ₹8,000 and ₹12,000, and the Day slot ₹5,000 and ₹7,000. */
const march = (day: number) => `2027-03-${String(day).padStart(2, "0")}`;
const taken = { status: 409, code: "taken" };

async function farmWith(edit: api.ListingEdit, town = "Moinabad") {
  const farm = await ownedListing(market, { slots: [daySlot, eveningSlot], town });
  const { owner, params } = farm;
  const change = (body: api.ListingEdit) => owner.call(api.editListing, { params, body });
  const quote = (query: object) =>
    market.anyone.call(getQuote, { params, query: { checkIn: march(1), guests: 2, ...query } });
  await change(edit);
  return {
    ...farm,
    change,
    quote,
    nights: async (from: number, to: number) =>
      (await quote({ checkIn: march(from), checkOut: march(to) })).nights.map(
        ({ price }) => price / 100,
      ),
    slot: async (day: number, { id } = daySlot) =>
      (await quote({ checkIn: march(day), slotId: id })).nightsTotal / 100,
  };
}

test("a night has its own price, or the shortest season's, and slots rise with it", async () => {
  const spring = seasonOf(march(1), march(20), { price: rupees(6000), weekendPrice: rupees(9000) });
  const slots = [{ id: eveningSlot.id, price: rupees(20_000), closed: false }];
  const holi = seasonOf(march(7), march(9), { price: rupees(25_001), slots });
  const { owner, params, nights, slot } = await farmWith({ seasons: [spring, holi] });
  const body = { from: march(9), to: march(9), price: rupees(16_000) };
  await owner.call(calendar.setNightPrices, { params, body });

  expect(await nights(4, 11)).toEqual([6000, 9000, 9000, 25_001, 25_001, 16_000, 6000]);
  expect(await nights(20, 22)).toEqual([9000, 8000]);
  // Sunday's slot has the weekend price, and its night the weekday one.
  expect(await Promise.all([4, 7, 8, 9].map((day) => slot(day)))).toEqual([
    5000, 21_876, 15_626, 10_000,
  ]);
  expect(await slot(8, eveningSlot)).toBe(20_000);

  const shown = await market.anyone.call(getAvailability, { params });
  expect(shown.customPrices).toHaveLength(20);
  expect(shown.slots[0]!.customPrices.map(({ price }) => price / 100)).toEqual([
    21_876, 15_626, 10_000,
  ]);
});

test("a season closes nights and slots, here and in the export, and bookings stand", async () => {
  const { owner, params, change, nights, slot, entries } = await farmWith({});
  await book(market, await signUp(market), params, { checkIn: march(2), checkOut: march(3) });
  const slots = [{ id: daySlot.id, closed: false }];
  await change({ seasons: [seasonOf(march(2), march(5), { closed: true, slots })] });

  await expect(nights(5, 7)).rejects.toMatchObject(taken);
  await expect(slot(4, eveningSlot)).rejects.toMatchObject(taken);
  expect([await slot(4), await nights(1, 2), await nights(6, 7)]).toEqual([5000, [8000], [12_000]]);
  expect(await entries()).toEqual([`booked ${march(2)} ${march(2)}`]);
  expect(await market.anyone.call(getAvailability, { params })).toMatchObject({
    takenNights: [2, 3, 4, 5].map(march),
    slots: [{ takenDates: [march(2)] }, { takenDates: [2, 3, 4, 5].map(march) }],
  });
  const { items } = await owner.call(getTimeline, { query: { from: march(4) } });
  expect(items[0]!.entries).toMatchObject([{ kind: "blocked", name: "Diwali", to: march(5) }]);
  const { exportPath } = await owner.call(renewCalendarExport, { params });
  expect(await (await fetch(market.url + exportPath)).text()).toContain(
    "DTEND;VALUE=DATE:20270306",
  );

  await change({ seasons: [] });
  expect(await nights(5, 7)).toEqual([12_000, 12_000]);
});

test("busy dates and seasons' minimums are one thing, set from either side", async () => {
  const holi = seasonOf(march(7), march(9), { price: rupees(25_000), minNights: 2 });
  const { owner, params, nights } = await farmWith({ seasons: [holi] });
  const seasons = async () => (await owner.call(api.getListing, { params })).seasons;
  const tooShort = { message: expect.stringContaining("minimum stay") };
  const { seasons: _, ...counts } = noStayRules;
  await owner.call(calendar.setStayRules, { params, body: counts });
  await expect(nights(8, 9)).rejects.toMatchObject(tooShort);

  const busy = { from: march(15), to: march(16), minNights: 3 };
  await owner.call(calendar.setStayRules, { params, body: { ...counts, seasons: [busy] } });
  expect(await seasons()).toMatchObject([
    { ...holi, minNights: 1 },
    { ...busy, name: "Busy dates" },
  ]);
  expect(await nights(8, 9)).toEqual([25_000]);
  await expect(nights(15, 17)).rejects.toMatchObject(tooShort);

  await owner.call(calendar.setStayRules, { params, body: noStayRules });
  expect(await seasons()).toHaveLength(1);
});

test("a long-stay discount is a line within the stay, which the fee and the share follow", async () => {
  const discounts = [
    { minNights: 3, percent: 10 },
    { minNights: 7, percent: 25 },
  ];
  const { owner, params, quote } = await farmWith({ discounts, weekdayPrice: 800_500 });
  const discountOn = async (nights: number) =>
    (await quote({ checkOut: march(1 + nights) })).discount / 100;
  expect(await Promise.all([2, 3, 7].map(discountOn))).toEqual([0, 2402, 16_006]);

  const stay = { checkIn: march(1), checkOut: march(4) };
  const { id, lines, total } = await book(market, await signUp(market), params, stay);
  expect(lines.map(({ label, amount }) => [label, amount / 100])).toEqual([
    ["3 nights", 24_015],
    ["Long-stay discount", -2402],
    ["Cleaning fee", 1000],
    ["Service fee", 1131],
  ]);
  expect(total).toBe(rupees(23_744));
  expect(await owner.call(getHostBooking, { params: { id } })).toMatchObject({
    ownerPayout: 2_035_170,
  });
});

test("an add-on is sold only with its kinds of stay, which an older app's edit keeps", async () => {
  const lunch = {
    id: randomUUID(),
    name: "Lunch buffet",
    price: rupees(450),
    per: "guest" as const,
  };
  const more = {
    description: "Biryani and dal.",
    goesWith: ["overnight" as const, "day" as const],
  };
  const { params, change, quote } = await farmWith({ addOns: [{ ...lunch, ...more }] });
  await change({ addOns: [{ ...lunch, price: rupees(500) }] });

  const addOnIds = [lunch.id];
  expect(await quote({ slotId: daySlot.id, addOnIds })).toMatchObject({ addOnTotal: rupees(1000) });
  await expect(quote({ slotId: eveningSlot.id, addOnIds })).rejects.toMatchObject({
    fields: { addOnIds: "Lunch buffet doesn't go with this kind of stay." },
  });
  expect((await market.anyone.call(getProperty, { params })).addOns).toMatchObject([more]);
});

test("guests can ask for evenings, and hear of places that hold them only as a slot", async () => {
  const { record } = await farmWith({}, "Chevella");
  const query = { place: "Chevella", checkIn: march(1), checkOut: march(2), guests: 25 };
  const slotFound = async (slotKind?: "evening") =>
    (await market.anyone.call(searchProperties, { query: { ...query, kind: "day", slotKind } }))
      .items[0]?.stay?.slotName;
  const matches = async (guests: number) =>
    (await market.anyone.call(countSlotMatches, { query: { ...query, guests } })).count;

  expect([await slotFound(), await slotFound("evening")]).toEqual(["Day", "Evening"]);
  expect(await Promise.all([20, 25, 41].map(matches))).toEqual([0, 1, 0]);
  await record({ checkIn: march(1), checkOut: march(2) });
  expect(await matches(25)).toBe(0);
});

test("late money doesn't revive a hold whose dates a season has closed since", async () => {
  const { params, change } = await farmWith({});
  const guest = await signUp(market);
  const held = await hold(guest, params, { checkIn: march(20), checkOut: march(22) });
  await market.advance(16);
  await change({ seasons: [seasonOf(march(21), march(25), { closed: true })] });
  expect(await pay(market, guest, held)).toMatchObject({ status: "expired" });
});

test("a stay keeps its owner's times, and its refund deadlines still count from noon", async () => {
  const { params, change, nights, slot, record } = await farmWith({
    checkInTime: "15:00",
    checkOutTime: "11:00",
  });
  for (const times of [
    { checkInTime: "11:59" },
    { checkInTime: "16:30" },
    { checkOutTime: "12:30" },
  ]) {
    await expect(change(times)).rejects.toMatchObject({ status: 400 });
  }
  const guest = await signUp(market);
  const booking = await book(market, guest, params, { checkIn: march(10), checkOut: march(11) });
  expect([booking.startsAt, booking.endsAt, booking.refundSteps[0]!.until]).toEqual(
    [
      instantAt(march(10), "15:00"),
      instantAt(march(11), "11:00"),
      instantAt(march(3), "12:00"),
    ].map((at) => at.toISOString()),
  );

  // With check-out at 11, a slot from 10 and the night before it keep each other out.
  await expect(slot(11)).rejects.toMatchObject(taken);
  await record({ checkIn: march(16), slotId: daySlot.id });
  await expect(nights(15, 16)).rejects.toMatchObject(taken);
  expect((await market.anyone.call(getAvailability, { params })).takenNights).toEqual(
    [10, 15, 16].map(march),
  );

  await advanceTo(market, instantAt(march(3), "12:01"));
  expect(await guest.call(previewCancellation, { params: { id: booking.id } })).toMatchObject({
    refundAmount: rupees(4500),
  });
});
