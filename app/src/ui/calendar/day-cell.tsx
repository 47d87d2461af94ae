import type { IsoDate } from "@amrai/core/dates";
import { currentLanguage } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useLanguage } from "../../api/language";
import { formatDay } from "../dates";
import { Icon } from "../icon";
import type { Glyph } from "../icon";
import { onKeys } from "../keys";
import { Row } from "../stack";
import { Text } from "../text";
import { radius, space, useColors } from "../theme";
import type { ColorName } from "../theme";
import { Touchable } from "../touchable";

export type DayTone =
  | "taken"
  | "booked"
  | "held"
  | "blocked"
  | "elsewhere"
  | "clash"
  | "custom"
  | "partTaken";

export interface DayLook {
  /** A few characters under the number, such as a price. */
  caption?: string;
  /** Under the number, for what has no word short enough. */
  icon?: Glyph;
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
  /** Some day of the month has a caption, so all leave room for one and their numbers line up. */
  isAmongCaptions: boolean;
  isToday: boolean;
  isTabStop: boolean;
  actions: DayActions;
}

export const dayHeight = 54;
const captionHeight = 15;
const faceRadius = 12;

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
  useLanguage();
  const paint = tone && paints[tone];
  const isEnd = place !== undefined && place !== "between";
  const ink = isEnd ? "onPrimary" : paint?.ink;
  const ground = isEnd ? "primary" : paint?.ground;
  const move = (days: number) => () => actions.moveFocus(date, days);
  return (
    <Touchable
      ref={(cell) => actions.register(date, disabled ? null : cell)}
      testID={`day-${date}`}
      aria-label={[formatDay(date), hint, place && t("selected|of a date")]
        .filter(Boolean)
        .join(", ")}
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
        {tone === "partTaken" && !place && (
          <View style={[styles.outline, { borderColor: colors.outline }]} />
        )}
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
        {props.isAmongCaptions && <Caption {...props} ink={ink ?? "muted"} />}
      </View>
    </Touchable>
  );
});

function Caption({ caption = "", icon, tone, ink }: DayLook & { ink: ColorName }) {
  const isTwoWords = caption.includes(" ");
  const size = isTwoWords ? "twoWords" : "caption";
  const isOnTile = tone && paints[tone].ground;
  if (icon) {
    return (
      <View style={styles.icon}>
        <Icon icon={icon} size={12} color={ink} />
      </View>
    );
  }
  return (
    <Text
      color={ink}
      weight={tone === "custom" ? "bold" : "regular"}
      align="center"
      numberOfLines={isTwoWords ? 2 : 1}
      maxFontSizeMultiplier={1.1}
      style={[styles[size], currentLanguage() !== "en" && roomy[size], isOnTile && styles.inset]}
    >
      {caption}
    </Text>
  );
}

/** Says what a calendar's colours mean. */
export function DayLegend({ labels }: { labels: Partial<Record<DayTone, string>> }) {
  return (
    <Row wrap gap={1.5} style={{ columnGap: space(4) }}>
      {(Object.keys(labels) as DayTone[]).map((tone) => (
        <Row key={tone} gap={1.5}>
          <Swatch tone={tone} />
          <Text variant="caption" color="muted">
            {labels[tone]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function Swatch({ tone }: { tone: DayTone }) {
  const colors = useColors();
  const { ink, ground } = paints[tone];
  if (tone === "custom") {
    return (
      <Text aria-hidden variant="caption" weight="bold" color={ink}>
        ₹
      </Text>
    );
  }
  const look = ground
    ? { backgroundColor: colors[ground], borderColor: colors[ink] }
    : { borderColor: colors.outline };
  return <View style={[styles.swatch, look]}>{tone === "partTaken" && <Corner size={12} />}</View>;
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

// Vowel marks need taller lines, and the margins give the room back.
const roomy = StyleSheet.create({
  caption: { lineHeight: captionHeight + 2, marginVertical: -1 },
  twoWords: { height: 24, marginTop: -5, marginBottom: -4, lineHeight: 12, letterSpacing: 0 },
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
    borderRadius: faceRadius,
  },
  outline: { position: "absolute", inset: 0, borderWidth: 1, borderRadius: faceRadius },
  end: { marginVertical: 1 },
  today: { textDecorationLine: "underline" },
  struck: { textDecorationLine: "line-through" },
  caption: {
    alignSelf: "stretch",
    minHeight: captionHeight,
    fontSize: 10.5,
    lineHeight: captionHeight,
  },
  // Its margins give back what it is taller by, so that the number above stays in line.
  twoWords: {
    height: 20,
    marginTop: -2,
    marginBottom: -3,
    fontSize: 8,
    lineHeight: 9,
    letterSpacing: -0.2,
  },
  inset: { marginHorizontal: 3 },
  icon: { height: captionHeight, justifyContent: "center" },
  corner: {
    position: "absolute",
    transform: [{ rotate: "45deg" }],
  },
  swatch: { width: 14, height: 14, overflow: "hidden", borderWidth: 1, borderRadius: 4 },
});
