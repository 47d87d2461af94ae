import type { RequestOf } from "@amrai/core/contract/route";
import type { sendReport } from "@amrai/core/contract/reports";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import { countAgainstLimit } from "../../platform/rate-limits";
import type { RateLimit } from "../../platform/rate-limits";
import { logStaffAction } from "../audit/log-staff-action";
import type { StaffRequest } from "../audit/log-staff-action";
import { attentionSource } from "./attention-source";
import { listingActions, offer, reviewActions } from "./open-actions";
import { quoteReview } from "./quote-review";

const reporting: RateLimit = {
  name: "reports",
  most: 20,
  minutes: 24 * 60,
  message: "You have sent many reports today. Please write to support instead.",
};

/** Reporting the same thing again, while the first report is open, rewrites its reason. */
export async function fileReport(
  deps: Deps,
  reporterId: string,
  report: RequestOf<typeof sendReport>["body"],
) {
  const { db, clock } = deps;
  const { propertyId, reviewId = null, reason } = report;
  const subject = await db
    .selectFrom("properties")
    .leftJoin("reviews", (join) =>
      join.onRef("propertyId", "=", "properties.id").on("reviews.id", "=", reviewId),
    )
    .select("reviews.id as reviewId")
    .where("properties.id", "=", propertyId)
    .where("status", "<>", "draft")
    .executeTakeFirst();
  if (subject?.reviewId !== reviewId) throw notFound(subject ? "review" : "property");

  await countAgainstLimit(deps, reporting, reporterId);
  await db
    .insertInto("reports")
    .values({ ...report, reporterId, createdAt: clock.now() })
    .onConflict((clash) =>
      clash
        .expression(sql`reporter_id, coalesce(review_id, property_id)`)
        .where("closedAt", "is", null)
        .doUpdateSet({ reason }),
    )
    .execute();
}

export const openReports = attentionSource({
  select: (db) =>
    selectOpen(db)
      .innerJoin("users as reporter", "reporter.id", "reports.reporterId")
      .select(["reports.id", "reports.propertyId", "reason", "properties.name", "status"])
      .select(["reporter.name as reporterName", "reporter.email as reporterEmail"])
      .select(["reporterId", "ownerId", "guestId"])
      .select(["reviewId", "guestName", "stars", "text", "hidden", "reply", "hiddenReply"]),
  orderBy: ["reports.createdAt", "reports.id"],
  present({ reviewId, reporterId, ownerId, guestId, ...report }) {
    const part = reporterId === ownerId ? "the host" : reporterId === guestId && "its author";
    const reporter = [report.reporterName, part, report.reporterEmail].filter(Boolean).join(", ");
    return {
      ...report,
      kind: "report",
      title: reviewId ? "A review was reported" : "A listing was reported",
      subject: report.name,
      concerns: [reporterId, ownerId, guestId],
      details: [`The report: ${report.reason}`, `Reported by: ${reporter}`, ...quoteReview(report)],
      actions: [
        ...(reviewId
          ? reviewActions({ ...report, id: reviewId })
          : listingActions({ id: report.propertyId, status: report.status })),
        ...offer(report, "closeReport"),
      ],
    };
  },
});

export function closeReport({ db, clock }: Deps, { id, ...who }: StaffRequest) {
  return db.transaction().execute(async (tx) => {
    const people = await selectOpen(tx)
      .select(["reporterId", "ownerId", "guestId"])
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
    .leftJoin("reviews", "reviews.id", "reports.reviewId");
}

function selectOpen(db: Db) {
  return selectReports(db).where("closedAt", "is", null);
}
