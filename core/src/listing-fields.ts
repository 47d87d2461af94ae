import {
  addOnFields,
  discountFields,
  headCount,
  houseRules,
  maxPartySize,
  nightlyPrice,
  policy,
  slotFields,
} from "./contract/terms";
import type { ClockTime } from "./dates";
import { amount, clockTime, line, paragraphs, pin } from "./fields";
import { amenities, propertyTypes } from "./listing";
import { rupees } from "./money";
import { phone } from "./phone";
import {
  adjusted,
  boolean,
  integer,
  list,
  mayBeBlank,
  number,
  object,
  oneOf,
  optional,
  refined,
  setOf,
  worded,
} from "./schema";
import type { Schema } from "./schema";
import { state } from "./states";
import { longestNight, shortestNight, usualTimes } from "./stay";
import { t, translated } from "./translate";
import { formatTime } from "./wording";

export const maxRooms = 50;

const fee = amount(0, rupees(1_00_000));
const coordinate = (min: number, max: number): Schema<number> =>
  translated(() => {
    const message = t("Put the pin on your property, in India.");
    return worded(number(min, max), {
      "any.required": message,
      "number.min": message,
      "number.max": message,
    });
  });

/** What each step of the wizard asks for. The photos step has routes of its own. */
export const stepFields = {
  basics: { name: line(3, 60), type: oneOf(propertyTypes), description: paragraphs(50, 3000) },
  location: {
    address: line(5, 200),
    town: line(2, 60),
    district: line(2, 60),
    state,
    pin,
    lat: coordinate(6, 37.5),
    lng: coordinate(68, 97.5),
    directions: mayBeBlank(paragraphs(1, 1000)),
    contactPhone: phone,
  },
  rooms: { maxGuests: headCount, bedrooms: integer(1, maxRooms), bathrooms: integer(1, maxRooms) },
  amenities: {
    amenities: setOf(oneOf(amenities), amenities.length),
    rules: houseRules,
  },
  pricing: {
    weekdayPrice: nightlyPrice,
    weekendPrice: nightlyPrice,
    cleaningFee: fee,
    baseGuests: headCount,
    extraGuestFee: fee,
    instantBook: boolean,
    takesAdvance: optional(boolean),
    policy,
  },
};

export const wizardStepNames = translated(
  () =>
    ({
      basics: t("Basics"),
      location: t("Location"),
      rooms: t("Capacity and rooms"),
      amenities: t("Amenities and house rules"),
      photos: t("Photos"),
      pricing: t("Pricing"),
    }) as const,
);

export type WizardStep = keyof typeof wizardStepNames;
export const wizardSteps = Object.keys(wizardStepNames) as WizardStep[];

export const visitorFields = { maxVisitors: integer(0, maxPartySize), visitorFee: fee };

const timeBetween = (earliest: ClockTime, latest: ClockTime) =>
  adjusted(clockTime, (base) =>
    base.custom((time: ClockTime, helpers) => {
      const custom = t("Choose a time from {earliest} to {latest}.", {
        earliest: formatTime(earliest),
        latest: formatTime(latest),
      });
      return time >= earliest && time <= latest ? time : helpers.message({ custom });
    }),
  );

export const timeFields = {
  checkInTime: timeBetween(longestNight.checkInTime, shortestNight.checkInTime),
  checkOutTime: timeBetween(shortestNight.checkOutTime, longestNight.checkOutTime),
};

export const maxDiscounts = 3;
export const discounts = list(object(discountFields), { max: maxDiscounts });

export const maxSlots = 6;

export const slot = refined(object(slotFields), ({ startTime, endTime, baseGuests, maxGuests }) => {
  // A blocked date is taken from noon, so a slot that ended by then could still be sold on it.
  if (startTime < endTime && endTime <= usualTimes.checkInTime) {
    return { field: "endTime", message: t("A slot must run past 12 noon.") };
  }
  return baseGuests > maxGuests
    ? { field: "baseGuests", message: tooManyIncluded(maxGuests) }
    : undefined;
});

export const addOn = object(addOnFields);

export const tooManyIncluded = (maxGuests: number) =>
  t("The price can't include more guests than the {maxGuests} you have room for.", { maxGuests });
