import { listWaitingChanges } from "@amrai/core/contract/changes";
import {
  getDashboard,
  getHostBooking,
  listHostBookings,
  listRequests,
} from "@amrai/core/contract/earnings";
import type { RequestOf } from "@amrai/core/contract/route";
import { useApiQuery, usePagedQuery } from "../../api/queries";

/** A request can arrive while its screen is open. */
const watching = { refetchInterval: 30_000 };

export const useDashboard = () => useApiQuery(getDashboard, {}, watching);
export const useRequests = () => usePagedQuery(listRequests, { query: {} }, watching);
export const useWaitingChanges = () =>
  useApiQuery(listWaitingChanges, { query: { limit: 50 } }, watching).data?.items ?? [];

export const useHistory = (query: RequestOf<typeof listHostBookings>["query"]) =>
  usePagedQuery(listHostBookings, { query });

export const useHostBooking = (id: string) =>
  useApiQuery(getHostBooking, { params: { id } }, watching);
