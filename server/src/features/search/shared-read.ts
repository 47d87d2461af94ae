import DataLoader from "dataloader";
import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Db } from "../../platform/database";
import { statement } from "../../platform/statement";
import type { Arg } from "../../platform/statement";

/** Few, so that PostgreSQL answers some callers while this process still reads the next requests. */
const mostCallers = 4;

/** The PostgreSQL type of each argument. */
type Types<Args> = Record<keyof Args, string>;

/**
 * A `statement` for the busiest reads. Callers that arrive together share one round trip, which
 * costs more than the read itself. No answer is shared or kept.
 */
export function sharedRead<Args extends object>(types: Types<Args>) {
  const columns = Object.entries<string>(types).map(([name, type]) => `"${name}" ${type}`);
  const callersOwn: Arg<Args> = (name) => sql.raw(`caller."${String(name)}"`);

  return <Row>(build: (db: Db, arg: Arg<Args>) => Expression<Row>) => {
    // The table `caller` has a row of arguments for each caller, and numbers them in `ordinality`.
    // The offset has the read run once for each of them, in its own order, and not as one join.
    const readForAll = statement<{ callers: string }>()(
      (db, arg) => sql<Row & { ordinality: number }>`
        select caller.ordinality, answer.*
        from rows from (json_to_recordset(${arg("callers")}) as (${sql.raw(columns.join())}))
          with ordinality as caller,
          lateral (select * from ${build(db, callersOwn)} as own offset 0) as answer`,
    );
    return inBatches<Args, Row[]>(async (db, callers) => {
      const rows = await readForAll(db, { callers: JSON.stringify(callers) });
      return callers.map((_, index) => rows.filter(({ ordinality }) => ordinality === index + 1));
    });
  };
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
