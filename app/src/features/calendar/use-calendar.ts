import { getHostCalendar } from "@amrai/core/contract/calendar";
import { getTimeline } from "@amrai/core/contract/diary";
import { addDays, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { useApiQuery, usePagedQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";

/** With the months on both sides, so that turning the page shows the next one at once. */
export function useHostCalendar(id: string, month?: IsoDate) {
  const today = useToday();
  const shown = month ?? today;
  const query = { from: monthStart(shown, -1), to: addDays(monthStart(shown, 2), -1) };
  return useApiQuery(getHostCalendar, { params: { id }, query }, { keepPrevious: true });
}

/** From the night before, whose guests leave on the first morning shown. */
export const useTimeline = (firstDay: IsoDate) =>
  usePagedQuery(getTimeline, { query: { from: addDays(firstDay, -1) } }, { keepPrevious: true });
