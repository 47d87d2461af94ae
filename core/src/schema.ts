import Joi from "joi";

declare const checked: unique symbol;

/** A joi schema that knows the type it yields. Each is required unless wrapped in `optional`. */
export interface Schema<T = unknown> extends Joi.AnySchema {
  readonly [checked]?: [T];
}
export type Infer<S> = S extends { readonly [checked]?: [infer T] } ? T : never;

type Shape = Record<string, Schema>;
type Flat<T> = { [K in keyof T]: T[K] } & {};
type Fields<S extends Shape> = Flat<
  { [K in keyof S as undefined extends Infer<S[K]> ? never : K]: Infer<S[K]> } & {
    [K in keyof S as undefined extends Infer<S[K]> ? K : never]?: Infer<S[K]>;
  }
>;

/** One message for each field that is wrong, by its dotted path. */
export type FieldErrors = Record<string, string>;

export function validate<T>(
  schema: Schema<T>,
  input: unknown,
): { value: T; fields?: undefined } | { fields: FieldErrors } {
  const quick: Joi.ValidationResult<T> = schema.validate(input);
  if (!quick.error) return { value: quick.value };

  // Options cost joi more than the check itself, so only bad input pays for the wording.
  const details = schema.validate(input, explained).error?.details ?? [];
  const entries = details.map(({ path, message }) => [path.join("."), message] as const);
  return { fields: Object.fromEntries(entries.slice(0, mostErrorsNamed).reverse()) };
}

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

/** Control characters and lone surrogates, which PostgreSQL refuses or mangles. */
const unreadable = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const usualMaxLength = 500;

export const string = (max = usualMaxLength): Schema<string> & Joi.StringSchema =>
  Joi.string()
    .max(max)
    .custom((text: string, helpers) =>
      unreadable.test(text)
        ? helpers.message({ custom: "Remove the unreadable characters." })
        : text,
    )
    .required();

export const integer = (min = 0, max = 2 ** 31 - 1): Schema<number> =>
  Joi.number().integer().min(min).max(max).required();

export const number = (min: number, max: number): Schema<number> =>
  Joi.number().unsafe().min(min).max(max).required();

export const boolean: Schema<boolean> = Joi.boolean().required();

export const oneOf = <const T extends string>(values: readonly T[]): Schema<T> =>
  Joi.string()
    .valid(...values)
    .required();

export const object = <S extends Shape>(shape: S): Schema<Fields<S>> =>
  Joi.object(shape).required();

export const list = <T>(item: Schema<T>, { min = 0, max = 1000 } = {}): Schema<T[]> =>
  arrayOf(item, max).min(min);

/** Distinct values. A query string gives one as a bare value, and several by repeating the key. */
export const setOf = <T extends string | number>(item: Schema<T>, max: number): Schema<T[]> =>
  arrayOf(item, max).unique().single();

export const optional = <T>(schema: Schema<T>): Schema<T | undefined> => schema.optional();

export const nullable = <T>(schema: Schema<T>): Schema<T | null> => schema.allow(null);

/** For a field that people may leave empty: blank text counts as not given. */
export const skippable = <T>(schema: Schema<T>): Schema<T | undefined> =>
  schema.empty(Joi.string().trim().valid("", null)).optional();

/** Marks that show as nothing, and come along with text copied from a chat or a contact. */
export const invisible = /\p{Cf}/gu;

/** Text that `read` turns into its one stored form, or refuses by returning nothing. */
export const parsed = (
  read: (typed: string) => string | undefined,
  message: string,
): Schema<string> =>
  string()
    .description(message)
    .custom((typed: string, helpers) => {
      // Overlong text is refused already, and is not worth reading.
      if (typed.length > usualMaxLength) return typed;
      return read(typed.replace(invisible, "")) ?? helpers.message({ custom: message });
    });

/** Adds a rule across an object's fields, whose message shows beside the field that it names. */
export const refined = <T>(
  schema: Schema<T>,
  problemWith: (value: T) => { field: keyof T & string; message: string } | undefined,
): Schema<T> =>
  schema
    .custom((value: T, { error, state }) => {
      const problem = problemWith(value);
      if (!problem) return value;
      return error(
        "any.refused",
        problem,
        state.localize?.([...(state.path ?? []), problem.field]),
      );
    })
    .message("{{#message}}");

function arrayOf(item: Schema, max: number) {
  // Stopping at the first bad item keeps the refusal of a huge list quick.
  return Joi.array().max(max).items(item.optional()).prefs({ abortEarly: true }).required();
}
