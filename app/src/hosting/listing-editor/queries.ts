import {
  createListing,
  editListing,
  getListing,
  listOwnListings,
} from "@amrai/core/contract/listings";
import type { Listing, ListingEdit } from "@amrai/core/contract/listings";
import { keyOf, useApiMutation, useApiQuery, usePagedQuery } from "../../api/queries";
import { queryClient } from "../../api/query-client";

export const useOwnListings = () => usePagedQuery(listOwnListings, { query: { limit: 50 } });

export const useListing = (id: string) => useApiQuery(getListing, { params: { id } });

/** Every change answers with the whole listing, so the next screen has no need to wait for it. */
export function showListing(listing: Listing) {
  queryClient.setQueryData<Listing>(keyOf(getListing, { params: { id: listing.id } }), (shown) =>
    shown && shown.version > listing.version ? shown : listing,
  );
}

/** Saves fields of a listing. Without an id, it starts a draft with them. */
export function useSaveListing(id: string | undefined) {
  const create = useApiMutation(createListing, { onSuccess: showListing });
  const edit = useApiMutation(editListing, { onSuccess: showListing });
  return (body: ListingEdit) =>
    id ? edit.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body });
}
