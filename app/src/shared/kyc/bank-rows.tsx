import type { Kyc } from "@amrai/core/contract/kyc";
import { DetailRow } from "../../ui/list-row";

export function BankRows({
  bank,
}: {
  bank: Pick<Kyc, "bankHolder" | "bankAccountLast4" | "ifsc">;
}) {
  return (
    <>
      <DetailRow label="Holder" value={bank.bankHolder} />
      <DetailRow label="Account" value={`•••• ${bank.bankAccountLast4}`} />
      <DetailRow label="IFSC" value={bank.ifsc} />
    </>
  );
}
