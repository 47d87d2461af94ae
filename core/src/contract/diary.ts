import { id, instant, isoDate, paise } from "../fields";
import { integer, list, nullable, object, oneOf, optional, string } from "../schema";
import type { Infer } from "../schema";
import { calendarEntry } from "./calendar";
import { page, pageQuery, route } from "./route";

export const timelineNights = 28;

const diaryStay = object({
  id,
  /** Booked through us, or recorded by the owner. */
  kind: oneOf(["booked", "own"]),
  propertyName: string(),
  guestName: string(),
  guestPhone: nullable(string()),
  guests: nullable(integer()),
  slotName: nullable(string()),
  checkIn: isoDate,
  checkOut: isoDate,
  startsAt: instant,
  endsAt: instant,
  balanceDue: paise,
});
export type DiaryStay = Infer<typeof diaryStay>;

export const getToday = route({
  method: "GET",
  path: "/v1/host/today",
  summary: "Arrivals, departures and balances due at all your properties, today or on a given date",
  access: "account",
  query: object({ date: optional(isoDate) }),
  reply: object({
    date: isoDate,
    arrivals: list(diaryStay),
    departures: list(diaryStay),
    staying: list(diaryStay),
    /** Own bookings that have begun by this date and are not paid in full. */
    balances: list(diaryStay),
    balanceTotal: paise,
  }),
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
