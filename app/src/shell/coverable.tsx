import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { Shown } from "../api/shown";

// A browser keeps covered screens in the page, where the keyboard would still reach them. Unlike
// `visibility`, this hides one without working out the style of everything in it again.
const covered = Platform.select<object>({ web: { contentVisibility: "hidden" } });

/** Tells what is inside whether another screen or tab covers it. */
export function Coverable({ children }: { children: ReactNode }) {
  const isShown = useIsFocused();
  return (
    // The change of screen is painted first, and queries rest or wake after it.
    <Shown value={useDeferredValue(isShown)}>
      <View style={[{ flex: 1 }, !isShown && covered]}>{children}</View>
    </Shown>
  );
}
