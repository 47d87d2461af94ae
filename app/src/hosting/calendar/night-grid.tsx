import type { HostCalendar } from "@amrai/core/contract/calendar";
import { addDays, daysBetween, monthStart, weekdayOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { inLanguage } from "@amrai/core/language";
import type { Nights } from "@amrai/core/nights";
import { t } from "@amrai/core/translate";
import { useMemo } from "react";
import { useLanguage } from "../../api/language";
import { cellAt } from "../../device/drag";
import type { Drag, Point } from "../../device/drag";
import { DragArea } from "../../device/drag-area";
import { dayHeight, DayLegend } from "../../ui/calendar/day-cell";
import { MonthGrid } from "../../ui/calendar/month-grid";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { describeNights } from "./describe-nights";
import { legend } from "./entries";

interface NightGridProps {
  calendar: HostCalendar;
  month: IsoDate;
  selection: Nights | undefined;
  select: (nights: Nights | undefined) => void;
}

/** A month of nights, which are chosen by tapping or dragging. */
export function NightGrid({ calendar, month, selection, select }: NightGridProps) {
  const language = useLanguage();
  const looks = useMemo(
    () => inLanguage(language, () => describeNights(calendar)),
    [calendar, language],
  );
  const hasPartDay = [...looks].some(
    ([date, { tone }]) => monthStart(date) === month && tone === "partTaken",
  );
  return (
    <Stack gap={4}>
      <DragArea
        onDrag={(drag) => {
          const nights = draggedNights(drag, month, calendar.today);
          if (nights?.from !== selection?.from || nights?.to !== selection?.to) select(nights);
        }}
      >
        <MonthGrid
          {...{ month, selection }}
          describeDay={(date) => looks.get(date) ?? {}}
          onPressDay={(date) => select(afterTap(selection, date))}
        />
      </DragArea>
      <DayLegend
        labels={{
          ...legend,
          custom: t("Season or custom price"),
          ...(hasPartDay && { partTaken: t("Partly taken") }),
        }}
      />
      {!selection && (
        <Text variant="small" color="muted">
          {t("Tap nights, or hold and drag, to block or price.")}
        </Text>
      )}
    </Stack>
  );
}

/** A second tap on a later night makes a range, which may end in another month. */
function afterTap(selection: Nights | undefined, date: IsoDate): Nights | undefined {
  const isSingle = selection && selection.from === selection.to;
  if (!isSingle || date < selection.from) return { from: date, to: date };
  return date === selection.from ? undefined : { from: selection.from, to: date };
}

/** The nights between the ends of a drag over a month's grid, without any that are past. */
function draggedNights(drag: Drag, month: IsoDate, today: IsoDate): Nights | undefined {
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
