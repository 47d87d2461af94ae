import type { IsoDate } from "./dates";
import { overnightDates, slotDates, suits } from "./stay";
import type { AddOn, Slot, Stay, StayDates, StayTimes } from "./stay";
import { datesProblem, stayRuleProblem } from "./stay-rules";
import type { StayProblem, StayRules } from "./stay-rules";
import { counted } from "./wording";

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
    return { field: "addOnIds", message: "One of the add-ons is no longer offered." };
  }
  const misfit = addOns.find((addOn) => !suits(addOn, dates.slot));
  if (misfit) {
    return { field: "addOnIds", message: `${misfit.name} doesn't go with this kind of stay.` };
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
    return { field: "guests", message: `There is room for only ${counted(maxGuests, "guest")}.` };
  }
  if (slot && visitors > 0) {
    return { field: "visitors", message: "For a day out, count everyone as a guest." };
  }
  if (visitors > capacity.maxVisitors) {
    const most = capacity.maxVisitors > 0 ? `at most ${capacity.maxVisitors}` : "no";
    return { field: "visitors", message: `This place takes ${most} day visitors.` };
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
  if (!slot) return { field: "slotId", message: "This slot is no longer offered." };
  return datesProblem(checkIn, undefined, today) ?? slotDates(checkIn, slot);
}
