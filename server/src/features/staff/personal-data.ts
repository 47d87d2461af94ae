import type { PersonalData } from "../../platform/feature";
import { selectReports } from "./reports";

export const staffData: PersonalData = {
  async collect({ db }, userId) {
    const reports = await db
      .selectFrom("reports")
      .select(["propertyId", "reviewId", "reason", "createdAt"])
      .where("reporterId", "=", userId)
      .execute();
    return { reports };
  },
  // Reports by the person, and reports about their listings and reviews.
  async erase(tx, userId) {
    const theirs = selectReports(tx)
      .select("reports.id")
      .where((eb) => eb.or({ reporterId: userId, ownerId: userId, guestId: userId }));
    await tx.deleteFrom("reports").where("id", "in", theirs).execute();
  },
};
