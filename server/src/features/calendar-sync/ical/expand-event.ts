import { addDays, dayMs } from "@amrai/core/dates";
import { periodOfNights } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import ICAL from "ical.js";
import { turnsOf } from "./follow-rule";
import { ImpossibleEvent } from "./impossible-event";
import { dateMeantBy, dateOf, instantOf, utc } from "./moments";
import type { Moment, WallTime } from "./moments";
import type { FeedEvent } from "./parse-event";

type Times = NonNullable<FeedEvent["times"]>;

/** Enough for an event that has repeated every day for thirty years. */
const maxRepeats = 12_000;

/**
 * For each turn of an event, the period that it takes. A turn that is far from the window, or that
 * another event replaces, gives nothing, so that the caller can pause there too.
 */
export function* expandEvent(times: Times, replaced: Moment[], window: Period) {
  const { isAllDay, lengthMs, except } = times;
  const last = window.endsAt.getTime() + dayMs;
  const isLeftOut = (isAllDay ? dateMatcher : timeMatcher)([...except, ...replaced]);
  const periodFrom = isAllDay ? nightsFrom : hoursFrom;
  let count = 0;
  for (const turn of everyTurn(times, last)) {
    if (++count > maxRepeats) throw new ImpossibleEvent("too_often");
    const isNear = turn.wall < last && turn.wall + lengthMs + dayMs > window.startsAt.getTime();
    yield isNear && !isLeftOut(turn)
      ? periodFrom(turn, Math.min(lengthMs, last - turn.wall))
      : undefined;
  }
}

function* everyTurn({ start, rules, also }: Times, last: WallTime): Generator<Moment> {
  yield start;
  for (const rule of rules) {
    const end = Math.min(last, lastTurnOf(rule, start));
    for (const wall of turnsOf(rule, start.wall, end)) yield { wall, zone: start.zone };
  }
  yield* also;
}

/** `UNTIL` may be in UTC, while an event's turns are counted on its own wall clock. */
function lastTurnOf({ until }: ICAL.Recur, { zone }: Moment): WallTime {
  if (!until) return Infinity;
  const wall = until.toUnixTime() * 1000;
  if (until.isDate) return wall + dayMs - 1;
  if (until.zone !== ICAL.Timezone.utcTimezone) return wall;
  return zone ? wall + zone(wall) : Date.parse(dateMeantBy({ wall, zone: utc }));
}

function dateMatcher(moments: Moment[]) {
  const dates = new Set(moments.map(dateMeantBy));
  return (turn: Moment) => dates.size > 0 && dates.has(dateMeantBy(turn));
}

function timeMatcher(moments: Moment[]) {
  const keys = new Set(
    moments.map((moment) => (moment.zone ? instantOf(moment) : dateOf(moment.wall))),
  );
  return (turn: Moment) =>
    keys.size > 0 && (keys.has(dateOf(turn.wall)) || keys.has(instantOf(turn)));
}

function nightsFrom(turn: Moment, lengthMs: number): Period {
  const checkIn = dateMeantBy(turn);
  return periodOfNights(checkIn, addDays(checkIn, Math.ceil(lengthMs / dayMs)));
}

function hoursFrom(turn: Moment, lengthMs: number): Period {
  const startsAt = instantOf(turn);
  return { startsAt: new Date(startsAt), endsAt: new Date(startsAt + lengthMs) };
}
