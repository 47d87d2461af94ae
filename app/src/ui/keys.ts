import { Platform } from "react-native";

/** Props that make a view answer a browser's keyboard, by the names in `KeyboardEvent.key`. */
export function onKeys(actions: Record<string, () => void>): object {
  const onKeyDown = (event: KeyboardEvent) => {
    const action = actions[event.key];
    if (!action) return;
    event.preventDefault();
    action();
  };
  return Platform.OS === "web" ? { onKeyDown } : {};
}
