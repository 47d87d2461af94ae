import type { getQuote } from "@amrai/core/contract/bookings";
import type { ChangeOptions } from "@amrai/core/contract/changes";
import type { Property } from "@amrai/core/contract/property-page";
import type { RequestOf } from "@amrai/core/contract/route";
import { isIsoDate } from "@amrai/core/dates";
import { fromPrice } from "@amrai/core/search";
import { kindOf } from "@amrai/core/stay";
import type { Slot } from "@amrai/core/stay";
import type { StayChoice, StayParams } from "../../navigation/params";

export type QuoteRequest = RequestOf<typeof getQuote>["query"];

/** The pickers serve a change too, which knows only these terms of its property. */
export interface PickerProps {
  property: ChangeOptions["terms"];
  choice: StayChoice;
  onChange: (change: Partial<StayChoice>) => void;
}

export interface StayPickerProps extends PickerProps {
  property: Property;
}

const usualGuests = 2;

/** Anyone can edit an address, so whatever in it makes no sense counts as not chosen. */
export function readChoice(property: Property, params: StayParams): StayChoice {
  const slot =
    slotOf(property, params) ??
    (params.kind === "day" ? likeliestSlot(property, params) : undefined);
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

/**
 * Changes to a slot, or else to an overnight stay. The party stays whole even where it doesn't fit,
 * since only the guest can say who stays behind. A slot counts day visitors as guests.
 */
export function withSlot(
  property: Pick<Property, "slots">,
  { guests, visitors = 0 }: StayChoice,
  slotId: string,
) {
  const slot = slotOf(property, { slotId });
  const party = slot && { guests: guests + visitors, visitors: undefined };
  return { slotId: slot?.id, kind: undefined, slotKind: undefined, ...party };
}

/** The cheapest that has room for the party, as on a search's card, or else the largest. */
function likeliestSlot({ slots }: Property, { guests = 1, slotKind }: StayParams) {
  const wanted = slots.filter((slot) => kindOf(slot) === slotKind);
  const leftOut = ({ maxGuests }: Slot) => Math.max(0, guests - maxGuests);
  return (wanted.length > 0 ? wanted : [...slots]).sort(
    (a, b) => leftOut(a) - leftOut(b) || fromPrice(a) - fromPrice(b),
  )[0];
}

function asDate(text?: string) {
  return text && isIsoDate(text) ? text : undefined;
}

function asCount(count?: number) {
  return count && Number.isInteger(count) && count > 0 ? count : undefined;
}
