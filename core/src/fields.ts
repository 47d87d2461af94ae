import { isIsoDate } from "./dates";
import type { ClockTime, Instant, IsoDate } from "./dates";
import { formatRupees, rupees } from "./money";
import type { Paise } from "./money";
import { adjusted, declared, integer, parsed, string } from "./schema";
import type { Schema } from "./schema";
import { t, translated } from "./translate";
import { plainly, unwrapped } from "./typing";

export const id = translated(() =>
  adjusted(
    matching(
      /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
      (typed) => typed.toLowerCase(),
      t("This is not an id of ours."),
    ),
    (text) => text.description("A UUID."),
  ),
);

export const isoDate: Schema<IsoDate> = translated(() =>
  parsed(
    (typed) => (isIsoDate(typed.trim()) ? typed.trim() : undefined),
    t("Enter a real date as YYYY-MM-DD."),
  ),
);

export const clockTime: Schema<ClockTime> = translated(() =>
  matching(
    /^([01]\d|2[0-3]):[0-5]\d$/,
    (typed) => typed.trim().replace(".", ":").padStart(5, "0"),
    t("Enter a time like 18:30."),
  ),
);

export const instant: Schema<Instant> = declared((joi) => joi.date().iso().required());

/** An amount in a reply. */
export const paise: Schema<Paise> = integer(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

/** An amount in a request: sent in paise, and explained in rupees. */
export const amount = (min: Paise = 0, max: Paise = rupees(1_00_00_000)): Schema<Paise> =>
  declared((joi) =>
    joi
      .number()
      .integer()
      .min(min)
      .message(t("Enter {limit} or more.", { limit: formatRupees(min) }))
      .max(max)
      .message(t("Enter {limit} or less.", { limit: formatRupees(max) }))
      .messages({ "number.base": t("Enter an amount, like 8,000.") })
      .description("In paise.")
      .required(),
  );

/** One line of a person's text, with its spacing tidied. */
export const line = (min: number, max: number) =>
  sized(min, max, (typed) => typed.replace(/\s+/g, " "));

/** A person's text, with its line breaks kept. */
export const paragraphs = (min: number, max: number) =>
  sized(min, max, (typed) => typed.replace(/\r\n?/g, "\n"));

/** Why someone rejected, cancelled or stepped in. */
export const reason = paragraphs(3, 500);

export const email: Schema<string> = adjusted(string(254), (text) =>
  text
    .trim()
    .lowercase()
    .custom((typed: string) => unwrapped(plainly(typed)).replace(/^mailto:/, ""))
    .email({ tlds: false, allowUnicode: false })
    .message(t("Enter an email address, like asha@example.com.")),
);

export const pan = translated(() =>
  matching(/^[A-Z]{5}\d{4}[A-Z]$/, compact, t("A PAN looks like ABCDE1234F.")),
);

export const ifsc = translated(() =>
  matching(
    /^[A-Z]{4}0[A-Z\d]{6}$/,
    compact,
    t("An IFSC has 11 characters, and the fifth is a zero, like HDFC0001234."),
  ),
);

export const pin = translated(() =>
  matching(/^[1-9]\d{5}$/, compact, t("A PIN code has 6 digits, like 501504.")),
);

export const oneTimeCode = translated(() =>
  matching(/^\d{6}$/, compact, t("Enter the 6 digits of the code.")),
);

export const bankAccount = translated(() =>
  matching(/^[A-Z\d]{5,35}$/, compact, t("Enter the account number as your bank prints it.")),
);

export function compact(typed: string): string {
  return unwrapped(typed)
    .replace(/[\s\p{Pd}]/gu, "")
    .toUpperCase();
}

function matching(pattern: RegExp, tidy: (typed: string) => string, message: string) {
  return parsed((typed) => pattern.exec(tidy(typed))?.[0], message);
}

/** Length counts Unicode characters after trimming, so an emoji is one and not two. */
function sized(min: number, max: number, tidy: (typed: string) => string): Schema<string> {
  const tooLong = () => t("Use at most {limit} characters.", { limit: max });
  return adjusted(string(), (base) =>
    base
      .max(max * 4)
      .message(tooLong())
      .trim()
      .description(`${min} to ${max} characters.`)
      .custom((typed: string, helpers) => {
        const text = tidy(typed);
        if (!plainly(text).trim()) return helpers.error("string.empty");
        const { length } = Array.from(text);
        if (length < min) {
          return helpers.message({ custom: t("Write at least {min} characters.", { min }) });
        }
        return length > max ? helpers.message({ custom: tooLong() }) : text;
      }),
  );
}
