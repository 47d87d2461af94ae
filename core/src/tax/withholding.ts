import type { Paise } from "../money";
import { t } from "../translate";
import { portion } from "./gst";
import type { TaxRates } from "./rates";

/** What comes off `ownerPayout` on its way to the bank. */
export type Withheld = Record<"gst" | "tcs" | "tds", Paise>;

export const nothingWithheld: Withheld = { gst: 0, tcs: 0, tds: 0 };

export const transferOf = (ownerPayout: Paise, { gst, tcs, tds }: Withheld): Paise =>
  ownerPayout - gst - tcs - tds;

export const withheldLines = ({ gst, tcs, tds }: Withheld) =>
  [
    { label: t("GST on the stay, paid for you"), amount: -gst },
    { label: t("TCS, credited to your GSTIN"), amount: -tcs },
    { label: t("TDS, credited to your PAN"), amount: -tds },
  ].filter(({ amount }) => amount !== 0);

/** `person` is an individual or a Hindu undivided family. */
export type PanKind = "person" | "other" | "none";

export function panKindOf(pan: string | undefined): PanKind {
  if (!pan) return "none";
  return /^...[PH]/.test(pan) ? "person" : "other";
}

export const isFreeOfTds = (base: Paise, pan: PanKind, rates: TaxRates): boolean =>
  pan === "person" && base <= rates.tdsFreeUpTo;

/** The TDS on all that has been credited to a PAN in a year. */
export function tdsOn(base: Paise, pan: PanKind, rates: TaxRates): Paise {
  if (isFreeOfTds(base, pan, rates)) return 0;
  const basisPoints = pan === "none" ? rates.tdsWithoutPanBasisPoints : rates.tdsBasisPoints;
  return portion(base, basisPoints, 10_000);
}

/** TDS is never paid back. After a refund, the owner's next booking has that much less withheld. */
export function tdsToWithhold(
  year: Record<"base" | "withheld", Paise>,
  available: Paise,
  { pan, rates }: { pan: PanKind; rates: TaxRates },
): Paise {
  return Math.max(0, Math.min(tdsOn(year.base, pan, rates) - year.withheld, available));
}

/** A refund is set against the same GSTIN's TCS in its own month, and never takes that below zero. */
export const tcsToWithhold = (dueThisMonth: Paise, change: Paise): Paise =>
  Math.max(0, dueThisMonth + change) - Math.max(0, dueThisMonth);
