import ICAL from "ical.js";
import { ImpossibleEvent } from "./impossible-event";
import type { WallTime } from "./moments";

/** Enough to find the next 29 February, a day at a time. */
const maxDatesTried = 1500;
/** Enough for 29 February to fall on the same weekday again. */
const maxDaysPassed = 40 * 366;

/** A rule's turns from `start` to `end`. Finding each takes little work, or it throws. */
export function* turnsOf(rule: ICAL.Recur, start: WallTime, end: WallTime): Generator<WallTime> {
  if (["SECONDLY", "MINUTELY", "HOURLY"].includes(rule.freq)) {
    throw new ImpossibleEvent("too_often");
  }
  // ical.js gives the wrong dates for these, or none, or never returns.
  if (rule.parts.BYWEEKNO) throw new ImpossibleEvent("week_numbers");

  const ending = Object.assign(rule.clone(), { until: toIcalTime(end) });
  const turns = new BoundedIterator({ rule: ending, dtstart: toIcalTime(start) });
  for (let turn = turns.nextTurn(); turn; turn = turns.nextTurn()) yield turn.toUnixTime() * 1000;
}

/** Every search by ical.js passes through here, and would otherwise seek a 30 February for ever. */
class BoundedIterator extends ICAL.RecurIterator {
  // The base constructor already searches, before a field of ours could be set.
  declare private datesTried?: number;
  declare private daysPassed?: number;

  nextTurn(): ICAL.Time | null {
    this.datesTried = this.daysPassed = 0;
    return this.next();
  }

  override check_contracting_rules() {
    this.datesTried = atMost(maxDatesTried, (this.datesTried ?? 0) + 1);
    return super.check_contracting_rules();
  }

  override increment_monthday(days: number) {
    this.pass(days);
    super.increment_monthday(days);
  }

  override increment_month() {
    this.pass(30);
    super.increment_month();
  }

  override increment_year(years: number) {
    this.pass(365 * years);
    super.increment_year(years);
  }

  private pass(days: number) {
    this.daysPassed = atMost(maxDaysPassed, (this.daysPassed ?? 0) + days);
  }
}

function atMost(most: number, count: number) {
  if (count > most) throw new ImpossibleEvent("never_comes");
  return count;
}

function toIcalTime(wall: WallTime) {
  return ICAL.Time.fromJSDate(new Date(wall), true);
}
