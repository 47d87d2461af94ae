import { orElse } from "./or-else";
import { t, translated } from "./translate";

export const policies = ["flexible", "moderate", "strict"] as const;
export type Policy = (typeof policies)[number];

export const policyNames: Record<Policy, string> = translated(() =>
  orElse(t("Other"), {
    flexible: t("Flexible"),
    moderate: t("Moderate"),
    strict: t("Strict"),
  }),
);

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
  if (!policies.includes(policy)) return [t("Choose dates to see what a cancellation gives back.")];
  const promises = refundTiers[policy].map(({ hoursAhead, percent }) => {
    const days = hoursAhead / 24;
    return percent === 100
      ? t(
          "Cancel at least {days, plural, one {# day} other {# days}} before check-in for a full refund, service fee included.",
          { days },
        )
      : t(
          "Cancel at least {days, plural, one {# day} other {# days}} before check-in for {percent}% of the stay back, without the service fee.",
          { days, percent },
        );
  });
  return [
    ...promises,
    t("After that there is no refund. Days count back from 12 noon, or from a slot's start."),
  ];
}

/** Why money goes back, as the guest is told. */
export const refundCauses = translated(
  () =>
    ({
      ended: t("The booking did not go ahead."),
      staff: t("Amrai decided on this refund."),
      outside: t("Amrai decided on this refund."),
      dispute: t("Your bank took this back after you disputed the payment."),
      repeat: t("This booking was paid for twice."),
      late: t("The payment reached us after your hold had ended."),
      late_taken: t("The payment reached us after your hold had ended, and the dates had gone."),
      late_off_sale: t(
        "The payment reached us after your hold had ended, and the place had left sale.",
      ),
      late_replaced: t(
        "The payment reached us after your hold had ended and you had begun another booking.",
      ),
      late_cancelled: t("The payment reached us too late to keep the booking."),
      excess: t("This much of the booking had been paid by the time that your payment reached us."),
      change: t("A change made the stay cheaper."),
      change_failed: t("The change that it was for did not go ahead."),
      unwanted: t("The payment reached us after you had said that you no longer wanted the stay."),
      mismatch: t("The amount paid did not match the booking."),
    }) as const,
);

export type RefundCause = keyof typeof refundCauses;
