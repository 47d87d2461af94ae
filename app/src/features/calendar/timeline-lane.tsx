import type { CalendarEntry } from "@amrai/core/contract/calendar";
import type { TimelineRow } from "@amrai/core/contract/diary";
import { addDays, datesBetween, dayMs, instantAt } from "@amrai/core/dates";
import type { Instant, IsoDate } from "@amrai/core/dates";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useNav } from "../../navigation/use-nav";
import { Icon } from "../../ui/icon";
import { Pill } from "../../ui/pill";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space, tones, useColors } from "../../ui/theme";
import type { Tone } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { dateLines } from "./date-labels";
import { byImportance, clashNote, entryLooks, titleOf } from "./entry-looks";

/** One property's days, with each stay drawn from the hour that it starts to the hour that it ends. */
export function TimelineLane({
  row,
  first,
  days,
}: {
  row: TimelineRow;
  first: IsoDate;
  days: number;
}) {
  const nav = useNav();
  const colors = useColors();
  const percentAt = (instant: Instant) => {
    const share = (Date.parse(instant) - instantAt(first, "00:00").getTime()) / (days * dayMs);
    return Math.min(1, Math.max(0, share)) * 100;
  };
  const shown = row.entries.filter((entry) => percentAt(entry.startsAt) < percentAt(entry.endsAt));
  const told = shown
    .map((entry) =>
      [titleOf(entry), dateLines(entry), clashNote(entry, shown) ?? []].flat().join(", "),
    )
    .join(". ");
  return (
    <Touchable
      aria-label={`${row.name}. ${told || "Free"}`}
      onPress={() => nav.go("HostCalendar", { id: row.id, month: first })}
    >
      <Row gap={1} style={styles.name}>
        <Text variant="label" numberOfLines={1}>
          {row.name}
        </Text>
        <Icon icon={ChevronRight} size={16} color="muted" />
        {shown.some((entry) => clashNote(entry, shown)) && <Pill tone="danger" label="Clash" />}
      </Row>
      <View style={[styles.lane, { backgroundColor: colors.border, borderColor: colors.border }]}>
        {datesBetween(first, addDays(first, days)).map((date) => (
          <View key={date} style={{ flex: 1, backgroundColor: colors.surface }} />
        ))}
        {byImportance(shown)
          .reverse()
          .map((entry, index) => (
            <Bar
              key={index}
              {...{ entry, days }}
              tone={clashNote(entry, shown) ? "danger" : entryLooks[entry.kind].tone}
              from={percentAt(entry.startsAt)}
              to={percentAt(entry.endsAt)}
            />
          ))}
      </View>
    </Touchable>
  );
}

interface BarProps {
  entry: CalendarEntry;
  tone: Tone;
  /** In percent of a lane that is `days` long. */
  from: number;
  to: number;
  days: number;
}

function Bar({ entry, tone, from, to, days }: BarProps) {
  const fitsName = ((to - from) / 100) * days > 0.75;
  const colors = useColors();
  const { ink, ground } = tones[tone];
  const look = { backgroundColor: colors[ground], borderColor: colors[ink] };
  return (
    <View style={[styles.bar, look, { left: `${from}%`, width: `${to - from}%` }]}>
      <Text
        variant="caption"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {fitsName && titleOf(entry)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingBottom: space(1) },
  lane: {
    flexDirection: "row",
    gap: 1,
    height: 48,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.medium,
  },
  bar: {
    position: "absolute",
    top: 7,
    bottom: 7,
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.small,
  },
  title: { marginHorizontal: space(1.5) },
});
