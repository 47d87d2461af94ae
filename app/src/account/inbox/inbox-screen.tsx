import { listThreads } from "@amrai/core/contract/messages";
import type { ThreadSummary } from "@amrai/core/contract/messages";
import { listNotifications } from "@amrai/core/contract/notifications";
import { t } from "@amrai/core/translate";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { usePagedQuery } from "../../api/queries";
import { useNow, useToday } from "../../api/server-clock";
import { useIsShown } from "../../api/shown";
import { useNav } from "../../navigation/use-nav";
import { useUnreadNotifications, useUnreadThreads } from "../../shared/use-unread-count";
import { Button, IconButton } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { QueryList } from "../../ui/query-list";
import { Screen } from "../../ui/screen";
import { Segments } from "../../ui/segments";
import { NotificationRow } from "./notification-row";
import { PushPrompt } from "./push-prompt";
import { ThreadRow } from "./thread-row";
import { useMarkAllRead, useOpenNotification } from "./use-inbox";
import { usePush } from "./use-push";

type Part = "messages" | "notifications";

export function InboxScreen() {
  const nav = useNav();
  const today = useToday();
  const threads = usePagedQuery(listThreads, {}, { keepOffline: true });
  const unread = { messages: useUnreadThreads(), notifications: useUnreadNotifications() };
  const [part, setPart] = usePart(threads.data?.items, unread);
  const options = [
    { value: "messages", label: t("Messages"), count: unread.messages },
    { value: "notifications", label: t("Notifications"), count: unread.notifications },
  ] as const;
  return (
    <Screen
      title={t("Inbox")}
      scroll={false}
      actions={<InboxActions canMarkRead={part === "notifications" && unread.notifications > 0} />}
      top={<Segments label={t("Show")} options={options} value={part} onChange={setPart} />}
    >
      {part === "notifications" ? (
        <Notifications />
      ) : (
        <QueryList
          query={threads}
          gap={2}
          empty={
            <EmptyState
              drawing="people"
              title={t("No messages yet")}
              message={t(
                "Ask an owner anything from their farmhouse's page. Guests' questions arrive here too.",
              )}
              action={{ label: t("Explore farmhouses"), onPress: () => nav.go("Explore") }}
            />
          }
        >
          {(thread) => <ThreadRow {...{ thread, today }} />}
        </QueryList>
      )}
    </Screen>
  );
}

/**
 * A visit opens on Messages if one is unread, and so does a first visit that finds threads and no
 * unread notification. During a visit only the reader changes the part, whatever arrives.
 */
function usePart(threads: ThreadSummary[] | undefined, unread: Record<Part, number>) {
  const [part, setPart] = useState<Part>();
  const isVisiting = useIsShown() && threads !== undefined;
  const [wasVisiting, setVisiting] = useState(false);
  if (isVisiting !== wasVisiting) {
    setVisiting(isVisiting);
    const startsOnMessages =
      !part && threads?.some((each) => each.unread > 0 || unread.notifications === 0);
    if (isVisiting && (unread.messages > 0 || startsOnMessages)) setPart("messages");
  }
  return [part ?? "notifications", setPart] as const;
}

function Notifications() {
  const nav = useNav();
  const now = useNow();
  const open = useOpenNotification();
  const { isOff, asking } = usePush();
  return (
    <QueryList
      query={usePagedQuery(listNotifications)}
      gap={2}
      header={isOff && <PushPrompt asking={asking} />}
      empty={
        <EmptyState
          drawing="inbox"
          title={t("Nothing here yet")}
          message={t("Confirmations, reminders and refunds arrive here once you book.")}
          action={{ label: t("Explore farmhouses"), onPress: () => nav.go("Explore") }}
        />
      }
    >
      {(item) => <NotificationRow notification={item} now={now} onPress={() => open(item)} />}
    </QueryList>
  );
}

function InboxActions({ canMarkRead }: { canMarkRead: boolean }) {
  const nav = useNav();
  const readAll = useMarkAllRead();
  return (
    <>
      {canMarkRead && (
        <Button
          small
          variant="quiet"
          label={t("Mark all read")}
          busy={readAll.isPending}
          onPress={() => readAll.mutate({})}
        />
      )}
      <IconButton
        icon={Settings}
        label={t("Notification settings")}
        onPress={() => nav.go("NotificationSettings")}
      />
    </>
  );
}
