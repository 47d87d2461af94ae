import type { Instant } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { ProgressBar } from "../../ui/progress-bar";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

interface BalanceCardProps {
  paid?: Paise;
  due?: Paise;
  total: Paise;
  dueAt: Instant | null | undefined;
  /** What it means for whoever reads it. */
  note: string;
  children?: ReactNode;
}

/** How far a booking has been paid for, while it has a balance. */
export function BalanceCard({ paid = 0, due = 0, total, dueAt, note, children }: BalanceCardProps) {
  if (!dueAt) return null;
  return (
    <Card>
      <Stack>
        <Text variant="label" color="muted">
          {t("Balance due by {time}", { time: formatInstant(dueAt) })}
        </Text>
        <Text variant="figure">{formatRupees(due)}</Text>
      </Stack>
      <Stack gap={1.5}>
        <ProgressBar label={t("Paid so far")} value={paid / total} />
        <Text variant="small" weight="medium">
          {t("{paid} of {total} paid", { paid: formatRupees(paid), total: formatRupees(total) })}
        </Text>
      </Stack>
      <Text variant="small" color="muted">
        {note}
      </Text>
      {children}
    </Card>
  );
}
