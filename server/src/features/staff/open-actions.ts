import type { OpenActions } from "@amrai/core/contract/staff";
import type { StaffActionName } from "@amrai/core/contract/staff-actions";
import { isUnsent } from "../payouts/payout-rows";

/** A refund or a payout. */
export interface Transfer {
  id: string;
  status: string;
  takenOverBy: string | null;
}

export const offer = (id: string, ...names: StaffActionName[]): OpenActions =>
  names.map((name) => ({ name, id }));

export function refundActions({ id, status, takenOverBy }: Transfer) {
  if (status !== "failed") return [];
  return takenOverBy
    ? offer(id, "settleRefund", "retryRefund")
    : offer(id, "retryRefund", "takeOverRefund");
}

export function payoutActions({ id, status, takenOverBy, held }: Transfer & { held: boolean }) {
  if (!isUnsent({ status })) return [];
  if (held) return offer(id, "releasePayout");
  if (status === "scheduled") return offer(id, "holdPayout");
  if (takenOverBy) return offer(id, "settlePayout", "retryPayout");
  return offer(id, "retryPayout", "takeOverPayout", "holdPayout");
}

export function listingActions({ id, status }: { id: string; status: string }) {
  if (status === "draft") return [];
  return offer(id, status === "suspended" ? "liftSuspension" : "suspendListing");
}

export const reviewActions = ({ id, hidden }: { id: string; hidden: boolean }) =>
  offer(id, hidden ? "restoreReview" : "hideReview");
