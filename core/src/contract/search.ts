import { isIsoDate } from "../dates";
import { amount, clockTime, id, isoDate, line, paise } from "../fields";
import { amenities, propertyTypes } from "../listing";
import {
  boolean,
  integer,
  list,
  nullable,
  number,
  object,
  oneOf,
  optional,
  parsed,
  refined,
  setOf,
  skippable,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { partyNeeds, searchKinds, sorts } from "../search";
import { slotKinds } from "../stay";
import { t, translated } from "../translate";
import { photo } from "./media";
import { pageQuery, route } from "./route";
import { headCount, maxPartySize, occasion } from "./terms";

export const maxPlaceLength = 100;
export const maxBedrooms = 50;

const placeText = skippable(line(1, maxPlaceLength));

const month = translated(() =>
  parsed(
    (typed) => (isIsoDate(`${typed.trim()}-01`) ? typed.trim() : undefined),
    t("Enter a month as YYYY-MM."),
  ),
);

const mapBounds = translated(() =>
  parsed(
    (typed) => /^(-?\d{1,3}(\.\d+)?,){3}-?\d{1,3}(\.\d+)?$/.exec(typed.replace(/\s/g, ""))?.[0],
    t("Enter degrees as west,south,east,north."),
  ),
);

const searchFields = {
  /** A city, town, district, state, PIN code or property name. */
  place: placeText,
  kind: optional(oneOf(searchKinds)),
  /** Narrows a day out to the slots that start before 4 pm, or to the others. */
  slotKind: optional(oneOf(slotKinds)),
  /** A day out needs no `checkOut`. */
  checkIn: optional(isoDate),
  checkOut: optional(isoDate),
  /** Any weekend of this month, in place of dates. */
  weekendsIn: optional(month),
  guests: optional(headCount),
  visitors: optional(integer(0, maxPartySize)),
  minPrice: skippable(amount()),
  maxPrice: skippable(amount()),
  bedrooms: optional(integer(0, maxBedrooms)),
  types: optional(setOf(oneOf(propertyTypes), propertyTypes.length)),
  amenities: optional(setOf(oneOf(amenities), amenities.length)),
  instantBook: optional(boolean),
  occasion: skippable(occasion),
  partyNeeds: optional(setOf(oneOf(partyNeeds), partyNeeds.length)),
  /** Music may play at least this late. */
  musicUntil: skippable(clockTime),
  bounds: optional(mapBounds),
  sort: optional(oneOf(sorts)),
};

export const searchSchema = refined(object(searchFields), ({ minPrice = 0, maxPrice = Infinity }) =>
  maxPrice < minPrice ? { field: "maxPrice", message: t("This is below the minimum.") } : undefined,
);
export type Search = Infer<typeof searchSchema>;

/** What every list of properties shows. */
export const propertySummaryFields = {
  id,
  name: string(),
  type: oneOf(propertyTypes),
  town: string(),
  state: string(),
  cover: nullable(photo),
  bedrooms: integer(),
  maxGuests: integer(),
  instantBook: boolean,
  ratingAvg: number(0, 5),
  ratingCount: integer(),
  fromPrice: paise,
};

const propertyCard = object({
  ...propertySummaryFields,
  approxLat: number(-90, 90),
  approxLng: number(-180, 180),
  /** From the city that was searched for, as the crow flies. */
  distance: nullable(object({ km: integer(), from: string() })),
  /** The free stay that was priced, once dates or a month are chosen. */
  stay: nullable(
    object({
      checkIn: isoDate,
      checkOut: isoDate,
      slotId: nullable(id),
      slotName: nullable(string()),
      /** Every fee included. */
      total: paise,
      /** The total divided by the nights: what the price filter and sort use. */
      perNight: paise,
      perHead: paise,
    }),
  ),
});
export type PropertyCard = Infer<typeof propertyCard>;

const placeSuggestion = object({
  kind: oneOf(["city", "town", "district", "state", "pin", "property"]),
  name: string(),
  /** The state, or a property's town. */
  region: string(),
  /** What to send as `place`. */
  place: string(),
  count: integer(),
  propertyId: nullable(id),
});
export type PlaceSuggestion = Infer<typeof placeSuggestion>;

export const searchProperties = route({
  method: "GET",
  path: "/v1/properties",
  summary: "Find properties that are free and fit the party, with their full prices",
  access: "anyone",
  query: object({ ...searchFields, ...pageQuery }),
  reply: object({
    items: list(propertyCard),
    nextCursor: nullable(string()),
    /** The place that the text was taken to mean. Null if it was read as a property's name. */
    placeName: nullable(string()),
    /** Whether anything is listed there at all, whatever the dates and filters. */
    placeHasListings: boolean,
    /** On the last page, if owners' stay rules are why free places are missing. */
    stayRuleNote: nullable(string()),
  }),
});

export const findNearestDates = route({
  method: "GET",
  path: "/v1/nearest-dates",
  summary: "Find the closest dates on which the same search has something free",
  access: "anyone",
  query: object({ ...searchFields, checkIn: isoDate }),
  reply: object({ items: list(object({ checkIn: isoDate, checkOut: nullable(isoDate) })) }),
});

export const countSlotMatches = route({
  method: "GET",
  path: "/v1/slot-matches",
  summary: "Count the places that can't sleep a search's party, but have a free slot that holds it",
  access: "anyone",
  query: object(searchFields),
  reply: object({ count: integer(), hasMore: boolean }),
});

export const suggestPlaces = route({
  method: "GET",
  path: "/v1/places",
  summary: "Suggest places and properties for what is typed, or the largest cities",
  access: "anyone",
  query: object({ text: placeText }),
  reply: object({ items: list(placeSuggestion) }),
});
