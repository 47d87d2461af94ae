import DataLoader from "dataloader";
import { sql } from "kysely";
import type { Expression } from "kysely";
import type { Db } from "./database";
import { statement } from "./statement";
import type { Arg } from "./statement";

/** Few, so that PostgreSQL answers some callers while this process still reads the next requests. */
const mostCallers = 4;

/**
 * A `statement` for the busiest reads, given its arguments' PostgreSQL types. Callers that arrive
 * together share one round trip, which costs more than the read. No answer is shared or kept.
 */
export function sharedRead<Args extends object>(types: Record<keyof Args, string>) {
  const columns = Object.entries<string>(types).map(([name, type]) => `"${name}" ${type}`);
  const callersOwn: Arg<Args> = (name) => sql.raw(`caller."${String(name)}"`);

  return <Row>(build: (db: Db, arg: Arg<Args>) => Expression<Row>) => {
    // The offset has the read run once for each caller, in its own order, and not as one join.
    const readForAll = statement<{ callers: string }>()(
      (db, arg) => sql<Row & { caller: number }>`
        select caller.ordinality as caller, answer.*
        from rows from (json_to_recordset(${arg("callers")}) as (${sql.raw(columns.join())}))
          with ordinality as caller,
        lateral (select * from ${build(db, callersOwn)} as own offset 0) as answer`,
    );
    return inBatches<Args, Row[]>(async (db, callers) => {
      const rows = await readForAll(db, { callers: JSON.stringify(callers) });
      return callers.map((_, index) => rows.filter(({ caller }) => caller === index + 1));
    });
  };
}

/** A transaction's callers are batched apart from the pool's. */
function inBatches<Args, Answer>(read: (db: Db, callers: readonly Args[]) => Promise<Answer[]>) {
  const loaders = new WeakMap<Db, DataLoader<Args, Answer>>();
  function addLoader(db: Db) {
    const options = { cache: false, maxBatchSize: mostCallers, batchScheduleFn: whenFullOrIdle() };
    const loader = new DataLoader((callers: readonly Args[]) => read(db, callers), options);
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
