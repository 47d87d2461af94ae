import { dayMs } from "@amrai/core/dates";
import { periodOfNights } from "@amrai/core/stay";
import type { Period } from "@amrai/core/stay";
import ICAL from "ical.js";
import { turnsOf } from "./follow-rule";
import { ImpossibleEvent } from "./impossible-event";
import { dateOf, instantOf } from "./parse-event";
import type { FeedEvent, Moment } from "./parse-event";
import type { WallTime } from "./zones";

type Times = NonNullable<FeedEvent["times"]>;

/** Enough for an event that has repeated every day for thirty years. */
const maxRepeats = 12_000;

/**
 * For each turn of an event, the period that it takes. A turn that is far from the window, or that
 * another event replaces, gives nothing, so that the caller can pause there too.
 */
export function* expandEvent(times: Times, replaced: Moment[], window: Period) {
  const { start, lengthMs, except } = times;
  const last = window.endsAt.getTime() + dayMs;
  const isLeftOut = matcher([...except, ...replaced], start);
  let count = 0;
  for (const turn of everyTurn(times, last)) {
    if (++count > maxRepeats) throw new ImpossibleEvent("repeats too often");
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
