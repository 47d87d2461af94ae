import type { Gazetteer } from "./gazetteer";
import { namedLike } from "./named-like";
import type { Named } from "./named-like";
import type { Place } from "./place";
import { closestTo, keyOf, wordsOf } from "./spelling";

/** What a typed text means: the listings that lie in all of `places`, or those that it names. */
interface Where {
  places?: Place[];
  named?: Named;
}

// Not translated: these are looked for in what is typed.
const fillers = new Set(
  wordsOf("in at near around district dist mandal taluka tehsil india farmhouse"),
);
// Not translated: these are looked for in what is typed.
const kindsOfPlace = new Set(
  wordsOf("farm villa cottage estate resort stay").flatMap((one) => [one, `${one}s`]),
);
const shortestBeginning = 3;
const nothing: Where = { named: { has: () => false, rows: () => [] } };

export function readPlace(gazetteer: Gazetteer, text: string | undefined): Where {
  if (text === undefined) return {};
  const words = wordsOf(text.replace(/farm[\s-]*(house|stay)s?\b/gi, "farmhouse"));
  if (words.length === 0) return nothing;
  // "Villa" may be part of a name, so it is passed over only when nothing else fits.
  const rest = words.filter((word) => !kindsOfPlace.has(word));
  return firstReading(gazetteer, words) ?? firstReading(gazetteer, rest) ?? nothing;
}

/** Takes the first reading that fits: places, a property's name, then the same with mistakes. */
function firstReading(gazetteer: Gazetteer, words: string[]): Where | undefined {
  const asName = (loosely: boolean) => {
    const telling = words.filter((word) => !fillers.has(word));
    const named = namedLike(gazetteer, telling, loosely);
    return named.rows(1).length > 0 ? { named } : undefined;
  };
  return (
    asPlaces(words, (key) => gazetteer.places.get(key)) ??
    asName(false) ??
    asPlaces(words, (key) => likeliestPlace(gazetteer, key)) ??
    asName(true)
  );
}

/** Splits the words into names of places, longest first: "Navi Mumbai, Maharashtra" is two. */
function asPlaces(words: string[], find: (key: string) => Place | undefined): Where | undefined {
  const places = new Set<Place>();
  for (let start = 0; start < words.length;) {
    const found = longestName(words.slice(start), find);
    if (found) places.add(found.place);
    else if (!fillers.has(words[start] ?? "")) return undefined;
    start += found?.length ?? 1;
  }
  return { places: [...places] };
}

const mostWordsInAName = 6;

function longestName(words: string[], find: (key: string) => Place | undefined) {
  for (let length = Math.min(words.length, mostWordsInAName); length > 0; length--) {
    const run = words.slice(0, length);
    const place = run.every((word) => fillers.has(word)) ? undefined : find(keyOf(run));
    if (place) return { place, length };
  }
  return undefined;
}

function likeliestPlace({ places }: Gazetteer, key: string) {
  const largest = (some: Place[]) => some.sort((a, b) => b.count - a.count)[0];
  const begun = key.length < shortestBeginning ? [] : [...places.atPrefix(key).values()];
  return (
    places.get(key) ??
    largest(begun.filter((place) => place.count > 0 && place.kind !== "pin")) ??
    largest(closestTo(places, key))
  );
}
