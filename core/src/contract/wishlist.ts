import { id } from "../fields";
import { boolean, list, object } from "../schema";
import type { Infer } from "../schema";
import { byId, page, pageQuery, route } from "./route";
import { propertySummaryFields } from "./search";

export const maxWishlistItems = 500;

const savedProperty = object({
  ...propertySummaryFields,
  /** False while its owner has paused it, or a change to it awaits approval. */
  onSale: boolean,
});
export type SavedProperty = Infer<typeof savedProperty>;

export const listWishlist = route({
  method: "GET",
  path: "/v1/wishlist",
  summary: "List the properties that you saved, latest first",
  access: "account",
  query: object(pageQuery),
  reply: page(savedProperty),
});

export const listSavedIds = route({
  method: "GET",
  path: "/v1/wishlist/ids",
  summary: "List the id of every property that you saved",
  access: "account",
  reply: object({ ids: list(id) }),
});

export const saveProperty = route({
  method: "PUT",
  path: "/v1/wishlist/:id",
  summary: "Save a property. Saving it again changes nothing",
  access: "account",
  params: byId,
});

export const unsaveProperty = route({
  method: "DELETE",
  path: "/v1/wishlist/:id",
  summary: "Take a property off your wishlist",
  access: "account",
  params: byId,
});
