import { outlineOf } from "@amrai/core/show-change";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { readStay } from "../bookings/changes/change-rows";
import { whoMay } from "../teams/who-may";

export async function changesAwaiting({ db, clock }: Deps, userId: string, page: PageQuery) {
  const start = pageStart(page, "asc");
  const rows = await selectChanges(db, { ...start, userId, now: clock.now() });
  return toPage(rows, start, "expiresAt", (row) => ({
    ...row,
    before: outlineOf(readStay(row.before)),
    after: outlineOf(readStay(row.after)),
  }));
}

const selectChanges = statement<PageStart & { userId: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("bookingChanges as change")
    .innerJoin("bookings", "bookings.id", "change.bookingId")
    .innerJoin(whoMay("manage_bookings"), "member.propertyId", "bookings.propertyId")
    .innerJoin("users", "users.id", "bookings.guestId")
    .select(["change.id", "bookingId", "before", "after", "change.expiresAt"])
    .select(["propertyName", "users.name as guestName"])
    .where("member.userId", "=", arg("userId"))
    .where("endedAt", "is", null)
    .where("change.status", "=", sql.lit("awaiting_owner"))
    .where("change.expiresAt", ">", arg("now"))
    .$call(onePage(arg, "asc", "change.expiresAt", "change.id")),
);
