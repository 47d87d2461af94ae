import { idKindNames, kycStatusNames } from "@amrai/core/contract/kyc";
import type { Kyc } from "@amrai/core/contract/kyc";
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
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const badges = {
  pending: { icon: Hourglass, tone: "warning" },
  verified: { icon: ShieldCheck, tone: "success" },
  rejected: { icon: ShieldAlert, tone: "danger" },
} as const;

export function KycStatus({ kyc }: { kyc: Kyc }) {
  const nav = useNav();
  const correction = kyc.identityVerified
    ? { label: "Change bank details", onPress: () => nav.go("ChangeBank") }
    : { label: "Correct and submit again", onPress: () => nav.go("ResubmitKyc") };
  const isRejected = kyc.status === "rejected";
  const change = !isRejected && (
    <Button
      small
      variant="soft"
      label={kyc.identityVerified ? "Change" : "Edit"}
      aria-label={kyc.identityVerified ? correction.label : "Edit your details"}
      onPress={correction.onPress}
    />
  );
  const carryOn = { label: "Continue", onPress: nav.back };
  return (
    <Screen title="KYC" width="narrow" footer={<Button {...(isRejected ? correction : carryOn)} />}>
      <Stack align="center" gap={2} padding={2}>
        <IconBadge {...badges[kyc.status]} size={72} />
        <Text variant="title" aria-level={2}>
          {kycStatusNames[kyc.status]}
        </Text>
        <Text color="muted" align="center">
          {explanation(kyc)}
        </Text>
      </Stack>
      {isRejected && <Notice tone="warning" title="What to fix" message={kyc.reason ?? ""} />}
      <Section title="About you" action={!kyc.identityVerified && change}>
        <Card>
          <DetailRow label="Legal name" value={kyc.legalName} />
          <DetailRow label="PAN" value={`•••• ${kyc.panLast4}`} />
          <DetailRow label="ID" value={idKindNames[kyc.idKind]} />
          {kyc.status === "pending" && (
            <DetailRow label="Submitted" value={formatInstant(kyc.submittedAt)} />
          )}
        </Card>
      </Section>
      <Section title="Bank account" action={kyc.identityVerified && change}>
        <Card>
          <BankRows bank={kyc} />
        </Card>
      </Section>
    </Screen>
  );
}

function explanation({ status, identityVerified }: Kyc) {
  if (status === "rejected") return "We couldn't verify these details. You can send them again.";
  if (status === "verified") return "You can submit listings for review and receive payouts.";
  return identityVerified
    ? "We're checking your new bank account. Payouts wait until it is verified."
    : "We're checking your details and will let you know. Meanwhile, you can prepare your listing.";
}
