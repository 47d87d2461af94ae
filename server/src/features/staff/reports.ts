import type { RequestOf } from "@amrai/core/contract/route";
import type { sendReport } from "@amrai/core/contract/reports";
import { t, translated } from "@amrai/core/translate";
import { sql } from "kysely";
import type { Insertable } from "kysely";
import type { Db, Tables } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { conflict, notFound } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { openThread } from "../messages/read-threads";
import { attentionSource } from "./attention-source";
import { actionsOn, listingActions, reviewActions } from "./open-actions";
import { quoteReview } from "./quote-review";

const reporting: RateLimit = translated(() => ({
  name: "reports",
  most: 20,
  minutes: 24 * 60,
  message: t("You have sent many reports today. Please write to support instead."),
}));

export async function fileReport(
  deps: Deps,
  reporterId: string,
  report: RequestOf<typeof sendReport>["body"],
) {
  const { propertyId, reviewId = null } = report;
  const subject = await deps.db
    .selectFrom("properties")
    .leftJoin("reviews", (join) =>
      join.onRef("propertyId", "=", "properties.id").on("reviews.id", "=", reviewId),
    )
    .select("reviews.id as reviewId")
    .where("properties.id", "=", propertyId)
    .where("status", "<>", "draft")
    .executeTakeFirst();
  if (subject?.reviewId !== reviewId) throw notFound(subject ? "review" : "property");
  await storeReport(deps, { ...report, reporterId });
}

export async function reportThread(deps: Deps, reporterId: string, id: string, reason: string) {
  const { propertyId } = await openThread(deps.db, reporterId, id);
  if (propertyId === null)
    throw conflict("with_staff", t("Our staff already read this conversation."));
  await storeReport(deps, { reporterId, propertyId, threadId: id, reason });
}

/** Reporting the same thing again, while the first report is open, rewrites its reason. */
async function storeReport(deps: Deps, report: Omit<Insertable<Tables["reports"]>, "createdAt">) {
  const { db, clock } = deps;
  await countAgainstLimit(deps, reporting, report.reporterId);
  await db
    .insertInto("reports")
    .values({ ...report, createdAt: clock.now() })
    .onConflict((clash) =>
      clash
        .expression(sql`reporter_id, coalesce(thread_id, review_id, property_id)`)
        .where("closedAt", "is", null)
        .doUpdateSet({ reason: report.reason }),
    )
    .execute();
}

export const openReports = attentionSource({
  select: (db) =>
    selectOpen(db)
      .innerJoin("users as reporter", "reporter.id", "reports.reporterId")
      .select(["reports.id", "reports.propertyId", "reason", "properties.name", "status"])
      .select(["reporter.name as reporterName", "reporter.email as reporterEmail"])
      .select(["reporterId", "ownerId", "guestId", "threadId", "personId"])
      .select(["reviewId", "guestName", "stars", "text", "hidden", "reply", "hiddenReply"]),
  orderBy: ["reports.createdAt", "reports.id"],
  present({ reviewId, reporterId, ownerId, guestId, personId, ...report }) {
    const what = report.threadId ? "conversation" : reviewId ? "review" : "listing";
    const part = reporterId === ownerId ? "the host" : reporterId === guestId && "its author";
    const reporter = [report.reporterName, part, report.reporterEmail].filter(Boolean).join(", ");
    return {
      ...report,
      kind: "report",
      title: `A ${what} was reported`,
      subject: report.name,
      concerns: [reporterId, ownerId, guestId, personId],
      details: [`The report: ${report.reason}`, `Reported by: ${reporter}`, ...quoteReview(report)],
      actions: [
        ...(reviewId
          ? reviewActions({ ...report, id: reviewId })
          : listingActions({ id: report.propertyId, status: report.status })),
        ...actionsOn(report, "closeReport"),
      ],
    };
  },
});

export function closeReport({ db, clock }: Deps, { id, ...who }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const people = await selectOpen(tx)
      .select(["reporterId", "ownerId", "guestId", "personId"])
      .where("reports.id", "=", id)
      .executeTakeFirst();
    if (!people) throw notFound("report");
    const now = clock.now();
    const concerns = Object.values(people).filter((person) => person !== null);
    await logStaffAction(tx, { ...who, action: "Closed a report", subjectId: id, concerns }, now);
    await tx.updateTable("reports").set({ closedAt: now }).where("id", "=", id).execute();
  });
}

export function selectReports(db: Db) {
  return db
    .selectFrom("reports")
    .innerJoin("properties", "properties.id", "reports.propertyId")
    .leftJoin("reviews", "reviews.id", "reports.reviewId")
    .leftJoin("threads", "threads.id", "reports.threadId");
}

function selectOpen(db: Db) {
  return selectReports(db).where("closedAt", "is", null);
}
