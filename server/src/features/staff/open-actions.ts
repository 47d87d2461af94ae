import type { OpenActions } from "@amrai/core/contract/staff";
import type { StaffActionName } from "@amrai/core/contract/staff-actions";
import type { Paise } from "@amrai/core/money";

export const actionsOn = (
  { id, amount }: { id: string; amount?: Paise | null },
  ...names: StaffActionName[]
): OpenActions => names.map((name) => ({ name, id, amount: amount ?? null }));

export function listingActions({ id, status }: { id: string; status: string }) {
  if (status === "draft") return [];
  return actionsOn({ id }, status === "suspended" ? "liftSuspension" : "suspendListing");
}

interface ModeratedReview {
  id: string;
  hidden: boolean | null;
  reply: string | null;
  hiddenReply: string | null;
}

export function reviewActions({ id, hidden, reply, hiddenReply }: ModeratedReview) {
  if (hidden) return actionsOn({ id }, "restoreReview");
  if (hiddenReply !== null) return actionsOn({ id }, "hideReview", "restoreReply");
  return reply === null
    ? actionsOn({ id }, "hideReview")
    : actionsOn({ id }, "hideReview", "hideReply");
}
