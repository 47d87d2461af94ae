import type { CalendarEntry, HostCalendar } from "@amrai/core/contract/calendar";
import { addDays, monthStart } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import type { Nights } from "@amrai/core/nights";
import { t } from "@amrai/core/translate";
import { monthName } from "@amrai/core/wording";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { memo } from "react";
import { useLanguage } from "../../api/language";
import { useNav } from "../../navigation/use-nav";
import { nightsLabel } from "../../ui/dates";
import { Divided } from "../../ui/divider";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { useIsWide } from "../../ui/theme";
import { clashNote, dateLines, entriesOn, entryLooks, titleOf } from "./entries";

interface EntryListProps {
  id: string;
  calendar: HostCalendar;
  month: IsoDate;
  selection: Nights | undefined;
}

/** The seasons, bookings and blocks of the chosen nights, or else of the whole month. */
export const EntryList = memo(function EntryList({
  id,
  calendar,
  month,
  selection,
}: EntryListProps) {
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

interface EntryRowProps {
  entry: CalendarEntry;
  propertyId: string;
  /** Says which other calendar takes the same nights, if one does. */
  clash: string | undefined;
}

function EntryRow({ entry, propertyId, clash }: EntryRowProps) {
  const nav = useNav();
  const { kind, sourceId: id } = entry;
  const { label, icon, tone } = entryLooks[kind];
  const what = kind === "held" ? t("A guest is paying") : entry.name && label;
  const heading = [what, entry.slotName].filter(Boolean).join(" · ");

  function opener() {
    if (id === null || kind === "held") return undefined;
    if (kind === "imported") return () => nav.go("CalendarSync", { id: propertyId });
    return () => nav.go(kind === "own" ? "OwnBooking" : "HostBooking", { id });
  }

  return (
    <ListRow
      leading={<IconBadge icon={clash ? CircleAlert : icon} tone={clash ? "danger" : tone} />}
      title={titleOf(entry)}
      subtitle={[heading, ...dateLines(entry), clash].filter(Boolean).join("\n")}
      onPress={opener()}
    />
  );
}
