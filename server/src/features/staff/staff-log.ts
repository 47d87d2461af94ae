import { sql } from "kysely";
import type { InferResult } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { quoteReview } from "./quote-review";

export async function staffLog({ db }: Deps, page: PageQuery) {
  const start = pageStart(page, "desc");
  const rows = await selectLog(db)
    .$call(onePage(start, "desc", "log.createdAt", "log.id"))
    .execute();
  return toPage(rows, start, "createdAt", presentEntry);
}

/** All that staff have done to these records, newest first. */
export async function logAbout(db: Db, subjectIds: string[]) {
  return (await readAbout(db, { subjectIds })).map(presentEntry);
}

const readAbout = statement<{ subjectIds: string[] }>()((db, arg) =>
  selectLog(db)
    .where((eb) => eb("subjectId", "=", eb.fn.any(arg("subjectIds"))))
    .orderBy("log.createdAt", "desc")
    .orderBy("log.id", "desc"),
);

/** A subject can also be a job's number or an id of Razorpay's. */
const subject = sql<string>`
  case when length(subject_id) = 36 and subject_id like '%-%' then subject_id::uuid end`;

/** Names and words are read, and not copied into the log, so that they go when an account does. */
function selectLog(db: Db) {
  const orSubject = (...columns: string[]) =>
    sql<string>`coalesce(${sql.join(columns.map((column) => sql.ref(column)))}, ${subject})`;
  return db
    .selectFrom("staffActions as log")
    .innerJoin("users as staff", "staff.id", "log.staffId")
    .leftJoin("reports", (join) => join.on("reports.id", "=", subject))
    .leftJoin("users as reporter", "reporter.id", "reports.reporterId")
    .leftJoin("reviews", (join) => join.on("reviews.id", "=", orSubject("reports.reviewId")))
    .leftJoin("bookings", (join) => join.on("bookings.id", "=", orSubject("reviews.bookingId")))
    .leftJoin("properties", (join) =>
      join.on("properties.id", "=", orSubject("reports.propertyId", "reviews.propertyId")),
    )
    .select(["log.id", "action", "log.reason", "log.createdAt", "staff.name as staffName"])
    .select(["reports.reason as report", "reporter.name as reporterName"])
    .select(["guestName", "stars", "text", "hidden", "reply", "hiddenReply"])
    .select(["bookings.id as bookingId", "reference"])
    .select(["properties.id as propertyId", "properties.name as listingName"])
    .select(sql<string[]>`array(select name from users where id = any(concerns))`.as("concerning"));
}

function presentEntry(row: InferResult<ReturnType<typeof selectLog>>[number]) {
  const { action, listingName, report, bookingId: id, reference } = row;
  const quoted = [
    ...(report === null ? [] : [`The report (by ${row.reporterName ?? ""}): ${report}`]),
    ...quoteReview(row),
  ];
  const isOnListing = listingName !== null && quoted.length === 0;
  return {
    ...row,
    action: isOnListing ? `${action} “${listingName}”` : action,
    details: listingName !== null && !isOnListing ? [`The listing: ${listingName}`, ...quoted] : [],
    booking: id !== null && reference !== null ? { id, reference } : null,
  };
}
