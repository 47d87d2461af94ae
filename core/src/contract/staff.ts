import { id, instant, line, paise } from "../fields";
import { listingStatuses } from "../listing";
import {
  boolean,
  integer,
  list,
  nullable,
  object,
  oneOf,
  optional,
  setOf,
  skippable,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { bookingFields, bookingSummaryFields, paymentFields } from "./bookings";
import { depositRecord } from "./deposits";
import { statementPeriod } from "./earnings";
import { listedDocument } from "./invoices";
import { photo } from "./media";
import { problem } from "./problems";
import { byId, page, pageQuery, route } from "./route";
import { openActions as actions } from "./staff-actions";
import { caseDispute, casePayout, caseRefund } from "./staff-money";

export type OpenActions = Infer<typeof actions>;

export const ownCaseMessage = "This case concerns you, so a colleague must handle it.";

const attentionKind = oneOf([
  "refund",
  "payout",
  "payment",
  "job",
  "difference",
  "report",
  "dispute",
  "loss",
  "debt",
  "suspension",
  "tax",
  "problem",
]);

const attentionItem = object({
  id,
  kind: attentionKind,
  title: string(),
  /** Names the booking, payment or listing that it is about. */
  subject: nullable(string()),
  /** Lines that say what happened. Some quote a user or Razorpay. */
  details: list(string()),
  amount: nullable(paise),
  bookingId: nullable(id),
  propertyId: nullable(id),
  /** The thread of a problem, or one that was reported. */
  threadId: optional(nullable(id)),
  since: instant,
  /** When it is too late to act, as with a dispute that is not answered. */
  deadline: nullable(instant),
  /** It concerns the reader, who may not act on it. */
  isOwnCase: optional(boolean),
  actions,
});
export type AttentionItem = Infer<typeof attentionItem>;

const loggedAction = object({
  id,
  staffName: string(),
  action: string(),
  /** The names of the people whose case it was. */
  concerning: list(string()),
  /** Lines that name and quote the report or the review that it was about. */
  details: list(string()),
  booking: nullable(object({ id, reference: string() })),
  propertyId: nullable(id),
  reason: nullable(string()),
  createdAt: instant,
});
export type LoggedAction = Infer<typeof loggedAction>;

const person = object({ name: string(), email: nullable(string()), phone: nullable(string()) });

const bookingCase = object({
  ...bookingFields,
  guest: person,
  owner: person,
  contactPhone: nullable(string()),
  /** The listing's own number, which reaches an owner who has none in their profile. */
  listingPhone: nullable(string()),
  orderId: string(),
  /** What is left to refund of the booking's own payment. */
  refundable: paise,
  /** A refund by staff would also cancel it. */
  cancellable: boolean,
  payments: list(
    object({
      ...paymentFields,
      orderId: optional(nullable(string())),
      friendEmail: optional(nullable(string())),
    }),
  ),
  refunds: list(caseRefund),
  payout: nullable(casePayout),
  disputes: list(caseDispute),
  problems: optional(list(problem)),
  deposit: optional(depositRecord),
  documents: optional(list(listedDocument)),
  /** What to tell the bank about the booking. Empty unless it has a dispute. */
  evidence: list(object({ heading: string(), lines: list(string()) })),
  /** Its losses, differences and owner's debt that wait for staff. */
  decisions: list(attentionItem),
  review: nullable(
    object({
      stars: integer(),
      text: string(),
      hidden: boolean,
      reply: nullable(string()),
      replyHidden: boolean,
      actions,
    }),
  ),
  ledger: list(
    object({
      name: string(),
      debit: string(),
      credit: string(),
      amount: paise,
      bankReference: nullable(string()),
      postedAt: instant,
    }),
  ),
  log: list(loggedAction),
  /** It concerns the reader, who may not act on it. */
  isOwnCase: optional(boolean),
});
export type BookingCase = Infer<typeof bookingCase>;

/** How the desk names a booking wherever its money is at stake. */
export const bookingSubject = (booking: Pick<BookingCase, "reference" | "propertyName">): string =>
  `Booking ${booking.reference} at ${booking.propertyName}`;

const foundBooking = object({ ...bookingSummaryFields, guestName: string() });

const foundListing = object({
  id,
  name: string(),
  town: string(),
  cover: nullable(photo),
  status: oneOf(listingStatuses),
  ownerName: string(),
  suspensionReason: nullable(string()),
  actions,
});

const forStaff = { method: "GET", access: "reviewer" } as const;
const lookUp = object({ q: skippable(line(1, 254)), ...pageQuery });

export const listAttention = route({
  ...forStaff,
  path: "/v1/staff/attention",
  summary: "What needs a person, oldest first: all of it, or only some kinds",
  query: object({ kind: optional(setOf(attentionKind, 20)), ...pageQuery }),
  reply: page(attentionItem),
});

export const findBookings = route({
  ...forStaff,
  path: "/v1/staff/bookings",
  summary: "Find bookings by reference, email, phone, any Razorpay id or a bank reference",
  query: lookUp,
  reply: page(foundBooking),
});

export const getBookingCase = route({
  ...forStaff,
  path: "/v1/staff/bookings/:id",
  summary: "A booking with its people, timeline, money and ledger",
  params: byId,
  reply: bookingCase,
});

export const findListings = route({
  ...forStaff,
  path: "/v1/staff/properties",
  summary: "Find listings by name or owner's email. Without either, the suspended ones",
  query: lookUp,
  reply: page(foundListing),
});

export const listStaffLog = route({
  ...forStaff,
  path: "/v1/staff/log",
  summary: "What staff have done, newest first",
  query: object(pageQuery),
  reply: page(loggedAction),
});

export const getLedger = route({
  ...forStaff,
  path: "/v1/staff/ledger",
  summary: "The ledger as a spreadsheet",
  query: statementPeriod,
  produces: "text/csv",
});
