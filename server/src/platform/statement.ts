import { sql } from "kysely";
import type { Compilable, CompiledQuery, RawBuilder } from "kysely";
import type { Db } from "./database";

class Placeholder<Args> {
  constructor(readonly name: keyof Args) {}
}

export type Arg<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<Args[Name]>;

/** A query for a busy path, built once: building it costs more than running it. */
export function statement<Args extends object>() {
  return <Row>(build: (db: Db, arg: Arg<Args>) => Compilable<Row> | RawBuilder<Row>) => {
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
