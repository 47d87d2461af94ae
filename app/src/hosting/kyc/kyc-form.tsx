import { agreements, kycConsent } from "@amrai/core/agreements";
import { getKyc, identityFields, idKindNames, submitKyc } from "@amrai/core/contract/kyc";
import type { Kyc } from "@amrai/core/contract/kyc";
import { adjusted, boolean, object, refined } from "@amrai/core/schema";
import type { Schema } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { validate } from "@amrai/core/validate";
import Lock from "lucide-react-native/icons/lock";
import { useEffect } from "react";
import { keyOf } from "../../api/queries";
import { queryClient } from "../../api/query-client";
import { useUser } from "../../api/session";
import { upload } from "../../api/upload";
import { discardFile } from "../../device/picked-files";
import type { PickedFile } from "../../device/services";
import { PageLinks } from "../../shared/agreements/agreement-line";
import { accept } from "../../shared/agreements/use-agreements";
import { IdPhoto } from "../../shared/kyc/id-photo";
import { ChipChoice } from "../../ui/chips";
import { choicesOf } from "../../ui/choice";
import { Field } from "../../ui/forms/field";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { PickPhotos } from "../../ui/pick-photos";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Checkbox } from "../../ui/toggles";
import { accountMismatch, BankFields, typedBankFields } from "./bank-fields";

const consents = adjusted(boolean, (tick) =>
  tick.valid(true).messages({ "any.only": t("We need your consent to verify you.") }),
);

/** Any picked file passes here. The server judges it by its bytes. */
const idPhoto = adjusted(object({}), (file) =>
  file.prefs({ allowUnknown: true }).messages({ "any.required": t("Add a photo of your ID.") }),
) as Schema<PickedFile>;

const schema = refined(
  object({ ...identityFields, file: idPhoto, ...typedBankFields, consents }),
  accountMismatch,
);

export function KycForm({ earlier, onSent }: { earlier: Kyc | null; onSent?: () => void }) {
  const name = useUser()?.name;
  const banksTakeName = !validate(typedBankFields.bankHolder, name).fields;
  const form = useForm(schema, {
    defaults: {
      legalName: earlier?.legalName ?? name,
      idKind: earlier?.idKind ?? "masked_aadhaar",
      bankHolder: earlier?.bankHolder ?? (banksTakeName ? name : undefined),
      ifsc: earlier?.ifsc,
      consents: false,
    },
    draft: "kyc",
    sensitive: ["pan", "file", "bankAccount", "bankAccountAgain", "consents"],
    async onSubmit({ file, bankAccountAgain, consents, ...body }) {
      await accept(["kycConsent", "hostTerms"]);
      queryClient.setQueryData(keyOf(getKyc), await upload(submitKyc, { body, file }));
      onSent?.();
    },
  });
  return (
    <Screen
      title={t("Complete your KYC")}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Submit for verification")} />}
    >
      {earlier?.reason ? (
        <Notice tone="warning" title={t("What to fix")} message={earlier.reason} />
      ) : (
        <Notice
          icon={Lock}
          message={t(
            "We verify every owner once. Your PAN, ID and account number are stored encrypted, and guests never see them.",
          )}
        />
      )}
      <Section
        title={t("About you")}
        hint={
          earlier
            ? t("For your safety, we ask for your PAN, ID and account number again.")
            : undefined
        }
        gap={4}
      >
        <TextField
          form={form}
          name="legalName"
          kind="name"
          label={t("Legal name")}
          hint={t("As it is on your PAN card.")}
        />
        <TextField
          form={form}
          name="pan"
          kind="capitals"
          label={t("PAN")}
          hint={t("Ten characters, such as ABCDE1234F.")}
        />
      </Section>
      <Section
        title={t("Government ID")}
        hint={t("For Aadhaar, use the masked copy, which shows only the last four digits.")}
      >
        <Field form={form} name="idKind">
          {(control) => (
            <ChipChoice label={t("Kind of ID")} options={choicesOf(idKindNames)} {...control} />
          )}
        </Field>
        <Field form={form} name="file" hint={t("Show your name, your face and all four corners.")}>
          {(control) => <IdPhotoPicker {...control} />}
        </Field>
      </Section>
      <Section title={t("Bank account")} hint={t("Your payouts go here.")} gap={4}>
        <BankFields form={form} />
      </Section>
      <Section title={t("Your consent")} gap={0}>
        <Field form={form} name="consents">
          {(control) => (
            <Checkbox label={t("I agree to the Host terms")} hint={kycConsent()} {...control} />
          )}
        </Field>
        <PageLinks pages={[agreements.hostTerms, agreements.privacy]} />
      </Section>
    </Screen>
  );
}

function IdPhotoPicker({
  value,
  onChange,
}: {
  value?: PickedFile;
  onChange: (file: PickedFile) => void;
}) {
  // An ID stays on the phone no longer than the form shows it.
  const uri = value?.uri;
  useEffect(() => (uri ? () => discardFile({ uri }) : undefined), [uri]);
  return (
    <Stack gap={2}>
      {value && <IdPhoto uri={value.uri} />}
      <PickPhotos
        label={value ? t("Choose another photo") : t("Choose ID photo")}
        limit={1}
        purpose="id"
        onPicked={([file]) => file && onChange(file)}
      />
    </Stack>
  );
}
