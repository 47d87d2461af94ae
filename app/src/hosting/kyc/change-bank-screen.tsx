import { sendFreshCode } from "@amrai/core/contract/accounts";
import { changeBankDetails } from "@amrai/core/contract/kyc";
import { oneTimeCode } from "@amrai/core/fields";
import { object, refined } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import Mail from "lucide-react-native/icons/mail";
import { useApiMutation } from "../../api/queries";
import { useUser } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { CodeField } from "../../shared/codes/code-field";
import { ResendCode } from "../../shared/codes/resend-code";
import { useSentCode } from "../../shared/codes/use-sent-code";
import { Button } from "../../ui/button";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { accountMismatch, BankFields, typedBankFields } from "./bank-fields";

const schema = refined(object({ ...typedBankFields, code: oneTimeCode }), accountMismatch);

export function ChangeBankScreen() {
  const nav = useNav();
  const email = useUser()?.email ?? "";
  const [sentTo, setSentTo] = useSentCode("bank-code");
  const sendCode = useApiMutation(sendFreshCode, {
    refreshes: [],
    onSuccess: () => setSentTo(email),
  });
  const change = useApiMutation(changeBankDetails);
  const form = useForm(schema, {
    defaults: {},
    draft: "bank-details",
    sensitive: ["bankAccount", "bankAccountAgain", "code"],
    async onSubmit({ bankAccountAgain, ...body }) {
      await change.mutateAsync({ body });
      setSentTo(undefined);
      nav.backTo("Kyc");
    },
  });
  return (
    <Screen
      title={t("Change bank details")}
      width="narrow"
      footer={
        sentTo ? (
          <SubmitButton form={form} label={t("Submit for verification")} />
        ) : (
          <Button
            icon={Mail}
            label={t("Email me a code")}
            busy={sendCode.isPending}
            onPress={() => sendCode.mutate({})}
          />
        )
      }
    >
      <Notice
        message={t("Payouts wait until we have verified the new account. Your listings stay live.")}
      />
      <Section title={t("New account")} gap={4}>
        <BankFields form={form} />
      </Section>
      <Section
        title={t("Confirm it's you")}
        hint={
          sentTo
            ? t("We've sent a code to {email}.", { email })
            : t("We'll send a code to {email}.", { email })
        }
        gap={4}
      >
        {sentTo && (
          <>
            <CodeField form={form} name="code" label={t("6-digit code")} />
            <ResendCode onResend={() => sendCode.mutateAsync({})} />
          </>
        )}
      </Section>
    </Screen>
  );
}
