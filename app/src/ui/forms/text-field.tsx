import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import type { TextInputProps } from "react-native";
import { Input } from "./input";
import type { InputProps } from "./input";
import { useField } from "./use-field";
import type { FieldOf } from "./use-field";

/** The keypad and the autofill that each kind of text wants. */
const kinds = {
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel", autoComplete: "tel" },
  digits: { inputMode: "numeric", autoComplete: "off" },
  /** Some co-operative banks' account numbers have letters, which a number pad can't type. */
  mostlyDigits: {
    keyboardType: Platform.select({
      ios: "numbers-and-punctuation",
      android: "visible-password",
    } as const),
    autoComplete: "off",
    autoCorrect: false,
  },
  capitals: { autoCapitalize: "characters", autoComplete: "off", autoCorrect: false },
  link: { inputMode: "url", autoCapitalize: "none", autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export function TextField<Values extends FieldValues>({
  form,
  name,
  kind,
  ...input
}: FieldOf<Values> & Omit<InputProps, "onChangeText"> & { kind?: keyof typeof kinds }) {
  const { value, onChange, onBlur, ref, error } = useField({ form, name });
  const held: unknown = value;
  return (
    <Input
      {...(kind && kinds[kind])}
      {...{ onBlur, ref, error }}
      {...input}
      value={typeof held === "number" ? String(held) : (value ?? "")}
      onChangeText={onChange}
    />
  );
}
