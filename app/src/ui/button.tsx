import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon } from "./icon";
import type { Glyph } from "./icon";
import { CountBadge } from "./pill";
import { Text } from "./text";
import { radius, shadows, space, touchSize, useColors } from "./theme";
import type { ColorName } from "./theme";
import { Touchable } from "./touchable";
import type { TouchableProps } from "./touchable";

type Variant = "primary" | "secondary" | "soft" | "quiet" | "danger" | "quietDanger" | "link";

const variants: Record<Variant, { ink: ColorName; ground?: ColorName; edge?: ColorName }> = {
  primary: { ink: "onPrimary", ground: "primary" },
  secondary: { ink: "text", ground: "surface", edge: "outline" },
  soft: { ink: "primary", ground: "primarySoft" },
  quiet: { ink: "primary" },
  danger: { ink: "onPrimary", ground: "danger" },
  quietDanger: { ink: "danger" },
  link: { ink: "primary" },
};

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: Variant;
  icon?: Glyph;
  small?: boolean;
  /** Shows a spinner, and takes no second tap. */
  busy?: boolean;
  /** Shares its row with other buttons. */
  flex?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, variant = "primary", icon, small, busy, flex, disabled, style, ...rest } = props;
  const colors = useColors();
  const look = variants[variant];
  const ink = disabled ? "muted" : look.ink;
  const ground = look.ground && (disabled ? "sunken" : look.ground);
  return (
    <Touchable
      disabled={Boolean(disabled) || busy}
      aria-busy={busy}
      {...rest}
      style={[
        styles.button,
        small && styles.small,
        variant === "link" && styles.link,
        flex && styles.flex,
        ground && { backgroundColor: colors[ground] },
        look.edge && !disabled && { borderColor: colors[look.edge] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={colors[ink]} />}
      {icon && !busy && <Icon icon={icon} size={18} color={ink} />}
      <Text
        variant={small ? "label" : "strong"}
        color={ink}
        align={variant === "link" ? "left" : "center"}
        style={variant === "link" && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: Glyph;
  label: string;
  /** `floating` sits on a photo or a map. */
  variant?: "plain" | "outlined" | "floating";
  color?: ColorName;
  filled?: boolean;
  badge?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, variant = "plain", color, filled, badge = 0, style, ...rest } = props;
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.target, rest.disabled && styles.faded, style]}
    >
      <View
        style={[
          styles.disc,
          variant === "outlined" && { borderWidth: 1, borderColor: colors.outline },
          variant === "floating" && { backgroundColor: colors.surface, boxShadow: shadows.raised },
        ]}
      >
        <Icon icon={icon} size={variant === "plain" ? 22 : 18} color={color} filled={filled} />
      </View>
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: "row",
    gap: space(2),
    minHeight: 52,
    paddingHorizontal: space(5),
    paddingVertical: space(2),
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: "transparent",
  },
  small: { minHeight: touchSize, paddingHorizontal: space(3.5) },
  link: {
    minHeight: touchSize,
    minWidth: touchSize,
    paddingHorizontal: 0,
    alignSelf: "flex-start",
  },
  underlined: { textDecorationLine: "underline" },
  flex: { flex: 1, paddingHorizontal: space(3) },
  target: { ...centred, width: touchSize, height: touchSize, borderRadius: radius.round },
  disc: { ...centred, width: 36, height: 36, borderRadius: radius.round },
  faded: { opacity: 0.35 },
  badge: { position: "absolute", top: 2, right: 0 },
});
