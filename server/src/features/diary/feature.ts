import { getTimeline, getToday, setTick } from "@amrai/core/contract/diary";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { readTimeline } from "./read-timeline";
import { readToday } from "./read-today";
import { tickStay } from "./set-tick";

export const diary: Feature = {
  routes: [
    serve(getToday, (deps, { viewer, query }) => readToday(deps, viewer.id, query)),
    serve(setTick, tickStay),
    serve(getTimeline, (deps, { viewer, query }) => readTimeline(deps, viewer.id, query)),
  ],
};
