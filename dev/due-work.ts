import { setTimeout } from "node:timers/promises";
import type { Server } from "@amrai/server/create-server";
import { features } from "@amrai/server/features";
import { sql } from "kysely";
import type { StandIns } from "./stand-ins/start-stand-ins";

/** Moves the clock, then does everything that has fallen due. */
export async function advance(server: Server, standIns: StandIns, minutes: number) {
  standIns.clock.advanceMinutes(minutes);
  await standIns.razorpay.catchUp();
  await runDueWork(server);
  await standIns.razorpay.catchUp();
  await runJobs(server);
}

/** Runs waiting jobs, and those that their webhooks bring, without running any sweep. */
export async function settle(server: Server, { razorpay }: StandIns) {
  await runJobs(server);
  await razorpay.catchUp();
  await runJobs(server);
}

/** Does now, in order, what the worker's next minute would do. */
export async function runDueWork(server: Server) {
  await runJobs(server);
  for (const { urgentSweeps, sweeps } of features) {
    for (const sweep of Object.values({ ...urgentSweeps, ...sweeps })) await sweep(server.deps);
  }
  await runJobs(server);
}

/** Returns once no job is due or under way. A first try that has a delay is brought forward. */
export async function runJobs(server: Server) {
  for (;;) {
    const { due, running, delayed } = await jobsLeft(server);
    if (delayed) await bringForward(server, delayed);
    if (delayed || due > 0) await server.worker.runOnce();
    else if (running > 0) await setTimeout(10);
    else return;
  }
}

const bringForward = ({ deps }: Server, ids: string[]) =>
  sql`select from graphile_worker.reschedule_jobs(${ids}, run_at => now())`.execute(deps.db);

async function jobsLeft({ deps }: Server) {
  // No job takes this long against the stand-ins, so an older lock is a killed process's.
  const longestJob = "30 seconds";
  // A sweep that a killed process was running keeps its queue locked, until another sweep frees it.
  const canStart = sql`locked_at is null and attempts < max_attempts and not exists (
    select from graphile_worker.jobs ahead
    where ahead.queue_name = jobs.queue_name and ahead.locked_at is not null)`;
  const { rows } = await sql<{ due: number; running: number; delayed: string[] | null }>`
    select count(*) filter (where ${canStart} and run_at <= now()) as due,
           count(*) filter (where locked_at > now() - ${longestJob}::interval) as running,
           array_agg(id) filter (where attempts = 0 and run_at > now()) as delayed
    from graphile_worker.jobs
  `.execute(deps.db);
  return rows[0] ?? { due: 0, running: 0, delayed: null };
}
