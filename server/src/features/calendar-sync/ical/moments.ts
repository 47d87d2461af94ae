import { dayMs, hourMs, instantAt, minuteMs } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";

/** A reading of some place's wall clock, counted in milliseconds as if that place were on UTC. */
export type WallTime = number;

/** How far a zone's clock is ahead of UTC, in milliseconds, when it shows a given time. */
export type Zone = (wall: WallTime) => number;

export const utc: Zone = () => 0;
export const india: Zone = () => -instantAt("1970-01-01", "00:00").getTime();

export interface Moment {
  wall: WallTime;
  /** A whole date has no zone. */
  zone: Zone | null;
}

/** New Zealand's summer time. A midnight that is further ahead can't be told from one behind UTC. */
const furthestAheadMs = 13 * hourMs;

export const instantOf = ({ wall, zone }: Moment): number => wall - (zone ?? india)(wall);

export const dateOf = (wall: WallTime): IsoDate => new Date(wall).toISOString().slice(0, 10);

/** Whether a day begins at this moment, in its own zone or in India. */
export const isMidnight = (moment: Moment): boolean =>
  moment.wall % dayMs === 0 || wallInIndia(moment) % dayMs === 0;

/**
 * The date that a moment of an all-day event stands for. Outlook writes a date as its owner's
 * midnight in UTC, which for India or the Gulf is the evening before.
 */
export function dateMeantBy(moment: Moment): IsoDate {
  const { wall, zone } = moment;
  if (zone === utc && wall % (15 * minuteMs) === 0) return dateOf(wall + furthestAheadMs);
  return dateOf(wallInIndia(moment) % dayMs === 0 ? wallInIndia(moment) : wall);
}

function wallInIndia(moment: Moment): WallTime {
  return instantOf(moment) + india(moment.wall);
}
