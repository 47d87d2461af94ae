import type { Property } from "@amrai/core/contract/property-page";
import { counted } from "@amrai/core/wording";
import Star from "lucide-react-native/icons/star";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";

export function Average({ property: { ratingAvg, ratingCount } }: { property: Property }) {
  return (
    <Row gap={2}>
      <Icon filled icon={Star} size={24} color="accent" />
      <Text variant="figure">{ratingAvg.toFixed(1)}</Text>
      <Text flex color="muted">
        {`from ${counted(ratingCount, "completed stay")}`}
      </Text>
    </Row>
  );
}
