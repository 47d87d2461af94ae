import { listKycQueue } from "@amrai/core/contract/kyc";
import { listListingQueue } from "@amrai/core/contract/listings";
import { usePagedQuery } from "../../api/queries";

export const useListingQueue = () => usePagedQuery(listListingQueue, { query: { limit: 50 } });
export const useKycQueue = () => usePagedQuery(listKycQueue, { query: { limit: 50 } });
