import * as api from "@amrai/core/contract/deposits";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { keyFor } from "../bookings/booking-rows";
import { readDeposit, recordDeposit } from "./deposit-record";

export const deposits: Feature = {
  routes: [
    ...(["guest", "owner"] as const).map((party) =>
      serve(api.getDeposit[party], (deps, call) => readDeposit(deps, keyFor(party, call))),
    ),
    serve(api.recordDeposit, (deps, { viewer, params, body }) =>
      recordDeposit(deps, viewer.id, params.id, body),
    ),
  ],
};
