import DataLoader from "dataloader";
import { sql } from "kysely";
import type { Expression, RawBuilder } from "kysely";
import type { Db } from "./database";
import { statement } from "./statement";
import type { Arg } from "./statement";

/** Few, so that PostgreSQL answers some callers while this process still reads the next requests. */
const mostCallers = 4;

/** The PostgreSQL type of each argument. */
type Types<Args> = Record<keyof Args, string>;

/**
 * A `statement` for the busiest reads. Callers that arrive together share one round trip, which
 * costs more than the read itself. No answer is shared or kept.
 */
export function sharedRead<Args extends object>(types: Types<Args>) {
  const callersOwn: Arg<Args> = (name) => sql.raw(`caller."${String(name)}"`);
  // The offset has the read run once for each caller, in its own order, and not as one join.
  return <Row>(build: (db: Db, arg: Arg<Args>) => Expression<Row>) =>
    sharedStatement<Args, Row>(
      types,
      (db, callers) => sql`
        select caller.ordinality, answer.*
        from ${callers}, lateral (select * from ${build(db, callersOwn)} as own offset 0) as answer`,
    );
}

/**
 * Runs one statement over the table `caller`, which has a row of arguments for each caller and
 * numbers them in `ordinality`. Each gets the rows of the result that carry its number.
 */
export function sharedStatement<Args extends object, Row>(
  types: Types<Args>,
  build: (db: Db, callers: RawBuilder<unknown>) => RawBuilder<Row & { ordinality: number }>,
) {
  const columns = Object.entries<string>(types).map(([name, type]) => `"${name}" ${type}`);
  const runForAll = statement<{ callers: string }>()((db, arg) => {
    const rows = sql`json_to_recordset(${arg("callers")}) as (${sql.raw(columns.join())})`;
    return build(db, sql`rows from (${rows}) with ordinality as caller`);
  });
  return inBatches<Args, Row[]>(async (db, callers) => {
    const rows = await runForAll(db, { callers: JSON.stringify(callers) });
    return callers.map((_, index) => rows.filter(({ ordinality }) => ordinality === index + 1));
  });
}

/** A transaction's callers are batched apart from the pool's. */
function inBatches<Args, Answer>(run: (db: Db, callers: readonly Args[]) => Promise<Answer[]>) {
  const loaders = new WeakMap<Db, DataLoader<Args, Answer>>();
  function addLoader(db: Db) {
    const options = { cache: false, maxBatchSize: mostCallers, batchScheduleFn: whenFullOrIdle() };
    const loader = new DataLoader((callers: readonly Args[]) => run(db, callers), options);
    loaders.set(db, loader);
    return loader;
  }
  return (db: Db, args: Args) => (loaders.get(db) ?? addLoader(db)).load(args);
}

/** Sends a batch when the next one opens, or else once the requests at hand have been read. */
function whenFullOrIdle() {
  let waiting: (() => void) | undefined;
  const send = () => {
    waiting?.();
    waiting = undefined;
  };
  return (batch: () => void) => {
    send();
    waiting = batch;
    setImmediate(send);
  };
}
