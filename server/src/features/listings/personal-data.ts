import type { PersonalData } from "../../platform/feature";
import { removeAllPhotos } from "./photos";
import { readListing } from "./read-listing";

export const listingsData: PersonalData = {
  async collect({ db }, userId) {
    const rows = await db
      .selectFrom("properties")
      .select("id")
      .where("ownerId", "=", userId)
      .orderBy("createdAt")
      .execute();
    const properties = [];
    for (const { id } of rows) properties.push(await readListing(db, id));
    return { properties };
  },

  // The rows stay for the bookings that point at them, as drafts that nobody can open or submit.
  async erase(tx, userId) {
    const erased = await tx
      .updateTable("properties")
      .set({ status: "draft", suspendedFrom: null, suspensionReason: null, rejectReason: null })
      .set({ name: "Removed listing", description: "", rules: "", approvedCopy: null })
      .set({ address: "", directions: "", contactPhone: "", lat: 0, lng: 0 })
      .set({ slots: "[]", addOns: "[]", coverPhotoId: null, coverPlaceholder: "" })
      .where("ownerId", "=", userId)
      .returning("id")
      .execute();
    await removeAllPhotos(
      tx,
      erased.map(({ id }) => id),
    );
  },
};
