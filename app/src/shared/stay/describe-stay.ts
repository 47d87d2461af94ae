import type { Discount } from "@amrai/core/discounts";
import type { IsoDate } from "@amrai/core/dates";
import { counted } from "@amrai/core/wording";
import { formatDay, formatDays } from "../../ui/dates";

export function describeDates(stay: {
  checkIn: IsoDate;
  checkOut?: IsoDate;
  slotName?: string | null;
}): string {
  const { checkIn, checkOut = checkIn, slotName } = stay;
  return slotName ? `${formatDay(checkIn)} · ${slotName}` : formatDays(checkIn, checkOut);
}

export const describeParty = ({ guests, visitors }: { guests: number; visitors?: number }) =>
  counted(guests, "guest") + (visitors ? ` and ${counted(visitors, "day visitor")}` : "");

export const heldFor = (left: string) => `Your dates are held · ${left} left`;

export const describeDiscounts = (discounts: readonly Discount[]): string =>
  discounts
    .map(({ percent, minNights }) => `${percent}% off ${minNights} nights or more`)
    .join(" · ");
