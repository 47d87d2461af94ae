// Usage: npx tsx scripts/extract-pin-codes.ts IN.txt, with GeoNames' postal codes for India.
import { readFile, writeFile } from "node:fs/promises";
import { states } from "@amrai/core/states";

const output = new URL("../server/src/features/locations/pin-codes.json", import.meta.url);
const ourSpelling = new Map([
  ["Chattisgarh", "Chhattisgarh"],
  ["Pondicherry", "Puducherry"],
]);
/** GeoNames still files these under Jammu and Kashmir. */
const inLadakh = ["Leh", "Kargil"];

const districts = new Map<string, { state: string; district: string; pins: Set<string> }>();
for (const row of (await readFile(process.argv[2] ?? "IN.txt", "utf8")).trim().split("\n")) {
  const [, pin = "", , filedUnder = "", , marked = ""] = row.split("\t");
  // A name that two states share carries the state's initials, as in "Raigarh(MH)".
  const district = marked.replace(/\s*\(.*\)$/, "");
  const state = inLadakh.includes(district)
    ? "Ladakh"
    : (ourSpelling.get(filedUnder) ?? filedUnder.replace("&", "and"));
  if (!states.includes(state)) throw new Error(`${state} is not a state that we know.`);
  if (district === "") continue;
  const key = `${state} ${district}`;
  const entry = districts.get(key) ?? { state, district, pins: new Set() };
  districts.set(key, entry);
  entry.pins.add(pin);
}

const lines = [...districts.values()]
  .map(({ pins, ...place }) => JSON.stringify({ ...place, pins: [...pins].sort().join(" ") }))
  .sort();
await writeFile(output, `[\n${lines.join(",\n")}\n]\n`);
