import type { Property } from "@amrai/core/contract/property-page";
import { t } from "@amrai/core/translate";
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
        {t("from {count, plural, one {# completed stay} other {# completed stays}}", {
          count: ratingCount,
        })}
      </Text>
    </Row>
  );
}
