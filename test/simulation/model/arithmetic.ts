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

export function without(spans: Span[], cut: Span): Span[] {
  return spans
    .flatMap(({ from, to }) => [
      { from, to: Math.min(to, cut.from) },
      { from: Math.max(from, cut.to), to },
    ])
    .filter(({ from, to }) => from < to);
}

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

interface Discount {
  minNights: number;
  percent: number;
}

export interface Terms extends Tariff {
  discounts: Discount[];
  /** They never overlap. */
  seasons: {
    from: string;
    to: string;
    price: number;
    closed: boolean;
    slots: { id: string; price: number; closed: boolean }[];
  }[];
  cleaningFee: number;
  extraGuestFee: number;
  visitorFee: number;
  instantBook: boolean;
  takesAdvance: boolean;
  policy: "flexible" | "moderate" | "strict";
}

export interface Dates {
  date: number;
  /** One for a slot. */
  days: number;
  slot?: Slot;
}

export interface WantedStay extends Dates {
  guests: number;
  visitors: number;
  addOns: AddOn[];
}

/** Every simulated owner keeps these hours. Blocks and imported nights keep the usual ones. */
export const [checkInHour, checkOutHour] = [14, 11];

export const spanOf = ({ date, days, slot }: Dates): Span =>
  slot
    ? { from: at(date, slot.hours[0]), to: at(date, slot.hours[1]) }
    : { from: at(date, checkInHour), to: at(date + days, checkOutHour) };

/** Whether a season closes any night or slot of a stay, other than those that were `sold`. */
export const isClosed = ({ seasons }: Terms, { date, days, slot }: Dates, sold?: Dates) =>
  Array.from({ length: days }, (_, n) => date + n)
    .filter(
      (it) => !sold || sold.slot?.id !== slot?.id || it < sold.date || it >= sold.date + sold.days,
    )
    .flatMap((it) => seasons.filter(({ from, to }) => from <= written(it) && written(it) <= to))
    .some((season) => (season.slots.find(({ id }) => id === slot?.id) ?? season).closed);

export const isOvernight = ({ from }: Pick<Span, "from">) => from === at(dateAt(from), checkInHour);

/** Refund deadlines count back from noon, or from a slot's start. */
export const countedFrom = (stay: Pick<Span, "from">) =>
  isOvernight(stay) ? at(dateAt(stay.from), 12) : stay.from;

export interface Priced {
  items: Map<string, number>;
  /** The discount on each night, by its item. Nights that share one object are rounded together. */
  off: Map<string, Discount | undefined>;
}

/** Prices each night, each guest on it and each plate by itself. Those that are `sold` keep their price. */
export function priceOf(
  terms: Terms,
  nightPrices: Map<number, number>,
  wanted: WantedStay,
  sold?: Priced,
) {
  const { slot, guests, visitors, days } = wanted;
  const tariff = slot ?? terms;
  const items = new Map<string, number>();
  const add = (item: string, price: number) => items.set(item, sold?.items.get(item) ?? price);
  const off: Priced["off"] = new Map();
  const [earned] = terms.discounts
    .filter(({ minNights }) => days >= minNights)
    .map((discount) => ({ ...discount }))
    .sort((a, b) => b.percent - a.percent);
  const each = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

  add("cleaning", terms.cleaningFee);
  for (const n of each(visitors)) add(`visitor ${n}`, terms.visitorFee);
  for (let date = wanted.date; date < wanted.date + days; date++) {
    const weekday = new Date(date * day).toUTCString().slice(0, 3);
    const isDear = (slot?.dearOn ?? ["Fri", "Sat"]).includes(weekday);
    const usual = isDear ? tariff.weekendPrice : tariff.weekdayPrice;
    const usualNight = ["Fri", "Sat"].includes(weekday) ? terms.weekendPrice : terms.weekdayPrice;
    const season = terms.seasons.find(
      ({ from, to }) => from <= written(date) && written(date) <= to,
    );
    const night = nightPrices.get(date) ?? (season && !season.closed ? season.price : usualNight);
    const raised = night > usualNight ? Math.round((usual * night) / usualNight / 100) * 100 : 0;
    const when = `${slot?.name ?? "night"} ${date}`;
    const inSeason = season?.slots.find(({ id }) => id === slot?.id)?.price;
    add(when, slot ? (inSeason ?? Math.max(usual, raised)) : night);
    const had = sold?.off.get(when);
    off.set(when, sold?.items.has(when) && days >= (had?.minNights ?? 0) ? had : earned);
    for (const n of each(guests))
      add(`${when} guest ${n}`, n > tariff.baseGuests ? terms.extraGuestFee : 0);
  }
  const units = { booking: 1, guest: guests + visitors, guest_day: guests * days + visitors };
  for (const { name, price, per } of wanted.addOns) {
    for (const n of each(units[per])) add(`add-on ${name} ${n}`, price);
  }
  const discount = sumOf(new Set(off.values()), (it) => {
    const itsNights = sumOf(off, ([item, its]) => (its === it ? items.get(item)! : 0));
    return Math.round((itsNights * (it?.percent ?? 0)) / 10_000) * 100;
  });
  const stay = sumOf(items.values(), (price) => price) - discount;
  return { items, off, stay, total: stay + Math.round(stay / 2000) * 100 };
}

/** The same items for an owner's own price. Add-ons and cleaning stay, and the days share the rest. */
export function atOwnPrice({ items: listed }: { items: Map<string, number> }, stay: number) {
  const staysApart = (item: string) => /^(add-on|cleaning)/.test(item);
  const items = new Map([...listed].map(([item, price]) => [item, staysApart(item) ? price : 0]));
  const days = [...items.keys()].filter((item) => !staysApart(item) && !/guest|visitor/.test(item));
  const rest = stay - sumOf(items.values(), (price) => price);
  const odd = rest % (100 * days.length);
  for (const item of days)
    items.set(item, (rest - odd) / days.length + (item === days[0] ? odd : 0));
  const total = stay + Math.round(stay / 2000) * 100;
  return { items, off: new Map(), stay, total, isTooLow: rest < 10_000 * days.length };
}

interface Sale extends Span {
  stay: number;
  total: number;
  policy: Terms["policy"];
  leastKept?: { stay: number; fee: number };
}

export const firstDeadline = ({ from, policy }: Pick<Sale, "from" | "policy">) =>
  countedFrom({ from }) - { flexible: 48, moderate: 168, strict: 336 }[policy] * hour;

/** What a guest who cancels now does not get back. */
export function keptOf({ stay, total, policy, from, leastKept }: Sale, now: number) {
  const hoursAhead = (countedFrom({ from }) - now) / hour;
  const isFree = hoursAhead >= { flexible: 48, moderate: 168, strict: Infinity }[policy];
  const isHalf = hoursAhead >= { flexible: Infinity, moderate: 48, strict: 336 }[policy];
  const kept = {
    stay: Math.max(leastKept?.stay ?? 0, isFree ? 0 : isHalf ? Math.floor(stay / 2) : stay),
    fee: Math.max(leastKept?.fee ?? 0, isFree ? 0 : total - stay),
  };
  return { ...kept, all: kept.stay + kept.fee };
}

export const leastAdvance = (sale: Sale, now: number) =>
  Math.max(Math.ceil(sale.total / 400) * 100, keptOf(sale, now).all);

/** The gateway takes no payment under a rupee, so none is asked for or left to pay. */
export function toAsk(due: number, wanted = due) {
  if (due <= 0 || wanted <= 0) return 0;
  return Math.max(100, wanted > due - 100 ? due : wanted);
}

interface Outcome extends Record<"stay" | "total" | "paid" | "refunded" | "absorbed", number> {
  cancellationFee?: number;
}

export function ownersShare({
  stay,
  total,
  paid,
  refunded,
  absorbed,
  cancellationFee = total,
}: Outcome) {
  const missing = total - paid + refunded - absorbed;
  const kept = Math.max(0, stay - Math.max(missing, total - cancellationFee));
  return kept - Math.ceil(kept / 10);
}

export function sumOf<Item>(items: Iterable<Item>, amount: (item: Item) => number) {
  let total = 0;
  for (const item of items) total += amount(item);
  return total;
}
