import { getQuote } from "@amrai/core/contract/bookings";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { useApiQuery } from "../../api/queries";
import type { QuoteRequest } from "../../shared/stay/stay-choice";

export const useProperty = (id: string) =>
  useApiQuery(getProperty, { params: { id } }, { keepOffline: true });

export const useAvailability = (id: string) => useApiQuery(getAvailability, { params: { id } });

export type QuoteQuery = ReturnType<typeof useQuote>;

/** The last price stays in view while the next one loads, marked by `isPlaceholderData`. */
export const useQuote = (id: string, query: QuoteRequest | undefined, enabled = true) =>
  useApiQuery(getQuote, query ? { params: { id }, query } : null, {
    keepPrevious: query !== undefined,
    enabled: enabled && query !== undefined,
  });

/** Asking again won't help: the guest has to choose another stay. */
export const isRefused = ({ error }: QuoteQuery) => error?.isTemporary === false;
