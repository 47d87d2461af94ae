import type { Line } from "./bill-lines";
import type { IsoDate } from "./dates";
import type { Paise } from "./money";
import { isWeekendNight, slotDates } from "./stay";
import type { AddOn, Slot, Stay } from "./stay";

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
}

/** Prices that an owner has set for single nights. Slots keep their own prices. */
export type CustomPrices = Pick<ReadonlyMap<IsoDate, Paise>, "get">;

type DayRates = Pick<Rates, "weekdayPrice" | "weekendPrice">;
type PricedStay = Pick<Stay, "days" | "slot" | "guests" | "visitors" | "addOns">;

/** The lines of a stay's bill at today's prices, leaving out whatever costs nothing. */
export function priceStay(rates: Rates, stay: PricedStay, custom?: CustomPrices): Line[] {
  const { slot, days, guests, visitors } = stay;
  const totals = stayTotals(rates, stay, custom);
  const toOwner = (amount: Paise) => ({ amount, payee: "owner" as const });
  const eachDay = slot
    ? { kind: "slot" as const, id: slot.id, name: slot.name }
    : { kind: "night" as const };
  const extra = { guests: extraGuests(rates, stay), days: days.length };
  const lines: Line[] = [
    ...days.map((day) => ({
      ...eachDay,
      date: day.date,
      ...toOwner(dayPrice(rates, stay, day, custom)),
    })),
    { kind: "extra_guests", ...extra, ...toOwner(totals.extraGuestTotal) },
    { kind: "visitors", visitors, ...toOwner(totals.visitorTotal) },
    ...stay.addOns.map(({ id, name, price, per }) => {
      const addOn = { kind: "add_on" as const, id, name, price, per, heads: guests + visitors };
      return { ...addOn, ...toOwner(addOnPrice(addOn, stay)) };
    }),
    { kind: "cleaning", ...toOwner(totals.cleaningFee) },
    { kind: "service_fee", amount: totals.serviceFee, payee: "platform" },
  ];
  return lines.filter(({ amount }) => amount !== 0);
}

/** The figures of `priceStay` without its lines, light enough for search to run on every listing. */
export function stayTotals(rates: Rates, stay: PricedStay, custom?: CustomPrices) {
  let nightsTotal = 0;
  for (const day of stay.days) nightsTotal += dayPrice(rates, stay, day, custom);
  let addOnTotal = 0;
  for (const addOn of stay.addOns) addOnTotal += addOnPrice(addOn, stay);

  const { cleaningFee } = rates;
  const extraGuestTotal = extraGuests(rates, stay) * rates.extraGuestFee * stay.days.length;
  const visitorTotal = stay.visitors * rates.visitorFee;
  const subtotal = nightsTotal + cleaningFee + extraGuestTotal + visitorTotal + addOnTotal;
  const serviceFee = serviceFeeOn(subtotal, serviceFeePercent);
  const total = subtotal + serviceFee;
  return { nightsTotal, cleaningFee, extraGuestTotal, visitorTotal, addOnTotal, serviceFee, total };
}

/** Half up, to the rupee. */
export const serviceFeeOn = (stay: Paise, percent: number): Paise =>
  Math.floor((stay * percent + 5000) / 10_000) * 100;

/** What a calendar shows on a date: the price of its night, or of a slot. */
export function priceOn(
  date: IsoDate,
  rates: DayRates,
  custom: CustomPrices,
  slot: Slot | null = null,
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

function dayPrice(
  rates: DayRates,
  { slot }: Pick<Stay, "slot">,
  day: Stay["days"][number],
  custom?: CustomPrices,
) {
  return slot ? nightPrice(slot, day) : nightPrice(rates, day, custom);
}

function nightPrice(
  rates: DayRates,
  { date, weekend }: Stay["days"][number],
  custom?: CustomPrices,
): Paise {
  return custom?.get(date) ?? (weekend ? rates.weekendPrice : rates.weekdayPrice);
}

function extraGuests(rates: Rates, { slot, guests }: PricedStay) {
  return Math.max(0, guests - (slot ?? rates).baseGuests);
}
