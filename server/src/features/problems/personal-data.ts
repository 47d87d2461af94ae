import { problemNumber } from "@amrai/core/problems";
import { sql } from "kysely";
import type { Db } from "../../platform/database";
import type { PersonalData } from "../../platform/feature";
import { bookingsOf } from "../bookings/personal-data";

export const problemsData: PersonalData = {
  async collect({ db }, userId) {
    const rows = await db
      .selectFrom("problems")
      .select(["serial", "bookingId", "reportedBy", "topic", "outcome", "refunded"])
      .select(["createdAt", "closedAt"])
      .where("id", "in", problemsAbout(db, userId))
      .orderBy("serial")
      .execute();
    return {
      problems: rows.map(({ serial, ...row }) => ({ number: problemNumber(serial), ...row })),
    };
  },

  // The number, dates and refund stay, for the accounts. What was said goes with the thread.
  async erase(tx, userId, { clock }) {
    const problems = tx.updateTable("problems");
    await problems.set({ outcome: null }).where("id", "in", problemsAbout(tx, userId)).execute();
    await problems
      .set({ holdsUntil: null, closedAt: sql`coalesce(closed_at, ${clock.now()})` })
      .where("reporterId", "=", userId)
      .execute();
  },
};

function problemsAbout(db: Db, userId: string) {
  const problems = db.selectFrom("problems").select("id");
  return problems
    .where("reporterId", "=", userId)
    .union(problems.where("bookingId", "in", bookingsOf(db, userId)));
}
