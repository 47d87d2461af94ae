import { amountToAsk } from "@amrai/core/balance";
import { reckon } from "@amrai/core/bill";
import { formatRupees } from "@amrai/core/money";
import type { Paise } from "@amrai/core/money";
import { t } from "@amrai/core/translate";
import type { Deps } from "../../platform/deps";
import { conflict, Refusal } from "../../platform/errors";
import { amountChanged, askForPayment } from "./ask-for-payment";
import { graceEnd } from "./balance-dates";
import type { BookingKey, LockedBooking } from "./booking-rows";

/** Asks the guest for their balance, or for a part of it. */
export function chargeBalance(
  deps: Deps,
  key: BookingKey,
  { expectedAmount, part }: { expectedAmount: Paise; part?: Paise },
) {
  return askForPayment(deps, key, (_, booking, now) => {
    const { due, dueAt } = openBalance(booking, now);
    if (due !== expectedAmount) throw amountChanged();
    const amount = amountToAsk(due, part);
    ensureWithinLimit(deps, amount, t("Pay it in parts."));
    return { purpose: "balance", payerId: booking.guestId, amount, dueAt };
  });
}

/** A stay that has begun no longer lapses, so its balance is taken however late. */
export const canPayBalance = (
  { status, balanceDueAt, startsAt }: LockedBooking,
  now: Date,
): boolean =>
  status === "confirmed" && balanceDueAt !== null && (now < balanceDueAt || now >= startsAt);

export function openBalance(booking: LockedBooking, now: Date) {
  const { status, balanceDueAt: dueAt } = booking;
  if (status !== "confirmed" || !dueAt) {
    throw conflict("nothing_due", t("This booking has no balance to pay now."));
  }
  if (!canPayBalance(booking, now)) {
    throw conflict("too_late", t("The time to pay this balance has run out."));
  }
  return { due: reckon(booking, now).due, dueAt: now < dueAt ? dueAt : graceEnd(now) };
}

export function ensureWithinLimit({ settings }: Deps, amount: Paise, advice: string) {
  if (amount <= settings.PAYMENT_LIMIT_PAISE) return;
  const most = formatRupees(settings.PAYMENT_LIMIT_PAISE);
  const limit = t("One payment can be at most {amount}.", { amount: most });
  throw new Refusal(400, "over_payment_limit", `${limit} ${advice}`);
}
