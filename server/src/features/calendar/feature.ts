import {
  blockNights,
  getHostCalendar,
  setNightPrices,
  setStayRules,
  unblockNights,
} from "@amrai/core/contract/calendar";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { block, unblock } from "./blocks";
import { changeStayRules } from "./change-stay-rules";
import { priceNights } from "./price-nights";
import { readCalendar } from "./read-calendar";

export const calendar: Feature = {
  routes: [
    serve(getHostCalendar, (deps, { viewer, params, query }) =>
      readCalendar(deps, viewer.id, params.id, query),
    ),
    serve(blockNights, (deps, { viewer, params, body }) => block(deps, viewer.id, params.id, body)),
    serve(unblockNights, (deps, { viewer, params, query }) =>
      unblock(deps, viewer.id, params.id, query),
    ),
    serve(setNightPrices, (deps, { viewer, params, body }) =>
      priceNights(deps, viewer.id, params.id, body),
    ),
    serve(setStayRules, (deps, { viewer, params, body }) =>
      changeStayRules(deps, viewer.id, params.id, body),
    ),
  ],
};
