import { confirmPhone, getMe, sendPhoneCode } from "@amrai/core/contract/accounts";
import { canBeTexted, formatPhone } from "@amrai/core/phone";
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
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";

const frame = { title: "Confirm your phone", width: "narrow" } as const;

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
      <Screen {...frame} footer={<Button label="Add a number" onPress={changeNumber} />}>
        <EmptyState
          drawing="inbox"
          title="Add an Indian mobile first"
          message="We can text a code only to a number that starts with +91."
        />
      </Screen>
    );
  }
  if (sentTo === phone) return <EnterCode phone={phone} />;
  return (
    <Screen
      {...frame}
      footer={
        <Button label="Text me a code" busy={send.isPending} onPress={() => send.mutate({})} />
      }
    >
      <EmptyState
        drawing="inbox"
        title={formatPhone(phone)}
        message="Once you confirm this number, owners see “Phone confirmed” on your booking requests."
        action={{ label: "Use another number", variant: "quiet", onPress: changeNumber }}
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
      toast.success("Your phone is confirmed");
      nav.back();
    },
  });
  return (
    <Screen {...frame} footer={<SubmitButton form={form} label="Confirm" />}>
      <Text color="muted">
        Enter the code that we texted to{"\n"}
        <Text weight="medium">{formatPhone(phone)}</Text>
      </Text>
      <CodeField form={form} name="code" label="6-digit code" onComplete={form.submit} />
      <ResendCode onResend={() => api(sendPhoneCode).then(() => form.reset())} />
    </Screen>
  );
}

function AlreadyConfirmed() {
  const nav = useNav();
  return (
    <Screen {...frame} footer={<Button label="Done" onPress={nav.back} />}>
      <EmptyState
        drawing="done"
        title="Your phone is confirmed"
        message="Owners see that on your booking requests."
      />
    </Screen>
  );
}
