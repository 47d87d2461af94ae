import { addDays, dayMs, minuteMs } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { periodOfNights, slotDates } from "@amrai/core/stay";
import type { Period, Slot, StayTimes } from "@amrai/core/stay";
import type { CountedNights } from "./stretches";

/** When a night or a slot starts and ends, in minutes after midnight UTC on its date. */
export interface Hours {
  readonly starts: number;
  readonly ends: number;
}

/** On this date, the minutes since 1970 are the minutes since midnight. */
const dayZero: IsoDate = "1970-01-01";
const dayMinutes = dayMs / minuteMs;

export const hoursOfNight = (times: StayTimes) =>
  inMinutes(periodOfNights(dayZero, addDays(dayZero, 1), times));

export function hoursOfSlot(slot: Slot) {
  const dates = slotDates(dayZero, slot);
  return { ...inMinutes(dates), endsNextDay: dates.checkOut > dayZero };
}

/** In minutes since 1970, as is `endOf`. */
export const startOf = ({ first }: CountedNights, { starts }: Hours) => first * dayMinutes + starts;

export const endOf = ({ end }: CountedNights, { ends }: Hours) => (end - 1) * dayMinutes + ends;

/** The day numbers of the nights whose hours overlap a period: the first, and the one after the last. */
export const nightsMeeting = (from: number, to: number, { starts, ends }: Hours) => ({
  first: Math.floor((from - ends) / dayMinutes) + 1,
  end: Math.ceil((to - starts) / dayMinutes),
});

const inMinutes = ({ startsAt, endsAt }: Period): Hours => ({
  starts: Math.round(startsAt.getTime() / minuteMs),
  ends: Math.round(endsAt.getTime() / minuteMs),
});
