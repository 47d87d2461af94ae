import { dateInIndia, timeInIndia, weekdayOf } from "./dates";
import type { ClockTime, Instant, IsoDate } from "./dates";

export const weekdayNames = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"] as const;

const monthNames =
  "January February March April May June July August September October November December".split(
    " ",
  );

export const monthName = (date: IsoDate): string => monthNames[Number(date.slice(5, 7)) - 1] ?? "";

const yearOf = (date: IsoDate) => date.slice(0, 4);

/** February 2027 */
export const formatMonth = (date: IsoDate): string => `${monthName(date)} ${yearOf(date)}`;

/** Fri 12 Feb 2027 */
export const formatDate = (date: IsoDate): string => `${formatDay(date)} ${yearOf(date)}`;

/** Fri 12 Feb, and then its year if that is not the year of `today`. */
export const formatDay = (date: IsoDate, today = date): string =>
  yearOf(date) === yearOf(today)
    ? [weekdayNames[weekdayOf(date)], Number(date.slice(8)), monthName(date).slice(0, 3)].join(" ")
    : formatDate(date);

/** Fri 12 Feb – Sun 14 Feb, or the one day. A year that both days share is given once. */
export function formatDays(from: IsoDate, to: IsoDate, today = from): string {
  if (from === to) return formatDay(from, today);
  return `${formatDay(from, yearOf(from) === yearOf(to) ? to : today)} – ${formatDay(to, today)}`;
}

/** 10 am, 12 noon, 6:30 pm */
export function formatTime(time: ClockTime): string {
  if (time === "12:00") return "12 noon";
  const hour = Number(time.slice(0, 2));
  const minutes = time.endsWith(":00") ? "" : time.slice(2);
  return `${hour % 12 || 12}${minutes} ${hour < 12 ? "am" : "pm"}`;
}

/** Fri 12 Feb, 6:30 pm: always India's time, wherever the reader is. */
export function formatInstant(instant: Date | Instant, today?: IsoDate): string {
  const at = new Date(instant);
  return `${formatDay(dateInIndia(at), today)}, ${formatTime(timeInIndia(at))}`;
}

/** 1 night, 3 nights */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** 256 kB, 10 MB: kept on one line. */
export const formatSize = (bytes: number): string =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10}\u00a0kB` : `${bytes / 2 ** 20}\u00a0MB`;

const titles = new Set(
  `mr mrs ms miss m/s dr prof adv ca er rev fr capt col lt maj gen brig cdr retd md mohd
  shri sri sh smt shrimati srimati sushri kum km pt thiru tmt डॉ डा प्रो श्री श्रीमती सुश्री सौ`.split(
    /\s+/,
  ),
);

/** How a person is named in public. Titles and initials are passed over: "Dr. K. Asha Rao" is Asha. */
export function firstName(name: string): string {
  const words = name.split(/[\s.,()]+/);
  return words.find((word) => word.length > 1 && !titles.has(word.toLowerCase())) ?? name;
}

/** So that no line ends in the middle of a date or a time. */
export const keepDatesWhole = (text: string): string =>
  text.replace(/ ([\d:]+) /g, "\u00a0$1\u00a0");
