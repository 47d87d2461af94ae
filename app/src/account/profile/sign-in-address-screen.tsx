import { getMe } from "@amrai/core/contract/accounts";
import {
  addAddress,
  kindOf,
  listSignInWays,
  sendAddressCode,
} from "@amrai/core/contract/sign-in-ways";
import { email } from "@amrai/core/fields";
import { formatPhone, indianMobile } from "@amrai/core/phone";
import { object, refined } from "@amrai/core/schema";
import { t, translated } from "@amrai/core/translate";
import { useEffect, useEffectEvent } from "react";
import { api } from "../../api/client";
import { useApiMutation, useApiQuery } from "../../api/queries";
import { useUser } from "../../api/session";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { CodeField } from "../../shared/codes/code-field";
import { ResendCode } from "../../shared/codes/resend-code";
import { useSentCode } from "../../shared/codes/use-sent-code";
import { Button } from "../../ui/button";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const kinds = translated(
  () =>
    ({
      email: {
        title: t("Your email"),
        schema: email,
        field: { kind: "email", label: t("New email") },
        purpose: t("You will sign in with it, and we will send your confirmations there."),
        action: t("Email me a code"),
        done: t("Your email is saved"),
      },
      mobile: {
        title: t("Your mobile number"),
        schema: indianMobile,
        field: { kind: "phone", label: t("Indian mobile number") },
        purpose: t("You will sign in with it, and we will text it about what can't wait."),
        action: t("Text me a code"),
        done: t("You can now sign in with this number"),
      },
    }) as const,
);

interface StepProps {
  words: (typeof kinds)[keyof typeof kinds];
  /** The email that is being replaced, which gets a code too. */
  oldEmail?: string;
  send: (address: string) => Promise<void>;
}

/** Adds an email or a mobile to sign in with, or replaces the one that there is. */
export function SignInAddressScreen(params: { kind: string }) {
  const kind = params.kind === "mobile" ? "mobile" : "email";
  const user = useUser();
  const oldEmail = (kind === "email" && user?.email) || undefined;
  const [sentTo, setSentTo] = useSentCode(`new-${kind}`);
  async function send(address: string) {
    await api(sendAddressCode, { body: { address } });
    if (oldEmail) await api(sendAddressCode, { body: { address: oldEmail } });
    setSentTo(address);
  }
  const step = { words: kinds[kind], oldEmail, send };
  if (!sentTo) return <EnterAddress {...step} />;
  return <EnterCodes {...step} address={sentTo} onEnd={() => setSentTo(undefined)} />;
}

function EnterAddress({ words, oldEmail, send }: StepProps) {
  const schema = refined(object({ address: words.schema }), ({ address }) =>
    address === oldEmail
      ? { field: "address", message: t("This is your email already.") }
      : undefined,
  );
  const form = useForm(schema, {
    defaults: { address: "" },
    draft: `new-address:${words.field.kind}`,
    resumesSilently: true,
    onSubmit: ({ address }) => send(address),
  });
  return (
    <Screen
      title={words.title}
      width="narrow"
      footer={<SubmitButton form={form} label={words.action} />}
    >
      <TextField
        form={form}
        name="address"
        {...words.field}
        hint={words.purpose}
        onSubmitEditing={form.submit}
      />
      {oldEmail !== undefined && (
        <Text color="muted">
          {t("To be sure that it is you, we also send a code to {address}.", { address: oldEmail })}
        </Text>
      )}
    </Screen>
  );
}

function EnterCodes({
  words,
  oldEmail,
  send,
  address,
  onEnd,
}: StepProps & { address: string; onEnd: () => void }) {
  const nav = useNav();
  const add = useApiMutation(addAddress, { refreshes: [listSignInWays, getMe] });
  function finish() {
    onEnd();
    toast.success(words.done);
    nav.back();
  }

  // After a lost reply the address is saved and its codes are used, so there is nothing left to ask.
  const ways = useApiQuery(listSignInWays).data?.items;
  const isSaved = ways?.some((way) => way.address === address && way.kind === kindOf(address));
  const onSaved = useEffectEvent(finish);
  useEffect(() => {
    if (isSaved) onSaved();
  }, [isSaved]);

  const form = useForm(addAddress.body, {
    defaults: { address, code: "", emailCode: oldEmail && "" },
    onSubmit: (body) => add.mutateAsync({ body }).then(finish),
  });
  return (
    <Screen
      title={words.title}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Confirm")} />}
    >
      <CodeField
        form={form}
        name="code"
        label={t("Code sent to {address}", { address: formatPhone(address) })}
        onComplete={oldEmail ? () => form.setFocus("emailCode") : form.submit}
      />
      {oldEmail !== undefined && (
        <CodeField
          form={form}
          name="emailCode"
          label={t("Code sent to {address}", { address: oldEmail })}
          autoFocus={false}
          onComplete={form.submit}
        />
      )}
      <Stack>
        <ResendCode onResend={() => send(address).then(() => form.reset())} />
        <Button small variant="quiet" label={t("Start again")} onPress={onEnd} />
      </Stack>
    </Screen>
  );
}
