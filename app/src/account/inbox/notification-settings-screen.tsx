import {
  getNotificationSettings,
  saveNotificationSettings,
} from "@amrai/core/contract/notifications";
import type { NotificationSettings, Topic } from "@amrai/core/contract/notifications";
import { t, translated } from "@amrai/core/translate";
import { useMutation, useMutationState } from "@tanstack/react-query";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import { messageOf } from "../../api/api-error";
import { api } from "../../api/client";
import { keyOf, refresh, useApiQuery } from "../../api/queries";
import { queryClient } from "../../api/query-client";
import { useUser } from "../../api/session";
import { toast } from "../../device/toast";
import { Divided } from "../../ui/divider";
import { QueryView } from "../../ui/query-view";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { RowsSkeleton } from "../../ui/skeleton";
import { Text } from "../../ui/text";
import { Switch } from "../../ui/toggles";
import { PushPrompt } from "./push-prompt";
import { TextSwitches } from "./text-switches";
import { usePush } from "./use-push";

const push = translated(() => ({ channel: "push", label: t("Push"), icon: Smartphone }) as const);
const email = translated(() => ({ channel: "email", label: t("Email"), icon: Mail }) as const);

const topics: {
  topic: Topic;
  title: string;
  hint: string;
  channels: (typeof push | typeof email)[];
}[] = translated(() => [
  {
    topic: "bookings",
    title: t("Your trips"),
    hint: t("Confirmations, cancellations, refunds and messages"),
    channels: [push, email],
  },
  {
    topic: "reminders",
    title: t("Reminders"),
    hint: t("The day before a stay, and after it ends"),
    channels: [push],
  },
  {
    topic: "hosting",
    title: t("Hosting"),
    hint: t("Requests, bookings, listings, payouts and messages"),
    channels: [push, email],
  },
]);

export function NotificationSettingsScreen() {
  const { isOff, asking } = usePush();
  return (
    <Screen title={t("Notification settings")} width="narrow">
      {isOff && <PushPrompt asking={asking} />}
      <QueryView query={useApiQuery(getNotificationSettings)} skeleton={<RowsSkeleton />}>
        {(saved) => (
          <>
            <Topics saved={saved} />
            <Text variant="small" color="muted">
              {t(
                "Your inbox always gets everything. Pushes go to each phone where you use the Amrai app.",
              )}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Topics({ saved }: { saved: NotificationSettings }) {
  const { settings, change } = useSwitches(saved);
  const hasEmail = Boolean(useUser()?.email);
  const sections = topics.map(({ topic, title, hint, channels }) => (
    <Section key={topic} title={title} hint={hint} gap={1}>
      <Divided role="group" aria-label={title}>
        {channels
          .filter((each) => hasEmail || each !== email)
          .map(({ channel, ...look }) => (
            <Switch
              key={channel}
              {...look}
              value={settings[topic][channel]}
              onChange={(isOn) =>
                change((now) => ({ ...now, [topic]: { ...now[topic], [channel]: isOn } }))
              }
            />
          ))}
      </Divided>
    </Section>
  ));
  return (
    <>
      {sections}
      {settings.texts && (
        <TextSwitches
          texts={settings.texts}
          onChange={(edit) =>
            change((now) => ({ ...now, texts: now.texts && { ...now.texts, ...edit } }))
          }
        />
      )}
    </>
  );
}

type Change = (settings: NotificationSettings) => NotificationSettings;

const saving = { mutationKey: ["notification-settings"], status: "pending" } as const;

/** A tap is laid over the newest settings, since another device may have changed the rest. */
function useSwitches(saved: NotificationSettings) {
  const { mutate } = useMutation({
    mutationKey: saving.mutationKey,
    // One at a time, so that the last switch that was tapped is the last to be saved.
    scope: { id: "notification-settings" },
    mutationFn: async (changed: Change) =>
      api(saveNotificationSettings, { body: changed(await api(getNotificationSettings)) }),
    onSuccess: (reply) => void queryClient.setQueryData(keyOf(getNotificationSettings), reply),
    onError(error) {
      toast.error(messageOf(error));
      // It may have been saved, and only the reply lost.
      void refresh([getNotificationSettings]);
    },
  });
  const unsaved = useMutationState({
    filters: saving,
    select: ({ state }) => state.variables as Change,
  });
  return { settings: unsaved.reduce((before, changed) => changed(before), saved), change: mutate };
}
