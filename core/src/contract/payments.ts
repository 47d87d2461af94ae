import { boolean, object } from "../schema";
import { route } from "./route";

export const getPaymentAvailability = route({
  method: "GET",
  path: "/v1/payments/availability",
  summary: "Whether Razorpay is answering",
  access: "anyone",
  reply: object({ available: boolean }),
});
