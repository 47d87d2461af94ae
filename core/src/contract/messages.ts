import { id, instant, isoDate, paragraphs, reason } from "../fields";
import { messageLimits, sides, threadEvents } from "../messages";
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
import { attachment, photoIds } from "./attachments";
import { bookingStatus } from "./bookings";
import { photo } from "./media";
import { offer } from "./offers";
import { problem } from "./problems";
import { byId, page, pageQuery, route } from "./route";
import { stayRequestFields } from "./terms";

const side = oneOf(sides);
const text = paragraphs(1, messageLimits.characters);

/** The dates and party that a guest had chosen when they asked. They may have chosen no dates. */
const askedStay = object({ ...stayRequestFields, checkIn: optional(isoDate) });
export type AskedStay = Infer<typeof askedStay>;

const message = object({
  id,
  threadId: id,
  /** Rises within its thread. */
  number: integer(),
  /** What its sender's device called it. */
  key: nullable(id),
  mine: boolean,
  /** Null for an event. */
  sender: nullable(object({ name: string(), side, isCoHost: boolean })),
  text: string(),
  /** Contact details were taken out of it. */
  masked: boolean,
  photos: list(attachment),
  /** What a question or an event is about. */
  stay: nullable(askedStay),
  event: nullable(oneOf(threadEvents)),
  bookingId: nullable(id),
  offer: nullable(offer),
  createdAt: instant,
});
export type Message = Infer<typeof message>;

const threadFields = {
  id,
  /** The reader's own. */
  side,
  /** The first name of the guest or of the owner, whichever the reader is not. Blank for Amrai. */
  withName: string(),
  property: nullable(object({ id, name: string(), cover: nullable(photo) })),
  stay: nullable(askedStay),
  /** The booking that is under way or next, and otherwise the latest. */
  booking: nullable(object({ id, status: bookingStatus, checkIn: isoDate, checkOut: isoDate })),
  /** Set if this is a thread with staff. */
  problem: nullable(problem),
  unread: integer(),
};

const threadSummary = object({
  ...threadFields,
  last: object({
    mine: boolean,
    text: string(),
    event: nullable(oneOf(threadEvents)),
    isOffer: boolean,
    createdAt: instant,
  }),
});
export type ThreadSummary = Infer<typeof threadSummary>;

const thread = object({
  ...threadFields,
  /** The two have no confirmed booking yet, so contact details are masked and photos are off. */
  guarded: boolean,
  blockedBy: nullable(oneOf(["you", "them"])),
  actions: list(oneOf(["write", "offer", "block", "report"])),
  /** For staff, beside a problem: the thread between its guest and its property. */
  stayThreadId: optional(nullable(id)),
});
export type Thread = Infer<typeof thread>;

const sending = { method: "POST", params: byId, status: 201, reply: message } as const;
/** A message with a key is stored once, however often and however late it is sent. */
const key = optional(id);

export const askOwner = route({
  ...sending,
  path: "/v1/properties/:id/messages",
  summary: "Write to a property's hosts. This starts your thread with it, if you have none",
  access: "account",
  body: object({ text, stay: optional(askedStay), key }),
});

export const getReplyTime = route({
  method: "GET",
  path: "/v1/properties/:id/reply-time",
  summary:
    "How soon a property's hosts usually answer a first question. Null if too few have asked",
  access: "anyone",
  params: byId,
  reply: object({ minutes: nullable(integer()) }),
});

export const listThreads = route({
  method: "GET",
  path: "/v1/threads",
  summary: "Your threads as a guest, as a host and with staff, the latest first",
  access: "account",
  query: object(pageQuery),
  reply: page(threadSummary),
});

export const getUnreadMessages = route({
  method: "GET",
  path: "/v1/threads/unread",
  summary: "How many of your threads have unread messages",
  access: "account",
  reply: object({ count: integer() }),
});

/** Staff have the same routes under `/v1/staff`, for a problem's thread or a reported one. */
function routesFor<const Access extends "participant" | "reviewer">(access: Access, root: string) {
  const [own, path] = [{ access, params: byId }, `${root}/threads/:id`];
  return {
    get: route({
      ...own,
      method: "GET",
      path,
      summary: "Read what a thread is about",
      reply: thread,
    }),
    messages: route({
      ...own,
      method: "GET",
      path: `${path}/messages`,
      summary: "A thread's messages and events, newest first",
      query: object(pageQuery),
      reply: page(message),
    }),
    send: route({
      ...own,
      ...sending,
      path: `${path}/messages`,
      summary: "Send text, photos or both",
      body: object({ text: skippable(text), photoIds, key }),
    }),
    markRead: route({
      ...own,
      method: "POST",
      path: `${path}/reading`,
      summary: "Mark a thread as read, up to the message with this number",
      body: object({ upTo: integer() }),
    }),
  };
}

export const threadRoutes = routesFor("participant", "/v1");
export const staffThreadRoutes = routesFor("reviewer", "/v1/staff");

const opening = {
  method: "POST",
  summary: "Find or start the thread between a booking's guest and its property",
  params: byId,
  reply: object({ threadId: id }),
} as const;

export const openBookingThread = {
  guest: route({ ...opening, path: "/v1/bookings/:id/thread", access: "guest" }),
  owner: route({ ...opening, path: "/v1/host/bookings/:id/thread", access: "manage_bookings" }),
};

const inThread = { access: "participant", params: byId } as const;

export const reportThread = route({
  ...inThread,
  method: "POST",
  path: "/v1/threads/:id/report",
  summary: "Report a thread to staff, who can then read it",
  body: object({ reason }),
});

export const setThreadBlock = route({
  ...inThread,
  method: "PUT",
  path: "/v1/threads/:id/block",
  summary: "Block or unblock the other side. 409 during a confirmed booking",
  body: object({ blocked: boolean }),
});

export const setReviewBlock = route({
  method: "PUT",
  path: "/v1/reviews/:id/block",
  summary: "Block or unblock a review's author",
  access: "account",
  params: byId,
  body: object({ blocked: boolean }),
});

export const listBlockedReviews = route({
  method: "GET",
  path: "/v1/me/blocked-reviews",
  summary: "The reviews by people whom you have blocked",
  access: "account",
  reply: object({ ids: list(id) }),
});
