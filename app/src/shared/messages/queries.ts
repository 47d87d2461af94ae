import {
  getUnreadMessages,
  listThreads,
  staffThreadRoutes,
  threadRoutes,
} from "@amrai/core/contract/messages";
import type { Message } from "@amrai/core/contract/messages";
import type { Page } from "@amrai/core/contract/route";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { api } from "../../api/client";
import { keyOf, refresh, useApiQuery } from "../../api/queries";
import { queryClient } from "../../api/query-client";

/** Staff reach a thread by routes of their own. */
export interface ThreadAddress {
  id: string;
  asStaff?: boolean;
}

export const routesOf = ({ asStaff }: ThreadAddress) =>
  asStaff ? staffThreadRoutes : threadRoutes;

export const threadLists = [listThreads, getUnreadMessages];

export const refreshThreads = (): Promise<void> =>
  refresh([
    ...threadLists,
    ...[threadRoutes, staffThreadRoutes].flatMap(({ get, messages }) => [get, messages]),
  ]);

const latestPage = ({ id }: ThreadAddress) => ({ params: { id }, query: { limit: 30 } });

export const useThread = (address: ThreadAddress) =>
  useApiQuery(
    routesOf(address).get,
    { params: { id: address.id } },
    { keepOffline: !address.asStaff },
  );

/** Newest first. A new message reloads only the latest page, however far back the person has scrolled. */
export function useMessages(address: ThreadAddress) {
  const { messages: route } = routesOf(address);
  const latest = useApiQuery(route, latestPage(address), { keepOffline: !address.asStaff });
  const [all, setAll] = useState(latest.data);
  const [joined, setJoined] = useState(latest.data);
  if (latest.data !== joined) {
    setJoined(latest.data);
    setAll(latest.data && withEarlier(latest.data, all));
  }

  const earlier = useMutation({
    mutationFn: (cursor: string) =>
      api(route, { params: { id: address.id }, query: { cursor, limit: 50 } }),
    onSuccess: (page, cursor) =>
      setAll((shown) =>
        shown?.nextCursor === cursor ? { ...page, items: [...shown.items, ...page.items] } : shown,
      ),
  });
  const cursor = all?.nextCursor;
  function loadEarlier() {
    if (cursor && !earlier.isPending) earlier.mutate(cursor);
  }
  return {
    query: { ...latest, data: all },
    isLoadingEarlier: earlier.isPending,
    loadEarlier: cursor ? loadEarlier : undefined,
  };
}

/** What was loaded before is kept only if the latest page reaches back to it, leaving no gap. */
function withEarlier(latest: Page<Message>, shown: Page<Message> | undefined) {
  const seam = shown?.items.findIndex(({ id }) => id === latest.items.at(-1)?.id) ?? -1;
  if (!shown || seam < 0) return latest;
  return { ...shown, items: [...latest.items, ...shown.items.slice(seam + 1)] };
}

/** Shows a message that the server has just taken, even if the signal goes before the next load. */
export function showSent(address: ThreadAddress, sent: Message): void {
  queryClient.setQueryData<Page<Message>>(
    keyOf(routesOf(address).messages, latestPage(address)),
    (page) =>
      page && (page.items[0]?.number ?? 0) < sent.number
        ? { ...page, items: [sent, ...page.items] }
        : page,
  );
}
