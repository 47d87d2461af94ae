import { formatRupees, parseRupees } from "@amrai/core/money";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Input } from "./input";
import type { InputProps } from "./input";
import { useField } from "./use-field";
import type { FieldOf } from "./use-field";

interface RupeeFieldProps extends InputProps {
  /** What an empty field means. By default it is blank text, which only `skippable` accepts. */
  whenEmpty?: 0 | "";
}

/** Takes rupees as people write them, and holds paise. Unclear text is left for the schema to refuse. */
export function RupeeField<Values extends FieldValues>({
  form,
  name,
  whenEmpty = "",
  ...input
}: FieldOf<Values> & RupeeFieldProps) {
  const { value, onChange, ref, error } = useField({ form, name });
  const [typed, setTyped] = useState<string>();
  // The sign keeps text such as "1e3" from passing as a number of paise.
  const read = (text: string) => (text.trim() ? (parseRupees(text) ?? `₹${text}`) : whenEmpty);
  return (
    <Input
      prefix="₹"
      inputMode="decimal"
      {...{ ref, error }}
      {...input}
      value={typed !== undefined && read(typed) === value ? typed : written(value)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={() => setTyped(undefined)}
    />
  );
}

function written(value: unknown) {
  if (typeof value === "number") return formatRupees(value).replace(/^₹|\.00$/g, "");
  return typeof value === "string" ? value.replace(/^₹/, "") : "";
}
