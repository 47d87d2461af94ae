import type { Db } from "../../platform/database";
import { forbidden } from "../../platform/errors";

export interface StaffAction {
  staffId: string | null;
  /** As the log shows it: "Approved the listing". */
  action: string;
  subjectId: string;
  /** The people whose case it is. */
  concerns: string[];
  reason?: string;
}

/** Every act of staff passes through here, so this is also where a case of one's own is refused. */
export async function logStaffAction(db: Db, act: StaffAction, now: Date) {
  if (act.staffId !== null && act.concerns.includes(act.staffId)) {
    throw forbidden("This case concerns you, so a colleague must handle it.");
  }
  await db
    .insertInto("staffActions")
    .values({ ...act, createdAt: now })
    .execute();
}
