import { bankFields } from "@amrai/core/contract/kyc";
import { t } from "@amrai/core/translate";
import type { Path } from "react-hook-form";
import { TextField } from "../../ui/forms/text-field";
import type { Form } from "../../ui/forms/use-form";

/** The number is typed twice, because a payout to a mistyped account may never come back. */
export const typedBankFields = { ...bankFields, bankAccountAgain: bankFields.bankAccount };

type TypedBank = Record<keyof typeof typedBankFields, string>;

export const accountMismatch = ({ bankAccount, bankAccountAgain }: TypedBank) =>
  bankAccount === bankAccountAgain
    ? undefined
    : ({ field: "bankAccountAgain", message: t("The two account numbers don't match.") } as const);

export function BankFields<Values extends TypedBank>({ form }: { form: Form<Values> }) {
  const field = (name: keyof TypedBank) => ({ form, name: name as Path<Values> });
  return (
    <>
      <TextField
        {...field("bankHolder")}
        kind="name"
        label={t("Account holder")}
        hint={t("In English letters, as your bank prints it.")}
      />
      <TextField {...field("bankAccount")} kind="mostlyDigits" label={t("Account number")} />
      <TextField
        {...field("bankAccountAgain")}
        kind="mostlyDigits"
        label={t("Confirm account number")}
      />
      <TextField
        {...field("ifsc")}
        kind="capitals"
        label={t("IFSC")}
        hint={t("It is on your cheque book and passbook.")}
      />
    </>
  );
}
