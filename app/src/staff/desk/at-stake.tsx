import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { Card } from "../../ui/card";
import { Text } from "../../ui/text";

/** A sheet covers the case that it came from, so it says again what it acts on. */
export function AtStake({ subject, amount }: { subject: string; amount?: Paise | null }) {
  return (
    <Card tone="neutral" gap={0.5}>
      {typeof amount === "number" && <Text variant="figure">{formatRupees(amount)}</Text>}
      <Text selectable variant="label">
        {subject}
      </Text>
    </Card>
  );
}
