import { amount, id, instant, isoDate, paise, paragraphs } from "../fields";
import {
  boolean,
  integer,
  list,
  nullable,
  number,
  object,
  oneOf,
  skippable,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { splits } from "../shares";
import { upiId } from "../upi";
import { answerByLink, friendName, readByLink } from "./friends";
import { photo } from "./media";
import { byId, route } from "./route";
import { partyRules } from "./terms";

export const tripPageLimits = {
  rsvps: 200,
  headsEach: 30,
  /** After the stay, for friends to settle up. */
  keptDays: 60,
};

const tripPageSettings = object({
  message: skippable(paragraphs(1, 500)),
  /** The organiser, and whoever they pay for. */
  organiserHeads: integer(1, tripPageLimits.headsEach),
  splitAmong: oneOf(splits),
  upiId: skippable(upiId),
});
export type TripPageSettings = Infer<typeof tripPageSettings>;

/** No heads means "I can't come". */
const rsvp = object({ name: friendName, heads: integer(0, tripPageLimits.headsEach) });
export type Rsvp = Infer<typeof rsvp>;

const memberFields = { id, name: string(), heads: integer(), share: paise };

/** `due` is negative where someone has repaid more than their share now is. */
const accountFields = { ...memberFields, repaid: paise, due: paise };

const groupFields = {
  propertyName: string(),
  checkIn: isoDate,
  checkOut: isoDate,
  message: nullable(string()),
  splitAmong: oneOf(splits),
  upiId: nullable(string()),
  organiserName: string(),
  organiserHeads: integer(),
  /** Null where the cost is not split, and so not shown. */
  cost: nullable(
    object({
      total: paise,
      organiserShare: paise,
      unclaimed: object({ heads: integer(), share: paise }),
    }),
  ),
  bookedHeads: integer(),
  comingHeads: integer(),
};

const tripGroup = object({
  ...groupFields,
  /** The secret part of its link. Null once the link is withdrawn or has ended. */
  token: nullable(string()),
  /** Whether the booking is confirmed and not yet over. */
  shareable: boolean,
  friends: list(object(accountFields)),
});
export type TripGroup = Infer<typeof tripGroup>;

const tripPage = object({
  ...groupFields,
  id,
  town: string(),
  cover: nullable(photo),
  startsAt: instant,
  endsAt: instant,
  arrival: object({
    address: string(),
    directions: string(),
    lat: number(-90, 90),
    lng: number(-180, 180),
  }),
  rules: string(),
  partyRules: nullable(partyRules),
  friends: list(object(memberFields)),
  you: nullable(object({ ...accountFields, upiLink: nullable(string()) })),
});
export type TripPage = Infer<typeof tripPage>;

const ownGroup = {
  access: "guest",
  params: byId,
  reply: object({ group: nullable(tripGroup) }),
} as const;
const ownFriend = { ...ownGroup, params: object({ id, rsvpId: id }) };

export const getTripGroup = route({
  ...ownGroup,
  method: "GET",
  path: "/v1/bookings/:id/group",
  summary: "See who is coming and who has repaid you. Null until you make the trip page",
});

export const saveTripPage = route({
  ...ownGroup,
  method: "PUT",
  path: "/v1/bookings/:id/group",
  summary: "Make a confirmed booking's trip page with its link, or change it",
  body: tripPageSettings,
});

export const renewTripLink = route({
  ...ownGroup,
  method: "POST",
  path: "/v1/bookings/:id/group/link",
  summary: "Give the trip page a new link. Any earlier one stops working",
});

export const withdrawTripLink = route({
  ...ownGroup,
  method: "DELETE",
  path: "/v1/bookings/:id/group/link",
  summary: "End the trip page's link. The answers stay",
});

export const recordRepayment = route({
  ...ownFriend,
  method: "PUT",
  path: "/v1/bookings/:id/group/rsvps/:rsvpId/repayment",
  summary: "Note how much a friend has repaid you in all",
  body: object({ repaid: amount() }),
});

export const removeRsvp = route({
  ...ownFriend,
  method: "DELETE",
  path: "/v1/bookings/:id/group/rsvps/:rsvpId",
  summary: "Remove someone's answer",
});

export const getTripPage = route({
  ...readByLink,
  method: "GET",
  path: "/v1/trip-pages/:token",
  summary: "Read a trip's times, directions, rules and shares, while its booking is confirmed",
  reply: tripPage,
});

export const sendRsvp = route({
  ...answerByLink,
  method: "PUT",
  path: "/v1/trip-pages/:token/rsvp",
  summary: "Say how many of you are coming, or change your answer",
  body: rsvp,
  reply: tripPage,
});
