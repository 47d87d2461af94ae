import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { amountToAsk } from "./balance";
import { newBill, reckon } from "./bill";
import { totalOf } from "./bill-lines";
import { onlyAdds, reckonChange } from "./changes";
import { addDays, after, hourMs } from "./dates";
import { planChangedStay, requestFor } from "./plan-change";
import { planStay } from "./plan-stay";
import { priceChange } from "./price-change";
import { priceStay } from "./pricing";
import { policies } from "./refunds";
import { inWords } from "./show-bill";
import type { Stay } from "./stay";

const today = "2027-01-04";
const seeded = { seed: 20270109, numRuns: 300 };
const buffet = { id: "buffet", name: "Buffet", price: 400_00, per: "guest_day" } as const;
const cake = { id: "cake", name: "Cake", price: 2000_00, per: "booking" } as const;
const listing = {
  weekdayPrice: 8000_00,
  weekendPrice: 12_000_00,
  cleaningFee: 1000_00,
  extraGuestFee: 500_00,
  visitorFee: 200_00,
  baseGuests: 10,
  maxGuests: 30,
  maxVisitors: 10,
  slots: [],
  addOns: [buffet, cake],
  stayRules: null,
};

function sell(request, policy = "moderate" as (typeof policies)[number]) {
  const stay = planStay(listing, request, today) as Stay;
  const bill = newBill(priceStay(listing, stay), policy, stay.startsAt);
  return { ...stay, slotName: null, ...bill, paid: totalOf(bill.lines) };
}

function change(sold, wanted, listed: any = listing) {
  const stay = planChangedStay(listed, sold, { ...requestFor(sold), ...wanted }, today);
  if ("field" in stay) throw new Error(stay.message);
  return { ...sold, ...stay, lines: priceChange(sold, listed, stay, new Map()) };
}

it("a discount stays with its nights while the stay is long enough for it", () => {
  const offering = (...tiers: number[][]) => ({
    ...listing,
    discounts: tiers.map(([minNights, percent]) => ({ minNights, percent })),
  });
  const off = ({ lines }) => totalOf(lines.filter(({ kind }) => kind === "discount")) / 100;
  const twoNights = sell({ checkIn: "2027-02-07", checkOut: "2027-02-09", guests: 2 });
  const fourNights = change(twoNights, { checkOut: "2027-02-11" }, offering([4, 25]));
  expect(off(fourNights)).toBe(-4000);

  const later = offering([3, 10]);
  expect(off(change(fourNights, { guests: 3 }, later))).toBe(-4000);
  expect(off(change(fourNights, { checkOut: "2027-02-12" }, later))).toBe(-4800);
  expect(off(change(fourNights, { checkOut: "2027-02-10" }, later))).toBe(-800);
  expect(off(change(fourNights, { checkIn: "2027-02-09" }, later))).toBe(0);
});

it("an end of the stay that doesn't move keeps the time that it was sold with", () => {
  const sold = sell({ checkIn: "2027-02-07", checkOut: "2027-02-09", guests: 2 });
  const later = { ...listing, checkInTime: "16:00", checkOutTime: "08:00" };
  expect(change(sold, { checkOut: "2027-02-10" }, later).startsAt).toEqual(sold.startsAt);
  expect(change(sold, { checkIn: "2027-02-06" }, later).endsAt).toEqual(sold.endsAt);
});

describe("after the owner has raised every price and dropped the cake", () => {
  const sold = sell({
    checkIn: "2027-02-08",
    checkOut: "2027-02-10",
    guests: 12,
    visitors: 2,
    addOnIds: ["buffet", "cake"],
  });
  const dearer = {
    ...listing,
    weekdayPrice: 9000_00,
    cleaningFee: 3000_00,
    extraGuestFee: 700_00,
    visitorFee: 300_00,
    baseGuests: 8,
    addOns: [{ ...buffet, price: 500_00 }],
  };
  const larger = change(sold, { checkOut: "2027-02-11", guests: 13, visitors: 3 }, dearer);

  it("what stays keeps its price, and what is new has today's", () => {
    expect(inWords(larger.lines).map(({ label, amount }) => [label, amount / 100])).toEqual([
      ["3 nights", 2 * 8000 + 9000],
      ["5 extra guests", 2 * 2 * 500 + 2 * 700 + 5 * 700],
      ["3 day visitors", 2 * 200 + 300],
      ["Buffet for 16", 26 * 400 + 16 * 500],
      ["Cake", 2000],
      ["Cleaning fee", 1000],
      ["Service fee", 2700],
    ]);
  });

  it("undoing a change brings the first total back", () => {
    expect(totalOf(change(larger, requestFor(sold), dearer).lines)).toBe(totalOf(sold.lines));
  });

  it("only what is new must fit today's rules", () => {
    const stayRules = { minNights: 5, weekendMinNights: 1, noticeDays: 60, seasons: [] };
    const stricter = { ...dearer, maxGuests: 10, maxVisitors: 0, stayRules };
    expect(onlyAdds(sold, change(sold, { checkOut: "2027-02-11" }, stricter))).toBe(true);
    expect(() => change(sold, { guests: 13 }, stricter)).toThrow("room for only 12");
    expect(() => change(sold, { checkOut: "2027-02-09" }, stricter)).toThrow("minimum stay");
  });
});

describe("through any run of changes", () => {
  const request = fc
    .record({
      day: fc.integer({ min: 20, max: 26 }),
      nights: fc.integer({ min: 1, max: 5 }),
      guests: fc.integer({ min: 1, max: 30 }),
      visitors: fc.nat(10),
      addOnIds: fc.subarray(["buffet", "cake"]),
    })
    .map(({ day, nights, ...party }) => ({
      ...party,
      checkIn: addDays(today, day),
      checkOut: addDays(today, day + nights),
    }));
  const requests = fc.array(request, { minLength: 1, maxLength: 6 });

  it("a stay costs what booking it afresh would, while prices stand still", () => {
    const holds = fc.property(request, requests, (first, later) => {
      const changed = later.reduce((sold, wanted) => change(sold, wanted), sell(first));
      expect(inWords(changed.lines)).toEqual(inWords(sell(later.at(-1)).lines));
    });
    fc.assert(holds, seeded);
  });

  it("what is in hand equals the total, and what is kept falls only with the total", () => {
    const holds = fc.property(
      request,
      requests,
      fc.constantFrom(...policies),
      fc.nat(480),
      (first, later, policy, hours) => {
        let sold = sell(first, policy);
        const now = after(sold.startsAt, -hours * hourMs);
        for (const wanted of later) {
          const was = reckon(sold, now);
          const changed = change(sold, wanted);
          const { bill, payNow } = reckonChange(sold, changed, now);
          sold = {
            ...bill,
            ...changed,
            returned: bill.returned,
            changeRefunds: bill.changeRefunds,
            leastKept: bill.leastKept,
            paid: bill.paid + payNow,
          };
          const is = reckon(sold, now);
          expect([is.inHand, is.due]).toEqual([is.total, 0]);
          expect(is.keptParts.stay).toBeGreaterThanOrEqual(Math.min(was.keptParts.stay, is.stay));
          expect(is.refundable).toBe(is.refundSteps[0]?.amount ?? 0);
        }
      },
    );
    fc.assert(holds, seeded);
  });
});

it("never asks for, or leaves, less than Razorpay takes", () => {
  expect([
    amountToAsk(5000, 3000),
    amountToAsk(3050, 3000),
    amountToAsk(40),
    amountToAsk(0),
  ]).toEqual([3000, 3050, 100, 0]);
});
