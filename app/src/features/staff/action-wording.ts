import type { StaffActionName } from "@amrai/core/contract/staff-actions";

interface Wording {
  label: string;
  /** What will happen, shown before the reason is asked for. */
  effect: string;
  danger?: true;
}

const retry = {
  label: "Retry now",
  effect: "It goes to Razorpay again. Do not retry what you have paid by hand.",
};
const takeOver = {
  label: "Take over",
  effect: "The retries stop. Then pay it from the company's bank, and record that here.",
};
const settle = {
  label: "Record as paid",
  effect: "Do this only once the money has left the company's bank.",
};

export const actionWording: Record<StaffActionName, Wording> = {
  retryRefund: retry,
  takeOverRefund: takeOver,
  settleRefund: settle,
  retryPayout: retry,
  takeOverPayout: takeOver,
  settlePayout: settle,
  holdPayout: {
    label: "Hold payout",
    effect: "It stays with us until staff release it. The owner sees that it is held.",
  },
  releasePayout: { label: "Release payout", effect: "It leaves for the owner's bank now." },
  refundPayment: {
    label: "Refund it",
    effect: "The whole payment goes back to whoever paid it.",
    danger: true,
  },
  retryJob: { label: "Run again", effect: "The job starts afresh, with all of its tries." },
  dismissJob: { label: "Drop it", effect: "The job will never run.", danger: true },
  closeDifference: {
    label: "Mark as explained",
    effect: "It leaves this list. The ledger does not change.",
  },
  closeReport: { label: "Close report", effect: "It leaves this list, and nothing else changes." },
  suspendListing: {
    label: "Suspend listing",
    effect: "Guests can no longer book it, but its bookings stand. The owner reads your reason.",
    danger: true,
  },
  liftSuspension: { label: "Lift suspension", effect: "The listing goes back to how it was." },
  hideReview: {
    label: "Hide review",
    effect: "It leaves the listing's page and its average.",
    danger: true,
  },
  restoreReview: {
    label: "Show review again",
    effect: "It returns to the listing's page and its average.",
  },
};
