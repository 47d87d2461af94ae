import { changeEndings, openChangeStatuses } from "../changes";
import { amount, id, instant, isoDate, paise, reason, clockTime } from "../fields";
import {
  boolean,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  skippable,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { availability } from "./property-page";
import { byId, page, pageQuery, route } from "./route";
import {
  addOnFields,
  discountFields,
  ownPrice,
  refundSteps,
  slotFields,
  stayRequestFields,
  stayRuleFields,
} from "./terms";

const party = oneOf(["guest", "owner"]);

const outline = object({
  checkIn: isoDate,
  checkOut: isoDate,
  slotName: nullable(string()),
  guests: integer(),
  visitors: integer(),
  addOns: list(string()),
  total: paise,
});
const beforeAndAfter = { before: outline, after: outline };

/** What a guest agrees to besides the total. Time, or a friend's payment, can move them. */
const agreedFields = {
  payNow: paise,
  refund: paise,
  /** What cancelling straight after the change would not give back. */
  kept: paise,
};

const quoteFields = {
  ...beforeAndAfter,
  ...agreedFields,
  lines: list(object({ label: string(), amount: paise })),
  total: paise,
  /** The new total less the old. */
  difference: paise,
  /** The balance that is left afterwards. */
  due: paise,
  balanceDueAt: nullable(instant),
  refundSteps,
  refundStepsBefore: refundSteps,
  /** The stay grows so large that its invoice must show an address, and the guest has given none. */
  needsAddress: optional(boolean),
  /** A co-host sees neither of these. */
  ownerPayout: optional(paise),
  ownerPayoutBefore: optional(paise),
};

/** For the owner alone: what is left of their share after GST or TCS. Null if it is untaxed. */
const afterGst = optional(nullable(object({ before: paise, after: paise })));

const changeQuote = object({
  ...quoteFields,
  afterGst,
  needsAnswer: boolean,
  /** What the changed stay costs before the service fee, unless the owner names a price. */
  listedPrice: paise,
});
export type ChangeQuote = Infer<typeof changeQuote>;

const openChangeFields = {
  ...quoteFields,
  id,
  proposedBy: party,
  status: oneOf(openChangeStatuses),
  /** Null while a payment for it is being confirmed. */
  expiresAt: nullable(instant),
};
export const openChange = object(openChangeFields);
export const hostsOpenChange = object({ ...openChangeFields, afterGst });
export type OpenChange = Infer<typeof hostsOpenChange>;

export const pastChangeFields = {
  ...beforeAndAfter,
  id,
  proposedBy: party,
  status: oneOf(changeEndings),
  reason: nullable(string()),
  endedAt: instant,
};
export const pastChange = object(pastChangeFields);
export type PastChange = Infer<typeof pastChange>;

const changeOptions = object({
  /** The request that would leave the booking as it is. */
  current: object(stayRequestFields),
  canOnlyAdd: boolean,
  /** The listing's terms today, widened to take in what the booking already has. */
  terms: object({
    baseGuests: integer(),
    maxGuests: integer(),
    maxVisitors: integer(),
    extraGuestFee: paise,
    visitorFee: paise,
    discounts: list(object(discountFields)),
    checkInTime: clockTime,
    checkOutTime: clockTime,
    slots: list(object(slotFields)),
    addOns: list(object(addOnFields)),
    stayRules: nullable(object(stayRuleFields)),
  }),
  /** The booking's own time counts as free. */
  availability,
});
export type ChangeOptions = Infer<typeof changeOptions>;

const outcome = object({
  id,
  status: oneOf([...openChangeStatuses, ...changeEndings]),
  /** The order that the guest must now pay, if any, with its amount and deadline. */
  orderId: nullable(string()),
  amount: optional(paise),
  dueAt: optional(instant),
});
export type ChangeOutcome = Infer<typeof outcome>;

/** Only the owner's side can name a `price`. */
const wantedFields = { ...stayRequestFields, price: optional(ownPrice) };
const expected = optional(object(agreedFields));

/** Each side has the same routes, the owner's under `/v1/host`. */
function routesFor<const Access extends "guest" | "manage_bookings">(access: Access, root: string) {
  const own = { access, params: byId };
  const answer = { ...own, method: "POST", reply: outcome } as const;
  return {
    options: route({
      ...own,
      method: "GET",
      path: `${root}/bookings/:id/change-options`,
      summary: "See what a confirmed booking can be changed to",
      reply: changeOptions,
    }),
    quote: route({
      ...own,
      method: "GET",
      path: `${root}/bookings/:id/change-quote`,
      summary: "Price a change, given as the whole stay that is wanted. 409 if it is taken",
      query: object(wantedFields),
      reply: changeQuote,
    }),
    propose: route({
      ...answer,
      path: `${root}/bookings/:id/changes`,
      summary: "Propose a change. 409 if one is open, or its figures are not those expected",
      body: object({
        ...wantedFields,
        expectedTotal: amount(0, Number.MAX_SAFE_INTEGER),
        expected,
      }),
      status: 201,
    }),
    accept: route({
      ...answer,
      path: `${root}/changes/:id/acceptance`,
      summary: "Accept a change. If the reply has an order, the change waits for its payment",
      body: object({ expected }),
    }),
    reject: route({
      ...answer,
      path: `${root}/changes/:id/rejection`,
      summary: "Reject the other side's change. Whatever was paid for it goes back",
      body: object({ reason: skippable(reason) }),
    }),
    withdraw: route({
      ...answer,
      path: `${root}/changes/:id/withdrawal`,
      summary: "Withdraw your change. Whatever was paid for it goes back",
    }),
  };
}

export const changeRoutes = {
  guest: routesFor("guest", "/v1"),
  owner: routesFor("manage_bookings", "/v1/host"),
};

const waitingChange = object({
  ...beforeAndAfter,
  id,
  bookingId: id,
  propertyName: string(),
  guestName: string(),
  expiresAt: instant,
});
export type WaitingChange = Infer<typeof waitingChange>;

export const listWaitingChanges = route({
  method: "GET",
  path: "/v1/host/changes",
  summary: "The changes that await your answer, most urgent first",
  access: "account",
  query: object(pageQuery),
  reply: page(waitingChange),
});
