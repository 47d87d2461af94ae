import { amount, id, line, paise, reason } from "../fields";
import { list, nullable, object, oneOf, optional, parsed, string } from "../schema";
import type { Schema } from "../schema";
import { route } from "./route";

const withReason = object({ reason });
export const withBankReference = object({
  reason,
  bankReference: line(4, 60),
  /** What really moved. By default, the amount that the desk offers with the action. */
  amount: optional(amount(1)),
});

const matching = (pattern: RegExp) => parsed((typed) => pattern.exec(typed)?.[0], "Not an id.");

/** Every action takes a reason, is logged, and is refused in a case of one's own. */
function action<Body>(path: string, summary: string, body: Schema<Body>, subject = id) {
  const params = object({ id: subject });
  return route({
    method: "POST",
    path: `/v1/staff/${path}`,
    summary,
    access: "reviewer",
    params,
    body,
  });
}

/** The actions that need nothing but a reason, by the name under which replies offer them. */
export const staffActions = {
  retryRefund: action("refunds/:id/retry", "Try a failed refund again now", withReason),
  takeOverRefund: action(
    "refunds/:id/takeover",
    "Stop a failed refund's retries, to pay it by hand",
    withReason,
  ),
  retryPayout: action("payouts/:id/retry", "Try a failed payout again now", withReason),
  takeOverPayout: action(
    "payouts/:id/takeover",
    "Stop a failed payout's retries, to pay it by hand",
    withReason,
  ),
  handBackRefund: action(
    "refunds/:id/hand-back",
    "Let Amrai try a refund that was taken over",
    withReason,
  ),
  handBackPayout: action(
    "payouts/:id/hand-back",
    "Let Amrai try a payout that was taken over",
    withReason,
  ),
  shareLoss: action(
    "refunds/:id/loss-sharing",
    "Lower the owner's share for a lost dispute or a refund from Razorpay's dashboard",
    withReason,
  ),
  absorbLoss: action(
    "refunds/:id/loss-absorption",
    "Let Amrai alone bear a lost dispute or a refund from Razorpay's dashboard",
    withReason,
  ),
  writeOffDebt: action(
    "debts/:id/write-off",
    "Give up the debt of the owner with this id",
    withReason,
  ),
  holdPayout: action("payouts/:id/hold", "Keep a payout from being sent", withReason),
  releasePayout: action("payouts/:id/release", "Send a held payout", withReason),
  refundPayment: action(
    "payments/:id/refund",
    "Refund a payment that matches no booking",
    withReason,
    matching(/^pay_\w{1,40}$/),
  ),
  retryJob: action("jobs/:id/retry", "Run a dead job again", withReason, matching(/^\d{1,15}$/)),
  dismissJob: action("jobs/:id/dismissal", "Drop a dead job", withReason, matching(/^\d{1,15}$/)),
  closeDifference: action(
    "differences/:id/closure",
    "Mark a difference with Razorpay as explained",
    withReason,
  ),
  extendHold: action(
    "problems/:id/hold",
    "Hold a problem's payout for seven days from now",
    withReason,
  ),
  verifyGstin: action("gstins/:id/approval", "Confirm that an owner's GSTIN is active", withReason),
  rejectGstin: action(
    "gstins/:id/rejection",
    "Reject an owner's GSTIN, and tell them why",
    withReason,
  ),
  closeReport: action("reports/:id/closure", "Close a report", withReason),
  suspendListing: action(
    "properties/:id/suspension",
    "Take a listing off sale. Its bookings stand",
    withReason,
  ),
  liftSuspension: action("properties/:id/reinstatement", "Lift a listing's suspension", withReason),
  hideReview: action("reviews/:id/removal", "Hide a review, and tell its guest why", withReason),
  restoreReview: action("reviews/:id/restoration", "Show a hidden review again", withReason),
  hideReply: action(
    "reviews/:id/reply/removal",
    "Hide only the owner's reply to a review, and tell them why",
    withReason,
  ),
  restoreReply: action("reviews/:id/reply/restoration", "Show a hidden reply again", withReason),
};

export const staffSettlements = {
  settleRefund: action(
    "refunds/:id/settlement",
    "Record that a refund was paid by hand",
    withBankReference,
  ),
  settlePayout: action(
    "payouts/:id/settlement",
    "Record that a payout was paid by hand",
    withBankReference,
  ),
  recordOwnerRepayment: action(
    "debts/:id/repayment",
    "Record that the owner with this id paid some of their debt into our bank",
    withBankReference,
  ),
  recordGuestRepayment: action(
    "differences/:id/repayment",
    "Record that a guest sent back a refund that was paid twice",
    withBankReference,
  ),
};

export type StaffActionName = keyof typeof staffActions | keyof typeof staffSettlements;
export const staffActionNames = Object.keys({
  ...staffActions,
  ...staffSettlements,
}) as StaffActionName[];

/** What staff can do here and now. `id` goes in the action's path, and `amount` is at stake in it. */
export const openActions = list(
  object({ name: oneOf(staffActionNames), id: string(), amount: nullable(paise) }),
);

export const refundAsStaff = action(
  "bookings/:id/refund",
  "Cancel a live booking with a chosen refund, or refund more of one that has ended",
  object({ reason, amount: amount(), expectedRefunded: amount() }),
);
