import { randomUUID } from "node:crypto";
import { explainUnreachable } from "@amrai/server/platform/migrate";
import { withDatabaseUser } from "@amrai/server/platform/settings";
import pg from "pg";

/** An empty database on `DATABASE_URL`'s server. The server that opens it migrates it. */
export async function createScratchDatabase() {
  const name = `farmhouse_test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return { url: addressOf(name), drop: () => administer(`drop database ${name} with (force)`) };
}

async function administer(statement: string) {
  const client = new pg.Client(addressOf("postgres"));
  await client.connect().catch(explainUnreachable);
  await client.query(statement).finally(() => client.end());
}

function addressOf(database: string) {
  const url = new URL(withDatabaseUser(process.env.DATABASE_URL ?? "postgres://localhost"));
  url.pathname = database;
  return url.href;
}
