// The words of a farmhouse's page, which the app and the server both draw.
import type { Property } from "../contract/property-page";
import type { PartyRules } from "../contract/terms";
import { requestHours } from "../lifecycle";
import { addOnUnitNames, propertyTypeNames, stayKindNames } from "../listing";
import { formatRupees } from "../money";
import { occasionNames } from "../occasions";
import { policies, refundTiers } from "../refunds";
import type { Policy } from "../refunds";
import { stayKinds } from "../stay";
import type { AddOn, Slot } from "../stay";
import { counted, formatTime } from "../wording";

export const sectionTitles = {
  keyFacts: "Good to know",
  amenities: "What this place offers",
  slots: "Come for part of a day",
  reviews: "Reviews",
  addOns: "Add-ons",
  whereabouts: "Where you'll be",
  rules: "House rules",
  policy: "Cancellation policy",
};

/** How much of a long section shows before it is opened. */
export const shownAtFirst = { amenities: 6, descriptionLines: 4 };

export function headlineOf(property: Property, slot?: Slot) {
  const { maxGuests, bedrooms, bathrooms } = property;
  const place = [property.town, property.state].filter(Boolean).join(", ");
  const size = Object.entries({ guest: maxGuests, bedroom: bedrooms, bathroom: bathrooms })
    .filter(([, count]) => count > 0)
    .map(([one, count]) => counted(count, one));
  return {
    kind: propertyTypeNames[property.type] + (place && ` in ${place}`),
    size: (slot ? [slot.name, counted(slot.maxGuests, "guest"), slotHours(slot)] : size).join(
      " · ",
    ),
  };
}

export const bookingLabel = ({ instantBook }: Property): string =>
  instantBook ? "Book now" : "Request to book";

export interface KeyFact {
  about: keyof PartyRules | "refund";
  text: string;
  /** The owner does not allow it. */
  isBarred?: boolean;
}

/** What a group must know before it looks at dates. */
export function keyFactsOf({ partyRules, policy }: Property): KeyFact[] {
  if (!partyRules) return bestRefund(policy);
  const welcome = partyRules.occasions.map((occasion) => occasionNames[occasion]).join(", ");
  return [
    ...partyFacts(partyRules),
    permission("occasions", welcome !== "", `Welcome here: ${welcome}`, "No events are hosted"),
    ...bestRefund(policy),
  ];
}

export function partyFacts(rules: PartyRules): KeyFact[] {
  const { musicUntil, alcohol, pets, deposit, nonVegetarian, outsideCaterers } = rules;
  const music = musicUntil ? `Music until ${formatTime(musicUntil)}` : "No music";
  const owed = deposit ? `${formatRupees(deposit)} deposit, taken at the property` : "No deposit";
  return [
    { about: "musicUntil", text: music, isBarred: !musicUntil },
    permission("alcohol", alcohol, "Alcohol allowed", "No alcohol"),
    permission("pets", pets, "Pets allowed", "No pets"),
    { about: "deposit", text: owed },
    permission(
      "nonVegetarian",
      nonVegetarian,
      "Non-vegetarian food allowed",
      "Vegetarian food only",
    ),
    permission(
      "outsideCaterers",
      outsideCaterers,
      "Outside caterers allowed",
      "No outside caterers",
    ),
  ];
}

function permission(about: KeyFact["about"], isAllowed: boolean, yes: string, no: string) {
  return { about, text: isAllowed ? yes : no, isBarred: !isAllowed };
}

function bestRefund(policy: Policy): KeyFact[] {
  // A policy may be newer than the installed app.
  const [best] = policies.includes(policy) ? refundTiers[policy] : [];
  if (!best) return [];
  const days = counted(best.hoursAhead / 24, "day");
  const text =
    best.percent === 100
      ? `Cancel free until ${days} before`
      : `${best.percent}% of the stay back until ${days} before`;
  return [{ about: "refund", text }];
}

export const assurancesOf = ({ hostName, instantBook, proofChecked }: Property) => ({
  host: { title: `Hosted by ${hostName}`, subtitle: "You get their number when you book." },
  checks: {
    title: "Checked by Amrai",
    subtitle: proofChecked
      ? "We reviewed the owner's ID, this listing, and proof that the place is theirs to let."
      : "We reviewed the owner's ID and this listing.",
  },
  booking: instantBook
    ? { title: "Instant booking", subtitle: "Confirmed as soon as you pay." }
    : {
        title: "Booked by request",
        subtitle: `A yes within ${requestHours} hours, or all your money back.`,
      },
});

export const slotHours = ({ startTime, endTime }: Slot): string =>
  `${formatTime(startTime)} – ${formatTime(endTime)}${endTime <= startTime ? " next day" : ""}`;

export const describeRoom = ({ baseGuests, maxGuests }: Slot): string =>
  baseGuests < maxGuests
    ? `${counted(baseGuests, "guest")} included, up to ${maxGuests}`
    : `Up to ${counted(maxGuests, "guest")}`;

export const slotPrices = ({ weekdayPrice, weekendPrice }: Slot): string =>
  `${formatRupees(weekdayPrice)} on weekdays\n${formatRupees(weekendPrice)} at weekends`;

export const describeAddOnPrice = ({ price, per }: AddOn): string =>
  `${formatRupees(price)} ${addOnUnitNames[per]}`;

/** Its price, and the kinds of stay that it goes with unless that is all of them. */
export function describeAddOn(addOn: AddOn): string {
  const { goesWith = stayKinds } = addOn;
  const kinds = goesWith.length < stayKinds.length ? goesWith : [];
  return [describeAddOnPrice(addOn), ...kinds.map((kind) => stayKindNames[kind])].join(" · ");
}

export const describeArea = ({ town, district, state }: Property): string =>
  [...new Set([town, district, state])].join(", ");

export const addressPromise =
  "You get the exact address and directions once your booking is confirmed.";

export function describeTimes({ checkInTime, checkOutTime }: Property, slot?: Slot): string {
  const [from, by] = [slot?.startTime ?? checkInTime, slot?.endTime ?? checkOutTime];
  return `Check in from ${formatTime(from)}, and out by ${formatTime(by)}`;
}
