import { currentLanguage } from "@amrai/core/language";
import { typeScale } from "@amrai/core/look";
import { Text as NativeText, StyleSheet } from "react-native";
import type { TextProps as NativeTextProps, TextStyle } from "react-native";
import { fonts, palettes, useIsDark } from "./theme";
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
  const inks = useIsDark() ? darkInks : lightInks;
  const level = headingLevels[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        currentLanguage() !== "en" && roomy[variant],
        weight && weights[weight],
        flex && styles.flex,
        align === "center" && styles.centred,
        align && { textAlign: align },
        inks[color],
        style,
      ]}
    />
  );
}

/** A browser gets a sheet's style as a class, but converts any other for each text that has it. */
function sheetOf<Name extends string, Token>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => TextStyle,
) {
  const named = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(named) as Record<Name, TextStyle>);
}

const variants = sheetOf(typeScale, ({ weight, ...size }) => ({
  fontFamily: fonts[weight],
  ...size,
}));
// Indian scripts stack marks above and below a letter, and join letters along their tops.
const roomy = sheetOf(typeScale, ({ fontSize }) => ({
  lineHeight: Math.round(fontSize * 1.7),
  letterSpacing: 0,
}));
const weights = sheetOf(fonts, (fontFamily) => ({ fontFamily }));
const lightInks = sheetOf(palettes.light, (color) => ({ color }));
const darkInks = sheetOf(palettes.dark, (color) => ({ color }));

const headingLevels: Partial<Record<keyof typeof variants, number>> = {
  display: 1,
  title: 1,
  heading: 2,
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  flex: { flex: 1, minWidth: 0 },
  // A column that centres its children gives them no width, so a long word would run off both sides.
  centred: { maxWidth: "100%" },
});
