import type { Review } from "@amrai/core/contract/reviews";
import { dateInIndia } from "@amrai/core/dates";
import { t } from "@amrai/core/translate";
import { formatMonth } from "@amrai/core/wording";
import type { ReactNode } from "react";
import { Avatar } from "../../ui/avatar";
import { Card } from "../../ui/card";
import { Row, Stack } from "../../ui/stack";
import { Stars } from "../../ui/stars";
import { Text } from "../../ui/text";
import { radius } from "../../ui/theme";
import { BlockAuthor, useIsBlocked } from "./block-author";

interface ReviewCardProps {
  review: Review;
  /** Cuts long text short and leaves out the reply, for a card among others in a row. */
  brief?: boolean;
  /** Sits at the end of the guest's line. */
  action?: ReactNode;
  replyTitle?: string;
}

const briefLines = 4;

export function ReviewCard(props: ReviewCardProps) {
  const { review, brief, action, replyTitle = t("Reply from the host") } = props;
  const name = review.guestName || t("A past guest");
  if (useIsBlocked(review.id)) {
    return (
      <Card flex={brief}>
        <Row gap={3}>
          <Text flex color="muted">
            {t("You have blocked the author of this review.")}
          </Text>
          {!brief && <BlockAuthor reviewId={review.id} />}
        </Row>
      </Card>
    );
  }
  return (
    <Card flex={brief}>
      <Row gap={3}>
        <Avatar name={name} />
        <Stack flex>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {formatMonth(dateInIndia(new Date(review.createdAt)))}
          </Text>
        </Stack>
        {action}
      </Row>
      <Stack gap={1.5}>
        <Stars value={review.stars} size={14} />
        {review.text !== "" && (
          <Text numberOfLines={brief ? briefLines : undefined}>{review.text}</Text>
        )}
      </Stack>
      {review.reply !== null && !brief && (
        <Card tone="neutral" gap={0.5} padding={3} style={{ borderRadius: radius.medium }}>
          <Text variant="small" weight="bold">
            {replyTitle}
          </Text>
          <Text variant="small">{review.reply}</Text>
        </Card>
      )}
    </Card>
  );
}
