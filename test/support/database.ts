import { randomUUID } from "node:crypto";
import { databaseNamed, runSql } from "../../dev/postgres";

/** An empty database on `DATABASE_URL`'s server. The server that opens it migrates it. */
export async function createScratchDatabase() {
  const name = `farmhouse_test_${randomUUID().replaceAll("-", "")}`;
  const administer = (statement: string) => runSql(databaseNamed("postgres"), statement);
  await administer(`create database ${name}`);
  // Only a superuser can force autovacuum out, but it makes way for a plain drop by itself.
  const drop = () =>
    administer(`drop database ${name} with (force)`).catch(() =>
      administer(`drop database ${name}`),
    );
  return { url: databaseNamed(name), drop };
}
