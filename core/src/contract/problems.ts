import { leastRefund } from "../divide-refund";
import { amount, id, instant, line, paise, paragraphs } from "../fields";
import { messageLimits } from "../messages";
import { bearers, problemTopics } from "../problems";
import {
  boolean,
  list,
  nullable,
  object,
  oneOf,
  optional,
  skippable,
  string,
  worded,
} from "../schema";
import type { Infer } from "../schema";
import { t, translated } from "../translate";
import { photoIds } from "./attachments";
import { byId, route } from "./route";
import { address } from "./sign-in-ways";

export const problem = object({
  id,
  /** For people to read out: P-1042. */
  number: string(),
  topic: oneOf(problemTopics),
  bookingId: nullable(id),
  /** A complaint with no booking is a guest's. */
  reportedBy: oneOf(["guest", "owner"]),
  /** Its thread with staff. Null for anyone but them and whoever reported it. */
  threadId: nullable(id),
  /** Staff have written. */
  answered: boolean,
  replyBy: instant,
  resolveBy: instant,
  /** Null unless it holds the booking's payout now. */
  holdsUntil: nullable(instant),
  createdAt: instant,
  closedAt: nullable(instant),
  /** Null while it is open, and once either side has deleted their account. */
  outcome: nullable(string()),
  refunded: paise,
});
export type Problem = Infer<typeof problem>;

export const problemFields = {
  topic: translated(() =>
    worded(oneOf(problemTopics), { "any.required": t("Choose what it is about.") }),
  ),
  text: paragraphs(10, messageLimits.characters),
};

const reporting = {
  method: "POST",
  body: object({ ...problemFields, photoIds }),
  status: 201,
  reply: problem,
} as const;

function routesFor<const Access extends "guest" | "manage_bookings">(access: Access, root: string) {
  const ofBooking = { access, params: byId, path: `${root}/bookings/:id/problems` };
  return {
    report: route({
      ...ofBooking,
      ...reporting,
      summary: "Report a problem with a booking to staff. 409 if you have one open about it",
    }),
    list: route({
      ...ofBooking,
      method: "GET",
      summary: "A booking's problems, from both sides, newest first",
      reply: object({ items: list(problem) }),
    }),
  };
}

export const problemRoutes = {
  guest: routesFor("guest", "/v1"),
  owner: routesFor("manage_bookings", "/v1/host"),
};

export const sendComplaint = route({
  ...reporting,
  path: "/v1/problems",
  summary: "Complain to staff about something other than a booking",
  access: "account",
});

export const recordComplaint = route({
  ...reporting,
  path: "/v1/staff/problems",
  summary: "Open a problem for someone who complained by email or phone",
  access: "reviewer",
  body: object({
    /** Their email or mobile. If it signs in to no account, it gets one, to read our replies in. */
    address,
    /** Of a booking whose guest or owner they are. */
    reference: skippable(line(1, 20)),
    ...problemFields,
  }),
});

export const outcome = paragraphs(10, 1000);

export const closeProblem = route({
  method: "POST",
  path: "/v1/staff/problems/:id/closure",
  summary: "Close a problem with an outcome that both sides read, and any refund. The stay stands",
  access: "reviewer",
  params: byId,
  body: object({
    outcome,
    refund: optional(
      object({
        amount: amount(leastRefund),
        bearer: oneOf(bearers),
        /** The booking's `refundAmount` as you read it. Another figure is `refund_changed`. */
        expectedRefunded: amount(),
      }),
    ),
  }),
});
