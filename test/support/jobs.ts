import { sql } from "kysely";
import type { Marketplace } from "./start-marketplace";

/** The queue's back-off follows the real clock, so a failed job is brought forward by hand. */
export async function retryJobs(market: Marketplace) {
  const waiting = sql`array(select id from graphile_worker.jobs)`;
  await sql`select from graphile_worker.reschedule_jobs(${waiting}, now())`.execute(market.db);
  await market.settle();
}
