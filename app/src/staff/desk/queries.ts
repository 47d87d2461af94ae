import {
  findBookings,
  findListings,
  getBookingCase,
  listAttention,
  listStaffLog,
} from "@amrai/core/contract/staff";
import type { AttentionItem } from "@amrai/core/contract/staff";
import { useApiQuery, usePagedQuery } from "../../api/queries";
import { watching } from "../review-queue/queries";

export const useAttention = (kind?: AttentionItem["kind"][]) =>
  usePagedQuery(listAttention, { query: { kind, limit: 50 } }, watching);
export const useFoundBookings = (q: string) =>
  usePagedQuery(findBookings, { query: { q } }, { keepPrevious: true });
export const useFoundListings = (q: string) =>
  usePagedQuery(findListings, { query: { q } }, { keepPrevious: true });
export const useStaffLog = () => usePagedQuery(listStaffLog, { query: {} }, watching);
export const useBookingCase = (id: string) =>
  useApiQuery(getBookingCase, { params: { id } }, watching);
