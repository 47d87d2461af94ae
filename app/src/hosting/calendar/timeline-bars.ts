import type { CalendarEntry } from "@amrai/core/contract/calendar";
import { dayMs, instantAt } from "@amrai/core/dates";
import type { Instant, IsoDate } from "@amrai/core/dates";
import { byImportance } from "./entries";

export interface TimelineBar {
  entry: CalendarEntry;
  /** In days from the lane's start, and cut off at its ends. */
  from: number;
  to: number;
  /** Counted from the top. */
  track: number;
}

/** Where each entry lies in a lane. Of two that overlap, the less important goes a track lower. */
export function timelineBars(entries: CalendarEntry[], first: IsoDate, days: number) {
  const start = instantAt(first, "00:00").getTime();
  const dayAt = (instant: Instant) =>
    Math.min(days, Math.max(0, (Date.parse(instant) - start) / dayMs));

  const bars: TimelineBar[] = [];
  for (const entry of byImportance(entries)) {
    const [from, to] = [dayAt(entry.startsAt), dayAt(entry.endsAt)];
    if (from === to) continue;
    const taken = bars.filter((bar) => bar.from < to && from < bar.to).map((bar) => bar.track);
    let track = 0;
    while (taken.includes(track)) track += 1;
    bars.push({ entry, from, to, track });
  }
  return bars.sort((a, b) => a.from - b.from);
}
