import { dayMs } from "@amrai/core/dates";
import { periodOfNights } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import ICAL from "ical.js";
import { dateOf, ImpossibleEvent, instantOf } from "./parse-event";
import type { FeedEvent, Moment } from "./parse-event";
import { toIcalTime } from "./zones";
import type { WallTime } from "./zones";

/** Enough for an event that has repeated every day for thirty years. */
const maxRepeats = 12_000;
/** Enough to find the next 29 February, a day at a time. */
const maxMisses = 1500;

/** The periods that an event takes inside a window, without the turns that other events replace. */
export function expandEvent(
  { start, lengthMs, rules, also, except }: NonNullable<FeedEvent["times"]>,
  replaced: Moment[],
  window: Period,
): Period[] {
  const last = window.endsAt.getTime() + dayMs;
  const repeats = rules.flatMap((rule) => repeatsOf(rule, start, last));
  const isLeftOut = matcher([...except, ...replaced], start);
  return [start, ...repeats, ...also]
    .filter(({ wall }) => wall < last && wall + lengthMs + dayMs > window.startsAt.getTime())
    .filter((turn) => !isLeftOut(turn))
    .map((turn) => periodFrom(turn, Math.min(lengthMs, last - turn.wall)));
}

function repeatsOf(rule: ICAL.Recur, start: Moment, last: WallTime): Moment[] {
  if (["SECONDLY", "MINUTELY", "HOURLY"].includes(rule.freq)) {
    throw new ImpossibleEvent("repeats too often");
  }
  const end = Math.min(last, lastTurnOf(rule, start));
  rule.until = toIcalTime(end);
  const turns = new BoundedIterator({ rule, dtstart: toIcalTime(start.wall) });
  const next = (): ICAL.Time | null => turns.next();
  const repeats: Moment[] = [];
  for (let turn = next(); turn; turn = next()) {
    if (repeats.length === maxRepeats) throw new ImpossibleEvent("repeats too often");
    repeats.push({ wall: turn.toUnixTime() * 1000, zone: start.zone });
  }
  return repeats;
}

/** ical.js checks each date that it tries here, and would otherwise seek a 30 February for ever. */
class BoundedIterator extends ICAL.RecurIterator {
  private misses = 0;

  override check_contracting_rules() {
    const matches = super.check_contracting_rules();
    this.misses = matches ? 0 : this.misses + 1;
    if (this.misses > maxMisses) throw new ImpossibleEvent("repeats on dates that never come");
    return matches;
  }
}

/** A timed event's `UNTIL` is in UTC, while its turns are counted on its own wall clock. */
function lastTurnOf({ until }: ICAL.Recur, { zone }: Moment): WallTime {
  if (!until) return Infinity;
  const written = until.toUnixTime() * 1000;
  if (until.isDate) return written + dayMs - 1;
  return zone && until.zone === ICAL.Timezone.utcTimezone ? written + zone(written) : written;
}

function matcher(moments: Moment[], start: Moment) {
  const keys = new Set(
    moments.map((moment) => (moment.zone && start.zone ? instantOf(moment) : dateOf(moment.wall))),
  );
  return (turn: Moment) =>
    keys.size > 0 && (keys.has(dateOf(turn.wall)) || keys.has(instantOf(turn)));
}

function periodFrom(turn: Moment, lengthMs: number): Period {
  if (!turn.zone) return periodOfNights(dateOf(turn.wall), dateOf(turn.wall + lengthMs));
  const startsAt = instantOf(turn);
  return { startsAt: new Date(startsAt), endsAt: new Date(startsAt + lengthMs) };
}
