import { sql } from "kysely";
import type { Db } from "../../platform/database";
import { forbidden } from "../../platform/errors";

/** A member of staff asks for something to be done to the record `id`. */
export interface StaffRequest {
  staffId: string;
  id: string;
  reason: string;
}

export interface StaffAction {
  staffId: string;
  /** As the log shows it: "Approved the listing". */
  action: string;
  subjectId: string;
  /** The people whose case it is. */
  concerns: string[];
  reason?: string;
}

export const ownCase = "This case concerns you, so a colleague must handle it.";

/** Every act of staff passes through here, so this is also where a case of one's own is refused. */
export async function logStaffAction(db: Db, act: StaffAction, now: Date) {
  await refuseOwnCase(db, act);
  await db
    .insertInto("staffActions")
    .values({ ...act, createdAt: now })
    .execute();
}

type Case = Pick<StaffAction, "staffId" | "subjectId" | "concerns">;

export async function refuseOwnCase(db: Db, act: Case) {
  const isOwnCase =
    act.concerns.includes(act.staffId) ||
    (await hasReported(db, act)) ||
    (await worksThere(db, act));
  if (isOwnCase) throw forbidden(ownCase);
}

function hasReported(db: Db, { staffId, subjectId }: Case) {
  return db
    .selectFrom("reports")
    .select("id")
    .where("reporterId", "=", staffId)
    .where("closedAt", "is", null)
    .where(sql<boolean>`${subjectId} in (property_id::text, review_id::text)`)
    .executeTakeFirst();
}

/** The subject is a property whose team they are in, or a booking, review or report of one. */
function worksThere(db: Db, { staffId, subjectId }: Case) {
  const idsIn = (table: string) =>
    sql`select id::text from ${sql.table(table)} where property_id = members.property_id`;
  const ids = sql.join(["bookings", "reviews", "reports"].map(idsIn), sql` union all `);
  return db
    .selectFrom("members")
    .select("role")
    .where("userId", "=", staffId)
    .where(sql<boolean>`(${subjectId} = property_id::text or ${subjectId} in (${ids}))`)
    .executeTakeFirst();
}

/** For an act whose subject is a booking, which concerns its guest and its owner. */
export async function logOnBooking(db: Db, act: Omit<StaffAction, "concerns">, now: Date) {
  const booking = await db
    .selectFrom("bookings")
    .select(["guestId", "ownerId"])
    .where("id", "=", act.subjectId)
    .executeTakeFirst();
  const concerns = booking ? [booking.guestId, booking.ownerId] : [];
  await logStaffAction(db, { ...act, concerns }, now);
}
