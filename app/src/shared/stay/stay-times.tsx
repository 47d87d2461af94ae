import { dateInIndia, timeInIndia } from "@amrai/core/dates";
import type { Instant } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatTime } from "@amrai/core/wording";
import { Card } from "../../ui/card";
import { formatDay } from "../../ui/dates";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";

export function StayTimes({ startsAt, endsAt }: { startsAt: Instant; endsAt: Instant }) {
  return (
    <Row gap={4} align="stretch">
      <Moment
        label={t("Check-in")}
        describe={(time) => t("From {time}", { time })}
        at={new Date(startsAt)}
      />
      <Moment
        label={t("Check-out")}
        describe={(time) => t("By {time}", { time })}
        at={new Date(endsAt)}
      />
    </Row>
  );
}

function Moment(props: { label: string; describe: (time: string) => string; at: Date }) {
  const { label, describe, at } = props;
  return (
    <Card flex gap={0.5}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="strong">{formatDay(dateInIndia(at))}</Text>
      <Text variant="small">{describe(formatTime(timeInIndia(at)))}</Text>
    </Card>
  );
}
