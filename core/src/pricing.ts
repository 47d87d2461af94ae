import type { Line } from "./bill-lines";
import type { IsoDate } from "./dates";
import { amountOff, discountFor } from "./discounts";
import type { Discount } from "./discounts";
import { sum } from "./money";
import type { Paise } from "./money";
import { seasonPrice } from "./seasons";
import type { SeasonTerms } from "./seasons";
import { isWeekendNight, slotDates } from "./stay";
import type { AddOn, Day, Slot, Stay } from "./stay";

export const serviceFeePercent = 5;
export const ownerSharePercent = 90;

export interface Rates {
  weekdayPrice: Paise;
  weekendPrice: Paise;
  cleaningFee: Paise;
  /** For each guest above `baseGuests`, for each night or slot. */
  extraGuestFee: Paise;
  baseGuests: number;
  /** For each day visitor, once a stay. */
  visitorFee: Paise;
  seasons?: readonly SeasonTerms[];
  discounts?: readonly Discount[];
}

/** Prices that an owner has set for single nights. They come before a season's. */
export type CustomPrices = Pick<ReadonlyMap<IsoDate, Paise>, "get">;

type DayRates = Pick<Rates, "weekdayPrice" | "weekendPrice" | "seasons">;
type Fees = Pick<Rates, "cleaningFee" | "baseGuests" | "extraGuestFee" | "visitorFee">;
export type PricedStay = Pick<Stay, "days" | "slot" | "guests" | "visitors" | "addOns">;

/** The lines of a stay's bill at today's prices, leaving out whatever costs nothing. */
export function priceStay(rates: Rates, stay: PricedStay, custom?: CustomPrices): Line[] {
  const { slot, days, guests, visitors } = stay;
  const totals = stayTotals(rates, stay, custom);
  const toOwner = (amount: Paise) => ({ amount, payee: "owner" as const });
  const eachDay = slot
    ? { kind: "slot" as const, id: slot.id, name: slot.name }
    : { kind: "night" as const };
  const extra = { guests: extraGuests(rates, stay), days: days.length };
  const discount = rates.discounts && discountFor(rates.discounts, days.length);
  const lines: Line[] = [
    ...days.map((day) => ({
      ...eachDay,
      date: day.date,
      ...toOwner(dayPrice(rates, stay, day, custom)),
    })),
    ...(discount ? [{ kind: "discount" as const, ...discount, ...toOwner(-totals.discount) }] : []),
    { kind: "extra_guests", ...extra, ...toOwner(extraGuestTotal(rates, stay)) },
    { kind: "visitors", visitors, ...toOwner(visitorTotal(rates, stay)) },
    ...stay.addOns.map(({ id, name, price, per }) => {
      const addOn = { kind: "add_on" as const, id, name, price, per, heads: guests + visitors };
      return { ...addOn, ...toOwner(addOnPrice(addOn, stay)) };
    }),
    { kind: "cleaning", ...toOwner(rates.cleaningFee) },
    { kind: "service_fee", amount: totals.serviceFee, payee: "platform" },
  ];
  return lines.filter(({ amount }) => amount !== 0);
}

/** The figures of `priceStay` without its lines. */
export const stayTotals = (rates: Rates, stay: PricedStay, custom?: CustomPrices) =>
  withFees(sum(stay.days.map((day) => dayPrice(rates, stay, day, custom))), rates, stay);

/** A stay's figures, from what its nights or its slot come to. */
export function withFees(nightsTotal: Paise, rates: Rates, stay: PricedStay) {
  const longStay = rates.discounts && discountFor(rates.discounts, stay.days.length);
  const discount = longStay ? amountOff(nightsTotal, longStay) : 0;
  const subtotal = nightsTotal - discount + extrasOf(rates, stay);
  const serviceFee = serviceFeeOn(subtotal, serviceFeePercent);
  return { discount, serviceFee, total: subtotal + serviceFee };
}

/** All that the owner charges beside the nights or the slot. */
export function extrasOf(rates: Fees, stay: PricedStay): Paise {
  let total = rates.cleaningFee + extraGuestTotal(rates, stay) + visitorTotal(rates, stay);
  for (const addOn of stay.addOns) total += addOnPrice(addOn, stay);
  return total;
}

/** Half up, to the rupee. */
export const serviceFeeOn = (stay: Paise, percent: number): Paise =>
  Math.floor((stay * percent + 5000) / 10_000) * 100;

/** What a calendar shows on a date: the price of its night, or of a slot. */
export function priceOn(
  date: IsoDate,
  rates: DayRates,
  slot: Slot | null = null,
  custom?: CustomPrices,
): Paise {
  const [day = { date, weekend: isWeekendNight(date) }] = slot ? slotDates(date, slot).days : [];
  return dayPrice(rates, { slot }, day, custom);
}

/** Rounds down, as a friend's share does. */
export const perHead = (total: Paise, party: Pick<Stay, "guests" | "visitors">): Paise =>
  Math.floor(total / (party.guests + party.visitors));

/** How many times an add-on's price is paid. Day visitors count as guests who come for one day. */
export const addOnCount = (per: AddOn["per"], { guests, visitors, days }: PricedStay): number =>
  per === "booking" ? 1 : guests * (per === "guest_day" ? days.length : 1) + visitors;

const addOnPrice = ({ price, per }: AddOn, stay: PricedStay) => price * addOnCount(per, stay);

function dayPrice(rates: DayRates, { slot }: Pick<Stay, "slot">, day: Day, custom?: CustomPrices) {
  if (!slot) return nightPrice(rates, day, custom);
  // A Sunday's day slot has the weekend price, though its night has not.
  const thatNight = { date: day.date, weekend: isWeekendNight(day.date) };
  const [usual, price] = [usualPrice(rates, thatNight), nightPrice(rates, thatNight, custom)];
  return slotPrice(rates, slot, day, { usual, price });
}

export const nightPrice = (rates: DayRates, day: Day, custom?: CustomPrices): Paise =>
  custom?.get(day.date) ??
  (rates.seasons && seasonPrice(rates.seasons, day, null)) ??
  usualPrice(rates, day);

/** What the night of a slot's date costs, and what it would with no season or custom price. */
type ThatNight = Record<"price" | "usual", Paise>;

export const slotPrice = ({ seasons }: DayRates, slot: Slot, day: Day, night: ThatNight): Paise =>
  (seasons && seasonPrice(seasons, day, slot)) ?? raisedLike(usualPrice(slot, day), night);

/** A slot takes its night off sale, so on a dearer night it rises in proportion, to the rupee. */
export function raisedLike(price: Paise, night: ThatNight): Paise {
  if (night.price <= night.usual) return price;
  return Math.max(price, Math.round((price * night.price) / (night.usual * 100)) * 100);
}

const usualPrice = (rates: DayRates, { weekend }: Day) =>
  weekend ? rates.weekendPrice : rates.weekdayPrice;

const visitorTotal = (rates: Fees, stay: PricedStay) => stay.visitors * rates.visitorFee;

const extraGuestTotal = (rates: Fees, stay: PricedStay) =>
  extraGuests(rates, stay) * rates.extraGuestFee * stay.days.length;

function extraGuests(rates: Fees, { slot, guests }: PricedStay) {
  return Math.max(0, guests - (slot ?? rates).baseGuests);
}
