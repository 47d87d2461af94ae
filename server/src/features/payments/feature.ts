import { getPaymentAvailability } from "@amrai/core/contract/payments";
import type { Feature } from "../../platform/feature";
import { serve } from "../../platform/http/endpoint";
import { forgetFriends, mailFriend } from "./friends";
import { isGatewayAvailable } from "./gateway-availability";
import { pursueRefund, queueDueRefunds } from "./pursue-refund";

export const payments: Feature = {
  routes: [
    serve(getPaymentAvailability, async (deps) => ({ available: await isGatewayAvailable(deps) })),
  ],
  jobs: [pursueRefund, mailFriend],
  sweeps: { queueDueRefunds, forgetFriends },
};
