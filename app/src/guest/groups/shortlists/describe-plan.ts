import type { Shortlist } from "@amrai/core/contract/shortlists";
import { counted } from "@amrai/core/wording";
import { formatDay, formatDays } from "../../../ui/dates";

export function describePlan(
  { checkIn, checkOut, guests }: Pick<Shortlist, "checkIn" | "checkOut" | "guests">,
  between = " · ",
) {
  const dates = checkOut ? formatDays(checkIn, checkOut) : `Day out, ${formatDay(checkIn)}`;
  return dates + between + counted(guests, "guest");
}
