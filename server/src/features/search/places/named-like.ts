import type { Listing } from "../catalogue/listing";
import type { Gazetteer } from "./gazetteer";
import { closestTo, keyOf } from "./spelling";

const mostCompletions = 50;

/**
 * The listings that have each word in their name or as one of their places.
 * Read loosely, a word may be mistyped, and the last one unfinished. A listing then comes once for
 * each word of its name that could be meant.
 */
export function* namedLike(gazetteer: Gazetteer, words: string[], loosely: boolean) {
  const terms = words.map((word, index) => {
    const key = keyOf([word]);
    const named = spellings(gazetteer, key, loosely, index === words.length - 1);
    const size = named.reduce((total, listings) => total + listings.size, 0);
    return { named, size, place: gazetteer.places.get(key) };
  });

  // A word that can only be part of a name finds every match, and the rarest does so soonest.
  const [rarest] = terms.filter(({ place }) => !place).sort((a, b) => a.size - b.size);
  const others = terms.filter((term) => term !== rarest);
  const fits = (listing: Listing) =>
    others.every(
      ({ named, place }) =>
        named.some((listings) => listings.has(listing)) ||
        (place && gazetteer.holds(place, listing)),
    );
  for (const listings of rarest?.named ?? []) {
    for (const listing of listings) if (fits(listing)) yield listing;
  }
}

function spellings({ nameWords }: Gazetteer, key: string, loosely: boolean, isLast: boolean) {
  const exact = nameWords.get(key);
  const found = new Set(exact && [exact]);
  if (!loosely) return [...found];
  for (const listings of isLast ? nameWords.atPrefix(key).values() : []) {
    if (found.add(listings).size >= mostCompletions) break;
  }
  return found.size > 0 ? [...found] : closestTo(nameWords, key);
}
