import { id } from "@amrai/core/fields";
import { formatRupees } from "@amrai/core/money";
import { fromPrice } from "@amrai/core/search";
import { validate } from "@amrai/core/validate";
import { counted, formatDays } from "@amrai/core/wording";
import escapeHtml from "escape-html";
import { readOffer } from "../features/offers/read-offers";
import { readProperty } from "../features/search/property-page/read-property";
import type { Deps } from "../platform/deps";

const aboutAmrai = {
  title: "Amrai",
  description: "Book a farmhouse for a weekend, a day out or a celebration.",
};

/** Writes the tags from which WhatsApp and others draw a shared link's card, as they run no script. */
export async function withLinkPreview(deps: Deps, page: string, screen: string) {
  const preview = (await aboutStay(deps, screen)) ?? (await aboutOffer(deps, screen)) ?? aboutAmrai;
  const tags = Object.entries({ type: "website", site_name: "Amrai", ...preview }).map(
    ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
  );
  const head = [
    `<title>${escapeHtml(preview.title)}</title>`,
    `<meta name="description" content="${escapeHtml(preview.description)}" />`,
    ...tags,
  ];
  // A function, because in a replacement string "$&" in a listing's name would be a command.
  return page.replace(/<title>.*?<\/title>/s, () => head.join("\n"));
}

async function aboutStay(deps: Deps, screen: string) {
  const propertyId = validate(id, /^stays\/([^/]+)\/?$/.exec(screen)?.[1]);
  if (propertyId.fields) return undefined;

  // If the listing is off sale or the database is away, the app still opens and says so.
  const stay = await readProperty(deps, propertyId.value).catch(() => undefined);
  const cover = stay?.photos[0];
  if (!cover) return undefined;

  const { PUBLIC_URL, PHOTO_CDN_URL } = deps.settings;
  return {
    title: `${stay.name}, ${stay.town}`,
    description: [
      `From ${formatRupees(fromPrice(stay))} a night`,
      `up to ${counted(stay.maxGuests, "guest")}`,
      counted(stay.bedrooms, "bedroom"),
    ].join(" · "),
    // WhatsApp leaves out a large image, so this is the card's size.
    image: (PHOTO_CDN_URL || PUBLIC_URL) + cover.cardUrl,
    url: `${PUBLIC_URL}/stays/${stay.id}`,
  };
}

async function aboutOffer(deps: Deps, screen: string) {
  const token = /^offers\/(\w+)\/?$/.exec(screen)?.[1];
  const offer = token && (await readOffer(deps, token).catch(() => undefined));
  if (!offer || !offer.cover || offer.status !== "open") return undefined;

  const { PUBLIC_URL, PHOTO_CDN_URL } = deps.settings;
  return {
    title: `Your offer at ${offer.propertyName}, ${offer.town}`,
    description: [
      formatDays(offer.checkIn, offer.slotName ? offer.checkIn : offer.checkOut),
      offer.slotName,
      counted(offer.guests, "guest"),
      `${formatRupees(offer.total)} in all`,
    ]
      .filter(Boolean)
      .join(" · "),
    image: (PHOTO_CDN_URL || PUBLIC_URL) + offer.cover.cardUrl,
    url: `${PUBLIC_URL}/offers/${offer.token}`,
  };
}
