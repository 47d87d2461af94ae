import { t } from "@amrai/core/translate";
import type { FieldValues } from "react-hook-form";
import { TextField } from "../../ui/forms/text-field";
import type { FieldOf } from "../../ui/forms/use-field";

export function FriendNameField<Values extends FieldValues>(field: FieldOf<Values>) {
  return (
    <TextField
      {...field}
      label={t("Your name")}
      kind="name"
      hint={t("Everyone with the link can see it.")}
    />
  );
}
