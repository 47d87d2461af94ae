import { Kysely } from "kysely";
import type { ColumnType, PostgresPoolClient, Transaction } from "kysely";
import pg from "pg";
import { camelCaseRows, SnakeCaseDialect } from "./column-case";
import type { Log } from "./log";
import { inFewRoundTrips } from "./round-trips";
import type { Send } from "./round-trips";
import { withDatabaseUser } from "./settings";
import type { DatabaseSettings } from "./settings";

/** Each feature adds its own in its `tables.ts`. */
export interface Tables {
  rateLimits: { key: string; used: number; resetsAt: Date };
}

/** The pool, or a transaction. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

/** A `jsonb` column: read as a value, and written through `JSON.stringify`. */
export type Json<T, Written = string> = ColumnType<T, Written, Written>;

/** Any failure of PostgreSQL or of the way to it. The API answers 503. */
export class DatabaseFailure extends Error {
  /** The SQLSTATE, if PostgreSQL itself refused. */
  readonly code?: string;
  readonly constraint?: string;

  constructor(cause: unknown) {
    // Not translated: for the log.
    super(cause instanceof Error ? cause.message : "The database failed.", { cause });
    if (cause instanceof pg.DatabaseError) {
      this.code = cause.code;
      this.constraint = cause.constraint;
    }
  }
}

const maxNamedStatements = 500;

// On large tables PostgreSQL would compile a short query each time, which can take 80 ms.
// Not translated: it is SQL.
const noJit = "set jit = off";

export function openDatabase(settings: DatabaseSettings, log: Log): { pool: pg.Pool; db: Db } {
  const pool = openPool(settings, log);
  const nameOf = statementNames(settings.DATABASE_NAMED_STATEMENTS ? maxNamedStatements : 0);
  const dialect = new SnakeCaseDialect({
    pool: { connect: () => borrow(pool, nameOf), end: () => pool.end() },
  });
  return { pool, db: new Kysely<Tables>({ dialect, plugins: [camelCaseRows] }) };
}

export function openPool(settings: DatabaseSettings, log: Log) {
  // Without listeners, a dropped connection would end the process.
  const noteDrop = (err: Error) => log.warn({ err }, "A database connection dropped");
  const pool = new pg.Pool({
    connectionString: withDatabaseUser(settings.DATABASE_URL),
    max: settings.DATABASE_POOL_SIZE,
    types: columnTypes(),
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    // A connection takes its plans with it, so it should outlast the lulls between bookings.
    idleTimeoutMillis: 180_000,
    lock_timeout: 8000,
    statement_timeout: 15_000,
    query_timeout: 20_000,
    idle_in_transaction_session_timeout: 30_000,
    // oxlint-disable-next-line typescript/no-misused-promises -- The pool awaits it, whatever its type says.
    onConnect: (client) => client.on("error", noteDrop).query(noJit),
  });
  // The job queue warns of a pool with no listener for "connect", which fires only after the hook.
  return pool.on("error", noteDrop).on("connect", () => undefined);
}

function columnTypes() {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return types;
}

/** PostgreSQL plans a named statement once for each connection, which halves its work. */
function statementNames(limit: number) {
  const names = new Map<string, string>();
  return (text: string, values: unknown[]) => {
    if (values.length > 0 && names.size < limit && !names.has(text)) {
      names.set(text, `s${names.size}`);
    }
    return names.get(text);
  };
}

async function borrow(pool: pg.Pool, nameOf: ReturnType<typeof statementNames>) {
  let broken = false;
  const fail = (error: unknown): never => {
    broken ||= !(error instanceof pg.DatabaseError) || error.severity === "FATAL";
    throw new DatabaseFailure(error);
  };
  const client = await pool.connect().catch(fail);
  const send: Send = (text, values) =>
    client.query({ text, values, name: nameOf(text, values) }).catch(fail);
  const query = inFewRoundTrips(send, client.connection.stream);
  // Kysely's type also has a form of `query` for cursors, which nothing here uses.
  return { query, release: () => client.release(broken) } as unknown as PostgresPoolClient;
}
