import type { LucideIcon } from "lucide-react-native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { memo } from "react";
import { View } from "react-native";
import { radius, tones, useColors } from "./theme";
import type { ColorName, Tone } from "./theme";

export type Glyph = LucideIcon;

interface IconProps {
  /** A table of icons has none for a kind that is newer than the app. */
  icon: Glyph | undefined;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Shape = CircleDot,
  size = 20,
  color = "text",
  filled,
}: IconProps) {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Shape size={size} color={ink} fill={filled ? ink : "none"} strokeWidth={1.8} />
    </View>
  );
});

/** An icon on a tinted disc, to lead a row or a card. */
export function IconBadge(props: { icon: Glyph; tone?: Tone; size?: number }) {
  const { icon, tone = "success", size = 40 } = props;
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
        backgroundColor: colors[tones[tone].ground],
      }}
    >
      <Icon icon={icon} size={size / 2} color={tones[tone].ink} />
    </View>
  );
}
