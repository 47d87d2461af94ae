import type { Property } from "@amrai/core/contract/property-page";
import { amenityNames, approximateRadiusMetres } from "@amrai/core/listing";
import type { Amenity } from "@amrai/core/listing";
import { formatRupees } from "@amrai/core/money";
import {
  addressPromise,
  assurancesOf,
  describeArea,
  describeRoom,
  describeTimes,
  headlineOf,
  keyFactsOf,
  sectionTitles,
  shownAtFirst,
  slotHours,
  slotPrices,
} from "@amrai/core/pages/farmhouse";
import { fromPrice } from "@amrai/core/search";
import { kindOf } from "@amrai/core/stay";
import type { Slot } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import Zap from "lucide-react-native/icons/zap";
import { memo, useState } from "react";
import type { ReactNode } from "react";
import { useLanguage } from "../../api/language";
import { Avatar } from "../../ui/avatar";
import { BelowFold } from "../../ui/below-fold";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Divided } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { Icon, IconBadge } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";
import { LongText } from "../../ui/long-text";
import { MapView } from "../../ui/map/map";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Rating } from "../../ui/stars";
import { Text } from "../../ui/text";
import { FoldedPolicy } from "../stay/cancellation-policy";
import type { RefundSteps } from "../stay/cancellation-policy";
import { AddOns } from "./add-on";
import { amenityIcons } from "./amenity-icons";
import { Fact, Facts, KeyFacts } from "./facts";

interface PropertyDetailsProps {
  property: Property;
  /** Once one is chosen, the page gives its capacity and hours in place of a night's. */
  slot?: Slot;
  /** Known once dates are chosen. */
  refundSteps?: RefundSteps;
  /** The sections that only a live page has: its dates, price and reviews. */
  children?: ReactNode;
  /** The way to ask the owner, which follows their name. */
  contact?: ReactNode;
  footer?: ReactNode;
  onChooseSlot?: (slotId: string) => void;
}

export function PropertyDetails(props: PropertyDetailsProps) {
  const { property, slot, refundSteps, children, footer, onChooseSlot } = props;
  const { description, amenities, slots, addOns, rules, policy } = property;
  const times = describeTimes(property, slot);
  return (
    <Divided gap={6}>
      <Headline {...{ property, slot }} />
      <Section title={sectionTitles.keyFacts}>
        <KeyFacts facts={keyFactsOf(property)} />
      </Section>
      <BelowFold>
        <Divided gap={6}>
          {amenities.length > 0 && (
            <Section title={sectionTitles.amenities}>
              <Amenities amenities={amenities} atFirst={shownAtFirst.amenities} />
            </Section>
          )}
          <Stack gap={3}>
            {description !== "" && (
              <LongText text={description} linesShown={shownAtFirst.descriptionLines} />
            )}
            <Assurances property={property} />
            {props.contact}
          </Stack>
          {slots.length > 0 && <Slots slots={slots} onChoose={onChooseSlot} />}
          {children}
          {addOns.length > 0 && <AddOns {...property} />}
          {property.approxLat !== 0 && <Whereabouts property={property} />}
          {rules === "" ? (
            <Section title={sectionTitles.rules} hint={times} />
          ) : (
            <Fold title={sectionTitles.rules} gist={times}>
              <Text selectable>{rules}</Text>
            </Fold>
          )}
          <FoldedPolicy policy={policy} steps={refundSteps} />
          {footer}
        </Divided>
      </BelowFold>
    </Divided>
  );
}

const Headline = memo(function Headline({ property, slot }: { property: Property; slot?: Slot }) {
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

const Assurances = memo(function Assurances({ property }: { property: Property }) {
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

const Amenities = memo(function Amenities({
  amenities,
  atFirst,
}: {
  amenities: Amenity[];
  atFirst?: number;
}) {
  useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Facts>
        {amenities.slice(0, isOpen ? undefined : atFirst).map((amenity) => (
          <Fact key={amenity} icon={amenityIcons[amenity]} text={amenityNames[amenity]} />
        ))}
      </Facts>
      {amenities.length > (atFirst ?? Infinity) && (
        <Button
          small
          variant="link"
          aria-expanded={isOpen}
          label={isOpen ? t("Show fewer") : t("Show all {count}", { count: amenities.length })}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </>
  );
});

interface SlotsProps extends Pick<Property, "slots"> {
  onChoose?: (slotId: string) => void;
}

function Slots({ slots, onChoose }: SlotsProps) {
  const cheapest = formatRupees(Math.min(...slots.map(fromPrice)));
  const names = slots.map(({ name }) => name).join(", ");
  return (
    <Fold
      title={sectionTitles.slots}
      gist={`${names} · ${t("From {amount}", { amount: cheapest })}`}
    >
      {slots.map((slot) => (
        <Card key={slot.id} onPress={onChoose && (() => onChoose(slot.id))}>
          <Row gap={3.5}>
            <IconBadge tone="accent" icon={kindOf(slot) === "day" ? Sun : Moon} />
            <Stack flex>
              <Text variant="strong">{slot.name}</Text>
              <Text variant="small" color="muted">
                {`${slotHours(slot)}\n${describeRoom(slot)}`}
              </Text>
              <Text variant="small">{slotPrices(slot)}</Text>
            </Stack>
            {onChoose && <Icon icon={ChevronRight} size={18} color="muted" />}
          </Row>
        </Card>
      ))}
    </Fold>
  );
}

function Whereabouts({ property }: { property: Property }) {
  const { approxLat: lat, approxLng: lng, town } = property;
  return (
    <Fold title={sectionTitles.whereabouts} gist={describeArea(property)}>
      <MapView
        still
        label={t("Map of the area around {town}", { town })}
        circle={{ lat, lng, radiusMetres: approximateRadiusMetres }}
        style={{ height: 240 }}
      />
      <Text variant="small" color="muted">
        {addressPromise()}
      </Text>
    </Fold>
  );
}
