import { getMe } from "@amrai/core/contract/accounts";
import type { User } from "@amrai/core/contract/accounts";
import { deleteMe } from "@amrai/core/contract/privacy";
import { t } from "@amrai/core/translate";
import { api } from "../../api/client";
import { signOut } from "../../api/session";
import { Button } from "../../ui/button";
import { ConfirmButton } from "../../ui/confirm-sheet";
import { SubmitButton } from "../../ui/forms/submit-button";
import { Stack } from "../../ui/stack";
import { ProfileFields, useProfileForm } from "./profile-form";
import { StepHeading } from "./welcome-frame";

export function FirstProfileStep({ user }: { user: User }) {
  const form = useProfileForm(user);
  return (
    <>
      <StepHeading title={t("Welcome to Amrai")}>{t("What should we call you?")}</StepHeading>
      <ProfileFields form={form} />
      <Stack gap={1}>
        <SubmitButton form={form} label={t("Save and continue")} />
        {user.email ? (
          <Button small variant="quiet" label={t("Use another account")} onPress={signOut} />
        ) : (
          <AlreadyHaveAccount />
        )}
      </Stack>
    </>
  );
}

/**
 * Someone who has an account by email may sign in with the phone number on its profile. That number
 * is not a way to sign in until it is added as one, so it has just opened a second, empty account.
 */
function AlreadyHaveAccount() {
  async function startAgain() {
    // Another device may have begun to use this account since.
    if (!(await api(getMe)).name) await api(deleteMe);
    signOut();
  }
  return (
    <ConfirmButton
      button={{ small: true, variant: "quiet", label: t("I already have an account") }}
      title={t("Sign in as you did before")}
      message={t(
        "We close this new, empty account. Once you are in your own, add this way in Profile, under Ways to sign in.",
      )}
      confirmLabel={t("Start again")}
      onConfirm={startAgain}
    />
  );
}
