import { boolean, object } from "../schema";
import { route } from "./route";

const webhook = {
  method: "POST",
  access: "gateway",
  rawBody: { type: "application/json", maxBytes: 256 * 1024 },
  reply: object({ received: boolean }),
} as const;

export const receivePaymentEvent = route({
  ...webhook,
  path: "/v1/webhooks/razorpay",
  summary: "Razorpay's events about payments and refunds",
});

export const receivePayoutEvent = route({
  ...webhook,
  path: "/v1/webhooks/razorpayx",
  summary: "RazorpayX's events about payouts",
});
