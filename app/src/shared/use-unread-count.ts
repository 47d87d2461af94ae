import { getUnreadMessages } from "@amrai/core/contract/messages";
import { getUnread } from "@amrai/core/contract/notifications";
import { useApiQuery } from "../api/queries";
import { useIsSignedIn } from "../api/session";

export const useUnreadNotifications = () =>
  useApiQuery(getUnread, {}, { enabled: useIsSignedIn() }).data?.count ?? 0;

export const useUnreadThreads = () =>
  useApiQuery(getUnreadMessages, {}, { enabled: useIsSignedIn() }).data?.count ?? 0;

/** All that waits in the inbox. */
export const useUnreadCount = () => useUnreadNotifications() + useUnreadThreads();
