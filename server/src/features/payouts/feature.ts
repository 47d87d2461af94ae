import type { Feature } from "../../platform/feature";
import { pursuePayout, queueDuePayouts } from "./pursue-payout";
import { resealPayouts } from "./reseal";

export const payouts: Feature = {
  jobs: [pursuePayout],
  sweeps: { queueDuePayouts },
  reseal: resealPayouts,
};
