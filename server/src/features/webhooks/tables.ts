import type { Json } from "../../platform/database";
import type { PaymentEvent } from "../../ports/payments";
import type { PayoutEvent } from "../../ports/payouts";

export type GatewayEvent = PaymentEvent | PayoutEvent;

declare module "../../platform/database" {
  interface Tables {
    /** Events as translated at the edge: ids, amounts and states, and nothing about a person. */
    webhookEvents: {
      id: string;
      event: Json<GatewayEvent>;
      receivedAt: Date;
      processedAt: Date | null;
    };
  }
}
