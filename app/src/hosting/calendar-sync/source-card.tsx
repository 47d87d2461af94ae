import { removeCalendarSource, syncCalendarFeed } from "@amrai/core/contract/calendar-sync";
import type { CalendarSource } from "@amrai/core/contract/calendar-sync";
import { minuteMs } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { counted } from "@amrai/core/wording";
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
  const verb = site === null ? "Uploaded" : failure === null ? "Synced" : "Last good sync";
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
            {[site, `${counted(source.nights, "night")} taken`].filter(Boolean).join(" · ")}
          </Text>
        </Stack>
        <IconButton
          icon={Trash}
          color="muted"
          label={`Remove ${name}`}
          onPress={() => setRemoving(true)}
        />
      </Row>
      {failure !== null && (
        <Notice
          tone="danger"
          title="Not syncing"
          message={`${failure} Nights already imported stay closed. To change the link, add the new one before you remove this one.`}
        />
      )}
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          title="Some events can't be read"
          message={[
            ...skipped,
            "Nights that they took before stay closed. Block any others yourself.",
          ].join("\n")}
        />
      )}
      <Row gap={3}>
        <Text flex variant="small" color="muted">
          {syncedAt && `${verb} ${formatAge(syncedAt, now).replaceAll(" ", "\u00a0")}`}
        </Text>
        {site !== null && (
          <Button
            small
            variant="soft"
            icon={RefreshCw}
            label="Sync now"
            busy={sync.isPending}
            onPress={() => sync.mutate({ params })}
          />
        )}
      </Row>
      <ConfirmSheet
        open={isRemoving}
        onClose={() => setRemoving(false)}
        title={`Remove ${name}?`}
        message="Its nights open to guests on Amrai again."
        confirmLabel="Remove calendar"
        danger
        onConfirm={() => remove.mutateAsync({ params })}
      />
    </Card>
  );
}

function formatAge(instant: Instant, now: Date) {
  const minutes = Math.floor((now.getTime() - Date.parse(instant)) / minuteMs);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return "just now";
  if (hours < 1) return `${counted(minutes, "minute")} ago`;
  return `${hours < 48 ? counted(hours, "hour") : counted(Math.floor(hours / 24), "day")} ago`;
}
