import type { SearchKind } from "@amrai/core/search";
import type { Columns } from "./table";

/** Neighbouring rows, which a search sifts together, or skips if even the lowest price is too high. */
export interface Bundle {
  rows: number[];
  lowest: number;
}

/** Few, since the leaders that are found in one bundle let a search drop more of the next. */
export const bundleSize = 64;

export function bundlesOf(all: readonly number[], columns: Columns, kind: SearchKind): Bundle[] {
  const prices = kind === "day" ? columns.lowestSlot : columns.lowestNight;
  const selling = all.filter((row) => prices[row]);
  return Array.from({ length: Math.ceil(selling.length / bundleSize) }, (_, number) => {
    const rows = selling.slice(number * bundleSize, (number + 1) * bundleSize);
    return { rows, lowest: Math.min(...rows.map((row) => prices[row] ?? 0)) };
  });
}
