import {
  getUnread,
  listNotifications,
  markAllRead,
  markRead,
} from "@amrai/core/contract/notifications";
import { useApiMutation } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";

const refreshes = [listNotifications, getUnread];

export const useMarkAllRead = () => useApiMutation(markAllRead, { refreshes });

/** What a tap does, in the inbox or on a push. */
export function useOpenNotification() {
  const nav = useNav();
  const reading = useApiMutation(markRead, { refreshes });
  return ({ id, link, read }: { id: string; link: string | null; read?: boolean }) => {
    // With no signal it just stays unread, which needs no message.
    if (!read) reading.mutate({ params: { id } }, { onError: undefined });
    if (link) nav.open(link);
  };
}
