import type { FieldValues } from "react-hook-form";
import { Labelled } from "../../ui/forms/field";
import { useField } from "../../ui/forms/use-field";
import type { FieldOf } from "../../ui/forms/use-field";
import { Stepper } from "../../ui/stepper";
import type { StepperProps } from "../../ui/stepper";

export function CountField<Values extends FieldValues>({
  form,
  name,
  ...stepper
}: FieldOf<Values> & Omit<StepperProps, "value" | "onChange">) {
  const { value, onChange, error } = useField({ form, name });
  return (
    <Labelled error={error}>
      <Stepper {...stepper} {...{ value, onChange }} />
    </Labelled>
  );
}
