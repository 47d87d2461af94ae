import { listNotifications } from "@amrai/core/contract/notifications";
import Settings from "lucide-react-native/icons/settings";
import { usePagedQuery } from "../../api/queries";
import { useNow } from "../../api/server-clock";
import { useNav } from "../../navigation/use-nav";
import { useUnreadCount } from "../../shared/use-unread-count";
import { Button, IconButton } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { NotificationRow } from "./notification-row";
import { PushPrompt } from "./push-prompt";
import { useMarkAllRead, useOpenNotification } from "./use-inbox";
import { usePush } from "./use-push";

export function InboxScreen() {
  const nav = useNav();
  const now = useNow();
  const open = useOpenNotification();
  const { isOff, asking } = usePush();
  return (
    <Screen title="Inbox" scroll={false} actions={<InboxActions />}>
      <QueryList
        query={usePagedQuery(listNotifications)}
        gap={2}
        header={isOff && <PushPrompt asking={asking} />}
        empty={
          <EmptyState
            drawing="inbox"
            title="Nothing here yet"
            message="Confirmations, reminders and refunds arrive here once you book."
            action={{ label: "Explore farmhouses", onPress: () => nav.go("Explore") }}
          />
        }
      >
        {(item) => <NotificationRow notification={item} now={now} onPress={() => open(item)} />}
      </QueryList>
    </Screen>
  );
}

function InboxActions() {
  const nav = useNav();
  const unread = useUnreadCount();
  const readAll = useMarkAllRead();
  return (
    <>
      {unread > 0 && (
        <Button
          small
          variant="quiet"
          label="Mark all read"
          busy={readAll.isPending}
          onPress={() => readAll.mutate({})}
        />
      )}
      <IconButton
        icon={Settings}
        label="Notification settings"
        onPress={() => nav.go("NotificationSettings")}
      />
    </>
  );
}
