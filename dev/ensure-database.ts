import { explainUnreachable } from "@amrai/server/platform/migrate";
import { withDatabaseUser } from "@amrai/server/platform/settings";
import pg from "pg";

const noSuchDatabase = "3D000";

/** Creates the database that the address names, if it is missing. */
export async function ensureDatabase(databaseUrl: string) {
  const address = withDatabaseUser(databaseUrl);
  const name = new pg.Client(address).database ?? "";
  try {
    const tables = await run(address, "select from pg_tables where schemaname = 'public'");
    return { name, isEmpty: tables.rowCount === 0 };
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === noSuchDatabase;
    if (!isMissing) explainUnreachable(error as Error);
  }
  const maintenance = Object.assign(new URL(address), { pathname: "/postgres" });
  await run(maintenance.href, `create database ${pg.escapeIdentifier(name)}`).catch(
    explainUnreachable,
  );
  return { name, isEmpty: true };
}

async function run(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return client.query(statement).finally(() => client.end());
}
