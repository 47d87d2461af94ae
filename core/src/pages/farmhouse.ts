// The words of a farmhouse's page, which the app and the server both draw.
import type { Property } from "../contract/property-page";
import type { PartyRules } from "../contract/terms";
import { requestHours } from "../lifecycle";
import { addOnUnitNames, propertyTypeNames, stayKindNames } from "../listing";
import { formatRupees } from "../money";
import { occasionNames } from "../occasions";
import { policies, refundTiers } from "../refunds";
import type { Policy } from "../refunds";
import { nameOfPlace } from "../place-names";
import { stayKinds } from "../stay";
import type { AddOn, Slot, StayTimes } from "../stay";
import { t, translated } from "../translate";
import { formatTime, howMany } from "../wording";

export const sectionTitles = translated(() => ({
  keyFacts: t("Good to know"),
  amenities: t("What this place offers"),
  slots: t("Come for part of a day"),
  reviews: t("Reviews"),
  addOns: t("Add-ons"),
  whereabouts: t("Where you'll be"),
  rules: t("House rules"),
  policy: t("Cancellation policy"),
}));

/** How much of a long section shows before it is opened. */
export const shownAtFirst = { amenities: 6, descriptionLines: 4 };

export function headlineOf(property: Property, slot?: Slot) {
  const { maxGuests, bedrooms, bathrooms } = property;
  const place = [property.town, property.state].filter(Boolean).map(nameOfPlace).join(", ");
  const kind = propertyTypeNames[property.type];
  const size = slot
    ? [slot.name, howMany.guests(slot.maxGuests), slotHours(slot)]
    : [
        maxGuests > 0 && howMany.guests(maxGuests),
        bedrooms > 0 && howMany.bedrooms(bedrooms),
        bathrooms > 0 &&
          t("{count, plural, one {# bathroom} other {# bathrooms}}", { count: bathrooms }),
      ];
  return {
    kind: place ? t("{kind} in {place}", { kind, place }) : kind,
    size: size.filter(Boolean).join(" · "),
  };
}

export const bookingLabel = ({ instantBook }: Property): string =>
  instantBook ? t("Book now") : t("Request to book");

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
    permission(
      "occasions",
      welcome !== "",
      t("Welcome here: {occasions}", { occasions: welcome }),
      t("No events are hosted"),
    ),
    ...bestRefund(policy),
  ];
}

export function partyFacts(rules: PartyRules): KeyFact[] {
  const { musicUntil, alcohol, pets, deposit, nonVegetarian, outsideCaterers } = rules;
  const music = musicUntil
    ? t("Music until {time}", { time: formatTime(musicUntil) })
    : t("No music");
  const owed = deposit
    ? t("{amount} deposit, taken at the property", { amount: formatRupees(deposit) })
    : t("No deposit");
  return [
    { about: "musicUntil", text: music, isBarred: !musicUntil },
    permission("alcohol", alcohol, t("Alcohol allowed"), t("No alcohol")),
    permission("pets", pets, t("Pets allowed"), t("No pets")),
    { about: "deposit", text: owed },
    permission(
      "nonVegetarian",
      nonVegetarian,
      t("Non-vegetarian food allowed"),
      t("Vegetarian food only"),
    ),
    permission(
      "outsideCaterers",
      outsideCaterers,
      t("Outside caterers allowed"),
      t("No outside caterers"),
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
  const figures = { days: best.hoursAhead / 24, percent: best.percent };
  const text =
    best.percent === 100
      ? t("Cancel free until {days, plural, one {# day} other {# days}} before", figures)
      : t(
          "{percent}% of the stay back until {days, plural, one {# day} other {# days}} before",
          figures,
        );
  return [{ about: "refund", text }];
}

export const assurancesOf = ({ hostName, instantBook, proofChecked }: Property) => ({
  host: {
    title: t("Hosted by {name}", { name: hostName }),
    subtitle: t("You get their number when you book."),
  },
  checks: {
    title: t("Checked by Amrai"),
    subtitle: proofChecked
      ? t("We reviewed the owner's ID, this listing, and proof that the place is theirs to let.")
      : t("We reviewed the owner's ID and this listing."),
  },
  booking: instantBook
    ? { title: t("Instant booking"), subtitle: t("Confirmed as soon as you pay.") }
    : {
        title: t("Booked by request"),
        subtitle: t("A yes within {hours} hours, or all your money back.", { hours: requestHours }),
      },
});

export function slotHours({ startTime, endTime }: Slot): string {
  const [from, to] = [formatTime(startTime), formatTime(endTime)];
  return endTime <= startTime ? t("{from} – {to} next day", { from, to }) : `${from} – ${to}`;
}

export const describeRoom = ({ baseGuests, maxGuests }: Slot): string =>
  baseGuests < maxGuests
    ? t("{baseGuests, plural, one {# guest} other {# guests}} included, up to {maxGuests}", {
        baseGuests,
        maxGuests,
      })
    : t("Up to {count, plural, one {# guest} other {# guests}}", { count: maxGuests });

export const slotPrices = ({ weekdayPrice, weekendPrice }: Slot): string =>
  t("{weekday} on weekdays\n{weekend} at weekends", {
    weekday: formatRupees(weekdayPrice),
    weekend: formatRupees(weekendPrice),
  });

export const describeAddOnPrice = ({ price, per }: AddOn): string =>
  `${formatRupees(price)} ${addOnUnitNames[per]}`;

/** Its price, and the kinds of stay that it goes with unless that is all of them. */
export function describeAddOn(addOn: AddOn): string {
  const { goesWith = stayKinds } = addOn;
  const kinds = goesWith.length < stayKinds.length ? goesWith : [];
  return [describeAddOnPrice(addOn), ...kinds.map((kind) => stayKindNames[kind])].join(" · ");
}

export const describeArea = ({ town, district, state }: Property): string =>
  [...new Set([town, district, state])].map(nameOfPlace).join(", ");

export const addressPromise = (): string =>
  t("You get the exact address and directions once your booking is confirmed.");

export function describeTimes({ checkInTime, checkOutTime }: StayTimes, slot?: Slot): string {
  const [from, by] = [slot?.startTime ?? checkInTime, slot?.endTime ?? checkOutTime];
  return t("Check in from {from}, and out by {by}", { from: formatTime(from), by: formatTime(by) });
}
