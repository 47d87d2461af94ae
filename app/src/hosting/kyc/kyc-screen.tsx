import { t } from "@amrai/core/translate";
import { useNav } from "../../navigation/use-nav";
import { QueryScreen } from "../../ui/query-screen";
import { KycForm } from "./kyc-form";
import { KycStatus } from "./kyc-status";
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
