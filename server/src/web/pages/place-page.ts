import type { PropertyCard, Search } from "@amrai/core/contract/search";
import { placePath, resultsHeading, searchOfPlace } from "@amrai/core/pages/places";
import type { PlaceVersion } from "@amrai/core/pages/places";
import { nameOfPlace } from "@amrai/core/place-names";
import { t, translated } from "@amrai/core/translate";
import type { Place } from "../../features/search/places/place";
import { notFound } from "../../platform/errors";
import { html } from "../html";
import { citiesWithPages, linkTo, placeWithPage, versionsOf } from "./directory";
import type { Page, Visit } from "./page";
import { breadcrumbs, cards, chips, find, footer, searchBar, siteBar } from "./parts";

const versionNames: Record<PlaceVersion, string> = translated(() => ({
  "day-out": t("Days out"),
  party: t("For parties"),
}));

export const explorePage = (visit: Visit) => resultsPage(visit, {});

/** Any spelling that search knows finds the page, whose canonical address has the usual one. */
export function placePage(visit: Visit, slug: string, wanted?: string) {
  const place = placeWithPage(visit.gazetteer, slug);
  const version = place && versionsOf(place).find((each) => each === wanted);
  if (!place || version !== wanted) throw notFound("page");
  return resultsPage(visit, searchOfPlace(slug, version), place, version);
}

async function resultsPage(
  visit: Visit,
  search: Search,
  place?: Place,
  version?: PlaceVersion,
): Promise<Page> {
  const { items, placeName } = await find(visit, search);
  const title = resultsHeading(search, placeName, place?.city?.name);
  const path = place ? placePath(place.name, version) : "/explore";
  const { count, countByVersion } = place ?? visit.gazetteer.everywhere;
  const listed = version ? countByVersion[version] : count;
  const itemListElement = items.map(({ id, name }, index) => ({
    "@type": "ListItem",
    position: index + 1,
    name,
    url: `${visit.deps.settings.PUBLIC_URL}/stays/${id}`,
  }));
  return {
    title,
    description: t(
      "{title}: {listed, plural, one {# verified place} other {# verified places}}, with free dates, party rules and the full price before you pay.",
      { title, listed },
    ),
    path,
    photo: items[0]?.cover,
    structuredData: [
      { "@type": "ItemList", name: title, itemListElement },
      breadcrumbs(visit, [{ name: title, path }]),
    ],
    body: html`${siteBar()}
      <header class="column search">
        ${searchBar(search.place && nameOfPlace(search.place))}${chips(waysOnward(visit, items, place).filter((link) => link.path !== path))}
      </header>
      <main>
        <div class="column">
          <h1 class="strong found">${title}</h1>
          ${cards(visit, items, search)}
        </div>
        ${footer(visit)}
      </main>`,
  };
}

/** From a place, its other versions and the farm belts of its results. From Explore, the cities. */
function waysOnward({ gazetteer }: Visit, found: PropertyCard[], place?: Place) {
  if (!place) return citiesWithPages(gazetteer).map(linkTo);
  const towns = new Set(found.map(({ town }) => town));
  const belts = [...towns].flatMap((town) => placeWithPage(gazetteer, town) ?? []);
  const versions = versionsOf(place).map((version) => ({
    name: versionNames[version],
    path: placePath(place.name, version),
  }));
  return [...versions, ...[...new Set([place, ...belts])].map(linkTo)];
}
