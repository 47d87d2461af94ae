import { sql } from "kysely";
import type { Deps } from "../../platform/deps";
import { onePage, pageStart, toPage } from "../../platform/paging";
import type { PageQuery, PageStart } from "../../platform/paging";
import { statement } from "../../platform/statement";
import { summaryColumns } from "../bookings/list-trips";
import { takenElsewhere } from "../bookings/taken-elsewhere";
import { coverOf } from "../listings/cover";

/** Of a booking joined to its guest in `users`. */
export const phoneConfirmed = sql<boolean>`
  users.phone_confirmed and users.phone is not distinct from bookings.contact_phone
`.as("phoneConfirmed");

export async function requestsTo({ db, clock }: Deps, ownerId: string, page: PageQuery) {
  const start = pageStart(page, "asc");
  const rows = await selectRequests(db, { ...start, ownerId, now: clock.now() });
  return toPage(rows, start, "expiresAt", (row) => ({ ...row, cover: coverOf(row) }));
}

const selectRequests = statement<PageStart & { ownerId: string; now: Date }>()((db, arg) =>
  db
    .selectFrom("bookings")
    .innerJoin("properties", "properties.id", "bookings.propertyId")
    .innerJoin("users", "users.id", "bookings.guestId")
    .select([...summaryColumns, "visitors", "occasion", "note", "ownerPayout"])
    .select(["users.name as guestName", phoneConfirmed, takenElsewhere])
    .where("bookings.ownerId", "=", arg("ownerId"))
    .where("bookings.status", "=", sql.lit("requested"))
    .where("expiresAt", ">", arg("now"))
    .$call(onePage(arg, "asc", "expiresAt", "bookings.id"))
    .$narrowType<{ expiresAt: Date }>(),
);
