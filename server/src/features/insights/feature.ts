import * as api from "@amrai/core/contract/insights";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { readInsights } from "./read-insights";
import { countView, forgetOldViews } from "./views";

export const insights: Feature = {
  routes: [
    serve(api.countView, (deps, { params, body }) => countView(deps, params.id, body.viewerId)),
    serve(api.getInsights, (deps, { params }) => readInsights(deps, params.id)),
  ],
  sweeps: { forgetOldViews },
};
