import { after, hourMs, minuteMs } from "@amrai/core/dates";
import { sql } from "kysely";
import type { Expression } from "kysely";
import pLimit from "p-limit";
import type { Db } from "./database";
import type { Deps } from "./deps";
import { command } from "./statement";

/** An effect that leaves after its transaction commits. It may run twice, and is retried if it throws. */
export interface Job<Payload> {
  name: string;
  /** By default, `general`. */
  lane?: Lane;
  /** Its place among the jobs that wait in its lane. By default, between the two. */
  priority?: "first" | "last";
  /** How long it waits before its first try. */
  delaySeconds?: number;
  run: (deps: Deps, payload: Payload) => Promise<unknown>;
}

/**
 * `confirmations` is only for turning money that has arrived into bookings. Its jobs call no outside
 * service, and its sweeps, which do, are too few to fill it.
 * `gateway` is for the jobs that wait on Razorpay.
 */
export type Lane = "confirmations" | "gateway" | "general";

/** Lower goes first. All lanes search one index, so the long backlogs of transfers go at its end. */
export function priorityOf({ lane = "general", priority }: Pick<Job<never>, "lane" | "priority">) {
  const inLane = priority ? { first: -1, last: 1 }[priority] : 0;
  return { confirmations: -10, general: 0, gateway: 10 }[lane] + inLane;
}

export type Sweep = (deps: Deps) => Promise<unknown>;

/** With the worker's back-off, the last try comes about ten hours after the first. */
const maxAttempts = 11;

/** Payloads hold ids, never personal data. A job with a `key` replaces one that is still waiting. */
export async function enqueue<Payload extends object>(
  db: Db,
  job: Job<Payload>,
  payload: Payload,
  key?: string,
) {
  await addJob(db, { payload: JSON.stringify(payload), ...specOf(job, key) });
}

/** As `enqueue`, for use inside a statement of the caller's own. */
export const enqueued = (job: Job<never>, payload: Expression<unknown>) =>
  addedJob((name) => ({ payload, ...specOf(job) })[name]);

const specOf = (job: Job<never>, key?: string) => ({
  name: job.name,
  key: key && `${job.name}:${key}`,
  priority: priorityOf(job),
  delaySeconds: job.delaySeconds ?? 0,
});

type Spec = ReturnType<typeof specOf> & { payload: unknown };

const addedJob = (spec: (name: keyof Spec) => unknown) => sql`(graphile_worker.add_job(
  ${spec("name")}, ${spec("payload")}::json, job_key => ${spec("key")}, priority => ${spec("priority")},
  run_at => now() + make_interval(secs => ${spec("delaySeconds")}), max_attempts => ${maxAttempts}
)).id`;

const addJob = command<Spec>((_, arg) => sql`select ${addedJob(arg)}`);

/**
 * Frees the jobs of a worker that was killed or cut off, which the queue would leave locked for
 * four hours. A sweep among them is dropped, since a later run has taken its place.
 */
export async function releaseAbandonedJobs({ db }: Deps) {
  await sql`
    select from graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - interval '5 minutes'))
  `.execute(db);
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier like 'sweep:%' and key is null and locked_at is null))
  `.execute(db);
}

/** The most rows that one run of a sweep takes on. */
export const sweepBatch = 2000;

/** Works through a sweep's rows, within its budget. One that keeps failing holds up no other. */
export async function sweepEach<Row extends { id: string }>(
  { log, settings, budget }: Deps,
  rows: Row[],
  work: (row: Row) => Promise<unknown>,
) {
  // A third of the pool, so that requests still get connections.
  const limit = pLimit(Math.floor(settings.DATABASE_POOL_SIZE / 3));
  async function attempt(row: Row) {
    if (budget?.isSpent()) return budget.leaveWork();
    await work(row).catch((err: unknown) => {
      budget?.leaveWork();
      log.error({ err, id: row.id }, "A sweep failed on one row");
    });
  }
  if (rows.length === sweepBatch) budget?.leaveWork();
  await Promise.all(rows.map((row) => limit(attempt, row)));
}

/** When to ask again about something pending: after a minute at first, easing off to hourly. */
export function nextPoll(pendingSince: Date, now: Date): Date {
  const waited = now.getTime() - pendingSince.getTime();
  return after(now, Math.min(Math.max(waited / 4, minuteMs), hourMs));
}
