import { amount, id, instant, isoDate, line, paise, paragraphs } from "../fields";
import { phone } from "../phone";
import {
  adjusted,
  boolean,
  nullable,
  object,
  oneOf,
  optional,
  refined,
  skippable,
  string,
} from "../schema";
import type { Infer } from "../schema";
import { t } from "../translate";
import { byId, route } from "./route";

/** A slot needs no `checkOut`. */
const ownBookingDetails = refined(
  object({
    checkIn: isoDate,
    checkOut: adjusted(skippable(isoDate), (date, joi) =>
      date.when("slotId", { not: joi.exist(), then: joi.required() }),
    ),
    slotId: skippable(id),
    guestName: line(1, 80),
    guestPhone: skippable(phone),
    amount: amount(),
    advance: skippable(amount()),
    /** For whoever is at the gate to take, and give back. An edit that leaves it out keeps it. */
    deposit: skippable(amount()),
    note: skippable(paragraphs(1, 1000)),
  }),
  ({ advance = 0, ...details }) =>
    advance > details.amount
      ? { field: "advance", message: t("The advance can't be more than the amount.") }
      : undefined,
);
export type OwnBookingDetails = Infer<typeof ownBookingDetails>;

const ownBooking = object({
  id,
  propertyId: id,
  propertyName: string(),
  status: oneOf(["confirmed", "cancelled"]),
  checkIn: isoDate,
  checkOut: isoDate,
  startsAt: instant,
  endsAt: instant,
  slotId: nullable(id),
  slotName: nullable(string()),
  guestName: string(),
  guestPhone: nullable(string()),
  amount: paise,
  advance: paise,
  /** Received after the advance. */
  collected: paise,
  balanceDue: paise,
  /** Received beyond the amount, after it was lowered. The owner gives this back. */
  overpaid: paise,
  deposit: optional(paise),
  note: nullable(string()),
});
export type OwnBooking = Infer<typeof ownBooking>;

export const recordOwnBooking = route({
  method: "POST",
  path: "/v1/host/properties/:id/own-bookings",
  summary: "Record a booking that you took yourself. 409 names any nights that are taken",
  access: "manage_calendar",
  params: byId,
  body: ownBookingDetails,
  status: 201,
  reply: ownBooking,
});

export const getOwnBooking = route({
  method: "GET",
  path: "/v1/host/own-bookings/:id",
  summary: "Read a booking that you recorded",
  access: "manage_calendar",
  params: byId,
  reply: ownBooking,
});

export const editOwnBooking = route({
  method: "PUT",
  path: "/v1/host/own-bookings/:id",
  summary: "Change a booking that you recorded. 409 names any new nights that are taken",
  access: "manage_calendar",
  params: byId,
  body: ownBookingDetails,
  reply: ownBooking,
});

export const markOwnBalance = route({
  method: "PUT",
  path: "/v1/host/own-bookings/:id/balance",
  summary: "Note that the guest has paid you the balance, or take that back",
  access: "manage_calendar",
  params: byId,
  body: object({ paid: boolean }),
  reply: ownBooking,
});

export const cancelOwnBooking = route({
  method: "POST",
  path: "/v1/host/own-bookings/:id/cancellation",
  summary: "Cancel a booking that you recorded, and free its nights",
  access: "manage_calendar",
  params: byId,
  reply: ownBooking,
});
