import { useFormState } from "react-hook-form";
import type { FieldValues } from "react-hook-form";
import { Button } from "../button";
import type { ButtonProps } from "../button";
import { Notice } from "../notice";
import { Stack } from "../stack";
import { errorsIn } from "./use-field";
import type { Form } from "./use-form";

/** Sends the form. Above it shows whatever went wrong that no field on screen can show. */
export function SubmitButton<Values extends FieldValues>({
  form,
  flex,
  ...button
}: ButtonProps & { form: Form<Values> }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const unshown = errorsIn(errors).find(
    ({ path }) => ![...form.shownFields].some((name) => `${path}.`.startsWith(`${name}.`)),
  );
  return (
    <Stack gap={2} flex={flex}>
      {unshown && <Notice tone="danger" message={unshown.message} />}
      <Button onPress={form.submit} {...button} busy={isSubmitting || button.busy} />
    </Stack>
  );
}
