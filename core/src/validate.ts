import Joi from "joi";
import type { FieldErrors, Schema } from "./schema";

export function validate<T>(
  schema: Schema<T>,
  input: unknown,
): { value: T; fields?: undefined } | { fields: FieldErrors } {
  const rules = inJoi(schema);
  const quick: Joi.ValidationResult<T> = rules.validate(input);
  if (!quick.error) return { value: quick.value };

  // Options cost joi more than the check itself, so only bad input pays for the wording.
  const details = rules.validate(input, explained).error?.details ?? [];
  const entries = details.map(({ path, message }) => [path.join("."), message] as const);
  return { fields: Object.fromEntries(entries.slice(0, mostErrorsNamed).reverse()) };
}

export const inJoi = (schema: Schema): Joi.AnySchema => schema.build(Joi);

const mostErrorsNamed = 40;
const explained: Joi.ValidationOptions = {
  abortEarly: false,
  errors: { wrap: { label: false, array: false } },
  messages: {
    "any.required": "This is required.",
    "any.only": "Choose one of: {{#valids}}.",
    "string.base": "Enter some text.",
    "string.empty": "This is required.",
    "string.max": "Use at most {{#limit}} characters.",
    "number.base": "Enter a number.",
    "number.integer": "Enter a whole number.",
    "number.unsafe": "This number is too large.",
    "number.min": "Enter {{#limit}} or more.",
    "number.max": "Enter {{#limit}} or less.",
    "boolean.base": "Choose true or false.",
    "array.base": "Send a list.",
    "array.min": "Choose at least {{#limit}}.",
    "array.max": "Choose at most {{#limit}}.",
    "array.unique": "This is in the list twice.",
    "object.base": "Send a JSON object.",
    "object.unknown": "This field is not known.",
  },
};
