import type { getQuote } from "@amrai/core/contract/bookings";
import type { Property } from "@amrai/core/contract/property-page";
import type { RequestOf } from "@amrai/core/contract/route";
import { isIsoDate } from "@amrai/core/dates";
import type { Slot } from "@amrai/core/stay";
import { formatTime } from "@amrai/core/wording";
import type { StayChoice } from "../../navigation/params";

export type QuoteRequest = RequestOf<typeof getQuote>["query"];

const usualGuests = 2;

/** Anyone can edit an address, so whatever in it makes no sense counts as not chosen. */
export function readChoice(property: Property, params: Partial<StayChoice>): StayChoice {
  const slot = slotOf(property, params);
  const checkIn = asDate(params.checkIn);
  return {
    checkIn,
    checkOut: checkIn && !slot ? asDate(params.checkOut) : undefined,
    slotId: slot?.id,
    guests: asCount(params.guests) ?? Math.min(usualGuests, (slot ?? property).maxGuests),
    visitors: slot ? undefined : asCount(params.visitors),
  };
}

/** Nothing until there is enough to price. */
export const requestOf = ({ checkIn, ...rest }: StayChoice): QuoteRequest | undefined =>
  checkIn && (rest.checkOut ?? rest.slotId) ? { checkIn, ...rest } : undefined;

export const slotOf = ({ slots }: Pick<Property, "slots">, { slotId }: { slotId?: string }) =>
  slots.find(({ id }) => id === slotId);

/** Changes to a slot, or else to an overnight stay, with no more guests than that takes. */
export function withSlot(property: Property, { guests }: StayChoice, slotId: string) {
  const slot = slotOf(property, { slotId });
  return { slotId: slot?.id, guests: Math.min(guests, (slot ?? property).maxGuests) };
}

export const slotHours = ({ startTime, endTime }: Slot): string =>
  `${formatTime(startTime)} – ${formatTime(endTime)}${endTime <= startTime ? " next day" : ""}`;

function asDate(text?: string) {
  return text && isIsoDate(text) ? text : undefined;
}

function asCount(count?: number) {
  return count && Number.isInteger(count) && count > 0 ? count : undefined;
}
