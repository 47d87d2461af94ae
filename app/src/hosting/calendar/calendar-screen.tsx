import { addDays, datesBetween, isIsoDate, weekdayOf } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { monthName, shortMonthName, weekdayNames } from "@amrai/core/wording";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { Button, IconButton } from "../../ui/button";
import { DayLegend } from "../../ui/calendar/day-cell";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Loading, Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useIsWide } from "../../ui/theme";
import { AddBookingButton } from "./add-booking-button";
import { legend } from "./entries";
import { PropertyMonth } from "./property-month";
import { useTimeline } from "./queries";
import { TimelineLane } from "./timeline-lane";

export function CalendarScreen({
  id,
  month,
  from,
}: {
  id?: string;
  month?: string;
  from?: string;
}) {
  return id ? <PropertyMonth {...{ id, month }} /> : <Timeline {...{ month, from }} />;
}

/** A row for each property. An owner of one goes straight to its month. */
function Timeline({ month, from = "" }: { month?: string; from?: string }) {
  const nav = useNav();
  const today = useToday();
  const span = { first: isIsoDate(from) ? from : today, days: useIsWide() ? 21 : 7 };
  const timeline = useTimeline(span.first);

  const [first, second] = timeline.data?.items ?? [];
  if (first && !second) return <PropertyMonth id={first.id} month={month} />;
  const empty = (
    <EmptyState
      drawing="calendar"
      title={t("No calendar yet")}
      message={t(
        "List your farmhouse, then block dates, set prices and bring in your other bookings here.",
      )}
      action={{ label: t("Go to the dashboard"), onPress: () => nav.go("Dashboard") }}
    />
  );
  return (
    <Screen
      title={t("Calendar")}
      width="wide"
      scroll={false}
      actions={first && <AddBookingButton />}
      top={first && <TimelineHeader {...span} onTurn={(date) => nav.setParams({ from: date })} />}
    >
      <QueryList
        query={timeline}
        gap={5}
        empty={empty}
        skeleton={<TimelineSkeleton />}
        footer={first && <DayLegend labels={legend} />}
      >
        {(row) => <TimelineLane {...span} row={row} />}
      </QueryList>
    </Screen>
  );
}

interface TimelineHeaderProps {
  first: IsoDate;
  days: number;
  onTurn: (first: IsoDate) => void;
}

function TimelineHeader({ first, days, onTurn }: TimelineHeaderProps) {
  const today = useToday();
  return (
    <>
      <Row>
        <Text flex variant="strong" aria-live="polite">
          {headingOf(first, addDays(first, days - 1))}
        </Text>
        {first !== today && (
          <Button small variant="quiet" label={t("Today")} onPress={() => onTurn(today)} />
        )}
        <IconButton
          icon={ChevronLeft}
          label={t("Previous week")}
          onPress={() => onTurn(addDays(first, -7))}
        />
        <IconButton
          icon={ChevronRight}
          label={t("Next week")}
          onPress={() => onTurn(addDays(first, 7))}
        />
      </Row>
      <Row aria-hidden>
        {datesBetween(first, addDays(first, days)).map((date) => (
          <Stack key={date} flex align="center">
            <Text
              variant="caption"
              color={date === today ? "accent" : "muted"}
              maxFontSizeMultiplier={1.3}
            >
              {date === today ? t("Today") : weekdayNames[weekdayOf(date)]}
            </Text>
            <Text
              variant="strong"
              color={date === today ? "accent" : "text"}
              maxFontSizeMultiplier={1.3}
            >
              {dayOf(date)}
            </Text>
          </Stack>
        ))}
      </Row>
    </>
  );
}

/** "11 – 17 Feb". The weekdays are just below, and would not fit beside the buttons. */
function headingOf(first: IsoDate, last: IsoDate) {
  const withMonth = (date: IsoDate) => `${dayOf(date)}\u00a0${shortMonthName(date)}`;
  const isOneMonth = monthName(first) === monthName(last);
  return `${isOneMonth ? dayOf(first) : withMonth(first)}\u00a0– ${withMonth(last)}`;
}

const dayOf = (date: IsoDate) => Number(date.slice(8));

function TimelineSkeleton() {
  return (
    <Loading>
      {Array.from({ length: 4 }, (_, lane) => (
        <Stack key={lane} gap={2}>
          <Skeleton width={180} />
          <Skeleton height={48} corner="medium" />
        </Stack>
      ))}
    </Loading>
  );
}
