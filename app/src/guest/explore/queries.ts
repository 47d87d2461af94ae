import { findNearestDates, searchProperties, suggestPlaces } from "@amrai/core/contract/search";
import type { Search } from "@amrai/core/contract/search";
import { hourMs, minuteMs } from "@amrai/core/dates";
import { placePath } from "@amrai/core/pages/places";
import { nameOfPlace } from "@amrai/core/place-names";
import { hashKey } from "@tanstack/react-query";
import { useOnline } from "../../api/online";
import { keyOf, useApiQuery, usePagedQuery } from "../../api/queries";
import { queryClient } from "../../api/query-client";

const mostOnMap = 50;

/** With no signal, a search that was never saved gives way to the last one that was. */
export function useResults(wanted: Search, enabled: boolean) {
  const search = useOnline() ? wanted : nearestSaved(wanted);
  const results = usePagedQuery(
    searchProperties,
    { query: search },
    { keepOffline: true, enabled },
  );
  return { search, results };
}

export const useMapResults = (search: Search) =>
  useApiQuery(searchProperties, { query: { ...search, limit: mostOnMap } }, { keepPrevious: true });

export const useSuggestions = (text: string) =>
  useApiQuery(suggestPlaces, { query: { text } }, { keepPrevious: true, staleTime: minuteMs });

/** The pages of the cities that have the most listings. */
export function useCityLinks() {
  const { data } = useApiQuery(suggestPlaces, {}, { staleTime: hourMs });
  return data?.items.map(({ name }) => ({ name: nameOfPlace(name), path: placePath(name) })) ?? [];
}

export const useNearestDates = ({ checkIn, ...rest }: Search) =>
  useApiQuery(findNearestDates, checkIn ? { query: { ...rest, checkIn } } : null);

function nearestSaved(wanted: Search) {
  const isSaved = savedSearches().some((each) => hashKey([each]) === hashKey([wanted]));
  return isSaved ? wanted : (savedSearches()[0] ?? wanted);
}

function savedSearches() {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyOf(searchProperties) })
    .filter(({ meta, state }) => meta?.keepOffline && state.data)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ queryKey: [, input] }) => (input as { query: Search }).query);
}
