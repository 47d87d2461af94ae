import { getMe } from "@amrai/core/contract/accounts";
import {
  listSignInWays,
  removeSignInWay,
  sendAddressCode,
} from "@amrai/core/contract/sign-in-ways";
import { t, translated } from "@amrai/core/translate";
import { api } from "../../api/client";
import { useApiMutation } from "../../api/queries";
import { useUser } from "../../api/session";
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

const frame = translated(() => ({ title: t("Remove your email"), width: "narrow" }) as const);

export function RemoveEmailScreen() {
  const nav = useNav();
  const address = useUser()?.email;
  const [sentTo, setSentTo] = useSentCode("old-email");
  const send = useApiMutation(sendAddressCode, {
    onSuccess: (_, { body }) => setSentTo(body.address),
    // Another device may have removed the email already.
    refreshes: [getMe],
  });
  const remove = useApiMutation(removeSignInWay, { refreshes: [listSignInWays, getMe] });
  const form = useForm(removeSignInWay.body, {
    defaults: { emailCode: "" },
    async onSubmit(body) {
      await remove.mutateAsync({ params: { kind: "email" }, body });
      setSentTo(undefined);
      toast.success(t("Your email is removed"));
      nav.back();
    },
  });

  if (!address) {
    return (
      <Screen {...frame} footer={<Button label={t("Done")} onPress={nav.back} />}>
        <EmptyState drawing="done" title={t("Your account has no email")} />
      </Screen>
    );
  }
  const request = { body: { address } };
  if (sentTo !== address) {
    return (
      <Screen
        {...frame}
        footer={
          <Button
            label={t("Email me a code")}
            busy={send.isPending}
            onPress={() => send.mutate(request)}
          />
        }
      >
        <EmptyState
          drawing="inbox"
          title={t("First, a code")}
          message={t(
            "Without {address}, you get no emails from us and can't sign in with it. We send it a code, to be sure that this is you.",
            { address },
          )}
        />
      </Screen>
    );
  }
  return (
    <Screen {...frame} footer={<SubmitButton form={form} label={t("Remove my email")} />}>
      <CodeField form={form} name="emailCode" label={t("Code sent to {address}", { address })} />
      <ResendCode onResend={() => api(sendAddressCode, request).then(() => form.reset())} />
    </Screen>
  );
}
