import { CamelCasePlugin } from "kysely";
import type { PluginTransformResultArgs } from "kysely";
import type { FieldDef, QueryArrayResult } from "pg";

/** Kysely's plugin would also copy every row to rename its keys. `rowReader` builds each once. */
export class SnakeCaseQueries extends CamelCasePlugin {
  override transformResult({ result }: PluginTransformResultArgs) {
    return Promise.resolve(result);
  }
}

/** For one statement's results. Rows copied from one blank share a shape, which V8 reads quickly. */
export function rowReader() {
  let shape: ReturnType<typeof shapeOf> | undefined;
  // A script of several statements has no rows of its own.
  return ({ command, rowCount, fields = [], rows = [] }: Partial<QueryArrayResult<unknown[]>>) => {
    const { keys, blank } = (shape ??= shapeOf(fields));
    const named = rows.map((values) => {
      const row = { ...blank };
      keys.forEach((key, index) => (row[key] = values[index]));
      return row;
    });
    return { command, rowCount, rows: named };
  };
}

function shapeOf(fields: FieldDef[]) {
  const keys = fields.map(({ name }) =>
    name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
  );
  const blank: Record<string, unknown> = Object.fromEntries(keys.map((key) => [key, null]));
  return { keys, blank };
}
