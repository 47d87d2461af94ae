import { hash } from "node:crypto";
import { parseArgs } from "node:util";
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
const [first, seeds, steps] = [count("seed"), count("seeds"), count("steps")];
const without = values.without as Safeguard | undefined;
if (without && !(without in controls)) quit(`--without takes ${Object.keys(controls).join(", ")}.`);

const totals = new Sums();
let failures = 0;
for (let seed = first; seed < first + seeds; seed++) {
  const { trace, tally, failure } = await simulate({ seed, steps, without });
  for (const [name, times] of tally) totals.add(name, times);
  if (values.trace || failure) console.log(trace.slice(values.trace ? 0 : -15).join("\n"));
  const digest = hash("sha256", trace.join("\n")).slice(0, 12);
  console.log(`Seed ${seed}: ${failure ? "FAILED" : "passed"}, trace ${digest}`);
  if (!failure) continue;
  failures += 1;
  console.log(failure);
  const control = without ? ` --without ${without}` : "";
  console.log(`Replay: npm run simulate -- --seed ${seed} --steps ${steps}${control} --trace\n`);
}

console.log();
for (const name of [...totals.keys()].sort()) {
  console.log(`${String(totals.of(name)).padStart(14)}  ${name}`);
}
console.log(`\n${seeds - failures} of ${seeds} seeds kept every promise for ${steps} steps.`);
process.exitCode = failures > 0 ? 1 : 0;

function count(name: "seed" | "seeds" | "steps") {
  return /^\d+$/.test(values[name]) ? Number(values[name]) : quit(`--${name} takes a whole number.`);
}

function quit(message: string): never {
  console.error(message);
  process.exit(2);
}
