import { maskContacts } from "@amrai/core/mask-contacts";
import { may } from "@amrai/core/team";
import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { takenElsewhere } from "../bookings/answer-as-owner";
import { summaryColumns } from "../bookings/list-trips";
import { coverOf } from "../listings/cover";
import { whoMay } from "../teams/who-may";

/** Of a booking joined to its guest in `users`. */
export const phoneConfirmed = sql<boolean>`
  users.phone_confirmed and users.phone is not distinct from bookings.contact_phone
`.as("phoneConfirmed");

/** Of a booking joined to its property. */
export const listingSuspended = sql<boolean>`properties.status = 'suspended'`.as(
  "listingSuspended",
);

export async function requestsTo({ db, clock }: Deps, userId: string, page: PageQuery) {
  const start = pageStart(page, "asc");
  const rows = await selectRequests(db, { ...start, userId, now: clock.now() });
  return toPage(rows, start, "expiresAt", (row) => ({
    ...row,
    cover: coverOf(row),
    guestName: maskContacts(row.guestName),
    note: row.note && maskContacts(row.note),
    ownerPayout: may(row.role, "see_earnings") ? row.ownerPayout : undefined,
  }));
}

const selectRequests = statement<PageStart & { userId: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .innerJoin(whoMay("manage_bookings"), "member.propertyId", "bookings.propertyId")
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .innerJoin("users", "users.id", "bookings.guestId")
    .select([...summaryColumns, "visitors", "occasion", "note", "ownerPayout", "role"])
    .select(["users.name as guestName", phoneConfirmed, takenElsewhere, listingSuspended])
    .where("member.userId", "=", arg("userId"))
    .where("bookings.status", "=", sql.lit("requested"))
    .where("expiresAt", ">", arg("now"))
    .$call(onePage(arg, "asc", "expiresAt", "bookings.id"))
    .$narrowType<{ expiresAt: Date }>(),
);
