import type { Availability } from "@amrai/core/contract/property-page";
import { addDays } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatRupees, formatRupeesShort } from "@amrai/core/money";
import { planStay } from "@amrai/core/plan-stay";
import type { Terms } from "@amrai/core/plan-stay";
import { priceOn } from "@amrai/core/pricing";
import { datesProblem } from "@amrai/core/stay-rules";
import { t } from "@amrai/core/translate";
import type { StayChoice } from "../../navigation/params";
import type { DayLook } from "../../ui/calendar/day-cell";

type Dates = Pick<StayChoice, "checkIn" | "checkOut">;

/**
 * What a tap on a day gives: new dates, or the stay rule that refuses them. A check-in that has a
 * minimum stay gives both, so that the guest knows the rule before choosing a check-out.
 */
interface Outcome {
  dates?: Dates;
  rule?: string;
}

/** How each day of a guest's calendar looks and answers, given what is chosen so far. */
export function calendarDays(terms: Terms, availability: Availability, choice: StayChoice) {
  const { today } = availability;
  const { checkIn, checkOut, slotId } = choice;
  const slot = terms.slots.find(({ id }) => id === slotId);
  const { isTaken, isPartTaken } = takenDays(availability, slotId);
  const priced = availability.slots.find(({ id }) => id === slotId) ?? availability;
  const customPrices = new Map(priced.customPrices.map(({ date, price }) => [date, price]));

  // A stay ends in the morning, so it may end on the first taken date, though not beyond it.
  const openFrom = slot || checkOut ? undefined : checkIn;
  const lastCheckOut = openFrom && availability.takenNights.find((night) => night >= openFrom);
  const endsStay = (date: IsoDate) =>
    openFrom !== undefined && date > openFrom && date <= (lastCheckOut ?? date);

  function problemWith(dates: Dates & { checkIn: IsoDate }) {
    const stay = planStay(terms, { ...dates, slotId, guests: 1 }, today);
    return "field" in stay ? stay : undefined;
  }

  function describe(date: IsoDate): DayLook {
    if (datesProblem(date, undefined, today)) return { disabled: date <= today || !endsStay(date) };
    const partly = isPartTaken(date);
    // No night is paid for on the day of leaving, so it shows no price.
    if (date === checkOut)
      return {
        caption: t("Out|check-out, under a date"),
        hint: t("check-out"),
        disabled: isTaken(date),
      };
    if (isTaken(date)) {
      if (endsStay(date)) return { caption: t("Check-out only") };
      if (partly)
        return { disabled: true, tone: "partTaken", hint: t("taken, other hours are free") };
      return { disabled: true, tone: "taken", hint: t("taken|of a date") };
    }
    const price = customPrices.get(date) ?? priceOn(date, availability, slot);
    const amount = formatRupees(price);
    return {
      caption: formatRupeesShort(price),
      hint: partly ? t("{amount}, other hours are taken", { amount }) : amount,
      tone: partly ? "partTaken" : undefined,
    };
  }

  function press(date: IsoDate): Outcome {
    if (openFrom && endsStay(date)) {
      const dates = { checkIn: openFrom, checkOut: date };
      const problem = problemWith(dates);
      return problem ? { rule: problem.message } : { dates };
    }
    const problem = problemWith({ checkIn: date, checkOut: addDays(date, 1) });
    if (problem?.field === "checkIn") return { rule: problem.message };
    return { dates: { checkIn: date, checkOut: undefined }, rule: problem?.message };
  }

  return { describe, press };
}

function takenDays({ takenNights, slots }: Availability, slotId: string | undefined) {
  const ways = [{ id: undefined, takenDates: takenNights }, ...slots];
  const takenOn = (date: IsoDate) => ways.filter(({ takenDates }) => takenDates.includes(date));
  return {
    isTaken: (date: IsoDate) => takenOn(date).some(({ id }) => id === slotId),
    isPartTaken: (date: IsoDate) => ![0, ways.length].includes(takenOn(date).length),
  };
}
