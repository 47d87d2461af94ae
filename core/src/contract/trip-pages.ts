import { amount, email, id, instant, isoDate, paise, paragraphs } from "../fields";
import {
  boolean,
  integer,
  list,
  nullable,
  number,
  object,
  oneOf,
  optional,
  skippable,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { splits } from "../shares";
import { upiId } from "../upi";
import { charge, paymentProof } from "./bookings";
import { answerByLink, friendName, readByLink } from "./friends";
import { photo } from "./media";
import { byId, route } from "./route";
import { partyRules, refundSteps } from "./terms";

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

const accountFields = {
  ...memberFields,
  /** To the booking, less any refund. */
  paid: optional(paise),
  /** Their share, less that. */
  shareLeft: optional(paise),
  /** To the organiser. */
  repaid: paise,
  /** Negative where someone has given more than their share now is. */
  due: paise,
};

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
      /** Left out once the booking is paid in full. */
      balance: optional(object({ paid: paise, due: paise, dueAt: instant })),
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
  friends: list(
    object({
      ...accountFields,
      /** A `friend-key` for their other devices. Left out while the page has no link. */
      spareKey: optional(id),
    }),
  ),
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
  you: nullable(
    object({
      ...accountFields,
      /** What is due goes to the booking as far as it has a balance, and the rest to the organiser. */
      toBooking: optional(paise),
      toOrganiser: optional(paise),
      /** What a cancellation would return of `toBooking`. */
      refundSteps: optional(refundSteps),
      confirmingPayment: optional(boolean),
      upiLink: nullable(string()),
    }),
  ),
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
  summary: "Remove someone's answer. 409 if they have paid towards the booking",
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

/** Where a friend's receipt goes, and word of any refund. */
export const sharePayerFields = { email };

export const createShareCharge = route({
  ...answerByLink,
  method: "POST",
  path: "/v1/trip-pages/:token/charges",
  summary: "Open an order for your share of the balance. 409 if another amount is due",
  body: object({ ...sharePayerFields, expectedAmount: amount() }),
  status: 201,
  reply: charge,
});

export const reportSharePayment = route({
  ...answerByLink,
  method: "POST",
  path: "/v1/trip-pages/:token/payment",
  summary: "Report the payment sheet's success. Your share counts as paid once the money is seen",
  body: paymentProof,
  reply: tripPage,
});
