import Joi from "joi";
import type {
  GatewayDispute,
  GatewayPayment,
  GatewayRefund,
  SettledLine,
} from "../../ports/payments";
import { details, text, textOrNull, toInstant, whole, wholeOrZero } from "./shapes";

export interface PaymentEntity {
  id: string;
  order_id: string | null;
  amount: number;
  currency: string;
  status: "created" | "authorized" | "captured" | "refunded" | "failed";
  captured: boolean;
  amount_refunded: number;
  fee: number;
  tax: number;
  method: string;
  created_at: number;
}

export const paymentShape = Joi.object<PaymentEntity>({
  id: text,
  order_id: textOrNull,
  amount: whole,
  currency: text,
  status: text.valid("created", "authorized", "captured", "refunded", "failed"),
  captured: Joi.boolean().truthy("1", 1).falsy("0", 0).empty(null).optional().default(false),
  amount_refunded: whole,
  fee: wholeOrZero,
  tax: wholeOrZero,
  method: text,
  created_at: whole,
});

export function toPayment(entity: PaymentEntity): GatewayPayment {
  return {
    id: entity.id,
    orderId: entity.order_id,
    amount: entity.amount,
    currency: entity.currency,
    status: statusOf(entity),
    amountRefunded: entity.amount_refunded,
    fee: entity.fee,
    tax: entity.tax,
    method: entity.method,
    createdAt: toInstant(entity.created_at),
  };
}

/**
 * Razorpay's own samples of failed and authorised payments say `captured: true`, so the status
 * decides. Only `refunded` needs the flag, since it also covers money that went back uncaptured.
 */
function statusOf({ status, captured }: PaymentEntity) {
  if (status === "refunded") return captured ? "captured" : "failed";
  return status === "created" ? "under_way" : status;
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

export const refundShape = Joi.object<RefundEntity>({
  id: text,
  payment_id: text,
  amount: whole,
  status: text.valid("pending", "processed", "failed"),
  receipt: textOrNull,
  acquirer_data: details({ arn: textOrNull, rrn: textOrNull, utr: textOrNull }),
  created_at: whole,
});

export function toRefund(entity: RefundEntity): GatewayRefund {
  const { arn, rrn, utr } = entity.acquirer_data;
  return {
    id: entity.id,
    paymentId: entity.payment_id,
    amount: entity.amount,
    status: entity.status,
    receipt: entity.receipt,
    bankReference: arn ?? rrn ?? utr ?? null,
    createdAt: toInstant(entity.created_at),
  };
}

export interface DisputeEntity {
  id: string;
  payment_id: string;
  amount: number;
  amount_deducted: number;
  reason_code: string | null;
  respond_by: number;
  status: GatewayDispute["status"];
  phase: string;
  created_at: number;
}

export const disputeShape = Joi.object<DisputeEntity>({
  id: text,
  payment_id: text,
  amount: whole,
  amount_deducted: wholeOrZero,
  reason_code: textOrNull,
  respond_by: whole,
  status: text.valid("open", "under_review", "won", "lost", "closed"),
  phase: text,
  created_at: whole,
});

export function toDispute(entity: DisputeEntity): GatewayDispute {
  return {
    id: entity.id,
    paymentId: entity.payment_id,
    amount: entity.amount,
    amountDeducted: entity.amount_deducted,
    reasonCode: entity.reason_code,
    respondBy: toInstant(entity.respond_by),
    status: entity.status,
    phase: entity.phase,
    createdAt: toInstant(entity.created_at),
  };
}

interface SettledEntity {
  entity_id: string;
  type: string;
  debit: number;
  credit: number;
  fee: number;
  tax: number;
  payment_id: string | null;
  dispute_id: string | null;
  settlement_id: string;
  settlement_utr: string | null;
  settled_at: number;
}

export const settledShape = Joi.object<SettledEntity>({
  entity_id: text,
  type: text,
  debit: whole,
  credit: whole,
  fee: wholeOrZero,
  tax: wholeOrZero,
  payment_id: textOrNull,
  dispute_id: textOrNull,
  settlement_id: text,
  settlement_utr: textOrNull,
  settled_at: whole,
});

export function toSettledLine(entity: SettledEntity): SettledLine {
  return {
    id: entity.entity_id,
    kind: entity.type,
    debit: entity.debit,
    credit: entity.credit,
    fee: entity.fee,
    tax: entity.tax,
    paymentId: entity.type === "payment" ? entity.entity_id : entity.payment_id,
    disputeId: entity.dispute_id,
    settlementId: entity.settlement_id,
    bankReference: entity.settlement_utr,
    settledAt: toInstant(entity.settled_at),
  };
}
