import type { Photo } from "@amrai/core/contract/media";
import { currentLanguage, languageTag } from "@amrai/core/language";
import type { Settings } from "../platform/settings";
import { html } from "./html";
import type { Markup } from "./html";

/** What WhatsApp and search engines show of a link. */
export interface Preview {
  title: string;
  description: string;
  photo?: Photo | null;
  path?: string;
}

/** WhatsApp leaves out a large image, so this is the card's size unless another is asked for. */
export const photoAddress = (
  settings: Settings,
  photo: Photo,
  size: "cardUrl" | "url" = "cardUrl",
) => (settings.PHOTO_CDN_URL || settings.PUBLIC_URL) + photo[size];

/** Writes a preview's tags into the app's page, and a public page's content if there is any. */
export function writePage(
  settings: Settings,
  template: string,
  { title, description, photo, path }: Preview,
  content?: { head: Markup; body: Markup },
) {
  const image = photo && photoAddress(settings, photo);
  const url = path && settings.PUBLIC_URL + path;
  const graph = { type: "website", site_name: "Amrai", title, description, image, url };
  const head = html`<title>${title}</title>
    <meta name="description" content="${description}" />
    ${Object.entries(graph).map(
      ([name, value]) => value && html`<meta property="og:${name}" content="${value}" />`,
    )}
    ${content?.head}`;
  // Functions, because in a replacement string "$&" in a listing's name would be a command.
  const page = template
    .replace(/(?<=<html lang=")[\w-]+/, languageTag(currentLanguage()))
    .replace(/<title>.*?<\/title>/s, () => head.text);
  if (!content) return page;
  return page
    .replace(/<noscript>.*?<\/noscript>/s, "")
    .replace('<div id="root">', (root) => content.body.text + root);
}
