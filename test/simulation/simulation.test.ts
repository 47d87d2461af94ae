import { expect, it } from "vitest";
import { simulate } from "./simulate";

it("keeps every promise, and replays to the same trace", async () => {
  const plan = { seed: 1, steps: 100 };
  const [first, second] = await Promise.all([simulate(plan), simulate(plan)]);
  expect(first.failure).toBeUndefined();
  expect(second.trace).toEqual(first.trace);
  for (const kind of ["capture", "refund_paid", "payout"]) {
    expect(first.tally.of(`ledger: ${kind}`), kind).toBeGreaterThan(0);
  }
}, 120_000);

it.each([
  ["overlap-guard", /No night is sold twice/],
  ["refund-key", /Nothing is paid twice|The ledger agrees with the gateway/],
  ["derived-key", /Nothing is paid twice/],
  ["webhook-deduplication", /Nothing is paid twice/],
] as const)(
  "fails without the %s",
  async (without, promise) => {
    // A short run may never need the safeguard, so the first few seeds are tried in turn.
    let failure: unknown;
    for (let seed = 1; seed <= 4 && !failure; seed++) {
      ({ failure } = await simulate({ seed, steps: 60, without }));
    }
    expect(String(failure)).toMatch(promise);
  },
  120_000,
);
