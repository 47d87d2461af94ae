import { clockTime, id, isoDate, paise } from "../fields";
import { amenities, propertyTypes } from "../listing";
import { boolean, integer, list, nullable, number, object, oneOf, string } from "../schema";
import type { Infer } from "../schema";
import { photo } from "./media";
import { review } from "./reviews";
import { byId, route } from "./route";
import {
  addOnFields,
  addOnPhotos,
  discountFields,
  partyRules,
  policy,
  slotFields,
  stayRuleFields,
} from "./terms";

const property = object({
  id,
  name: string(),
  type: oneOf(propertyTypes),
  description: string(),
  town: string(),
  district: string(),
  state: string(),
  /** Near the property, never on it. */
  approxLat: number(-90, 90),
  approxLng: number(-180, 180),
  /** The owner's first name. */
  hostName: string(),
  bedrooms: integer(),
  bathrooms: integer(),
  baseGuests: integer(),
  maxGuests: integer(),
  maxVisitors: integer(),
  amenities: list(oneOf(amenities)),
  rules: string(),
  weekdayPrice: paise,
  weekendPrice: paise,
  cleaningFee: paise,
  extraGuestFee: paise,
  visitorFee: paise,
  discounts: list(object(discountFields)),
  checkInTime: clockTime,
  checkOutTime: clockTime,
  /** A reviewer has seen a proof that the place is the owner's to let. */
  proofChecked: boolean,
  instantBook: boolean,
  policy,
  slots: list(object(slotFields)),
  addOns: list(object(addOnFields)),
  addOnPhotos,
  partyRules: nullable(partyRules),
  stayRules: nullable(object(stayRuleFields)),
  ratingAvg: number(0, 5),
  ratingCount: integer(),
  /** The cover comes first. */
  photos: list(photo),
  /** The latest five. */
  reviews: list(review),
});
export type Property = Infer<typeof property>;

/** The dates on which the price is not the usual one, whatever the cause. */
const customPrices = list(object({ date: isoDate, price: paise }));

export const availability = object({
  /** In India, by the server's clock. */
  today: isoDate,
  /** A night costs its custom price if it has one, and otherwise the price for its weekday. */
  weekdayPrice: paise,
  weekendPrice: paise,
  customPrices,
  takenNights: list(isoDate),
  /** Each slot that the property offers, with the dates on which it can't be had. */
  slots: list(object({ id, takenDates: list(isoDate), customPrices })),
});
export type Availability = Infer<typeof availability>;

export const getProperty = route({
  method: "GET",
  path: "/v1/properties/:id",
  summary: "Read a property's page",
  access: "anyone",
  params: byId,
  reply: property,
});

export const getAvailability = route({
  method: "GET",
  path: "/v1/properties/:id/calendar",
  summary: "Read what each night costs, and which nights and slots are taken",
  access: "anyone",
  params: byId,
  reply: availability,
});

export const previewProperty = route({
  method: "GET",
  path: "/v1/host/properties/:id/preview",
  summary: "See your listing as guests will, whatever its status",
  access: "edit_listing",
  params: byId,
  reply: property,
});
