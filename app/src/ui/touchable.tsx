import { useId } from "react";
import type { Ref } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  View,
  ViewStyle,
} from "react-native";
import { onKeys } from "./keys";
import { isStrayTap } from "./stray-tap";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  /** Where `onPress` leads. It makes a link that a browser can copy, or open in another tab. */
  href?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It is a button unless given another role, and dims when pressed. */
export function Touchable(props: TouchableProps) {
  const { href, role = href ? "link" : "button", style, onPress, ...rest } = props;
  const isAnchor = Platform.OS === "web" && href !== undefined && !rest.disabled;
  // A checkbox counts as another control once it is ticked, so that a double tap doesn't undo itself.
  const control = `${useId()} ${String(rest["aria-checked"])}`;
  // Being busy is no guard against a double tap, since a quick download is over between the two.
  const actsOnce = rest["aria-busy"] !== undefined;
  function press(event?: GestureResponderEvent) {
    if (!isStrayTap(control, event, actsOnce)) onPress?.();
  }
  function follow(event: GestureResponderEvent & Partial<Pick<MouseEvent, Modifier>>) {
    if (modifiers.some((key) => event[key])) return;
    event.preventDefault();
    press(event);
  }
  // The web gives the space bar only to buttons, though people expect it on checkboxes and tabs.
  const needsSpace = role !== "button" && role !== "link" && !rest.disabled;
  return (
    <Pressable
      role={role}
      onPress={isAnchor ? follow : press}
      {...(isAnchor && { href })}
      {...(needsSpace && onKeys({ " ": () => press() }))}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

/** With one of these held, a click asks the browser for a new tab or window. */
const modifiers = ["ctrlKey", "metaKey", "shiftKey"] as const;
type Modifier = (typeof modifiers)[number];

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
