import { idKindNames, kycStatusNames } from "@amrai/core/contract/kyc";
import type { Kyc } from "@amrai/core/contract/kyc";
import { t } from "@amrai/core/translate";
import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useNav } from "../../navigation/use-nav";
import { BankRows } from "../../shared/kyc/bank-rows";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { formatInstant } from "../../ui/dates";
import { IconBadge } from "../../ui/icon";
import { DetailRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { QueryScreen } from "../../ui/query-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { KycForm } from "./kyc-form";
import { useKyc } from "./queries";

export function KycScreen() {
  return (
    <QueryScreen query={useKyc()} title={t("KYC")} width="narrow">
      {({ kyc }) => (kyc ? <KycStatus kyc={kyc} /> : <KycForm earlier={null} />)}
    </QueryScreen>
  );
}

export function ResubmitKycScreen() {
  const nav = useNav();
  return (
    <QueryScreen query={useKyc()} title={t("KYC")} width="narrow">
      {({ kyc }) => <KycForm earlier={kyc} onSent={() => nav.backTo("Kyc")} />}
    </QueryScreen>
  );
}

const badges = {
  pending: { icon: Hourglass, tone: "warning" },
  verified: { icon: ShieldCheck, tone: "success" },
  rejected: { icon: ShieldAlert, tone: "danger" },
} as const;

function KycStatus({ kyc }: { kyc: Kyc }) {
  const nav = useNav();
  const correction = kyc.identityVerified
    ? { label: t("Change bank details"), onPress: () => nav.go("ChangeBank") }
    : { label: t("Correct and submit again"), onPress: () => nav.go("ResubmitKyc") };
  const isRejected = kyc.status === "rejected";
  const change = !isRejected && (
    <Button
      small
      variant="soft"
      label={kyc.identityVerified ? t("Change|a button") : t("Edit")}
      aria-label={kyc.identityVerified ? correction.label : t("Edit your details")}
      onPress={correction.onPress}
    />
  );
  const carryOn = { label: t("Continue"), onPress: nav.back };
  return (
    <Screen
      title={t("KYC")}
      width="narrow"
      footer={<Button {...(isRejected ? correction : carryOn)} />}
    >
      <Stack align="center" gap={2} padding={2}>
        <IconBadge {...badges[kyc.status]} size={72} />
        <Text variant="title" aria-level={2}>
          {kycStatusNames[kyc.status]}
        </Text>
        <Text color="muted" align="center">
          {explanation(kyc)}
        </Text>
      </Stack>
      {isRejected && <Notice tone="warning" title={t("What to fix")} message={kyc.reason ?? ""} />}
      <Section title={t("About you")} action={!kyc.identityVerified && change}>
        <Card>
          <DetailRow label={t("Legal name")} value={kyc.legalName} />
          <DetailRow label={t("PAN")} value={`•••• ${kyc.panLast4}`} />
          <DetailRow label={t("ID")} value={idKindNames[kyc.idKind]} />
          {kyc.status === "pending" && (
            <DetailRow label={t("Submitted")} value={formatInstant(kyc.submittedAt)} />
          )}
        </Card>
      </Section>
      <Section title={t("Bank account")} action={kyc.identityVerified && change}>
        <Card>
          <BankRows bank={kyc} />
        </Card>
      </Section>
    </Screen>
  );
}

function explanation({ status, identityVerified }: Kyc) {
  if (status === "rejected") return t("We couldn't verify these details. You can send them again.");
  if (status === "verified") return t("You can submit listings for review and receive payouts.");
  return identityVerified
    ? t("We're checking your new bank account. Payouts wait until it is verified.")
    : t(
        "We're checking your details and will let you know. Meanwhile, you can prepare your listing.",
      );
}
