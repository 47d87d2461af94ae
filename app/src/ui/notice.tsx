import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { Icon } from "./icon";
import type { Glyph } from "./icon";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { radius, tones, useColors } from "./theme";
import type { Tone } from "./theme";

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  /** What to do about it, usually a link button. */
  children?: ReactNode;
}

const icons: Partial<Record<Tone, Glyph>> = {
  success: CircleCheck,
  warning: CircleAlert,
  danger: CircleAlert,
};

export function Notice({ message, title, tone = "info", icon, children }: NoticeProps) {
  const { ink, ground } = tones[tone];
  const colors = useColors();
  return (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      gap={3}
      padding={3.5}
      align="flex-start"
      style={{ borderRadius: radius.medium, backgroundColor: colors[ground] }}
    >
      <Icon icon={icon ?? icons[tone] ?? Info} color={ink} />
      <Stack flex gap={0.5}>
        {title !== undefined && (
          <Text variant="label" weight="bold" color={tone === "neutral" ? "text" : ink}>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
        {children}
      </Stack>
    </Row>
  );
}
