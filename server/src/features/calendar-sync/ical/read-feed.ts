import { addDays, isIsoDate } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { calendarDaysAhead, overlapOf, periodOf } from "@amrai/core/nights";
import { overlaps } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import { formatDay } from "@amrai/core/wording";
import { FeedFailure } from "../../../ports/feeds";
import { expandEvent } from "./expand-event";
import { ImpossibleEvent } from "./impossible-event";
import { inSlices } from "./in-slices";
import { parseEvent } from "./parse-event";
import type { FeedEvent, Moment } from "./parse-event";
import { splitCalendar } from "./split-calendar";
import { zoneFinder } from "./zones";

export interface Reading {
  /** In order, and none overlaps another. */
  periods: Period[];
  /** A sentence for each event that was left out. */
  skipped: string[];
}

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
  const skipped: string[] = [];
  const skip = (index: number, error: unknown) =>
    skipped.push(nameFault(events[index] ?? "", index, error));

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

  const periods: Period[] = [];
  for (const [index, event] of parsed) {
    try {
      periods.push(...(yield* periodsOf(event, replaced.get(event.uid) ?? [], window)));
    } catch (error) {
      skip(index, error);
    }
    if (periods.length > maxPeriods) {
      throw new FeedFailure("This calendar has too many events to be one property's bookings.");
    }
  }
  return { periods: merge(periods), skipped: shorten(skipped) };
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

/** An owner finds an event by its date. Only one without a date goes by its place. */
function nameFault(event: string, index: number, error: unknown) {
  const date = /^DTSTART.*:(\d{4})(\d\d)(\d\d)/im.exec(event)?.slice(1).join("-") ?? "";
  const which = isIsoDate(date)
    ? `event on ${formatDay(date)} ${date.slice(0, 4)}`
    : `calendar's ${ordinal(index + 1)} event`;
  return `The ${which} ${error instanceof ImpossibleEvent ? error.message : "can't be read"}.`;
}

const ordinals = new Intl.PluralRules("en", { type: "ordinal" });
const endings: Partial<Record<Intl.LDMLPluralRule, string>> = { one: "st", two: "nd", few: "rd" };
const ordinal = (place: number) => `${place}${endings[ordinals.select(place)] ?? "th"}`;

function shorten(faults: string[]) {
  const more = faults.length - maxEventsNamed;
  return more > 0 ? [...faults.slice(0, maxEventsNamed), `And ${more} more.`] : faults;
}

function merge(periods: Period[]) {
  const merged: Period[] = [];
  for (const period of periods.sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime())) {
    const last = merged.at(-1);
    if (!last || last.endsAt < period.startsAt) merged.push(period);
    else if (last.endsAt < period.endsAt) last.endsAt = period.endsAt;
  }
  return merged;
}
