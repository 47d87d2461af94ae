import { addDays, isIsoDate, monthStart } from "@amrai/core/dates";
import { calendarDaysAhead } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { t } from "@amrai/core/translate";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useDeferredValue, useState } from "react";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { dayHeight } from "../../ui/calendar/day-cell";
import { MonthHeader } from "../../ui/calendar/month-header";
import { Card } from "../../ui/card";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Loading, Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { space, useIsWide } from "../../ui/theme";
import { CalendarTools, SyncWarning } from "./calendar-tools";
import { EntryList } from "./entry-list";
import { NightGrid } from "./night-grid";
import { useHostCalendar } from "./queries";
import { SelectionBar } from "./selection-bar";

const sideWidth = 380;

/** As wide as the timeline, which it replaces for an owner of one property. */
export function PropertyMonth({ id, month: asked = "" }: { id: string; month?: string }) {
  const nav = useNav();
  const today = useToday();
  const isWide = useIsWide();
  const month = monthStart(isIsoDate(asked) ? asked : today);
  const [selection, select] = useState<Nights>();
  // The grid follows a drag at once. The bar and the list are slower to draw, so they may lag.
  const settled = useDeferredValue(selection);
  const clear = useCallback(() => select(undefined), []);
  const query = useHostCalendar(id, month, selection);

  const calendar = query.data;
  // The last reply stays while the next one loads, and after quick turns it lacks this month.
  const shown = calendar?.nights.some(({ date }) => date === month) ? calendar : undefined;
  const actions =
    calendar &&
    (settled ? (
      <SelectionBar {...{ id, calendar }} nights={settled} onDone={clear} />
    ) : (
      <Button
        icon={Plus}
        label={t("Add a booking")}
        onPress={() => nav.go("NewOwnBooking", { propertyId: id })}
      />
    ));
  const nights = (
    <Stack gap={2} flex={isWide}>
      <MonthHeader
        month={month}
        min={addDays(today, -calendarDaysAhead)}
        max={addDays(today, calendarDaysAhead)}
        onChange={(turned) => nav.setParams({ month: turned })}
      />
      <QueryView query={{ ...query, data: shown }} skeleton={<MonthSkeleton />}>
        {(loaded) => <NightGrid calendar={loaded} {...{ month, selection, select }} />}
      </QueryView>
    </Stack>
  );
  const hasFailed = query.isError && !calendar;
  const entries = shown && <EntryList calendar={shown} {...{ id, month }} selection={settled} />;
  return (
    <Screen
      title={t("Calendar")}
      subtitle={calendar?.name}
      width="wide"
      top={<CalendarTools id={id} />}
      footer={!isWide && actions}
      onRefresh={query.refetch}
    >
      {isWide ? (
        <Row gap={8} align="flex-start">
          {nights}
          {!hasFailed && (
            <Stack gap={5} style={{ width: sideWidth }}>
              {actions && settled ? <Card>{actions}</Card> : actions}
              <SyncWarning id={id} />
              {entries}
            </Stack>
          )}
        </Row>
      ) : (
        <>
          <SyncWarning id={id} />
          {nights}
          {entries}
        </>
      )}
    </Screen>
  );
}

function MonthSkeleton() {
  return (
    <Loading gap={1}>
      {Array.from({ length: 5 }, (_, week) => (
        <Row key={week} gap={1}>
          {Array.from({ length: 7 }, (_, day) => (
            <Stack key={day} flex>
              <Skeleton height={dayHeight - space(1)} corner="medium" />
            </Stack>
          ))}
        </Row>
      ))}
    </Loading>
  );
}
