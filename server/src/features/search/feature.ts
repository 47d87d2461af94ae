import { findNearestDates, searchProperties, suggestPlaces } from "@amrai/core/contract/search";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { refreshCatalogue } from "./catalogue/catalogue";
import { findProperties } from "./find-properties";
import { nearestDates } from "./nearest-dates";
import { suggest } from "./places/suggest";
import { propertyPageRoutes } from "./property-page/routes";
import { whenItsTurn } from "./search-queue";

export const search: Feature = {
  routes: [
    serve(searchProperties, (deps, { query, client }) =>
      whenItsTurn(deps, client, () => findProperties(deps, query)),
    ),
    serve(findNearestDates, (deps, { query, client }) =>
      whenItsTurn(deps, client, () => nearestDates(deps, query)),
    ),
    serve(suggestPlaces, (deps, { query }) => suggest(deps, query.text)),
    ...propertyPageRoutes,
  ],
  warmUp: refreshCatalogue,
};
