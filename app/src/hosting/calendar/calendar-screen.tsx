import { isIsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { DayLegend } from "../../ui/calendar/day-cell";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { useIsWide } from "../../ui/theme";
import { AddBookingButton } from "./add-booking-button";
import { legend } from "./entry-looks";
import { PropertyMonth } from "./property-month";
import { useTimeline } from "./queries";
import { TimelineSkeleton } from "./skeletons";
import { TimelineHeader } from "./timeline-header";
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
