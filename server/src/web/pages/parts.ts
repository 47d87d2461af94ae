import type { Photo } from "@amrai/core/contract/media";
import { searchProperties } from "@amrai/core/contract/search";
import type { PropertyCard, Search } from "@amrai/core/contract/search";
import { logo } from "@amrai/core/look";
import { formatRupees } from "@amrai/core/money";
import { describeLocation, describeOffer, priceUnit } from "@amrai/core/pages/places";
import { footerLinks } from "@amrai/core/pages/site";
import type { LinkGroup } from "@amrai/core/pages/site";
import { t, tParts } from "@amrai/core/translate";
import { findProperties } from "../../features/search/find-properties";
import { whenItsTurn } from "../../features/search/search-queue";
import { html } from "../html";
import { citiesWithPages, linkTo } from "./directory";
import type { Visit } from "./page";

const mango = html`<svg viewBox="0 0 32 32">
  ${logo.map(({ d, fill }) => html`<path d="${d}" fill="${fill}" />`)}
</svg>`;

// Not translated: it is the brand.
export const wordmark = html`<a class="wordmark" href="/" aria-label="Amrai">${mango}amrai</a>`;

/** A phone's way to the home page, where the app will have its Back button. */
export const homeButton = html`<a class="mark" href="/" aria-label="Amrai">${mango}</a>`;

/** Holds the place of the tabs that the app draws on a desktop. */
export const siteBar = () =>
  html`<nav class="site-bar" aria-label="${t("Main|the site's menu")}">
    <div class="column row">${wordmark}<a class="label" href="/explore">${t("Explore")}</a></div>
  </nav>`;

/** Holds the place of the app's search, which needs its script. */
export const searchBar = (place = t("Where to?")) =>
  html`<div class="search-bar" aria-hidden="true">
    <b class="label">${place}</b
    ><span class="caption muted">${t("Any dates")} · ${t("Add guests")}</span>
  </div>`;

export const chips = (links: LinkGroup["links"]) =>
  html`<div class="chips">
    ${links.map(({ name, path }) => html`<a href="${path}"><span>${name}</span></a>`)}
  </div>`;

export const footer = ({ gazetteer }: Visit) =>
  html`<footer class="column">
    <div>
      ${footerLinks(citiesWithPages(gazetteer).map(linkTo)).map(
        ({ heading, links }) =>
          html`<div>
            <h2 class="strong">${heading}</h2>
            ${links.map(({ name, path }) => html`<a class="small" href="${path}">${name}</a>`)}
          </div>`,
      )}
    </div>
  </footer>`;

export function picture({ deps }: Visit, path: Photo["url"], label: string, isFirst: boolean) {
  const urgency = isFirst ? html`fetchpriority="high"` : html`loading="lazy"`;
  return html`<img ${urgency} src="${deps.settings.PHOTO_CDN_URL + path}" alt="${label}" />`;
}

export const rating = ({
  ratingAvg,
  ratingCount,
}: Pick<PropertyCard, "ratingAvg" | "ratingCount">) =>
  ratingCount > 0
    ? html`<span class="rating label">
        ${ratingAvg.toFixed(1)} <span class="small muted">(${ratingCount})</span>
      </span>`
    : html`<span class="rating label">${t("New|a place with no reviews")}</span>`;

export async function find({ deps, client, handOver }: Visit, query: Search & { limit?: number }) {
  const found = await whenItsTurn(deps, client, () => findProperties(deps, query));
  return handOver(searchProperties, { query }, found);
}

export const cards = (visit: Visit, found: PropertyCard[], search?: Search) =>
  html`<div class="cards">${found.map((each, index) => card(visit, each, index, search))}</div>`;

const card = (visit: Visit, found: PropertyCard, index: number, search?: Search) =>
  html`<a href="/stays/${found.id}">
    ${found.cover && picture(visit, found.cover.cardUrl, "", index === 0)}
    <div class="row">
      <h2 class="strong">${found.name}</h2>
      ${rating(found)}
    </div>
    <p class="small muted">${describeLocation(found)}</p>
    <p class="small muted">${describeOffer(found)}</p>
    <p class="small price">
      ${tParts("From {price} {unit}", { price: html`<b class="strong">${formatRupees(found.fromPrice)}</b>`, unit: priceUnit(search) })}
    </p>
    ${found.instantBook && html`<span class="pill caption">${t("Instant book")}</span>`}
  </a>`;

export const breadcrumbs = ({ deps }: Visit, links: LinkGroup["links"]) => ({
  "@type": "BreadcrumbList",
  itemListElement: [{ name: "Amrai", path: "/" }, ...links].map(({ name, path }, index) => ({
    "@type": "ListItem",
    position: index + 1,
    name,
    item: deps.settings.PUBLIC_URL + path,
  })),
});
