import type { IsoDate } from "./dates";
import type { Paise } from "./money";
import { isWeekendNight, slotDates } from "./stay";
import type { AddOn, Slot, Stay } from "./stay";
import { counted } from "./wording";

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

export type Price = ReturnType<typeof priceStay>;

/** The one calculation behind every quote, checkout and booking. */
export function priceStay(rates: Rates, stay: PricedStay, custom?: CustomPrices) {
  const totals = stayTotals(rates, stay, custom);
  const lines = [
    { label: stay.slot?.name ?? counted(stay.days.length, "night"), amount: totals.nightsTotal },
    { label: counted(extraGuests(rates, stay), "extra guest"), amount: totals.extraGuestTotal },
    { label: counted(stay.visitors, "day visitor"), amount: totals.visitorTotal },
    ...stay.addOns.map((addOn) => ({
      label:
        addOn.per === "booking" ? addOn.name : `${addOn.name} for ${stay.guests + stay.visitors}`,
      amount: addOnPrice(addOn, stay),
    })),
    { label: "Cleaning fee", amount: totals.cleaningFee },
    { label: "Service fee", amount: totals.serviceFee },
  ];
  return {
    ...totals,
    nights: stay.days.map((day) => ({
      date: day.date,
      price: dayPrice(rates, stay, day, custom),
    })),
    lines: lines.filter((line) => line.amount > 0),
    perHead: perHead(totals.total, stay),
    ownerPayout: ownerShare(totals, 0),
  };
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
  // Half up, to the rupee.
  const serviceFee = Math.floor((subtotal * serviceFeePercent + 5000) / 10_000) * 100;
  const total = subtotal + serviceFee;
  return { nightsTotal, cleaningFee, extraGuestTotal, visitorTotal, addOnTotal, serviceFee, total };
}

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

/** The owner earns their share of whatever part of the stay the guest does not get back. */
export function ownerShare(sale: { total: Paise; serviceFee: Paise }, refunded: Paise): Paise {
  const kept = Math.max(0, sale.total - sale.serviceFee - refunded);
  return Math.floor((kept * ownerSharePercent) / 100);
}

export const perHead = (total: Paise, party: Pick<Stay, "guests" | "visitors">): Paise =>
  Math.ceil(total / (party.guests + party.visitors));

/** Day visitors count as guests who come for one day. */
function addOnPrice({ price, per }: AddOn, { guests, visitors, days }: PricedStay): Paise {
  if (per === "booking") return price;
  return price * (guests * (per === "guest_day" ? days.length : 1) + visitors);
}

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
