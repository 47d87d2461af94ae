import type { AppleButtonProps, GoogleButtonProps } from "@amrai/app/src/device/services";
import { Button } from "@amrai/app/src/ui/button";
import { SubmitButton } from "@amrai/app/src/ui/forms/submit-button";
import { TextField } from "@amrai/app/src/ui/forms/text-field";
import { useForm } from "@amrai/app/src/ui/forms/use-form";
import { Notice } from "@amrai/app/src/ui/notice";
import { Sheet } from "@amrai/app/src/ui/sheet";
import { Switch } from "@amrai/app/src/ui/toggles";
import { email } from "@amrai/core/fields";
import { object } from "@amrai/core/schema";
import { useState } from "react";
import type { ReactNode } from "react";
import { askConsole } from "./dev-console";

const account = object({ email });

export function StandInGoogleButton({ onToken }: GoogleButtonProps) {
  return (
    <AccountButton
      provider="Google"
      title="Stand-in Google sign-in"
      warning="This stands in for Google, and vouches for any address."
      usualEmail="asha.rao@gmail.com"
      prove={(email) => askConsole<{ idToken: string }>("/google/tokens", { email })}
      onProof={({ idToken }) => onToken(idToken)}
    />
  );
}

export function StandInAppleButton({ onCode }: AppleButtonProps) {
  const [hideEmail, setHideEmail] = useState(false);
  return (
    <AccountButton
      provider="Apple"
      title="Stand-in Sign in with Apple"
      warning="This stands in for Apple, whose button only iPhones show."
      usualEmail="asha.rao@icloud.com"
      prove={(email) =>
        askConsole<{ authorizationCode: string }>("/apple/codes", { email, hideEmail })
      }
      onProof={(grant) => onCode({ ...grant, name: "" })}
    >
      <Switch label="Hide my email" value={hideEmail} onChange={setHideEmail} />
    </AccountButton>
  );
}

interface AccountButtonProps<Proof> {
  provider: string;
  title: string;
  warning: string;
  usualEmail: string;
  prove: (email: string) => Promise<Proof>;
  onProof: (proof: Proof) => void;
  children?: ReactNode;
}

function AccountButton<Proof>(props: AccountButtonProps<Proof>) {
  const { provider, title, warning } = props;
  const [open, setOpen] = useState(false);
  const form = useForm(account, {
    defaults: { email: props.usualEmail },
    async onSubmit(values) {
      const proof = await props.prove(values.email);
      setOpen(false);
      props.onProof(proof);
    },
  });
  return (
    <>
      <Button
        variant="secondary"
        label={`Continue with ${provider}`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        {...{ open, title }}
        onClose={() => setOpen(false)}
        footer={<SubmitButton form={form} label="Use this account" />}
      >
        <Notice tone="warning" message={warning} />
        <TextField form={form} name="email" kind="email" label={`${provider} account`} />
        {props.children}
      </Sheet>
    </>
  );
}
