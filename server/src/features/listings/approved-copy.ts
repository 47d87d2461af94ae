import { isDeepStrictEqual } from "node:util";
import { changedReviewedFields } from "@amrai/core/listing";
import type { StoredListing } from "./read-listing";
import type { ApprovedCopy } from "./tables";

export function copyForApproval(listing: StoredListing): ApprovedCopy {
  const { name, description, address, town, district, state, pin, lat, lng } = listing;
  const photoIds = listing.photos.map(({ id }) => id);
  return { name, description, address, town, district, state, pin, lat, lng, photoIds };
}

export function changesSince(approved: ApprovedCopy, listing: StoredListing) {
  const current = copyForApproval(listing);
  const keptThen = approved.photoIds.filter((id) => current.photoIds.includes(id));
  const keptNow = current.photoIds.filter((id) => approved.photoIds.includes(id));
  return {
    fields: changedReviewedFields(approved, current).map((field) => ({
      field,
      before: String(approved[field]),
      after: String(current[field]),
    })),
    addedPhotoIds: current.photoIds.filter((id) => !keptNow.includes(id)),
    photosRemoved: approved.photoIds.length - keptThen.length,
    photosReordered: !isDeepStrictEqual(keptThen, keptNow),
  };
}
