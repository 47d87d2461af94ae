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

export const dateInIndia = (at: Date): IsoDate => wallClock(at).slice(0, 10);

export const timeInIndia = (at: Date): ClockTime => wallClock(at).slice(11, 16);

export const instantAt = (date: IsoDate, time: ClockTime): Date =>
  new Date(Date.parse(`${date}T${time}:00Z`) - indiaOffsetMs);

export const after = (at: Date, ms: number): Date => new Date(at.getTime() + ms);

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from: IsoDate, to: IsoDate): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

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

function wallClock(at: Date) {
  return after(at, indiaOffsetMs).toISOString();
}
