import type { Listing } from "@amrai/core/contract/listings";
import type { PartyRules } from "@amrai/core/contract/terms";
import { amenityNames, propertyTypeNames } from "@amrai/core/listing";
import { formatRupees } from "@amrai/core/money";
import { occasionNames } from "@amrai/core/occasions";
import { describeAddOn, describeRoom, slotHours } from "@amrai/core/pages/farmhouse";
import { formatPhone } from "@amrai/core/phone";
import { policyNames } from "@amrai/core/refunds";
import type { Slot } from "@amrai/core/stay";
import { formatTime } from "@amrai/core/wording";

/** All that an owner can change without a review, in words and by label, to be read or compared. */
export function describeTerms(listing: Listing) {
  const { maxVisitors, visitorFee, partyRules } = listing;
  return {
    facts: {
      Type: propertyTypeNames[listing.type],
      "Property phone": formatPhone(listing.contactPhone),
      Guests: `${listing.baseGuests} included, up to ${listing.maxGuests}`,
      Bedrooms: String(listing.bedrooms),
      Bathrooms: String(listing.bathrooms),
      "Weekday night": formatRupees(listing.weekdayPrice),
      "Weekend night": formatRupees(listing.weekendPrice),
      "Extra guest": formatRupees(listing.extraGuestFee),
      Cleaning: formatRupees(listing.cleaningFee),
      "Day visitors": maxVisitors ? `Up to ${maxVisitors}, at ${formatRupees(visitorFee)}` : "None",
      Booking: listing.instantBook ? "Instant" : "By request",
      Cancellation: policyNames[listing.policy],
    },
    passages: {
      Directions: listing.directions,
      Amenities: listing.amenities
        .map((amenity) => amenityNames[amenity])
        .sort()
        .join(" · "),
      "House rules": listing.rules,
      "Party rules": partyRules ? describePartyRules(partyRules) : "",
      Slots: listing.slots.map(describeSlot).join("\n"),
      "Add-ons": listing.addOns
        .map((addOn) =>
          [addOn.name, describeAddOn(addOn), addOn.description].filter(Boolean).join(" · "),
        )
        .join("\n"),
    },
  };
}

function describeSlot(slot: Slot) {
  const prices = `${formatRupees(slot.weekdayPrice)}, or ${formatRupees(slot.weekendPrice)} at weekends`;
  return [slot.name, slotHours(slot), describeRoom(slot), prices].join(" · ");
}

function describePartyRules({ occasions, musicUntil, deposit, ...rules }: PartyRules) {
  const answer = (allowed: boolean) => (allowed ? "yes" : "no");
  return [
    `Occasions: ${occasions.map((occasion) => occasionNames[occasion]).join(" · ") || "none"}`,
    `Music: ${musicUntil ? `until ${formatTime(musicUntil)}` : "no"}`,
    `Alcohol: ${answer(rules.alcohol)}`,
    `Non-vegetarian food: ${answer(rules.nonVegetarian)}`,
    `Outside caterers: ${answer(rules.outsideCaterers)}`,
    `Pets: ${answer(rules.pets)}`,
    `Deposit: ${formatRupees(deposit)}`,
  ].join("\n");
}
