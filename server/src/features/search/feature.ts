import * as api from "@amrai/core/contract/search";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { refreshCatalogue } from "./catalogue/catalogue";
import { findProperties } from "./find-properties";
import { nearestDates } from "./nearest-dates";
import { suggest } from "./places/suggest";
import { propertyPageRoutes } from "./property-page/routes";
import { whenItsTurn } from "./search-queue";
import { countSlotMatches } from "./slot-matches";

export const search: Feature = {
  routes: [
    serve(api.searchProperties, (deps, { query, client }) =>
      whenItsTurn(deps, client, () => findProperties(deps, query)),
    ),
    serve(api.findNearestDates, (deps, { query, client }) =>
      whenItsTurn(deps, client, () => nearestDates(deps, query)),
    ),
    serve(api.countSlotMatches, (deps, { query, client }) =>
      whenItsTurn(deps, client, () => countSlotMatches(deps, query)),
    ),
    serve(api.suggestPlaces, (deps, { query }) => suggest(deps, query.text)),
    ...propertyPageRoutes,
  ],
  warmUp: refreshCatalogue,
};
