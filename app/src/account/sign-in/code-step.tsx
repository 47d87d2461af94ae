import { codeEntry } from "@amrai/core/contract/accounts";
import { kindOf } from "@amrai/core/contract/sign-in-ways";
import { formatPhone } from "@amrai/core/phone";
import { t } from "@amrai/core/translate";
import type { ReactElement } from "react";
import { CodeField } from "../../shared/codes/code-field";
import { ResendCode } from "../../shared/codes/resend-code";
import { useBack } from "../../ui/back";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { rich } from "../../ui/rich";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import type { SignInFlow } from "./use-sign-in";
import { StepHeading } from "./welcome-frame";

const requests = {
  plain: (address: ReactElement) => rich("Enter the code that we sent to {address}.", { address }),
  google: (address: ReactElement) =>
    rich("To link your Google account, just this once, enter the code that we sent to {address}.", {
      address,
    }),
  apple: (address: ReactElement) =>
    rich(
      "You have an account here. To link Apple to it, enter the code that we sent to {address}.",
      { address },
    ),
};

export function CodeStep({ flow, address }: { flow: SignInFlow; address: string }) {
  const form = useForm(codeEntry, {
    defaults: { code: "" },
    onSubmit: ({ code }) => flow.enterCode(address, code),
  });
  useBack(flow.startOver);
  return (
    <>
      <StepHeading
        title={kindOf(address) === "email" ? t("Check your email") : t("Check your texts")}
      >
        {requests[flow.linking ?? "plain"](<Text weight="medium">{formatPhone(address)}</Text>)}
      </StepHeading>
      <CodeField form={form} name="code" label={t("6-digit code")} onComplete={form.submit} />
      <Stack gap={1}>
        <SubmitButton
          form={form}
          label={form.formState.errors.root ? t("Try again") : t("Sign in")}
        />
        <ResendCode onResend={() => flow.sendCode(address).then(() => form.reset())} />
      </Stack>
    </>
  );
}
