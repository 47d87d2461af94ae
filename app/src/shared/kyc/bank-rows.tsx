import type { Kyc } from "@amrai/core/contract/kyc";
import { t } from "@amrai/core/translate";
import { DetailRow } from "../../ui/list-row";

export function BankRows({
  bank,
}: {
  bank: Pick<Kyc, "bankHolder" | "bankAccountLast4" | "ifsc">;
}) {
  return (
    <>
      <DetailRow label={t("Holder")} value={bank.bankHolder} />
      <DetailRow label={t("Account|at a bank")} value={`•••• ${bank.bankAccountLast4}`} />
      <DetailRow label={t("IFSC")} value={bank.ifsc} />
    </>
  );
}
