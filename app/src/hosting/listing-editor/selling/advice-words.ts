import { enoughPhotos, nightsAhead } from "@amrai/core/advice";
import type { Advice } from "@amrai/core/advice";
import type { Insights } from "@amrai/core/contract/insights";
import { formatRupees } from "@amrai/core/money";
import { orElse } from "@amrai/core/or-else";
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
    heading: "Guests can't see your listing",
    message: "It isn't on sale just now, so nobody can find or book it.",
    action: { label: "See why", onPress: () => nav.backTo("Listing", { id }) },
  }),
  missed_requests: ({ id }, nav) => ({
    heading: "Requests ran out unanswered",
    message: "Those guests had paid, and got their money back. With instant booking, nobody waits.",
    action: toPricing(id, nav, "Turn on instant booking"),
  }),
  closed_calendar: ({ id, closedNights }, nav) => ({
    heading: "Most of your nights are closed",
    message: `You have blocked or closed ${closedNights} of the next ${nightsAhead} nights.`,
    action: { label: "Open the calendar", onPress: () => nav.go("HostCalendar", { id }) },
  }),
  high_price: ({ id, weekdayPrice, nearbyPrice }, nav) => ({
    heading: "Places like yours cost less",
    message: `Your weekday night is ${formatRupees(weekdayPrice)}. For places of your size in your district, the middle price is ${formatRupees(nearbyPrice ?? 0)}.`,
    action: toPricing(id, nav, "Look at your prices"),
  }),
  few_photos: ({ id, photos }, nav) => ({
    heading: "Show more of the place",
    message: `You have ${photos} photos. Aim for ${enoughPhotos}: every bedroom, the bathrooms, the kitchen and the grounds.`,
    action: { label: "Add photos", onPress: () => nav.go("ListingStep", { id, step: "photos" }) },
  }),
  few_views: () => ({
    heading: "Few people have seen it",
    message: "Send your listing to past guests, and to your WhatsApp groups.",
  }),
  long_minimum: ({ id, minNights }, nav) => ({
    heading: "One-night groups can't book",
    message: `You ask for ${minNights} nights, so searches for fewer leave you out.`,
    action: { label: "Change your stay rules", onPress: () => nav.go("StayRules", { id }) },
  }),
  no_instant_book: ({ id }, nav) => ({
    heading: "Guests must wait for your answer",
    message: "Places with instant booking rank higher, and guests can filter for them.",
    action: toPricing(id, nav, "Turn on instant booking"),
  }),
  strict_policy: ({ id }, nav) => ({
    heading: "Your cancellation policy is strict",
    message: "It never gives a full refund, which is hard on a group whose plans may change.",
    action: toPricing(id, nav, "Look at your policy"),
  }),
  no_slots: ({ id }, nav) => ({
    heading: "You don't sell days or evenings",
    message: "Guests who search for a day out see only the places that have a slot.",
    action: { label: "Add a slot", onPress: () => nav.go("ListingSlots", { id }) },
  }),
  no_proof: ({ id }, nav) => ({
    heading: "Show that the place is yours",
    message: "Once we have checked a bill, deed or lease, your page tells guests so.",
    action: { label: "Add a proof", onPress: () => nav.go("ListingProof", { id }) },
  }),
};

/** Advice that a newer server gives, and this app has no words for, is left out. */
export const adviceWords: Record<Advice, Words> = orElse(() => undefined, known);
