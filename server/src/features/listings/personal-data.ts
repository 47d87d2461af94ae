import type { Db } from "../../platform/database";
import type { PersonalData } from "../../platform/feature";
import { readListing } from "./read-listing";
import { removeListingFiles } from "./remove-listing-files";

export const listingsData: PersonalData = {
  async collect({ db }, userId) {
    const properties = [];
    for (const { id } of await ownedBy(db, userId)) {
      const { proofKey, ...listing } = await readListing(db, id);
      properties.push(listing);
    }
    return { properties };
  },

  // The rows stay for the bookings that point at them, as drafts that nobody can open or submit.
  async erase(tx, userId) {
    for (const { id } of await ownedBy(tx, userId)) await removeListingFiles(tx, id);
    await tx
      .updateTable("properties")
      .set({ status: "draft", suspendedFrom: null, suspensionReason: null, rejectReason: null })
      .set({
        // Not translated: it is stored as the listing's name.
        name: "Removed listing",
        description: "",
        rules: "",
        approvedCopy: null,
      })
      .set({ address: "", directions: "", contactPhone: "", lat: 0, lng: 0 })
      .set({ slots: "[]", addOns: "[]", coverPhotoId: null, coverPlaceholder: "" })
      .set({ seasons: "[]", addOnPhotos: "[]", submitsAfterKyc: false })
      .set({ proofKind: null, proofKey: null, proofChecked: false })
      .where("ownerId", "=", userId)
      .execute();
  },
};

const ownedBy = (db: Db, userId: string) =>
  db
    .selectFrom("properties")
    .select("id")
    .where("ownerId", "=", userId)
    .orderBy("createdAt")
    .execute();
