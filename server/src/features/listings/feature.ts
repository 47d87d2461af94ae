import * as api from "@amrai/core/contract/listings";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { resealDocuments } from "../media/documents";
import { removeAddOnPhoto, setAddOnPhoto } from "./add-on-photos";
import { copyListing } from "./copy-listing";
import { decideListing } from "./decide-listing";
import { deleteDraft } from "./delete-draft";
import { createListing, editListing } from "./edit-listing";
import { listOwnListings } from "./list-own-listings";
import { setPaused } from "./pause-listing";
import { addPhoto, orderPhotos, removePhoto } from "./photos";
import { openProof, setProof } from "./proof";
import { readListing } from "./read-listing";
import { listListingQueue } from "./review-queue";
import { setSubmitsAfterKyc, submitWaitingListings } from "./submit-after-kyc";
import { submitListing } from "./submit-listing";

export const listings: Feature = {
  routes: [
    serve(api.listOwnListings, (deps, { viewer, query }) =>
      listOwnListings(deps, viewer.id, query),
    ),
    serve(api.createListing, (deps, { viewer, body }) => createListing(deps, viewer.id, body)),
    serve(api.getListing, ({ db }, call) => readListing(db, call.params.id)),
    serve(api.editListing, (deps, call) =>
      editListing(deps, call.params.id, call.body, call.query),
    ),
    serve(api.deleteDraft, (deps, call) => deleteDraft(deps, call.params.id)),
    serve(api.addPhoto, (deps, call) => addPhoto(deps, call.member, call.file, call.body)),
    serve(api.removePhoto, (deps, { params, query }) =>
      removePhoto(deps, params.id, params.photoId, query),
    ),
    serve(api.orderPhotos, (deps, call) =>
      orderPhotos(deps, call.params.id, call.body.photoIds, call.query),
    ),
    serve(api.submitListing, (deps, call) => submitListing(deps, call.member)),
    serve(api.submitAfterKyc, (deps, call) => setSubmitsAfterKyc(deps, call.params.id, true)),
    serve(api.cancelWaitingSubmission, (deps, call) =>
      setSubmitsAfterKyc(deps, call.params.id, false),
    ),
    serve(api.copyListing, (deps, call) => copyListing(deps, call.params.id)),
    serve(api.setAddOnPhoto, (deps, call) =>
      setAddOnPhoto(deps, call.member, call.params.addOnId, call.file, call.body),
    ),
    serve(api.removeAddOnPhoto, (deps, { params }) =>
      removeAddOnPhoto(deps, params.id, params.addOnId),
    ),
    serve(api.setProof, (deps, call) => setProof(deps, call.member, call.file, call.body)),
    serve(api.pauseListing, (deps, call) => setPaused(deps, call.params.id, true)),
    serve(api.resumeListing, (deps, call) => setPaused(deps, call.params.id, false)),

    serve(api.listListingQueue, (deps, { viewer, query }) =>
      listListingQueue(deps, viewer.id, query),
    ),
    serve(api.getProof, (deps, { viewer, params }) => openProof(deps, viewer.id, params.id)),
    serve(api.approveListing, (deps, { viewer, params, body }) =>
      decideListing(deps, { staffId: viewer.id, ...params, ...body }),
    ),
    serve(api.rejectListing, (deps, { viewer, params, body }) =>
      decideListing(deps, { staffId: viewer.id, ...params, ...body }),
    ),
  ],
  sweeps: { submitWaitingListings },
  reseal: (deps) => resealDocuments(deps, { table: "properties", column: "proofKey", key: "id" }),
};
