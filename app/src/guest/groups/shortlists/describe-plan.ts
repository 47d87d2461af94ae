import type { Shortlist } from "@amrai/core/contract/shortlists";
import { t } from "@amrai/core/translate";
import { howMany } from "@amrai/core/wording";
import { formatDay, formatDays } from "../../../ui/dates";

export function describePlan(
  { checkIn, checkOut, guests }: Pick<Shortlist, "checkIn" | "checkOut" | "guests">,
  between = " · ",
) {
  const dates = checkOut
    ? formatDays(checkIn, checkOut)
    : t("Day out, {date}", { date: formatDay(checkIn) });
  return dates + between + howMany.guests(guests);
}
