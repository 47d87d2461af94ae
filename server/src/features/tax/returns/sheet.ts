import { Readable } from "node:stream";
import type { Paise } from "@amrai/core/money";
import { csvWriter } from "../../ledger/export-entries";

export type Month = Record<"from" | "to", Date>;

/** By heading. A number is an amount. */
type Columns<Row> = Record<string, (row: Row) => string | Paise | null | undefined>;

export function sheet<Row>(rows: Row[], columns: Columns<Row>): Readable {
  const cells = rows.map((row) => Object.values(columns).map((cell) => cell(row)));
  return Readable.from(cells).pipe(csvWriter(Object.keys(columns)));
}
