import { hash } from "node:crypto";
import { parseArgs } from "node:util";
import makeTemplate from "../support/template-database";
import { printTally, quit, wholeNumber } from "./command-line";
import { controls } from "./controls";
import type { Safeguard } from "./controls";
import { Sums } from "./model/money";
import { simulate } from "./simulate";

const { values } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    seeds: { type: "string", default: "1" },
    steps: { type: "string", default: "500" },
    without: { type: "string" },
    trace: { type: "boolean", default: false },
  },
});
const first = wholeNumber("seed", values.seed);
const seeds = wholeNumber("seeds", values.seeds);
const steps = wholeNumber("steps", values.steps);
const without = values.without as Safeguard | undefined;
if (without && !(without in controls)) quit(`--without takes ${Object.keys(controls).join(", ")}.`);

const totals = new Sums();
let runs = 0;
let failures = 0;

// Interrupting a long run still gives its counts, once the seeds under way have ended.
let isInterrupted = false;
process.once("SIGINT", () => (isInterrupted = true));

const dropTemplate = await makeTemplate();
// A run spends much of its time waiting for PostgreSQL, so three share the process.
await Promise.all([runSeeds(), runSeeds(), runSeeds()]).finally(dropTemplate);
printTally(totals);
console.log(`${runs - failures} of ${runs} seeds kept every promise for ${steps} steps.`);
process.exitCode = failures > 0 ? 1 : 0;

async function runSeeds() {
  while (runs < seeds && !isInterrupted) await run(first + runs++);
}

async function run(seed: number) {
  const { trace, tally, failure } = await simulate({ seed, steps, without });
  for (const [name, times] of tally) totals.add(name, times);
  if (values.trace || failure) console.log(trace.slice(values.trace ? 0 : -15).join("\n"));
  const digest = hash("sha256", trace.join("\n")).slice(0, 12);
  console.log(`Seed ${seed}: ${failure ? "FAILED" : "passed"}, trace ${digest}`);
  if (!failure) return;
  failures += 1;
  console.log(failure);
  const control = without ? ` --without ${without}` : "";
  console.log(`Replay: npm run simulate -- --seed ${seed} --steps ${steps}${control} --trace\n`);
}
