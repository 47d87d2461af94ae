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
  ["overlap-guard", /No night is sold twice/, 1],
  ["refund-key", /Nothing is paid twice|The ledger agrees with the gateway/, 1],
  ["derived-key", /Nothing is paid twice/, 3],
  ["webhook-deduplication", /Nothing is paid twice/, 1],
] as const)(
  "fails without the %s",
  async (without, promise, firstSeed) => {
    // A short run may never need the safeguard, so the seeds after the likeliest are tried too.
    let failure: unknown;
    for (let seed = firstSeed; seed < firstSeed + 4 && !failure; seed++) {
      ({ failure } = await simulate({ seed, steps: 60, without }));
    }
    expect(String(failure)).toMatch(promise);
  },
  120_000,
);
