import { dateInIndia, timeInIndia, weekdayOf } from "./dates";
import type { ClockTime, Instant, IsoDate } from "./dates";
import { t, translated } from "./translate";

export const weekdayNames = translated(() => [
  t("Sun"),
  t("Mon"),
  t("Tue"),
  t("Wed"),
  t("Thu"),
  t("Fri"),
  t("Sat"),
]);

const months = translated(() => [
  { long: t("January"), short: t("Jan") },
  { long: t("February"), short: t("Feb") },
  { long: t("March"), short: t("Mar") },
  { long: t("April"), short: t("Apr") },
  { long: t("May"), short: t("May|short") },
  { long: t("June"), short: t("Jun") },
  { long: t("July"), short: t("Jul") },
  { long: t("August"), short: t("Aug") },
  { long: t("September"), short: t("Sep") },
  { long: t("October"), short: t("Oct") },
  { long: t("November"), short: t("Nov") },
  { long: t("December"), short: t("Dec") },
]);

const monthOf = (date: IsoDate) => months[Number(date.slice(5, 7)) - 1];

export const monthName = (date: IsoDate): string => monthOf(date)?.long ?? "";

export const shortMonthName = (date: IsoDate): string => monthOf(date)?.short ?? "";

const yearOf = (date: IsoDate) => date.slice(0, 4);

/** February 2027 */
export const formatMonth = (date: IsoDate): string => `${monthName(date)} ${yearOf(date)}`;

/** Fri 12 Feb 2027 */
export const formatDate = (date: IsoDate): string => `${formatDay(date)} ${yearOf(date)}`;

/** Fri 12 */
export const formatDayOfMonth = (date: IsoDate): string =>
  `${weekdayNames[weekdayOf(date)] ?? ""} ${Number(date.slice(8))}`;

/** Fri 12 Feb, and then its year if that is not the year of `today`. */
export const formatDay = (date: IsoDate, today = date): string =>
  yearOf(date) === yearOf(today)
    ? `${formatDayOfMonth(date)} ${shortMonthName(date)}`
    : formatDate(date);

/** Fri 12 Feb – Sun 14 Feb, or the one day. A year that both days share is given once. */
export function formatDays(from: IsoDate, to: IsoDate, today = from): string {
  if (from === to) return formatDay(from, today);
  return `${formatDay(from, yearOf(from) === yearOf(to) ? to : today)} – ${formatDay(to, today)}`;
}

/** 10 am, 12 noon, 6:30 pm. Other languages name more parts of the day than these. */
export function formatTime(clockTime: ClockTime): string {
  if (clockTime === "12:00") return t("12 noon");
  const hour = Number(clockTime.slice(0, 2));
  const time = `${hour % 12 || 12}${clockTime.endsWith(":00") ? "" : clockTime.slice(2)}`;
  if (hour < 4) return t("{time} am|night", { time });
  if (hour < 12) return t("{time} am|morning", { time });
  if (hour < 16) return t("{time} pm|afternoon", { time });
  return hour < 20 ? t("{time} pm|evening", { time }) : t("{time} pm|night", { time });
}

/** Fri 12 Feb, 6:30 pm: always India's time, wherever the reader is. */
export function formatInstant(instant: Date | Instant, today?: IsoDate): string {
  const at = new Date(instant);
  return `${formatDay(dateInIndia(at), today)}, ${formatTime(timeInIndia(at))}`;
}

/** 2 h 30 min */
export const formatDuration = (minutes: number): string =>
  t("{hours} h {minutes} min", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });

/** Asha, Ravi and Meera. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  const last = items.at(-1) ?? "";
  const others = items.slice(0, -1).join(", ");
  return others ? t("{others} and {last}", { others, last }) : last;
}

/** Counts that stand alone. A sentence holds its own plural, since the noun may change there. */
export const howMany = {
  people: (count: number) => t("{count, plural, one {# person} other {# people}}", { count }),
  guests: (count: number) => t("{count, plural, one {# guest} other {# guests}}", { count }),
  nights: (count: number) => t("{count, plural, one {# night} other {# nights}}", { count }),
  days: (count: number) => t("{count, plural, one {# day} other {# days}}", { count }),
  hours: (count: number) => t("{count, plural, one {# hour} other {# hours}}", { count }),
  minutes: (count: number) => t("{count, plural, one {# minute} other {# minutes}}", { count }),
  bedrooms: (count: number) => t("{count, plural, one {# bedroom} other {# bedrooms}}", { count }),
  photos: (count: number) => t("{count, plural, one {# photo} other {# photos}}", { count }),
  places: (count: number) => t("{count, plural, one {# place} other {# places}}", { count }),
  stars: (count: number) => t("{count, plural, one {# star} other {# stars}}", { count }),
};

/** 1 night, 3 nights: only for what stays English. */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** 256 kB, 10 MB: kept on one line. */
// Not translated: units keep their symbols.
export const formatSize = (bytes: number): string =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10}\u00a0kB` : `${bytes / 2 ** 20}\u00a0MB`;

// Not translated: these are looked for in names.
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
