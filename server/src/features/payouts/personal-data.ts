import type { PersonalData } from "../../platform/feature";
import { readKyc } from "../kyc/read-kyc";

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

  async erase(tx, userId, deps) {
    // A refusal can quote the bank details that it objects to.
    await tx.updateTable("payouts").set({ failure: null }).where("ownerId", "=", userId).execute();

    // We can't claim a debt from someone whom we can't name. `addToDebt` erases this once it is paid.
    const kyc = await readKyc({ ...deps, db: tx }, userId);
    if (!kyc) return;
    await tx
      .updateTable("ownerDebts")
      .set({ sealedIdentity: deps.vault.seal(`${kyc.legalName}, PAN ${kyc.pan}`) })
      .where("ownerId", "=", userId)
      .where("amount", ">", 0)
      .execute();
  },
};
