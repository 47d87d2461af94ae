import { getQuote } from "@amrai/core/contract/bookings";
import { countView } from "@amrai/core/contract/insights";
import { getAvailability, getProperty } from "@amrai/core/contract/property-page";
import { noop } from "@tanstack/react-query";
import { useEffect } from "react";
import { api } from "../../api/client";
import { useApiQuery } from "../../api/queries";
import { useUser } from "../../api/session";
import type { QuoteRequest } from "../../shared/stay/stay-choice";

export const useProperty = (id: string) =>
  useApiQuery(getProperty, { params: { id } }, { keepOffline: true });

const viewed = new Set<string>();

/** Counts one view for the owner, however often the page is opened while the app runs. */
export function useViewCounted(id: string) {
  const viewerId = useUser()?.id;
  useEffect(() => {
    if (!viewed.has(id)) api(countView, { params: { id }, body: { viewerId } }).catch(noop);
    viewed.add(id);
  }, [id, viewerId]);
}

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
