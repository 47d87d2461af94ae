import type { Db } from "../../platform/database";
import type { PersonalData } from "../../platform/feature";

export const offersData: PersonalData = {
  collect: async ({ db }, userId) => ({
    offers: await db
      .selectFrom("offers")
      .select(["propertyId", "outline", "createdAt"])
      .where("id", "in", offersOf(db, userId))
      .orderBy("createdAt")
      .execute(),
  }),
  async erase(tx, userId) {
    await tx.deleteFrom("offers").where("id", "in", offersOf(tx, userId)).execute();
  },
};

/** Those made to the person, and those made at their properties. */
function offersOf(db: Db, userId: string) {
  const offers = db.selectFrom("offers").select("id");
  const owned = db.selectFrom("properties").select("id").where("ownerId", "=", userId);
  return offers.where("guestId", "=", userId).union(offers.where("propertyId", "in", owned));
}
