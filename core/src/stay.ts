import { addDays, datesBetween, instantAt, weekdayOf } from "./dates";
import type { ClockTime, IsoDate } from "./dates";
import type { Paise } from "./money";

export interface StayTimes {
  checkInTime: ClockTime;
  checkOutTime: ClockTime;
}

/** Unless the owner sets others. Blocks, imported nights and refund deadlines always keep these. */
export const usualTimes: StayTimes = { checkInTime: "12:00", checkOutTime: "10:00" };
/** An owner's times lie between these two, so that one night never runs into the next. */
export const longestNight: StayTimes = { checkInTime: "12:00", checkOutTime: "12:00" };
export const shortestNight: StayTimes = { checkInTime: "16:00", checkOutTime: "08:00" };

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

export const slotKinds = ["day", "evening"] as const;
export const stayKinds = ["overnight", ...slotKinds] as const;
export type StayKind = (typeof stayKinds)[number];

const eveningStarts: ClockTime = "16:00";

export function kindOf(slot: Pick<Slot, "startTime"> | null | undefined): StayKind {
  if (!slot) return "overnight";
  return slot.startTime < eveningStarts ? "day" : "evening";
}

export const addOnUnits = ["booking", "guest", "guest_day"] as const;

export interface AddOn {
  id: string;
  name: string;
  price: Paise;
  per: (typeof addOnUnits)[number];
  /** What is included, or the menu. */
  description?: string;
  /** Without this, it goes with every kind. */
  goesWith?: StayKind[];
}

export const suits = ({ goesWith }: AddOn, slot: Slot | null | undefined): boolean =>
  goesWith?.includes(kindOf(slot)) ?? true;

/** A stretch of time, up to but not including its end. */
export interface Period {
  startsAt: Date;
  endsAt: Date;
}

export interface Day {
  date: IsoDate;
  weekend: boolean;
}

/** When a stay is, and the dates that it is charged for: its nights, or a slot's one day. */
export interface StayDates extends Period {
  checkIn: IsoDate;
  checkOut: IsoDate;
  days: readonly Day[];
  slot: Slot | null;
}

export interface Stay extends StayDates {
  guests: number;
  visitors: number;
  addOns: readonly AddOn[];
}

export const periodOfNights = (
  checkIn: IsoDate,
  checkOut: IsoDate,
  times: Partial<StayTimes> = usualTimes,
): Period => ({
  startsAt: instantAt(checkIn, times.checkInTime ?? usualTimes.checkInTime),
  endsAt: instantAt(checkOut, times.checkOutTime ?? usualTimes.checkOutTime),
});

export function overnightDates(
  checkIn: IsoDate,
  checkOut: IsoDate,
  times?: Partial<StayTimes>,
): StayDates {
  const days = datesBetween(checkIn, checkOut).map((date) => ({
    date,
    weekend: isWeekendNight(date),
  }));
  return { checkIn, checkOut, days, slot: null, ...periodOfNights(checkIn, checkOut, times) };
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
