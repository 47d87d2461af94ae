import { getKyc } from "@amrai/core/contract/kyc";
import { useApiQuery } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { QueryScreen } from "../../ui/query-screen";
import { KycForm } from "./kyc-form";
import { KycStatus } from "./kyc-status";

export function KycScreen() {
  return (
    <QueryScreen query={useApiQuery(getKyc)} title="KYC" width="narrow">
      {({ kyc }) => (kyc ? <KycStatus kyc={kyc} /> : <KycForm earlier={null} />)}
    </QueryScreen>
  );
}

export function ResubmitKycScreen() {
  const nav = useNav();
  return (
    <QueryScreen query={useApiQuery(getKyc)} title="KYC" width="narrow">
      {({ kyc }) => <KycForm earlier={kyc} onSent={() => nav.backTo("Kyc")} />}
    </QueryScreen>
  );
}
