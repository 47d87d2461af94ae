// The addresses and words of a city's or a farm belt's page, and of the cards in any list.
import type { PropertyCard, Search } from "../contract/search";
import { propertyTypeNames } from "../listing";
import { counted } from "../wording";

export const partyOccasion = "friends_party";

/** What each version of a place's page adds to the search for that place. */
export const placeVersions = {
  "day-out": { kind: "day" },
  party: { occasion: partyOccasion },
} as const satisfies Record<string, Search>;

export type PlaceVersion = keyof typeof placeVersions;

/** /farmhouses/navi-mumbai/day-out */
export function placePath(name: string, version?: PlaceVersion): string {
  const words = name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `/farmhouses/${encodeURIComponent(words.join("-"))}${version ? `/${version}` : ""}`;
}

export const searchOfPlace = (slug: string, version?: PlaceVersion): Search => ({
  place: slug.replace(/-/g, " ").replace(/(^| )[a-z]/g, (first) => first.toUpperCase()),
  ...(version && placeVersions[version]),
});

/** `city` is the one that distances are measured from, if the place is a city. */
export function resultsHeading(search: Search, placeName?: string | null, city?: string): string {
  return `${whatIsFound(search)} ${whereabouts(search, placeName, city)}`;
}

function whatIsFound({ kind, slotKind, occasion }: Search) {
  if (kind === "day") return slotKind === "evening" ? "Evenings" : "Days out";
  return occasion === partyOccasion ? "Party farmhouses" : "Farmhouses";
}

function whereabouts({ place, bounds }: Search, placeName?: string | null, city?: string) {
  if (bounds) return "in this area";
  if (!place) return "across India";
  if (!placeName) return `matching “${place}”`;
  return `${placeName === city ? "near" : "in"} ${placeName}`;
}

type Located = Pick<PropertyCard, "town" | "state"> & Partial<Pick<PropertyCard, "distance">>;

export const describeLocation = ({ town, state, distance }: Located): string =>
  distance && distance.from !== town
    ? `${town} · ${distance.km} km from ${distance.from}`
    : `${town}, ${state}`;

/** `stay` names a slot or dates, in place of the kind of house and its bedrooms. */
export function describeOffer(
  { type, bedrooms, maxGuests }: Pick<PropertyCard, "type" | "bedrooms" | "maxGuests">,
  stay: string[] = [propertyTypeNames[type], counted(bedrooms, "bedroom")],
): string {
  return [...stay, `up to ${counted(maxGuests, "guest")}`].join(" · ");
}

export const priceUnit = (search?: Search): string =>
  search?.kind === "day" ? "a slot" : "a night";
