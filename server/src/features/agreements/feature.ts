import { acceptAgreements, getAgreements, getCompany } from "@amrai/core/contract/agreements";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { accept, agreementsOf } from "./acceptances";
import { announceChanges } from "./announce-changes";
import { readCompany, warnOfMissingDetails } from "./company";

export const agreements: Feature = {
  routes: [
    serve(getCompany, readCompany),
    serve(getAgreements, ({ db }, { viewer }) => agreementsOf(db, viewer)),
    serve(acceptAgreements, async (deps, { viewer, body }) => {
      await accept(deps, viewer.id, body.shown);
      return agreementsOf(deps.db, viewer);
    }),
  ],
  sweeps: { announceChanges },
  warmUp: warnOfMissingDetails,
};
