import { listKycQueue } from "@amrai/core/contract/kyc";
import { getListingCase, listListingQueue } from "@amrai/core/contract/listings";
import { useApiQuery, usePagedQuery } from "../../api/queries";

/** The desk stays open all day while owners and colleagues work, so what it shows loads again. */
export const watching = { refetchInterval: 15_000 };

const oldest = { query: { limit: 50 } };

export const useListingQueue = () => usePagedQuery(listListingQueue, oldest, watching);
export const useListingCase = (id: string) =>
  useApiQuery(getListingCase, { params: { id } }, { ...watching, gcTime: 0 });
export const useKycQueue = () => usePagedQuery(listKycQueue, oldest, watching);
