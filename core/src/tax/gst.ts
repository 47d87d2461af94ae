import type { Paise } from "../money";

/** A price that includes GST, in its parts. In some union territories `sgst` is called UTGST. */
export type Figures = Record<"total" | "taxable" | "cgst" | "sgst" | "igst", Paise>;

export interface Taxed extends Figures {
  percent: number;
}

/** `amount × times ÷ per`, rounded half up to the paisa. */
export const portion = (amount: Paise, times: number, per: number): Paise =>
  Math.floor((2 * amount * times + per) / (2 * per));

/** A supply is local when its supplier is in the state that is its place of supply. */
export function splitGst(total: Paise, percent: number, isLocal: boolean): Taxed {
  const half = isLocal ? portion(total, percent, 2 * (100 + percent)) : 0;
  const igst = isLocal ? 0 : portion(total, percent, 100 + percent);
  return { percent, total, taxable: total - 2 * half - igst, cgst: half, sgst: half, igst };
}

export const gstIn = ({ total, taxable }: Figures): Paise => total - taxable;

/** Only what is paid to the government is rounded to the rupee. */
export const payable = (tax: Paise): Paise => Math.max(0, portion(tax, 1, 100) * 100);
