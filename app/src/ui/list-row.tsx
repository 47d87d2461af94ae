import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./icon";
import type { Glyph } from "./icon";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { space } from "./theme";
import type { ColorName } from "./theme";
import { Touchable } from "./touchable";
import type { TouchableProps } from "./touchable";

interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  color?: ColorName;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  leading,
  trailing,
  ...rest
}: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon icon={icon} size={22} color={color} /> : leading}
      <Stack flex>
        <Text weight="medium" color={rest.disabled ? "muted" : color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </>
  );
  if (!rest.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...rest} style={styles.row}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} size={18} color="muted" />}
    </Touchable>
  );
}

/** A fact and its value, side by side. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row gap={4} align="flex-start">
      <Text color="muted" style={styles.label}>
        {label}
      </Text>
      <Text flex selectable weight="medium" align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space(3.5),
    minHeight: 52,
    paddingVertical: space(2.5),
  },
  label: { maxWidth: "50%" },
});
