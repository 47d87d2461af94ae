import { approveKyc } from "@amrai/core/contract/kyc";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { resealing } from "../../platform/reseal";
import { payOwnersCredits, pursuePayout, queueDuePayouts } from "./pursue-payout";
import { verifyKyc } from "./verify-kyc";

export const payouts: Feature = {
  routes: [
    serve(approveKyc, (deps, { viewer, params, body }) =>
      verifyKyc(deps, { staffId: viewer.id, ...params, ...body }),
    ),
  ],
  jobs: [pursuePayout],
  sweeps: { payOwnersCredits, queueDuePayouts },
  reseal: resealing(
    { table: "transferAttempts", column: "sealedBank", key: "id" },
    { table: "ownerDebts", column: "sealedIdentity", key: "ownerId" },
  ),
};
