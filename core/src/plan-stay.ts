import type { IsoDate } from "./dates";
import { overnightDates, slotDates, suits } from "./stay";
import type { AddOn, Slot, Stay, StayDates, StayTimes } from "./stay";
import { datesProblem, stayRuleProblem } from "./stay-rules";
import type { StayProblem, StayRules } from "./stay-rules";
import { t } from "./translate";

export interface StayRequest {
  checkIn: IsoDate;
  checkOut?: IsoDate;
  guests: number;
  slotId?: string;
  visitors?: number;
  addOnIds?: readonly string[];
}

interface Capacity {
  maxGuests: number;
  maxVisitors: number;
}

/** What a listing offers, and on what conditions. */
export interface Terms extends Capacity, Partial<StayTimes> {
  slots: readonly Slot[];
  addOns: readonly AddOn[];
  stayRules: StayRules | null;
}

/** Turns what a guest asks for into a stay that can be priced, or says why it can't be had. */
export function planStay(terms: Terms, request: StayRequest, today: IsoDate): Stay | StayProblem {
  const dates = planDates(terms, request, today);
  if ("field" in dates) return dates;

  const { guests, visitors = 0, addOnIds = [] } = request;
  const addOns = terms.addOns.filter((addOn) => addOnIds.includes(addOn.id));
  if (addOns.length < addOnIds.length) {
    return { field: "addOnIds", message: t("One of the add-ons is no longer offered.") };
  }
  const misfit = addOns.find((addOn) => !suits(addOn, dates.slot));
  if (misfit) {
    return {
      field: "addOnIds",
      message: t("{name} doesn't go with this kind of stay.", { name: misfit.name }),
    };
  }
  const stay = { ...dates, guests, visitors, addOns };
  return (
    partyProblem(terms, stay) ??
    (terms.stayRules && stayRuleProblem(terms.stayRules, stay, today)) ??
    stay
  );
}

export function partyProblem(
  capacity: Capacity,
  { slot, guests, visitors }: Pick<Stay, "slot" | "guests" | "visitors">,
): StayProblem | undefined {
  const { maxGuests } = slot ?? capacity;
  if (guests > maxGuests) {
    const message = t("There is room for only {count, plural, one {# guest} other {# guests}}.", {
      count: maxGuests,
    });
    return { field: "guests", message };
  }
  if (slot && visitors > 0) {
    return { field: "visitors", message: t("For a day out, count everyone as a guest.") };
  }
  if (visitors > capacity.maxVisitors) {
    const count = capacity.maxVisitors;
    const message =
      count > 0
        ? t("This place takes at most {count} day visitors.", { count })
        : t("This place takes no day visitors.");
    return { field: "visitors", message };
  }
  return undefined;
}

function planDates(
  terms: Terms,
  { checkIn, checkOut = checkIn, slotId }: StayRequest,
  today: IsoDate,
): StayDates | StayProblem {
  if (slotId === undefined) {
    return datesProblem(checkIn, checkOut, today) ?? overnightDates(checkIn, checkOut, terms);
  }
  const slot = terms.slots.find(({ id }) => id === slotId);
  if (!slot) return { field: "slotId", message: t("This slot is no longer offered.") };
  return datesProblem(checkIn, undefined, today) ?? slotDates(checkIn, slot);
}
