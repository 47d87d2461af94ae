import { runMigrations } from "graphile-worker";
import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { StartupError } from "./errors";
import type { Log } from "./log";
import { withDatabaseUser } from "./settings";
import { workerLog } from "./worker";

/** SQL by name. They run in the order of their names, each once. */
export type Migrations = Record<string, string>;

/** Safe when several processes start at once. Its own pool has none of the API's time limits. */
export async function migrate(databaseUrl: string, migrations: Migrations, log: Log) {
  const pool = new pg.Pool({
    connectionString: withDatabaseUser(databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  const ignore = () => undefined; // The query under way reports a dropped connection.
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const guard = await pool.connect().catch(explainUnreachable);
  try {
    await guard.query("select pg_advisory_lock(hashtext('migrations'))");
    const applied = await appliedMigrations(guard);
    ensureNotNewer(applied, migrations);
    await runMigrations({ pgPool: pool, logger: workerLog(log) });
    // Kysely would read every column of every table, twice, before it found nothing to do.
    if (applied.length === Object.keys(migrations).length) return;
    const { error } = await migratorFor(pool, migrations).migrateToLatest();
    if (error) throw new Error("A migration failed.", { cause: error });
  } finally {
    guard.release(true);
    await pool.end();
  }
}

export function explainUnreachable(error: NodeJS.ErrnoException): never {
  throw new StartupError(
    `Can't connect to PostgreSQL (${error.message || String(error.code)}). Start it, and set ` +
      "DATABASE_URL to its address, like postgres://user:password@localhost:5432/farmhouse_dev",
    { cause: error },
  );
}

async function appliedMigrations(client: pg.PoolClient) {
  const history = await client.query("select where to_regclass('kysely_migration') is not null");
  if (history.rowCount === 0) return [];
  const { rows } = await client.query<{ name: string }>(
    "select name from kysely_migration order by name",
  );
  return rows.map(({ name }) => name);
}

/** Kysely would refuse such a database too, but it calls the migrations corrupted. */
function ensureNotNewer(applied: string[], migrations: Migrations) {
  const unknown = applied.filter((name) => !(name in migrations));
  if (unknown.length === 0) return;
  throw new StartupError(
    "This database has been upgraded by a newer version of Amrai, so this version can't open it. " +
      "Nothing was changed. Run the newer version, or restore a backup from before the upgrade. " +
      `The migrations that this version lacks: ${unknown.join(", ")}.`,
  );
}

function migratorFor(pool: pg.Pool, migrations: Migrations) {
  const steps = Object.entries(migrations).map(([name, text]) => {
    const up = async (db: Kysely<unknown>) => {
      await sql.raw(text).execute(db);
    };
    return [name, { up }] as const;
  });
  return new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) },
  });
}
