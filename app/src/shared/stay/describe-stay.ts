import type { Discount } from "@amrai/core/discounts";
import type { IsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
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
  visitors
    ? t(
        "{guests, plural, one {# guest} other {# guests}} and {visitors, plural, one {# day visitor} other {# day visitors}}",
        { guests, visitors },
      )
    : howMany.guests(guests);

export const heldFor = (left: string) => t("Your dates are held · {time} left", { time: left });

export const describeDiscounts = (discounts: readonly Discount[]): string =>
  discounts
    .map(({ percent, minNights }) =>
      t("{percent}% off {nights} nights or more", { percent, nights: minNights }),
    )
    .join(" · ");
