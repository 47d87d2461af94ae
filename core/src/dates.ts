/** A calendar date in India, as `YYYY-MM-DD`. Dates compare and sort as text. */
export type IsoDate = string;
/** A time of day in India, as `HH:MM`. */
export type ClockTime = string;
/** A moment as the API sends it, in UTC. */
export type Instant = `${string}Z`;

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

// India has one zone and no summer time, so no rule needs the device's zone data.
const indiaOffsetMs = 5.5 * hourMs;

export const dateInIndia = (at: Date): IsoDate => dateAt(at.getTime() + indiaOffsetMs);

export function timeInIndia(at: Date): ClockTime {
  const wallClock = after(at, indiaOffsetMs);
  const twoDigits = (part: number) => String(part).padStart(2, "0");
  return `${twoDigits(wallClock.getUTCHours())}:${twoDigits(wallClock.getUTCMinutes())}`;
}

export function instantAt(date: IsoDate, time: ClockTime): Date {
  const sinceMidnight = Number(time.slice(0, 2)) * hourMs + Number(time.slice(3)) * minuteMs;
  return new Date(Date.parse(date) + sinceMidnight - indiaOffsetMs);
}

export const after = (at: Date, ms: number): Date => new Date(at.getTime() + ms);

export const addDays = (date: IsoDate, days: number): IsoDate =>
  dateAt(Date.parse(date) + days * dayMs);

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

/** Days since 1970 began. */
export const dayNumber = (date: IsoDate): number => Math.floor(Date.parse(date) / dayMs);

/** Each date from `from` up to, but not including, `to`: the nights of a stay. */
export const datesBetween = (from: IsoDate, to: IsoDate): IsoDate[] =>
  Array.from({ length: daysBetween(from, to) }, (_, index) => addDays(from, index));

/** 0 is Sunday. */
export const weekdayOf = (date: IsoDate): number => new Date(date).getUTCDay();

/** The first day of the month that lies `offset` months from this date's. */
export function monthStart(date: IsoDate, offset = 0): IsoDate {
  const day = new Date(date);
  day.setUTCMonth(day.getUTCMonth() + offset, 1);
  return day.toISOString().slice(0, 10);
}

export const isIsoDate = (text: string): boolean =>
  /^20\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

const writtenDates = new Map<number, IsoDate>();
const mostWrittenDates = 40_000;

/** Writing a date out is the slow part of all the rules above, so each is written once. */
function dateAt(utcMs: number): IsoDate {
  const day = Math.floor(utcMs / dayMs);
  const known = writtenDates.get(day);
  if (known) return known;
  const date = new Date(utcMs).toISOString().slice(0, 10);
  if (writtenDates.size < mostWrittenDates) writtenDates.set(day, date);
  return date;
}

export const instantOf = (at: Date): Instant => at.toISOString() as Instant;
