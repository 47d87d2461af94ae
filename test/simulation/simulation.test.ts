import { expect, it } from "vitest";
import { simulate } from "./simulate";

it("keeps every promise, and replays to the same trace", async () => {
  const plan = { seed: 1, steps: 120 };
  const [first, second] = await Promise.all([simulate(plan), simulate(plan)]);
  expect(first.failure).toBeUndefined();
  expect(second.trace).toEqual(first.trace);
  for (const kind of ["capture", "refund_paid", "payout"]) {
    expect(first.tally.of(`ledger: ${kind}`), kind).toBeGreaterThan(0);
  }
});

it.each([
  ["overlap-guard", 1, "nights"],
  ["refund-key", 1, "once"],
  ["webhook-deduplication", 1, "once"],
] as const)("fails without the %s", async (without, seed, promise) => {
  const { failure } = await simulate({ seed, steps: 500, without });
  expect(failure).toMatchObject({ promise });
});
