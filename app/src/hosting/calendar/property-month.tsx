import type { HostCalendar } from "@amrai/core/contract/calendar";
import { addDays, isIsoDate, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { inLanguage } from "@amrai/core/language";
import { calendarDaysAhead } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { t } from "@amrai/core/translate";
import { monthName } from "@amrai/core/wording";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Plus from "lucide-react-native/icons/plus";
import { memo, useCallback, useDeferredValue, useMemo, useState } from "react";
import { useLanguage } from "../../api/language";
import { useToday } from "../../api/server-clock";
import { DragArea } from "../../device/drag-area";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { DayLegend } from "../../ui/calendar/day-cell";
import { MonthGrid } from "../../ui/calendar/month-grid";
import { MonthHeader } from "../../ui/calendar/month-header";
import { Card } from "../../ui/card";
import { nightsLabel } from "../../ui/dates";
import { Divided } from "../../ui/divider";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useIsWide } from "../../ui/theme";
import { CalendarTools, SyncWarning } from "./calendar-tools";
import { describeNights } from "./describe-nights";
import { draggedNights } from "./dragged-nights";
import { clashNote, entriesOn, legend } from "./entry-looks";
import { EntryRow } from "./entry-row";
import { useHostCalendar } from "./queries";
import { SelectionBar } from "./selection-bar";
import { MonthSkeleton } from "./skeletons";

const sideWidth = 380;

/** As wide as the timeline, which it replaces for an owner of one property. */
export function PropertyMonth({ id, month: asked = "" }: { id: string; month?: string }) {
  const nav = useNav();
  const today = useToday();
  const isWide = useIsWide();
  const month = monthStart(isIsoDate(asked) ? asked : today);
  const [selection, select] = useState<Nights>();
  // The days follow a drag at once. The bar and the list follow in steps that the drag can cut.
  const settled = useDeferredValue(selection);
  const clear = useCallback(() => select(undefined), []);
  const query = useHostCalendar(id, month, selection);

  const calendar = query.data;
  // After several quick turns, the answer kept from before doesn't reach this month yet.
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
  const entries = shown && <Entries calendar={shown} {...{ id, month }} selection={settled} />;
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

interface MonthProps {
  calendar: HostCalendar;
  month: IsoDate;
  selection: Nights | undefined;
}

function NightGrid(props: MonthProps & { select: (nights: Nights | undefined) => void }) {
  const { calendar, month, selection, select } = props;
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

const Entries = memo(function Entries({
  id,
  calendar,
  month,
  selection,
}: MonthProps & { id: string }) {
  useLanguage();
  const nav = useNav();
  const nights = selection ?? { from: month, to: addDays(monthStart(month, 1), -1) };
  const listed = entriesOn(calendar.entries, nights);
  const seasons = calendar.seasons.filter(({ from, to }) => from <= nights.to && nights.from <= to);
  const isWide = useIsWide();
  // Under a phone's month an empty list says nothing, but beside a wide one it would leave a hole.
  if (listed.length + seasons.length === 0 && !isWide) return null;
  return (
    <Section
      gap={0}
      title={selection ? t("On these nights") : t("In {month}", { month: monthName(month) })}
      hint={listed.length === 0 ? t("Nothing is booked or blocked.") : undefined}
    >
      <Divided>
        {seasons.map((season) => (
          <ListRow
            key={season.id}
            leading={<IconBadge tone="accent" icon={CalendarRange} />}
            title={season.name}
            subtitle={nightsLabel(season)}
            onPress={() => nav.go("Seasons", { id })}
          />
        ))}
        {listed.map((entry) => (
          <EntryRow
            key={`${entry.sourceId ?? ""} ${entry.startsAt}`}
            entry={entry}
            propertyId={id}
            clash={clashNote(entry, calendar.entries)}
          />
        ))}
      </Divided>
    </Section>
  );
});

/** A second tap on a later night makes a range, which may end in another month. */
function afterTap(selection: Nights | undefined, date: IsoDate): Nights | undefined {
  const isSingle = selection && selection.from === selection.to;
  if (!isSingle || date < selection.from) return { from: date, to: date };
  return date === selection.from ? undefined : { from: selection.from, to: date };
}
