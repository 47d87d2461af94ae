import { addDays, datesBetween, instantAt, weekdayOf } from "./dates";
import type { ClockTime, IsoDate } from "./dates";
import type { Paise } from "./money";

export const checkInTime: ClockTime = "12:00";
export const checkOutTime: ClockTime = "10:00";
export const maxNights = 30;
export const maxDaysAhead = 365;

/** Part of a day that an owner sells. One that ends at or before its start ends the next day. */
export interface Slot {
  id: string;
  name: string;
  startTime: ClockTime;
  endTime: ClockTime;
  weekdayPrice: Paise;
  weekendPrice: Paise;
  baseGuests: number;
  maxGuests: number;
}

export const addOnUnits = ["booking", "guest", "guest_day"] as const;

export interface AddOn {
  id: string;
  name: string;
  price: Paise;
  per: (typeof addOnUnits)[number];
}

/** A stretch of time, up to but not including its end. */
export interface Period {
  startsAt: Date;
  endsAt: Date;
}

/** When a stay is, and the dates that it is charged for: its nights, or a slot's one day. */
export interface StayDates extends Period {
  checkIn: IsoDate;
  checkOut: IsoDate;
  days: readonly { date: IsoDate; weekend: boolean }[];
  slot: Slot | null;
}

export interface Stay extends StayDates {
  guests: number;
  visitors: number;
  addOns: readonly AddOn[];
}

export const periodOfNights = (checkIn: IsoDate, checkOut: IsoDate): Period => ({
  startsAt: instantAt(checkIn, checkInTime),
  endsAt: instantAt(checkOut, checkOutTime),
});

export function overnightDates(checkIn: IsoDate, checkOut: IsoDate): StayDates {
  const days = datesBetween(checkIn, checkOut).map((date) => ({
    date,
    weekend: isWeekendNight(date),
  }));
  return { checkIn, checkOut, days, slot: null, ...periodOfNights(checkIn, checkOut) };
}

export function slotDates(date: IsoDate, slot: Slot): StayDates {
  const checkOut = slot.endTime <= slot.startTime ? addDays(date, 1) : date;
  // Ending on a Saturday or Sunday covers Friday and Saturday evenings, and both weekend days.
  const weekend = isWeekendNight(addDays(checkOut, -1));
  return {
    checkIn: date,
    checkOut,
    days: [{ date, weekend }],
    slot,
    startsAt: instantAt(date, slot.startTime),
    endsAt: instantAt(checkOut, slot.endTime),
  };
}

/** Friday and Saturday nights. */
export const isWeekendNight = (date: IsoDate): boolean => weekdayOf(date) >= 5;

export const overlaps = (a: Period, b: Period): boolean =>
  a.startsAt < b.endsAt && b.startsAt < a.endsAt;
