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
  // The web gives the space bar only to buttons, though people expect it on checkboxes and tabs,
  // and gives Enter to a link only if it has an address.
  const needsKey = role !== "button" && !rest.disabled;
  return (
    <Pressable
      role={role}
      onPress={press}
      {...(needsKey && onKeys({ [role === "link" ? "Enter" : " "]: press }))}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
