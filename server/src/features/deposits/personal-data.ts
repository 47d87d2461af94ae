import { sql } from "kysely";
import type { PersonalData } from "../../platform/feature";
import { bookingsOf } from "../bookings/personal-data";
import { removeAttachments } from "../threads/attachments";

export const depositsData: PersonalData = {
  collect: async ({ db }, userId) => ({
    deposits: await db
      .selectFrom("deposits")
      .select(["bookingId", "status", "kept", "reason", "recordedAt"])
      .where("bookingId", "in", bookingsOf(db, userId))
      .orderBy("recordedAt")
      .execute(),
  }),

  // The figures stay. The reason and the photos could show either side.
  async erase(tx, userId) {
    const theirs = bookingsOf(tx, userId);
    await tx
      .updateTable("deposits")
      .set({ reason: null })
      .where("bookingId", "in", theirs)
      .execute();
    await removeAttachments(tx, sql`booking_id in ${theirs}`);
  },
};
