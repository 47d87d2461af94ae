import { getTripGroup } from "@amrai/core/contract/trip-pages";
import type { TripGroup } from "@amrai/core/contract/trip-pages";
import { keyOf, useApiQuery } from "../../../api/queries";
import { queryClient } from "../../../api/query-client";
import { whileOthersAnswer } from "../use-friend";

export const useGroup = (id: string) =>
  useApiQuery(getTripGroup, { params: { id } }, whileOthersAnswer);

/** For a change that answers with the group as it then stands. */
export const showsNewGroup = (id: string) => ({
  refreshes: [getTripGroup],
  onSuccess: (reply: { group: TripGroup | null }) =>
    void queryClient.setQueryData(keyOf(getTripGroup, { params: { id } }), reply),
});
