import { orElse } from "./or-else";
import { counted } from "./wording";

export const policies = ["flexible", "moderate", "strict"] as const;
export type Policy = (typeof policies)[number];

export const policyNames: Record<Policy, string> = orElse("Other", {
  flexible: "Flexible",
  moderate: "Moderate",
  strict: "Strict",
});

/** What a guest gets back by cancelling at least so many hours before check-in. */
export interface RefundTier {
  hoursAhead: number;
  percent: number;
}

/** Today's tiers, best first. A booking keeps its own copy. */
export const refundTiers: Record<Policy, readonly RefundTier[]> = {
  flexible: [{ hoursAhead: 48, percent: 100 }],
  moderate: [
    { hoursAhead: 168, percent: 100 },
    { hoursAhead: 48, percent: 50 },
  ],
  strict: [{ hoursAhead: 336, percent: 50 }],
};

/** The published wording, made from the same tiers that compute the refund. */
export function policyText(policy: Policy): string[] {
  // A policy may be newer than the installed app, which then has only the server's own deadlines.
  if (!policies.includes(policy)) return ["Choose dates to see what a cancellation gives back."];
  const promises = refundTiers[policy].map(({ hoursAhead, percent }) => {
    const refund =
      percent === 100
        ? "a full refund, service fee included"
        : `${percent}% of the stay back, without the service fee`;
    return `Cancel at least ${counted(hoursAhead / 24, "day")} before check-in for ${refund}.`;
  });
  return [
    ...promises,
    "After that there is no refund. Days count back from 12 noon, or from a slot's start.",
  ];
}

/** Why money goes back, as the guest is told. */
export const refundCauses = {
  ended: "The booking did not go ahead.",
  staff: "Amrai decided on this refund.",
  outside: "Amrai decided on this refund.",
  dispute: "Your bank took this back after you disputed the payment.",
  repeat: "This booking was paid for twice.",
  late: "The payment reached us after your hold had ended.",
  late_taken: "The payment reached us after your hold had ended, and the dates had gone.",
  late_off_sale: "The payment reached us after your hold had ended, and the place had left sale.",
  late_replaced:
    "The payment reached us after your hold had ended and you had begun another booking.",
  late_cancelled: "The payment reached us too late to keep the booking.",
  excess: "This much of the booking had been paid by the time that your payment reached us.",
  change: "A change made the stay cheaper.",
  change_failed: "The change that it was for did not go ahead.",
  unwanted: "The payment reached us after you had said that you no longer wanted the stay.",
  mismatch: "The amount paid did not match the booking.",
} as const;

export type RefundCause = keyof typeof refundCauses;
