import type { Property } from "@amrai/core/contract/property-page";
import { approximateRadiusMetres } from "@amrai/core/listing";
import {
  addressPromise,
  describeArea,
  describeTimes,
  keyFactsOf,
  sectionTitles,
  shownAtFirst,
} from "@amrai/core/pages/farmhouse";
import type { Slot } from "@amrai/core/stay";
import { t } from "@amrai/core/translate";
import type { ReactNode } from "react";
import { BelowFold } from "../../ui/below-fold";
import { Divided } from "../../ui/divider";
import { Fold } from "../../ui/fold";
import { LongText } from "../../ui/long-text";
import { MapView } from "../../ui/map/map";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { CancellationPolicy } from "../stay/cancellation-policy";
import type { RefundSteps } from "../stay/cancellation-policy";
import { Amenities } from "./amenities";
import { AddOns, Slots } from "./celebrations";
import { Assurances, Headline } from "./introduction";
import { KeyFacts } from "./party-rules";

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
          <CancellationPolicy policy={policy} steps={refundSteps} />
          {footer}
        </Divided>
      </BelowFold>
    </Divided>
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
