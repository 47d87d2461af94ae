import { View } from "react-native";
import { radius, useColors } from "./theme";

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }: { value: number; label: string }) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const bar = { height: 6, borderRadius: radius.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.border }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}
