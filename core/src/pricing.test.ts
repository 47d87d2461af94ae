import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { newBill } from "./bill";
import { addDays } from "./dates";
import { rupees, sum } from "./money";
import { planStay } from "./plan-stay";
import { priceStay } from "./pricing";
import { policyText } from "./refunds";
import { showBill } from "./show-bill";
import type { Stay } from "./stay";
import { noStayRules } from "./stay-rules";

const [today, thursday, friday, saturday, sunday] = [1, 11, 12, 13, 14].map((day) =>
  addDays("2027-01-31", day),
);
const slot = {
  weekdayPrice: rupees(6000),
  weekendPrice: rupees(9000),
  baseGuests: 20,
  maxGuests: 40,
};
const listing = {
  weekdayPrice: rupees(8000),
  weekendPrice: rupees(12_000),
  cleaningFee: rupees(1000),
  extraGuestFee: rupees(500),
  visitorFee: rupees(300),
  baseGuests: 10,
  maxGuests: 15,
  maxVisitors: 20,
  stayRules: noStayRules,
  slots: [
    { ...slot, id: "day", name: "Day", startTime: "10:00", endTime: "18:00" },
    { ...slot, id: "evening", name: "Evening", startTime: "19:00", endTime: "08:00" },
  ],
  addOns: [
    { id: "fire", name: "Bonfire", price: rupees(1500), per: "booking" },
    { id: "lunch", name: "Lunch", price: rupees(400), per: "guest" },
    { id: "meals", name: "Meals", price: rupees(900), per: "guest_day" },
  ],
} as const;

const plan = (request, offer = {}) =>
  planStay({ ...listing, ...offer }, { guests: 10, ...request }, today);
function price(request, custom?, rates = {}) {
  const stay = plan(request) as Stay;
  const lines = priceStay({ ...listing, ...rates }, stay, custom);
  return showBill(newBill(lines, "moderate", stay.startsAt), stay, new Date(today));
}
const seeded = { seed: 20270107 };

describe("a price", () => {
  it("charges Friday and Saturday nights at the weekend price", () => {
    expect(price({ checkIn: thursday, checkOut: sunday })).toMatchObject({
      serviceFee: rupees(1650),
      total: rupees(34_650),
      ownerPayout: rupees(29_700),
    });
  });

  it("prefers a custom price, and charges extra guests by the night", () => {
    const custom = new Map([[friday, rupees(20_000)]]);
    expect(price({ checkIn: thursday, checkOut: saturday, guests: 13 }, custom)).toMatchObject({
      nightsTotal: rupees(28_000),
      extraGuestTotal: rupees(3000),
    });
  });

  it.each([
    [10_010_00, 501_00],
    [10_009_99, 500_00],
  ])("rounds the fee on %i paise half up to the rupee", (stay, serviceFee) => {
    const custom = new Map([[thursday, stay - listing.cleaningFee]]);
    expect(price({ checkIn: thursday, checkOut: friday }, custom).serviceFee).toBe(serviceFee);
  });

  it("lists visitors and each add-on as lines inside the stay", () => {
    const { lines, perHead } = price({
      checkIn: friday,
      checkOut: sunday,
      visitors: 15,
      addOnIds: ["fire", "lunch", "meals"],
    });
    expect(lines.map(({ label, amount }) => [label, amount / 100])).toEqual([
      ["2 nights", 24_000],
      ["15 day visitors", 4500],
      ["Bonfire", 1500],
      ["Lunch for 25", 10_000],
      ["Meals for 25", 31_500],
      ["Cleaning fee", 1000],
      ["Service fee", 3625],
    ]);
    expect(perHead).toBe(rupees(3045));
  });

  it.each([
    ["day", [6000, 9000, 9000]],
    ["evening", [9000, 9000, 6000]],
  ])("prices the %s slot by the day on which it ends", (slotId, expected) => {
    expect(
      [friday, saturday, sunday].map((checkIn) => price({ checkIn, slotId }).nightsTotal / 100),
    ).toEqual(expected);
  });
});

it.each([
  [{ minNights: 2 }, "The minimum stay here is 2 nights."],
  [{ weekendMinNights: 2 }, "The minimum stay over a weekend is 2 nights."],
  [
    { seasons: [{ from: thursday, to: friday, minNights: 3 }] },
    "The minimum stay for Thu 11 Feb – Fri 12 Feb is 3 nights.",
  ],
  [{ noticeDays: 12 }, "This place needs 12 days' notice."],
])("says which stay rule stands in the way: %j", (rules, message) => {
  expect(
    plan({ checkIn: friday, checkOut: saturday }, { stayRules: { ...noStayRules, ...rules } }),
  ).toMatchObject({ message });
});

describe("for any stay", () => {
  const amount = fc.integer({ min: 1, max: rupees(5_00_000) });
  const sale = fc
    .record({
      rates: fc.record({
        weekdayPrice: amount,
        weekendPrice: amount,
        cleaningFee: amount,
        extraGuestFee: amount,
      }),
      nights: fc.integer({ min: 1, max: 30 }),
      guests: fc.integer({ min: 1, max: 15 }),
      visitors: fc.nat(20),
      addOnIds: fc.subarray(["fire", "lunch", "meals"]),
    })
    .map(({ rates, nights, ...party }) =>
      price({ ...party, checkIn: thursday, checkOut: addDays(thursday, nights) }, undefined, rates),
    );

  it("the lines are whole paise that add up to the total", () => {
    fc.assert(
      fc.property(sale, ({ lines, total, serviceFee }) => {
        expect(lines.every((line) => Number.isSafeInteger(line.amount))).toBe(true);
        expect(sum(lines.map((line) => line.amount))).toBe(total);
        expect(serviceFee % 100).toBe(0);
        expect(Math.abs(serviceFee - (total - serviceFee) / 20)).toBeLessThanOrEqual(50);
      }),
      seeded,
    );
  });
});

it("publishes the deadlines that it computes with", () => {
  expect(policyText("moderate")).toEqual([
    "Cancel at least 7 days before check-in for a full refund, service fee included.",
    "Cancel at least 2 days before check-in for 50% of the stay back, without the service fee.",
    "After that there is no refund. Days count back from 12 noon, or from a slot's start.",
  ]);
});
