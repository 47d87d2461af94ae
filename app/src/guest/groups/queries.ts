import { listShortlists } from "@amrai/core/contract/shortlists";
import { getTripGroup } from "@amrai/core/contract/trip-pages";
import type { TripGroup } from "@amrai/core/contract/trip-pages";
import { keyOf, useApiQuery } from "../../api/queries";
import { queryClient } from "../../api/query-client";
import { useIsSignedIn } from "../../api/session";

/** Friends vote, answer and pay while a page is open, so it is read again now and then. */
export const whileOthersAnswer = { refetchInterval: 20_000 };

export const useShortlists = () => useApiQuery(listShortlists, {}, { enabled: useIsSignedIn() });

export const useGroup = (id: string) =>
  useApiQuery(getTripGroup, { params: { id } }, whileOthersAnswer);

/** Options for a write whose reply is the whole group, so that the screen shows it at once. */
export const showsNewGroup = (id: string) => ({
  refreshes: [getTripGroup],
  onSuccess: (reply: { group: TripGroup | null }) =>
    void queryClient.setQueryData(keyOf(getTripGroup, { params: { id } }), reply),
});
