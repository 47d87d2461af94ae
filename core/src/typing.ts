/** Marks that show as nothing, and come along with text copied from a chat or a contact. */
const invisible = /\p{Cf}/gu;

/** The zero of each script that is written in India, and the wide one. Its other digits follow it. */
const zeros = Array.from("०০੦૦୦௦౦೦൦٠۰༠᱐꯰０", (zero) => zero.charCodeAt(0));

/** Text as a rule should read it: with no invisible marks, and with every script's digits as 0 to 9. */
export const plainly = (typed: string): string =>
  typed.replace(invisible, "").replace(/[^\P{Nd}\d]/gu, latinDigit);

export const digitsIn = (typed: string): string => plainly(typed).replace(/\D/g, "");

/** Takes off the quotes, brackets and stops that come with a value copied out of a sentence. */
export const unwrapped = (typed: string): string =>
  typed.trim().replace(/^[\s<"'“‘*]{1,4}|[\s>"'”’*.,;!।]{1,6}$/g, "");

function latinDigit(digit: string) {
  const values = zeros.map((zero) => digit.charCodeAt(0) - zero);
  return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
}
