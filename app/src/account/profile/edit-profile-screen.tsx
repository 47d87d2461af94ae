import type { User } from "@amrai/core/contract/accounts";
import { t } from "@amrai/core/translate";
import { useUser } from "../../api/session";
import { toast } from "../../device/toast";
import { useNav } from "../../navigation/use-nav";
import { SubmitButton } from "../../ui/forms/submit-button";
import { Notice } from "../../ui/notice";
import { Screen } from "../../ui/screen";
import { ProfileFields, useProfileForm } from "../sign-in/profile-form";

export function EditProfileScreen() {
  const user = useUser();
  return user && <EditProfile user={user} />;
}

function EditProfile({ user }: { user: User }) {
  const nav = useNav();
  const form = useProfileForm(user, () => {
    toast.success(t("Profile saved"));
    nav.back();
  });
  return (
    <Screen
      title={t("Name and phone")}
      width="narrow"
      footer={<SubmitButton form={form} label={t("Save")} />}
    >
      <ProfileFields form={form} />
      {user.phoneConfirmed && (
        <Notice message={t("Your number is confirmed. A new one needs confirming again.")} />
      )}
    </Screen>
  );
}
