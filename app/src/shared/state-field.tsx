import { states } from "@amrai/core/states";
import type { FieldValues } from "react-hook-form";
import { Field } from "../ui/forms/field";
import { Select } from "../ui/forms/select";
import type { FieldOf } from "../ui/forms/use-field";

const options = states.map((value) => ({ value, label: value }));

export function StateField<Values extends FieldValues>(field: FieldOf<Values>) {
  return (
    <Field {...field}>
      {(control) => (
        <Select<string>
          {...control}
          onChange={control.onChange as (state: string) => void}
          label="State"
          options={options}
        />
      )}
    </Field>
  );
}
