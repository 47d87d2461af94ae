import type { Listing } from "@amrai/core/contract/listings";
import { addOnUnitNames, amenityNames } from "@amrai/core/listing";
import { formatRupees } from "@amrai/core/money";
import { policyNames } from "@amrai/core/refunds";
import { slotHours } from "../../shared/stay/stay-choice";
import { AmountLine } from "../../ui/amount-lines";
import { Card } from "../../ui/card";
import { DetailRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";

export function ListingTerms({ listing }: { listing: Listing }) {
  return (
    <>
      <Section title="Rooms and prices">
        <Card>
          <DetailRow
            label="Guests"
            value={`${listing.baseGuests} included, up to ${listing.maxGuests}`}
          />
          <DetailRow label="Bedrooms" value={String(listing.bedrooms)} />
          <DetailRow label="Bathrooms" value={String(listing.bathrooms)} />
          <DetailRow label="Weekday night" value={formatRupees(listing.weekdayPrice)} />
          <DetailRow label="Weekend night" value={formatRupees(listing.weekendPrice)} />
          <DetailRow label="Extra guest" value={formatRupees(listing.extraGuestFee)} />
          <DetailRow label="Cleaning" value={formatRupees(listing.cleaningFee)} />
          <DetailRow label="Booking" value={listing.instantBook ? "Instant" : "By request"} />
          <DetailRow label="Cancellation" value={policyNames[listing.policy]} />
        </Card>
      </Section>
      {listing.slots.length + listing.addOns.length > 0 && (
        <Section title="Slots and add-ons">
          <Card>
            {listing.slots.map((slot) => (
              <AmountLine
                key={slot.id}
                label={slot.name}
                hint={`${slotHours(slot)}\n${formatRupees(slot.weekendPrice)} at weekends`}
                amount={slot.weekdayPrice}
              />
            ))}
            {listing.addOns.map(({ id, name, per, price }) => (
              <AmountLine key={id} label={name} hint={addOnUnitNames[per]} amount={price} />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Amenities" gap={1}>
        <Text>
          {listing.amenities.map((amenity) => amenityNames[amenity]).join(", ") || "None"}
        </Text>
      </Section>
      <Section title="House rules" gap={1}>
        <Text>{listing.rules || "None"}</Text>
      </Section>
    </>
  );
}
