import { getStatement } from "@amrai/core/contract/earnings";
import type { Dashboard } from "@amrai/core/contract/earnings";
import { formatRupees } from "@amrai/core/money";
import { t, translated } from "@amrai/core/translate";
import Download from "lucide-react-native/icons/download";
import Landmark from "lucide-react-native/icons/landmark";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useState } from "react";
import { useNav } from "../../navigation/use-nav";
import { StatementSheet } from "../../shared/statement-sheet";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Divided } from "../../ui/divider";
import { ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Row, Stack } from "../../ui/stack";
import { space, useIsWide } from "../../ui/theme";
import { useKyc } from "../kyc/queries";
import { ArrivingToday } from "./arriving-today";
import { Earnings } from "./earnings";
import { waitingCount, WaitingRequests } from "../bookings/waiting-requests";
import { useTaxStatus } from "../tax/queries";
import { TaxPrompt } from "../tax/tax-prompt";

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
        {dashboard.failedPayouts > 0 && <FailedPayouts {...dashboard} />}
        {dashboard.stalledCalendars.map((calendar) => (
          <StalledCalendar key={calendar.id} {...calendar} />
        ))}
        {dashboard.heldPayouts > 0 && <HeldPayouts {...dashboard} />}
        {dashboard.debt > 0 && <Debt {...dashboard} />}
        <ArrivingToday />
        {isOwner && <TaxPrompt />}
        {!isWide && earnings}
        {isOwner && <MoneyLinks />}
      </Stack>
    </Row>
  );
}

function StalledCalendar({
  name,
  propertyId,
  propertyName,
}: Dashboard["stalledCalendars"][number]) {
  const nav = useNav();
  return (
    <Notice
      tone="warning"
      title={t("{name} has stopped syncing", { name })}
      message={t("Nights sold there may still be on sale at {place}.", { place: propertyName })}
    >
      <Button
        variant="link"
        label={t("Check the link")}
        onPress={() => nav.go("CalendarSync", { id: propertyId })}
      />
    </Notice>
  );
}

function FailedPayouts({ failedPayouts }: Dashboard) {
  const nav = useNav();
  return (
    <Notice
      tone="warning"
      title={t("{amount} did not reach your bank", { amount: formatRupees(failedPayouts) })}
      message={t("The money is safe, and we will try again.")}
    >
      <Button variant="link" label={t("Check your bank details")} onPress={() => nav.go("Kyc")} />
    </Notice>
  );
}

function HeldPayouts({ heldPayouts }: Dashboard) {
  const nav = useNav();
  return (
    <Notice
      tone="warning"
      title={t("We are holding {amount} of your payouts", { amount: formatRupees(heldPayouts) })}
      message={t("Each booking whose payout is held says why.")}
    >
      <Button
        variant="link"
        label={t("See unpaid bookings")}
        onPress={() => nav.go("HostBookings", { tab: "past", payout: "unpaid" })}
      />
    </Notice>
  );
}

function Debt({ debt }: Dashboard) {
  return (
    <Notice
      title={t("You owe Amrai {amount}", { amount: formatRupees(debt) })}
      message={t(
        "You were paid more than your share of a booking, which your statement names. It comes out of your next payouts.",
      )}
    />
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
