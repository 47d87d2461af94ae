import { Text as NativeText, StyleSheet } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";
import { fonts, useColors } from "./theme";
import type { ColorName } from "./theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: "left" | "center" | "right";
  /** Takes the rest of its row, and wraps there. */
  flex?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  align,
  flex,
  style,
  ...rest
}: TextProps) {
  const colors = useColors();
  const level = headingLevels[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        weight && weights[weight],
        flex && styles.flex,
        align === "center" && styles.centred,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

// Lines are tall enough for Devanagari's marks above and below.
const variants = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 31, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26, letterSpacing: -0.1 },
  figure: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 36, letterSpacing: -0.4 },
  large: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 30 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 11.5, lineHeight: 17 },
});

const headingLevels: Partial<Record<keyof typeof variants, number>> = {
  display: 1,
  title: 1,
  heading: 2,
};

const weights = StyleSheet.create({
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  bold: { fontFamily: fonts.bold },
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  flex: { flex: 1, minWidth: 0 },
  // A column that centres its children gives them no width, so a long word would run off both sides.
  centred: { maxWidth: "100%" },
});
