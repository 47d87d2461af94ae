import { getUnread } from "@amrai/core/contract/notifications";
import { useApiQuery } from "../api/queries";
import { useIsSignedIn } from "../api/session";

export const useUnreadCount = () =>
  useApiQuery(getUnread, {}, { enabled: useIsSignedIn() }).data?.count ?? 0;
