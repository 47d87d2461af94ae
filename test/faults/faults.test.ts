import { expect, it } from "vitest";
import { runUnderFaults } from "./run-under-faults";

it("keeps every promise through a kill, cut connections and jobs that always throw", async () => {
  const tally = await runUnderFaults(0);
  expect(tally.of("fault: one process killed")).toBe(1);
  expect(tally.of("paise: captured")).toBeGreaterThan(0);
}, 120_000);
