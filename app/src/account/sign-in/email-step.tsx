import { forEveryone } from "@amrai/core/agreements";
import { sendEmailCode } from "@amrai/core/contract/accounts";
import { useRoute } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { messageOf } from "../../api/api-error";
import { useConfig } from "../../api/config";
import { useDevice } from "../../device/services";
import { AgreementLine } from "../../shared/agreements/agreement-line";
import { Button } from "../../ui/button";
import { Divider } from "../../ui/divider";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Notice } from "../../ui/notice";
import { Skeleton } from "../../ui/skeleton";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import type { SignInFlow } from "./use-sign-in";
import { StepHeading } from "./welcome-frame";

export function EmailStep({ flow }: { flow: SignInFlow }) {
  const isInTheWay = useRoute().name !== "SignIn";
  const form = useForm(sendEmailCode.body, {
    defaults: { email: flow.lastEmail },
    draft: "email",
    resumesSilently: true,
    onSubmit: ({ email }) => flow.withEmail(email),
  });
  return (
    <>
      {isInTheWay ? (
        <StepHeading title="Sign in to continue">
          We'll bring you straight back here. New to Amrai? This opens your account too.
        </StepHeading>
      ) : (
        <StepHeading title={"A whole farmhouse,\njust for your people"}>
          Verified stays for weekends and celebrations. Sign in, or join in a minute.
        </StepHeading>
      )}
      <Stack gap={3}>
        <TextField
          form={form}
          name="email"
          kind="email"
          label="Email"
          icon={Mail}
          placeholder="you@example.com"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <SubmitButton
          form={form}
          label={form.formState.errors.root ? "Try again" : "Email me a code"}
        />
        <GoogleChoice onToken={flow.withGoogle} />
        <AgreementLine doing="signing in" to={forEveryone} />
      </Stack>
    </>
  );
}

function GoogleChoice({ onToken }: { onToken: (idToken: string) => Promise<void> }) {
  const { GoogleButton } = useDevice();
  const config = useConfig();
  const [problem, setProblem] = useState<string>();
  const signIn = useMutation({
    mutationFn: (idToken: string) => onToken(idToken),
    onMutate: () => setProblem(undefined),
    onError: (error) => setProblem(messageOf(error)),
  });
  const clientId = config.data?.googleClientId;
  if (!clientId && !config.isPending) return null;

  return (
    <>
      <Row gap={3}>
        <Stack flex>
          <Divider />
        </Stack>
        <Text variant="small" color="muted">
          or
        </Text>
        <Stack flex>
          <Divider />
        </Stack>
      </Row>
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      {config.isPending && <Skeleton height={52} corner="medium" />}
      {signIn.isPending && <Button busy variant="secondary" label="Signing you in" />}
      {clientId && !signIn.isPending ? (
        <GoogleButton clientId={clientId} onToken={signIn.mutate} onError={setProblem} />
      ) : null}
    </>
  );
}
