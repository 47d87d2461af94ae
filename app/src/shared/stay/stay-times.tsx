import { dateInIndia, timeInIndia } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { formatTime } from "@amrai/core/wording";
import { Card } from "../../ui/card";
import { formatDay } from "../../ui/dates";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";

export function StayTimes({ startsAt, endsAt }: { startsAt: Instant; endsAt: Instant }) {
  return (
    <Row gap={4} align="stretch">
      <Moment label="Check-in" word="From" at={new Date(startsAt)} />
      <Moment label="Check-out" word="By" at={new Date(endsAt)} />
    </Row>
  );
}

function Moment({ label, word, at }: { label: string; word: string; at: Date }) {
  return (
    <Card flex gap={0.5}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong">{formatDay(dateInIndia(at))}</Text>
      <Text variant="small">{`${word} ${formatTime(timeInIndia(at))}`}</Text>
    </Card>
  );
}
