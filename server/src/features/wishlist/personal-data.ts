import type { PersonalData } from "../../platform/feature";

export const wishlistData: PersonalData = {
  collect: async ({ db }, userId) => ({
    wishlist: await db
      .selectFrom("wishlistItems")
      .select(["propertyId", "createdAt"])
      .where("userId", "=", userId)
      .orderBy("createdAt")
      .execute(),
  }),
  erase: async (tx, userId) => {
    await tx.deleteFrom("wishlistItems").where("userId", "=", userId).execute();
  },
};
