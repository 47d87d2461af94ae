import { setTimeout as sleep } from "node:timers/promises";
import { Logger, parseCronItems, run, runOnce } from "graphile-worker";
import type { Runner, TaskList } from "graphile-worker";
import type pg from "pg";
import { openPool } from "./database";
import type { Deps } from "./deps";
import type { Feature } from "./feature";
import { priorityOf, releaseAbandonedJobs } from "./jobs";
import type { Job, Lane } from "./jobs";
import type { Log } from "./log";
import { runSweep } from "./sweep-runs";

/** How many jobs of each lane one process runs at once. No lane can take another's places. */
const places: Record<Lane, number> = { confirmations: 6, gateway: 6, general: 8 };

/** Besides the one on which each lane listens for new jobs. */
const queueConnections = 3;

export function createWorker(deps: Deps, appPool: pg.Pool, features: Feature[]) {
  const { log, settings } = deps;
  const sweeps = features.flatMap(({ sweeps, urgentSweeps }) => [
    ...asJobs(urgentSweeps, "confirmations"),
    ...asJobs(sweeps, "general"),
  ]);
  const jobs = [...features.flatMap((feature) => feature.jobs ?? []), ...sweeps];
  const options = (pgPool: pg.Pool, taken: Job<never>[]) => ({
    pgPool,
    taskList: asTasks(deps, taken),
    logger: workerLog(log),
    noHandleSignals: true,
    noPreparedStatements: !settings.DATABASE_NAMED_STATEMENTS,
  });
  const runners: Runner[] = [];
  let queuePool: pg.Pool | undefined;
  // The queue records a job's end without awaiting it, so losing PostgreSQL just then would end
  // the process. The job stays locked until `releaseAbandonedJobs` frees it.
  const survive = (err: unknown) => log.error({ err }, "A promise failed unobserved");

  return {
    async start() {
      process.on("unhandledRejection", survive);
      const lanes = Object.entries(places);
      const size = lanes.length + queueConnections;
      queuePool = openPool({ ...settings, DATABASE_POOL_SIZE: size }, log);
      for (const [name, concurrency] of lanes) {
        const inLane = ({ lane = "general" }: Job<never>) => lane === name;
        const parsedCronItems = everyMinute(sweeps.filter(inLane));
        runners.push(
          await run({ ...options(queuePool, jobs.filter(inLane)), concurrency, parsedCronItems }),
        );
      }
    },
    async stop() {
      await Promise.all(runners.splice(0).map((runner) => runner.stop()));
      if (queuePool) await endOnceServed(queuePool);
      queuePool = undefined;
      process.off("unhandledRejection", survive);
    },
    runOnce: () => runOnce(options(appPool, jobs)),
    sweeps,
  };
}

/** The record of a last job's end may still wait for a connection, which an ending pool never gives. */
async function endOnceServed(pool: pg.Pool) {
  do await sleep(10);
  while (pool.waitingCount > 0);
  await pool.end();
}

/** The worker's own lines quote payloads and errors whole, so only the fact of a failure is kept. */
export const workerLog = (log: Log) =>
  new Logger(({ taskIdentifier: job, jobId }) => (level: string, _message, meta) => {
    if (level === "error") log.error({ job, jobId, err: meta?.error }, "Background work failed");
  });

function asJobs(sweeps: Feature["sweeps"], lane: Lane) {
  return Object.entries(sweeps ?? {}).map(([name, sweep]) => {
    const job = {
      name: `sweep:${name}`,
      lane,
      priority: "first",
      run: (deps: Deps) => runSweep(deps, name, sweep),
    } as const;
    // A named queue runs one job at a time across all processes, and the key lets only one wait.
    // The sweep that frees a killed worker's queues can't be left waiting in one of them.
    const queueName = sweep === releaseAbandonedJobs ? undefined : job.name;
    const spec = { queueName, jobKey: job.name, priority: priorityOf(job), maxAttempts: 1 };
    return { ...job, spec };
  });
}

function asTasks(deps: Deps, jobs: Job<never>[]): TaskList {
  const asTask = (job: Job<never>) => async (payload: unknown) => {
    await job.run(deps, payload as never);
  };
  return Object.fromEntries(jobs.map((job) => [job.name, asTask(job)]));
}

function everyMinute(sweeps: ReturnType<typeof asJobs>) {
  return parseCronItems(
    sweeps.map(({ name, spec }) => ({
      task: name,
      match: "* * * * *",
      options: { ...spec, backfillPeriod: 0 },
    })),
  );
}
