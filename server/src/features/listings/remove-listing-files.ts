import type { Tx } from "../../platform/database";
import { removeDocument, removePhotos } from "../media/remove-files";
import { allPhotosOf, readListing } from "./read-listing";

/** Removes its photos, its add-ons' photos and its proof. The caller deletes or clears its row. */
export async function removeListingFiles(tx: Tx, id: string) {
  const listing = await readListing(tx, id);
  const photoIds = allPhotosOf(listing).map((photo) => photo.id);
  await tx.deleteFrom("photos").where("propertyId", "=", id).execute();
  await removePhotos(tx, photoIds);
  if (listing.proofKey) await removeDocument(tx, listing.proofKey);
}
