import type { Shortlist } from "@amrai/core/contract/shortlists";
import { counted, formatDay, formatDays } from "@amrai/core/wording";

export function describePlan({
  checkIn,
  checkOut,
  guests,
}: Pick<Shortlist, "checkIn" | "checkOut" | "guests">) {
  const dates = checkOut ? formatDays(checkIn, checkOut) : `Day out, ${formatDay(checkIn)}`;
  return `${dates} · ${counted(guests, "guest")}`;
}
