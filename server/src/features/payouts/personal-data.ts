import type { PersonalData } from "../../platform/feature";

export const payoutsData: PersonalData = {
  async collect({ db }, userId) {
    const payouts = await db
      .selectFrom("payouts")
      .select(["bookingId", "amount", "deducted", "status", "bankReference", "paidAt"])
      .where("ownerId", "=", userId)
      .orderBy("createdAt")
      .execute();
    return { payouts };
  },
  // A refusal can quote the bank details that it objects to.
  async erase(tx, userId) {
    await tx.updateTable("payouts").set({ failure: null }).where("ownerId", "=", userId).execute();
  },
};
