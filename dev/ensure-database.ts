import { explainUnreachable } from "@amrai/server/platform/migrate";
import { withDatabaseUser } from "@amrai/server/platform/settings";
import pg from "pg";
import { databaseNamed, runSql } from "./postgres";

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
