import { enoughPhotos, nightsAhead } from "@amrai/core/advice";
import type { Advice } from "@amrai/core/advice";
import type { Insights } from "@amrai/core/contract/insights";
import { formatRupees } from "@amrai/core/money";
import { orElse } from "@amrai/core/or-else";
import { t } from "@amrai/core/translate";
import type { useNav } from "../../../navigation/use-nav";
import type { ButtonProps } from "../../../ui/button";

type Nav = ReturnType<typeof useNav>;
type Words = (
  listing: Insights & { id: string },
  nav: Nav,
) => { heading: string; message: string; action?: ButtonProps } | undefined;

const toPricing = (id: string, nav: Nav, label: string) => ({
  label,
  onPress: () => nav.go("ListingStep", { id, step: "pricing" }),
});

const known: Record<Advice, Words> = {
  not_on_sale: ({ id }, nav) => ({
    heading: t("Guests can't see your listing"),
    message: t("It isn't on sale just now, so nobody can find or book it."),
    action: { label: t("See why"), onPress: () => nav.backTo("Listing", { id }) },
  }),
  missed_requests: ({ id }, nav) => ({
    heading: t("Requests ran out unanswered"),
    message: t(
      "Those guests had paid, and got their money back. With instant booking, nobody waits.",
    ),
    action: toPricing(id, nav, t("Turn on instant booking")),
  }),
  closed_calendar: ({ id, closedNights }, nav) => ({
    heading: t("Most of your nights are closed"),
    message: t("You have blocked or closed {closedNights} of the next {nightsAhead} nights.", {
      closedNights,
      nightsAhead,
    }),
    action: { label: t("Open the calendar"), onPress: () => nav.go("HostCalendar", { id }) },
  }),
  high_price: ({ id, weekdayPrice, nearbyPrice }, nav) => ({
    heading: t("Places like yours cost less"),
    message: t(
      "Your weekday night is {weekdayPrice}. For places of your size in your district, the middle price is {nearbyPrice}.",
      { weekdayPrice: formatRupees(weekdayPrice), nearbyPrice: formatRupees(nearbyPrice ?? 0) },
    ),
    action: toPricing(id, nav, t("Look at your prices")),
  }),
  few_photos: ({ id, photos }, nav) => ({
    heading: t("Show more of the place"),
    message: t(
      "You have {photos} photos. Aim for {enoughPhotos}: every bedroom, the bathrooms, the kitchen and the grounds.",
      { photos, enoughPhotos },
    ),
    action: {
      label: t("Add photos"),
      onPress: () => nav.go("ListingStep", { id, step: "photos" }),
    },
  }),
  few_views: () => ({
    heading: t("Few people have seen it"),
    message: t("Send your listing to past guests, and to your WhatsApp groups."),
  }),
  long_minimum: ({ id, minNights }, nav) => ({
    heading: t("One-night groups can't book"),
    message: t("You ask for {count} nights, so searches for fewer leave you out.", {
      count: minNights,
    }),
    action: { label: t("Change your stay rules"), onPress: () => nav.go("StayRules", { id }) },
  }),
  no_instant_book: ({ id }, nav) => ({
    heading: t("Guests must wait for your answer"),
    message: t("Places with instant booking rank higher, and guests can filter for them."),
    action: toPricing(id, nav, t("Turn on instant booking")),
  }),
  strict_policy: ({ id }, nav) => ({
    heading: t("Your cancellation policy is strict"),
    message: t("It never gives a full refund, which is hard on a group whose plans may change."),
    action: toPricing(id, nav, t("Look at your policy")),
  }),
  no_slots: ({ id }, nav) => ({
    heading: t("You don't sell days or evenings"),
    message: t("Guests who search for a day out see only the places that have a slot."),
    action: { label: t("Add a slot"), onPress: () => nav.go("ListingSlots", { id }) },
  }),
  no_proof: ({ id }, nav) => ({
    heading: t("Show that the place is yours"),
    message: t("Once we have checked a bill, deed or lease, your page tells guests so."),
    action: { label: t("Add a proof"), onPress: () => nav.go("ListingProof", { id }) },
  }),
};

/** Advice that a newer server gives, and this app has no words for, is left out. */
export const adviceWords: Record<Advice, Words> = orElse(() => undefined, known);
