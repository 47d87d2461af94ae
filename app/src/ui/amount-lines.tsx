import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { Divider } from "./divider";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import type { ColorName } from "./theme";

interface Line {
  label: string;
  amount: Paise;
  hint?: string;
  color?: ColorName;
}

/** An itemised bill. It adds nothing up: the total comes from the server. */
export function AmountLines({ lines, total }: { lines: readonly Line[]; total?: Line }) {
  return (
    <Stack gap={2.5}>
      {lines.map((line, index) => (
        <AmountLine key={index} {...line} />
      ))}
      {total && <Divider />}
      {total && <AmountLine strong {...total} />}
    </Stack>
  );
}

export function AmountLine({ label, amount, hint, color, strong }: Line & { strong?: boolean }) {
  const variant = strong ? "strong" : "body";
  return (
    <Row gap={4} align="flex-start">
      <Stack flex>
        <Text variant={variant}>{label}</Text>
        {hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <Text variant={variant} color={color}>
        {formatRupees(amount)}
      </Text>
    </Row>
  );
}
