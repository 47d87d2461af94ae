import { dayMs, daysBetween, minuteMs } from "@amrai/core/dates";
import ICAL from "ical.js";
import { ImpossibleEvent } from "./impossible-event";
import { dateMeantBy, india, instantOf, isMidnight, utc } from "./moments";
import type { Moment } from "./moments";
import type { FindZone } from "./zones";

// Lenient mode reads `DTSTART:20270212`, which some sites write without `VALUE=DATE`.
ICAL.design.strict = false;

/** For all of an event's rules. It is far above real ones, and ical.js is slow on long ones. */
const maxRuleLength = 400;

export type FeedEvent = ReturnType<typeof parseEvent>;

export function parseEvent(text: string, findZone: FindZone) {
  const rules = text.match(/^RRULE.*/gim)?.join() ?? "";
  if (rules.length > maxRuleLength) throw new ImpossibleEvent("odd_pattern");
  const event = ICAL.Component.fromString(text);
  const moments = (name: string) =>
    event.getAllProperties(name).flatMap((property) => momentsIn(property, findZone));
  return {
    uid: String(event.getFirstPropertyValue("uid")),
    title: titleOf(event),
    /** The turn of a repeating event that this one moves or cancels. */
    replaces: moments("recurrence-id"),
    times: says(event, "status", "CANCELLED") ? null : timesOf(event, moments),
  };
}

function titleOf(event: ICAL.Component) {
  if (!event.hasProperty("summary")) return undefined;
  // Not translated: Booking.com's own words.
  return says(event, "summary", "CLOSED - NOT AVAILABLE")
    ? ("closed_or_sold" as const)
    : ("closed" as const);
}

function timesOf(event: ICAL.Component, moments: (name: string) => Moment[]) {
  const [start] = moments("dtstart");
  if (!start) throw new ImpossibleEvent("no_start");
  const duration = event.getFirstPropertyValue("duration");
  const durationMs = duration instanceof ICAL.Duration ? duration.toSeconds() * 1000 : 0;
  const [end = { ...start, wall: start.wall + durationMs }] = moments("dtend");

  // Some calendars end a whole day at 23:59 or 23:59:59.
  const nextMinute = { ...end, wall: (Math.floor(end.wall / minuteMs) + 1) * minuteMs };
  const lastMidnight = [end, nextMinute].find(isMidnight);
  const isAllDay =
    !start.zone ||
    (isMidnight(start) && lastMidnight !== undefined) ||
    says(event, "x-microsoft-cdo-alldayevent", "TRUE");
  // Google marks all-day events as free by default, so only a timed one is taken at its word.
  if (!isAllDay && says(event, "transp", "TRANSPARENT")) return null;

  const lengthMs = isAllDay
    ? daysBetween(dateMeantBy(start), dateMeantBy(lastMidnight ?? end)) * dayMs
    : instantOf(end) - instantOf(start);
  if (lengthMs < 0) throw new ImpossibleEvent("backwards");
  if (lengthMs === 0 && !isAllDay) throw new ImpossibleEvent("no_length");
  return {
    start,
    isAllDay,
    lengthMs: lengthMs || dayMs,
    rules: event.getAllProperties("rrule").map((rule) => rule.getFirstValue() as ICAL.Recur),
    also: moments("rdate"),
    except: moments("exdate"),
  };
}

function says(event: ICAL.Component, name: string, value: string) {
  return String(event.getFirstPropertyValue(name)).toUpperCase() === value;
}

/** Reads the values as written, because ical.js would turn 30 February into 2 March. */
function momentsIn(property: ICAL.Property, findZone: FindZone): Moment[] {
  const [, { tzid, range }, , ...values] = property.toJSON() as [
    name: string,
    parameters: Partial<Record<string, string>>,
    type: string,
    ...values: string[],
  ];
  if (range) throw new ImpossibleEvent("changes_later");
  return values.map((value) => {
    const written = value.replace(/Z$/, "");
    const wall = Date.parse(`${written}Z`);
    if (Number.isNaN(wall) || !new Date(wall).toISOString().startsWith(written)) {
      throw new ImpossibleEvent("no_such_date");
    }
    if (!written.includes("T")) return { wall, zone: null };
    if (written !== value) return { wall, zone: utc };
    const zone = tzid === undefined ? india : findZone(tzid);
    if (!zone) throw new ImpossibleEvent("unknown_zone");
    return { wall, zone };
  });
}
