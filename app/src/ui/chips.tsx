import { t } from "@amrai/core/translate";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useRef, useState } from "react";
import type { ComponentProps, ReactNode, RefAttributes } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "./button";
import type { ChoicesProps } from "./choice";
import { Icon } from "./icon";
import type { Glyph } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";
import { gutter, radius, space, touchSize, useColors } from "./theme";
import { Touchable } from "./touchable";
import type { TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: Glyph;
  selected?: boolean;
}

/** A checkbox when it is given `selected`, and otherwise a button or a link. */
export function Chip({ label, icon, selected, style, ...rest }: ChipProps) {
  const colors = useColors();
  const role = rest.role ?? (selected === undefined ? undefined : "checkbox");
  const ink = selected ? "onPrimary" : "text";
  return (
    <Touchable
      aria-checked={role === "button" ? undefined : selected}
      {...rest}
      role={role}
      style={[styles.target, rest.disabled && styles.faded, style]}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {icon && <Icon icon={icon} size={16} color={ink} />}
        <Text variant="small" weight="medium" color={ink} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Choose one. With a `columnWidth`, the chips line up in equal columns of at least that. */
export function ChipChoice<T extends string | number>(
  props: ChoicesProps<T> & { columnWidth?: number },
) {
  const { columnWidth: least } = props;
  // Without the limit, a chip that is alone on the last line would fill it.
  const inColumn = least ? { flexGrow: 1, flexBasis: least, maxWidth: least * 1.5 } : undefined;
  return (
    <Row wrap role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, icon, disabled }) => (
        <Chip
          key={value}
          role="radio"
          {...{ label, icon, disabled }}
          style={inColumn}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Row>
  );
}

/** Choose any number. */
export function ChipChoices<T extends string | number>(props: ChoicesProps<T, T[]>) {
  const chosen = props.value ?? [];
  const toggled = (value: T) =>
    chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value];
  return (
    <Row wrap role="group" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, icon, disabled }) => (
        <Chip
          key={value}
          {...{ label, icon, disabled }}
          selected={chosen.includes(value)}
          onPress={() => props.onChange(toggled(value))}
        />
      ))}
    </Row>
  );
}

/** One line that scrolls sideways, out to the screen's edges. */
export function Rail({
  gap = 2,
  ...rest
}: { gap?: number } & ComponentProps<typeof ScrollView> & RefAttributes<ScrollView>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={{ gap: space(gap), paddingHorizontal: gutter }}
      {...rest}
    />
  );
}

/** Chips can end just at the screen's edge and seem to be all, so an arrow says that more follow. */
export function ChipRail({ children }: { children: ReactNode }) {
  const { background } = useColors();
  const rail = useRef<ScrollView>(null);
  const measures = useRef({ passed: 0, shown: Infinity, all: 0 });
  const [hasMore, setHasMore] = useState(false);
  function note(measure: Partial<typeof measures.current>) {
    const { passed, shown, all } = Object.assign(measures.current, measure);
    setHasMore(passed + shown < all - gutter);
  }
  function showMore() {
    const { passed, shown } = measures.current;
    rail.current?.scrollTo({ x: passed + shown * 0.6 });
  }
  const fade = { backgroundColor: background, boxShadow: `-10px 0 8px ${background}` };
  return (
    <View>
      <Rail
        ref={rail}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => note({ passed: nativeEvent.contentOffset.x })}
        onLayout={({ nativeEvent }) => note({ shown: nativeEvent.layout.width })}
        onContentSizeChange={(all) => note({ all })}
      >
        {children}
      </Rail>
      {hasMore && (
        <View style={[styles.more, fade]}>
          <IconButton icon={ChevronRight} label={t("Scroll on")} tabIndex={-1} onPress={showMore} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchSize, minWidth: touchSize, maxWidth: 300, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space(1.5),
    minHeight: 36,
    paddingHorizontal: space(3.5),
    borderWidth: 1,
    borderRadius: radius.round,
  },
  faded: { opacity: 0.45 },
  group: { columnGap: space(2) },
  more: { position: "absolute", top: 0, bottom: 0, right: -gutter, justifyContent: "center" },
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gutter },
});
