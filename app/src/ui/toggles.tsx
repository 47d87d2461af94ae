import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import type { ChoicesProps } from "./choice";
import { Icon } from "./icon";
import type { Glyph } from "./icon";
import { ListRow } from "./list-row";
import { Stack } from "./stack";
import { radius, space, useColors } from "./theme";

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ icon, ...props }: ToggleProps & { icon?: Glyph }) {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        props.value
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.sunken, borderColor: colors.outline },
        props.value && styles.on,
        props.disabled && styles.faded,
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: props.value ? colors.surface : colors.outline }]}
      />
    </View>
  );
  return <ListRow role="switch" {...asRow(props)} icon={icon} trailing={track} />;
}

export function Checkbox(props: ToggleProps) {
  const box = <TickBox ticked={props.value} />;
  return <ListRow role="checkbox" {...asRow(props)} leading={box} trailing={null} />;
}

/** Only the picture: the row or button around it is the checkbox. */
export function TickBox({ ticked }: { ticked: boolean }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.box,
        ticked
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {ticked && <Icon icon={Check} size={17} color="onPrimary" />}
    </View>
  );
}

/** Choose one of a few that each need a line of explanation. */
export function RadioChoices<T extends string | number>(props: ChoicesProps<T>) {
  const colors = useColors();
  return (
    <Stack role="radiogroup" aria-label={props.label} gap={2}>
      {props.options.map(({ value, label, hint, icon, disabled }) => {
        const chosen = value === props.value;
        const edge = chosen ? colors.primary : colors.border;
        const dot = chosen
          ? { borderWidth: 7, borderColor: edge }
          : { borderColor: colors.outline };
        return (
          <View
            key={value}
            style={[styles.option, { borderColor: edge, backgroundColor: colors.surface }]}
          >
            <ListRow
              role="radio"
              aria-checked={chosen}
              title={label}
              subtitle={hint}
              {...{ icon, disabled }}
              onPress={() => props.onChange(value)}
              trailing={<View style={[styles.dot, dot]} />}
            />
          </View>
        );
      })}
    </Stack>
  );
}

function asRow({ label, hint, value, onChange, disabled }: ToggleProps) {
  const onPress = () => onChange(!value);
  return { title: label, subtitle: hint, "aria-checked": value, disabled, onPress };
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 1.5, borderRadius: radius.round },
  on: { alignItems: "flex-end" },
  faded: { opacity: 0.45 },
  thumb: { width: 21, height: 21, borderRadius: radius.round },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: 7,
  },
  option: { paddingHorizontal: space(4), borderWidth: 1.5, borderRadius: radius.medium },
  dot: { width: 22, height: 22, borderWidth: 1.5, borderRadius: radius.round },
});
