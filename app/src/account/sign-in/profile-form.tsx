import { getMe, updateMe } from "@amrai/core/contract/accounts";
import type { User } from "@amrai/core/contract/accounts";
import { formatPhone } from "@amrai/core/phone";
import { t } from "@amrai/core/translate";
import { api } from "../../api/client";
import { useApiMutation } from "../../api/queries";
import { updateUser } from "../../api/session";
import { TextField } from "../../ui/forms/text-field";
import { useForm } from "../../ui/forms/use-form";
import { Stack } from "../../ui/stack";

export function useProfileForm({ name, phone }: User, onSaved?: () => void) {
  const save = useApiMutation(updateMe, { onSuccess: updateUser, refreshes: [getMe] });
  return useForm(updateMe.body, {
    defaults: { name, phone: phone ? formatPhone(phone) : "" },
    draft: "profile",
    onSubmit: async (_, edits) => {
      const latestName = edits.name ?? (await api(getMe)).name;
      await save.mutateAsync({ body: { ...edits, name: latestName } });
      onSaved?.();
    },
  });
}

export function ProfileFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
  return (
    <Stack gap={4}>
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t("Full name")}
        onSubmitEditing={() => form.setFocus("phone")}
        returnKeyType="next"
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t("Mobile number (optional)")}
        hint={t("So that your host can reach you about a stay.")}
        onSubmitEditing={form.submit}
      />
    </Stack>
  );
}
