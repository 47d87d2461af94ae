import { maskMark } from "./messages";
import { plainly } from "./typing";

type Span = [start: number, end: number];

const anyOf = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(({ source }) => source).join("|"), "giu");

const addresses = anyOf(
  /(?:https?:\/\/|upi:\/\/|\bwww\.)\S+/u,
  // An email or a UPI ID. "Dinner@8" and "checkin@noon" are neither.
  /[\w.+-]{2,64}@(?!(?:noon|night|midnight|home|gate|farm|rs)(?![a-z]))[a-z][\w-]+(?:\.[a-z]+)*/u,
  // The same with spaces or words, which is taken for an address only before a well-known host.
  /[\w.+-]{2,64}(?: ?@ ?| at(?: the rate(?: of)?)? | ?[([]at[)\]] ?)(?:g ?mail|yahoo|outlook|hotmail|rediffmail|icloud|ok(?:hdfcbank|icici|sbi|axis)|ybl|ibl|axl)\b(?:(?: ?\. ?| dot )(?:com|co|in)\b)*/u,
  /[\w.+-]{2,64} ?@ ?(?:paytm|upi)\b/u,
  /\b(?:[a-z\d-]{1,63}\.){1,4}(?:com|net|org|info|co\.in)\b(?! ?banking)(?:\/\S*)?/u,
  /\b(?:[a-z\d-]{1,63}\.){1,4}(?:in|me|co|ly|gl|ee|io|app|link|site)\/\S+/u,
  // People often leave out the space after a full stop: "tomorrow.in case it rains".
  /\b(?!(?:check|drive)\.)[a-z][a-z\d-]{4,62}\.in\b(?! (?:the|an?|case|that|this|total|time|fact|all|advance|my|our|your|which|\d+)\b)/u,
  /\b[a-z\d-]{2,63} dot (?:com|net|org|co dot in)\b/u,
);

/** Figures that are never part of a phone number: prices, dates and times. */
const innocentFigures = anyOf(
  /(?:₹|\b(?:rs|inr)\.?) ?\d{1,7}(?!\d)/u,
  /(?<!\d)\d{1,3}(?:,\d{2,3})*,\d{3}(?!,?\d)/u,
  /(?<!\d[./-]?)(?:[0-2]?\d|3[01])[./-](?:0?\d|1[0-2])[./-](?:20)?\d\d(?!\d)/u,
  /(?<!\d)(?:[0-2]?\d|3[01])\/(?:0?\d|1[0-2])(?:\/(?:20)?\d\d)?(?!\d)/u,
  /(?<!\d)(?:[0-2]?\d|3[01])[ .-](?:0?\d|1[0-2])[ .-]20[2-4]\d(?!\d)/u,
  /(?<!\d)20[2-4]\d-[01]\d-[0-3]\d(?!\d)/u,
  /(?<!\d)[0-2]?\d(?::[0-5]\d|\.[03]0)(?!\d)/u,
);

// Not translated: these are looked for in messages.
const digitWords = [
  "zero shunya sunya शून्य ज़ीरो जीरो",
  "one ek एक",
  "two do दो",
  "three teen तीन",
  "four char chaar चार",
  "five panch paanch पांच पाँच",
  "six chhe che chah छह छः",
  "seven saat सात",
  "eight aath आठ",
  "nine nau नौ",
].map((words) => words.split(" "));
const repeats: Record<string, number> = { double: 2, triple: 3 };

/** Digits, in which an O may stand for a zero, or one digit as a word. "Double" may come first. */
const digitGroup = new RegExp(
  String.raw`(?:(double|triple) ?)?(?:(\d(?:[\do]*\d)?(?:o+(?!\p{L}))?)|(?<![\p{L}\p{M}])(${digitWords.flat().join("|")})(?![\p{L}\p{M}]))`,
  "giu",
);
/** Every pattern here needs one of these, and most texts have none. */
const anySign = new RegExp(
  String.raw`[\p{Nd}@]|\.\S|://|(?<![a-z])(?:at|dot|${digitWords.flat().join("|")})(?![a-z])`,
  "iu",
);
const separator =
  /^\s*(?:[\p{Pd}\p{Cf}\p{M}.,()/_*|~]\s*){0,3}(?:(?:(?:and )?then|next|followed by|dash|hyphen|space|phir|fir|uske baad|फिर|उसके बाद)\s*)?$/iu;
/** "First 98765, and the rest is 43210". Figures that are compared, or near talk of money, are prices. */
const halves = /(?<!\d)([6-9]\d{4})(?=([^\d#]{1,40})(\d{5})(?!\d))/gu;
const comparison = /\b(?:or|to|vs|not|but|than|instead|ya|se)\b|या|से/iu;
const money = /\b(?:total|advance|balance|price|rate|fee|rent|cost|rs|rupees?|week)|कुल|एडवांस|रुप/iu;
const indianNumber = /^(?:(?:0|91|0091)?[6-9]|(?:0|91)[1-5])\d{9}$/;
const mostDigits = 14;

interface Group {
  digits: string;
  span: Span;
}

/**
 * Takes phone numbers, emails, UPI IDs and links out of a text. Prices, dates and PINs stay.
 * `before` is what its writer sent just before, in which a number may have begun.
 */
export function maskContacts(typed: string, before = ""): string {
  const text = `${before}\n${typed}`;
  if (!anySign.test(text)) return typed;
  // Each of these steps keeps the length, so a span of the result is the same span of the text.
  const plain = text.replace(/[^\P{Nd}\d]/gu, plainly);
  const unexplained = plain.replace(innocentFigures, (figure) => "#".repeat(figure.length));
  const spans = [
    ...matchesOf(addresses, plain).map(spanOf),
    ...phoneNumbersIn(unexplained),
    ...halvesIn(unexplained),
  ];

  let [masked, done] = ["", before.length + 1];
  const inTyped = spans
    .filter(([, end]) => end > done)
    .map(([start, end]): Span => [Math.max(start, done), end]);
  for (const [start, end] of inTyped.sort(([a], [b]) => a - b)) {
    if (start >= done) masked += text.slice(done, start) + maskMark;
    done = Math.max(done, end);
  }
  return masked + text.slice(done);
}

/** `matchAll` would copy the pattern each time, which costs more than searching a short text. */
function matchesOf(pattern: RegExp, text: string) {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

const spanOf = (match: RegExpExecArray): Span => [match.index, match.index + match[0].length];

function* phoneNumbersIn(text: string): Generator<Span> {
  const groups = matchesOf(digitGroup, text).map(readGroup);
  for (const [index, { span }] of groups.entries()) {
    const prefix = /\+ ?$|\($/.exec(text.slice(Math.max(0, span[0] - 2), span[0]))?.[0] ?? "";
    const parts: string[] = [];
    let end = span[0];
    for (const next of groups.slice(index, index + mostDigits)) {
      if (!separator.test(text.slice(end, next.span[0]))) break;
      parts.push(next.digits);
      end = next.span[1];
      if (isPhoneNumber(parts, prefix.startsWith("+"))) yield [span[0] - prefix.length, end];
    }
  }
}

function* halvesIn(text: string): Generator<Span> {
  const isLikePrice = (figure: string) => /(?:00|25|50|75|99)$/.test(figure);
  for (const { index, 1: first = "", 2: words = "", 3: second = "" } of matchesOf(halves, text)) {
    if (isLikePrice(first) || isLikePrice(second) || comparison.test(words)) continue;
    const secondAt = index + first.length + words.length;
    if (money.test(text.slice(Math.max(0, index - 20), secondAt + 20))) continue;
    yield [index, index + first.length];
    yield [secondAt, secondAt + second.length];
  }
}

function readGroup(match: RegExpExecArray): Group {
  const [, repeat = "", figures, word = ""] = match;
  const digits =
    figures?.replace(/o/gi, "0") ??
    String(digitWords.findIndex((words) => words.includes(word.toLowerCase())));
  const first = digits.charAt(0).repeat(repeats[repeat.toLowerCase()] ?? 1);
  return { digits: first + digits.slice(1), span: spanOf(match) };
}

function isPhoneNumber(parts: string[], followsPlus: boolean) {
  const digits = parts.join("");
  if (followsPlus && /^91\d{10}$/.test(digits)) return true;
  const isForeign = followsPlus && !digits.startsWith("91") && /^\d{11,13}$/.test(digits);
  return (isForeign || indianNumber.test(digits)) && !arePrices(parts) && !areDates(parts);
}

/** "65000-70000", or a price beside a PIN code or a head count. */
function arePrices(parts: string[]) {
  const isRound = (part: string) => /^[1-9]\d{0,4}(?:00|999)$/.test(part);
  const isPinOrCount = (part: string) => /^[1-9](?:\d{5}|\d?)$/.test(part);
  return parts.some(isRound) && parts.every((part) => isRound(part) || isPinOrCount(part));
}

/** "8, 9, 10, 11, 12, 13". */
function areDates(parts: string[]) {
  const days = parts.map(Number);
  return days.every((day, index) => day <= 31 && day > (days[index - 1] ?? 0));
}
