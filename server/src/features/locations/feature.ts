import * as api from "@amrai/core/contract/locations";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { districtsOf } from "./districts";
import { readMapLink } from "./read-map-link";

export const locations: Feature = {
  routes: [
    serve(api.findDistricts, (_, { query }) => Promise.resolve({ items: districtsOf(query.pin) })),
    serve(api.readMapLink, (deps, { viewer, query }) => readMapLink(deps, viewer.id, query.link)),
  ],
};
