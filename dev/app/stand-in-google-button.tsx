import type { GoogleButtonProps } from "@amrai/app/src/device/services";
import { Button } from "@amrai/app/src/ui/button";
import { SubmitButton } from "@amrai/app/src/ui/forms/submit-button";
import { TextField } from "@amrai/app/src/ui/forms/text-field";
import { useForm } from "@amrai/app/src/ui/forms/use-form";
import { Notice } from "@amrai/app/src/ui/notice";
import { Sheet } from "@amrai/app/src/ui/sheet";
import { email } from "@amrai/core/fields";
import { object } from "@amrai/core/schema";
import { useState } from "react";
import { askConsole } from "./dev-console";

const account = object({ email });

export function StandInGoogleButton({ onToken }: GoogleButtonProps) {
  const [open, setOpen] = useState(false);
  const form = useForm(account, {
    defaults: { email: "asha.rao@gmail.com" },
    async onSubmit(values) {
      const { idToken } = await askConsole<{ idToken: string }>("/google/tokens", values);
      setOpen(false);
      onToken(idToken);
    },
  });
  return (
    <>
      <Button variant="secondary" label="Continue with Google" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Stand-in Google sign-in"
        footer={<SubmitButton form={form} label="Use this account" />}
      >
        <Notice tone="warning" message="This stands in for Google, and vouches for any address." />
        <TextField form={form} name="email" kind="email" label="Google account" />
      </Sheet>
    </>
  );
}
