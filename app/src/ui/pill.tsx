import { StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { Icon } from "./icon";
import type { Glyph } from "./icon";
import { Text } from "./text";
import { radius, space, tones, useColors } from "./theme";
import type { Tone } from "./theme";

/** A status in a word or two. */
export function Pill(props: { label: string; tone?: Tone; icon?: Glyph }) {
  const { label, tone = "neutral", icon } = props;
  const { ink, ground } = tones[tone];
  const colors = useColors();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
        {icon && <Icon icon={icon} size={13} color={ink} />}
        <Text variant="caption" color={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** How many things wait. Nothing shows for none. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }, style]}>
      <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: "row" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space(1),
    paddingHorizontal: space(2.5),
    paddingVertical: space(1),
    borderRadius: radius.medium,
  },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
