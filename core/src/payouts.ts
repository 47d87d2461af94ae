import { orElse } from "./or-else";

/** A payout waits this long, so that staff can hear a complaint before the money leaves. */
export const payoutDelayHours = 12;

/** A bank can send a payout back for three working days; a week covers any holidays. */
export const reversibleDays = 7;

export const payoutStatusNames = orElse("Update the app to see", {
  scheduled: "Payout scheduled",
  processing: "Payout on its way",
  paid: "Paid out",
  failed: "Payout failed",
  reversed: "Payout returned",
} as const);

export type PayoutStatus = keyof typeof payoutStatusNames;
export const payoutStatuses = Object.keys(payoutStatusNames) as PayoutStatus[];

/** Why a payout is held, as staff read it. */
export const payoutStopTexts = {
  suspension: "Nothing is sent while the listing is suspended.",
  dispute: "Nothing is sent while the guest disputes the payment with their bank.",
  unexplained_refund: "Nothing is sent until staff decide who bears a refund made outside Amrai.",
  problem: "Nothing is sent until staff decide the problem that the guest reported.",
  staff: "Nothing is sent until staff release it.",
} as const;

export type PayoutStop = keyof typeof payoutStopTexts;
export const payoutStopNames = Object.keys(payoutStopTexts) as PayoutStop[];
