import { orElse } from "./or-else";
import { t, translated } from "./translate";

/** A payout waits this long, so that staff can hear a complaint before the money leaves. */
export const payoutDelayHours = 12;

/** A bank can send a payout back for three working days; a week covers any holidays. */
export const reversibleDays = 7;

export const payoutStatusNames = translated(() =>
  orElse(t("Update the app to see"), {
    scheduled: t("Payout scheduled"),
    processing: t("Payout on its way"),
    paid: t("Paid out"),
    failed: t("Payout failed"),
    reversed: t("Payout returned"),
  } as const),
);

export type PayoutStatus = keyof typeof payoutStatusNames;
export const payoutStatuses = Object.keys(payoutStatusNames) as PayoutStatus[];

/** Why a payout is held, as staff read it. */
export const payoutStopTexts = translated(
  () =>
    ({
      suspension: t("Nothing is sent while the listing is suspended."),
      dispute: t("Nothing is sent while the guest disputes the payment with their bank."),
      unexplained_refund: t(
        "Nothing is sent until staff decide who bears a refund made outside Amrai.",
      ),
      problem: t("Nothing is sent until staff decide the problem that the guest reported."),
      staff: t("Nothing is sent until staff release it."),
    }) as const,
);

export type PayoutStop = keyof typeof payoutStopTexts;
export const payoutStopNames = Object.keys(payoutStopTexts) as PayoutStop[];
