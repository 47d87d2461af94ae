import { id, instant, paise } from "../fields";
import { listingStatuses, photoCount, proofKinds, reviewedFields } from "../listing";
import {
  addOn,
  discounts,
  maxSlots,
  slot,
  stepFields,
  timeFields,
  visitorFields,
  wizardSteps,
} from "../listing-fields";
import {
  adjusted,
  boolean,
  integer,
  list,
  nullable,
  number,
  object,
  oneOf,
  optional,
  setOf,
  string,
} from "../schema";
import type { Infer, Schema } from "../schema";
import { teamRoles } from "../team";
import { maxSeasons, season } from "./calendar";
import { kycStatus, rejection } from "./kyc";
import { photo, photoLimits } from "./media";
import { byId, page, pageQuery, route } from "./route";
import { openActions } from "./staff-actions";
import { addOnPhotos, maxAddOns, partyRules } from "./terms";

const editableFields = {
  ...stepFields.basics,
  ...stepFields.location,
  ...stepFields.rooms,
  ...stepFields.amenities,
  ...stepFields.pricing,
  ...visitorFields,
  ...timeFields,
  discounts,
  seasons: list(season, { max: maxSeasons }),
  slots: list(slot, { max: maxSlots }),
  addOns: list(addOn, { max: maxAddOns }),
  partyRules: nullable(partyRules),
};

const editable = object(editableFields);
export type ListingEdit = Partial<Infer<typeof editable>>;
export const editableNames = Object.keys(editableFields) as (keyof ListingEdit)[];
const listingEdit: Schema<ListingEdit> = adjusted(editable, (all) =>
  all.fork(editableNames, (field) => field.optional()),
);

const standing = {
  id,
  status: oneOf(listingStatuses),
  /** Why a reviewer last sent it back. */
  rejectReason: nullable(string()),
  cover: nullable(photo),
  ratingAvg: number(0, 5),
  ratingCount: integer(),
};

const listingRow = object({
  ...standing,
  name: string(),
  town: string(),
  weekdayPrice: paise,
  instantBook: boolean,
  approvedBefore: boolean,
  /** Yours, in its team. */
  role: optional(oneOf(teamRoles)),
});
export type ListingRow = Infer<typeof listingRow>;

const listing = object({
  ...standing,
  ...editableFields,
  photos: list(photo),
  addOnPhotos,
  /** Of the proof of possession. Null if none was given. */
  proofKind: nullable(oneOf(proofKinds)),
  proofChecked: boolean,
  submitsAfterKyc: boolean,
  suspensionReason: nullable(string()),
  unfinishedSteps: list(oneOf(wizardSteps)),
  /** Rises with each edit. */
  version: integer(),
});
export type Listing = Infer<typeof listing>;

export const listOwnListings = route({
  method: "GET",
  path: "/v1/host/properties",
  summary: "List the properties that you own or co-host, oldest first",
  access: "account",
  query: object(pageQuery),
  reply: page(listingRow),
});

export const createListing = route({
  method: "POST",
  path: "/v1/host/properties",
  summary: "Start a draft, with any of a listing's fields",
  access: "account",
  body: listingEdit,
  status: 201,
  reply: listing,
});

const ownListing = { access: "edit_listing", params: byId, reply: listing } as const;

const approvalFields = {
  /** Refuses the change as `needs_review` if it would send an approved listing back to review. */
  keepApproval: optional(boolean),
};
const approvalTerms = object(approvalFields);
export type ApprovalTerms = Infer<typeof approvalTerms>;

export const getListing = route({
  ...ownListing,
  method: "GET",
  path: "/v1/host/properties/:id",
  summary: "Read your listing",
});

export const editListing = route({
  ...ownListing,
  method: "PATCH",
  path: "/v1/host/properties/:id",
  summary: "Change some fields. A new name, description or location goes back to review",
  query: approvalTerms,
  body: listingEdit,
});

export const deleteDraft = route({
  method: "DELETE",
  path: "/v1/host/properties/:id",
  summary: "Delete a draft",
  access: "delete_listing",
  params: byId,
});

export const addPhoto = route({
  ...ownListing,
  method: "POST",
  path: "/v1/host/properties/:id/photos",
  summary: "Add a JPEG or PNG. An upload sent again with the same `uploadKey` is added once",
  upload: photoLimits,
  body: object({ uploadKey: optional(id), ...approvalFields }),
  status: 201,
});

export const removePhoto = route({
  ...ownListing,
  method: "DELETE",
  path: "/v1/host/properties/:id/photos/:photoId",
  summary: "Remove a photo",
  params: object({ id, photoId: id }),
  query: approvalTerms,
});

export const orderPhotos = route({
  ...ownListing,
  method: "PUT",
  path: "/v1/host/properties/:id/photo-order",
  summary: "Put the photos in order. The first is the cover",
  query: approvalTerms,
  body: object({ photoIds: setOf(id, photoCount.max) }),
});

export const copyListing = route({
  ...ownListing,
  method: "POST",
  path: "/v1/host/properties/:id/copies",
  summary: "Start a draft as a copy of this listing, less its name, location, photos and proof",
  access: "copy_listing",
  status: 201,
});

const addOnPhoto = {
  ...ownListing,
  path: "/v1/host/properties/:id/add-ons/:addOnId/photo",
  params: object({ id, addOnId: id }),
} as const;

export const setAddOnPhoto = route({
  ...addOnPhoto,
  method: "PUT",
  summary: "Give an add-on a photo. The listing goes back to review",
  upload: photoLimits,
  body: approvalTerms,
});

export const removeAddOnPhoto = route({
  ...addOnPhoto,
  method: "DELETE",
  summary: "Remove an add-on's photo",
});

export const setProof = route({
  ...ownListing,
  method: "PUT",
  path: "/v1/host/properties/:id/proof",
  summary: "Give a photo of a proof of possession. The listing goes back to review",
  upload: photoLimits,
  body: object({ kind: oneOf(proofKinds), ...approvalFields }),
});

export const submitAfterKyc = route({
  ...ownListing,
  method: "PUT",
  path: "/v1/host/properties/:id/waiting-submission",
  summary: "Have the listing submitted as soon as KYC is verified",
});

export const cancelWaitingSubmission = route({
  ...ownListing,
  method: "DELETE",
  path: "/v1/host/properties/:id/waiting-submission",
  summary: "Keep the listing from submitting itself",
});

export const submitListing = route({
  ...ownListing,
  method: "POST",
  path: "/v1/host/properties/:id/submission",
  summary: "Submit a finished listing for review. Refused as `kyc_required` until KYC is verified",
});

export const pauseListing = route({
  ...ownListing,
  method: "PUT",
  path: "/v1/host/properties/:id/pause",
  summary: "Stop taking new bookings",
});

export const resumeListing = route({
  ...ownListing,
  method: "DELETE",
  path: "/v1/host/properties/:id/pause",
  summary: "Take bookings again",
});

export const listListingQueue = route({
  method: "GET",
  path: "/v1/staff/submissions",
  summary: "List the listings that await review, oldest first. Each id is its property's",
  access: "reviewer",
  query: object(pageQuery),
  reply: page(
    object({
      id,
      name: string(),
      town: string(),
      cover: nullable(photo),
      ownerName: string(),
      approvedBefore: boolean,
      submittedAt: instant,
    }),
  ),
});

const listingCase = object({
  listing,
  owner: object({
    id,
    name: string(),
    email: nullable(string()),
    legalName: nullable(string()),
    kycStatus: nullable(kycStatus),
  }),
  /** Since the last approval. Null if there has been none. */
  changes: nullable(
    object({
      fields: list(object({ field: oneOf(reviewedFields), before: string(), after: string() })),
      /** What needs no review, such as prices and rules, as it then stood. Null if not recorded. */
      formerTerms: nullable(listingEdit),
      addedPhotoIds: list(id),
      photosRemoved: integer(),
      photosReordered: boolean,
    }),
  ),
  /** It concerns the reader, who may not act on it. */
  isOwnCase: optional(boolean),
  actions: openActions,
});
export type ListingCase = Infer<typeof listingCase>;

export const getListingCase = route({
  method: "GET",
  path: "/v1/staff/submissions/:id",
  summary: "Read any listing but a draft, its owner, and what changed since its last approval",
  access: "reviewer",
  params: byId,
  reply: listingCase,
});

export const getProof = route({
  method: "GET",
  path: "/v1/staff/submissions/:id/proof",
  summary: "Open a listing's proof of possession. Each opening is logged",
  access: "reviewer",
  params: byId,
  produces: "image/jpeg",
});

export const approveListing = route({
  method: "POST",
  path: "/v1/staff/submissions/:id/approval",
  summary: "Approve a listing",
  access: "reviewer",
  params: byId,
  body: object({
    version: integer(),
    /** The proof of possession names this owner and this place. */
    proofChecked: optional(boolean),
  }),
});

export const rejectListing = route({
  method: "POST",
  path: "/v1/staff/submissions/:id/rejection",
  summary: "Send a listing back to its owner",
  access: "reviewer",
  params: byId,
  body: rejection,
});
