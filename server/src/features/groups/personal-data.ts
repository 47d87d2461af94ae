import type { Db } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import type { PersonalData } from "../../platform/feature";

export const groupsData: PersonalData = {
  collect: async ({ db }, userId) => ({
    shortlists: await db
      .selectFrom("shortlists")
      .select(["title", "checkIn", "checkOut", "guests", "propertyIds", "createdAt"])
      .where("organiserId", "=", userId)
      .execute(),
    tripPages: await db
      .selectFrom("tripPages")
      .select(["bookingId", "message", "organiserHeads", "splitAmong", "upiId"])
      .where("bookingId", "in", bookingsOf(db, userId))
      .execute(),
  }),
  erase: async (tx, userId) => {
    await tx.deleteFrom("shortlists").where("organiserId", "=", userId).execute();
    await tx.deleteFrom("tripPages").where("bookingId", "in", bookingsOf(tx, userId)).execute();
  },
};

/** Friends have no account to delete, so their names go by themselves, with the list or page. */
export async function eraseEndedGroups({ db, clock }: Deps) {
  await db.deleteFrom("shortlists").where("endsAt", "<=", clock.now()).execute();
  await db.deleteFrom("tripPages").where("eraseAt", "<=", clock.now()).execute();
}

function bookingsOf(db: Db, guestId: string) {
  return db.selectFrom("bookings").select("id").where("guestId", "=", guestId);
}
