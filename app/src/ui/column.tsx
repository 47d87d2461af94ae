import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { Stack } from "./stack";
import type { StackProps } from "./stack";
import { gutter, widths } from "./theme";

export const ColumnWidth = createContext<keyof typeof widths>("readable");

/** Keeps content inside the screen's gutters, and centred at a readable width on a desktop. */
export function Column({ style, ...rest }: StackProps) {
  return <Stack {...rest} style={[styles.column, { maxWidth: widths[use(ColumnWidth)] }, style]} />;
}

const styles = StyleSheet.create({
  column: { width: "100%", alignSelf: "center", paddingHorizontal: gutter },
});
