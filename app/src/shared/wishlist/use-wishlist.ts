import { getProperty } from "@amrai/core/contract/property-page";
import {
  listSavedIds,
  listWishlist,
  saveProperty,
  unsaveProperty,
} from "@amrai/core/contract/wishlist";
import { minuteMs } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { create } from "zustand";
import { messageOf } from "../../api/api-error";
import { api } from "../../api/client";
import { keyOf, refresh, useApiQuery, usePagedQuery, useSaveAhead } from "../../api/queries";
import { queryClient } from "../../api/query-client";
import { isSignedIn, useIsSignedIn, useSession, whenSignedOut } from "../../api/session";
import { toast } from "../../device/toast";

/** Each heart's latest tap, until the server has answered it. Dropping it is the rollback. */
const useTaps = create((): Partial<Record<string, { saved: boolean }>> => ({}));
whenSignedOut(() => useTaps.setState({}, true));

let lastSent = Promise.resolve();
let stopWaiting: (() => void) | undefined;

export function useWishlist() {
  const wishlist = usePagedQuery(listWishlist, { query: {} }, { keepOffline: true });
  const onSale = wishlist.data?.items.filter((place) => place.onSale);
  useSaveAhead(getProperty, onSale);
  return wishlist;
}

export function useIsSaved(id: string): boolean {
  const options = { enabled: useIsSignedIn(), keepOffline: true, staleTime: minuteMs };
  const { data } = useApiQuery(listSavedIds, {}, options);
  return useTaps((taps) => taps[id]?.saved) ?? data?.ids.includes(id) ?? false;
}

/** Shows at once. Taps are sent in order, so that the last one wins. */
export function setSaved(id: string, saved: boolean): void {
  const tap = { saved };
  const isLatest = () => useTaps.getState()[id] === tap;
  useTaps.setState({ [id]: tap });
  lastSent = lastSent.then(async () => {
    if (isLatest()) await send(id, saved);
    if (isLatest()) useTaps.setState({ [id]: undefined });
  });
}

export function saveAfterSignIn(id: string): void {
  stopWaiting?.();
  stopWaiting = useSession.subscribe((session) => {
    if (!isSignedIn(session)) return;
    stopWaiting?.();
    setSaved(id, true);
  });
}

/** Otherwise the heart would go to whoever signs in next. */
export const forgetWaitingHeart = (): void => stopWaiting?.();

async function send(id: string, saved: boolean) {
  try {
    await api(saved ? saveProperty : unsaveProperty, { params: { id } });
    queryClient.setQueryData<{ ids: string[] }>(keyOf(listSavedIds), (known) => {
      const others = known?.ids.filter((each) => each !== id);
      return others && { ids: saved ? [...others, id] : others };
    });
  } catch (error) {
    toast.error(`${t("Your wishlist wasn't changed.")} ${messageOf(error)}`);
  }
  void refresh([listSavedIds, listWishlist]);
}
