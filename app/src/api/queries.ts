import type { Page, ReplyOf, Route } from "@amrai/core/contract/route";
import { hourMs } from "@amrai/core/dates";
import {
  hashKey,
  keepPreviousData,
  noop,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from "@tanstack/react-query";
import type { InfiniteData, UseMutationOptions, UseQueryOptions } from "@tanstack/react-query";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { toast } from "../device/toast";
import { messageOf } from "./api-error";
import type { ApiError } from "./api-error";
import { api } from "./client";
import type { AnyInput, InputArgs, InputOf } from "./client";
import { queryClient } from "./query-client";
import { useIsShown } from "./shown";

interface ReadOptions {
  enabled?: boolean;
  /** Saved on the device for this account, to open with no signal. */
  keepOffline?: boolean;
  /** Shows the last answer while one for a changed input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
}

type QueryOptions<T> = ReadOptions &
  Pick<UseQueryOptions<T, ApiError>, "refetchInterval" | "placeholderData" | "gcTime">;

/** Without an input, the key matches every query of the route. */
export const keyOf = <R extends Route>(route: R, input?: InputOf<R>): unknown[] =>
  input && Object.keys(input).length > 0 ? [route.path, input] : [route.path];

/** Loads these routes again (by default, all of them): now if on show, and otherwise when next shown. */
export const refresh = (routes?: readonly Route[]): Promise<void> =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => routes?.some(({ path }) => path === queryKey[0]) ?? true,
  });

/** Reads a route, and again whenever its screen comes back into view. A null input waits. */
export function useApiQuery<R extends Route>(
  route: R,
  ...[input, options]:
    | InputArgs<R, QueryOptions<ReplyOf<R>>>
    | [input: InputOf<R> | null, options?: QueryOptions<ReplyOf<R>>]
) {
  return useQuery<ReplyOf<R>, ApiError>({
    queryKey: keyOf(route, input ?? undefined),
    queryFn: input === null ? skipToken : ({ signal }) => call(route, input, signal),
    ...useReadOptions(options ?? {}),
  });
}

/** Reads a list page by page. Its data is the latest page's reply, with the items of all pages. */
export function usePagedQuery<R extends Route>(
  route: R,
  ...[input, options]: InputArgs<R, ReadOptions & { refetchInterval?: number | false }>
) {
  return useInfiniteQuery<PageOf<R>, ApiError, ReplyOf<R>, unknown[], string | null>({
    ...pagesOf(route, input ?? {}),
    select: joinPages,
    ...useReadOptions(options ?? {}),
  });
}

type PageOf<R extends Route> = ReplyOf<R> & Pick<Page<unknown>, "nextCursor">;

const pagesKey = (path: string, input: object): unknown[] => [path, input, "pages"];

function pagesOf<R extends Route>(route: R, input: AnyInput) {
  async function pageAt(cursor: string | null, signal: AbortSignal): Promise<unknown> {
    const query = { ...input.query, cursor };
    const page = await (call(route, { ...input, query }, signal) as Promise<unknown>);
    const { items, nextCursor } = page as Partial<Page<unknown>>;
    // A list asks for more only when it has grown, so an empty page would leave it waiting.
    return items?.length === 0 && nextCursor ? pageAt(nextCursor, signal) : page;
  }
  return {
    queryKey: pagesKey(route.path, input),
    queryFn: ({ pageParam, signal }: { pageParam: string | null; signal: AbortSignal }) =>
      pageAt(pageParam, signal) as Promise<PageOf<R>>,
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }: Pick<Page<unknown>, "nextCursor">) => nextCursor,
  };
}

/** Starts a read that a screen is about to make, unless there is a reply for it to draw meanwhile. */
export function readAhead<R extends Route>(route: R, input: InputOf<R>): void {
  const read = { queryKey: keyOf(route, input), queryFn: () => call(route, input) };
  queryClient.query({ ...read, staleTime: "static" }).catch(noop);
}

/** The same for the first page of a list. */
export function readPageAhead<R extends Route>(route: R, input: InputOf<R>): void {
  queryClient.infiniteQuery({ ...pagesOf(route, input), staleTime: "static" }).catch(noop);
}

/** Takes a reply that came by another way. It is drawn at once, and read again like any old one. */
export function keepReply(path: string, input: object, reply: object): void {
  const [key, data] =
    "nextCursor" in reply
      ? [pagesKey(path, input), { pages: [reply], pageParams: [null] }]
      : [keyOf({ path } as Route, input), reply];
  queryClient.setQueryData(key, data, { updatedAt: 1 });
}

const mostSavedAhead = 20;

interface Listed {
  id: string;
  /** A saved copy with another status is out of date, however new it is. */
  status?: string;
}

/** Saves the details behind a list, so that they open with no signal even if never opened before. */
export function useSaveAhead(route: Route, items: readonly Listed[] = []): void {
  const wanted = items.slice(0, mostSavedAhead).map(({ id, status }) => ({ id, status }));
  const save = useEffectEvent(async () => {
    // One at a time, to leave the connection free for whatever the person does next.
    for (const { id, status } of wanted) {
      const input = { params: { id } };
      const queryKey = keyOf(route, input);
      const saved = queryClient.getQueryData<Listed>(queryKey);
      await queryClient
        .query({
          queryKey,
          queryFn: ({ signal }) => call(route, input, signal),
          staleTime: saved?.status === status ? hourMs : 0,
          ...keptOffline,
        })
        .catch(noop);
    }
  });
  // What cannot be saved now is tried again when the list next opens.
  const changes = useIsShown() && hashKey(wanted);
  useEffect(() => {
    if (changes) void save();
  }, [changes]);
}

interface WriteOptions<R extends Route, Undo> extends Pick<
  UseMutationOptions<ReplyOf<R>, ApiError, InputOf<R>, Undo>,
  "onMutate" | "onSuccess" | "onError" | "scope"
> {
  /** The reads that this changes. By default, all of them. */
  refreshes?: readonly Route[];
}

/** Calls a route that changes something. `mutate` shows a failure as a toast; `mutateAsync` throws. */
export function useApiMutation<R extends Route, Undo = unknown>(
  route: R,
  { refreshes, ...options }: WriteOptions<R, Undo> = {},
) {
  const [isRefreshing, setRefreshing] = useState(false);
  const { mutate, ...mutation } = useMutation({
    mutationFn: (input: InputOf<R>) => call(route, input),
    // A refusal often means that the screen was out of date, so it refreshes too.
    onSettled(_reply, error) {
      setRefreshing(!error);
      void refresh(refreshes).then(() => setRefreshing(false));
    },
    ...options,
  });
  const mutateOrTell = useCallback(
    (input: InputOf<R>, callbacks?: Parameters<typeof mutate>[1]) =>
      mutate(input, { onError: (error) => toast.error(messageOf(error)), ...callbacks }),
    [mutate],
  );
  // Until the screen shows what was done, its button would only offer to do it again.
  const state = { ...mutation, isPending: mutation.isPending || isRefreshing } as typeof mutation;
  return { ...state, mutate: mutateOrTell };
}

const keptOffline = { meta: { keepOffline: true }, gcTime: Infinity };

function useReadOptions<O extends ReadOptions>({ keepOffline, keepPrevious, ...rest }: O) {
  return {
    subscribed: useIsShown(),
    ...(keepOffline && keptOffline),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...rest,
  };
}

function call<R extends Route>(route: R, input: unknown, signal?: AbortSignal) {
  return api<Route>(route, input as InputOf<Route>, { signal }) as Promise<ReplyOf<R>>;
}

function joinPages<Reply>({ pages }: InfiniteData<Reply>) {
  return {
    ...pages.at(-1),
    items: pages.flatMap((page) => (page as Page<unknown>).items),
  } as Reply;
}
