import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { ChoicesProps } from "./choice";
import { Icon } from "./icon";
import { CountBadge } from "./pill";
import { Row } from "./stack";
import { Text } from "./text";
import { radius, space, touchSize, useColors } from "./theme";
import { Touchable } from "./touchable";

/** Tabs within a screen. They share its width, and scroll sideways when they need more. */
export function Segments<T extends string>({ label, options, value, onChange }: ChoicesProps<T>) {
  const colors = useColors();
  const track = useRef<ScrollView>(null);
  const shareBefore = options.findIndex((option) => option.value === value) / options.length;
  const showChosen = (width: number) =>
    track.current?.scrollTo({
      x: Math.max(0, width * shareBefore - 2 * touchSize),
      animated: false,
    });
  return (
    <ScrollView
      ref={track}
      onContentSizeChange={showChosen}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.track, { backgroundColor: colors.sunken }]}
      contentContainerStyle={styles.grow}
    >
      <Row role="tablist" aria-label={label} style={styles.grow}>
        {options.map((option) => {
          const selected = option.value === value;
          const ink = selected ? "primary" : "muted";
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                { borderColor: colors.sunken },
                selected && { backgroundColor: colors.raised },
              ]}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={ink} />}
              <Text variant="small" weight={selected ? "bold" : "medium"} color={ink}>
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radius.round },
  grow: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space(1.5),
    minHeight: touchSize,
    paddingHorizontal: space(2),
    borderWidth: 3,
    borderRadius: radius.round,
    outlineOffset: -2,
  },
});
