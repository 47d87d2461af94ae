import { getToday } from "@amrai/core/contract/diary";
import { getStatement } from "@amrai/core/contract/earnings";
import type { Dashboard } from "@amrai/core/contract/earnings";
import { t, translated } from "@amrai/core/translate";
import Download from "lucide-react-native/icons/download";
import Landmark from "lucide-react-native/icons/landmark";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useState } from "react";
import { useApiQuery } from "../../api/queries";
import { useToday } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { StatementSheet } from "../../shared/statement-sheet";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { space, useIsWide } from "../../ui/theme";
import { waitingCount, WaitingRequests } from "../bookings/waiting-requests";
import { useKyc } from "../kyc/queries";
import { useTaxStatus } from "../tax/queries";
import { StayCard } from "../today/stay-card";
import { Alerts } from "./alerts";
import { Earnings } from "./earnings";

const kycNotes = translated(() => ({
  verified: t("Verified"),
  pending: t("Payouts wait while we check it"),
  rejected: t("Payouts wait until you correct it"),
}));

export function BusinessSummary({
  dashboard,
  isOwner,
}: {
  dashboard: Dashboard;
  isOwner: boolean;
}) {
  const isWide = useIsWide();
  const earnings = isOwner && <Earnings dashboard={dashboard} />;
  return (
    <Row gap={5} align="flex-start">
      {isWide && earnings && <Stack style={{ flex: 2 }}>{earnings}</Stack>}
      <Stack flex gap={3}>
        <WaitingRequests count={waitingCount(dashboard)} />
        <Alerts {...{ dashboard, isOwner }} />
        <ArrivingToday />
        {!isWide && earnings}
        {isOwner && <MoneyLinks />}
      </Stack>
    </Row>
  );
}

function MoneyLinks() {
  const nav = useNav();
  const [downloading, setDownloading] = useState(false);
  const isTaxed = useTaxStatus().data?.isOn;
  const kycStatus = useKyc().data?.kyc?.status;
  return (
    <>
      <Card padding={1} style={{ paddingHorizontal: space(4) }}>
        <Divided>
          <ListRow
            icon={Download}
            title={t("Download statement")}
            onPress={() => setDownloading(true)}
          />
          <ListRow
            icon={Landmark}
            title={t("KYC and bank account")}
            subtitle={kycStatus && kycNotes[kycStatus]}
            onPress={() => nav.go("Kyc")}
          />
          {isTaxed && (
            <ListRow
              icon={ReceiptText}
              title={t("GST and tax")}
              subtitle={t("What is withheld, and your year")}
              onPress={() => nav.go("Tax")}
            />
          )}
        </Divided>
      </Card>
      <StatementSheet
        name="statement"
        route={getStatement}
        open={downloading}
        onClose={() => setDownloading(false)}
      />
    </>
  );
}

const mostShown = 3;

function ArrivingToday() {
  const nav = useNav();
  const arrivals = useApiQuery(getToday, { query: { date: useToday() } }).data?.arrivals ?? [];
  if (arrivals.length === 0) return null;
  const seeAll = arrivals.length > mostShown && (
    <Button
      variant="link"
      label={t("See all {count}", { count: arrivals.length })}
      onPress={() => nav.go("Today")}
    />
  );
  return (
    <Section title={t("Arriving today")} action={seeAll} gap={2}>
      {arrivals.slice(0, mostShown).map((stay) => (
        <StayCard key={stay.id} group="arrivals" stay={stay} />
      ))}
    </Section>
  );
}
