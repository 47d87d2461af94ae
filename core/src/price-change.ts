import type { BillTerms } from "./bill";
import { linesOf, totalOf } from "./bill-lines";
import type { Line, LineOf } from "./bill-lines";
import type { IsoDate } from "./dates";
import { amountOff, discountFor } from "./discounts";
import type { Discount } from "./discounts";
import type { Paise } from "./money";
import { addOnCount, priceStay, serviceFeeOn } from "./pricing";
import type { CustomPrices, Rates } from "./pricing";
import type { AddOn, Period, Stay } from "./stay";

/** All of a booking that a change can alter. */
export interface SoldStay extends Period {
  checkIn: IsoDate;
  checkOut: IsoDate;
  slotName: string | null;
  guests: number;
  visitors: number;
  lines: readonly Line[];
}

type Day = LineOf<"night" | "slot">;

/** The lines of a changed stay: what stays keeps its sold price, and what is new has today's. */
export function priceChange(
  sold: SoldStay & { terms: BillTerms },
  rates: Rates,
  stay: Stay,
  custom: CustomPrices,
): Line[] {
  const soldDays = linesOf(sold.lines, "night", "slot");
  const days = linesOf(priceStay(rates, stay, custom), "night", "slot").map(
    (day) => soldDays.find((soldDay) => isSameDay(soldDay, day)) ?? day,
  );
  const lines = [
    ...days,
    ...discountLines(sold, rates, days),
    ...extraGuestLines(sold, rates, stay, days),
    ...visitorLines(sold, rates, stay),
    // A request can't name an add-on that has no id, so such a one always stays.
    ...linesOf(sold.lines, "add_on").filter(({ id }) => id === null),
    ...stay.addOns.flatMap((addOn) => addOnLines(sold, addOn, stay)),
    ...linesOf(sold.lines, "cleaning"),
  ];
  const amount = serviceFeeOn(totalOf(lines), sold.terms.serviceFeePercent);
  const fee: Line = { kind: "service_fee", amount, payee: "platform" };
  return [...lines, fee].filter((line) => line.amount !== 0);
}

export function isSameDay(one: Day, other: Day): boolean {
  const slotOf = (day: Day) => day.kind === "slot" && day.id;
  return one.date === other.date && slotOf(one) === slotOf(other);
}

/**
 * A night that stays keeps its discount, or its lack of one. If the stay has become too short for
 * that discount, the night gets today's, as a new night does.
 */
function discountLines(sold: SoldStay, { discounts = [] }: Rates, days: Day[]): Line[] {
  const todays = discountFor(discounts, days.length);
  function discountOn(day: Day): Discount | undefined {
    if (!sold.lines.includes(day)) return todays;
    const had = linesOf(sold.lines, "discount").find(
      ({ dates }) => dates?.includes(day.date) ?? true,
    );
    return had && had.minNights > days.length ? todays : had;
  }
  return [...new Set(days.flatMap((day) => discountOn(day) ?? []))].map((discount) => {
    const { minNights, percent } = discount;
    const nights = days.filter((day) => discountOn(day) === discount);
    const dates = nights.map(({ date }) => date);
    const amount = -amountOff(totalOf(nights), discount);
    return { kind: "discount", minNights, percent, dates, amount, payee: "owner" };
  });
}

function extraGuestLines(sold: SoldStay, rates: Rates, stay: Stay, days: Day[]): Line[] {
  const { baseGuests } = stay.slot ?? rates;
  const keptDates = days.filter((day) => sold.lines.includes(day)).map(({ date }) => date);
  const newDates = days.map(({ date }) => date).filter((date) => !keptDates.includes(date));

  function lineFor(dates: IsoDate[], above: number, upTo: number, price: Paise): Line {
    const guests = Math.max(0, Math.min(upTo, stay.guests) - above);
    const amount = guests * dates.length * price;
    const cover = { guests, days: dates.length, dates, above };
    return { kind: "extra_guests", ...cover, amount, payee: "owner" };
  }
  return [
    ...linesOf(sold.lines, "extra_guests").map((line) => {
      const { dates = keptDates, above = sold.guests - line.guests } = line;
      const stillBooked = dates.filter((date) => keptDates.includes(date));
      const price = line.amount / (line.guests * line.days);
      return lineFor(stillBooked, above, above + line.guests, price);
    }),
    lineFor(keptDates, Math.max(baseGuests, sold.guests), stay.guests, rates.extraGuestFee),
    lineFor(newDates, baseGuests, stay.guests, rates.extraGuestFee),
  ];
}

/** The visitors who were added last are the first to be taken off. */
function visitorLines(sold: SoldStay, { visitorFee }: Rates, stay: Stay): Line[] {
  const added = Math.max(0, stay.visitors - sold.visitors);
  const lines: Line[] = [
    { kind: "visitors", visitors: added, amount: added * visitorFee, payee: "owner" },
  ];
  let toDrop = Math.max(0, sold.visitors - stay.visitors);
  for (const line of linesOf(sold.lines, "visitors").reverse()) {
    const visitors = Math.max(0, line.visitors - toDrop);
    toDrop -= line.visitors - visitors;
    lines.unshift({ ...line, visitors, amount: (line.amount / line.visitors) * visitors });
  }
  return lines;
}

function addOnLines(sold: SoldStay, addOn: AddOn, stay: Stay): Line[] {
  const soldLines = linesOf(sold.lines, "add_on").filter(({ id }) => id === addOn.id);
  const last = soldLines.at(-1) ?? addOn;
  // Today's price is no guide if the owner now counts the add-on in another way.
  const { price, per } = last.per === addOn.per ? addOn : last;
  const item = { id: addOn.id, name: last.name, per, heads: stay.guests + stay.visitors };

  let left = addOnCount(per, stay);
  return [...soldLines, { price, amount: Infinity }].map((lot) => {
    const count = Math.min(left, lot.amount / lot.price);
    left -= count;
    return { kind: "add_on", ...item, price: lot.price, amount: count * lot.price, payee: "owner" };
  });
}
