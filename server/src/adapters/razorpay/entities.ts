import Joi from "joi";
import type { GatewayPayment, GatewayRefund } from "../../ports/payments";
import type { GatewayPayout } from "../../ports/payouts";

export interface PaymentEntity {
  id: string;
  order_id: string | null;
  amount: number;
  currency: string;
  status: keyof typeof uncapturedStatuses;
  captured: boolean;
  amount_refunded: number;
  method: string;
  created_at: number;
}

export interface RefundEntity {
  id: string;
  payment_id: string;
  amount: number;
  status: GatewayRefund["status"];
  receipt: string | null;
  acquirer_data: { arn?: string | null; rrn?: string | null; utr?: string | null };
  created_at: number;
}

export interface PayoutEntity {
  id: string;
  reference_id: string | null;
  amount: number;
  status: keyof typeof payoutStatuses;
  utr: string | null;
  status_details: { reason?: string | null };
}

/** Razorpay returns money that nobody captures, and then calls that payment `refunded` too. */
const uncapturedStatuses = {
  created: "under_way",
  authorized: "authorized",
  captured: "captured",
  refunded: "failed",
  failed: "failed",
} as const;

const payoutStatuses = {
  pending: "processing",
  queued: "processing",
  scheduled: "processing",
  processing: "processing",
  processed: "paid",
  reversed: "reversed",
  failed: "failed",
  cancelled: "failed",
  rejected: "failed",
} as const;

const text = Joi.string();
const whole = Joi.number().integer();
const textOrNull = text.empty(["", null]).optional().default(null);

/** Razorpay writes an empty object as `[]` or `null`, or leaves it out. */
function details(keys: Joi.SchemaMap) {
  return Joi.object(keys).empty([Joi.array(), null]).optional().default({});
}

export const paymentShape = Joi.object<PaymentEntity>({
  id: text,
  order_id: textOrNull,
  amount: whole,
  currency: text,
  status: text.valid(...Object.keys(uncapturedStatuses)),
  captured: Joi.boolean().truthy("1", 1).falsy("0", 0).empty(null).optional().default(false),
  amount_refunded: whole,
  method: text,
  created_at: whole,
});

export const refundShape = Joi.object<RefundEntity>({
  id: text,
  payment_id: text,
  amount: whole,
  status: text.valid("pending", "processed", "failed"),
  receipt: textOrNull,
  acquirer_data: details({ arn: textOrNull, rrn: textOrNull, utr: textOrNull }),
  created_at: whole,
});

export const payoutShape = Joi.object<PayoutEntity>({
  id: text,
  reference_id: textOrNull,
  amount: whole,
  status: text.valid(...Object.keys(payoutStatuses)),
  utr: textOrNull,
  status_details: details({ reason: textOrNull }),
});

export function collectionOf<Entity>(shape: Joi.ObjectSchema<Entity>) {
  return Joi.object<{ items: Entity[] }>({ items: Joi.array().items(shape.optional()) });
}

export function toPayment(entity: PaymentEntity): GatewayPayment {
  return {
    id: entity.id,
    orderId: entity.order_id,
    amount: entity.amount,
    currency: entity.currency,
    status: entity.captured ? "captured" : uncapturedStatuses[entity.status],
    amountRefunded: entity.amount_refunded,
    method: entity.method,
    createdAt: new Date(entity.created_at * 1000),
  };
}

export function toRefund(entity: RefundEntity): GatewayRefund {
  const { arn, rrn, utr } = entity.acquirer_data;
  return {
    id: entity.id,
    paymentId: entity.payment_id,
    amount: entity.amount,
    status: entity.status,
    receipt: entity.receipt,
    bankReference: arn ?? rrn ?? utr ?? null,
    createdAt: new Date(entity.created_at * 1000),
  };
}

export function toPayout(entity: PayoutEntity): GatewayPayout {
  const status = payoutStatuses[entity.status];
  const isUnpaid = status === "failed" || status === "reversed";
  return {
    id: entity.id,
    reference: entity.reference_id,
    amount: entity.amount,
    status,
    bankReference: entity.utr,
    failureReason: isUnpaid ? (entity.status_details.reason ?? entity.status) : null,
  };
}
