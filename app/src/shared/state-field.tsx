import { stateName, states } from "@amrai/core/states";
import { t, translated } from "@amrai/core/translate";
import type { FieldValues } from "react-hook-form";
import { Field } from "../ui/forms/field";
import { Select } from "../ui/forms/select";
import type { FieldOf } from "../ui/forms/use-field";

const options = translated(() => states.map((value) => ({ value, label: stateName(value) })));

export function StateField<Values extends FieldValues>(field: FieldOf<Values>) {
  return (
    <Field {...field}>
      {(control) => (
        <Select<string>
          {...control}
          onChange={control.onChange as (state: string) => void}
          label={t("State")}
          options={options}
        />
      )}
    </Field>
  );
}
