import type { PersonalData } from "../../platform/feature";
import { forgetRepliesTo } from "../../platform/http/act-once";
import { readProfile } from "./profile";
import { detachWays, waysOf } from "./ways";

/** How others see a person who has left, on the bookings that are kept. */
// Not translated: it is stored as their name.
const formerMember = "Former member";

export const accountsData: PersonalData = {
  async collect({ db }, userId) {
    const signedInDevices = await db
      .selectFrom("signIns")
      .select(["createdAt", "expiresAt"])
      .select((eb) => eb("pushToken", "is not", null).as("getsPushes"))
      .where("userId", "=", userId)
      .orderBy("createdAt")
      .execute();
    const waysToSignIn = await waysOf(db, userId);
    return { profile: await readProfile(db, userId), signedInDevices, waysToSignIn };
  },
  async erase(tx, userId, { clock }) {
    await tx
      .updateTable("users")
      .set({
        name: formerMember,
        email: null,
        phone: null,
        phoneConfirmed: false,
        roles: [],
        deletedAt: clock.now(),
      })
      .where("id", "=", userId)
      .execute();
    await forgetRepliesTo(tx, userId);
    await tx.deleteFrom("signIns").where("userId", "=", userId).execute();
    await tx.deleteFrom("familiarCallers").where("userId", "=", userId).execute();
    await detachWays(tx, userId);
  },
};
