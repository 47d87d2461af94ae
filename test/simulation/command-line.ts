import type { Sums } from "./model/money";

export const wholeNumber = (option: string, typed: string) =>
  /^\d+$/.test(typed) ? Number(typed) : quit(`--${option} takes a whole number.`);

export function quit(message: string): never {
  console.error(message);
  process.exit(2);
}

export function printTally(tally: Sums) {
  const names = [...tally.keys()].sort();
  console.log(
    `\n${names.map((name) => `${String(tally.of(name)).padStart(14)}  ${name}\n`).join("")}`,
  );
}
