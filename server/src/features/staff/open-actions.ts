import type { OpenActions } from "@amrai/core/contract/staff";
import type { StaffActionName } from "@amrai/core/contract/staff-actions";
import type { Paise } from "@amrai/core/money";
import { isUnsent } from "../payouts/payout-rows";

/** A refund or a payout. */
export interface Transfer {
  id: string;
  amount: Paise;
  status: string;
  takenOverBy: string | null;
}

export const offer = (
  { id, amount }: { id: string; amount?: Paise | null },
  ...names: StaffActionName[]
): OpenActions => names.map((name) => ({ name, id, amount: amount ?? null }));

export function refundActions(refund: Transfer) {
  if (refund.status !== "failed") return [];
  return refund.takenOverBy
    ? offer(refund, "settleRefund", "retryRefund")
    : offer(refund, "retryRefund", "takeOverRefund");
}

export function payoutActions(payout: Transfer & { held: boolean }) {
  if (!isUnsent(payout)) return [];
  if (payout.held) return offer(payout, "releasePayout");
  if (payout.status === "scheduled") return offer(payout, "holdPayout");
  if (payout.takenOverBy) return offer(payout, "settlePayout", "retryPayout");
  return offer(payout, "retryPayout", "takeOverPayout", "holdPayout");
}

export function listingActions({ id, status }: { id: string; status: string }) {
  if (status === "draft") return [];
  return offer({ id }, status === "suspended" ? "liftSuspension" : "suspendListing");
}

interface ModeratedReview {
  id: string;
  hidden: boolean | null;
  reply: string | null;
  hiddenReply: string | null;
}

export function reviewActions({ id, hidden, reply, hiddenReply }: ModeratedReview) {
  if (hidden) return offer({ id }, "restoreReview");
  if (hiddenReply !== null) return offer({ id }, "hideReview", "restoreReply");
  return reply === null ? offer({ id }, "hideReview") : offer({ id }, "hideReview", "hideReply");
}
