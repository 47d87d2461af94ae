import type { StaffActionName } from "@amrai/core/contract/staff-actions";

interface Wording {
  /** On the button that opens the sheet. */
  label: string;
  title: string;
  /** What will happen, shown before the reason is asked for. */
  effect: string;
  /** On the button that does it, given the amount at stake. */
  confirm: (amount: string) => string;
  danger?: true;
}

type Transfer = "refund" | "payout";

const retry = (transfer: Transfer): Wording => ({
  label: "Retry now",
  title: `Retry this ${transfer}?`,
  effect: "It goes to Razorpay again. Do not retry what you have paid by hand.",
  confirm: (amount) => `Retry ${amount}`,
});
const takeOver = (transfer: Transfer, how: string): Wording => ({
  label: "Take over",
  title: `Take over this ${transfer}?`,
  effect: `Amrai stops trying, and your colleagues see that it is yours. ${how} Pay from the company's bank, and record that here.`,
  confirm: (amount) => `Take over ${amount}`,
});
const handBack = (transfer: Transfer): Wording => ({
  label: "Hand back",
  title: `Hand this ${transfer} back?`,
  effect: "It goes to Razorpay again. First make sure that nobody has paid it by hand.",
  confirm: (amount) => `Hand back ${amount}`,
  danger: true,
});
const repayment = (payer: string): Wording => ({
  label: "Record repayment",
  title: `Record the ${payer}'s repayment?`,
  effect: "Do this only once the money is in the company's bank.",
  confirm: (amount) => `Record ${amount} as received`,
});
const settle = (transfer: Transfer): Wording => ({
  label: "Record as paid",
  title: `Record this ${transfer} as paid?`,
  effect: "Do this only once the money has left the company's bank.",
  confirm: (amount) => `Record ${amount} as paid`,
});

export const actionWording: Record<StaffActionName, Wording> = {
  retryRefund: retry("refund"),
  takeOverRefund: takeOver("refund", "Call the guest for an account in their name."),
  settleRefund: settle("refund"),
  retryPayout: retry("payout"),
  takeOverPayout: takeOver("payout", "The booking then shows you the owner's verified account."),
  settlePayout: settle("payout"),
  handBackRefund: handBack("refund"),
  handBackPayout: handBack("payout"),
  recordOwnerRepayment: repayment("owner"),
  recordGuestRepayment: repayment("guest"),
  shareLoss: {
    label: "Share with the owner",
    title: "Share this loss with the owner?",
    effect: "Their share falls as after any refund. If it has been paid, they owe the difference.",
    confirm: (amount) => `Share the loss of ${amount}`,
  },
  absorbLoss: {
    label: "Let Amrai bear it",
    title: "Let Amrai bear this loss?",
    effect: "The owner earns as if the money had stayed.",
    confirm: (amount) => `Bear the loss of ${amount}`,
  },
  writeOffDebt: {
    label: "Write off",
    title: "Write off this debt?",
    effect: "Amrai gives it up for good, and the ledger shows it as a loss.",
    confirm: (amount) => `Write off ${amount}`,
    danger: true,
  },
  holdPayout: {
    label: "Hold payout",
    title: "Hold this payout?",
    effect: "It stays with us until staff release it. The owner sees that it is held.",
    confirm: (amount) => `Hold ${amount}`,
  },
  releasePayout: {
    label: "Release payout",
    title: "Release this payout?",
    effect: "This amount is then free to leave for the owner's bank.",
    confirm: (amount) => `Release ${amount}`,
  },
  refundPayment: {
    label: "Refund it",
    title: "Refund this payment?",
    effect: "The whole payment goes back to whoever paid it.",
    confirm: (amount) => `Refund ${amount}`,
    danger: true,
  },
  retryJob: {
    label: "Run again",
    title: "Run this again?",
    effect: "Amrai tries again now. If it gives up once more, it returns to this list.",
    confirm: () => "Run it now",
  },
  dismissJob: {
    label: "Drop it",
    title: "Drop this?",
    effect: "It leaves this list without being done.",
    confirm: () => "Drop it for good",
    danger: true,
  },
  closeDifference: {
    label: "Mark as explained",
    title: "Mark this as explained?",
    effect: "It leaves this list. The ledger does not change.",
    confirm: (amount) => `Mark ${amount} as explained`,
  },
  verifyGstin: {
    label: "Verify",
    title: "Verify this GSTIN?",
    effect: "For new bookings in its state, the owner pays the GST, and Amrai collects only TCS.",
    confirm: () => "Verify the GSTIN",
  },
  rejectGstin: {
    label: "Reject",
    title: "Reject this GSTIN?",
    effect: "The owner reads your reason, and is still treated as not registered.",
    confirm: () => "Reject the GSTIN",
    danger: true,
  },
  extendHold: {
    label: "Hold the payout longer",
    title: "Hold this payout longer?",
    effect:
      "It is held for seven days from now, or until the problem is closed. The owner is told.",
    confirm: () => "Hold for seven days",
  },
  closeReport: {
    label: "Close report",
    title: "Close this report?",
    effect: "It leaves this list, and nothing else changes.",
    confirm: () => "Close the report",
  },
  suspendListing: {
    label: "Suspend listing",
    title: "Suspend this listing?",
    effect: "Guests can no longer book it, but its bookings stand. The owner reads your reason.",
    confirm: () => "Suspend and tell the owner",
    danger: true,
  },
  liftSuspension: {
    label: "Lift suspension",
    title: "Lift this suspension?",
    effect: "It goes on sale again, unless its owner has paused it or it needs a review first.",
    confirm: () => "Lift it and tell the owner",
  },
  hideReview: {
    label: "Hide review",
    title: "Hide this review?",
    effect: "It leaves the listing's page and its average. The guest reads your reason.",
    confirm: () => "Hide it and tell the guest",
    danger: true,
  },
  restoreReview: {
    label: "Show review again",
    title: "Show this review again?",
    effect: "It returns to the listing's page and its average.",
    confirm: () => "Show the review",
  },
  hideReply: {
    label: "Hide reply",
    title: "Hide the host's reply?",
    effect: "The review stays. The owner reads your reason, and can't reply again.",
    confirm: () => "Hide it and tell the owner",
    danger: true,
  },
  restoreReply: {
    label: "Show reply again",
    title: "Show the host's reply again?",
    effect: "It returns under the review.",
    confirm: () => "Show the reply",
  },
};
