import { removeCalendarSource, syncCalendarFeed } from "@amrai/core/contract/calendar-sync";
import type { CalendarSource } from "@amrai/core/contract/calendar-sync";
import { minuteMs } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import FileText from "lucide-react-native/icons/file-text";
import Globe from "lucide-react-native/icons/globe";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useApiMutation } from "../../api/queries";
import { useNow } from "../../api/server-clock";
import { Button, IconButton } from "../../ui/button";
import { Card } from "../../ui/card";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { IconBadge } from "../../ui/icon";
import { Notice } from "../../ui/notice";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

export function SourceCard({ source }: { source: CalendarSource }) {
  const { name, site, syncedAt, failure, skipped } = source;
  const params = { id: source.id };
  const sync = useApiMutation(syncCalendarFeed);
  const remove = useApiMutation(removeCalendarSource);
  const [isRemoving, setRemoving] = useState(false);
  const now = useNow();
  const age = syncedAt && formatAge(syncedAt, now).replaceAll(" ", "\u00a0");
  return (
    <Card>
      <Row gap={3}>
        <IconBadge
          icon={site === null ? FileText : Globe}
          tone={failure === null ? "info" : "danger"}
        />
        <Stack flex>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color="muted">
            {[
              site,
              t("{count, plural, one {# night} other {# nights}} taken", { count: source.nights }),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </Stack>
        <IconButton
          icon={Trash}
          color="muted"
          label={t("Remove {name}", { name })}
          onPress={() => setRemoving(true)}
        />
      </Row>
      {failure !== null && (
        <Notice
          tone="danger"
          title={t("Not syncing")}
          message={`${failure} ${t("Nights already imported stay closed. To change the link, add the new one before you remove this one.")}`}
        />
      )}
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          title={t("Some events can't be read")}
          message={[
            ...skipped,
            t("Nights that they took before stay closed. Block any others yourself."),
          ].join("\n")}
        />
      )}
      <Row gap={3}>
        <Text flex variant="small" color="muted">
          {age && lastRead(source, age)}
        </Text>
        {site !== null && (
          <Button
            small
            variant="soft"
            icon={RefreshCw}
            label={t("Sync now")}
            busy={sync.isPending}
            onPress={() => sync.mutate({ params })}
          />
        )}
      </Row>
      <ConfirmSheet
        open={isRemoving}
        onClose={() => setRemoving(false)}
        title={t("Remove {name}?", { name })}
        message={t("Its nights open to guests on Amrai again.")}
        confirmLabel={t("Remove calendar")}
        danger
        onConfirm={() => remove.mutateAsync({ params })}
      />
    </Card>
  );
}

function lastRead({ site, failure }: CalendarSource, when: string) {
  if (site === null) return t("Uploaded {when}", { when });
  return failure === null ? t("Synced {when}", { when }) : t("Last good sync {when}", { when });
}

function formatAge(instant: Instant, now: Date) {
  const minutes = Math.floor((now.getTime() - Date.parse(instant)) / minuteMs);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t("just now");
  if (hours < 1) return t("{minutes, plural, one {# minute} other {# minutes}} ago", { minutes });
  return hours < 48
    ? t("{hours, plural, one {# hour} other {# hours}} ago", { hours })
    : t("{days, plural, one {# day} other {# days}} ago", { days: Math.floor(hours / 24) });
}
