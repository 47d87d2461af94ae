import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { newBill, reckon } from "./bill";
import type { Bill } from "./bill";
import { addOnsToPrepare } from "./bill-lines";
import type { Line } from "./bill-lines";
import { after, hourMs } from "./dates";
import { divideRefund, leastRefund } from "./divide-refund";
import { rupees, sum } from "./money";
import { policies } from "./refunds";

const checkIn = new Date("2027-02-11T06:30:00Z");
const hoursAhead = (hours: number) => after(checkIn, -hours * hourMs);
const seeded = { seed: 20270109, numRuns: 500 };

const billFor = (stay: number, fee: number, policy = "moderate" as (typeof policies)[number]) =>
  newBill(
    [
      { kind: "night", date: "2027-02-11", amount: stay, payee: "owner" },
      { kind: "service_fee", amount: fee, payee: "platform" },
    ],
    policy,
    checkIn,
  );

describe("the ₹34,650 booking", () => {
  const inRupees = (facts: Partial<Bill>, hours: number) => {
    const paise = Object.entries(facts).map(([name, amount]) => [name, rupees(amount as number)]);
    const bill = { ...billFor(33_000_00, 1650_00), ...Object.fromEntries(paise) };
    const { due, kept, refundable, ownerPayout, platformShare } = reckon(bill, hoursAhead(hours));
    return [due, kept, refundable, ownerPayout, platformShare].map((amount) => amount / 100);
  };
  const paid = 34_650;

  // prettier-ignore
  it.each([
    // Hours ahead; then due, kept, refundable, the owner's share and ours.
    ["unpaid", {}, 200, [34_650, 0, 0, 29_700, 4950]],
    ["paid, at the first deadline", { paid }, 168, [0, 0, 34_650, 29_700, 4950]],
    ["paid, four days ahead", { paid }, 96, [0, 18_150, 16_500, 29_700, 4950]],
    ["paid, past the last deadline", { paid }, 47, [0, 34_650, 0, 29_700, 4950]],
    ["partly paid", { paid: 20_000 }, 96, [14_650, 18_150, 1850, 29_700, 4950]],
    ["cancelled for half", { paid, returned: 16_500, cancellationFee: 18_150 }, 0, [0, 18_150, 0, 14_850, 3300]],
    ["cancelled when partly paid", { paid: 20_000, returned: 1850, cancellationFee: 18_150 }, 0, [0, 18_150, 0, 14_850, 3300]],
    ["with ₹3,000 returned", { paid, returned: 3000 }, 96, [0, 18_150, 13_500, 27_000, 4650]],
    ["with ₹3,000 returned at our cost", { paid, returned: 3000, absorbed: 3000 }, 96, [0, 18_150, 13_500, 29_700, 1950]],
    ["with all returned at our cost", { paid, returned: paid, absorbed: paid }, 200, [0, 0, 0, 29_700, -29_700]],
    ["cancelled for nothing after that", { paid, returned: paid, absorbed: paid, cancellationFee: 0 }, 200, [0, 0, 0, 0, 0]],
  ])("%s", (_, facts, hours, expected) => {
    expect(inRupees(facts, hours)).toEqual(expected);
  });
});

it("rounds a refund up and a payout down", () => {
  const bill = { ...billFor(10_001_01, 500_00, "strict"), paid: 10_501_01 };
  expect(reckon(bill, hoursAhead(400))).toMatchObject({
    refundable: 5000_51,
    ownerPayout: 9000_90,
  });
});

describe("a refund", () => {
  const divide = (refund: number, ...payments: [payerId: string, inHand: number][]) => {
    const parts = divideRefund(
      refund,
      payments.map(([payerId, inHand], index) => ({ id: String(index), payerId, inHand })),
    );
    return payments.map(
      (_, n) => parts.find(({ paymentId }) => paymentId === String(n))?.amount ?? 0,
    );
  };

  it("goes to payers in proportion, and to one payer's newest payment first", () => {
    expect(divide(5000_00, ["asha", 6000_00], ["kiran", 2000_00], ["asha", 2000_00])).toEqual([
      2000_00, 1000_00, 2000_00,
    ]);
  });

  it("joins a part under ₹1 to the largest", () => {
    expect(divide(900, ["asha", 5000], ["kiran", 1000], ["dev", 3000], ["isha", 1000])).toEqual([
      630, 0, 270, 0,
    ]);
  });

  it("is refused if it is more than we have", () => {
    expect(() => divide(101, ["asha", 100])).toThrow(RangeError);
  });
});

describe("with any number of payments and payers", () => {
  const fraction = fc.oneof(
    fc.constant(1),
    fc.integer({ min: 1, max: 1e6 }).map((n) => n / 1e6),
  );
  const event = fc.record({
    kind: fc.constantFrom("pay", "pay", "pay", "refund", "absorb"),
    payerId: fc.constantFrom(..."abcdefgh"),
    fraction: fraction.map((part) => part ** 3),
  });
  const story = fc.record({
    stay: fc.integer({ min: rupees(100), max: rupees(20_00_000) }),
    policy: fc.constantFrom(...policies),
    events: fc.array(event, { maxLength: 40, size: "max" }),
    hours: fc.nat(400),
  });

  /** Plays a story up to the guest's cancellation, and looks at the bill after each step. */
  function forEveryStep(look: (step) => void) {
    const play = fc.property(story, ({ stay, policy, events, hours }) => {
      const bill = billFor(stay, rupees(Math.round(stay / 2000)), policy);
      const payments: { id: string; payerId: string; inHand: number }[] = [];
      const now = hoursAhead(hours);
      function giveBack(refund: number) {
        const before = structuredClone(payments);
        const parts = divideRefund(refund, payments);
        for (const { paymentId, amount } of parts) payments[Number(paymentId)].inHand -= amount;
        bill.returned += refund;
        look({ bill, now, payments, before, refund, parts });
      }

      for (const { kind, payerId, fraction } of events) {
        const { due, inHand } = reckon(bill, now);
        const amount = Math.ceil((kind === "pay" ? due : inHand) * fraction);
        if (kind === "pay" && amount > 0) {
          payments.push({ id: String(payments.length), payerId, inHand: amount });
          bill.paid += amount;
        }
        if (kind === "absorb") bill.absorbed += amount;
        giveBack(kind === "pay" ? 0 : amount);
      }
      const { kept, refundable } = reckon(bill, now);
      bill.cancellationFee = kept;
      giveBack(refundable);
    });
    fc.assert(play, seeded);
  }

  it("the parts sum to what was paid, and to what is still due", () => {
    forEveryStep(({ bill, now, payments }) => {
      const { due, total, stay, kept, refundable, ownerPayout, platformShare } = reckon(bill, now);
      const sentBack = bill.paid - sum(payments.map(({ inHand }) => inHand));
      expect(sentBack + ownerPayout + platformShare).toBe(bill.paid + due);
      expect(bill.paid + due).toBe(bill.cancellationFee === null ? total : bill.paid);
      expect(ownerPayout * 10).toBeLessThanOrEqual(stay * 9);
      // We are out of pocket by no more than we chose to be.
      const parts = [due, kept, refundable, ownerPayout, platformShare + bill.absorbed];
      expect(parts.every((part) => Number.isSafeInteger(part) && part >= 0)).toBe(true);
    });
  });

  it("a cancellation leaves nothing to refund, and the owner earns only on what is kept", () => {
    forEveryStep(({ bill, now }) => {
      if (bill.cancellationFee === null) return;
      const { refundable, ownerPayout, serviceFee } = reckon(bill, now);
      expect(refundable).toBe(0);
      expect(ownerPayout * 10).toBeLessThanOrEqual(
        Math.max(0, bill.cancellationFee - serviceFee) * 9,
      );
    });
  });

  it("what is refundable never grows as check-in nears", () => {
    forEveryStep(({ bill, now }) => {
      const later = after(now, 60 * hourMs);
      expect(reckon(bill, later).refundable).toBeLessThanOrEqual(reckon(bill, now).refundable);
    });
  });

  it("a refund's parts sum to it, and overdraw no payment", () => {
    forEveryStep(({ payments, refund, parts }) => {
      expect(sum(parts.map(({ amount }) => amount))).toBe(refund);
      expect(payments.every(({ inHand }) => Number.isInteger(inHand) && inHand >= 0)).toBe(true);
    });
  });

  it("each payer gets their proportion, but for parts too small to send", () => {
    forEveryStep(({ payments, before, refund }) => {
      if (refund === 0) return;
      const of = (list, payer?) =>
        sum(list.filter(({ payerId }) => !payer || payerId === payer).map(({ inHand }) => inHand));
      const errors = before.map(({ payerId }) => {
        const got = of(before, payerId) - of(payments, payerId);
        return Math.abs(got - (refund * of(before, payerId)) / of(before));
      });
      expect(Math.max(...errors)).toBeLessThan(1 + (before.length - 1) * leastRefund);
    });
  });

  it("a part is under ₹1 only if no other part's payment has room for it", () => {
    forEveryStep(({ payments, parts }) => {
      for (const small of parts.filter(({ amount }) => amount < leastRefund)) {
        const rooms = parts
          .filter((part) => part !== small)
          .map(({ paymentId }) => payments[paymentId].inHand);
        expect(Math.max(0, ...rooms)).toBeLessThan(small.amount);
      }
    });
  });
});

it("has an add-on prepared once, though a change bought more of it at a new price", () => {
  const lunch = { kind: "add_on", id: "lunch", name: "Lunch", per: "guest", heads: 10 } as const;
  const lines: Line[] = [
    { ...lunch, price: 400_00, amount: 3200_00, payee: "owner" },
    { ...lunch, price: 450_00, amount: 900_00, payee: "owner" },
  ];
  expect(addOnsToPrepare(lines)).toEqual([{ name: "Lunch", heads: 10 }]);
});
