import type { Shortlist } from "@amrai/core/contract/shortlists";
import { counted, formatDay, formatDays } from "@amrai/core/wording";

export function describePlan(
  { checkIn, checkOut, guests }: Pick<Shortlist, "checkIn" | "checkOut" | "guests">,
  between = " · ",
) {
  const dates = checkOut ? formatDays(checkIn, checkOut) : `Day out, ${formatDay(checkIn)}`;
  return dates + between + counted(guests, "guest");
}
