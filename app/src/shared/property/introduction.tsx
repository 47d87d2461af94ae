import type { Property } from "@amrai/core/contract/property-page";
import { assurancesOf, headlineOf } from "@amrai/core/pages/farmhouse";
import type { Slot } from "@amrai/core/stay";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Zap from "lucide-react-native/icons/zap";
import { memo } from "react";
import { useLanguage } from "../../api/language";
import { Avatar } from "../../ui/avatar";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { Stack } from "../../ui/stack";
import { Rating } from "../../ui/stars";
import { Text } from "../../ui/text";

export const Headline = memo(function Headline({
  property,
  slot,
}: {
  property: Property;
  slot?: Slot;
}) {
  useLanguage();
  const { kind, size } = headlineOf(property, slot);
  return (
    <Stack gap={1} align="flex-start">
      <Text variant="title">{property.name}</Text>
      <Text weight="medium">{kind}</Text>
      <Text variant="label" weight="regular" color="muted">
        {size}
      </Text>
      <Rating average={property.ratingAvg} count={property.ratingCount} />
    </Stack>
  );
});

export const Assurances = memo(function Assurances({ property }: { property: Property }) {
  useLanguage();
  const { host, checks, booking } = assurancesOf(property);
  return (
    <Stack>
      <ListRow leading={<Avatar name={property.hostName} />} {...host} />
      <ListRow leading={<IconBadge icon={BadgeCheck} />} {...checks} />
      <ListRow leading={<IconBadge icon={property.instantBook ? Zap : Hourglass} />} {...booking} />
    </Stack>
  );
});
