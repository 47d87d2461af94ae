import { sql } from "kysely";
import type { Tables } from "./database";
import type { Deps } from "./deps";

/** `key` is an indexed column, by which a row is found again. */
export type SealedColumn = {
  [Table in keyof Tables]: { table: Table } & Record<"column" | "key", keyof Tables[Table]>;
}[keyof Tables];

/** A feature's `reseal`, for the values that it keeps encrypted in these columns. */
export const resealing =
  (...columns: SealedColumn[]) =>
  async (deps: Deps) => {
    for (const column of columns) await resealColumn(deps, column);
  };

async function resealColumn({ db, vault }: Deps, names: SealedColumn) {
  const [table, column, key] = [sql.table(names.table), sql.ref(names.column), sql.ref(names.key)];
  const { rows } = await sql<{ id: unknown; sealed: Buffer }>`
    select ${key} as id, ${column} as sealed from ${table} where ${column} is not null
  `.execute(db);
  for (const { id, sealed } of rows) {
    // A value that someone has replaced or erased meanwhile must not be written back.
    await sql`
      update ${table} set ${column} = ${vault.reseal(sealed)}
      where ${key} = ${id} and ${column} = ${sealed}
    `.execute(db);
  }
}
