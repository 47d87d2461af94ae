import type { Db } from "@amrai/server/platform/database";
import { sql } from "kysely";
import { runSql } from "../postgres";

/** Loading takes many transactions, so an empty table marks one that was cut short. */
export async function markedAsUnfinished(db: Db, load: () => Promise<void>) {
  await sql`create table unfinished_demo ()`.execute(db);
  await load();
  await sql`drop table unfinished_demo`.execute(db);
}

/** Empties a database that holds half a demo and nothing else, and says whether it did. */
export async function discardUnfinishedDemo(databaseUrl: string): Promise<boolean> {
  const run = (statement: string) => runSql(databaseUrl, statement);
  if (!(await run("select where to_regclass('unfinished_demo') is not null"))) return false;
  if (await run("select from users where email not like '%@example.com'")) return false;
  await run("drop schema public, graphile_worker cascade; create schema public");
  return true;
}
