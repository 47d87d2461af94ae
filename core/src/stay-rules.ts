import { daysBetween } from "./dates";
import type { IsoDate } from "./dates";
import { covers } from "./seasons";
import { maxDaysAhead, maxNights } from "./stay";
import type { StayDates } from "./stay";
import { t } from "./translate";
import { formatDays } from "./wording";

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
  if (checkIn <= today)
    return { field: "checkIn", message: t("Check-in is from tomorrow onwards.") };
  if (daysBetween(today, checkIn) > maxDaysAhead) {
    return {
      field: "checkIn",
      message: t("You can book up to {days} days ahead.", { days: maxDaysAhead }),
    };
  }
  if (checkOut === undefined) return undefined;
  if (checkOut <= checkIn) {
    return { field: "checkOut", message: t("Check-out must be after check-in.") };
  }
  if (daysBetween(checkIn, checkOut) > maxNights) {
    return {
      field: "checkOut",
      message: t("A stay is at most {nights} nights.", { nights: maxNights }),
    };
  }
  return undefined;
}

export function stayRuleProblem(
  rules: StayRules,
  stay: Pick<StayDates, "checkIn" | "days" | "slot">,
  today: IsoDate,
): StayProblem | undefined {
  if (daysBetween(today, stay.checkIn) < rules.noticeDays) {
    const message = t(
      "This place needs {days, plural, one {# day's notice} other {# days' notice}}.",
      { days: rules.noticeDays },
    );
    return { field: "checkIn", message };
  }
  const minimum = minimumStay(rules, stay);
  if (stay.slot || stay.days.length >= minimum.nights) return undefined;
  return { field: "checkOut", message: minimumInWords(minimum, today) };
}

interface Minimum {
  nights: number;
  isWeekend?: boolean;
  season?: { from: IsoDate; to: IsoDate };
}

/** The longest minimum that any night of the stay falls under. */
function minimumStay(rules: StayRules, { days }: Pick<StayDates, "days">) {
  let minimum: Minimum = { nights: rules.minNights };
  if (rules.weekendMinNights > minimum.nights && days.some((day) => day.weekend)) {
    minimum = { nights: rules.weekendMinNights, isWeekend: true };
  }
  for (const { from, to, minNights } of rules.seasons) {
    if (minNights > minimum.nights && days.some(({ date }) => covers({ from, to }, date))) {
      minimum = { nights: minNights, season: { from, to } };
    }
  }
  return minimum;
}

function minimumInWords({ nights, isWeekend, season }: Minimum, today: IsoDate) {
  if (season) {
    const dates = formatDays(season.from, season.to, today);
    return t("The minimum stay for {dates} is {nights} nights.", { dates, nights });
  }
  return isWeekend
    ? t("The minimum stay over a weekend is {nights} nights.", { nights })
    : t("The minimum stay here is {nights} nights.", { nights });
}
