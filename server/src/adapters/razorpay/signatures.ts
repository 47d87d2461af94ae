import { createHash, createHmac, timingSafeEqual } from "node:crypto";
import Joi from "joi";
import type { WebhookHeaders } from "../../ports/gateway";
import { disputeShape, paymentShape, refundShape } from "./payment-entities";
import type { DisputeEntity, PaymentEntity, RefundEntity } from "./payment-entities";
import { payoutShape, type PayoutEntity } from "./payout-entities";

interface Payload {
  payment?: { entity: PaymentEntity };
  refund?: { entity: RefundEntity };
  dispute?: { entity: DisputeEntity };
  payout?: { entity: PayoutEntity };
}

const wrapped = (entity: Joi.Schema) => Joi.object({ entity }).optional();

const envelopeShape = Joi.object<{ payload: Payload }>({
  payload: Joi.object({
    payment: wrapped(paymentShape),
    refund: wrapped(refundShape),
    dispute: wrapped(disputeShape),
    payout: wrapped(payoutShape),
  }),
}).prefs({ stripUnknown: true, presence: "required" });

/**
 * The id and entities of a webhook, or null unless one of the secrets signed it. A signed event of
 * an unknown shape holds no entities: refusing it for a day would make Razorpay stop sending any.
 */
export function openWebhook(
  rawBody: Buffer,
  headers: WebhookHeaders,
  secrets: string[],
): (Payload & { id: string }) | null {
  const { "x-razorpay-signature": signature, "x-razorpay-event-id": eventId } = headers;
  if (typeof signature !== "string") return null;
  if (!secrets.some((secret) => isSigned(rawBody, signature, secret))) return null;

  const id =
    typeof eventId === "string" ? eventId : createHash("sha256").update(rawBody).digest("hex");
  try {
    return { id, ...Joi.attempt(JSON.parse(rawBody.toString()), envelopeShape).payload };
  } catch {
    return { id };
  }
}

export function isSigned(content: Buffer | string, signature: string, secret: string) {
  const expected = Buffer.from(createHmac("sha256", secret).update(content).digest("hex"));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
