import { suggestPlaces } from "@amrai/core/contract/search";
import { firstScreenSearch, welcome } from "@amrai/core/pages/site";
import { t } from "@amrai/core/translate";
import { suggest } from "../../features/search/places/suggest";
import { html } from "../html";
import { aboutAmrai } from "../link-preview";
import { citiesWithPages, linkTo } from "./directory";
import type { Page, Visit } from "./page";
import { cards, chips, find, footer, searchBar, wordmark } from "./parts";

export async function homePage(visit: Visit): Promise<Page> {
  const { deps, gazetteer, handOver } = visit;
  const [{ items }, largest] = await Promise.all([find(visit, firstScreenSearch), suggest(deps)]);
  handOver(suggestPlaces, {}, largest);
  const cities = chips(citiesWithPages(gazetteer).map(linkTo));
  return {
    ...aboutAmrai,
    title: t("Amrai: farmhouses for a weekend, a day out or a party"),
    path: "/",
    photo: items[0]?.cover,
    structuredData: [{ "@type": "WebSite", name: "Amrai", url: `${deps.settings.PUBLIC_URL}/` }],
    body: html`<main>
      <div class="home ${deps.google && "with-google"}">
        <div class="hero">
          <div class="row">
            ${wordmark}<a class="label" href="/explore">${t("Browse first")}</a>
          </div>
          ${searchBar()}
        </div>
        <div class="welcome">
          <h1 class="display lines">${welcome.title}</h1>
          <p class="muted">${welcome.text}</p>
          <div class="form">
            <noscript
              ><p class="label">${t("Turn on JavaScript to sign in and book.")}</p></noscript
            >
            ${cities}
          </div>
        </div>
        <div class="places">${cities}${cards(visit, items)}</div>
      </div>
      ${footer(visit)}
    </main>`,
  };
}
