import { id, instant, isoDate, paise } from "../fields";
import { payoutStatuses, payoutStopNames } from "../payouts";
import {
  boolean,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  refined,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { t } from "../translate";
import { bookingFields, bookingStatus, bookingSummaryFields, moveFields } from "./bookings";
import { hostsOpenChange, pastChangeFields } from "./changes";
import { bookedAddOns, madeTicks } from "./diary";
import { byId, page, pageQuery, route } from "./route";
import { occasion } from "./terms";

const payoutStatus = oneOf(payoutStatuses);
/** A co-host gets none of it, and no payout or earning lines either. */
const ownerPayout = optional(paise);
const income = object({ thisMonth: paise, allTime: paise });

const dashboard = object({
  /** From completed bookings, each in the month of its check-out. */
  earnings: income,
  /** The last twelve months of `earnings`, oldest first, each by its first day. */
  months: list(object({ month: isoDate, amount: paise })),
  /** Each in the month in which it becomes the owner's, as on their statement. */
  cancellations: income,
  ownBookings: income,
  /** What the confirmed stays ahead will earn. */
  upcoming: paise,
  pendingPayouts: paise,
  /** The part of `pendingPayouts` that a bank has refused or returned. */
  failedPayouts: paise,
  /** The part of `pendingPayouts` that Amrai is holding. */
  heldPayouts: paise,
  /** From refunds made after a payout; it is taken from the next ones. */
  debt: paise,
  pendingRequests: integer(),
  pendingChanges: optional(integer()),
  /** Imported calendars that have not synced for hours. */
  stalledCalendars: list(object({ id, name: string(), propertyId: id, propertyName: string() })),
});
export type Dashboard = Infer<typeof dashboard>;

/** What an owner weighs before answering a request. */
const weighedFields = {
  guestName: string(),
  /** The guest has proved the booking's contact phone by a code. */
  phoneConfirmed: boolean,
  /** An imported calendar has some of the stay's time. */
  takenElsewhere: boolean,
  /** Staff have suspended the listing, so a request can only be rejected. */
  listingSuspended: optional(boolean),
};

const hostRequest = object({
  ...bookingSummaryFields,
  ...weighedFields,
  visitors: integer(),
  occasion: nullable(occasion),
  note: nullable(string()),
  ownerPayout,
});
export type HostRequest = Infer<typeof hostRequest>;

const historyRow = object({
  id,
  /** `own` is a booking that the owner recorded, which has no fee and no payout. */
  source: oneOf(["amrai", "own"]),
  propertyName: string(),
  guestName: string(),
  status: bookingStatus,
  checkIn: isoDate,
  checkOut: isoDate,
  slotName: nullable(string()),
  ownerPayout,
  payoutStatus: nullable(payoutStatus),
  payoutHeld: boolean,
});
export type HistoryRow = Infer<typeof historyRow>;

/** The member who acted for the owner's side, if it acted. */
const actor = optional(nullable(object({ id, name: string() })));
export type Actor = NonNullable<Infer<typeof actor>>;

const hostBooking = object({
  ...bookingFields,
  ...weighedFields,
  ownerPayout,
  timeline: list(object({ ...moveFields, actor })),
  pastChanges: optional(list(object({ ...pastChangeFields, actor }))),
  ticks: optional(madeTicks),
  addOns: optional(bookedAddOns),
  change: optional(nullable(hostsOpenChange)),
  /** Only once the booking is confirmed. */
  contactPhone: nullable(string()),
  /** `total` less the service fee, and what is taken from it, adding up to `ownerPayout`. */
  earningLines: list(object({ label: string(), amount: paise })),
  /** What comes off `ownerPayout` on its way to the bank. Until the stay earns, TDS is an estimate. */
  withheld: optional(object({ gst: paise, tcs: paise, tds: paise })),
  payout: nullable(
    object({
      status: payoutStatus,
      amount: paise,
      deducted: paise,
      /** Why a payout that is due has not left. */
      waitingFor: nullable(oneOf(["staff", "bank_details"])),
      /** Why it is held, when it waits for staff. */
      stops: list(oneOf(payoutStopNames)),
      /** What would reach the bank if it left now, where a debt makes that less than `amount`. */
      afterDebt: nullable(paise),
      bankReference: nullable(string()),
      paidAt: nullable(instant),
    }),
  ),
  actions: list(oneOf(["accept", "reject", "ownerCancel"])),
});
export type HostBooking = Infer<typeof hostBooking>;

export const historyTabs = ["upcoming", "past", "cancelled"] as const;
export type HistoryTab = (typeof historyTabs)[number];

export const getDashboard = route({
  method: "GET",
  path: "/v1/host/dashboard",
  summary: "Your earnings, payouts and waiting requests",
  access: "account",
  reply: dashboard,
});

export const listRequests = route({
  method: "GET",
  path: "/v1/host/requests",
  summary: "The requests that await your answer, most urgent first",
  access: "account",
  query: object(pageQuery),
  reply: page(hostRequest),
});

export const listHostBookings = route({
  method: "GET",
  path: "/v1/host/bookings",
  summary:
    "Bookings at your properties, your own included: the upcoming ones, unless a tab is named",
  access: "account",
  query: object({
    tab: optional(oneOf(historyTabs)),
    propertyId: optional(id),
    payout: optional(oneOf(["unpaid", "paid"])),
    ...pageQuery,
  }),
  reply: page(historyRow),
});

export const getHostBooking = route({
  method: "GET",
  path: "/v1/host/bookings/:id",
  summary: "Read a booking at your property, with its payout",
  access: "manage_bookings",
  params: byId,
  reply: hostBooking,
});

/** Both days are included. Without them, everything. */
export const statementPeriod = refined(
  object({ from: optional(isoDate), to: optional(isoDate) }),
  ({ from, to }) =>
    from && to && to < from
      ? { field: "to", message: t("The end is before the start.") }
      : undefined,
);

export const getStatement = route({
  method: "GET",
  path: "/v1/host/statement",
  summary: "Your earnings and payouts as a spreadsheet",
  access: "account",
  query: statementPeriod,
  produces: "text/csv",
});
