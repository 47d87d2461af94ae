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
