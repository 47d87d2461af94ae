import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { attentionSource } from "./attention-source";
import { offer } from "./open-actions";

export const deadJobs = attentionSource({
  select: (db) => selectDead(db),
  orderBy: ["createdAt", "id"],
  present: (job) => ({
    ...job,
    kind: "job",
    title: "A background job has given up",
    details: [`Job: ${job.taskIdentifier}`, `Last error: ${job.lastError}`],
    actions: offer(job.id, "retryJob", "dismissJob"),
  }),
});

export const retryJob = (deps: Deps, request: StaffRequest) =>
  onDeadJob(
    deps,
    request,
    "Retried a job",
    sql`reschedule_jobs(array[${request.id}::bigint], now(), attempts => 0)`,
  );

export const dismissJob = (deps: Deps, request: StaffRequest) =>
  onDeadJob(deps, request, "Dropped a job", sql`complete_jobs(array[${request.id}::bigint])`);

function onDeadJob(
  { db, clock }: Deps,
  { id, ...who }: StaffRequest,
  action: string,
  call: unknown,
) {
  return db.transaction().execute(async (tx) => {
    if (!(await selectDead(tx).where("id", "=", id).executeTakeFirst())) throw notFound("job");
    await logStaffAction(tx, { ...who, action, subjectId: id, concerns: [] }, clock.now());
    await sql`select from graphile_worker.${call}`.execute(tx);
  });
}

/** A failed sweep is left out: it runs again in a minute, whatever anyone does. */
function selectDead(db: Db) {
  const dead = sql<{ id: string; taskIdentifier: string; lastError: string }>`(
    select id::text, task_identifier, last_error, created_at from graphile_worker.jobs
    where attempts >= max_attempts and locked_at is null and last_error is not null
      and task_identifier not like 'sweep:%'
  )`;
  return db.selectFrom(dead.as("dead")).select(["id", "taskIdentifier", "lastError"]);
}
