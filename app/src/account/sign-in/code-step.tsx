import { codeEntry } from "@amrai/core/contract/accounts";
import { CodeField } from "../../shared/codes/code-field";
import { ResendCode } from "../../shared/codes/resend-code";
import { useBack } from "../../ui/back";
import { SubmitButton } from "../../ui/forms/submit-button";
import { useForm } from "../../ui/forms/use-form";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import type { SignInFlow } from "./use-sign-in";
import { StepHeading } from "./welcome-frame";

export function CodeStep({ flow, email }: { flow: SignInFlow; email: string }) {
  const form = useForm(codeEntry, {
    defaults: { code: "" },
    onSubmit: ({ code }) => flow.enterCode(email, code),
  });
  useBack(flow.startOver);
  return (
    <>
      <StepHeading title="Check your email">
        {flow.isLinkingGoogle ? "To link your Google account, just this once, enter" : "Enter"} the
        code that we sent to <Text weight="medium">{email}</Text>.
      </StepHeading>
      <CodeField form={form} name="code" label="6-digit code" onComplete={form.submit} />
      <Stack gap={1}>
        <SubmitButton form={form} label={form.formState.errors.root ? "Try again" : "Sign in"} />
        <ResendCode onResend={() => flow.sendCode(email).then(() => form.reset())} />
      </Stack>
    </>
  );
}
