import * as api from "@amrai/core/contract/kyc";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { resealing } from "../../platform/reseal";
import { resealDocuments } from "../media/documents";
import { changeBankDetails } from "./change-bank-details";
import { readOwnKyc } from "./read-kyc";
import { decideKyc, listKycQueue, openIdDocument, readKycCase } from "./review-kyc";
import { submitKyc } from "./submit-kyc";

const byOwner = { table: "kyc", key: "userId" } as const;

export const kyc: Feature = {
  routes: [
    serve(api.getKyc, (deps, { viewer }) => readOwnKyc(deps, viewer.id)),
    serve(api.submitKyc, async (deps, { viewer, body, file }) => {
      await submitKyc(deps, viewer.id, body, file);
      return readOwnKyc(deps, viewer.id);
    }),
    serve(api.changeBankDetails, async (deps, { viewer, body }) => {
      await changeBankDetails(deps, viewer.id, body);
      return readOwnKyc(deps, viewer.id);
    }),
    serve(api.listKycQueue, (deps, { viewer, query }) => listKycQueue(deps, viewer.id, query)),
    serve(api.getKycCase, (deps, { params }) => readKycCase(deps, params.id)),
    serve(api.getIdDocument, (deps, { viewer, params }) =>
      openIdDocument(deps, viewer.id, params.id),
    ),
    serve(api.rejectKyc, (deps, { viewer, params, body }) =>
      decideKyc(deps, { staffId: viewer.id, ...params, ...body }),
    ),
  ],
  async reseal(deps) {
    await resealDocuments(deps, { ...byOwner, column: "idDocumentKey" });
    await resealing(
      { ...byOwner, column: "sealedPan" },
      { ...byOwner, column: "sealedBank" },
      { ...byOwner, column: "sealedFormerBank" },
    )(deps);
  },
};
