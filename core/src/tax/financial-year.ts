import { dateInIndia, instantAt, monthStart } from "../dates";
import type { IsoDate } from "../dates";
import { t } from "../translate";

/** April to March, named by the year in which it begins. */
export type FinancialYear = number;

export const financialYearOf = (date: IsoDate): FinancialYear =>
  Number(monthStart(date, -3).slice(0, 4));

export const financialYearAt = (at: Date): FinancialYear => financialYearOf(dateInIndia(at));

export const firstDayOf = (year: FinancialYear): IsoDate => `${year}-04-01`;

/** Apr 2026 – Mar 2027 */
export const formatFinancialYear = (year: FinancialYear): string =>
  t("Apr {year} – Mar {next}", { year, next: year + 1 });

/** From the start of a date's month in India up to, but not including, so many months later. */
export const monthsFrom = (date: IsoDate, count = 1) => ({
  from: instantAt(monthStart(date), "00:00"),
  to: instantAt(monthStart(date, count), "00:00"),
});

export const spanOf = (year: FinancialYear) => monthsFrom(firstDayOf(year), 12);

/** A credit note lowers our tax only until 30 November after its invoice's financial year. */
export const canReduceTax = (invoicedAt: Date, now: Date): boolean =>
  dateInIndia(now) <= `${financialYearAt(invoicedAt) + 1}-11-30`;

/** A year's annual return is due on the 31 December after it, and its records are kept 72 months more. */
export const oldestYearToKeep = (today: IsoDate): FinancialYear => Number(today.slice(0, 4)) - 7;
