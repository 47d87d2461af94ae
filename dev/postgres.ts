import { explainUnreachable } from "@amrai/server/platform/migrate";
import { withDatabaseUser } from "@amrai/server/platform/settings";
import pg from "pg";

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
