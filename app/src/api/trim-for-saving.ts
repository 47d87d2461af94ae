import type { InfiniteData } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";

type SavedQuery = PersistedClient["clientState"]["queries"][number];

/** Android saves a value of over 2 MB, but can't read it back, and every reply in it is then lost. */
const mostBytes = { inAll: 1_500_000, perRoute: 200_000 };
const mostPages = 3;

/**
 * Keeps the newest replies of each route. The routes share the room evenly, so that browsing many
 * farmhouses never pushes out a trip.
 */
export function trimForSaving(client: PersistedClient): PersistedClient {
  const queries = [];
  let room = mostBytes.inAll;
  const inTurn = measured(client.clientState.queries).sort((a, b) => a.bytesAhead - b.bytesAhead);
  for (const { query, bytes } of inTurn) {
    if (bytes > room) continue;
    room -= bytes;
    queries.push(query);
  }
  return { ...client, clientState: { queries, mutations: [] } };
}

/** Those that their route has room for. `bytesAhead` is what the route's newer replies take. */
function measured(queries: SavedQuery[]) {
  const bytesOfRoute = new Map<unknown, number>();
  return queries
    .map(asJustLoaded)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => {
      const [route] = query.queryKey;
      const bytesAhead = bytesOfRoute.get(route) ?? 0;
      if (bytesAhead >= mostBytes.perRoute) return [];
      // A letter of Hindi takes three bytes.
      const bytes = new TextEncoder().encode(JSON.stringify(query)).length;
      bytesOfRoute.set(route, bytesAhead + bytes);
      return { query, bytes, bytesAhead };
    });
}

/** Leaves out a list's later pages, and the error of a refresh that failed. */
function asJustLoaded(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  const data = pages
    ? { pages: pages.slice(0, mostPages), pageParams: pageParams?.slice(0, mostPages) }
    : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  };
}
