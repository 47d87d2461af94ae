import { explainUnreachable } from "@amrai/server/platform/migrate";
import { withDatabaseUser } from "@amrai/server/platform/settings";
import pg from "pg";

const noSuchDatabase = "3D000";

/** Creates the database that the address names, if it is missing. */
export async function ensureDatabase(address: string) {
  const name = new pg.Client(withDatabaseUser(address)).database ?? "";
  try {
    const tables = await runSql(address, "select from pg_tables where schemaname = 'public'");
    return { name, isEmpty: tables === 0 };
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError && cause.code === noSuchDatabase)) throw error;
  }
  const create = `create database ${pg.escapeIdentifier(name)}`;
  await runSql(databaseNamed("postgres", address), create).catch((error: unknown) => {
    if (error instanceof pg.DatabaseError) explainUnreachable(error);
    throw error;
  });
  return { name, isEmpty: true };
}

/** The address of the database with this name, on `DATABASE_URL`'s server unless another is given. */
export function databaseNamed(name: string, server = process.env.DATABASE_URL) {
  const address = new URL(withDatabaseUser(server || "postgres://localhost"));
  return Object.assign(address, { pathname: name }).href;
}

/** Runs the statements on a connection of their own, and gives the last one's number of rows. */
export async function runSql(address: string, ...statements: string[]) {
  const client = new pg.Client({
    connectionString: withDatabaseUser(address),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(explainUnreachable);
  try {
    let rows = 0;
    for (const statement of statements) rows = (await client.query(statement)).rowCount ?? 0;
    return rows;
  } finally {
    await client.end();
  }
}
