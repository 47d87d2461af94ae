import { sql } from "kysely";
import type { Expression } from "kysely";
import { isUnsent } from "../payouts/payout-rows";
import type { Transfer } from "./open-actions";

export interface TriedTransfer extends Pick<Transfer, "status" | "takenOverBy"> {
  attempts: number;
  failure: string | null;
  held?: boolean;
  /** The owner has no verified bank account, so nothing can be sent. */
  unbanked?: boolean;
}

export const isUnbanked = (ownerId: Expression<string>) =>
  sql<boolean>`not exists (select from kyc where user_id = ${ownerId} and kyc.status = 'verified')`;

export const hasFailed = ({ status }: Pick<Transfer, "status">) =>
  status === "failed" || status === "reversed";

/** What went wrong with a refund or a payout, and what happens to it next. Empty if all is well. */
export function storyOf(transfer: TriedTransfer): string[] {
  const { failure } = transfer;
  return [failure === null ? undefined : whyItFailed(failure), outlook(transfer)].filter(
    (line) => line !== undefined,
  );
}

function outlook(transfer: TriedTransfer) {
  const { status, attempts, takenOverBy, held, unbanked } = transfer;
  if (held) return "Nothing is sent until staff release it.";
  if (unbanked && !takenOverBy && isUnsent(transfer)) {
    return "Nothing is sent until staff have approved the owner's bank account.";
  }
  if (hasFailed(transfer)) {
    const tried = attempts === 1 ? "Tried once." : `Tried ${attempts} times.`;
    return takenOverBy
      ? `${tried} Staff took it over, so it is not tried again.`
      : `${tried} Amrai will try again by itself.`;
  }
  if (takenOverBy) return "Razorpay has sent it after all, so do not pay it by hand.";
  const isUnderWay = status === "pending" || status === "processing";
  return isUnderWay && attempts > 1 ? "A new try is with Razorpay now." : undefined;
}

/** Razorpay explains in a sentence, and RazorpayX often in a code such as `bank_account_closed`. */
function whyItFailed(failure: string) {
  const words = failure.replaceAll("_", " ").replace(/\.?$/, ".");
  return `Why it failed: ${words.charAt(0).toUpperCase()}${words.slice(1)}`;
}
