import type { Property } from "@amrai/core/contract/property-page";
import { approximateRadiusMetres } from "@amrai/core/listing";
import type { Slot } from "@amrai/core/stay";
import { formatTime } from "@amrai/core/wording";
import type { ReactNode } from "react";
import { BelowFold } from "../../ui/below-fold";
import { Divided } from "../../ui/divider";
import { DetailRow } from "../../ui/list-row";
import { LongText } from "../../ui/long-text";
import { MapView } from "../../ui/map/map";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { CancellationPolicy } from "../stay/cancellation-policy";
import type { RefundSteps } from "../stay/cancellation-policy";
import { Amenities } from "./amenities";
import { AddOns, Celebrations, Slots } from "./celebrations";
import { Assurances, Headline } from "./introduction";

interface PropertyDetailsProps {
  property: Property;
  /** Once one is chosen, the page gives its capacity and hours in place of a night's. */
  slot?: Slot;
  /** Known once dates are chosen. */
  refundSteps?: RefundSteps;
  /** The sections that only a live page has: its dates, price and reviews. */
  children?: ReactNode;
  /** The way to ask the owner, which follows the description. */
  contact?: ReactNode;
  footer?: ReactNode;
  onChooseSlot?: (slotId: string) => void;
}

export function PropertyDetails(props: PropertyDetailsProps) {
  const { property, slot, refundSteps, children, footer, onChooseSlot } = props;
  const { description, amenities, slots, addOns, partyRules, rules, policy } = property;
  return (
    <Divided gap={6}>
      <Stack gap={3}>
        <Headline {...{ property, slot }} />
        <Assurances property={property} />
      </Stack>
      {description !== "" && <LongText text={description} />}
      {props.contact}
      <BelowFold>
        <Divided gap={6}>
          {amenities.length > 0 && (
            <Section title="What this place offers" gap={4}>
              <Amenities amenities={amenities} />
            </Section>
          )}
          {slots.length > 0 && <Slots slots={slots} onChoose={onChooseSlot} />}
          {children}
          {addOns.length > 0 && <AddOns {...property} />}
          {partyRules && <Celebrations rules={partyRules} />}
          {property.approxLat !== 0 && <Whereabouts property={property} />}
          <Section title="House rules">
            <DetailRow
              label="Check-in"
              value={`From ${formatTime(slot?.startTime ?? property.checkInTime)}`}
            />
            <DetailRow
              label="Check-out"
              value={`By ${formatTime(slot?.endTime ?? property.checkOutTime)}`}
            />
            {rules !== "" && <LongText text={rules} />}
          </Section>
          <CancellationPolicy policy={policy} steps={refundSteps} />
          {footer}
        </Divided>
      </BelowFold>
    </Divided>
  );
}

function Whereabouts({ property }: { property: Property }) {
  const { approxLat: lat, approxLng: lng, town, district, state } = property;
  return (
    <Section title="Where you'll be" hint={[...new Set([town, district, state])].join(", ")}>
      <MapView
        still
        label={`Map of the area around ${town}`}
        circle={{ lat, lng, radiusMetres: approximateRadiusMetres }}
        style={{ height: 240 }}
      />
      <Text variant="small" color="muted">
        You get the exact address and directions once your booking is confirmed.
      </Text>
    </Section>
  );
}
