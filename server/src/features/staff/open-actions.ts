import type { OpenActions } from "@amrai/core/contract/staff";
import type { StaffActionName } from "@amrai/core/contract/staff-actions";
import type { Paise } from "@amrai/core/money";

export const offer = (
  { id, amount }: { id: string; amount?: Paise | null },
  ...names: StaffActionName[]
): OpenActions => names.map((name) => ({ name, id, amount: amount ?? null }));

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
