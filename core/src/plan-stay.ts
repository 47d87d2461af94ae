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

type Party = Pick<Stay, "slot" | "guests" | "visitors">;

/** Whom a place has no room for. It words nothing, since search asks it of every listing. */
export function leftOver(capacity: Capacity, { slot, guests, visitors }: Party) {
  if (guests > (slot ?? capacity).maxGuests) return "guests";
  return visitors > (slot ? 0 : capacity.maxVisitors) ? "visitors" : undefined;
}

function partyProblem(capacity: Capacity, party: Party): StayProblem | undefined {
  const field = leftOver(capacity, party);
  if (!field) return undefined;
  if (field === "guests") {
    const message = t("There is room for only {count, plural, one {# guest} other {# guests}}.", {
      count: (party.slot ?? capacity).maxGuests,
    });
    return { field, message };
  }
  if (party.slot) return { field, message: t("For a day out, count everyone as a guest.") };
  const count = capacity.maxVisitors;
  const message =
    count > 0
      ? t("This place takes at most {count} day visitors.", { count })
      : t("This place takes no day visitors.");
  return { field, message };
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
