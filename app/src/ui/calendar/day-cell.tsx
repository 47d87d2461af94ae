import type { IsoDate } from "@amrai/core/dates";
import { formatDay } from "@amrai/core/wording";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { onKeys } from "../keys";
import { Row } from "../stack";
import { Text } from "../text";
import { radius, space, useColors } from "../theme";
import type { ColorName } from "../theme";
import { Touchable } from "../touchable";

export type DayTone =
  "taken" | "booked" | "held" | "blocked" | "elsewhere" | "clash" | "custom" | "partTaken";

export interface DayLook {
  /** A few characters under the number, such as a price. */
  caption?: string;
  /** What a screen reader says after the date, in place of the caption. */
  hint?: string;
  tone?: DayTone;
  disabled?: boolean;
}

export interface DayActions {
  press: (date: IsoDate) => void;
  moveFocus: (from: IsoDate, days: number) => void;
  register: (date: IsoDate, cell: View | null) => void;
}

interface DayCellProps extends DayLook {
  date: IsoDate;
  place: "alone" | "first" | "between" | "last" | undefined;
  isToday: boolean;
  isTabStop: boolean;
  actions: DayActions;
}

export const dayHeight = 54;

const paints: Record<DayTone, { ink: ColorName; ground?: ColorName; isStruck?: boolean }> = {
  taken: { ink: "muted", isStruck: true },
  booked: { ink: "primary", ground: "primarySoft" },
  held: { ink: "warning", ground: "warningSoft" },
  blocked: { ink: "muted", ground: "sunken", isStruck: true },
  elsewhere: { ink: "info", ground: "infoSoft" },
  clash: { ink: "danger", ground: "dangerSoft" },
  custom: { ink: "accent" },
  partTaken: { ink: "text" },
};

/** Takes only plain values, so that a drag redraws just the days that it crosses. */
export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, caption, hint = caption, tone, disabled, place, isToday, actions } = props;
  const colors = useColors();
  const paint = tone && paints[tone];
  const isEnd = place !== undefined && place !== "between";
  const ink = isEnd ? "onPrimary" : paint?.ink;
  const ground = isEnd ? "primary" : paint?.ground;
  const move = (days: number) => () => actions.moveFocus(date, days);
  return (
    <Touchable
      ref={(cell) => actions.register(date, disabled ? null : cell)}
      testID={`day-${date}`}
      aria-label={[formatDay(date), hint, place && "selected"].filter(Boolean).join(", ")}
      tabIndex={props.isTabStop ? 0 : -1}
      disabled={disabled}
      onPress={() => actions.press(date)}
      {...onKeys({
        ArrowLeft: move(-1),
        ArrowRight: move(1),
        ArrowUp: move(-7),
        ArrowDown: move(7),
      })}
      style={[styles.cell, disabled && !place && !ground && styles.faded]}
    >
      {place && (
        <View
          style={[
            styles.band,
            bands[place],
            { backgroundColor: colors.primarySoft, borderColor: colors.primary },
          ]}
        />
      )}
      <View
        style={[styles.face, isEnd && styles.end, ground && { backgroundColor: colors[ground] }]}
      >
        {tone === "partTaken" && <Corner />}
        <Text
          variant="label"
          weight={isToday || isEnd ? "bold" : "medium"}
          color={ink}
          maxFontSizeMultiplier={1.25}
          style={[isToday && styles.today, paint?.isStruck && !isEnd && styles.struck]}
        >
          {Number(date.slice(8))}
        </Text>
        {caption !== undefined && (
          <Text
            color={ink ?? "muted"}
            weight={tone === "custom" ? "bold" : "regular"}
            align="center"
            numberOfLines={caption.includes(" ") ? 2 : 1}
            maxFontSizeMultiplier={1.1}
            style={caption.length > 7 ? styles.longCaption : styles.caption}
          >
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

/** Says what a calendar's colours mean. */
export function DayLegend({ labels }: { labels: Partial<Record<DayTone, string>> }) {
  const colors = useColors();
  return (
    <Row wrap gap={1.5} style={{ columnGap: space(4) }}>
      {(Object.keys(labels) as DayTone[]).map((tone) => {
        const { ink, ground = "surface" } = paints[tone];
        const fill = colors[tone === "custom" ? ink : ground];
        return (
          <Row key={tone} gap={1.5}>
            <View style={[styles.swatch, { backgroundColor: fill, borderColor: colors[ink] }]}>
              {tone === "partTaken" && <Corner size={14} />}
            </View>
            <Text variant="caption" color="muted">
              {labels[tone]}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

function Corner({ size = 22 }: { size?: number }) {
  const place = { top: -size / 2, right: -size / 2, width: size, height: size };
  return <View style={[styles.corner, place, { backgroundColor: useColors().accent }]} />;
}

const bands = StyleSheet.create({
  alone: { display: "none" },
  first: { left: "50%", right: 0 },
  between: { left: 0, right: 0 },
  last: { left: 0, right: "50%" },
});

const styles = StyleSheet.create({
  cell: { flex: 1, height: dayHeight, borderRadius: radius.medium },
  faded: { opacity: 0.42 },
  band: { position: "absolute", top: 1, bottom: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  face: {
    flex: 1,
    margin: 2,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 12,
  },
  end: { marginVertical: 1 },
  today: { textDecorationLine: "underline" },
  struck: { textDecorationLine: "line-through" },
  caption: { fontSize: 10.5, lineHeight: 15 },
  longCaption: { fontSize: 8, lineHeight: 11, letterSpacing: -0.2 },
  corner: {
    position: "absolute",
    transform: [{ rotate: "45deg" }],
  },
  swatch: { width: 14, height: 14, overflow: "hidden", borderWidth: 1, borderRadius: 4 },
});
