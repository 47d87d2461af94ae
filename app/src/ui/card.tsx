import { Stack } from "./stack";
import type { StackProps } from "./stack";
import { radius, space, tones, useColors } from "./theme";
import type { Tone } from "./theme";
import { Touchable } from "./touchable";

interface CardProps extends Omit<StackProps, "align" | "justify"> {
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** Makes it a link instead. */
  href?: string;
  selected?: boolean;
  tone?: Tone;
}

export function Card(props: CardProps) {
  const { gap = 3, padding = 4, flex, onPress, selected, tone, style, ...rest } = props;
  const colors = useColors();
  const ground = colors[tone ? tones[tone].ground : "surface"];
  const edge = tone ? ground : colors.border;
  const look = {
    flex: flex ? 1 : undefined,
    gap: space(gap),
    padding: space(padding),
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: radius.large,
    borderColor: selected ? colors.primary : edge,
    backgroundColor: ground,
  } as const;
  if (onPress) return <Touchable onPress={onPress} {...rest} style={[look, style]} />;
  return <Stack {...rest} style={[look, style]} />;
}
