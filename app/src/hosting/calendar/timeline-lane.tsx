import type { TimelineRow } from "@amrai/core/contract/diary";
import { addDays, datesBetween } from "@amrai/core/dates";
import type { IsoDate } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { useNav } from "../../navigation/use-nav";
import { Icon } from "../../ui/icon";
import { Pill } from "../../ui/pill";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { radius, space, tones, useColors } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { clashNote, dateLines, entryLooks, legend, titleOf } from "./entries";
import { timelineBars } from "./timeline-bars";
import type { TimelineBar } from "./timeline-bars";

interface TimelineLaneProps {
  row: TimelineRow;
  first: IsoDate;
  days: number;
}

const barHeight = 34;
const barGap = 6;
const topOf = (track: number) => barGap + track * (barHeight + barGap);

/** One property's days, with each stay drawn from the hour that it starts to the hour that it ends. */
export function TimelineLane({ row, first, days }: TimelineLaneProps) {
  const nav = useNav();
  const colors = useColors();
  const bars = timelineBars(row.entries, first, days);
  const height = topOf(Math.max(0, ...bars.map(({ track }) => track)) + 1);
  const shown = bars.map(({ entry }) => entry);
  const spoken = shown
    .map((entry) =>
      [titleOf(entry), dateLines(entry), clashNote(entry, shown) ?? []].flat().join(", "),
    )
    .join(". ");
  return (
    <Touchable
      aria-label={`${row.name}. ${spoken || t("Free|of dates")}`}
      onPress={() => nav.go("HostCalendar", { id: row.id, month: first })}
    >
      <Row gap={1} style={styles.name}>
        <Text variant="label" numberOfLines={1}>
          {row.name}
        </Text>
        <Icon icon={ChevronRight} size={16} color="muted" />
        {shown.some((entry) => clashNote(entry, shown)) && (
          <Pill tone="danger" label={legend.clash} />
        )}
      </Row>
      <View style={[styles.lane, { backgroundColor: colors.border, borderColor: colors.border }]}>
        {datesBetween(first, addDays(first, days)).map((date) => (
          <View key={date} style={{ flex: 1, height, backgroundColor: colors.surface }} />
        ))}
        {bars.map((bar, index) => (
          <Bar key={index} {...bar} days={days} clashes={Boolean(clashNote(bar.entry, shown))} />
        ))}
      </View>
    </Touchable>
  );
}

function Bar({
  entry,
  from,
  to,
  track,
  days,
  clashes,
}: TimelineBar & { days: number; clashes: boolean }) {
  const colors = useColors();
  const { ink, ground } = tones[clashes ? "danger" : entryLooks[entry.kind].tone];
  const fitsName = to - from > 0.75;
  const look = {
    top: topOf(track),
    left: `${(from / days) * 100}%`,
    width: `${((to - from) / days) * 100}%`,
    backgroundColor: colors[ground],
    borderColor: colors[ink],
  } as const;
  return (
    <View style={[styles.bar, look, from === 0 && styles.openStart, to === days && styles.openEnd]}>
      {fitsName && (
        <Text
          variant="caption"
          color={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {titleOf(entry)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { paddingBottom: space(1) },
  lane: {
    flexDirection: "row",
    gap: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.medium,
  },
  bar: {
    position: "absolute",
    height: barHeight,
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.small,
  },
  openStart: { borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  title: { marginHorizontal: space(1.5) },
});
