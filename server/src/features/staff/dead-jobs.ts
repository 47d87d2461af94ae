import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { revokeAppleToken } from "../accounts/revoke-apple-token";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { refreshFeedsJob } from "../calendar-sync/sync-feeds";
import { copyJournalEntry } from "../journal/journal";
import { removeFiles } from "../media/remove-files";
import { sendMail } from "../notifications/send-mail";
import { pushToDevice } from "../notifications/send-push";
import { textNotice } from "../notifications/text-notice";
import { pursueRefund } from "../payments/pursue-refund";
import { pursuePayout } from "../payouts/pursue-payout";
import { processCapture, processEvent } from "../webhooks/process-event";
import { attentionSource } from "./attention-source";
import { catchUpJob } from "./catch-up";
import { actionsOn } from "./open-actions";

const errands = {
  [sendMail.name]: "sending an email",
  [textNotice.name]: "sending a text",
  [revokeAppleToken.name]: "unlinking an Apple account",
  [pushToDevice.name]: "sending a notification",
  [pursueRefund.name]: "following up a refund",
  [pursuePayout.name]: "following up a payout",
  [processEvent.name]: "reading a message from Razorpay",
  [processCapture.name]: "recording a guest's payment",
  [catchUpJob.name]: "reading Razorpay's books after a start",
  [refreshFeedsJob.name]: "syncing a listing's calendars",
  [copyJournalEntry.name]: "copying a record that a restore would need",
  [removeFiles.name]: "deleting old files",
};

const errandOf = ({ taskIdentifier }: { taskIdentifier: string }) =>
  errands[taskIdentifier] ?? "a routine task";

export const deadJobs = attentionSource({
  select: (db) => selectDead(db),
  orderBy: ["createdAt", "id"],
  present: (job) => ({
    kind: "job",
    title: `Amrai gave up ${errandOf(job)}`,
    details: [
      "Pass this on to whoever runs the server, and run it again once the cause is mended:",
      `“${job.taskIdentifier}: ${job.lastError}”`,
    ],
    actions: actionsOn(job, "retryJob", "dismissJob"),
  }),
});

export const retryJob = (deps: Deps, request: StaffRequest) =>
  onDeadJob(
    deps,
    request,
    "Retried",
    sql`reschedule_jobs(array[${request.id}::bigint], now(), attempts => 0)`,
  );

export const dismissJob = (deps: Deps, request: StaffRequest) =>
  onDeadJob(deps, request, "Dropped", sql`complete_jobs(array[${request.id}::bigint])`);

function onDeadJob({ db, clock }: Deps, { id, ...who }: StaffRequest, verb: string, call: unknown) {
  return db.transaction().execute(async (tx) => {
    const job = await selectDead(tx).where("id", "=", id).executeTakeFirst();
    if (!job) throw notFound("job");
    const action = `${verb} ${errandOf(job)}`;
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
