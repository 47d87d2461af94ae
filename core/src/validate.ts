import Joi from "joi";
import type { FieldErrors, Schema } from "./schema";
import { t, translated } from "./translate";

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

/** joi fills these in. */
const [limit, valids] = ["{{#limit}}", "{{#valids}}"];

const explained: Joi.ValidationOptions = translated(() => ({
  abortEarly: false,
  errors: { wrap: { label: false, array: false } },
  messages: {
    "any.required": t("This is required."),
    "any.only": t("Choose one of: {valids}.", { valids }),
    "string.base": t("Enter some text."),
    "string.empty": t("This is required."),
    "string.max": t("Use at most {limit} characters.", { limit }),
    "number.base": t("Enter a number."),
    "number.integer": t("Enter a whole number."),
    "number.unsafe": t("This number is too large."),
    "number.min": t("Enter {limit} or more.", { limit }),
    "number.max": t("Enter {limit} or less.", { limit }),
    "boolean.base": t("Choose true or false."),
    "array.base": t("Send a list."),
    "array.min": t("Choose at least {limit}.", { limit }),
    "array.max": t("Choose at most {limit}.", { limit }),
    "array.unique": t("This is in the list twice."),
    "object.base": t("Send a JSON object."),
    "object.unknown": t("This field is not known."),
  },
}));
