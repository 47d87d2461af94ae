import type { AppleButtonProps } from "@amrai/app/src/device/services";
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
import { askConsole } from "./dev-console";

const account = object({ email });

export function StandInAppleButton({ onCode }: AppleButtonProps) {
  const [open, setOpen] = useState(false);
  const [hideEmail, setHideEmail] = useState(false);
  const form = useForm(account, {
    defaults: { email: "asha.rao@icloud.com" },
    async onSubmit(values) {
      const grant = await askConsole<{ authorizationCode: string }>("/apple/codes", {
        ...values,
        hideEmail,
      });
      setOpen(false);
      onCode({ ...grant, name: "" });
    },
  });
  return (
    <>
      <Button variant="secondary" label="Continue with Apple" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Stand-in Sign in with Apple"
        footer={<SubmitButton form={form} label="Use this account" />}
      >
        <Notice
          tone="warning"
          message="This stands in for Apple, whose button only iPhones show."
        />
        <TextField form={form} name="email" kind="email" label="Apple account" />
        <Switch label="Hide my email" value={hideEmail} onChange={setHideEmail} />
      </Sheet>
    </>
  );
}
