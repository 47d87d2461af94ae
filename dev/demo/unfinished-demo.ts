import type { Db } from "@amrai/server/platform/database";
import { withDatabaseUser } from "@amrai/server/platform/settings";
import { sql } from "kysely";
import pg from "pg";

/** Loading takes many transactions, so an empty table marks one that was cut short. */
export async function markedAsUnfinished(db: Db, load: () => Promise<void>) {
  await sql`create table unfinished_demo ()`.execute(db);
  await load();
  await sql`drop table unfinished_demo`.execute(db);
}

/** Empties a database that holds half a demo and nothing else, and says whether it did. */
export async function discardUnfinishedDemo(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(withDatabaseUser(databaseUrl));
  await client.connect();
  try {
    const marked = await client.query("select where to_regclass('unfinished_demo') is not null");
    if (!marked.rowCount) return false;
    const others = await client.query("select from users where email not like '%@example.com'");
    if (others.rowCount) return false;
    await client.query("drop schema public, graphile_worker cascade; create schema public");
    return true;
  } finally {
    await client.end();
  }
}
