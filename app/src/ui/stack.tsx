import { View } from "react-native";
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

export function Stack({ gap, padding, align, justify, flex, style, ...rest }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && space(gap),
    padding: padding && space(padding),
    alignItems: align,
    justifyContent: justify,
    flex: flex ? 1 : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: "row", flexWrap: wrap ? "wrap" : undefined };
  return <Stack align="center" {...rest} style={[layout, style]} />;
}
