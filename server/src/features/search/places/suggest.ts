import type { PlaceSuggestion } from "@amrai/core/contract/search";
import type { Deps } from "../../../platform/deps";
import { currentGazetteer } from "../catalogue/catalogue";
import { suburbs } from "./cities";
import type { Gazetteer } from "./gazetteer";
import { namedLike } from "./named-like";
import type { Place } from "./place";
import { closestTo, keyOf, wordsOf } from "./spelling";

const mostPlaces = 6;
const mostProperties = 3;
const shortestPropertyName = 3;

export async function suggest(deps: Deps, text = "") {
  const gazetteer = await currentGazetteer(deps);
  return { items: [...placesLike(gazetteer, text), ...propertiesLike(gazetteer, text)] };
}

function placesLike({ places, cities }: Gazetteer, text: string) {
  const key = keyOf(wordsOf(text.split(",")[0] ?? ""));
  const withListings = (some: Iterable<Place>) => [...new Set(some)].filter(({ count }) => count);
  const begun = withListings(
    key ? places.atPrefix(key).values() : cities.filter(({ name }) => !suburbs.includes(name)),
  );
  const exact = places.get(key);
  return (begun.length > 0 ? begun : withListings(closestTo(places, key)))
    .sort((a, b) => Number(b === exact) - Number(a === exact) || b.count - a.count)
    .slice(0, mostPlaces)
    .flatMap(suggestionsFor)
    .slice(0, mostPlaces);
}

/** Towns in different states can share a name, and then each is suggested by itself. */
function suggestionsFor({ kind, name, city, count, countByState }: Place): PlaceSuggestion[] {
  const whole = { kind, name, place: name, count, propertyId: null };
  // Not translated: places are sent by their English names.
  if (city ?? kind === "state") return [{ ...whole, region: city?.state ?? "India" }];
  const states = [...countByState].filter(([, inState]) => inState > 0).sort((a, b) => b[1] - a[1]);
  return states.map(([state, inState]) => ({
    ...whole,
    region: state.name,
    place: states.length > 1 ? `${name}, ${state.name}` : name,
    count: inState,
  }));
}

function propertiesLike(gazetteer: Gazetteer, text: string): PlaceSuggestion[] {
  if (text.length < shortestPropertyName) return [];
  const named = namedLike(gazetteer, wordsOf(text), true).rows(mostProperties);
  return [...new Set(named)].map(gazetteer.table.at).map(({ id, name, locality }) => ({
    kind: "property",
    name,
    region: locality.town,
    place: name,
    count: 1,
    propertyId: id,
  }));
}
