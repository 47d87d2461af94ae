import type { Gazetteer } from "./gazetteer";
import { closestTo, keyOf } from "./spelling";

export type Named = ReturnType<typeof namedLike>;

const mostCompletions = 50;

/**
 * The listings that have each word in their name or as one of their places.
 * Read loosely, a word may be mistyped, and the last one unfinished. A listing then comes once for
 * each word of its name that could be meant.
 */
export function namedLike(gazetteer: Gazetteer, words: string[], loosely: boolean) {
  const terms = words.map((word, index) => {
    const key = keyOf([word]);
    const named = spellings(gazetteer, key, loosely, index === words.length - 1);
    const size = named.reduce((total, rows) => total + rows.all.length, 0);
    return { named, size, place: gazetteer.places.get(key) };
  });

  // A word that can only be part of a name finds every match, and the rarest does so soonest.
  const [rarest] = terms.filter(({ place }) => !place).sort((a, b) => a.size - b.size);
  const others = terms.filter((term) => term !== rarest);
  const fits = (some: typeof terms, row: number) =>
    some.every(({ named, place }) => named.some((rows) => rows.has(row)) || place?.rows.has(row));
  return {
    has: (row: number) => rarest !== undefined && fits(terms, row),
    rows(most = Infinity) {
      const found: number[] = [];
      for (const rows of rarest?.named ?? []) {
        for (const row of rows.all) {
          if (fits(others, row)) found.push(row);
          if (found.length === most) return found;
        }
      }
      // The table is quickest to read from top to bottom.
      return found.sort((a, b) => a - b);
    },
  };
}

function spellings({ nameWords }: Gazetteer, key: string, loosely: boolean, isLast: boolean) {
  const exact = nameWords.get(key);
  const found = new Set(exact && [exact]);
  if (!loosely) return [...found];
  for (const rows of isLast ? nameWords.atPrefix(key).values() : []) {
    if (found.add(rows).size >= mostCompletions) break;
  }
  return found.size > 0 ? [...found] : closestTo(nameWords, key);
}
