import { addDays, datesBetween, monthStart, weekdayOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { formatMonth, weekdayNames } from "@amrai/core/wording";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "../../api/server-clock";
import { Row } from "../stack";
import { Text } from "../text";
import { space } from "../theme";
import { DayCell, dayHeight } from "./day-cell";
import type { DayActions, DayLook } from "./day-cell";

/** Both ends are included. */
interface Selection {
  from?: IsoDate;
  to?: IsoDate;
}

interface MonthGridProps {
  /** Any date in the month. */
  month: IsoDate;
  describeDay?: (date: IsoDate) => DayLook;
  selection?: Selection;
  onPressDay?: (date: IsoDate) => void;
  /** Always six weeks tall, so that nothing jumps when the month turns. */
  fixedHeight?: boolean;
}

/** One month. Tab reaches it once, and the arrow keys move between its days. */
export function MonthGrid(props: MonthGridProps) {
  const { month, describeDay, selection = {} } = props;
  const today = useToday();
  const weeks = useMemo(() => weeksOf(month), [month]);
  const actions = useDayActions(props.onPressDay);

  const dates = weeks.flat().filter((date) => date !== undefined);
  const looks = new Map(dates.map((date) => [date, describeDay?.(date)]));
  const isAmongCaptions = [...looks.values()].some((look) => look?.caption ?? look?.icon);
  const open = dates.filter((date) => !looks.get(date)?.disabled);
  const tabStop = open.find((date) => date === (selection.to ?? selection.from)) ?? open[0];

  return (
    <View role="group" aria-label={formatMonth(month)}>
      <Row aria-hidden style={styles.weekdays}>
        {weekdayNames.map((name) => (
          <Text key={name} flex variant="caption" color="muted" align="center">
            {name}
          </Text>
        ))}
      </Row>
      <View style={props.fixedHeight && styles.sixWeeks}>
        {weeks.map((week, row) => (
          <Row key={row}>
            {week.map((date, column) =>
              date ? (
                <DayCell
                  key={date}
                  {...looks.get(date)}
                  {...{ date, actions, isAmongCaptions }}
                  place={placeIn(selection, date)}
                  isToday={date === today}
                  isTabStop={date === tabStop}
                />
              ) : (
                <View key={column} style={styles.blank} />
              ),
            )}
          </Row>
        ))}
      </View>
    </View>
  );
}

/** The same object on every render, whatever handler the caller passes. */
function useDayActions(onPressDay: MonthGridProps["onPressDay"]) {
  const press = useRef(onPressDay);
  useLayoutEffect(() => {
    press.current = onPressDay;
  });
  const [actions] = useState((): DayActions => {
    const cells = new Map<IsoDate, View | null>();
    function moveFocus(from: IsoDate, days: number) {
      const to = addDays(from, days);
      const cell = cells.get(to);
      if (cell) cell.focus();
      else if (monthStart(to) === monthStart(from)) moveFocus(to, days);
    }
    return {
      press: (date) => press.current?.(date),
      register: (date, cell) => void cells.set(date, cell),
      moveFocus,
    };
  });
  return actions;
}

/** Rows of seven, with gaps before the month's first day and after its last. */
function weeksOf(month: IsoDate): (IsoDate | undefined)[][] {
  const first = monthStart(month);
  const dates = datesBetween(first, monthStart(month, 1));
  const lead = weekdayOf(first);
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    weekdayNames.map((_name, weekday) => dates[week * 7 + weekday - lead]),
  );
}

function placeIn({ from, to = from }: Selection, date: IsoDate) {
  if (!from || !to || date < from || date > to) return undefined;
  if (from === to) return "alone";
  if (date === from) return "first";
  return date === to ? "last" : "between";
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: space(2) },
  sixWeeks: { height: 6 * dayHeight },
  blank: { flex: 1 },
});
