import {
  findBookings,
  findListings,
  getBookingCase,
  listAttention,
  listStaffLog,
} from "@amrai/core/contract/staff";
import { useApiQuery, usePagedQuery } from "../../api/queries";

export const useAttention = () =>
  usePagedQuery(listAttention, { query: { limit: 50 } }, { refetchInterval: 15_000 });
export const useFoundBookings = (q: string) =>
  usePagedQuery(findBookings, { query: { q } }, { keepPrevious: true });
export const useFoundListings = (q: string) =>
  usePagedQuery(findListings, { query: { q } }, { keepPrevious: true });
export const useStaffLog = () => usePagedQuery(listStaffLog, { query: {} });
export const useBookingCase = (id: string) => useApiQuery(getBookingCase, { params: { id } });
