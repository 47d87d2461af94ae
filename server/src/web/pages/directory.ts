// Which places have a page.
import { placePath, placeVersions } from "@amrai/core/pages/places";
import type { PlaceVersion } from "@amrai/core/pages/places";
import { nameOfPlace } from "@amrai/core/place-names";
import type { Gazetteer } from "../../features/search/places/gazetteer";
import type { Place } from "../../features/search/places/place";
import { keyOf, wordsOf } from "../../features/search/places/spelling";

/** A town with this many listings is a farm belt, and a version of a page needs as many. */
const enoughListings = 3;

export const hasPage = ({ kind, count }: Place) =>
  kind === "city" ? count > 0 : kind === "town" && count >= enoughListings;

export function placeWithPage({ places }: Gazetteer, name: string) {
  const place = places.get(keyOf(wordsOf(name)));
  return place && hasPage(place) ? place : undefined;
}

export const versionsOf = ({ countByVersion }: Place) =>
  (Object.keys(placeVersions) as PlaceVersion[]).filter(
    (version) => countByVersion[version] >= enoughListings,
  );

/** The largest first. */
export const citiesWithPages = ({ cities }: Gazetteer) =>
  cities.filter(hasPage).sort((a, b) => b.count - a.count);

export const linkTo = ({ name }: Place) => ({ name: nameOfPlace(name), path: placePath(name) });
