import { isDeepStrictEqual } from "node:util";
import { editableNames } from "@amrai/core/contract/listings";
import { changedReviewedFields, reviewedFieldNames } from "@amrai/core/listing";
import { allPhotosOf } from "./read-listing";
import type { StoredListing } from "./read-listing";
import type { ApprovedCopy } from "./tables";

const termNames = editableNames.filter((name) => !(name in reviewedFieldNames));

export function copyForApproval(listing: StoredListing): ApprovedCopy {
  const { name, description, address, town, district, state, pin, lat, lng } = listing;
  const photoIds = allPhotosOf(listing).map(({ id }) => id);
  const terms = Object.fromEntries(termNames.map((term) => [term, listing[term]]));
  return { name, description, address, town, district, state, pin, lat, lng, photoIds, terms };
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
    formerTerms: approved.terms ?? null,
    addedPhotoIds: current.photoIds.filter((id) => !keptNow.includes(id)),
    photosRemoved: approved.photoIds.length - keptThen.length,
    photosReordered: !isDeepStrictEqual(keptThen, keptNow),
  };
}
