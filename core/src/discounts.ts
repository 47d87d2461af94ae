import type { Paise } from "./money";

/** Takes a percentage off the nights of a stay that has at least `minNights`. */
export interface Discount {
  minNights: number;
  percent: number;
}

/** The largest that a stay of this length earns. */
export function discountFor(discounts: readonly Discount[], nights: number) {
  let largest: Discount | undefined;
  for (const discount of discounts) {
    if (nights >= discount.minNights && discount.percent > (largest?.percent ?? 0)) {
      largest = discount;
    }
  }
  return largest;
}

/** Half up, to the rupee. */
export const amountOff = (nightsTotal: Paise, { percent }: Discount): Paise =>
  Math.round((nightsTotal * percent) / 10_000) * 100;
