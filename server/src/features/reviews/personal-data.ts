import type { Db } from "../../platform/database";
import type { PersonalData } from "../../platform/feature";

export const reviewsData: PersonalData = {
  async collect({ db }, userId) {
    const all = db.selectFrom("reviews").select("bookingId").orderBy("createdAt");
    return {
      reviews: await all
        .select(["stars", "text", "hidden", "createdAt"])
        .where("guestId", "=", userId)
        .execute(),
      reviewReplies: await all
        .select(["reply", "hiddenReply"])
        .where("propertyId", "in", propertiesOf(db, userId))
        .where((eb) => eb("reply", "is not", null).or("hiddenReply", "is not", null))
        .execute(),
    };
  },
  // The stars stay, so that the average does. A reply goes with the review, as it may name the guest.
  async erase(tx, userId) {
    await tx
      .updateTable("reviews")
      .set({ guestName: "", text: "", reply: null, hiddenReply: null })
      .where("guestId", "=", userId)
      .execute();
    await tx
      .updateTable("reviews")
      .set({ reply: null, hiddenReply: null })
      .where("propertyId", "in", propertiesOf(tx, userId))
      .execute();
  },
};

function propertiesOf(db: Db, ownerId: string) {
  return db.selectFrom("properties").select("id").where("ownerId", "=", ownerId);
}
