import { approveKyc } from "@amrai/core/contract/kyc";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { payOwnersCredits, pursuePayout, queueDuePayouts } from "./pursue-payout";
import { resealPayouts } from "./reseal";
import { verifyKyc } from "./verify-kyc";

export const payouts: Feature = {
  routes: [
    serve(approveKyc, (deps, { viewer, params, body }) =>
      verifyKyc(deps, { staffId: viewer.id, ...params, ...body }),
    ),
  ],
  jobs: [pursuePayout],
  sweeps: { payOwnersCredits, queueDuePayouts },
  reseal: resealPayouts,
};
