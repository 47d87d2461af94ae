import { id, instant } from "../fields";
import { boolean, integer, nullable, object, optional, string } from "../schema";
import type { Infer } from "../schema";
import { byId, page, pageQuery, route } from "./route";

const notification = object({
  id,
  type: string(),
  bookingId: nullable(id),
  title: string(),
  body: string(),
  /** The path in the app that a tap opens. */
  link: nullable(string()),
  read: boolean,
  createdAt: instant,
});
export type Notification = Infer<typeof notification>;

const channels = object({ push: boolean, email: boolean });
const topics = { bookings: channels, reminders: channels, hosting: channels };
const texts = object({
  requests: boolean,
  expiringRequests: boolean,
  cancellations: boolean,
  balances: boolean,
  confirmations: boolean,
});
export type TextChoices = Infer<typeof texts>;

/** Saving without `texts` leaves them as they are. */
const settings = object({ ...topics, texts: optional(texts) });
export type NotificationSettings = Infer<typeof settings>;
export type Topic = keyof typeof topics;

export const mostUnreadCounted = 100;

export const listNotifications = route({
  method: "GET",
  path: "/v1/notifications",
  summary: "Your inbox, newest first",
  access: "account",
  query: object(pageQuery),
  reply: page(notification),
});

export const getUnread = route({
  method: "GET",
  path: "/v1/notifications/unread",
  summary: `How many notifications are unread, counted up to ${mostUnreadCounted}`,
  access: "account",
  reply: object({ count: integer(), newestId: nullable(id) }),
});

export const markRead = route({
  method: "POST",
  path: "/v1/notifications/:id/reading",
  summary: "Mark a notification as read",
  access: "guest",
  params: byId,
});

export const markAllRead = route({
  method: "POST",
  path: "/v1/notifications/reading",
  summary: "Mark your whole inbox as read",
  access: "account",
});

export const getNotificationSettings = route({
  method: "GET",
  path: "/v1/me/notification-settings",
  summary: "What reaches you by push, email and text",
  access: "account",
  reply: settings,
});

export const saveNotificationSettings = route({
  method: "PUT",
  path: "/v1/me/notification-settings",
  summary: "Choose what reaches you by push, email and text. The inbox always gets everything",
  access: "account",
  body: settings,
  reply: settings,
});
