import { daysBetween } from "./dates";
import type { IsoDate } from "./dates";
import { covers } from "./seasons";
import { maxDaysAhead, maxNights } from "./stay";
import type { StayDates } from "./stay";
import { counted, formatDays } from "./wording";

/** An owner's own limits on stays. A season runs from one night to another, both included. */
export interface StayRules {
  minNights: number;
  weekendMinNights: number;
  noticeDays: number;
  seasons: { from: IsoDate; to: IsoDate; minNights: number }[];
}

export const noStayRules: StayRules = {
  minNights: 1,
  weekendMinNights: 1,
  noticeDays: 1,
  seasons: [],
};

export interface StayProblem {
  field: "checkIn" | "checkOut" | "guests" | "slotId" | "visitors" | "addOnIds";
  message: string;
}

/** The limits that hold at every property. A slot has no `checkOut` to judge. */
export function datesProblem(
  checkIn: IsoDate,
  checkOut: IsoDate | undefined,
  today: IsoDate,
): StayProblem | undefined {
  if (checkIn <= today) return { field: "checkIn", message: "Check-in is from tomorrow onwards." };
  if (daysBetween(today, checkIn) > maxDaysAhead) {
    return { field: "checkIn", message: `You can book up to ${maxDaysAhead} days ahead.` };
  }
  if (checkOut === undefined) return undefined;
  if (checkOut <= checkIn) {
    return { field: "checkOut", message: "Check-out must be after check-in." };
  }
  if (daysBetween(checkIn, checkOut) > maxNights) {
    return { field: "checkOut", message: `A stay is at most ${maxNights} nights.` };
  }
  return undefined;
}

export function stayRuleProblem(
  rules: StayRules,
  stay: StayDates,
  today: IsoDate,
): StayProblem | undefined {
  if (daysBetween(today, stay.checkIn) < rules.noticeDays) {
    const notice = counted(rules.noticeDays, "day's", "days'");
    return { field: "checkIn", message: `This place needs ${notice} notice.` };
  }
  const { nights, when } = minimumStay(rules, stay, today);
  if (stay.slot || stay.days.length >= nights) return undefined;
  return { field: "checkOut", message: `The minimum stay ${when} is ${nights} nights.` };
}

/** The longest minimum that any night of the stay falls under. */
function minimumStay(rules: StayRules, { days }: Pick<StayDates, "days">, today: IsoDate) {
  let minimum = { nights: rules.minNights, when: "here" };
  if (rules.weekendMinNights > minimum.nights && days.some((day) => day.weekend)) {
    minimum = { nights: rules.weekendMinNights, when: "over a weekend" };
  }
  for (const { from, to, minNights } of rules.seasons) {
    if (minNights > minimum.nights && days.some(({ date }) => covers({ from, to }, date))) {
      minimum = { nights: minNights, when: `for ${formatDays(from, to, today)}` };
    }
  }
  return minimum;
}
