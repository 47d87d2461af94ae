import { id, instant, isoDate, paise } from "../fields";
import { boolean, integer, list, nullable, object, oneOf, optional, string } from "../schema";
import type { Infer } from "../schema";
import { teamRoles } from "../team";
import { calendarEntry } from "./calendar";
import { page, pageQuery, route } from "./route";
import { occasion } from "./terms";

export const timelineNights = 28;

/** What was paid for and must be ready. `heads` is null for one that is not priced by the head. */
export const bookedAddOns = list(object({ name: string(), heads: nullable(integer()) }));

export const ticks = ["arrived", "ids_seen", "left"] as const;
export type Tick = (typeof ticks)[number];

/** What the team has noted at the gate, oldest first. */
export const madeTicks = list(object({ tick: oneOf(ticks), by: string(), at: instant }));

const diaryStay = object({
  id,
  /** Booked through us, or recorded by the owner. */
  kind: oneOf(["booked", "own"]),
  propertyName: string(),
  guestName: string(),
  /** A caretaker gets it from the day before the stay until its end. */
  guestPhone: nullable(string()),
  guests: nullable(integer()),
  slotName: nullable(string()),
  checkIn: isoDate,
  checkOut: isoDate,
  startsAt: instant,
  endsAt: instant,
  /** Of an own booking: what is still to be taken at the property. */
  balanceDue: paise,
  /** How many of `guests` come only for the day. */
  visitors: optional(integer()),
  occasion: optional(nullable(occasion)),
  addOns: optional(bookedAddOns),
  /** To take at the gate, and to give back. */
  deposit: optional(paise),
  ticks: optional(madeTicks),
  /** Yours, at its property. */
  role: optional(oneOf(teamRoles)),
});
export type DiaryStay = Infer<typeof diaryStay>;

export const getToday = route({
  method: "GET",
  path: "/v1/host/today",
  summary:
    "Arrivals, departures and balances due wherever you own or help to run, today or on a given date",
  access: "account",
  query: object({ date: optional(isoDate), ahead: optional(boolean) }),
  reply: object({
    date: isoDate,
    arrivals: list(diaryStay),
    departures: list(diaryStay),
    staying: list(diaryStay),
    /** Own bookings that have begun by this date and are not paid in full. */
    balances: list(diaryStay),
    balanceTotal: paise,
    /** With `ahead`: the arrivals of the seven days that follow. */
    coming: optional(list(diaryStay)),
  }),
});

export const setTick = route({
  method: "PUT",
  path: "/v1/host/stays/:id/ticks/:tick",
  summary: "Note that the guests of a booking, or an own booking, have arrived, shown IDs or left",
  access: "receive_guests",
  params: object({ id, tick: oneOf(ticks) }),
  body: object({ done: boolean }),
});

const timelineRow = object({ id, name: string(), entries: list(calendarEntry) });
export type TimelineRow = Infer<typeof timelineRow>;

export const getTimeline = route({
  method: "GET",
  path: "/v1/host/timeline",
  summary: `A row for each of your properties, with what takes its ${timelineNights} nights from a date`,
  access: "account",
  query: object({ from: isoDate, ...pageQuery }),
  reply: page(timelineRow),
});
