import { castVote, getSharedShortlist } from "@amrai/core/contract/shortlists";
import { useState } from "react";
import { keyOf, useApiMutation, useApiQuery } from "../../../api/queries";
import { queryClient } from "../../../api/query-client";
import { whileOthersAnswer } from "../queries";
import { useFriend } from "../use-friend";

export type Voting = ReturnType<typeof useVoting>;

export function useVoting(token: string) {
  const friend = useFriend();
  const [tappedId, setTappedId] = useState<string>();
  const [needsName, setNeedsName] = useState(false);
  const visit = { params: { token }, headers: friend.headers };
  const query = useApiQuery(getSharedShortlist, visit, whileOthersAnswer);
  const cast = useApiMutation(castVote, {
    onSuccess: (shortlist) =>
      void queryClient.setQueryData(keyOf(getSharedShortlist, visit), shortlist),
  });
  const likedIds = query.data?.yourVote?.propertyIds ?? [];
  // The server forgets a friend who takes back their only vote, so the name last sent is used again.
  const name =
    query.data?.yourVote?.name ?? (cast.isSuccess ? cast.variables.body.name : undefined);

  return {
    query,
    likedIds,
    needsName,
    usualName: friend.name,
    sendingId: cast.isPending ? tappedId : undefined,
    toggle: (id: string) => {
      if (cast.isPending) return;
      setTappedId(id);
      if (name === undefined) return setNeedsName(true);
      const propertyIds = likedIds.includes(id)
        ? likedIds.filter((each) => each !== id)
        : [...likedIds, id];
      cast.mutate({ ...visit, body: { name, propertyIds } });
    },
    voteAs: async (name: string) => {
      friend.remember(name);
      await cast.mutateAsync({ ...visit, body: { name, propertyIds: tappedId ? [tappedId] : [] } });
      setNeedsName(false);
    },
    giveUp: () => setNeedsName(false),
  };
}
