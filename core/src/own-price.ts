import { linesOf, totalOf } from "./bill-lines";
import type { Line } from "./bill-lines";
import { rupees } from "./money";
import type { Paise } from "./money";
import { serviceFeeOn } from "./pricing";

export const offerHours = 48;

const leastForADay = rupees(100);

/** What a stay costs before the service fee. It is this figure that an owner can name. */
export const stayPriceOf = (lines: readonly Line[]): Paise =>
  totalOf(lines.filter(({ payee }) => payee === "owner"));

export const leastOwnPrice = (lines: readonly Line[]): Paise =>
  totalOf(keptApart(lines)) + leastForADay * daysOf(lines).length;

/**
 * The same stay at an owner's own price. Add-ons and cleaning keep their lines, and the days share
 * the rest evenly, whatever the size of the party. So a later change finds a sold price for each.
 */
export function atOwnPrice(lines: readonly Line[], price: Paise, feePercent: number): Line[] {
  const [days, others] = [daysOf(lines), keptApart(lines)];
  const forDays = price - totalOf(others);
  const each = rupees(Math.floor(forDays / days.length / rupees(1)));
  const forFirst = forDays - each * (days.length - 1);
  return [
    ...days.map((day, index) => ({ ...day, amount: index === 0 ? forFirst : each })),
    ...others,
    { kind: "service_fee", amount: serviceFeeOn(price, feePercent), payee: "platform" },
  ];
}

const daysOf = (lines: readonly Line[]) => linesOf(lines, "night", "slot");

const keptApart = (lines: readonly Line[]) => linesOf(lines, "add_on", "cleaning");
