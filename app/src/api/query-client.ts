import { dayMs, minuteMs } from "@amrai/core/dates";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  removeOldestQuery,
} from "@tanstack/react-query-persist-client";
import { ApiError } from "./api-error";
import { appRelease } from "./app-version";
import { isAnotherAccountSaved } from "./saved-session";
import { useSession } from "./session";
import { trimForSaving } from "./trim-for-saving";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { keepOffline?: boolean };
  }
}

/** A trip booked a year ahead still needs its directions on the day. */
const savedForMs = 400 * dayMs;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      gcTime: 30 * minuteMs,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.status >= 500,
    },
    // A payment or a cancellation must fail now, and never wait to be sent later.
    mutations: { networkMode: "always", gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      // Saved data stands in while the server is silent, but not once it has said no.
      if (error instanceof ApiError && !error.isTemporary) query.setState({ data: undefined });
    },
  }),
});

const persister = createAsyncStoragePersister({
  storage: {
    ...AsyncStorage,
    async setItem(key, value) {
      if (await isAnotherAccountSaved(useSession.getState())) return;
      await AsyncStorage.setItem(key, value);
    },
  },
  key: "amrai.replies",
  throttleTime: 300,
  serialize: (client) => JSON.stringify(trimForSaving(client)),
  retry: removeOldestQuery,
});

/** What another account saved is dropped. So is another release's, which may lack a field. */
const savedBy = () => `${appRelease} ${useSession.getState().user?.id ?? "nobody"}`;

export const restoreQueries = (): Promise<void> =>
  persistQueryClientRestore({
    queryClient,
    persister,
    buster: savedBy(),
    maxAge: savedForMs,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });

/** Saves what is marked `keepOffline`, and starts afresh whenever the account changes. */
export function keepQueriesSaved(): () => void {
  const startSaving = () =>
    persistQueryClientSubscribe({
      queryClient,
      persister,
      buster: savedBy(),
      dehydrateOptions: {
        // Also after a failed refresh, which is just when the saved copy is needed.
        shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keepOffline && state.data),
        shouldDehydrateMutation: () => false,
      },
    });

  let stopSaving = startSaving();
  const stopWatching = useSession.subscribe((now, before) => {
    if (now.user?.id === before.user?.id) return;
    stopSaving();
    queryClient.getMutationCache().clear();
    void queryClient.resetQueries();
    stopSaving = startSaving();
    void persister.persistClient({
      buster: savedBy(),
      timestamp: Date.now(),
      clientState: { queries: [], mutations: [] },
    });
  });
  return () => {
    stopSaving();
    stopWatching();
  };
}
