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

type Columns = Record<string, unknown>;

/** A `command`. */
export function insertRow<Name extends keyof Tables>(
  db: Db,
  table: Name,
  row: Insertable<Tables[Name]>,
) {
  return writeRow(db, ["insert", table], row, (values) =>
    command((_, arg) => db.insertInto<keyof Tables>(table).values(values(arg))),
  );
}

/** A `command`. */
export function updateRow<Name extends keyof Tables>(
  db: Db,
  table: Name,
  id: string,
  changes: Updateable<Tables[Name]>,
) {
  return writeRow(db, ["update", table], { ...changes, id }, (values) =>
    command((_, arg) => {
      const { id: rowId, ...others } = values(arg);
      return db
        .updateTable<keyof Tables>(table)
        .set(others)
        .where(sql<boolean>`id = ${rowId}`);
    }),
  );
}

/** False if a row has this id already. */
export async function insertIfNew<Name extends keyof Tables>(
  db: Db,
  table: Name,
  row: Insertable<Tables[Name]> & { id: string },
) {
  const added = await writeRow(db, ["insertIfNew", table], row, (values) =>
    statement<Columns>()(
      (_, arg) =>
        sql`${db.insertInto<keyof Tables>(table).values(values(arg))} on conflict (id) do nothing returning id`,
    ),
  );
  return added.length > 0;
}

type Write<Answer> = (db: Db, row: Columns) => Promise<Answer>;

const writes = new Map<string, Write<unknown>>();

/** Keeps one statement for each kind of write and each set of columns. */
function writeRow<Answer>(
  db: Db,
  kind: string[],
  row: Columns,
  build: (values: (arg: Arg<Columns>) => Columns) => Write<Answer>,
) {
  const columns = Object.keys(row).filter((column) => row[column] !== undefined);
  const key = kind.concat(columns).join();
  const write =
    writes.get(key) ??
    build((arg) => Object.fromEntries(columns.map((column) => [column, arg(column)])));
  writes.set(key, write);
  return write(db, row) as Promise<Answer>;
}
