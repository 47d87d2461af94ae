import {
  createListing,
  editListing,
  getListing,
  listOwnListings,
} from "@amrai/core/contract/listings";
import type { Listing, ListingEdit } from "@amrai/core/contract/listings";
import { useRef } from "react";
import { ApiError } from "../../api/api-error";
import { api } from "../../api/client";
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
  const firstTry = useRef<{ body: ListingEdit; id?: string }>(undefined);

  // After a lost reply, only the very same request finds the draft that it may have made.
  // So that one is sent again, and whatever has been typed since follows as an edit.
  async function start(body: ListingEdit) {
    const first = (firstTry.current ??= { body });
    if (first.id === undefined) {
      const started = await create.mutateAsync({ body: first.body }).catch((error: unknown) => {
        if (error instanceof ApiError && !error.isTemporary) firstTry.current = undefined;
        throw error;
      });
      first.id = started.id;
      if (first.body === body) return started;
    }
    return edit.mutateAsync({ params: { id: first.id }, body });
  }

  return (body: ListingEdit, query = { keepApproval: true }) =>
    id ? edit.mutateAsync({ params: { id }, query, body }) : start(body);
}

/** Changes part of a field that is saved whole, such as one add-on, and keeps the rest as it is now. */
export function useAmendListing(id: string) {
  const save = useSaveListing(id);
  return async (amend: (latest: Listing) => ListingEdit) =>
    save(amend(await api(getListing, { params: { id } })));
}
