import { getStatement } from "@amrai/core/contract/earnings";
import type { Dashboard } from "@amrai/core/contract/earnings";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import Download from "lucide-react-native/icons/download";
import Landmark from "lucide-react-native/icons/landmark";
import { useState } from "react";
import { useNav } from "../../navigation/use-nav";
import { Button } from "../../ui/button";
import { AmountLines } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { Divided, Divider } from "../../ui/divider";
import { lazy } from "../../ui/lazy";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { useKyc } from "./queries";
import { StatementSheet } from "./statement-sheet";
import { WaitingRequests } from "./waiting-requests";

const EarningsChart = lazy(
  async () => (await import("./earnings-chart")).EarningsChart,
  () => <Stack style={{ height: 190 }} />,
);

const kycNotes = {
  verified: "Verified",
  pending: "Payouts wait while we check it",
  rejected: "Payouts wait until you correct it",
};

export function Earnings({ dashboard }: { dashboard: Dashboard }) {
  const nav = useNav();
  const [downloading, setDownloading] = useState(false);
  const kycStatus = useKyc().data?.kyc?.status;
  const { earnings, months, failedPayouts } = dashboard;
  return (
    <Stack gap={3}>
      <WaitingRequests count={dashboard.pendingRequests} />
      {failedPayouts > 0 && (
        <Notice
          tone="warning"
          title={`${formatRupees(failedPayouts)} did not reach your bank`}
          message="The money is safe, and we will try again."
        >
          <Button variant="link" label="Check your bank details" onPress={() => nav.go("Kyc")} />
        </Notice>
      )}
      <Card gap={4}>
        <Row gap={4} wrap justify="space-between" align="flex-end">
          <Figure label="Earned this month" amount={earnings.thisMonth} variant="figure" />
          <Figure label="All time" amount={earnings.allTime} variant="strong" />
        </Row>
        {earnings.allTime > 0 ? (
          <EarningsChart months={months} />
        ) : (
          <Text variant="small" color="muted">
            Each stay counts here from the day after check-out.
          </Text>
        )}
        <Divider />
        <AmountLines
          lines={[
            { label: "Pending payouts", amount: dashboard.pendingPayouts },
            ...otherLines(dashboard),
          ]}
        />
      </Card>
      <Card padding={1} style={{ paddingHorizontal: space(4) }}>
        <Divided>
          <ListRow
            icon={Download}
            title="Download statement"
            onPress={() => setDownloading(true)}
          />
          <ListRow
            icon={Landmark}
            title="KYC and bank account"
            subtitle={kycStatus && kycNotes[kycStatus]}
            onPress={() => nav.go("Kyc")}
          />
        </Divided>
      </Card>
      <StatementSheet
        name="statement"
        route={getStatement}
        open={downloading}
        onClose={() => setDownloading(false)}
      />
    </Stack>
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

function otherLines({ upcoming, cancellations, ownBookings, debt }: Dashboard) {
  const income = (label: string, { allTime, thisMonth }: Dashboard["earnings"]) => ({
    label,
    amount: allTime,
    hint: `${formatRupees(thisMonth)} this month`,
  });
  return [
    { label: "Confirmed stays ahead", amount: upcoming },
    income("From cancellations", cancellations),
    income("Your own bookings", ownBookings),
    { label: "Refunded after payout", amount: -debt, hint: "Taken from your next payouts" },
  ].filter((line) => line.amount !== 0);
}
