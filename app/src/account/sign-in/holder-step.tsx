import type { Holder } from "@amrai/core/contract/accounts";
import { line } from "@amrai/core/fields";
import { object } from "@amrai/core/schema";
import { t } from "@amrai/core/translate";
import { useState } from "react";
import { useBack } from "../../ui/back";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { SubmitButton } from "../../ui/forms/submit-button";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Stack } from "../../ui/stack";
import { StepHeading } from "./welcome-frame";

const naming = object({ holder: object({ name: line(1, 80) }) });

interface HolderStepProps {
  onAnswer: (holder: Holder) => Promise<void>;
  onBack: () => void;
}

/** Asks whose the account is, where its number has been quiet for long enough to be reissued. */
export function HolderStep({ onAnswer, onBack }: HolderStepProps) {
  const [isAsking, setAsking] = useState(false);
  const form = useForm(naming, {
    defaults: { holder: { name: "" } },
    onSubmit: ({ holder }) => onAnswer(holder),
  });
  useBack(onBack);
  return (
    <>
      <StepHeading title={t("Is this your account?")}>
        {t(
          "This number has an account that hasn't signed in for a while. Enter the first name on it.",
        )}
      </StepHeading>
      <TextField
        form={form}
        name="holder.name"
        label={t("First name")}
        autoComplete="given-name"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Stack gap={1}>
        <SubmitButton form={form} label={t("Sign in")} />
        <Button small variant="quiet" label={t("It isn't mine")} onPress={() => setAsking(true)} />
      </Stack>
      <ConfirmSheet
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t("Start a new account?")}
        message={t("This number will no longer open the earlier account, or its trips.")}
        confirmLabel={t("Start a new account")}
        onConfirm={() => onAnswer({ isNew: true })}
      />
    </>
  );
}
