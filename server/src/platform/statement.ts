import { sql } from "kysely";
import type { Compilable, CompiledQuery, Insertable, RawBuilder, Updateable } from "kysely";
import type { Db, Tables } from "./database";
import { commandMark } from "./round-trips";

class Placeholder<Args> {
  constructor(readonly name: keyof Args) {}
}

export type Arg<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<Args[Name]>;

type Query<Row> = Compilable<Row> | RawBuilder<Row>;

/** A query for a busy path, built once: building it costs more than running it. */
export function statement<Args extends object>() {
  return <Row>(build: (db: Db, arg: Arg<Args>) => Query<Row>) => {
    let compiled: CompiledQuery<Row> | undefined;
    return async (db: Db, args: Args): Promise<Row[]> => {
      compiled ??= build(db, (name) => sql`${new Placeholder<Args>(name)}`).compile(db);
      const parameters = compiled.parameters.map((value) =>
        value instanceof Placeholder ? args[value.name as keyof Args] : value,
      );
      return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
    };
  };
}

/**
 * A `statement` whose answer nobody reads. In a transaction it costs no round trip of its own: it
 * runs just before the next query or the commit, and that is where its failure is thrown.
 */
export function command<Args extends object>(build: (db: Db, arg: Arg<Args>) => Query<unknown>) {
  const run = statement<Args>()((db, arg) => sql`${sql.raw(commandMark)}${build(db, arg)}`);
  return run as (db: Db, args: Args) => Promise<unknown>;
}

// Not translated: this names a statement.
export const insertRow = <Name extends keyof Tables>(
  db: Db,
  table: Name,
  row: Insertable<Tables[Name]>,
) =>
  writeRow(db, `insert ${table}`, row, (values) =>
    db.insertInto<keyof Tables>(table).values(values),
  );

// Not translated: this names a statement.
export const updateRow = <Name extends keyof Tables>(
  db: Db,
  table: Name,
  id: string,
  changes: Updateable<Tables[Name]>,
) =>
  writeRow(db, `update ${table}`, { rowId: id, ...changes }, ({ rowId, ...values }) =>
    db
      .updateTable<keyof Tables>(table)
      .set(values)
      .where(sql<boolean>`id = ${rowId}`),
  );

type Columns = Record<string, unknown>;

const writes = new Map<string, (db: Db, row: Columns) => Promise<unknown>>();

/** Keeps one `command` for each kind of write and each set of columns. */
async function writeRow(
  db: Db,
  kind: string,
  row: Columns,
  build: (values: Columns) => Compilable,
) {
  const columns = Object.keys(row).filter((column) => row[column] !== undefined);
  const key = `${kind} ${columns.join()}`;
  const write =
    writes.get(key) ??
    command<Columns>((_, arg) =>
      build(Object.fromEntries(columns.map((column) => [column, arg(column)]))),
    );
  writes.set(key, write);
  await write(db, row);
}
