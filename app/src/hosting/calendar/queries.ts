import { getHostCalendar } from "@amrai/core/contract/calendar";
import { getTimeline } from "@amrai/core/contract/diary";
import { addDays, daysBetween, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { calendarDaysAhead } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { useApiQuery, usePagedQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";

/** With the months on both sides, so that turning the page shows the next one at once. */
export function useHostCalendar(id: string, month?: IsoDate, selection?: Nights) {
  const today = useToday();
  const shown = month ?? today;
  const months = { from: monthStart(shown, -1), to: addDays(monthStart(shown, 2), -1) };
  const query = selection ? widened(months, selection) : months;
  return useApiQuery(getHostCalendar, { params: { id }, query }, { keepPrevious: true });
}

/** From the night before, whose guests leave on the first morning shown. */
export const useTimeline = (firstDay: IsoDate) =>
  usePagedQuery(getTimeline, { query: { from: addDays(firstDay, -1) } }, { keepPrevious: true });

/** A selection may have begun months ago, and what can be done with it depends on all its nights. */
function widened(months: Nights, selection: Nights): Nights {
  const from = selection.from < months.from ? selection.from : months.from;
  const to = selection.to > months.to ? selection.to : months.to;
  return daysBetween(from, to) <= calendarDaysAhead ? { from, to } : months;
}
