import { ScrollView } from "react-native";
import type { ScrollViewProps, ViewStyle } from "react-native";
import { space } from "./theme";

// A browser scrolls a field only just into view when it takes the focus, which would leave out its
// label above and the error that is about to appear below.
const roomAroundFocus = { scrollPaddingTop: space(8), scrollPaddingBottom: space(12) } as ViewStyle;

export function Scroller({ style, ...props }: ScrollViewProps) {
  return <ScrollView {...props} style={[roomAroundFocus, style]} />;
}
