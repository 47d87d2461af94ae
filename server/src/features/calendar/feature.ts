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
    serve(getHostCalendar, (deps, { params, query }) => readCalendar(deps, params.id, query)),
    serve(blockNights, (deps, { params, body }) => block(deps, params.id, body)),
    serve(unblockNights, (deps, { params, query }) => unblock(deps, params.id, query)),
    serve(setNightPrices, (deps, { params, body }) => priceNights(deps, params.id, body)),
    serve(setStayRules, (deps, { params, body }) => changeStayRules(deps, params.id, body)),
  ],
};
