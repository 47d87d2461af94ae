import { dayMs } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import ICAL from "ical.js";
import { ImpossibleEvent } from "./impossible-event";
import { india, utc } from "./zones";
import type { FindZone, WallTime, Zone } from "./zones";

// Lenient mode reads `DTSTART:20270212`, which some sites write without `VALUE=DATE`.
ICAL.design.strict = false;

/** For all of an event's rules. It is far above real ones, and ical.js is slow on long ones. */
const maxRuleLength = 400;

export interface Moment {
  wall: WallTime;
  /** A whole date has no zone. */
  zone: Zone | null;
}

export type FeedEvent = ReturnType<typeof parseEvent>;

export const instantOf = ({ wall, zone }: Moment): number => wall - (zone ?? india)(wall);

export const dateOf = (wall: WallTime): IsoDate => new Date(wall).toISOString().slice(0, 10);

export function parseEvent(text: string, findZone: FindZone) {
  const rules = text.match(/^RRULE.*/gim)?.join() ?? "";
  if (rules.length > maxRuleLength)
    throw new ImpossibleEvent("repeats in a pattern that we can't follow");
  const event = ICAL.Component.fromString(text);
  const moments = (name: string) =>
    event.getAllProperties(name).flatMap((property) => momentsIn(property, findZone));
  const cancelled = String(event.getFirstPropertyValue("status")).toUpperCase() === "CANCELLED";
  return {
    uid: String(event.getFirstPropertyValue("uid")),
    /** The turn of a repeating event that this one moves or cancels. */
    replaces: moments("recurrence-id"),
    times: cancelled ? null : timesOf(event, moments),
  };
}

function timesOf(event: ICAL.Component, moments: (name: string) => Moment[]) {
  const [start] = moments("dtstart");
  if (!start) throw new ImpossibleEvent("has no start date");
  const [end] = moments("dtend");
  const duration = event.getFirstPropertyValue("duration");

  let lengthMs = duration instanceof ICAL.Duration ? duration.toSeconds() * 1000 : 0;
  if (end) {
    lengthMs = start.zone
      ? instantOf(end) - instantOf(start)
      : Date.parse(dateOf(end.wall)) - start.wall;
  }
  if (lengthMs < 0) throw new ImpossibleEvent("ends before it starts");
  if (lengthMs === 0 && start.zone) throw new ImpossibleEvent("ends as soon as it starts");
  return {
    start,
    lengthMs: start.zone ? lengthMs : Math.max(lengthMs, dayMs),
    rules: event.getAllProperties("rrule").map((rule) => rule.getFirstValue() as ICAL.Recur),
    also: moments("rdate"),
    except: moments("exdate"),
  };
}

/** Reads the values as written, because ical.js would turn 30 February into 2 March. */
function momentsIn(property: ICAL.Property, findZone: FindZone): Moment[] {
  const [, { tzid, range }, , ...values] = property.toJSON() as [
    name: string,
    parameters: Partial<Record<string, string>>,
    type: string,
    ...values: string[],
  ];
  if (range) throw new ImpossibleEvent("changes all later repeats, which we can't follow");
  return values.map((value) => {
    const written = value.replace(/Z$/, "");
    const wall = Date.parse(`${written}Z`);
    if (Number.isNaN(wall) || !new Date(wall).toISOString().startsWith(written)) {
      throw new ImpossibleEvent("has a date that doesn't exist");
    }
    if (!written.includes("T")) return { wall, zone: null };
    if (written !== value) return { wall, zone: utc };
    const zone = tzid === undefined ? india : findZone(tzid);
    if (!zone) throw new ImpossibleEvent("is in a time zone that we don't know");
    return { wall, zone };
  });
}
