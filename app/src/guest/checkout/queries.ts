import { getBooking } from "@amrai/core/contract/bookings";
import type { Booking } from "@amrai/core/contract/bookings";
import { refreshCalendars } from "@amrai/core/contract/calendar-sync";
import { getPaymentAvailability } from "@amrai/core/contract/payments";
import { t } from "@amrai/core/translate";
import { useEffect } from "react";
import { api } from "../../api/client";
import { keyOf, useApiQuery } from "../../api/queries";
import { queryClient } from "../../api/query-client";

export const gatewayDownMessage = () =>
  t("Payments are down right now. You can pay as soon as they're back.");

export const useIsGatewayDown = (enabled = true): boolean =>
  useApiQuery(getPaymentAvailability, {}, { enabled, refetchInterval: 10_000 }).data?.available ===
  false;

/** Asks for the owner's other calendars to be read again. Checkout goes on whatever comes of it. */
export function useFreshCalendars(id: string): void {
  useEffect(() => {
    api(refreshCalendars, { params: { id } }).catch(() => undefined);
  }, [id]);
}

export const rememberBooking = (booking: Booking) =>
  queryClient.setQueryData(keyOf(getBooking, { params: { id: booking.id } }), booking);
