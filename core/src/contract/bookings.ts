import { leastPayment } from "../balance";
import { amount, id, instant, isoDate, paise, paragraphs } from "../fields";
import { bookingStatuses, moveNames } from "../lifecycle";
import { phone } from "../phone";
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
import { openChange, pastChange } from "./changes";
import { billing } from "./invoices";
import { photo } from "./media";
import { byId, page, pageQuery, route } from "./route";
import {
  houseRules,
  occasion,
  offerToken,
  partyRules,
  policy,
  priceFields,
  refundSteps,
  stayRequestFields,
} from "./terms";

export const bookingStatus = oneOf(bookingStatuses);

/** What every list of bookings shows, to guests, owners and staff. */
export const bookingSummaryFields = {
  id,
  reference: string(),
  propertyId: id,
  propertyName: string(),
  town: string(),
  cover: nullable(photo),
  status: bookingStatus,
  checkIn: isoDate,
  checkOut: isoDate,
  slotName: nullable(string()),
  guests: integer(),
  total: paise,
  /** When the hold or the request ends. A hold whose payment is being confirmed has no end. */
  expiresAt: nullable(instant),
  /** When the booking is cancelled unless its balance is paid. Null if it has none. */
  balanceDueAt: optional(nullable(instant)),
};

export const moveFields = {
  move: oneOf(moveNames),
  status: bookingStatus,
  reason: nullable(string()),
  at: instant,
};

/** What a booking's page shows to both of its parties. */
export const bookingFields = {
  ...bookingSummaryFields,
  ...priceFields,
  guestId: id,
  startsAt: instant,
  endsAt: instant,
  visitors: integer(),
  occasion: nullable(occasion),
  note: nullable(string()),
  policy,
  rules: string(),
  partyRules: nullable(partyRules),
  instantBook: boolean,
  ownerPayout: paise,
  /** By the guest and by their friends. Refunds are not taken off. */
  paid: optional(paise),
  due: optional(paise),
  /** It was paid while tax was on, and so has invoices. */
  invoiced: optional(boolean),
  /** A change can be proposed now. */
  changeable: optional(boolean),
  /** The change that is open. Until it is made, the rest of the booking stands as it is. */
  change: optional(nullable(openChange)),
  /** Oldest first. */
  pastChanges: optional(list(pastChange)),
  refundAmount: paise,
  refundStatus: oneOf(["none", "pending", "done", "failed"]),
  cancelledBy: nullable(oneOf(["guest", "owner", "staff"])),
  createdAt: instant,
  /** Oldest first. */
  timeline: list(object(moveFields)),
};

export const paymentFields = {
  id: string(),
  amount: paise,
  method: string(),
  capturedAt: instant,
  /** Null for the guest's own. Blank once we have forgotten the friend. */
  friendName: optional(nullable(string())),
};

/** Until when a payment that was begun within a hold, now ended, can still book the stay. */
const awaitedUntil = optional(nullable(instant));

const booking = object({
  ...bookingFields,
  awaitedUntil,
  /** The guest no longer wants it, so a payment that still arrives is refunded. */
  abandoned: optional(boolean),
  contactPhone: nullable(string()),
  /** The order of its first charge. */
  orderId: string(),
  /** That order's amount: the total as it was sold, or the advance. */
  orderAmount: optional(paise),
  /** The order of the guest's own change, while that awaits its payment. */
  changeOrderId: optional(nullable(string())),
  paymentId: nullable(string()),
  /** Razorpay's public key, to open the payment sheet with. */
  paymentKeyId: string(),
  refundSteps,
  payments: list(object(paymentFields)),
  /** What can be paid towards the balance now. Null if nothing can. */
  balance: optional(
    nullable(
      object({
        /** False above the limit for one payment. */
        payableAtOnce: boolean,
        /** As much of it as UPI will carry, if that is not all of it. */
        part: nullable(paise),
      }),
    ),
  ),
  /** The guest's payment of a balance or a change has been made, and is not yet settled. */
  confirmingPayment: optional(boolean),
  refunds: list(
    object({
      id,
      amount: paise,
      status: oneOf(["pending", "done", "failed"]),
      why: string(),
      friendName: paymentFields.friendName,
      bankReference: nullable(string()),
      createdAt: instant,
      /** By when the bank should show it. */
      expectedBy: nullable(isoDate),
      /** It can't go back the way that it came, so staff will call for a bank account. */
      byHand: boolean,
    }),
  ),
  /** Only once the booking is confirmed. A week after check-out, directions and phone are blank. */
  arrival: nullable(
    object({
      address: string(),
      directions: string(),
      phone: string(),
      hostName: string(),
      lat: number(-90, 90),
      lng: number(-180, 180),
    }),
  ),
  actions: list(oneOf(["pay", "withdraw", "cancel", "review"])),
});
export type Booking = Infer<typeof booking>;

const quote = object({
  ...priceFields,
  checkIn: isoDate,
  checkOut: isoDate,
  startsAt: instant,
  endsAt: instant,
  slotName: nullable(string()),
  ownerPayout: paise,
  instantBook: boolean,
  policy,
  refundSteps,
  /** Something to know before paying, such as that UPI may not carry the amount. */
  advice: nullable(string()),
  /** Why this stay can't be paid for in one go. */
  obstacle: nullable(string()),
  /** Null where tax is off, and so no invoice is issued. */
  invoice: optional(nullable(object({ needsAddress: boolean }))),
  /** The least that books the stay, if that is less than its total. */
  advance: optional(
    nullable(
      object({ amount: paise, balance: paise, dueAt: instant, refundIfUnpaid: paise, refundSteps }),
    ),
  ),
});
export type Quote = Infer<typeof quote>;

export const tripTabs = ["upcoming", "requests", "past", "cancelled"] as const;
export type TripTab = (typeof tripTabs)[number];

const trip = object({ ...bookingSummaryFields, startsAt: instant, endsAt: instant, awaitedUntil });
export type Trip = Infer<typeof trip>;

export const getQuote = route({
  method: "GET",
  path: "/v1/properties/:id/quote",
  summary: "Price a stay. 409 if it is taken",
  access: "anyone",
  params: byId,
  query: object({ ...stayRequestFields, offer: optional(offerToken) }),
  reply: quote,
});

/** What the checkout form asks. */
export const checkoutFields = {
  contactPhone: phone,
  note: skippable(paragraphs(1, 1000)),
  occasion: skippable(occasion),
  /** Needed where the listing has party rules and an occasion, a slot or visitors are booked. */
  acceptsRules: optional(boolean),
};

/** What a guest agrees to besides the price, and an owner can change at any moment. */
const shownTerms = object({
  policy,
  instantBook: boolean,
  rules: houseRules,
  partyRules: nullable(partyRules),
});

export const createBooking = route({
  method: "POST",
  path: "/v1/bookings",
  summary: "Hold a stay while you pay. 409 if it is taken, or its price or terms have changed",
  access: "account",
  headers: object({ "idempotency-key": optional(string(200)) }),
  body: object({
    propertyId: id,
    ...stayRequestFields,
    ...checkoutFields,
    offer: optional(offerToken),
    expectedTotal: amount(0, Number.MAX_SAFE_INTEGER),
    expectedTerms: optional(shownTerms),
    payNow: optional(oneOf(["total", "advance"])),
    /** Without it, invoices bear the account's name and Amrai's own state. */
    billing: optional(billing),
  }),
  status: 201,
  reply: booking,
});

export const listTrips = route({
  method: "GET",
  path: "/v1/bookings",
  summary: "List your trips: the upcoming ones, unless a tab is named",
  access: "account",
  query: object({ tab: optional(oneOf(tripTabs)), ...pageQuery }),
  reply: page(trip),
});

export const getBooking = route({
  method: "GET",
  path: "/v1/bookings/:id",
  summary: "Read your booking",
  access: "guest",
  params: byId,
  reply: booking,
});

/** What the payment sheet is opened with. */
export const charge = object({
  orderId: string(),
  amount: paise,
  dueAt: instant,
  paymentKeyId: string(),
});
export type Charge = Infer<typeof charge>;

export const paymentProof = object({ paymentId: string(100), signature: string(200) });

export const createCharge = route({
  method: "POST",
  path: "/v1/bookings/:id/charges",
  summary: "Open an order for the balance, or for a part of it. 409 if another amount is due",
  access: "guest",
  params: byId,
  body: object({ expectedAmount: amount(), part: optional(amount(leastPayment)) }),
  status: 201,
  reply: charge,
});

export const reportPayment = route({
  method: "POST",
  path: "/v1/bookings/:id/payment",
  summary: "Report the payment sheet's success. The status stays as it is until the money is seen",
  access: "guest",
  params: byId,
  body: paymentProof,
  reply: booking,
});

export const releaseHold = route({
  method: "POST",
  path: "/v1/bookings/:id/release",
  summary: "Report that the sheet closed. A hold or an unpaid change ends, unless it is being paid",
  access: "guest",
  params: byId,
  reply: booking,
});

export const abandonBooking = route({
  method: "POST",
  path: "/v1/bookings/:id/abandonment",
  summary: "Give up a hold, so that a payment which still arrives is refunded. 409 if it is paid",
  access: "guest",
  params: byId,
  reply: booking,
});

export const previewCancellation = route({
  method: "GET",
  path: "/v1/bookings/:id/cancellation",
  summary: "See what cancelling, or withdrawing a request, would refund now",
  access: "guest",
  params: byId,
  reply: object({
    refundAmount: paise,
    keptAmount: paise,
    /** Paid, and not yet refunded. */
    inHand: optional(paise),

    total: paise,
    serviceFee: paise,
    /** The payment is so old that its bank may refuse a refund, which staff then pay by hand. */
    mayBeByHand: boolean,
  }),
});

export const cancelBooking = route({
  method: "POST",
  path: "/v1/bookings/:id/cancellation",
  summary: "Cancel, or withdraw a request. 409 if the refund is no longer the one expected",
  access: "guest",
  params: byId,
  body: object({ expectedRefund: amount() }),
  reply: booking,
});
