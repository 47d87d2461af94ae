import { amount, clockTime, id, instant, isoDate, line, paise, paragraphs } from "../fields";
import { rupees } from "../money";
import { policies } from "../refunds";
import {
  adjusted,
  boolean,
  integer,
  list,
  mayBeBlank,
  nullable,
  object,
  oneOf,
  optional,
  setOf,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { addOnUnits, maxNights, stayKinds } from "../stay";
import { occasions } from "../occasions";
import { t } from "../translate";
import { photo } from "./media";

export const maxPartySize = 500;
export const maxAddOns = 12;
export const maxNoticeDays = 90;
export const maxDiscountPercent = 50;

export const policy = oneOf(policies);
export const occasion = oneOf(occasions);
export const headCount = integer(1, maxPartySize);
export const nightlyPrice = amount(rupees(100), rupees(5_00_000));

/** What an owner asks for a whole stay, in an offer or a change. The service fee comes on top. */
export const ownPrice = amount(rupees(100));
export const offerToken = string(100);

export const slotFields = {
  id,
  name: line(2, 40),
  startTime: clockTime,
  endTime: clockTime,
  weekdayPrice: nightlyPrice,
  weekendPrice: nightlyPrice,
  baseGuests: headCount,
  maxGuests: headCount,
};

export const addOnFields = {
  id,
  name: line(2, 60),
  price: amount(rupees(1), rupees(2_00_000)),
  per: oneOf(addOnUnits),
  description: optional(mayBeBlank(paragraphs(1, 1000))),
  goesWith: optional(
    adjusted(setOf(oneOf(stayKinds), stayKinds.length), (kinds) =>
      kinds.min(1).message(t("Choose at least one kind of stay.")),
    ),
  ),
};

export const addOnPhotos = list(object({ addOnId: id, photo }));

export const discountFields = {
  minNights: integer(2, maxNights),
  percent: integer(1, maxDiscountPercent),
};

export const stayRuleFields = {
  minNights: integer(1, maxNights),
  weekendMinNights: integer(1, maxNights),
  noticeDays: integer(1, maxNoticeDays),
  seasons: list(object({ from: isoDate, to: isoDate, minNights: integer(1, maxNights) }), {
    max: 24,
  }),
};

export const houseRules = mayBeBlank(paragraphs(1, 2000));

export const partyRules = object({
  occasions: list(occasion, { max: occasions.length }),
  /** When music must stop. Null where there may be none. */
  musicUntil: nullable(clockTime),
  alcohol: boolean,
  nonVegetarian: boolean,
  outsideCaterers: boolean,
  pets: boolean,
  /** Taken and returned at the property; it never passes through us. */
  deposit: amount(0, rupees(5_00_000)),
});
export type PartyRules = Infer<typeof partyRules>;

/** What a guest asks for. A slot needs no `checkOut`. */
export const stayRequestFields = {
  checkIn: isoDate,
  checkOut: optional(isoDate),
  guests: headCount,
  slotId: optional(id),
  visitors: optional(integer(0, maxPartySize)),
  addOnIds: optional(setOf(id, maxAddOns)),
};

/** A price as guests see it, in a quote and on a booking. */
export const priceFields = {
  nights: list(object({ date: isoDate, price: paise })),
  /** Ready to show, and adding up to `total`. */
  lines: list(object({ label: string(), amount: paise })),
  nightsTotal: paise,
  /** What a long stay takes off `nightsTotal`. */
  discount: paise,
  cleaningFee: paise,
  extraGuestTotal: paise,
  visitorTotal: paise,
  addOnTotal: paise,
  serviceFee: paise,
  total: paise,
  perHead: paise,
};

/** Cancelling up to `until` returns `amount`. After the last step nothing is returned. */
export const refundSteps = list(
  object({
    until: instant,
    percent: integer(),
    amount: paise,
    /** The amount is lower by a balance that has not been paid. */
    lessBalance: optional(boolean),
  }),
);
