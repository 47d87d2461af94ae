// The addresses and words of a city's or a farm belt's page, and of the cards in any list.
import type { PropertyCard, Search } from "../contract/search";
import { propertyTypeNames } from "../listing";
import { nameOfPlace } from "../place-names";
import { t } from "../translate";
import { howMany } from "../wording";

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
  const kind = whatIsFound(search);
  if (search.bounds) return t("{kind} in this area", { kind });
  if (!search.place) return t("{kind} across India", { kind });
  if (!placeName) return t("{kind} matching “{typed}”", { kind, typed: search.place });
  const names = { kind, place: nameOfPlace(placeName) };
  return placeName === city ? t("{kind} near {place}", names) : t("{kind} in {place}", names);
}

function whatIsFound({ kind, slotKind, occasion }: Search) {
  if (kind === "day")
    return slotKind === "evening" ? t("Evenings|places to book") : t("Days out|places to book");
  return occasion === partyOccasion ? t("Party farmhouses") : t("Farmhouses");
}

type Located = Pick<PropertyCard, "town" | "state"> & Partial<Pick<PropertyCard, "distance">>;

export const describeLocation = ({ town, state, distance }: Located): string =>
  distance && distance.from !== town
    ? `${nameOfPlace(town)} · ${t("{km} km from {from}", { ...distance, from: nameOfPlace(distance.from) })}`
    : [town, state].map(nameOfPlace).join(", ");

/** `stay` names a slot or dates, in place of the kind of house and its bedrooms. */
export function describeOffer(
  { type, bedrooms, maxGuests }: Pick<PropertyCard, "type" | "bedrooms" | "maxGuests">,
  stay: string[] = [propertyTypeNames[type], howMany.bedrooms(bedrooms)],
): string {
  const room = t("up to {count, plural, one {# guest} other {# guests}}", { count: maxGuests });
  return [...stay, room].join(" · ");
}

export const priceUnit = (search?: Search): string =>
  search?.kind === "day" ? t("a slot|after a price") : t("a night|after a price");
