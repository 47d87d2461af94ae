import { describe, expect, it } from "vitest";
import { newBill, reckon } from "../bill";
import { rupees } from "../money";
import { states } from "../states";
import { validate } from "../validate";
import { documentsToIssue, seriesOf } from "./documents";
import { oldestYearToKeep } from "./financial-year";
import { gstIn, payable, splitGst } from "./gst";
import { gstin, gstinProblem, localTaxName, withStateCode } from "./gstin";
import { ratesOn, stayPercent } from "./rates";
import { needsAddress, reckonTax } from "./reckon-tax";
import { panKindOf, tcsToWithhold, tdsToWithhold } from "./withholding";
import { ownerGets, rateStepAt } from "./you-get";

const now = new Date("2027-01-09T06:00:00Z");
const rates = ratesOn("2027-01-09");
const amrai = { name: "Amrai", address: "", signatory: "", gstin: "36AAACE0000A1ZX" };
const allIn = (state: string) => ({ property: "Telangana", guest: state, owner: state });

function billOf(stay: number, nights: number, returned = 0) {
  const lines = [
    { kind: "night", date: "2027-02-04", amount: stay, payee: "owner" },
    { kind: "service_fee", amount: stay / 20, payee: "platform" },
  ] as const;
  const dates = { checkIn: "2027-02-04", checkOut: `2027-02-0${4 + nights}` };
  return { ...newBill(lines, "moderate", now), ...dates, paid: stay + stay / 20, returned };
}

/** A booking's money in the order of the manual's table. The owner is a firm unless `pan` says not. */
function work({
  stay = 33_000_00,
  nights = 3,
  refund = 0,
  earlier = [0, 0],
  state = "Telangana",
  ...more
}: any = {}) {
  const terms = {
    rates,
    home: amrai,
    local: amrai,
    states: allIn(state),
    ownerRegistered: false,
    pan: "other",
    ...more,
  };
  const bill = billOf(stay, nights, refund);
  const { invoiced, earned, tdsBase, afterGst, revenue, tcs } = reckonTax(bill, terms, now);
  const tds = tdsToWithhold({ base: earlier[0] + tdsBase, withheld: earlier[1] }, afterGst, terms);
  const gst = [invoiced.stay, invoiced.service_fee, invoiced.commission].map(gstIn);
  return {
    bases: [reckon(bill, now).ownerPayout, earned.taxable, tdsBase],
    parts: [refund, afterGst - tds, revenue, ...gst, tcs, tds],
    transfer: afterGst - tds,
    paid: bill.paid,
    earned,
    tcs,
    tds,
  };
}

describe("the worked examples", () => {
  const oneNight = { stay: 6000_00, nights: 1 };
  // prettier-ignore
  it.each([
    ["unregistered",     {},                                         [29_700_00, 27_966_10, 29_364_40], [0, 24_636_74, 4194_92, 5033_90, 251_70, 503_38, 0, 29_36]],
    ["registered",       { ownerRegistered: true },                  [29_700_00, 27_966_10, 29_364_40], [0, 29_530_80, 4194_92, 0, 251_70, 503_38, 139_84, 29_36]],
    ["5%, unregistered", oneNight,                                   [5400_00, 5714_28, 5968_52],       [0, 5108_31, 762_72, 285_72, 45_76, 91_52, 0, 5_97]],
    ["half refunded",    { refund: 16_500_00 },                      [14_850_00, 13_983_06, 15_381_36], [16_500_00, 12_317_68, 2796_60, 2516_94, 251_70, 251_70, 0, 15_38]],
    ["crosses ₹5 lakh",  { pan: "person", earlier: [490_000_00, 0] }, [29_700_00, 27_966_10, 29_364_40], [0, 24_146_74, 4194_92, 5033_90, 251_70, 503_38, 0, 519_36]],
  ])("%s", (_, booking, bases, parts) => {
    expect(work(booking)).toMatchObject({ bases, parts, paid: parts.reduce((a, b) => a + b) });
  });

  it("has the figures of their notes", () => {
    expect(work({ pan: "person" }).transfer).toBe(24_666_10);
    expect(work({ state: "Goa" }).parts.slice(4, 6)).toEqual([251_69, 503_39]);
    expect(gstIn(work({ ownerRegistered: true }).earned)).toBe(5033_90);
    expect(work({ ...oneNight, ownerRegistered: true })).toMatchObject({
      transfer: 5365_45,
      tcs: 28_58,
    });
    expect(work({ pan: "person", earlier: [519_364_40, 519_36] }).tds).toBe(29_37);
  });

  it("has a step at ₹7,875, from which an owner recovers only at ₹8,981", () => {
    const exempt = { rates, ownerRegistered: false, bearsTds: false };
    expect([7875_00, 8000_00].map((price) => ownerGets(price, exempt).transfer)).toEqual([
      6712_50, 5979_66,
    ]);
    expect(rateStepAt(8000_00, rates)).toEqual({ ceiling: 7875_00, evenAt: 8981_00, loss: 732_84 });
    expect([7875_00, 8981_00].map((price) => rateStepAt(price, rates))).toEqual([null, null]);
    expect([15_750_00, 15_750_01].map((stay) => stayPercent(rates, stay, 2))).toEqual([5, 18]);
  });

  it("promises beside a price what the booking then pays", () => {
    const gets = (ownerRegistered) =>
      ownerGets(6000_00, { rates, ownerRegistered, bearsTds: true });
    expect([gets(false), gets(true), ownerGets(6000_00, null)].map((it) => it.transfer)).toEqual([
      5108_31, 5365_45, 5400_00,
    ]);
  });
});

describe("documents", () => {
  const issuedAt = new Date("2027-03-20T06:00:00Z");
  const invoice = {
    ...splitGst(33_000_00, 18, true),
    id: "first",
    kind: "invoice" as const,
    issuedAt,
  };

  it("credits the earlier figures less those on what is kept, at the same rate", () => {
    expect(documentsToIssue([invoice], work({ refund: 16_500_00 }).earned, now)).toMatchObject([
      {
        kind: "credit_note",
        percent: 18,
        taxable: 13_983_04,
        cgst: 1258_48,
        sgst: 1258_48,
        against: ["first"],
      },
    ]);
    expect(documentsToIssue([invoice], invoice, now)).toEqual([]);
  });

  it("no longer lowers our tax once 30 November has ended in India", () => {
    const isLate = (at) =>
      documentsToIssue([invoice], splitGst(0, 18, true), new Date(at))[0].isLate;
    expect(["2027-11-30T18:29:59Z", "2027-11-30T18:30:00Z"].map(isLate)).toEqual([false, true]);
  });

  it("starts a new series at midnight on 31 March in India", () => {
    const series = (at) => seriesOf("invoice", "stay", amrai.gstin, new Date(at));
    expect(["2027-03-31T18:29:59Z", "2027-03-31T18:30:00Z"].map(series)).toEqual([
      "36T/2627",
      "36T/2728",
    ]);
  });

  it("keeps 2026–27 until 72 months after 31 December 2027", () => {
    expect(["2033-12-31", "2034-01-01"].map(oldestYearToKeep)).toEqual([2026, 2027]);
  });

  it("needs an address from a taxable value of ₹50,000", () => {
    expect([58_999_00, 59_000_00].map((stay) => needsAddress(billOf(stay, 3), rates, now))).toEqual(
      [false, true],
    );
  });

  it("has a code for every state, and UTGST in five", () => {
    expect(states.map(withStateCode).filter((name) => !/^\d\d-/.test(name))).toEqual([]);
    expect(states.filter((state) => localTaxName(state) === "UTGST")).toHaveLength(5);
    expect(localTaxName("Delhi")).toBe("SGST");
  });
});

describe("withholding", () => {
  const tds = (pan, base, withheld = 0, available = Infinity) =>
    tdsToWithhold({ base, withheld }, available, { pan: panKindOf(pan), rates });

  it("frees individuals and HUFs of TDS up to and including ₹5 lakh", () => {
    const pans = ["ABCPR1234F", "ABCHR1234F", "ABCFR1234F", undefined];
    expect(pans.map((pan) => tds(pan, rupees(5_00_000)))).toEqual([0, 0, 500_00, 25_000_00]);
    expect(tds(pans[0], rupees(5_00_000) + 1)).toBe(500_00);
  });

  it("keeps TDS between zero and the money there is", () => {
    expect([tds("ABCFR1234F", 1000_00, 5_00), tds("ABCPR1234F", 600_000_00, 0, 90_00)]).toEqual([
      0, 90_00,
    ]);
  });

  it("drops a month's negative balance of TCS", () => {
    expect([tcsToWithhold(100, -60), tcsToWithhold(40, -60), tcsToWithhold(-20, 100)]).toEqual([
      -60, -40, 80,
    ]);
  });

  it("pays the government in whole rupees", () => {
    expect([10_49, 10_50, -300].map(payable)).toEqual([10_00, 11_00, 0]);
  });
});

describe("a GSTIN", () => {
  it.each(["29AABCU6223H2Z9", "29AAGCR4375J1ZU", "06AACCG0527D1Z8", "06AADCM5146R1ZZ"])(
    "%s is valid, and none of its 525 one-character changes is",
    (valid) => {
      const changes = Array.from(valid).flatMap((_, at) =>
        Array.from(
          { length: 36 },
          (__, n) => valid.slice(0, at) + n.toString(36).toUpperCase() + valid.slice(at + 1),
        ),
      );
      expect(new Set(changes).size).toBe(526);
      expect(new Set(changes.filter((text) => !gstinProblem(text)))).toEqual(new Set([valid]));
    },
  );

  it("is read as people type it", () => {
    for (const typed of [" 29 aagcr 4375 j1zu", "GSTIN: 29-AAGCR4375J-1ZU"]) {
      expect(validate(gstin, typed).value).toBe("29AAGCR4375J1ZU");
    }
  });

  it("is refused with a typo, or if it only collects TCS", () => {
    const refusal = (typed) => Object.values(validate(gstin, typed).fields).join();
    expect(refusal("29AAGCR4375J1ZV")).toMatch("One character");
    expect(refusal("07AAICA3918J1CV")).toMatch("only collects TCS");
  });
});
