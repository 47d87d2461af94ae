import type { Review } from "@amrai/core/contract/reviews";
import { dateInIndia } from "@amrai/core/dates";
import { formatMonth } from "@amrai/core/wording";
import type { ReactNode } from "react";
import { Avatar } from "../../ui/avatar";
import { Card } from "../../ui/card";
import { Row, Stack } from "../../ui/stack";
import { Stars } from "../../ui/stars";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";

interface ReviewCardProps {
  review: Review;
  /** Cuts long text short, for a card among others in a row. */
  brief?: boolean;
  /** Sits at the end of the guest's line. */
  action?: ReactNode;
}

export function ReviewCard({ review, brief, action }: ReviewCardProps) {
  const name = review.guestName || "A past guest";
  const briefLines = review.reply === null ? 5 : 2;
  return (
    <Card style={brief && { width: 290 }}>
      <Row gap={3}>
        <Avatar name={name} />
        <Stack flex>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Row wrap style={{ columnGap: 8 }}>
            <Stars value={review.stars} size={12} />
            <Text variant="small" color="muted">
              {formatMonth(dateInIndia(new Date(review.createdAt)))}
            </Text>
          </Row>
        </Stack>
        {action}
      </Row>
      {review.text !== "" && (
        <Text numberOfLines={brief ? briefLines : undefined}>{review.text}</Text>
      )}
      {review.reply !== null && (
        <Card tone="neutral" gap={0.5} padding={3} style={{ borderRadius: radius.medium }}>
          <Text variant="small" weight="bold">
            Reply from the host
          </Text>
          <Text variant="small" numberOfLines={brief ? 1 : undefined}>
            {review.reply}
          </Text>
        </Card>
      )}
    </Card>
  );
}
