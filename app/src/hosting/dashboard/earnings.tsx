import type { Dashboard } from "@amrai/core/contract/earnings";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import { AmountLines } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { Divider } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { EarningsChart } from "./earnings-chart";

export function Earnings({ dashboard }: { dashboard: Dashboard }) {
  const { earnings, months } = dashboard;
  const other = otherEarnings(dashboard);
  return (
    <Card gap={4}>
      <Row gap={4} wrap justify="space-between" align="flex-end">
        <Figure label={t("Earned this month")} amount={earnings.thisMonth} variant="figure" />
        <Figure label={t("All time")} amount={earnings.allTime} variant="strong" />
      </Row>
      {earnings.allTime > 0 ? (
        <EarningsChart months={months} />
      ) : (
        <Text variant="small" color="muted">
          {t("Each stay counts here from the day after check-out.")}
        </Text>
      )}
      <Divider />
      <AmountLines lines={payoutLines(dashboard)} />
      {other.length > 0 && (
        <>
          <Divider />
          <Fold title={t("Other earnings")} gist={t("On top of your completed stays")}>
            <AmountLines lines={other} />
          </Fold>
        </>
      )}
    </Card>
  );
}

function Figure({
  label,
  amount,
  variant,
}: {
  label: string;
  amount: Paise;
  variant: "figure" | "strong";
}) {
  return (
    <Stack role="group" aria-label={label}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant={variant} style={{ lineHeight: space(9) }}>
        {formatRupees(amount)}
      </Text>
    </Stack>
  );
}

function payoutLines({ pendingPayouts, debt }: Dashboard) {
  const pending = { label: t("Pending payouts"), amount: pendingPayouts };
  const owed = {
    label: t("You owe Amrai"),
    amount: -debt,
    hint: t("Your statement says why. It comes out of your next payouts."),
  };
  return debt > 0 ? [pending, owed] : [pending];
}

/** What the headline and the chart leave out. */
function otherEarnings({ upcoming, cancellations, ownBookings }: Dashboard) {
  const income = (
    label: string,
    { allTime, thisMonth }: Dashboard["earnings"],
    ...notes: string[]
  ) => ({
    label,
    amount: allTime,
    hint: [t("{amount} this month", { amount: formatRupees(thisMonth) }), ...notes].join("\n"),
  });
  return [
    { label: t("Confirmed stays ahead"), amount: upcoming },
    income(t("From cancellations"), cancellations, t("Paid after check-in day")),
    income(t("Your own bookings"), ownBookings),
  ].filter((line) => line.amount !== 0);
}
