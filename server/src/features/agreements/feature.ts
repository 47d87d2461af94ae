import { acceptAgreements, getAgreements, getCompany } from "@amrai/core/contract/agreements";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { accept, readStanding } from "./acceptances";
import { announceChanges } from "./announce-changes";
import { readCompany, warnOfMissingDetails } from "./company";

export const agreements: Feature = {
  routes: [
    serve(getCompany, readCompany),
    serve(getAgreements, ({ db }, { viewer }) => readStanding(db, viewer)),
    serve(acceptAgreements, async (deps, { viewer, body }) => {
      await accept(deps, viewer.id, body.shown);
      return readStanding(deps.db, viewer);
    }),
  ],
  sweeps: { announceChanges },
  warmUp: warnOfMissingDetails,
};
