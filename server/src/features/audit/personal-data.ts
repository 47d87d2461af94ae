import { sql } from "kysely";
import type { PersonalData } from "../../platform/feature";

export const auditData: PersonalData = {
  async collect({ db }, userId) {
    const staffActions = await db
      .selectFrom("staffActions")
      .select(["action", "createdAt"])
      .where(concerning(userId))
      .orderBy("createdAt")
      .execute();
    return { staffActions };
  },
  // A reason may name the person. Who did what, and when, stays.
  async erase(tx, userId) {
    await tx.updateTable("staffActions").set({ reason: null }).where(concerning(userId)).execute();
  },
};

function concerning(userId: string) {
  return sql<boolean>`concerns @> array[${userId}::uuid]`;
}
