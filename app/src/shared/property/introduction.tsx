import type { Property } from "@amrai/core/contract/property-page";
import { requestHours } from "@amrai/core/lifecycle";
import { propertyTypeNames } from "@amrai/core/listing";
import type { Slot } from "@amrai/core/stay";
import { counted } from "@amrai/core/wording";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Zap from "lucide-react-native/icons/zap";
import { Avatar } from "../../ui/avatar";
import { IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { Stack } from "../../ui/stack";
import { Rating } from "../../ui/stars";
import { Text } from "../../ui/text";
import { slotHours } from "../stay/stay-choice";

export function Headline({ property, slot }: { property: Property; slot?: Slot }) {
  const { maxGuests, bedrooms, bathrooms } = property;
  const place = [property.town, property.state].filter(Boolean).join(", ");
  const size = Object.entries({ guest: maxGuests, bedroom: bedrooms, bathroom: bathrooms })
    .filter(([, count]) => count > 0)
    .map(([one, count]) => counted(count, one));
  return (
    <Stack gap={1} align="flex-start">
      <Text variant="title">{property.name}</Text>
      <Text weight="medium">{propertyTypeNames[property.type] + (place && ` in ${place}`)}</Text>
      <Text variant="label" weight="regular" color="muted">
        {(slot ? [slot.name, counted(slot.maxGuests, "guest"), slotHours(slot)] : size).join(" · ")}
      </Text>
      <Rating average={property.ratingAvg} count={property.ratingCount} />
    </Stack>
  );
}

export function Assurances({
  property: { hostName, instantBook, proofChecked },
}: {
  property: Property;
}) {
  return (
    <Stack>
      <ListRow
        leading={<Avatar name={hostName} />}
        title={`Hosted by ${hostName}`}
        subtitle="You get their number when you book."
      />
      <ListRow
        leading={<IconBadge icon={BadgeCheck} />}
        title="Checked by Amrai"
        subtitle={
          proofChecked
            ? "We reviewed the owner's ID, this listing, and proof that the place is theirs to let."
            : "We reviewed the owner's ID and this listing."
        }
      />
      <ListRow
        leading={<IconBadge icon={instantBook ? Zap : Hourglass} />}
        title={instantBook ? "Instant booking" : "Booked by request"}
        subtitle={
          instantBook
            ? "Confirmed as soon as you pay."
            : `A yes within ${requestHours} hours, or all your money back.`
        }
      />
    </Stack>
  );
}
