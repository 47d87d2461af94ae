import { randomUUID } from "node:crypto";
import { databaseNamed, runSql } from "../../dev/postgres";

/** An empty database on `DATABASE_URL`'s server. The server that opens it migrates it. */
export async function createScratchDatabase(template = "template1") {
  const name = `farmhouse_test_${randomUUID().replaceAll("-", "")}`;
  const administer = (...statements: string[]) => runSql(databaseNamed("postgres"), ...statements);
  await administer(
    `create database ${name} template ${template}`,
    // No test crashes PostgreSQL itself, so none needs to wait for its disk.
    `alter database ${name} set synchronous_commit = off`,
    // On tables this small, planning a statement costs more than running it by any plan.
    `alter database ${name} set plan_cache_mode = force_generic_plan`,
    `alter database ${name} set join_collapse_limit = 1`,
  );
  // Only a superuser can force autovacuum out, but it makes way for a plain drop by itself.
  const drop = () =>
    administer(`drop database ${name} with (force)`).catch(() =>
      administer(`drop database ${name}`),
    );
  return { name, url: databaseNamed(name), drop };
}

/** The same, already migrated where the run has made a template. */
export const createMigratedDatabase = () =>
  createScratchDatabase(process.env.TEST_TEMPLATE_DATABASE);
