import { t } from "@amrai/core/translate";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useFormState } from "react-hook-form";
import type { FieldValues } from "react-hook-form";
import { Button } from "../button";
import type { ButtonProps } from "../button";
import { Icon } from "../icon";
import { Notice } from "../notice";
import { Row, Stack } from "../stack";
import { Text } from "../text";
import { belongsTo, errorsIn } from "./errors";
import type { Form } from "./use-form";

/** Sends the form. Above it show a restored draft, and any error that no field on screen can show. */
export function SubmitButton<Values extends FieldValues>({
  form,
  flex,
  ...button
}: ButtonProps & { form: Form<Values> }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const unshown = errorsIn(errors).find(
    (error) => ![...form.shownFields.keys()].some((name) => belongsTo(error, name)),
  );
  return (
    <Stack gap={2} flex={flex}>
      {form.discardDraft && (
        <Row gap={2}>
          <Icon icon={CircleAlert} size={18} color="warning" />
          <Text flex variant="small" color="warning">
            {t("Earlier changes aren't saved yet.")}
          </Text>
          <Button
            small
            variant="link"
            label={t("Discard")}
            disabled={isSubmitting}
            onPress={form.discardDraft}
          />
        </Row>
      )}
      {unshown && <Notice tone="danger" message={unshown.message} />}
      <Button onPress={form.submit} {...button} busy={isSubmitting || button.busy} />
    </Stack>
  );
}
