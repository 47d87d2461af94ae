import Joi from "joi";
import type { GatewayPayout, PayoutFailure } from "../../ports/payouts";
import { details, text, textOrNull, toInstant, whole, wholeOrZero } from "./shapes";

export interface PayoutEntity {
  id: string;
  reference_id: string | null;
  amount: number;
  fees: number;
  tax: number;
  purpose: string | null;
  status: keyof typeof statuses;
  utr: string | null;
  status_details: { reason?: string | null };
  created_at: number;
}

const statuses = {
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

/** RazorpayX's other reasons for a bank transfer are outages, its own or a bank's. */
const failures: Record<string, PayoutFailure> = {
  bank_account_closed: "bank_details",
  bank_account_frozen: "bank_details",
  bank_account_invalid: "bank_details",
  beneficiary_account_dormant: "bank_details",
  beneficiary_account_invalid: "bank_details",
  beneficiary_bank_rejected: "bank_details",
  invalid_ifsc_code: "bank_details",
  transaction_limit_exceeded: "bank_details",
  imps_not_allowed: "no_imps",
  amount_limit_exhausted: "our_account",
  amount_limit_exhausted_neft: "our_account",
  insufficient_funds: "our_account",
};

/** The other reasons for a queue are a bank's outage, which passes with nobody's help. */
const queuedForMoney = ["low_balance", "fee_recovery_pending"];

export const payoutShape = Joi.object<PayoutEntity>({
  id: text,
  reference_id: textOrNull,
  amount: whole,
  fees: wholeOrZero,
  tax: wholeOrZero,
  purpose: textOrNull,
  status: text.valid(...Object.keys(statuses)),
  utr: textOrNull,
  status_details: details({ reason: textOrNull }),
  created_at: whole,
});

export function toPayout(entity: PayoutEntity): GatewayPayout {
  const status = statuses[entity.status];
  const isUnpaid = status === "failed" || status === "reversed";
  return {
    id: entity.id,
    reference: entity.reference_id,
    amount: entity.amount,
    fee: entity.fees,
    tax: entity.tax,
    collectsFees: entity.purpose === "rzp_fees",
    status,
    waitingFor: waitOf(entity),
    bankReference: entity.utr,
    failure: isUnpaid ? failureOf(entity) : null,
    failureReason: isUnpaid ? (entity.status_details.reason ?? entity.status) : null,
    createdAt: toInstant(entity.created_at),
  };
}

function waitOf({ status, status_details: { reason } }: PayoutEntity) {
  if (status === "pending") return "approval";
  return status === "queued" && (!reason || queuedForMoney.includes(reason)) ? "balance" : null;
}

function failureOf({ status, status_details: { reason } }: PayoutEntity): PayoutFailure {
  if (status === "rejected" || status === "cancelled") return "stopped";
  return failures[reason ?? ""] ?? "outage";
}
