import type { ApprovalTerms } from "@amrai/core/contract/listings";
import type { Tx } from "../../platform/database";
import type { Deps } from "../../platform/deps";
import { notFound } from "../../platform/errors";
import type { Member } from "../../platform/http/endpoint";
import { lockAccount } from "../accounts/lock-account";
import { removePhotos } from "../media/remove-files";
import { backToReview, changeListing } from "./change-listing";
import { withStoredPhoto } from "./photos";
import { readListing } from "./read-listing";
import type { StoredListing } from "./read-listing";

/** Guests see no photo that a reviewer has not, so this one too sends the listing back to review. */
export async function setAddOnPhoto(
  deps: Deps,
  member: Member,
  addOnId: string,
  file: Buffer,
  terms: ApprovalTerms,
) {
  // A first look, so that a photo which will be refused is not stored.
  ensureOffered(await readListing(deps.db, member.propertyId), addOnId);
  return withStoredPhoto(deps, member, file, (photo) =>
    changeListing(deps, member.propertyId, async (listing, now, tx) => {
      await lockAccount(tx, listing.ownerId);
      ensureOffered(listing, addOnId);
      const others = await keepAddOnPhotos(tx, listing, (id) => id !== addOnId);
      const addOnPhotos = JSON.stringify([...others, { ...photo, addOnId }]);
      return { addOnPhotos, ...backToReview(listing, now, terms) };
    }),
  );
}

function ensureOffered({ addOns }: StoredListing, addOnId: string) {
  if (!addOns.some(({ id }) => id === addOnId)) throw notFound("add-on");
}

export const removeAddOnPhoto = (deps: Deps, propertyId: string, addOnId: string) =>
  changeListing(deps, propertyId, async (listing, _, tx) => {
    const kept = await keepAddOnPhotos(tx, listing, (id) => id !== addOnId);
    if (kept.length === listing.addOnPhotos.length) throw notFound("photo");
    return { addOnPhotos: JSON.stringify(kept) };
  });

/** Removes the files of the other add-ons' photos, and gives what is left to store. */
export async function keepAddOnPhotos(
  tx: Tx,
  { addOnPhotos }: StoredListing,
  isKept: (addOnId: string) => boolean,
) {
  await removePhotos(
    tx,
    addOnPhotos.filter(({ addOnId }) => !isKept(addOnId)).map(({ photo }) => photo.id),
  );
  return addOnPhotos
    .filter(({ addOnId }) => isKept(addOnId))
    .map(({ addOnId, photo: { id, placeholder } }) => ({ addOnId, id, placeholder }));
}
