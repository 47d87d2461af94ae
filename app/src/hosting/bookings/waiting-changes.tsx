import type { WaitingChange } from "@amrai/core/contract/changes";
import { t } from "@amrai/core/translate";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { refresh } from "../../api/queries";
import { useNav } from "../../navigation/use-nav";
import { BeforeAndAfter } from "../../shared/changes/change-summary";
import { Card } from "../../ui/card";
import { Countdown } from "../../ui/countdown";
import { Icon } from "../../ui/icon";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

/** Each leads to its booking, where the owner sees all that it means before they answer. */
export function WaitingChanges({ changes }: { changes: readonly WaitingChange[] }) {
  const nav = useNav();
  return (
    <Stack gap={4}>
      {changes.map((change) => (
        <Card key={change.id} onPress={() => nav.go("HostBooking", { id: change.bookingId })}>
          <Countdown until={change.expiresAt} onEnd={() => refresh()} />
          <Row gap={3}>
            <Stack flex>
              <Text variant="strong">
                {t("{name} asks for a change", { name: change.guestName })}
              </Text>
              <Text variant="small" color="muted">
                {change.propertyName}
              </Text>
            </Stack>
            <Icon icon={ChevronRight} size={18} color="muted" />
          </Row>
          <BeforeAndAfter change={change} />
        </Card>
      ))}
    </Stack>
  );
}
