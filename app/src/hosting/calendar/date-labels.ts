import type { CalendarEntry } from "@amrai/core/contract/calendar";
import { addDays, dateInIndia, timeInIndia } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatTime, keepDatesWhole } from "@amrai/core/wording";
import { formatDay, formatInstant, nightsLabel } from "../../ui/dates";
import { isStay, takesAllOf } from "./entry-looks";

/** An entry's nights and then any check-out, a line for each. Part of a day reads by its hours. */
export function dateLines(entry: CalendarEntry): string[] {
  if (entry.slotName !== null || !takesAllOf(entry, entry.from, entry.to)) return [hoursOf(entry)];
  const checkOut = keepDatesWhole(t("Check-out {date}", { date: formatDay(addDays(entry.to, 1)) }));
  return isStay(entry) ? [nightsLabel(entry), checkOut] : [nightsLabel(entry)];
}

function hoursOf(entry: CalendarEntry) {
  const [start, end] = [new Date(entry.startsAt), new Date(entry.endsAt)];
  const isOneDay = dateInIndia(start) === dateInIndia(end);
  const until = isOneDay ? formatTime(timeInIndia(end)) : formatInstant(end);
  return keepDatesWhole(`${formatInstant(start)} – ${until}`);
}
