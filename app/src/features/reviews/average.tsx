import type { Property } from "@amrai/core/contract/property-page";
import { counted } from "@amrai/core/wording";
import { Row, Stack } from "../../ui/stack";
import { Stars } from "../../ui/stars";
import { Text } from "../../ui/text";

export function Average({ property: { ratingAvg, ratingCount } }: { property: Property }) {
  return (
    <Row gap={3}>
      <Text variant="figure">{ratingAvg.toFixed(1)}</Text>
      <Stack flex gap={0.5} align="flex-start">
        <Stars value={Number(ratingAvg.toFixed(1))} />
        <Text variant="small" color="muted">
          {`${counted(ratingCount, "review")} from guests who stayed`}
        </Text>
      </Stack>
    </Row>
  );
}
