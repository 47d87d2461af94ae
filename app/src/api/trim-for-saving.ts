import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

type SavedQuery = PersistedClient["clientState"]["queries"][number];

/**
 * Android cannot read back more than 2 MB. Each route has its own share of that, so that browsing
 * many farmhouses never pushes out a trip.
 */
const mostCharactersPerRoute = 200_000;
const mostPages = 3;

/** Keeps the newest replies of each route, as if each had just loaded well. */
export function trimForSaving(client: PersistedClient): PersistedClient {
  const used = new Map<unknown, number>();
  const queries = client.clientState.queries
    .map(settled)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [path], state }) => {
      const characters = used.get(path) ?? 0;
      if (characters >= mostCharactersPerRoute) return false;
      used.set(path, characters + JSON.stringify(state.data).length);
      return true;
    });
  return { ...client, clientState: { queries, mutations: [] } };
}

function settled(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  const data = pages
    ? { pages: pages.slice(0, mostPages), pageParams: pageParams?.slice(0, mostPages) }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  };
}
