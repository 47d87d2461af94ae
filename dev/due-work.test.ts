import { sql } from "kysely";
import { expect, it } from "vitest";
import { useMarketplace } from "../test/support/marketplace";

const market = useMarketplace();

it("gets past a sweep that waits behind one which a killed process was running", async () => {
  const [{ name }] = market.server.worker.sweeps;
  const queueSweep = sql`select from graphile_worker.add_job(${name}, queue_name => ${name})`;
  await queueSweep.execute(market.db);
  for (const table of ["_private_jobs", "_private_job_queues"]) {
    await sql`
      update graphile_worker.${sql.raw(table)}
      set locked_by = 'killed', locked_at = now() - interval '6 minutes'
    `.execute(market.db);
  }
  await queueSweep.execute(market.db);

  await market.advance(0);
  expect((await sql`select id from graphile_worker.jobs`.execute(market.db)).rows).toEqual([]);
});
