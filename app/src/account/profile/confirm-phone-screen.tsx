import { confirmPhone, getMe, sendPhoneCode } from "@amrai/core/contract/accounts";
import { canBeTexted, formatPhone } from "@amrai/core/phone";
import { t, translated } from "@amrai/core/translate";
import { api } from "../../api/client";
import { useApiMutation } from "../../api/queries";
import { updateUser, useUser } from "../../api/session";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { CodeField } from "../../shared/codes/code-field";
import { ResendCode } from "../../shared/codes/resend-code";
import { useSentCode } from "../../shared/codes/use-sent-code";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { rich } from "../../ui/rich";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";

const frame = translated(() => ({ title: t("Confirm your phone"), width: "narrow" }) as const);

export function ConfirmPhoneScreen() {
  const nav = useNav();
  const { phone, phoneConfirmed } = useUser() ?? {};
  const [sentTo, setSentTo] = useSentCode("phone-code");
  const send = useApiMutation(sendPhoneCode, {
    onSuccess: () => setSentTo(phone ?? undefined),
    refreshes: [getMe],
  });
  const changeNumber = () => nav.go("EditProfile");

  if (phoneConfirmed && !send.isSuccess) return <AlreadyConfirmed />;
  if (!phone || !canBeTexted(phone)) {
    return (
      <Screen {...frame} footer={<Button label={t("Add a number")} onPress={changeNumber} />}>
        <EmptyState
          drawing="inbox"
          title={t("Add an Indian mobile first")}
          message={t("We can text a code only to a number that starts with +91.")}
        />
      </Screen>
    );
  }
  if (sentTo === phone) return <EnterCode phone={phone} />;
  return (
    <Screen
      {...frame}
      footer={
        <Button label={t("Text me a code")} busy={send.isPending} onPress={() => send.mutate({})} />
      }
    >
      <EmptyState
        drawing="inbox"
        title={formatPhone(phone)}
        message={t(
          "Once you confirm this number, owners see “Phone confirmed” on your booking requests.",
        )}
        action={{ label: t("Use another number"), variant: "quiet", onPress: changeNumber }}
      />
    </Screen>
  );
}

function EnterCode({ phone }: { phone: string }) {
  const nav = useNav();
  const confirm = useApiMutation(confirmPhone, { onSuccess: updateUser, refreshes: [getMe] });
  const form = useForm(confirmPhone.body, {
    defaults: { code: "" },
    async onSubmit(body) {
      await confirm.mutateAsync({ body });
      toast.success(t("Your phone is confirmed"));
      nav.back();
    },
  });
  return (
    <Screen {...frame} footer={<SubmitButton form={form} label={t("Confirm")} />}>
      <Text color="muted">
        {rich("Enter the code that we texted to\n{phone}", {
          phone: <Text weight="medium">{formatPhone(phone)}</Text>,
        })}
      </Text>
      <CodeField form={form} name="code" label={t("6-digit code")} onComplete={form.submit} />
      <ResendCode onResend={() => api(sendPhoneCode).then(() => form.reset())} />
    </Screen>
  );
}

function AlreadyConfirmed() {
  const nav = useNav();
  return (
    <Screen {...frame} footer={<Button label={t("Done")} onPress={nav.back} />}>
      <EmptyState
        drawing="done"
        title={t("Your phone is confirmed")}
        message={t("Owners see that on your booking requests.")}
      />
    </Screen>
  );
}
