import type { FieldValues } from "react-hook-form";
import { Field } from "../../ui/forms/field";
import type { FieldOf } from "../../ui/forms/use-field";
import { Stepper } from "../../ui/stepper";
import type { StepperProps } from "../../ui/stepper";

export function CountField<Values extends FieldValues>({
  form,
  name,
  ...stepper
}: FieldOf<Values> & Omit<StepperProps, "value" | "onChange">) {
  return (
    <Field {...{ form, name }}>
      {({ value, onChange }) => (
        <Stepper {...stepper} value={value} onChange={onChange as StepperProps["onChange"]} />
      )}
    </Field>
  );
}
