import pg from "pg";
import { listTables } from "../furnished/snapshot";

export const countRows = (databaseUrl: string) =>
  connectedTo(databaseUrl, async (client) => {
    const counts: Record<string, number> = {};
    for (const { name } of await listTables(client)) {
      counts[name] = (await client.query(`select from ${name}`)).rowCount!;
    }
    return counts;
  });

/** A line for each column, index, constraint and trigger of ours. */
export const describeSchema = (databaseUrl: string) =>
  connectedTo(databaseUrl, async (client) => {
    const { rows } = await client.query(`
      select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as line
        from information_schema.columns where table_schema = 'public'
      union select indexdef from pg_indexes where schemaname = 'public'
      union select conname from pg_constraint where connamespace = 'public'::regnamespace
      union select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
    `);
    return rows.map(({ line }): string => line).sort();
  });

export async function connectedTo<T>(databaseUrl: string, work: (client: pg.Client) => Promise<T>) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return work(client).finally(() => client.end());
}
