import { plainly } from "@amrai/core/typing";
import type SearchableMap from "minisearch/SearchableMap";

/** The words of a text, in lower case and without accents. Any script is kept. */
export const wordsOf = (text: string): string[] =>
  plainly(text)
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** Evens out how Indian names vary in Latin letters: Pawna and Pavna, Kothur and Kottur. */
export const keyOf = (words: readonly string[]): string =>
  words
    .join("")
    .replaceAll("w", "v")
    .replace(/([bdgjkpt])h/g, "$1")
    .replace(/([a-z])\1+/g, "$1");

/** The entries that a mistyped key most likely means. A number is never a typo of another. */
export function closestTo<T>(dictionary: SearchableMap<T>, typed: string): T[] {
  if (typed.length < 4 || /\d/.test(typed)) return [];
  const near = [...dictionary.fuzzyGet(typed, 2)].map(([key, [entry, edits]]) => ({
    entry,
    typos: isSwap(typed, key) ? 1 : edits,
  }));
  const fewest = Math.min(typed.length < 8 ? 1 : 2, ...near.map(({ typos }) => typos));
  return near.filter(({ typos }) => typos === fewest).map(({ entry }) => entry);
}

/** Two neighbouring letters changed places, which edit distance counts as two mistakes. */
function isSwap(typed: string, key: string) {
  let at = 0;
  while (at < key.length && typed[at] === key[at]) at++;
  const swapped = key.slice(0, at) + key.charAt(at + 1) + key.charAt(at) + key.slice(at + 2);
  return typed !== key && typed === swapped;
}
