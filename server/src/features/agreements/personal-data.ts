import type { PersonalData } from "../../platform/feature";
import { acceptancesOf } from "./acceptances";

export const agreementsData: PersonalData = {
  collect: async ({ db }, userId) => ({ acceptedAgreements: await acceptancesOf(db, userId) }),
  // The record stays with the bookings that were made on those terms. It names nobody.
  async erase(tx, userId) {
    await tx
      .updateTable("acceptances")
      .set({ knowsOf: null })
      .where("userId", "=", userId)
      .execute();
  },
};
