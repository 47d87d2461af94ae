import type { HostRequest } from "@amrai/core/contract/earnings";
import { occasionNames } from "@amrai/core/occasions";
import { t } from "@amrai/core/translate";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { describeParty } from "../../shared/stay/describe-stay";
import { Avatar } from "../../ui/avatar";
import { Card } from "../../ui/card";
import { Pill } from "../../ui/pill";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

export function GuestSummary({ booking }: { booking: HostRequest }) {
  const { guestName, phoneConfirmed, occasion, note } = booking;
  return (
    <Stack gap={3}>
      <Row gap={3}>
        <Avatar name={guestName} />
        <Stack flex>
          <Text variant="strong">{guestName}</Text>
          <Text variant="small" color="muted">
            {describeParty(booking)}
          </Text>
        </Stack>
      </Row>
      {(phoneConfirmed || occasion) && (
        <Row gap={2} wrap>
          {phoneConfirmed && <Pill tone="success" icon={BadgeCheck} label={t("Phone confirmed")} />}
          {occasion && <Pill tone="accent" icon={PartyPopper} label={occasionNames[occasion]} />}
        </Row>
      )}
      {note !== null && (
        <Card tone="neutral" padding={3.5}>
          <Text selectable>{`“${note}”`}</Text>
        </Card>
      )}
    </Stack>
  );
}
