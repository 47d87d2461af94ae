import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { rupees, sum } from "./money";
import { perHead } from "./pricing";
import { splitCost, splits } from "./shares";
import { upiId, upiLink } from "./upi";
import { validate } from "./validate";

const trip = { cost: rupees(10_000), bookedHeads: 9, organiserHeads: 1, friends: [{ heads: 2 }] };

describe("shares", () => {
  it("asks the first friend for their own places, and leaves the rest unclaimed", () => {
    expect(splitCost({ ...trip, splitAmong: "booked" })).toEqual({
      comingHeads: 3,
      friends: [{ heads: 2, share: 2222_22 }],
      unclaimed: { heads: 6, share: 6666_66 },
      organiserShare: 1111_12,
    });
  });

  it("asks one head for what the quote said that a head costs", () => {
    const party = { ...trip, cost: rupees(21_000), bookedHeads: 22, friends: [{ heads: 1 }] };
    const [{ share }] = splitCost({ ...party, splitAmong: "booked" }).friends;
    expect([share, perHead(party.cost, { guests: 16, visitors: 6 })]).toEqual([954_54, 954_54]);
  });

  it("can split among those who come, or not at all", () => {
    expect(splitCost({ ...trip, splitAmong: "coming" }).friends[0].share).toBe(6666_66);
    expect(splitCost({ ...trip, splitAmong: "nobody" }).organiserShare).toBe(trip.cost);
  });

  it("adds up to the paisa, with nobody but the organiser above an exact share", () => {
    const groups = fc.record({
      cost: fc.nat(rupees(5_00_000)),
      splitAmong: fc.constantFrom(...splits),
      bookedHeads: fc.integer({ min: 1, max: 500 }),
      organiserHeads: fc.integer({ min: 1, max: 30 }),
      friends: fc.array(fc.record({ heads: fc.nat(30) }), { maxLength: 40 }),
    });
    const addsUp = fc.property(groups, (group) => {
      const { friends, unclaimed, organiserShare, comingHeads } = splitCost(group);
      const others = [...friends, unclaimed];
      expect(organiserShare + sum(others.map(({ share }) => share))).toBe(group.cost);
      for (const { heads, share } of others) {
        expect(Number.isInteger(share)).toBe(true);
        expect(share * (comingHeads + unclaimed.heads)).toBeLessThanOrEqual(group.cost * heads);
      }
    });
    fc.assert(addsUp, { seed: 9 });
  });
});

describe("UPI", () => {
  it("reads an ID as people type it, and nothing that could add to a link", () => {
    expect(validate(upiId, " Asha.Rao @OKHDFCBANK ")).toEqual({ value: "asha.rao@okhdfcbank" });
    for (const typed of ["9876543210", "asha@ybl&am=1", "@ybl"]) {
      expect(validate(upiId, typed).fields).toBeDefined();
    }
  });

  it("keeps names as text in a link", () => {
    expect(upiLink({ upiId: "asha@ybl", name: "A&am=1" }, 1234_05, "Sun & Sand #2")).toBe(
      "upi://pay?pa=asha@ybl&pn=A%26am%3D1&am=1234.05&cu=INR&tn=Sun%20%26%20Sand%20%232",
    );
  });
});
