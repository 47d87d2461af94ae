import type { HostCalendar } from "@amrai/core/contract/calendar";
import { addDays, isIsoDate, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { calendarDaysAhead } from "@amrai/core/nights";
import type { Nights } from "@amrai/core/nights";
import { monthName } from "@amrai/core/wording";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { useToday } from "../../api/server-clock";
import { DragArea, DragRoot } from "../../device/drag-area";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { DayLegend } from "../../ui/calendar/day-cell";
import { MonthGrid } from "../../ui/calendar/month-grid";
import { MonthHeader } from "../../ui/calendar/month-header";
import { Divided } from "../../ui/divider";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Skeleton } from "../../ui/skeleton";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { CalendarTools, SyncWarning } from "./calendar-tools";
import { describeNights } from "./describe-nights";
import { draggedNights } from "./dragged-nights";
import { clashNote, entriesOn, legend } from "./entry-looks";
import { EntryRow } from "./entry-row";
import { useHostCalendar } from "./queries";
import { SelectionBar } from "./selection-bar";

export function PropertyMonth({ id, month: asked = "" }: { id: string; month?: string }) {
  const nav = useNav();
  const today = useToday();
  const month = monthStart(isIsoDate(asked) ? asked : today);
  const [selection, select] = useState<Nights>();
  const query = useHostCalendar(id, month, selection);

  const calendar = query.data;
  // After several quick turns, the answer kept from before doesn't reach this month yet.
  const reachesMonth = calendar?.nights.some(({ date }) => date === month);
  const footer =
    selection && calendar ? (
      <SelectionBar {...{ id, calendar }} nights={selection} onDone={() => select(undefined)} />
    ) : (
      <Button
        icon={Plus}
        label="Add a booking"
        onPress={() => nav.go("NewOwnBooking", { propertyId: id })}
      />
    );
  return (
    <DragRoot>
      <Screen
        title="Calendar"
        subtitle={calendar?.name}
        top={<CalendarTools id={id} />}
        footer={calendar && footer}
        onRefresh={query.refetch}
      >
        <SyncWarning id={id} />
        <Stack gap={2}>
          <MonthHeader
            month={month}
            min={addDays(today, -calendarDaysAhead)}
            max={addDays(today, calendarDaysAhead)}
            onChange={(turned) => nav.setParams({ month: turned })}
          />
          <QueryView
            query={{ ...query, data: reachesMonth ? calendar : undefined }}
            skeleton={<Skeleton height={300} />}
          >
            {(shown) => <Month calendar={shown} {...{ id, month, selection, select }} />}
          </QueryView>
        </Stack>
      </Screen>
    </DragRoot>
  );
}

interface MonthProps {
  id: string;
  calendar: HostCalendar;
  month: IsoDate;
  selection: Nights | undefined;
  select: (nights: Nights | undefined) => void;
}

function Month({ id, calendar, month, selection, select }: MonthProps) {
  const looks = useMemo(() => describeNights(calendar), [calendar]);
  const listed = entriesOn(
    calendar.entries,
    selection ?? { from: month, to: addDays(monthStart(month, 1), -1) },
  );
  const tones = [...looks].map(([date, { tone }]) => monthStart(date) === month && tone);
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
          custom: "Custom price",
          ...(tones.includes("partTaken") && { partTaken: "Partly taken" }),
          ...(tones.includes("clash") && { clash: "Taken twice" }),
        }}
      />
      {!selection && (
        <Text variant="small" color="muted">
          Tap nights, or hold and drag, to block or price.
        </Text>
      )}
      {listed.length > 0 && (
        <Section gap={0} title={selection ? "On these nights" : `In ${monthName(month)}`}>
          <Divided>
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
