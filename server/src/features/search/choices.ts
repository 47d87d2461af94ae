import type { Search } from "@amrai/core/contract/search";
import { addDays } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { overnightDates, slotDates } from "@amrai/core/stay";
import type { StayDates } from "@amrai/core/stay";
import { wantedDates } from "@amrai/core/wanted-dates";
import type { WantedDates } from "@amrai/core/wanted-dates";
import { invalid } from "../../platform/errors";
import type { ListedSlot } from "./catalogue/listing";
import { countNights } from "./catalogue/stretches";
import type { CountedNights } from "./catalogue/stretches";

export type Dates = Pick<StayDates, "checkIn" | "checkOut" | "days">;

/** Dates that would do for a search. A day out counts as the one night of its date. */
export interface Choice extends CountedNights {
  dates: StayDates;
  /** For a slot that ends that day, and for one that ends the next, once each has been asked for. */
  ofSlots: Dates[];
}

/** Earliest first, and all equally long. None, if the search names no dates. */
export function choicesIn(search: Search, today: IsoDate): Choice[] {
  return datesIn(search, today).map(toChoice);
}

export function datesIn(search: Search, today: IsoDate): WantedDates[] {
  const wanted = wantedDates(search, today);
  if ("field" in wanted) throw invalid(wanted.field, wanted.message);
  return wanted;
}

export function toChoice({ checkIn, checkOut = addDays(checkIn, 1) }: WantedDates): Choice {
  const dates = overnightDates(checkIn, checkOut);
  const { first, end, weekendsBefore } = countNights(dates);
  return { first, end, weekendsBefore, dates, ofSlots: [] };
}

export const datesOfSlot = ({ dates, ofSlots }: Choice, slot: ListedSlot) =>
  (ofSlots[slot.endsNextDay ? 1 : 0] ??= slotDates(dates.checkIn, slot));
