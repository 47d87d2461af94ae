import { getTimeline, getToday } from "@amrai/core/contract/diary";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { readTimeline } from "./read-timeline";
import { readToday } from "./read-today";

export const diary: Feature = {
  routes: [
    serve(getToday, (deps, { viewer, query }) => readToday(deps, viewer.id, query.date)),
    serve(getTimeline, (deps, { viewer, query }) => readTimeline(deps, viewer.id, query)),
  ],
};
