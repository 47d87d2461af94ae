import * as routes from "@amrai/core/contract/bookings";
import type { Booking, TripTab } from "@amrai/core/contract/bookings";
import { useApiMutation, useApiQuery, usePagedQuery, useSaveAhead } from "../../api/queries";
import { rememberBooking } from "../checkout/queries";

/** Also saves each trip's page, so that its directions are there without signal. */
export function useTrips(tab: TripTab, enabled = true) {
  const trips = usePagedQuery(routes.listTrips, { query: { tab } }, { keepOffline: true, enabled });
  useSaveAhead(routes.getBooking, trips.data?.items);
  return trips;
}

/** Follows the booking for as long as it waits on a bank, the owner or friends. */
export const useBooking = (id: string) =>
  useApiQuery(
    routes.getBooking,
    { params: { id } },
    { keepOffline: true, refetchInterval: ({ state }) => state.data && pollingMs(state.data) },
  );

/** A refund falls as its deadline passes, so an old preview is never shown again. */
export const useRefundPreview = (id: string) =>
  useApiQuery(routes.previewCancellation, { params: { id } }, { gcTime: 0 });

export const useCancelBooking = () =>
  useApiMutation(routes.cancelBooking, { onSuccess: rememberBooking });

export const useAbandonBooking = () =>
  useApiMutation(routes.abandonBooking, { onSuccess: rememberBooking });

function pollingMs(booking: Booking) {
  const { status, refunds, awaitedUntil, confirmingPayment, change, balance } = booking;
  if (status === "pending_payment" || awaitedUntil || confirmingPayment) return 3000;
  if (change ?? balance) return 15_000;
  const waits = status === "requested" || refunds.some((refund) => refund.status !== "done");
  return waits && 15_000;
}
