import { StyleSheet, View } from "react-native";
import type { ViewProps, ViewStyle } from "react-native";
import { space } from "./theme";

export interface StackProps extends ViewProps {
  /** In steps of 4 points, like `padding`. */
  gap?: number;
  padding?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  flex?: boolean;
}

export const Stack = (props: StackProps) => layOut(props);

export const Row = ({ wrap, ...props }: StackProps & { wrap?: boolean }) =>
  layOut(props, wrap ? styles.wrappingRow : styles.row);

/** A browser gets a sheet's style as a class, but converts any other for each view that has it. */
function layOut(props: StackProps, direction?: ViewStyle) {
  const { gap, padding, align, justify, flex, style, ...rest } = props;
  const layout = [
    direction,
    flex && styles.flex,
    gap !== undefined && { gap: space(gap) },
    padding !== undefined && { padding: space(padding) },
    align && { alignItems: align },
    justify && { justifyContent: justify },
  ];
  return <View {...rest} style={[layout, style]} />;
}

const row = { flexDirection: "row", alignItems: "center" } as const;

const styles = StyleSheet.create({
  row,
  wrappingRow: { ...row, flexWrap: "wrap" },
  flex: { flex: 1 },
});
