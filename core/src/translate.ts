import { IntlMessageFormat } from "intl-messageformat";
import type { Formatters } from "intl-messageformat";
import { currentLanguage, inLanguage } from "./language";
import type { Language } from "./language";

/** Translations, each under its English. */
export type Catalogue = Record<string, string>;

/**
 * An ICU message in the reader's language. Its English is its key, so it is written out in the
 * call. Whatever follows a `|` tells two meanings of one English apart, and is never shown.
 */
export function t<const English extends string>(
  english: Written<English>,
  ...[values]: [Blanks<English>] extends [never] ? [] : [Record<Blanks<English>, string | number>]
): string {
  const language = currentLanguage();
  return values
    ? (formatOf(language, english).format(values) as string)
    : messageOf(language, english);
}

/** A message in pieces, for one with a `<tag>` or with a value that is not text. */
export const tParts = <const English extends string, Part>(
  english: Written<English>,
  values: PartValues<English, Part>,
): (string | Part)[] =>
  formatOf(currentLanguage(), english)
    .formatToParts<Part>(values)
    .map(({ value }) => value);

/**
 * A table, list or schema that is declared once, and read in the language of each reader. A copy
 * of its contents that is made while a module loads would stay English.
 */
export function translated<const Table extends object>(build: () => Table): Table {
  const english = inLanguage("en", build);
  const tables: Partial<Record<Language, Table>> = { en: english };
  return new Proxy(english, {
    get: (_, key) => (tables[currentLanguage()] ??= build())[key as keyof Table],
  });
}

/** Call it before anything is worded in that language. */
export function addCatalogues(language: Language, parts: Catalogue[]): void {
  catalogues[language] ??= new Map(parts.flatMap((part) => Object.entries(part)));
}

const catalogues: Partial<Record<Language, Map<string, string>>> = {};
const formats: Partial<Record<Language, Map<string, IntlMessageFormat>>> = {};
const pluralRules: Record<string, Intl.PluralRules> = {};

function messageOf(language: Language, english: string) {
  const note = english.indexOf("|");
  return catalogues[language]?.get(english) || (note < 0 ? english : english.slice(0, note));
}

function formatOf(language: Language, english: string) {
  const parsed = (formats[language] ??= new Map<string, IntlMessageFormat>());
  let format = parsed.get(english);
  if (!format) {
    format = new IntlMessageFormat(messageOf(language, english), language, undefined, {
      formatters: formattersFor(language),
    });
    parsed.set(english, format);
  }
  return format;
}

/** A count keeps its plain digits. Amounts and dates reach a message already worded. */
const formattersFor = (language: Language) =>
  ({
    getNumberFormat: () => ({ format: String }) as unknown as Intl.NumberFormat,
    getPluralRules: (_, { type = "cardinal" } = {}) =>
      (pluralRules[language + type] ??= new Intl.PluralRules(language, { type })),
  }) as Formatters;

export type Written<English> = string extends English ? never : English;

export type PartValues<English, Part> = Record<Blanks<English>, string | number | Part> &
  Record<Tags<English>, (inside: (string | Part)[]) => Part>;

/** The names in braces. A brace that opens one case of a plural holds words, and no name. */
type Blanks<Message> = Message extends `${infer Before}{${infer After}`
  ? (Before extends CaseOpening ? never : NameAt<After>) | Blanks<After>
  : never;

type CaseOpening =
  `${string}${"plural," | "selectordinal," | "}"} ${"one" | "two" | "few" | "other" | `=${number}`} `;

type NameAt<Text> = Text extends `${infer Inside}}${string}`
  ? Inside extends `${infer Name},${string}`
    ? Name
    : Inside
  : never;

type Tags<Message> = Message extends `${string}</${infer Name}>${infer After}`
  ? Name | Tags<After>
  : never;
