import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { Card } from "../../ui/card";
import { Text } from "../../ui/text";

export interface Stakes {
  /** Names the booking, payment or listing. */
  subject: string;
  amount?: Paise | null;
  /** What its card says of it, such as a debt that is kept back, or who has taken it over. */
  details?: string[];
}

/** A sheet covers the case that it came from, so it says again what it acts on. */
export function AtStake({ subject, amount, details = [] }: Stakes) {
  return (
    <Card tone="neutral" gap={0.5}>
      {typeof amount === "number" && <Text variant="figure">{formatRupees(amount)}</Text>}
      <Text selectable variant="label">
        {subject}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="small" numberOfLines={5}>
          {detail}
        </Text>
      ))}
    </Card>
  );
}
