import { digitsIn, plainly, unwrapped } from "./typing";

/** An amount of money: always a whole number of paise. */
export type Paise = number;

export const rupees = (amount: number): Paise => amount * 100;

export const sum = (amounts: readonly Paise[]): Paise => amounts.reduce((a, b) => a + b, 0);

/** ₹1,20,000.00. Written out because Hermes does not group `en-IN` numbers reliably. */
export function formatRupees(amount: Paise): string {
  const digits = String(Math.abs(amount)).padStart(3, "0");
  const grouped = digits.slice(0, -2).replace(/\B(?=(\d{2})*\d{3}$)/g, ",");
  return `${amount < 0 ? "−" : ""}₹${grouped}.${digits.slice(-2)}`;
}

/** 120000.00, for spreadsheets and UPI links. */
export const plainRupees = (amount: Paise): string => (amount / 100).toFixed(2);

/** ₹950, ₹8.5k or ₹1.05L, for calendar cells, map pins and chart axes, where no more fits. */
export function formatRupeesShort(amount: Paise): string {
  const inUnits = (unit: number, parts = 10) => Math.round((amount * parts) / rupees(unit)) / parts;
  if (inUnits(1_00_000) >= 100) return `₹${inUnits(1_00_00_000)}Cr`;
  if (inUnits(1_00_000) >= 10) return `₹${inUnits(1_00_000)}L`;
  if (inUnits(1000) >= 100) return `₹${inUnits(1_00_000, 100)}L`;
  if (amount >= rupees(1000)) return `₹${inUnits(1000)}k`;
  return `₹${Math.round(amount / 100)}`;
}

const currency = String.raw`(?:₹|rs\.?|inr|rupees?|रु\.?|रुपये|रुपए)`;
const figure = String.raw`(\d{1,9}|\d{1,3}(?:[, ]\d{2,3}){0,2}[, ]\d{3})(?:\.(\d*))?`;
const typedAmount = new RegExp(
  `^${currency}? ?${figure} ?([^\\d ]*?) ?${currency}? ?(?:/[-=])?(?: only)?$`,
);

/** The words that may follow a figure, by how many zeros each stands for. */
const units = [
  { zeros: 0, words: [""] },
  { zeros: 3, words: ["k", "thousand", "हज़ार", "हजार"] },
  { zeros: 5, words: ["l", "lakh", "lakhs", "lac", "lacs", "लाख"] },
  { zeros: 7, words: ["cr", "crore", "crores", "करोड़"] },
];

/**
 * Reads `8000`, `₹ 8,000.00`, `Rs. 8000/-`, `8k` or `1.5 lakh`. Anything unclear, like `80,00` or
 * `8.000`, is refused.
 */
export function parseRupees(typed: string): Paise | undefined {
  const text = unwrapped(plainly(typed).normalize("NFKC")).toLowerCase().replace(/\s+/g, " ");
  const [, whole, fraction = "", word = ""] = typedAmount.exec(text) ?? [];
  const unit = units.find(({ words }) => words.includes(word));
  if (whole === undefined || !unit) return undefined;
  // Moving the point in the text keeps 1.1 lakh exact, which multiplying would not.
  const places = unit.zeros + 2;
  if (fraction.length > places) return undefined;
  return Number(digitsIn(whole) + fraction.padEnd(places, "0"));
}
