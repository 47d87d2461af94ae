import type Joi from "joi";
import { currentLanguage } from "./language";
import type { Language } from "./language";
import { t } from "./translate";
import { plainly } from "./typing";

declare const checked: unique symbol;

/** Built when first used, and only `validate.ts` loads joi, so the app starts without either. */
interface Declared<Kind> {
  readonly build: (joi: Joi.Root) => Kind;
}

/** A joi schema that knows the type it yields. Each is required unless wrapped in `optional`. */
export interface Schema<T = unknown, Kind = Joi.AnySchema> extends Declared<Kind> {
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

/** Its messages are built into it, so each language has its own. */
export function declared<Kind extends Joi.AnySchema>(
  build: (joi: Joi.Root) => Kind,
): Declared<Kind> {
  const built: Partial<Record<Language, Kind>> = {};
  return { build: (joi) => (built[currentLanguage()] ??= build(joi)) };
}

/** The same schema with more of joi's own rules. */
export const adjusted = <T, Kind extends Joi.AnySchema>(
  schema: Schema<T, Kind>,
  adjust: (base: Kind, joi: Joi.Root) => Kind,
): Schema<T, Kind> => declared((joi) => adjust(schema.build(joi), joi));

/** Control characters and lone surrogates, which PostgreSQL refuses or mangles. */
const unreadable = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const usualMaxLength = 500;

export const string = (max = usualMaxLength): Schema<string, Joi.StringSchema> =>
  declared((joi) =>
    joi
      .string()
      .max(max)
      .custom((text: string, helpers) =>
        unreadable.test(text)
          ? helpers.message({ custom: t("Remove the unreadable characters.") })
          : text,
      )
      .required(),
  );

export const integer = (min = 0, max = 2 ** 31 - 1): Schema<number> =>
  declared((joi) => joi.number().integer().min(min).max(max).required());

export const number = (min: number, max: number): Schema<number> =>
  declared((joi) => joi.number().unsafe().min(min).max(max).required());

export const boolean: Schema<boolean> = declared((joi) => joi.boolean().required());

export const oneOf = <const T extends string>(values: readonly T[]): Schema<T> =>
  declared((joi) =>
    joi
      .string()
      .valid(...values)
      .required(),
  );

export const object = <S extends Shape>(shape: S): Schema<Fields<S>> =>
  declared((joi) => {
    const fields = Object.entries(shape).map(([name, field]) => [name, field.build(joi)] as const);
    return joi.object(Object.fromEntries(fields)).required();
  });

export const list = <T>(item: Schema<T>, { min = 0, max = 1000 } = {}): Schema<T[]> =>
  declared((joi) => arrayOf(joi, item, max).min(min));

/** Distinct values. A query string gives one as a bare value, and several by repeating the key. */
export const setOf = <T extends string | number>(
  item: Schema<T>,
  max: number,
): Schema<T[], Joi.ArraySchema> => declared((joi) => arrayOf(joi, item, max).unique().single());

export const optional = <T>(schema: Schema<T>): Schema<T | undefined> =>
  adjusted(schema, (base) => base.optional());

export const nullable = <T>(schema: Schema<T>): Schema<T | null> =>
  adjusted(schema, (base) => base.allow(null));

export const mayBeBlank = <T>(schema: Schema<T>): Schema<T | ""> =>
  adjusted(schema, (base) => base.allow(""));

/** For a field that people may leave empty: blank text counts as not given. */
export const skippable = <T>(schema: Schema<T>): Schema<T | undefined> =>
  adjusted(schema, (base, joi) => base.empty(joi.string().trim().valid("", null)).optional());

/** Replaces the usual wording of these errors, by joi's names for them. */
export const worded = <T>(schema: Schema<T>, messages: Joi.LanguageMessages): Schema<T> =>
  adjusted(schema, (base) => base.messages(messages));

/** Drops the fields that an object does not declare, in place of refusing them. */
export const ignoringOthers = <T>(schema: Schema<T>): Schema<T> =>
  adjusted(schema, (base) => base.prefs({ stripUnknown: true }));

/** Text that `read` turns into its one stored form, or refuses by returning nothing. */
export const parsed = (
  read: (typed: string) => string | undefined,
  message: string,
): Schema<string> =>
  adjusted(string(), (text) =>
    text.description(message).custom((typed: string, helpers) => {
      // Overlong text is refused already, and is not worth reading.
      if (typed.length > usualMaxLength) return typed;
      return read(plainly(typed)) ?? helpers.message({ custom: message });
    }),
  );

/** Adds a rule across an object's fields, whose message shows beside the field that it names. */
export const refined = <T>(
  schema: Schema<T>,
  problemWith: (value: T) => { field: keyof T & string; message: string } | undefined,
): Schema<T> =>
  adjusted(schema, (base) =>
    base
      .custom((value: T, { error, state }) => {
        const problem = problemWith(value);
        if (!problem) return value;
        return error(
          "any.refused",
          problem,
          state.localize?.([...(state.path ?? []), problem.field]),
        );
      })
      .message("{{#message}}"),
  );

function arrayOf(joi: Joi.Root, item: Schema, max: number) {
  // Stopping at the first bad item keeps the refusal of a huge list quick.
  return joi
    .array()
    .max(max)
    .items(item.build(joi).optional())
    .prefs({ abortEarly: true })
    .required();
}
