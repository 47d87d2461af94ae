import type { Search } from "@amrai/core/contract/search";
import { counted, monthName } from "@amrai/core/wording";
import { formatDays } from "../../ui/dates";

export function describeDates({ checkIn, checkOut, weekendsIn, kind }: Search): string {
  if (weekendsIn) return `Any weekend in ${monthName(weekendsIn)}`;
  if (!checkIn) return kind === "day" ? "Any day" : "Any dates";
  return formatDays(checkIn, kind === "day" ? checkIn : (checkOut ?? checkIn));
}

export function describeParty({ guests, visitors }: Search): string {
  if (!guests) return "Add guests";
  return counted(guests, "guest") + (visitors ? `, ${counted(visitors, "visitor")}` : "");
}

export const describePlace = ({ place, bounds }: Search): string | undefined =>
  place ?? (bounds && "Map area");
