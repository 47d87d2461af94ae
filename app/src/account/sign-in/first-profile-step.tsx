import type { User } from "@amrai/core/contract/accounts";
import { signOut } from "../../api/session";
import { Button } from "../../ui/button";
import { SubmitButton } from "../../ui/forms/submit-button";
import { Stack } from "../../ui/stack";
import { ProfileFields, useProfileForm } from "./profile-form";
import { StepHeading } from "./welcome-frame";

export function FirstProfileStep({ user }: { user: User }) {
  const form = useProfileForm(user);
  return (
    <>
      <StepHeading title="Welcome to Amrai">What should your hosts call you?</StepHeading>
      <ProfileFields form={form} />
      <Stack gap={1}>
        <SubmitButton form={form} label="Save and continue" />
        <Button small variant="quiet" label="Use another account" onPress={signOut} />
      </Stack>
    </>
  );
}
