import { Logger, parseCronItems, run, runOnce } from "graphile-worker";
import type { Runner, Task } from "graphile-worker";
import type pg from "pg";
import type { Deps } from "./deps";
import type { Feature } from "./feature";
import type { Job } from "./jobs";
import type { Log } from "./log";

const concurrentJobs = 6;

export function createWorker(deps: Deps, pgPool: pg.Pool, features: Feature[]) {
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const sweeps = features
    .flatMap((feature) => Object.entries(feature.sweeps ?? {}))
    .map(([name, sweep]) => ({ name: `sweep:${name}`, run: sweep }));
  const taskList = Object.fromEntries(
    [...jobs, ...sweeps].map((job) => [job.name, asTask(deps, job)]),
  );
  const options = () => ({
    pgPool,
    taskList,
    logger: workerLog(deps.log),
    noHandleSignals: true,
    noPreparedStatements: !deps.settings.DATABASE_NAMED_STATEMENTS,
  });
  let runner: Runner | undefined;
  // The queue records a job's end without awaiting it, so losing PostgreSQL just then would end
  // the process. The job stays locked until `releaseAbandonedJobs` frees it.
  const survive = (err: unknown) => deps.log.error({ err }, "A promise failed unobserved");

  return {
    async start() {
      const parsedCronItems = everyMinute(sweeps.map(({ name }) => name));
      process.on("unhandledRejection", survive);
      runner = await run({ ...options(), concurrency: concurrentJobs, parsedCronItems });
    },
    async stop() {
      await runner?.stop();
      process.off("unhandledRejection", survive);
    },
    runOnce: () => runOnce(options()),
    sweeps,
  };
}

/** The worker's own lines quote payloads and errors whole, so only the fact of a failure is kept. */
export const workerLog = (log: Log) =>
  new Logger(({ taskIdentifier: job, jobId }) => (level: string, _message, meta) => {
    if (level === "error") log.error({ job, jobId, err: meta?.error }, "Background work failed");
  });

function asTask(deps: Deps, job: Job<never>): Task {
  return async (payload) => {
    await job.run(deps, payload as never);
  };
}

function everyMinute(tasks: string[]) {
  return parseCronItems(
    tasks.map((name) => ({
      task: name,
      match: "* * * * *",
      options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name },
    })),
  );
}
