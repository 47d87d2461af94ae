import { randomUUID } from "node:crypto";
import type { Dice } from "../../dev/pictures/dice";
import { checkInHour, checkOutHour, dateAt, written } from "./model/arithmetic";
import type { AddOn, Dates, Slot, Terms, WantedStay } from "./model/arithmetic";

// prettier-ignore
const slots: [Slot, Slot] = [
  { id: randomUUID(), name: "Day",     hours: [10, 18], dearOn: ["Sat", "Sun"], weekdayPrice: 500_050, weekendPrice: 700_000, baseGuests: 15 },
  { id: randomUUID(), name: "Evening", hours: [19, 32], dearOn: ["Fri", "Sat"], weekdayPrice: 601_000, weekendPrice: 899_999, baseGuests: 12 },
];

const addOns: AddOn[] = [
  { id: randomUUID(), name: "Bonfire", price: 150_000, per: "booking" },
  { id: randomUUID(), name: "Barbecue", price: 45_050, per: "guest" },
  { id: randomUUID(), name: "Meals", price: 79_999, per: "guest_day" },
];

const clockTime = (hours: number) => `${String(hours % 24).padStart(2, "0")}:00`;

/** What every simulated listing offers beside its own terms. */
export const commonOffer = {
  maxGuests: 20,
  maxVisitors: 15,
  checkInTime: clockTime(checkInHour),
  checkOutTime: clockTime(checkOutHour),
  addOns,
  slots: slots.map(({ hours, dearOn: _, ...slot }) => ({
    ...slot,
    startTime: clockTime(hours[0]),
    endTime: clockTime(hours[1]),
    maxGuests: 20,
  })),
};

/** Prices run to the paisa, so that every rounding rule is met. */
export const someTerms = (dice: Dice, now: number): Terms => ({
  seasons: dice.chance(0.6) ? [someSeason(dice, now)] : [],
  discounts: [2, 3]
    .filter(() => dice.chance(0.5))
    .map((minNights) => ({ minNights, percent: dice.whole(1, 50) })),
  weekdayPrice: dice.whole(300_000, 900_000),
  weekendPrice: dice.whole(900_000, 1_500_000),
  cleaningFee: dice.pick([0, 100_000, 101_000]),
  extraGuestFee: dice.whole(0, 60_000),
  visitorFee: dice.whole(0, 30_000),
  baseGuests: dice.whole(4, 12),
  instantBook: dice.chance(0.55),
  takesAdvance: dice.chance(0.9),
  policy: dice.pick(["flexible", "moderate", "strict"] as const),
});

function someSeason(dice: Dice, now: number) {
  const first = dateAt(now) + dice.whole(1, 15);
  const price = () => dice.whole(200_000, 2_500_000);
  return {
    ...{ id: randomUUID(), name: "Festival", minNights: 1, closed: dice.chance(0.2) },
    from: written(first),
    to: written(first + dice.whole(2, 20)),
    price: price(),
    slots: slots
      .filter(() => dice.chance(0.3))
      .map(({ id }) => ({ id, price: price(), closed: dice.chance(0.3) })),
  };
}

/** Mostly within three weeks, so that people compete. A few outlast the gateway's time to refund. */
export function someDates(dice: Dice, now: number): Dates {
  const date = dateAt(now) + (dice.chance(0.04) ? dice.whole(200, 300) : dice.whole(1, 20));
  if (dice.chance(0.3)) return { date, days: 1, slot: dice.pick(slots) };
  return { date, days: dice.whole(1, 3) };
}

export const someWantedStay = (dice: Dice, dates: Dates): WantedStay => ({
  ...dates,
  guests: dice.whole(1, 20),
  visitors: !dates.slot && dice.chance(0.3) ? dice.whole(1, 15) : 0,
  addOns: addOns.filter(() => dice.chance(0.2)),
});

/** The commonest changes only add. The others take away, or are another stay altogether. */
export function someChange(dice: Dice, wanted: WantedStay, now: number): WantedStay {
  const nights = (more: number) => (wanted.slot ? 1 : Math.min(5, Math.max(1, wanted.days + more)));
  const edits: (() => Partial<WantedStay>)[] = [
    () => ({ guests: Math.min(20, wanted.guests + dice.whole(1, 6)) }),
    () => ({ addOns: [...new Set([...wanted.addOns, dice.pick(addOns)])] }),
    () => ({ days: nights(1) }),
    () => ({ days: nights(-1), guests: dice.whole(1, wanted.guests) }),
    () => ({ date: wanted.date + dice.pick([-7, -1, 1, 7]), days: nights(dice.whole(0, 1)) }),
    () => ({ slot: undefined, ...someWantedStay(dice, someDates(dice, now)) }),
  ];
  return { ...wanted, ...dice.pick(edits)() };
}

/** What an owner might ask in place of the listed price: mostly less, and now and then too little. */
export const somePrice = (dice: Dice, listed: number) =>
  dice.whole(listed >> 2, listed + (listed >> 2));

export const datesBody = ({ date, days, slot }: Dates) => ({
  checkIn: written(date),
  ...(slot ? { slotId: slot.id } : { checkOut: written(date + days) }),
});

export const stayBody = (wanted: WantedStay) => ({
  ...datesBody(wanted),
  guests: wanted.guests,
  visitors: wanted.visitors,
  addOnIds: wanted.addOns.map(({ id }) => id),
});

export const holdBody = (propertyId: string, wanted: WantedStay, expectedTotal: number) => ({
  ...stayBody(wanted),
  propertyId,
  contactPhone: "98765 43210",
  expectedTotal,
});

export const inWords = ({ date, days, slot }: Dates) =>
  `${written(date)} ${slot?.name ?? `+${days}`}`;
