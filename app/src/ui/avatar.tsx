import { firstName } from "@amrai/core/wording";
import { Stack } from "./stack";
import { Text } from "./text";
import { radius, tones, useColors } from "./theme";

const tints = [tones.success, tones.accent, tones.info, tones.warning];

/** A person's initial, in a colour that is the same wherever they appear. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const colors = useColors();
  // Reviews and shared pages know only the first name.
  const known = firstName(name.trim());
  const [initial = "?"] = known.toUpperCase();
  const tint = (initial.charCodeAt(0) + known.length) % tints.length;
  const { ink, ground } = tints[tint] ?? tones.info;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radius.round,
        backgroundColor: colors[ground],
      }}
    >
      <Text
        weight="bold"
        color={ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.64 }}
      >
        {initial}
      </Text>
    </Stack>
  );
}
