import { formatRupees } from "@amrai/core/money";
import { t, translated } from "@amrai/core/translate";
import { formatDays, howMany } from "@amrai/core/wording";
import { readShortlist } from "../features/groups/read-shortlist";
import { readTripPage } from "../features/groups/read-trip-page";
import { readOffer } from "../features/offers/read-offers";
import type { Deps } from "../platform/deps";
import type { Preview } from "./write-page";

export const aboutAmrai: Preview = translated(() => ({
  title: "Amrai",
  description: t("Book a farmhouse for a weekend, a day out or a celebration."),
}));

const previews = new Map<string, (deps: Deps, token: string) => Promise<Preview | undefined>>([
  ["shortlists", aboutShortlist],
  ["trip-pages", aboutTrip],
  ["offers", aboutOffer],
]);

/**
 * The card that WhatsApp and others draw for a secret link. Their copy outlives the link, so it
 * holds no address and nothing about the friends.
 */
export async function linkPreview(deps: Deps, screen: string): Promise<Preview> {
  const [, kind = "", token = ""] = /^([\w-]+)\/(\w+)\/?$/.exec(screen) ?? [];
  // If the link has ended or the database is away, the app still opens and says so.
  const preview = await previews
    .get(kind)?.(deps, token)
    .catch(() => undefined);
  return preview ? { ...preview, path: `/${kind}/${token}` } : aboutAmrai;
}

async function aboutShortlist(deps: Deps, token: string) {
  const { title, organiserName, places, checkIn, checkOut, guests } = await readShortlist(deps, {
    token,
  });
  return {
    title: t("Vote: {title}", { title }),
    description: [
      t("{name} has shortlisted {count, plural, one {# place} other {# places}}", {
        name: organiserName,
        count: places.length,
      }),
      formatDays(checkIn, checkOut ?? checkIn),
      howMany.guests(guests),
    ].join(" · "),
    photo: places[0]?.cover,
  };
}

async function aboutTrip(deps: Deps, token: string) {
  const trip = await readTripPage(deps, { token });
  return {
    title: t("{name} invites you to {place}", {
      name: trip.organiserName,
      place: trip.propertyName,
    }),
    description: [...describeStay(trip), t("Say if you're coming")].join(" · "),
    photo: trip.cover,
  };
}

async function aboutOffer(deps: Deps, token: string) {
  const offer = await readOffer(deps, token);
  if (offer.status !== "open") return undefined;
  return {
    title: t("Your offer at {place}, {town}", { place: offer.propertyName, town: offer.town }),
    description: [
      ...describeStay(offer),
      howMany.guests(offer.guests),
      t("{amount} in all", { amount: formatRupees(offer.total) }),
    ].join(" · "),
    photo: offer.cover,
  };
}

function describeStay(stay: { checkIn: string; checkOut: string; slotName?: string | null }) {
  const { checkIn, checkOut, slotName } = stay;
  return slotName ? [formatDays(checkIn, checkIn), slotName] : [formatDays(checkIn, checkOut)];
}
