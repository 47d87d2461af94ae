import { amenityNames } from "@amrai/core/listing";
import type { Amenity } from "@amrai/core/listing";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { space } from "../../ui/theme";
import { amenityIcons } from "./amenity-icons";

export function Amenities({ amenities }: { amenities: Amenity[] }) {
  return (
    <Row wrap role="list" style={{ rowGap: space(4) }}>
      {amenities.map((amenity) => (
        <Row key={amenity} role="listitem" gap={3} style={{ width: "50%", paddingRight: space(2) }}>
          <Icon icon={amenityIcons[amenity]} size={22} />
          <Text flex variant="label" weight="regular">
            {amenityNames[amenity]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
