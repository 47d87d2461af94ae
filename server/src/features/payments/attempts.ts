import { after, hourMs, minuteMs } from "@amrai/core/dates";
import { conflict } from "../../platform/errors";

/** What a refund and a payout both keep about their current attempt. */
interface Attempt {
  attemptKey: string | null;
  gatewayId: string | null;
  unansweredAt: Date | null;
}

/** How long Razorpay is given to carry out a request that it did not answer. */
export const landingMs = hourMs;

/**
 * Serves as a receipt and as an idempotency key, within RazorpayX's 36 characters. It names its
 * refund or payout, so that an attempt which was given up is still recognised if it lands.
 */
export const attemptKeyOf = (id: string, attempt: number): string =>
  `${id.replaceAll("-", "")}-${attempt.toString(36)}`;

/** The id of the refund or payout that a key names, unless the key is not ours. */
export const idInAttemptKey = (key: string | null): string | undefined =>
  key && /^[\da-f]{32}-\w+$/.test(key)
    ? key.replace(/(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5")
    : undefined;

export const isCurrentAttempt = (attempt: Attempt, key: string | null, gatewayId: string) =>
  attempt.attemptKey === key && (attempt.gatewayId ?? gatewayId) === gatewayId;

/** No attempt is current any more, so whatever Razorpay pays from now on is a repeat. */
export const paidByHand = { attemptKey: null, gatewayId: null, takenOverBy: null, checkAt: null };

/** While this holds, the money may leave under no other key, and not by hand. */
export const mayStillLand = (attempt: Attempt, now: Date) => minutesToLand(attempt, now) > 0;

export function ensureNothingMayLand(attempt: Attempt, now: Date) {
  if (!mayStillLand(attempt, now)) return;
  const why = "Razorpay left an earlier request unanswered, and may still pay it.";
  throw conflict("may_still_land", `${why} Try again in ${minutesToLand(attempt, now)} min.`);
}

function minutesToLand({ gatewayId, unansweredAt }: Attempt, now: Date) {
  if (gatewayId || !unansweredAt) return 0;
  return Math.ceil((after(unansweredAt, landingMs).getTime() - now.getTime()) / minuteMs);
}
