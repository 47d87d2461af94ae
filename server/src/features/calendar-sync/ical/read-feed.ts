import { hash } from "node:crypto";
import { addDays, isIsoDate } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { calendarDaysAhead, joined, overlapOf, periodOf } from "@amrai/core/nights";
import { overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { FeedFailure } from "../../../ports/feeds";
import { expandEvent } from "./expand-event";
import { ImpossibleEvent } from "./impossible-event";
import { inSlices } from "./in-slices";
import type { Moment } from "./moments";
import { parseEvent } from "./parse-event";
import type { FeedEvent } from "./parse-event";
import { splitCalendar } from "./split-calendar";
import { zoneFinder } from "./zones";

export interface Reading {
  periods: EventPeriod[];
  /** What can still be told of each event that was left out: its first and last nights. */
  unreadable: { event: EventPeriod["event"]; nights: IsoDate[] }[];
  /** Why each event was left out, as `wordSkipped` reads it. */
  skipped: string[];
}

export interface EventPeriod extends Period {
  /** The `eventKey` of the event that takes this time, if it has a UID. */
  event: string | null;
  /** What its title says of the time, if it may be that nobody has booked it. */
  title?: FeedEvent["title"];
}

/** A UID may hold a guest's details, so only its hash is kept. */
export const eventKey = (uid: string) => hash("sha256", uid.toLowerCase()).slice(0, 16);

const daysKeptBack = 31;
const maxPeriods = 20_000;
const maxEventsNamed = 10;

/** The time that an iCalendar text takes. Throws `FeedFailure` unless it is a whole calendar. */
export function readFeed(text: string, today: IsoDate): Promise<Reading> {
  const nights = { from: addDays(today, -daysKeptBack), to: addDays(today, calendarDaysAhead) };
  return inSlices(read(text, periodOf(nights)));
}

function* read(text: string, window: Period): Generator<undefined, Reading> {
  const { events, zones } = splitCalendar(text);
  const findZone = zoneFinder(zones);
  const { periods, unreadable, skipped }: Reading = { periods: [], unreadable: [], skipped: [] };
  const skip = (index: number, error: unknown) => {
    const eventText = events[index] ?? "";
    unreadable.push({ event: keyIn(eventText), nights: endNightsIn(eventText) });
    skipped.push(nameFault(eventText, index, error));
  };

  const parsed = new Map<number, FeedEvent>();
  const replaced = new Map<string, Moment[]>();
  for (const [index, eventText] of events.entries()) {
    yield undefined;
    try {
      const event = parseEvent(eventText, findZone);
      parsed.set(index, event);
      if (!replaced.has(event.uid)) replaced.set(event.uid, []);
      replaced.get(event.uid)?.push(...event.replaces);
    } catch (error) {
      skip(index, error);
    }
  }

  for (const [index, event] of parsed) {
    try {
      const taken = yield* periodsOf(event, replaced.get(event.uid) ?? [], window);
      const origin = { event: keyIn(events[index] ?? ""), title: event.title };
      periods.push(...joined(taken).map((period) => ({ ...period, ...origin })));
    } catch (error) {
      skip(index, error);
    }
    if (periods.length > maxPeriods) throw new FeedFailure("too_many_events");
  }
  return { periods, unreadable, skipped: shorten(skipped) };
}

function* periodsOf({ times, replaces }: FeedEvent, replaced: Moment[], window: Period) {
  const periods: Period[] = [];
  if (!times) return periods;
  for (const period of expandEvent(times, replaces.length > 0 ? [] : replaced, window)) {
    if (period && overlaps(period, window)) periods.push(overlapOf(period, window));
    yield undefined;
  }
  return periods;
}

// These three look at an event's text, so that they also work on one that can't be parsed.
function keyIn(event: string) {
  const [, uid] = /^UID[^:\n]*:(.+)/im.exec(event) ?? [];
  return uid === undefined ? null : eventKey(uid);
}

function endNightsIn(event: string) {
  const [start, end] = [dateIn(event, "DTSTART"), dateIn(event, "DTEND")];
  return [start, end && addDays(end, -1)].filter((night) => night !== undefined);
}

function dateIn(event: string, name: "DTSTART" | "DTEND") {
  const [, ...parts] =
    new RegExp(`^${name}.*:(\\d{4})-?(\\d\\d)-?(\\d\\d)`, "im").exec(event) ?? [];
  return isIsoDate(parts.join("-")) ? parts.join("-") : undefined;
}

/** An owner finds an event by its date. Only one without a date goes by its place. */
function nameFault(event: string, index: number, error: unknown) {
  const fault = error instanceof ImpossibleEvent ? error.fault : "unreadable";
  return `${fault} ${dateIn(event, "DTSTART") ?? index + 1}`;
}

function shorten(faults: string[]) {
  const more = faults.length - maxEventsNamed;
  return more > 0 ? [...faults.slice(0, maxEventsNamed), ["more", more].join(" ")] : faults;
}
