import { formatRupees } from "@amrai/core/money";
import { notify } from "../notifications/notify";
import type { Attempt } from "../transfers/attempts";
import type { Locked } from "../transfers/transfer-kind";
import type { Payout } from "./payout-rows";

/** Each title follows the amount. */
const notices = {
  payout_paid: {
    title: "sent to your bank",
    body: "Open the booking for the bank's reference.",
  },
  payout_failed: {
    title: "did not reach your bank",
    body: "The money is safe, and we will try again. Please check your bank details.",
  },
  payout_returned: {
    title: "did not reach your bank",
    body: "The money is safe, and we will send it again. You needn't change anything.",
  },
  payout_repeated: {
    title: "was sent to you twice",
    body: "We are sorry for the mistake. The extra amount will come out of your next payouts.",
  },
};

/** The booking's page shows only its own payout, so an extra one brings its reference along. */
const extraPaid = (reference: string | null) =>
  "We owed you this on top of the booking's own payout." +
  (reference ? ` The bank's reference is ${reference}.` : "");

export function tellOwner(
  { tx, now, transfer }: Locked<Payout>,
  type: keyof typeof notices,
  { amount, bankReference }: Attempt,
) {
  const { ownerId, bookingId, extra } = transfer;
  const notice = {
    type,
    title: `${formatRupees(amount)} ${notices[type].title}`,
    body: type === "payout_paid" && extra > 0 ? extraPaid(bankReference) : notices[type].body,
    link: `/host/bookings/${bookingId}`,
  };
  return notify(tx, { ...notice, userId: ownerId, bookingId, topic: "hosting", email: true }, now);
}
