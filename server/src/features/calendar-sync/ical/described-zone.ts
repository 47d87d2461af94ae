import ICAL from "ical.js";
import { turnsOf } from "./follow-rule";
import type { WallTime, Zone } from "./moments";

/** Reads a `VTIMEZONE` a year at a time. ical.js would follow its rules, unbounded, from 1601. */
export function describedZone(description: ICAL.Component): Zone {
  const seasons = description.getAllSubcomponents();
  const years = new Map<number, { at: WallTime; offsetMs: number }[]>();
  return (wall) => {
    const year = Math.min(Math.max(new Date(wall).getUTCFullYear(), 2000), 2100);
    const changes =
      years.get(year) ??
      seasons.flatMap((season) => changesTo(season, year)).sort((a, b) => a.at - b.at);
    years.set(year, changes);
    return (changes.findLast(({ at }) => at <= wall) ?? changes[0])?.offsetMs ?? 0;
  };
}

/** When the clocks go over to this season: as written, and by its rule in the years up to this one. */
function changesTo(season: ICAL.Component, year: number) {
  const start = season.getFirstPropertyValue("dtstart") as ICAL.Time;
  const offset = season.getFirstPropertyValue("tzoffsetto") as ICAL.UtcOffset;
  const rule = season.getFirstPropertyValue("rrule") as ICAL.Recur | null;
  const dates = season.getAllProperties("rdate").flatMap((each) => each.getValues() as ICAL.Time[]);
  const times = [start, ...dates].map((time) => time.toUnixTime() * 1000);
  if (rule) {
    const lastYear = Math.min(year, rule.until?.year ?? year);
    const { month, day, hour, minute } = start;
    const from = Date.UTC(Math.max(start.year, lastYear - 2), month - 1, day, hour, minute);
    const [first, second, third] = turnsOf(rule, from, Date.UTC(lastYear + 1, 0));
    times.push(...[first, second, third].filter((turn) => turn !== undefined));
  }
  return times.map((at) => ({ at, offsetMs: offset.toSeconds() * 1000 }));
}
