// The model works out every date and amount by itself. Nothing in this folder imports the product.

export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;
const indiaAhead = 330 * minute;

/** Milliseconds, up to but not including `to`. */
export interface Span {
  from: number;
  to: number;
}

export const overlap = (a: Span, b: Span) => a.from < b.to && b.from < a.to;

/** Dates are counts of days in India since 1970. */
export const dateAt = (instant: number) => Math.floor((instant + indiaAhead) / day);
export const at = (date: number, hours: number) => date * day + hours * hour - indiaAhead;
export const written = (date: number) => new Date(date * day).toISOString().slice(0, 10);
export const nights = (first: number, count: number): Span => ({
  from: at(first, 12),
  to: at(first + count, 10),
});

interface Tariff {
  weekdayPrice: number;
  weekendPrice: number;
  baseGuests: number;
}

export interface Slot extends Tariff {
  id: string;
  name: string;
  /** From the date's midnight, so 32 is eight the next morning. */
  hours: [number, number];
  dearOn: string[];
}

export interface AddOn {
  id: string;
  name: string;
  price: number;
  per: "booking" | "guest" | "guest_day";
}

export interface Terms extends Tariff {
  cleaningFee: number;
  extraGuestFee: number;
  visitorFee: number;
  instantBook: boolean;
  policy: "flexible" | "moderate" | "strict";
}

export interface Dates {
  date: number;
  /** One for a slot. */
  days: number;
  slot?: Slot;
}

export interface Wish extends Dates {
  guests: number;
  visitors: number;
  addOns: AddOn[];
}

export const spanOf = ({ date, days, slot }: Dates): Span =>
  slot ? { from: at(date, slot.hours[0]), to: at(date, slot.hours[1]) } : nights(date, days);

export function priceOf(terms: Terms, nightPrices: Map<number, number>, wish: Wish) {
  const { slot, guests, visitors, days } = wish;
  const tariff = slot ?? terms;
  let stay = terms.cleaningFee + visitors * terms.visitorFee;
  for (let date = wish.date; date < wish.date + days; date++) {
    const weekday = new Date(date * day).toUTCString().slice(0, 3);
    const isDear = (slot?.dearOn ?? ["Fri", "Sat"]).includes(weekday);
    const usual = isDear ? tariff.weekendPrice : tariff.weekdayPrice;
    const usualNight = ["Fri", "Sat"].includes(weekday) ? terms.weekendPrice : terms.weekdayPrice;
    const night = nightPrices.get(date) ?? usualNight;
    const raised = night > usualNight ? Math.round((usual * night) / usualNight / 100) * 100 : 0;
    stay += slot ? Math.max(usual, raised) : night;
    stay += Math.max(0, guests - tariff.baseGuests) * terms.extraGuestFee;
  }
  const units = { booking: 1, guest: guests + visitors, guest_day: guests * days + visitors };
  for (const { price, per } of wish.addOns) stay += price * units[per];
  return { stay, total: stay + Math.round(stay / 2000) * 100 };
}

interface Sale extends Span {
  stay: number;
  total: number;
  policy: Terms["policy"];
}

export function policyRefund({ stay, total, policy, from }: Sale, now: number) {
  const hoursAhead = (from - now) / hour;
  if (hoursAhead >= { flexible: 48, moderate: 168, strict: Infinity }[policy]) return total;
  const halfFrom = { flexible: Infinity, moderate: 48, strict: 336 }[policy];
  return hoursAhead >= halfFrom ? Math.ceil(stay / 2) : 0;
}

interface Outcome extends Record<"stay" | "total" | "refunded" | "absorbed", number> {
  cancellationFee?: number;
}

export function ownersShare({ stay, total, refunded, absorbed, cancellationFee = total }: Outcome) {
  const kept = Math.max(0, stay - Math.max(refunded - absorbed, total - cancellationFee));
  return kept - Math.ceil(kept / 10);
}

export function sumOf<Item>(items: Iterable<Item>, amount: (item: Item) => number) {
  let total = 0;
  for (const item of items) total += amount(item);
  return total;
}
