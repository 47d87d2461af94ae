import type { LoggedAction } from "@amrai/core/contract/staff";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery } from "../../platform/paging";

export async function staffLog({ db }: Deps, page: PageQuery) {
  const start = pageStart(page, "desc");
  const rows = await selectLog(db)
    .$call(onePage(start, "desc", "log.createdAt", "log.id"))
    .execute();
  return toPage(rows, start, "createdAt", (row) => row);
}

/** A subject can also be a job's number or an id of Razorpay's. */
const subjectUuid = sql`
  case when length(subject_id) = 36 and subject_id like '%-%' then subject_id::uuid end`;

/** Read, and not copied into the log, so that it goes when its owner's account does. */
const listingName = sql`(select name from properties where id = ${subjectUuid})`;

const booking = sql<LoggedAction["booking"]>`(
  select json_build_object('id', id, 'reference', reference) from bookings where id = ${subjectUuid}
)`;

export function selectLog(db: Db) {
  return db
    .selectFrom("staffActions as log")
    .innerJoin("users", "users.id", "log.staffId")
    .select(["log.id", "reason", "log.createdAt"])
    .select(sql<string>`action || coalesce(' “' || ${listingName} || '”', '')`.as("action"))
    .select(
      sql<string[]>`array(select name from users party where party.id = any(concerns))`.as(
        "concerning",
      ),
    )
    .select(booking.as("booking"))
    .select("users.name as staffName");
}
