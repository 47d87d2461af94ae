import type { Instant } from "@amrai/core/dates";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { useNow } from "../../api/server-clock";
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
  startsAt?: Instant;
  /** What the deadline means for whoever reads it, while it can still cancel the booking. */
  note: string;
  children?: ReactNode;
}

/** How far a booking has been paid for, while it has a balance. */
export function BalanceCard(props: BalanceCardProps) {
  const { paid = 0, due = 0, total, dueAt, startsAt, note, children } = props;
  const now = useNow();
  if (!dueAt) return null;
  const isDueInStay = startsAt && Math.max(Date.parse(dueAt), +now) >= Date.parse(startsAt);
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
        {isDueInStay ? t("The booking stands, and this balance is still to be paid.") : note}
      </Text>
      {children}
    </Card>
  );
}
