import { ownCaseMessage } from "@amrai/core/contract/staff";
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

/** Every act of staff passes through here, so this is also where a case of one's own is refused. */
export async function logStaffAction(db: Db, act: StaffAction, now: Date) {
  await refuseOwnCase(db, act);
  await db
    .insertInto("staffActions")
    .values({ ...act, createdAt: now })
    .execute();
}

type Case = Pick<StaffAction, "staffId" | "subjectId" | "concerns">;

export async function refuseOwnCase(db: Db, about: Case) {
  if (await isOwnCase(db, about)) throw forbidden(ownCaseMessage);
}

export async function isOwnCase(db: Db, { staffId, subjectId, concerns }: Case) {
  return concerns.includes(staffId) || (await ownSubjects(db, staffId, [subjectId])).length > 0;
}

/**
 * Those of the subjects that a member of staff has an open report about, and those that are a
 * property whose team they are in, or a booking, review or report of one.
 */
export async function ownSubjects(db: Db, staffId: string, subjectIds: string[]) {
  const whereTheyWork = ["bookings", "reviews", "reports"].map(
    (table) => sql`
      select ${sql.id(table, "id")} from ${sql.table(table)} join members using (property_id)
      where members.user_id = ${staffId}`,
  );
  const { rows } = await sql<{ id: string }>`
    select id from (
      select unnest(array[property_id, review_id]) as id
      from reports where reporter_id = ${staffId} and closed_at is null
      union all select property_id from members where user_id = ${staffId}
      union all ${sql.join(whereTheyWork, sql` union all `)}
    ) as own
    where id::text = any(${subjectIds})
  `.execute(db);
  return rows.map(({ id }) => id);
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
