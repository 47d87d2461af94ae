import { getUnread } from "@amrai/core/contract/notifications";
import { useEffect, useEffectEvent, useRef } from "react";
import { refresh, useApiQuery } from "../../api/queries";
import { useDevice } from "../../device/services";
import { useNav } from "../../navigation/use-nav";
import { useOutbox } from "../../shared/messages/outbox";
import { useOpenNotification } from "./use-inbox";
import { usePush } from "./use-push";

const pollEveryMs = 15_000;

/** While someone is signed in, it watches for new notices by polling and by push. */
export function NotificationListener() {
  const { isOff, asking } = usePush();
  // People see why they would allow pushes at their first notice, or once they wait for an answer.
  function askForPushes() {
    if (isOff && asking.isIdle) asking.mutate();
  }
  useNoticePoll(() => {
    // A notice means that a booking, a listing or a payout changed, so what is on show may be stale.
    void refresh();
    askForPushes();
  });
  const isSending = useOutbox().length > 0;
  const onSending = useEffectEvent(askForPushes);
  useEffect(() => {
    if (isSending) onSending();
  }, [isSending]);
  usePushEvents();
  return null;
}

/** Polls while the app is in front, and once more each time it returns there. */
function useNoticePoll(onNotice: () => void) {
  const { data } = useApiQuery(getUnread, {}, { refetchInterval: pollEveryMs });
  const newestId = data && (data.newestId ?? "");
  const lastSeenId = useRef<string>(undefined);
  const announce = useEffectEvent(onNotice);

  useEffect(() => {
    if (newestId === undefined) return;
    lastSeenId.current ??= newestId;
    // Ids rise with time, so reading the newest doesn't make the one before it news.
    if (newestId <= lastSeenId.current) return;
    lastSeenId.current = newestId;
    announce();
  }, [newestId]);
}

function usePushEvents() {
  const { push } = useDevice();
  const nav = useNav();
  const open = useOpenNotification();
  const openTapped = useEffectEvent(({ notificationId: id, link }: Record<string, unknown>) => {
    if (typeof link !== "string") return;
    // A message's push has no notification behind it.
    if (typeof id === "string") open({ id, link });
    else nav.open(link);
  });

  useEffect(() => push?.onOpen((data) => openTapped(data)), [push]);
  useEffect(() => push?.onReceive(() => void refresh([getUnread])), [push]);
}
