import { addDays, daysBetween, monthStart, weekdayOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import type { Nights } from "@amrai/core/nights";
import { cellAt } from "../../device/drag";
import type { Drag, Point } from "../../device/drag";
import { dayHeight } from "../../ui/calendar/day-cell";

/** The nights between the ends of a drag over a month's grid, without any that are past. */
export function draggedNights(drag: Drag, month: IsoDate, today: IsoDate): Nights | undefined {
  const [start, end] = [dayAt(drag.from, drag, month), dayAt(drag.to, drag, month)];
  const [from, to] = start <= end ? [start, end] : [end, start];
  return to < today ? undefined : { from: from < today ? today : from, to };
}

/** Weeks are measured from the bottom, since the weekdays' names above them grow with the text size. */
function dayAt({ x, y }: Point, { area }: Drag, month: IsoDate) {
  const lead = weekdayOf(month);
  const days = daysBetween(month, monthStart(month, 1));
  const weeks = Math.ceil((lead + days) / 7);
  const week = cellAt(weeks, weeks - (area.height - y) / dayHeight);
  const weekday = cellAt(7, (x / area.width) * 7);
  return addDays(month, cellAt(days, week * 7 + weekday - lead));
}
