import {
  listSavedIds,
  listWishlist,
  saveProperty,
  unsaveProperty,
} from "@amrai/core/contract/wishlist";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { readSavedIds, readWishlist } from "./read-wishlist";
import { save, unsave } from "./save";

export const wishlist: Feature = {
  routes: [
    serve(listWishlist, (deps, { viewer, query }) => readWishlist(deps, viewer.id, query)),
    serve(listSavedIds, (deps, { viewer }) => readSavedIds(deps, viewer.id)),
    serve(saveProperty, (deps, { viewer, params }) => save(deps, viewer.id, params.id)),
    serve(unsaveProperty, (deps, { viewer, params }) => unsave(deps, viewer.id, params.id)),
  ],
};
