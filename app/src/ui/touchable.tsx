import type { Ref } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, View, ViewStyle } from "react-native";
import { onKeys } from "./keys";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It is a button unless given another role, and dims when pressed. */
export function Touchable({ role = "button", style, onPress, ...rest }: TouchableProps) {
  const press = () => onPress?.();
  // The web gives the space bar only to buttons, though people expect it on checkboxes and tabs.
  const spaceBar = role !== "button" && role !== "link" && !rest.disabled;
  return (
    <Pressable
      role={role}
      onPress={press}
      {...(spaceBar && onKeys({ " ": press }))}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
