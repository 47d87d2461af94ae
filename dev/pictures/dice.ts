import { createHash } from "node:crypto";

export type Dice = ReturnType<typeof seededDice>;

/** Chance that repeats: the same seed gives the same throws. */
export function seededDice(seed: string) {
  let state = createHash("sha256").update(seed).digest().readUInt32BE();
  const next = () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    between: (low: number, high: number) => low + next() * (high - low),
    whole: (low: number, high: number) => low + Math.floor(next() * (high - low + 1)),
    around: (spread: number) => (next() * 2 - 1) * spread,
    chance: (odds: number) => next() < odds,
    sign: () => (next() < 0.5 ? -1 : 1),
    pick: <T>(choices: readonly [T, ...T[]]): T =>
      choices[Math.floor(next() * choices.length)] ?? choices[0],
  };
}
