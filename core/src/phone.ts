import { parsed } from "./schema";
import { t, translated } from "./translate";
import { unwrapped } from "./typing";

/** A number that gets texts, as people type it, stored as `+919876543210`. */
export const mobile = translated(() =>
  parsed(readMobile, t("Enter a mobile number, like 98765 43210.")),
);

export const canBeTexted = (stored: string): boolean => stored.startsWith("+91");

export const indianMobile = translated(() =>
  parsed(readIndianMobile, t("Enter an Indian mobile number, like 98765 43210.")),
);

/** A number that people only ring, which may also be a landline. */
export const phone = translated(() =>
  parsed(
    (typed) => readMobile(typed) ?? readLandline(typed),
    t("Enter a mobile number, like 98765 43210, or a landline, like 040 2345 6789."),
  ),
);

/** +91 98765 43210, or +91 40 2345 6789 in the cities whose codes no mobile number begins with. */
export const formatPhone = (stored: string): string =>
  stored
    .replace(/^\+91(11|20|22|33|40|44)(\d{4})/, "+91 $1 $2 ")
    .replace(/^\+91(\d{5})/, "+91 $1 ");

/**
 * We text Indian mobiles only, so a foreign number needs just its shape: every country's rules
 * would add 54 kB to the app's start.
 */
function readMobile(typed: string) {
  const number = bare(typed);
  const [, indian] = /^(?:\+?91)?0?([6-9]\d{9})$/.exec(number) ?? [];
  return indian ? `+91${indian}` : /^\+(?!91)[1-9]\d{7,14}$/.exec(number)?.[0];
}

function readIndianMobile(typed: string) {
  const number = readMobile(typed);
  return number && canBeTexted(number) ? number : undefined;
}

/** It needs its 0 or +91 in front, since ten digits alone are more likely a mistyped mobile. */
function readLandline(typed: string) {
  const [, indian] = /^(?:\+?910?|0)([1-5]\d{9})$/.exec(bare(typed)) ?? [];
  return indian && `+91${indian}`;
}

function bare(typed: string) {
  return unwrapped(typed)
    .replace(/^tel:|[\s().\p{Pd}]/gu, "")
    .replace(/^00/, "+");
}
